"""Turns the SVG files in pictures/ into the JPEGs that the seed uploads."""

from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass, replace
from hashlib import sha256
from io import BytesIO
from itertools import cycle, repeat
from multiprocessing import get_context
from pathlib import Path

import resvg_py
from diskcache import Cache
from PIL import Image, ImageOps

from dev.demo.content import Crop, DemoContent
from dev.settings import SERVER_DIRECTORY

PICTURE_DIRECTORY = Path(__file__).parent / "pictures"
FONT_DIRECTORY = SERVER_DIRECTORY.parent / "assets" / "fonts"
RENDER_CACHE_DIRECTORY = SERVER_DIRECTORY / ".state" / "render-cache"
VIEW_BOX_WIDTH = 500
HEIGHT_RATIO = 6 / 5
FULL_FRAME: Crop = (0, 0, VIEW_BOX_WIDTH)
# Rendering time grows with area, so pictures that never appear on Home are drawn smaller.
SECONDARY_SCALE = 0.7

# What the photos show ("listing", "damage", "selfie" or "id-card"), and the key of its entry.
PhotoKey = tuple[str, str]


@dataclass(frozen=True)
class Picture:
    """SVG files drawn in order, after `replacements` are applied to their text.

    Each crop gives one photo. `photo_path`, if set, is used in place of the drawing.
    """

    layers: list[str]
    replacements: dict[str, str]
    crops: list[Crop]
    scale: float = 1
    photo_path: Path | None = None


def list_pictures(content: DemoContent) -> dict[PhotoKey, Picture]:
    pictures = {}
    for key, listing in content.listings.items():
        crops = [FULL_FRAME, *content.crops[listing.picture]]
        scale = SECONDARY_SCALE if listing.low_resolution else 1
        pictures["listing", key] = Picture([listing.picture], {}, crops, scale)
    for key, order in content.orders.items():
        if order.claim and (damage := order.claim.damage):
            listing = content.listings[order.listing]
            layers = [listing.picture, damage]
            pictures["damage", key] = Picture(layers, {}, content.crops[damage])
    for key, member in content.members.items():
        if member.application:
            replacements = {
                **member.application.recolor,
                "HOLDER_NAME": member.name,
                "HOLDER_BIRTH_DATE": f"{member.birth_date:%d %b %Y}",
            }
            for scene in ("selfie", "id-card"):
                layers = ["portrait", member.application.hair, scene]
                pictures[scene, key] = Picture(layers, replacements, [FULL_FRAME], SECONDARY_SCALE)
    return pictures


def substitute_listing_photos(
    pictures: dict[PhotoKey, Picture], content: DemoContent, photo_directory: Path
) -> None:
    """Give each listing the next `<category>-*.jpg` in `photo_directory`, if there is any."""
    for category in {listing.category for listing in content.listings.values()}:
        keys = [key for key, listing in content.listings.items() if listing.category == category]
        paths = sorted(photo_directory.glob(f"{category}-*.jpg"))
        for key, path in zip(keys, cycle(paths)):
            pictures["listing", key] = replace(pictures["listing", key], photo_path=path)


def read_svg(name: str) -> str:
    return (PICTURE_DIRECTORY / f"{name}.svg").read_text(encoding="utf-8")


def rasterize_svg(svg: str, width: int) -> bytes:
    """Return a PNG. The filters take seconds per picture, so each result is cached on disk."""
    with Cache(RENDER_CACHE_DIRECTORY) as cache:
        key = f"{width}:{sha256(svg.encode()).hexdigest()}"
        if key not in cache:
            cache[key] = resvg_py.svg_to_bytes(
                svg_string=svg, width=width, skip_system_fonts=True, font_dirs=[str(FONT_DIRECTORY)]
            )
        return bytes(cache[key])


def draw_picture(picture: Picture, width: int) -> Image.Image:
    if picture.photo_path:
        photo = ImageOps.exif_transpose(Image.open(picture.photo_path))
        return ImageOps.fit(photo, (width, round(width * HEIGHT_RATIO)))
    layers = "".join(map(read_svg, picture.layers))
    for original, replacement in picture.replacements.items():
        layers = layers.replace(original, replacement)
    svg = read_svg("_shared").replace("</svg>", f"{layers}</svg>")
    return Image.open(BytesIO(rasterize_svg(svg, width)))


def encode_crop(image: Image.Image, crop: Crop) -> bytes:
    left, top, width = (value * image.width / VIEW_BOX_WIDTH for value in crop)
    output = BytesIO()
    image.crop((left, top, left + width, top + width * HEIGHT_RATIO)).save(
        output, "JPEG", quality=92, subsampling="4:4:4"
    )
    return output.getvalue()


def render_picture(picture: Picture, width: int) -> list[bytes]:
    image = draw_picture(picture, round(width * picture.scale)).convert("RGB")
    return [encode_crop(image, crop) for crop in picture.crops]


def render_photos(
    content: DemoContent, width: int, photo_directory: Path | None
) -> dict[PhotoKey, list[bytes]]:
    """Render every picture, `width` pixels wide at scale 1, one process per core."""
    pictures = list_pictures(content)
    if photo_directory:
        substitute_listing_photos(pictures, content, photo_directory)
    with ProcessPoolExecutor(mp_context=get_context("spawn")) as executor:
        photos = executor.map(render_picture, pictures.values(), repeat(width))
        return dict(zip(pictures, photos, strict=True))

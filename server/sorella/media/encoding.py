"""Decodes an upload and re-encodes it as upright sRGB JPEGs without metadata."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageFile, ImageOps

from sorella.core import limits
from sorella.core.errors import InvalidFieldsError

FULL_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (480, 576)
# A page of 20 cards aims at 600 KB. The photos that exceed their share are the detailed ones,
# whose texture masks the artifacts of a lower quality.
THUMBNAIL_TARGET_BYTES = 30_000
THUMBNAIL_QUALITIES = (66, 58, 50, 42)
SRGB_PROFILE = ImageCms.createProfile("sRGB")
TOO_MANY_PIXELS_MESSAGE = "This photo is larger than 25 megapixels. Choose a smaller one."
# What turns the stored pixels of each EXIF orientation upright.
ORIENTATION_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
JPEG_SCAN_MARKER = b"\xff\xda"

# Phones and browsers display a JPEG whose pixel data ends early, so it is accepted here too.
ImageFile.LOAD_TRUNCATED_IMAGES = True

# Decoding the largest photo takes about 200 MB, so a process converts one at a time. A lock is not
# enough, because malloc keeps freed memory in a separate arena for each request thread.
conversion_executor = ThreadPoolExecutor(1, "photo-converter")


@dataclass(frozen=True)
class EncodedPhoto:
    full: bytes
    thumbnail: bytes


def describe_unreadable_content(content: bytes) -> str:
    if content[4:8] == b"ftyp":
        return "HEIC photos aren’t accepted. Use a JPEG or PNG."
    if content[8:12] == b"WEBP":
        return "WebP photos aren’t accepted. Use a JPEG or PNG."
    return "We couldn’t read this photo. Use a JPEG or PNG."


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        image = Image.new("RGB", image.size, "white")
        image.paste(foreground, mask=foreground)
    if icc_profile and image.mode in ("RGB", "CMYK"):
        try:
            converted = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB"
            )
        except ImageCms.PyCMSError:
            # Viewers ignore a damaged or mismatched profile, so the photo is still valid.
            converted = None
        image = converted or image
    return image.convert("RGB")


def apply_orientation(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the EXIF block, and raises if any tag is mistyped.
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except IndexError:
        # The orientation tag has no value.
        return image
    transposition = ORIENTATION_TRANSPOSITIONS.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def check_decoding_cost(image: Image.Image, content: bytes) -> None:
    """Refuse, from its headers alone, a photo that would take too much memory or time."""
    if image.width * image.height > limits.MAX_PHOTO_PIXELS:
        raise InvalidFieldsError({"file": TOO_MANY_PIXELS_MESSAGE})
    if max(image.size) > min(image.size) * limits.MAX_PHOTO_ASPECT_RATIO:
        raise InvalidFieldsError({"file": "This photo is too narrow. Crop it or choose another."})
    # Each scan is a pass over every pixel, and can be a few bytes long.
    if image.format != "PNG" and content.count(JPEG_SCAN_MARKER) > limits.MAX_JPEG_SCAN_COUNT:
        raise InvalidFieldsError({"file": describe_unreadable_content(content)})


def decode_photo(content: bytes) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
    check_decoding_cost(image, content)
    # A large JPEG is decoded at a fraction of its size.
    image.draft(None, FULL_SIZE)
    if image.mode == "I;16":
        image = image.point(lambda value: value / 257).convert("L")
    elif image.mode in ("P", "1"):
        # Pillow resamples these modes by nearest neighbor.
        image = image.convert("RGBA")
    image.thumbnail(FULL_SIZE)
    return convert_to_srgb(apply_orientation(image))


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.info.clear()
    image.save(output, "JPEG", quality=quality, optimize=True, progressive=True)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    """Crop to the card's shape, without upscaling, at the best quality within the target size."""
    width, height = THUMBNAIL_SIZE
    scale = min(1, image.width / width, image.height / height)
    thumbnail = ImageOps.fit(image, (round(width * scale), round(height * scale)))
    for quality in THUMBNAIL_QUALITIES:
        content = encode_jpeg(thumbnail, quality)
        if len(content) <= THUMBNAIL_TARGET_BYTES:
            break
    return content


def convert_photo(content: bytes) -> EncodedPhoto:
    try:
        image = decode_photo(content)
    except Image.DecompressionBombError as error:
        raise InvalidFieldsError({"file": TOO_MANY_PIXELS_MESSAGE}) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldsError({"file": describe_unreadable_content(content)}) from error
    return EncodedPhoto(full=encode_jpeg(image, quality=82), thumbnail=encode_thumbnail(image))


def encode_photo(content: bytes) -> EncodedPhoto:
    return conversion_executor.submit(convert_photo, content).result()

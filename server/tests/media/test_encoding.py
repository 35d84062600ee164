from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image, ImageCms

from sorella.core.errors import InvalidFieldsError
from sorella.media.encoding import (
    THUMBNAIL_QUALITIES,
    THUMBNAIL_SIZE,
    THUMBNAIL_TARGET_BYTES,
    encode_jpeg,
    encode_photo,
)
from tests.support.factories import create_jpeg, encode_image
from tests.support.images import declare_png_size

RED = (255, 0, 0)
WHITE = (255, 255, 255)
# How a camera stores an upright picture for each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def decode_full_photo(content):
    return Image.open(BytesIO(encode_photo(content).full))


def get_refusal_message(content):
    with pytest.raises(InvalidFieldsError) as refusal:
        encode_photo(content)
    return refusal.value.message


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_upright_and_unmirrored(orientation):
    image = Image.new("RGB", (80, 40), "white")
    image.paste(RED, (0, 0, 20, 20))
    if orientation in STORED_TRANSPOSITIONS:
        image = image.transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = decode_full_photo(encode_image(image, exif=exif))

    assert photo.size == (80, 40)
    assert photo.getpixel((5, 5)) == pytest.approx(RED, abs=12)


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
def test_metadata_is_removed(variant):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"private"
    content = encode_image(Image.new("RGB", (8, 8)), exif=exif, xmp=b"private", comment="private")

    assert b"private" not in getattr(encode_photo(content), variant)


@pytest.mark.parametrize(
    ("content", "expected_color"),
    [
        pytest.param(encode_image(Image.new("RGBA", (8, 8)), "PNG"), WHITE, id="transparent"),
        pytest.param(encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0))), RED, id="cmyk"),
        pytest.param(encode_image(Image.new("P", (8, 8), RED), "PNG"), RED, id="palette"),
        pytest.param(encode_image(Image.new("L", (8, 8), 128)), (128,) * 3, id="grayscale"),
        pytest.param(
            encode_image(Image.new("I;16", (8, 8), 32896), "PNG"), (128,) * 3, id="16-bit"
        ),
        pytest.param(
            encode_image(
                Image.new("RGB", (8, 8), RED),
                "MPO",
                save_all=True,
                append_images=[Image.new("RGB", (8, 8))],
            ),
            RED,
            id="multi-picture",
        ),
        pytest.param(
            encode_image(Image.new("RGB", (8, 8), RED), icc_profile=b"damaged"),
            RED,
            id="damaged-profile",
        ),
        pytest.param(
            encode_image(
                Image.new("RGB", (8, 8), RED),
                icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
            ),
            RED,
            id="embedded-profile",
        ),
    ],
)
def test_photo_keeps_its_color(content, expected_color):
    assert decode_full_photo(content).getpixel((4, 4)) == pytest.approx(expected_color, abs=4)


def test_jpeg_whose_pixel_data_ends_early_is_accepted():
    assert decode_full_photo(create_jpeg()[:-20]).size == (60, 72)


@pytest.mark.parametrize(
    ("valid_entry", "damaged_entry", "expected_size"),
    [
        pytest.param(b"\x01\x1a\0\x05", b"\x01\x1a\0\x02", (40, 80), id="resolution-as-text"),
        pytest.param(b"\x01\x12\0\x03\0\0\0\x01", b"\x01\x12\0\x03\0\0\0\0", (80, 40), id="empty"),
    ],
)
def test_photo_with_a_damaged_exif_tag_is_accepted(valid_entry, damaged_entry, expected_size):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    content = encode_image(Image.new("RGB", (80, 40)), exif=exif)

    assert decode_full_photo(content.replace(valid_entry, damaged_entry)).size == expected_size


@pytest.mark.parametrize(
    ("photo_size", "expected_size"),
    [((1200, 900), THUMBNAIL_SIZE), ((600, 360), (300, 360)), ((1, 1), (1, 1))],
)
def test_thumbnail_has_the_cards_shape_and_is_never_upscaled(photo_size, expected_size):
    photo = encode_photo(encode_image(Image.new("RGB", photo_size)))

    assert Image.open(BytesIO(photo.thumbnail)).size == expected_size


def test_detailed_thumbnail_is_compressed_to_the_target_size():
    noise = Image.frombytes("L", (50, 60), Random(1).randbytes(50 * 60))
    image = noise.resize(THUMBNAIL_SIZE).convert("RGB")
    assert len(encode_jpeg(image, THUMBNAIL_QUALITIES[0])) > THUMBNAIL_TARGET_BYTES

    photo = encode_photo(encode_image(image, "PNG"))

    assert len(photo.thumbnail) <= THUMBNAIL_TARGET_BYTES


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        pytest.param(b"\0\0\0\x18ftypheic" + bytes(40), "HEIC", id="heic"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "WEBP"), "WebP", id="webp"),
        pytest.param(create_jpeg()[:100], "couldn’t read", id="truncated-header"),
        pytest.param(b"", "couldn’t read", id="empty"),
    ],
)
def test_unreadable_photo_is_refused_with_the_accepted_formats(content, expected_text):
    message = get_refusal_message(content)

    assert expected_text in message
    assert "JPEG or PNG" in message


@pytest.mark.parametrize("side_length", [5001, 60_000])
def test_small_file_that_declares_huge_dimensions_is_refused(side_length):
    assert "25 megapixels" in get_refusal_message(declare_png_size(side_length, side_length))

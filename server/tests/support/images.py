"""Tiny image files whose headers declare another size."""

import struct
import zlib

from PIL import Image

from tests.support.factories import create_jpeg, encode_image


def declare_png_size(width, height):
    content = encode_image(Image.new("RGB", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def declare_jpeg_size(width, height):
    content = create_jpeg()
    # The size follows the start-of-frame marker, the segment's length and the bit depth.
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + struct.pack(">HH", height, width) + content[offset + 4 :]

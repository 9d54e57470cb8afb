import struct
import zlib
from contextlib import suppress

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from pleatwise.imaging.photo import (
    PhotoError,
    TooLargeError,
    TooSmallError,
    UnreadableError,
    UnsupportedFormatError,
    decode_photo,
    encode_jpeg,
)
from tests.support.files import encode_image, open_image

SIZE = (640, 512)
CORNER_COLORS = [[(200, 40, 40), (40, 200, 40)], [(40, 40, 200), (220, 220, 220)]]
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
# Display P3's red, green and blue in D50 XYZ.
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}


def draw_quadrants(size=SIZE):
    return Image.fromarray(np.array(CORNER_COLORS, np.uint8)).resize(size, Image.Resampling.NEAREST)


def assert_upright_quadrants(pixels, size=SIZE):
    assert pixels.shape == (size[1], size[0], 3)
    np.testing.assert_allclose(pixels[np.ix_([0, -1], [0, -1])], CORNER_COLORS, atol=4)


def encode_fixed_point(values):
    return struct.pack(f">{len(values)}i", *(round(value * 65536) for value in values))


def create_display_p3_profile():
    """Return the sRGB profile, whose tone curve Display P3 shares, with P3's colorants."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    for tag, colorant in DISPLAY_P3_COLORANTS.items():
        [offset] = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        profile[offset + 8 : offset + 20] = encode_fixed_point(colorant)
    return bytes(profile)


def create_gray_cmyk_profile():
    """Return a CMYK profile that maps every color without black ink to the neutral L* = 50."""
    ramp = bytes(range(256))
    table = (
        b"mft1\0\0\0\0\x04\x03\x02\0"
        + encode_fixed_point(np.eye(3).ravel())
        + ramp * 4
        + bytes([128, 128, 128, 0, 128, 128]) * 2**3
        + ramp * 3
    )
    header = struct.pack(">I4xI", 144 + len(table), 0x02100000) + b"prtrCMYKLab " + bytes(12)
    header = (header + b"acsp").ljust(128, b"\0")
    return header + struct.pack(">I4sII", 1, b"A2B0", 144, len(table)) + table


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_supported_formats_give_the_same_pixels(image_format):
    assert_upright_quadrants(decode_photo(encode_image(draw_quadrants(), image_format)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_exif_orientation_is_applied(image_format, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored = draw_quadrants().transpose(STORED_TRANSPOSITIONS[orientation])

    assert_upright_quadrants(decode_photo(encode_image(stored, image_format, exif=exif.tobytes())))


def test_corrupt_exif_is_ignored():
    content = encode_image(draw_quadrants(), exif=b"Exif\0\0not a TIFF header")

    assert_upright_quadrants(decode_photo(content))


def test_mpo_gives_its_first_frame():
    gain_map = Image.new("RGB", (64, 64))
    content = encode_image(draw_quadrants(), "MPO", save_all=True, append_images=[gain_map])

    assert open_image(content).format == "MPO"
    assert_upright_quadrants(decode_photo(content))


@pytest.mark.parametrize("size", [(3000, 2250), (4096, 3072)])
def test_long_side_is_downscaled_to_2048(size):
    assert_upright_quadrants(decode_photo(encode_image(draw_quadrants(size))), (2048, 1536))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_display_p3_is_converted_to_srgb(image_format):
    image = Image.new("RGB", SIZE, (200, 100, 50))

    pixels = decode_photo(
        encode_image(image, image_format, icc_profile=create_display_p3_profile())
    )

    np.testing.assert_allclose(pixels[0, 0], (215, 93, 31), atol=3)


def test_cmyk_is_converted_through_its_profile():
    cyan = Image.new("CMYK", SIZE, (255, 0, 0, 0))

    pixels = decode_photo(encode_image(cyan, icc_profile=create_gray_cmyk_profile()))

    np.testing.assert_allclose(pixels[0, 0], (119, 119, 119), atol=3)


def test_cmyk_without_a_profile_is_converted():
    assert_upright_quadrants(decode_photo(encode_image(draw_quadrants().convert("CMYK"))))


def test_corrupt_profile_is_ignored():
    assert_upright_quadrants(decode_photo(encode_image(draw_quadrants(), icc_profile=b"corrupt")))


@pytest.mark.parametrize(
    ("mode", "color", "options", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), {}, (255, 255, 255)),
        ("RGBA", (255, 0, 0, 128), {}, (255, 127, 127)),
        ("LA", (0, 128), {}, (127, 127, 127)),
        ("L", 90, {}, (90, 90, 90)),
        ("1", 1, {}, (255, 255, 255)),
        ("P", (10, 20, 30), {}, (10, 20, 30)),
        ("P", (10, 20, 30), {"transparency": 0}, (255, 255, 255)),
        ("I;16", 0x8000, {}, (128, 128, 128)),
    ],
)
def test_png_mode_is_flattened_on_white(mode, color, options, expected_color):
    pixels = decode_photo(encode_image(Image.new(mode, SIZE, color), "PNG", **options))

    np.testing.assert_allclose(pixels[0, 0], expected_color, atol=1)


@pytest.mark.parametrize("image_format", ["GIF", "BMP", "TIFF", "WEBP"])
def test_other_formats_are_refused(image_format):
    with pytest.raises(UnsupportedFormatError):
        decode_photo(encode_image(draw_quadrants(), image_format))


@pytest.mark.parametrize("size", [(800, 511), (511, 800), (4000, 600)])
def test_short_side_under_512_after_downscaling_is_refused(size):
    with pytest.raises(TooSmallError):
        decode_photo(encode_image(draw_quadrants(size)))


@pytest.mark.parametrize("side_px", [9_000, 100_000])
def test_small_file_that_declares_a_huge_size_is_refused(side_px):
    content = bytearray(encode_image(draw_quadrants(), "PNG"))
    content[16:24] = struct.pack(">II", side_px, side_px)
    content[29:33] = struct.pack(">I", zlib.crc32(content[12:29]))

    with pytest.raises(TooLargeError):
        decode_photo(bytes(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(draw_quadrants(), image_format)

    with pytest.raises(UnreadableError):
        decode_photo(content[:-150])


@pytest.mark.filterwarnings("ignore")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@settings(derandomize=True, database=None, deadline=None, max_examples=100)
@given(changes=st.dictionaries(st.integers(0, 249), st.integers(0, 255), min_size=1, max_size=4))
def test_corrupt_header_gives_pixels_or_a_photo_error(image_format, changes):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    content = bytearray(encode_image(draw_quadrants((64, 64)), image_format, exif=exif))
    for index, value in changes.items():
        content[index % len(content)] = value

    with suppress(PhotoError):
        assert decode_photo(bytes(content), min_short_side_px=1).shape[2] == 3


def test_thumbnail_keeps_the_aspect_ratio():
    assert open_image(encode_jpeg(np.asarray(draw_quadrants()), 320)).size == (320, 256)

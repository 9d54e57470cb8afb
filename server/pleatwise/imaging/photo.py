"""Decodes photos to upright sRGB pixels, and encodes pixels without metadata."""

import struct
from io import BytesIO
from pathlib import Path

import numpy as np
import pillow_heif
from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from pleatwise.imaging.arrays import RgbImage

MAX_BYTE_COUNT = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 65_000_000
MIN_SHORT_SIDE_PX = 512
MAX_LONG_SIDE_PX = 2048
JPEG_QUALITY = 92

# Pillow's JPEG plugin also opens MPO files.
_PHOTO_FORMATS = ("JPEG", "PNG", "HEIF")
# The decoders report corrupt data with any of these.
_DECODER_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    LookupError,
    struct.error,
)
_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

pillow_heif.register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


class PhotoError(ValueError):
    """The content is not an acceptable photo."""


class UnsupportedFormatError(PhotoError):
    pass


class TooLargeError(PhotoError):
    pass


class TooSmallError(PhotoError):
    pass


class UnreadableError(PhotoError):
    pass


def decode_photo(content: bytes, min_short_side_px: int = MIN_SHORT_SIDE_PX) -> RgbImage:
    """Return `content` upright, in sRGB and at most `MAX_LONG_SIDE_PX` long.

    The format is read from `content`. Raises a subclass of `PhotoError` for bad input.
    """
    if len(content) > MAX_BYTE_COUNT:
        raise TooLargeError(f"The file exceeds {MAX_BYTE_COUNT} bytes")
    try:
        with Image.open(BytesIO(content), formats=_PHOTO_FORMATS) as image:
            size = _fit_size(image.size, MAX_LONG_SIDE_PX)
            _check_dimensions(image.size, size, min_short_side_px)
            return _read_pixels(image, size)
    except PhotoError:
        raise
    except UnidentifiedImageError as error:
        raise UnsupportedFormatError("The file is not a JPEG, PNG or HEIC image") from error
    except Image.DecompressionBombError as error:
        raise TooLargeError(f"The image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except _DECODER_ERRORS as error:
        raise UnreadableError("The image data is truncated or corrupt") from error


def read_photo(path: Path, min_short_side_px: int = MIN_SHORT_SIDE_PX) -> RgbImage:
    """Like `decode_photo`, without reading more of an oversized file than it takes to refuse it."""
    with path.open("rb") as file:
        return decode_photo(file.read(MAX_BYTE_COUNT + 1), min_short_side_px)


def decode_image(content: bytes) -> RgbImage:
    """Return the pixels of a trusted sRGB file, such as a stored photo or a fabric texture."""
    with Image.open(BytesIO(content)) as image:
        return np.array(image.convert("RGB"))


def encode_jpeg(image: RgbImage, max_long_side_px: int = MAX_LONG_SIDE_PX) -> bytes:
    """Return `image` as a JPEG without metadata, downscaled to `max_long_side_px` if longer."""
    picture = Image.fromarray(image)
    picture.thumbnail((max_long_side_px, max_long_side_px), Image.Resampling.LANCZOS)
    buffer = BytesIO()
    # Chroma subsampling would smear the colors of fine prints.
    picture.save(buffer, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4")
    return buffer.getvalue()


def encode_png(image: RgbImage) -> bytes:
    buffer = BytesIO()
    Image.fromarray(image).save(buffer, "PNG", compress_level=1)
    return buffer.getvalue()


def _fit_size(size: tuple[int, int], max_long_side_px: int) -> tuple[int, int]:
    scale = min(1.0, max_long_side_px / max(size))
    return round(size[0] * scale), round(size[1] * scale)


def _check_dimensions(
    source_size: tuple[int, int], fitted_size: tuple[int, int], min_short_side_px: int
) -> None:
    width, height = source_size
    if width * height > MAX_PIXEL_COUNT:
        raise TooLargeError(f"The image is {width}x{height}, over {MAX_PIXEL_COUNT} pixels")
    if min(fitted_size) < min_short_side_px:
        raise TooSmallError(
            f"The image is {width}x{height}; its short side must be at least "
            f"{min_short_side_px} px when its long side is at most {MAX_LONG_SIDE_PX} px"
        )


def _read_pixels(image: Image.Image, size: tuple[int, int]) -> RgbImage:
    image.draft(None, size)
    image.load()
    icc_profile = image.info.get("icc_profile")
    resized = _expand_to_8_bits(image).resize(size, Image.Resampling.LANCZOS, reducing_gap=2.0)
    transposition = _read_transposition(image)
    upright = resized if transposition is None else resized.transpose(transposition)
    alpha = upright.getchannel("A") if upright.mode in ("LA", "RGBA") else None
    color = _convert_to_srgb(upright.convert(upright.mode.removesuffix("A")), icc_profile)
    if alpha is not None:
        color = Image.composite(color, Image.new("RGB", color.size, "white"), alpha)
    return np.array(color)


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    """Return what makes `image` upright. Corrupt EXIF is no reason to refuse its pixels."""
    try:
        return _TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except _DECODER_ERRORS:
        return None


def _expand_to_8_bits(image: Image.Image) -> Image.Image:
    """Return `image` in one of the modes L, LA, RGB, RGBA and CMYK."""
    if image.mode == "I;16":
        return Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.mode == "CMYK":
        return image
    mode = "L" if image.mode in ("1", "L", "LA") else "RGB"
    if image.has_transparency_data:
        mode += "A"
    return image if image.mode == mode else image.convert(mode)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            ImageCms.getOpenProfile(BytesIO(icc_profile)),
            ImageCms.createProfile("sRGB"),
            image.mode,
            "RGB",
        )
    except ImageCms.PyCMSError:
        # Viewers ignore a corrupt or mismatched profile too, so this is what the user saw.
        return image.convert("RGB")
    return transform.apply(image)

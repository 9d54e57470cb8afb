"""Conversions between 8-bit sRGB and linear light."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage

LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722], np.float32)
ENCODING_LEVEL_COUNT = 2**14


def _build_decoding_table() -> FloatArray:
    encoded = np.arange(256) / 255
    linear = np.where(encoded <= 0.04045, encoded / 12.92, ((encoded + 0.055) / 1.055) ** 2.4)
    return linear.astype(np.float32)


def _build_encoding_table() -> RgbImage:
    linear = np.linspace(0, 1, ENCODING_LEVEL_COUNT)
    encoded = np.where(linear <= 0.0031308, linear * 12.92, 1.055 * linear ** (1 / 2.4) - 0.055)
    return np.asarray(np.rint(encoded * 255), np.uint8)


DECODING_TABLE = _build_decoding_table()
ENCODING_TABLE = _build_encoding_table()


def decode_srgb(image: RgbImage) -> FloatArray:
    """Return the float32 linear values, from 0 to 1, of an 8-bit sRGB array of any shape."""
    linear = cv2.LUT(image.reshape(1, -1), DECODING_TABLE)
    return np.asarray(linear, np.float32).reshape(image.shape)


def encode_srgb(linear: FloatArray) -> RgbImage:
    """Return `linear`, clipped to 0 to 1, as 8-bit sRGB. Inverts `decode_srgb` exactly."""
    levels = linear * (ENCODING_LEVEL_COUNT - 1) + 0.5
    return ENCODING_TABLE.take(levels.astype(np.intp), mode="clip")


def compute_luminance(linear: FloatArray) -> FloatArray:
    """Return the relative luminance of linear RGB values in the last axis."""
    return linear @ LUMINANCE_WEIGHTS


def parse_hex_color(hex_color: str) -> RgbImage:
    """Return the three 8-bit channels of a color such as "#1f3a5c"."""
    return np.array(list(bytes.fromhex(hex_color.removeprefix("#"))), np.uint8)

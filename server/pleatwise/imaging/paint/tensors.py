"""The wall network's input and output format, shared by training and inference."""

from enum import IntEnum

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage

OUTPUT_STRIDE = 2
NOISE_FLOOR_LEVEL = 12


class WallFinish(IntEnum):
    """The output channels. CLADDING is a wall of wood, tile, brick, stone or wallpaper."""

    NONE = 0
    PAINT = 1
    CLADDING = 2


def encode_colors(image: RgbImage) -> FloatArray:
    """Return the log levels of `image` at the output's size, as (3, height, width).

    A change in the light's strength then moves all three channels alike.
    """
    scale = 1 / OUTPUT_STRIDE
    reduced = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    return np.log(reduced.astype(np.float32) + NOISE_FLOOR_LEVEL).transpose(2, 0, 1)

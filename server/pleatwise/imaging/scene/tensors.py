"""The scene network's input and output format, shared by training and inference."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage

INPUT_MULTIPLE = 32
"""Input width and height are multiples of this."""

OUTPUT_STRIDE = 4

CLASS_CHANNELS = slice(0, 6)
"""Logits of the visible `SurfaceClass`."""

WINDOW_CHANNEL = 6
"""Logit of lying on a window, its hidden parts included."""

OUTLINE_CHANNEL = 7
"""Logit of lying on a window's outline, which separates neighbors."""

SHELL_CHANNELS = slice(8, 11)
"""Logits of `RoomShell.class_map`."""

HEIGHT_CHANNEL = 11
YAW_CHANNEL = 12

FIXTURE_CHANNEL = 13
"""Logit of being trim, a door or a picture, given the wall class."""

CHANNEL_COUNT = 14


def normalize_image(image: RgbImage) -> FloatArray:
    """Return `image` as (3, height, width) with its exposure and contrast normalized."""
    mean, deviation = (value.item() for value in cv2.meanStdDev(image.reshape(len(image), -1)))
    return np.asarray((image.astype(np.float32) - mean) / (deviation + 20)).transpose(2, 0, 1)

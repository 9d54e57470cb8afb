"""Filters that spread values over an image."""

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray

PYRAMID_BLEND = 0.05


def spread_values(values: FloatArray, weights: FloatArray, level_count: int) -> FloatArray:
    """Return the local weighted mean of `values` (height, width, channels), defined everywhere.

    The mean covers about 2 ** `level_count` pixels, and more where `weights` are all 0.
    """
    height, width = weights.shape
    pyramid = [np.dstack([values * weights[..., None], weights]).astype(np.float32)]
    while max(pyramid[-1].shape[:2]) > 1:
        pyramid.append(np.asarray(cv2.pyrDown(pyramid[-1]), np.float32))
    sums = pyramid[-1]
    for level in reversed(pyramid[level_count:-1]):
        sums = level + PYRAMID_BLEND * cv2.resize(sums, level.shape[1::-1])
    means = sums[..., :-1] / np.maximum(sums[..., -1:], 1e-20)
    return np.asarray(cv2.resize(means, (width, height)), np.float32)


def blur_values(values: FloatArray | NDArray[np.bool_], radius_px: float) -> FloatArray:
    return np.asarray(cv2.GaussianBlur(values.astype(np.float32), (0, 0), radius_px), np.float32)

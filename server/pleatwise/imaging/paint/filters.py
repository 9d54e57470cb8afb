"""Filters that spread values over an image."""

import cv2
import numpy as np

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


def smooth_within_edges(values: FloatArray, barriers: FloatArray, radius_px: float) -> FloatArray:
    """Blur `values` by `radius_px`, where crossing a pixel costs 1 + `barriers` pixels.

    This is the recursive domain transform of Gastal and Oliveira, with three iterations.
    """
    result = values.astype(np.float32)
    for radius in (radius_px, radius_px / 2, radius_px / 4):
        feedback = np.exp(-(1 + barriers) / radius, dtype=np.float32)[..., None]
        for _ in range(2):
            result = np.ascontiguousarray(result.swapaxes(0, 1))
            feedback = np.ascontiguousarray(feedback.swapaxes(0, 1))
            for rows, weights in ((result, feedback), (result[::-1], feedback[::-1])):
                for index in range(1, len(rows)):
                    rows[index] += weights[index] * (rows[index - 1] - rows[index])
    return result

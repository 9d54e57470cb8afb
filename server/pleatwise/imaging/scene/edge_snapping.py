"""Moves a window's estimated edges onto the nearest long edges in the photo."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.scene.camera import transform_points

SEARCH_RADIUS = 0.02
"""A fraction of the photo's long side."""
STEP_COUNT = 41
SAMPLE_COUNT = 96
MIN_CONTRAST = 1.0
OUTWARD_BIAS = 0.15
"""Of two equal edges, the outer one is the casing's; a fraction of `SEARCH_RADIUS`."""


def snap_edges(image: RgbImage, to_image: FloatArray, offsets: FloatArray) -> FloatArray:
    """Return `offsets` (left, right, top, bottom on the plane of `to_image`), each snapped."""
    left, right, top, bottom = offsets
    corners = np.array([[left, top], [right, top], [right, bottom], [left, bottom]])
    sides = [(0, 3, (-1, 0)), (1, 2, (1, 0)), (0, 1, (0, 1)), (3, 2, (0, -1))]
    shifts = [
        _find_edge_shift(image, to_image, corners[start], corners[end], np.array(outward))
        * sum(outward)
        for start, end, outward in sides
    ]
    return np.asarray(
        offsets + np.clip(shifts, -(limit := min(right - left, top - bottom) / 4), limit)
    )


def _find_edge_shift(
    image: RgbImage, to_image: FloatArray, start: FloatArray, end: FloatArray, outward: FloatArray
) -> float:
    middle, probe = (start + end) / 2, 1e-3
    near, far = transform_points(to_image, [middle, middle + outward * probe])
    radius = SEARCH_RADIUS * max(image.shape[:2]) * probe / np.linalg.norm(far - near)
    steps = np.linspace(-1, 1, STEP_COUNT)
    points = np.linspace(start, end, SAMPLE_COUNT) + (steps * radius)[:, None, None] * outward
    positions = np.nan_to_num(transform_points(to_image, points) - 0.5).astype(np.float32)
    strip = cv2.remap(
        image,
        positions[..., 0],
        positions[..., 1],
        cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )
    smooth = cv2.blur(strip.astype(np.float32), (7, 1))
    contrast = np.linalg.norm(np.gradient(smooth, axis=0), axis=2)
    strength = np.median(contrast, axis=1)
    is_peak = (
        (strength >= np.roll(strength, 1))
        & (strength >= np.roll(strength, -1))
        & (strength > MIN_CONTRAST)
    )
    scores = is_peak * np.log1p(strength) * np.exp(-2 * (steps - OUTWARD_BIAS) ** 2)
    return float(steps[scores.argmax()] * radius) if is_peak.any() else 0.0

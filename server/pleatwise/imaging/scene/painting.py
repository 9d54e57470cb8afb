"""Draws the user's brush strokes into a mask."""

from collections.abc import Sequence

import cv2
import numpy as np

from pleatwise.imaging.arrays import Mask
from pleatwise.imaging.scene.description import Point

FRACTION_BIT_COUNT = 4


def paint_stroke(mask: Mask, points: Sequence[Point], radius: float, coverage: int) -> None:
    """Set `mask` to `coverage` along `points`, in place. `radius` is a share of the long side."""
    height, width = mask.shape
    # OpenCV draws nothing for one point, and a disk for a segment of length 0.
    pixels = np.array([points[0], *points]) * (width, height) - 0.5
    line = np.rint(pixels * 2**FRACTION_BIT_COUNT).astype(np.int32)
    thickness = max(round(2 * radius * max(width, height)), 1)
    cv2.polylines(mask, [line], False, (coverage,), thickness, cv2.LINE_AA, FRACTION_BIT_COUNT)

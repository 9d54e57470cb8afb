"""Straightens the line between the walls and the ceiling.

Both are often the same white, so the line is too faint to find pixel by pixel. It shows when the
change in color is averaged along a straight line.
"""

from itertools import pairwise

import cv2
import numpy as np
from scipy.ndimage import median_filter

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.paint.interior import Selection

SIMPLIFICATION_PX = 9
MAX_SHIFT_PX = 18
MIN_SEGMENT_WIDTH_PX = 24
MAX_CORNER_SHIFT_PX = 40
SAMPLE_COUNT = 48
# A steeper slope counts as this one, so that one lamp or beam cannot outweigh a faint line.
MAX_SLOPE = 0.012
MAX_HANGING_OBJECT_WIDTH_PX = 61


def straighten_ceiling(ceiling: Selection, log_colors: FloatArray) -> Selection:
    """Return the area above the polyline that best fits the lower outline of `ceiling`."""
    height, width = ceiling.shape
    depths = np.where(ceiling.any(axis=0), height - ceiling[::-1].argmax(axis=0), 0)
    # Each column counts only if most of it, down to that depth, is ceiling.
    depths = np.where(ceiling.sum(axis=0) > depths / 3, depths, ceiling.sum(axis=0))
    depths = median_filter(depths, MAX_HANGING_OBJECT_WIDTH_PX, mode="nearest")
    outline = np.column_stack([np.arange(width), depths]).astype(np.int32)
    corners = cv2.approxPolyDP(outline, SIMPLIFICATION_PX, closed=False).reshape(-1, 2)

    smooth = cv2.GaussianBlur(log_colors, (0, 0), 1.0)
    slopes = np.clip(np.gradient(smooth, axis=0), -MAX_SLOPE, MAX_SLOPE)
    lines = [_snap_segment(slopes, start, end) for start, end in pairwise(corners.tolist())]
    joints = [
        _find_joint(first, second, x)
        for (first, second), x in zip(pairwise(lines), corners[1:-1, 0], strict=True)
    ]
    x = np.arange(width)
    slope, intercept = np.array(lines)[
        np.searchsorted(np.maximum.accumulate([*joints, width]), x)
    ].T
    return np.asarray(np.arange(height)[:, None] < slope * x + intercept)


def _snap_segment(slopes: FloatArray, start: list[float], end: list[float]) -> tuple[float, float]:
    """Return the slope and intercept of the most evident line near the segment."""
    (left, left_y), (right, right_y) = start, end
    if right - left >= MIN_SEGMENT_WIDTH_PX and max(left_y, right_y) > 0:
        shifts = np.arange(-MAX_SHIFT_PX, MAX_SHIFT_PX + 1)
        left_shifts, right_shifts = (grid.reshape(-1, 1) for grid in np.meshgrid(shifts, shifts))
        along = np.linspace(0, 1, SAMPLE_COUNT)
        rows = (left_y + left_shifts) * (1 - along) + (right_y + right_shifts) * along
        columns = np.rint(left + (right - left) * along).astype(np.intp)
        samples = slopes[np.rint(rows).astype(np.intp).clip(0, len(slopes) - 1), columns]
        evidence = np.linalg.norm((samples * (rows > 1)[..., None]).mean(axis=1), axis=1)
        distances = np.hypot(left_shifts, right_shifts).ravel() / MAX_SHIFT_PX
        best = ((evidence + 1e-4) * (1 - 0.25 * distances)).argmax()
        left_y, right_y = left_y + left_shifts.item(best), right_y + right_shifts.item(best)
    slope = (right_y - left_y) / max(right - left, 1)
    return slope, left_y - slope * left


def _find_joint(first: tuple[float, float], second: tuple[float, float], x: float) -> float:
    """Return the x at which two lines cross, or `x` if that is far from it."""
    if first[0] == second[0]:
        return x
    crossing = (second[1] - first[1]) / (first[0] - second[0])
    return crossing if abs(crossing - x) < MAX_CORNER_SHIFT_PX else x

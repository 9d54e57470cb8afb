"""Straightens the line between the walls and the ceiling.

Both are often the same white, so the line is too faint to find pixel by pixel. It shows when the
change in color is averaged along a straight line.
"""

from dataclasses import dataclass
from itertools import pairwise

import cv2
import numpy as np
from scipy.ndimage import grey_closing, median_filter

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.paint.filters import blur_values

SIMPLIFICATION_PX = 6
SHIFT_RANGE_PX = (-10, 11)
SHIFT_DECAY_PX = 20
SIDE_MARGIN_SHARE = 0.05
MIN_SEGMENT_WIDTH_PX = 24
MAX_CORNER_SHIFT_PX = 40
MAX_TAPER_SHIFT_PX = 160
SAMPLE_COUNT = 48
# A steeper slope counts as this one, so that one lamp or beam cannot outweigh a faint line.
MAX_SLOPE = 0.012
MAX_HANGING_LAMP_WIDTH_PX = 61
MAX_CEILING_FAN_WIDTH_PX = 131


@dataclass(frozen=True)
class Line:
    """`support` is the change in color across the line, summed along it."""

    slope: float
    intercept: float
    support: float

    def compute_y(self, x: float) -> float:
        return self.slope * x + self.intercept


def straighten_ceiling(ceiling: Selection, log_colors: FloatArray) -> Selection:
    """Return the area above the polyline that best fits the lower outline of `ceiling`."""
    height, width = ceiling.shape
    depths = np.where(ceiling.any(axis=0), height - ceiling[::-1].argmax(axis=0), 0)
    # Each column counts only if most of it, down to that depth, is ceiling.
    depths = np.where(ceiling.sum(axis=0) > depths / 3, depths, ceiling.sum(axis=0))
    depths = median_filter(depths, MAX_HANGING_LAMP_WIDTH_PX, mode="nearest")
    depths = grey_closing(depths, MAX_CEILING_FAN_WIDTH_PX, mode="nearest")
    # The network is least sure at the photo's sides, so the lines run on through those.
    margin = int(SIDE_MARGIN_SHARE * width)
    outline = np.column_stack([np.arange(width), depths])[margin : width - margin].astype(np.int32)
    corners = cv2.approxPolyDP(outline, SIMPLIFICATION_PX, closed=False).reshape(-1, 2)

    smooth = blur_values(log_colors, 1)
    slopes = np.clip(np.gradient(smooth, axis=0), -MAX_SLOPE, MAX_SLOPE)
    lines = [_snap_segment(slopes, start, end) for start, end in pairwise(corners.tolist())]
    vertices = [
        (0, lines[0].compute_y(0)),
        *(_find_joint(*pair, x) for pair, x in zip(pairwise(lines), corners[1:-1, 0], strict=True)),
        (width, lines[-1].compute_y(width)),
    ]
    x, y = np.array(vertices).T
    border = np.interp(np.arange(width), np.maximum.accumulate(x), y)
    return np.asarray(np.arange(height)[:, None] < border)


def _snap_segment(slopes: FloatArray, start: list[float], end: list[float]) -> Line:
    """Return the most evident line near the segment."""
    (left, left_y), (right, right_y) = start, end
    support = 0.0
    if right - left >= MIN_SEGMENT_WIDTH_PX and max(left_y, right_y) > 0:
        shifts = np.arange(*SHIFT_RANGE_PX)
        left_shifts, right_shifts = (grid.reshape(-1, 1) for grid in np.meshgrid(shifts, shifts))
        along = np.linspace(0, 1, SAMPLE_COUNT)
        rows = (left_y + left_shifts) * (1 - along) + (right_y + right_shifts) * along
        columns = np.rint(left + (right - left) * along).astype(np.intp)
        samples = slopes[np.rint(rows).astype(np.intp).clip(0, len(slopes) - 1), columns]
        evidence = np.linalg.norm((samples * (rows > 1)[..., None]).mean(axis=1), axis=1)
        distances = np.hypot(left_shifts, right_shifts).ravel()
        best = ((evidence + 1e-4) * np.exp(-distances / SHIFT_DECAY_PX)).argmax()
        left_y, right_y = left_y + left_shifts.item(best), right_y + right_shifts.item(best)
        support = float(evidence[best]) * (right - left)
    slope = (right_y - left_y) / max(right - left, 1)
    return Line(slope, left_y - slope * left, support)


def _find_joint(first: Line, second: Line, x: float) -> tuple[float, float]:
    """Return where two lines cross, or the better one's point at `x` if that is far from it."""
    better = max(first, second, key=lambda line: line.support)
    if first.slope != second.slope:
        crossing = (second.intercept - first.intercept) / (first.slope - second.slope)
        # A ceiling that tapers toward the photo's top edge often runs on unrecognized.
        is_at_top = better.compute_y(crossing) < 1
        if abs(crossing - x) < (MAX_TAPER_SHIFT_PX if is_at_top else MAX_CORNER_SHIFT_PX):
            x = crossing
    return x, better.compute_y(x)

"""Separates walls of two colors, such as an accent wall from the others."""

import cv2
import numpy as np
from scipy.cluster.vq import kmeans

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.paint.edges import compute_log_colors
from pleatwise.imaging.paint.filters import blur_values
from pleatwise.imaging.paint.interior import erode_selection, sample_evenly

SAMPLE_COUNT = 2000
MIN_COLOR_SHARE = 0.06
# In log red/green and log blue/green.
MIN_HUE_DISTANCE = 0.55
# Lamplight and daylight also give one paint two hues, but with every hue between them.
MAX_INTERMEDIATE_SHARE = 0.15
SMOOTHING_PX = 7
MIN_WALL_RADIUS_PX = 12


def split_by_color(colors: FloatArray, painted: Selection) -> list[Selection]:
    """Return `painted` as one area or two. `colors` is linear RGB."""
    hues = blur_values(compute_log_colors(colors)[..., 1:], 1)
    samples = sample_evenly(hues[erode_selection(painted, 1)], SAMPLE_COUNT)
    first, second = _find_two_hues(samples)
    distance = float(np.linalg.norm(second - first))
    if distance < MIN_HUE_DISTANCE:
        return [painted]
    direction = (second - first) / distance**2
    positions = (samples - first) @ direction
    smaller_share = min((positions < 0.5).mean(), (positions > 0.5).mean())
    intermediate_share = (np.abs(positions - 0.5) < 0.15).mean()
    if (
        smaller_share < MIN_COLOR_SHARE
        or intermediate_share > MAX_INTERMEDIATE_SHARE * smaller_share
    ):
        return [painted]
    is_nearer_second = ((hues - first) @ direction > 0.5).astype(np.uint8)
    is_second = cv2.medianBlur(is_nearer_second, SMOOTHING_PX) > 0
    areas = [painted & ~is_second, painted & is_second]
    # Narrow stripes of a second color are no wall of their own.
    are_walls = all(erode_selection(area, MIN_WALL_RADIUS_PX).any() for area in areas)
    return areas if are_walls else [painted]


def _find_two_hues(samples: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Run k-means from the median and a distant sample."""
    median = np.median(samples, axis=0)
    order = np.linalg.norm(samples - median, axis=1).argsort()
    seeds = np.array([median, samples[order[int(len(order) * (1 - MIN_COLOR_SHARE / 2))]]])
    first, second = kmeans(samples, seeds)[0][[0, -1]]
    return first, second

"""Splits the window probability map into one region per window."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.network import Prediction

WINDOW_THRESHOLD = 0.45
OUTLINE_THRESHOLD = 0.4
MIN_AREA_SHARE = 0.006
MIN_CONFIDENCE = 0.64
CLIPPED_RANK_FACTOR = 0.5
MAX_WINDOW_COUNT = 6


@dataclass(frozen=True, eq=False)
class WindowRegion:
    mask: NDArray[np.bool_]
    confidence: float

    @property
    def rank(self) -> float:
        """Higher for a large, certain window that the photo's sides do not cut."""
        is_clipped = self.mask[:, [0, -1]].any()
        return float(
            self.mask.mean() * self.confidence**4 * (CLIPPED_RANK_FACTOR if is_clipped else 1)
        )

    def trace_edges(self) -> list[FloatArray]:
        """Return the pixel positions along the left, right, top and bottom edges."""
        left, right = _trace_row_ends(self.mask)
        top, bottom = _trace_row_ends(self.mask.T)
        return [left, right, top[:, ::-1], bottom[:, ::-1]]


def find_window_regions(prediction: Prediction) -> list[WindowRegion]:
    """Return the regions, the main window first."""
    is_window = prediction.window > WINDOW_THRESHOLD
    cores = (is_window & (prediction.outline < OUTLINE_THRESHOLD)).astype(np.uint8)
    is_outside_cores = 1 - cv2.morphologyEx(cores, cv2.MORPH_OPEN, np.ones((5, 5), np.uint8))
    distances, labels = cv2.distanceTransformWithLabels(is_outside_cores, cv2.DIST_L2, 3)
    labels *= is_window & (distances < 5)
    masks = [labels == label for label in np.unique(labels[labels > 0])]
    regions = [WindowRegion(mask, float(prediction.window[mask].mean())) for mask in masks]
    accepted = [
        region
        for region in regions
        if region.mask.mean() >= MIN_AREA_SHARE and region.confidence >= MIN_CONFIDENCE
    ]
    return sorted(accepted, key=lambda region: -region.rank)[:MAX_WINDOW_COUNT]


def _trace_row_ends(mask: NDArray[np.bool_]) -> tuple[FloatArray, FloatArray]:
    """Return the first and last position of each row, without the rows of the rounded corners."""
    rows = np.flatnonzero(mask.any(axis=1))
    margin = len(rows) // 7
    rows = rows[margin : len(rows) - margin]
    first, last = mask[rows].argmax(axis=1), mask.shape[1] - mask[rows, ::-1].argmax(axis=1)
    return np.column_stack([first, rows + 0.5]), np.column_stack([last, rows + 0.5])

"""Sharpens a coarse probability map by letting nearby pixels of the same color vote.

This is mean-field inference in a dense random field, on a grid of position and quantized color.
"""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy.special import logit

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage
from pleatwise.imaging.components import select_components

LAB_BIN_SIZES = np.array([22, 7, 7])
GRID_SHIFTS = (0.0, 0.33, 0.67)
"""Shifted copies of the grid hide each other's quantization."""
CELLS_PER_LONG_SIDE = 40
ITERATION_COUNT = 3
MAX_LOGIT = 3.0
VOTE_WEIGHT = 3.5
SMOOTHING_WEIGHT = 1.5
HOLE_LOGIT = -1.0
"""A hole stays only if the network alone is this sure of some part of it."""


@dataclass(frozen=True)
class Thresholds:
    """Probabilities: a region extends to about `extent`, and stays only if it reaches `seed`."""

    extent: float
    seed: float


class ColorGrid:
    def __init__(self, lab: RgbImage, shift: float) -> None:
        height, width = lab.shape[:2]
        table = (np.arange(256)[:, None] / LAB_BIN_SIZES + shift).astype(np.uint8)
        bins = cv2.LUT(lab, table[None]).astype(np.int32)
        codes = (bins[..., 0] << 12) | (bins[..., 1] << 6) | bins[..., 2]
        color_indices = np.cumsum(np.bincount(codes.ravel()) > 0) - 1
        cell_size = max(height, width) / CELLS_PER_LONG_SIDE
        rows, columns = (
            (np.arange(count) / cell_size + shift).astype(int) for count in (height, width)
        )
        self._shape = (rows[-1] + 1, columns[-1] + 1, color_indices[-1] + 1)
        self._indices = (rows[:, None] * self._shape[1] + columns) * self._shape[2] + color_indices[
            codes
        ]
        self._scratch = np.empty(self._shape, np.float32)
        self._counts = self._accumulate(np.ones(height * width, np.float32)) + 1e-6

    def average_votes(self, votes: FloatArray) -> FloatArray:
        """Return, per pixel, the mean of `votes` over nearby pixels of its color."""
        means = self._accumulate(votes.ravel())
        means /= self._counts
        return np.asarray(means.take(self._indices))

    def _accumulate(self, weights: FloatArray) -> FloatArray:
        """Return each cell's total of `weights` over its 3 by 3 spatial neighborhood."""
        totals = np.zeros(self._shape, np.float32)
        np.add.at(totals.ravel(), self._indices.ravel(), weights)
        for source, target in [
            (totals, self._scratch),
            (self._scratch.swapaxes(0, 1), totals.swapaxes(0, 1)),
        ]:
            target[:] = source
            target[1:] += source[:-1]
            target[:-1] += source[1:]
        return totals


class ColorVoting:
    def __init__(self, image: RgbImage) -> None:
        lab = np.asarray(cv2.cvtColor(image, cv2.COLOR_RGB2Lab), np.uint8)
        self._size = (image.shape[1], image.shape[0])
        self._grids = [ColorGrid(lab, shift) for shift in GRID_SHIFTS]

    def segment_map(self, probability: FloatArray, thresholds: Thresholds) -> Mask:
        """Return a map of 0 and 1 at the image's size."""
        if probability.max() < thresholds.seed:
            return np.zeros(self._size[::-1], np.uint8)
        offset = logit(thresholds.extent)
        coarse_logits = logit(np.clip(probability, 1e-4, 1 - 1e-4)) - offset
        prior = np.clip(
            cv2.resize(coarse_logits, self._size), -MAX_LOGIT, MAX_LOGIT, dtype=np.float32
        )
        logits = prior
        for _ in range(ITERATION_COUNT):
            votes = np.tanh(logits / 2)
            color_votes = sum(grid.average_votes(votes) for grid in self._grids) / len(self._grids)
            logits = prior + VOTE_WEIGHT * color_votes + SMOOTHING_WEIGHT * cv2.blur(votes, (5, 5))
        inside = select_components(
            cv2.GaussianBlur(logits, (0, 0), 0.8) > 0, prior > logit(thresholds.seed) - offset
        )
        return (~select_components(~inside, prior < HOLE_LOGIT)).astype(np.uint8)

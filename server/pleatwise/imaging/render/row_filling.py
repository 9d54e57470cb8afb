"""Fills the hidden texels of a wall seen straight on.

Baseboards, moldings and rails are rows there, so each row is continued sideways.
"""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy import ndimage

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.render.curves import interpolate_linearly, smooth_step

LOGARITHM_OFFSET = 0.01
MAX_ROW_DEVIATION = 0.35
STREAK_BLUR_ROWS = 12
STREAK_CONTRAST_RANGE = (0.08, 0.25)
OUTLIER_SCALE = 0.65
DEFAULT_LEVEL = 0.6


@dataclass(frozen=True)
class RowRule:
    """A row is continued if it has `support` of the fullest row's samples, and `agreement` of
    them are close to its median."""

    support: float
    agreement: float


def continue_rows(
    colors: FloatArray, is_source: Selection, is_border: Selection, rule: RowRule
) -> FloatArray:
    """Return each row's typical color in `is_source`, shaded to meet the `is_border` texels."""
    if not is_source.any():
        return np.full_like(colors, DEFAULT_LEVEL)
    logarithms = np.log(colors + LOGARITHM_OFFSET)
    row_colors = compute_row_quantiles(logarithms, is_source, 0.5)
    deviations = np.abs(logarithms - row_colors[:, None]).max(axis=2, keepdims=True)
    # A row that crosses pictures or shelves has no typical color, and takes its neighbors'.
    is_uniform = (
        compute_row_quantiles(deviations, is_source, rule.agreement)[:, 0] < MAX_ROW_DEVIATION
    )
    sample_counts = is_source.sum(axis=1)
    rows = np.flatnonzero(is_uniform & (sample_counts > rule.support * sample_counts.max()))
    if len(rows) == 0:
        base = np.median(logarithms[is_source], axis=0)
    else:
        channels = [
            np.interp(np.arange(len(colors)), rows, values) for values in row_colors[rows].T
        ]
        base = _suppress_streaks(np.stack(channels, axis=1, dtype=np.float32))[:, None]
    residuals = logarithms - base
    weights = is_border * np.exp(-np.square(np.abs(residuals).max(axis=2) / OUTLIER_SCALE))
    filled = np.exp(base + diffuse_values(residuals, weights)) - LOGARITHM_OFFSET
    return np.asarray(np.clip(filled, 0, 1), np.float32)


def _suppress_streaks(row_colors: FloatArray) -> FloatArray:
    """Smooth faint differences between rows, and keep the strong ones that trim makes."""
    smooth = ndimage.gaussian_filter1d(row_colors, STREAK_BLUR_ROWS, axis=0)
    contrast = np.abs(row_colors - smooth).max(axis=1, keepdims=True)
    return interpolate_linearly(smooth, row_colors, smooth_step(*STREAK_CONTRAST_RANGE, contrast))


def compute_row_quantiles(values: FloatArray, is_source: Selection, quantile: float) -> FloatArray:
    ordered = np.sort(np.where(is_source[..., None], values, values.max()), axis=1)
    return np.asarray(
        ordered[np.arange(len(values)), (quantile * is_source.sum(axis=1)).astype(np.intp)]
    )


def diffuse_values(values: FloatArray, weights: FloatArray) -> FloatArray:
    """Spread RGB `values` smoothly into the texels of low weight, through an image pyramid."""
    if min(weights.shape) <= 2:
        return np.broadcast_to(np.average(values, (0, 1), weights + 1e-9), values.shape)
    coarse_weights = np.asarray(cv2.pyrDown(weights), np.float32)
    coarse = cv2.pyrDown(values * weights[..., None]) / (coarse_weights[..., None] + 1e-9)
    coarse = diffuse_values(coarse.astype(np.float32), np.minimum(1.5 * coarse_weights, 1))
    upsampled = cv2.pyrUp(np.ascontiguousarray(coarse, np.float32), dstsize=weights.shape[::-1])
    return interpolate_linearly(upsampled, values, weights[..., None])

"""Finds the edges at which a coat of paint can end."""

from dataclasses import dataclass

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.color import compute_luminance, encode_srgb
from pleatwise.imaging.paint.filters import blur_values

NOISE_FLOOR = 0.015
HUE_WEIGHT = 1.6
HUE_BLUR_PX = 1.3
HUE_NOISE_SLOPE = 0.012
SHADOW_HUE_SHIFT = 0.7
FINE_BLUR_PX = 0.8
COARSE_BLUR_PX = 2.5
MIN_EDGE_SLOPE = 0.014
TEXTURE_MULTIPLE = 3.5
SLOPE_UNIT = 0.001
MAX_STRENGTHS_BY_SHARPNESS = ((0.65, 0.78, 0.95), (0.2, 0.6, 5))
MIN_OUTLINE_STRENGTH = 0.4
MIN_LINE_LENGTH_PX = 24
MIN_SOFT_LINE_LENGTH_PX = 70
MIN_LINE_SHARPNESS = 0.75
# The bands that JPEG leaves in a smooth gradient are straight too, but fainter than this.
MIN_LINE_SLOPE = 0.007
LINE_SAMPLE_COUNT = 16


@dataclass(frozen=True, eq=False)
class Edges:
    """`strength` is 1 at the faintest sharp edge that counts, and near 0 in a soft shadow.

    `outlines` and straight `lines` are one pixel wide.
    """

    strength: FloatArray
    outlines: Selection
    lines: Selection


def compute_log_colors(colors: FloatArray) -> FloatArray:
    """Return log luminance, log red/green and log blue/green. A shadow moves only the first."""
    red, green, blue = np.moveaxis(np.log(colors + NOISE_FLOOR), -1, 0)
    luminance = np.log(compute_luminance(colors) + NOISE_FLOOR)
    return np.stack([luminance, red - green, blue - green], axis=-1)


def find_edges(colors: FloatArray, log_colors: FloatArray, wall: Selection) -> Edges:
    """An edge is steeper than the texture of `wall`, or is a straight line, however faint."""
    # JPEG stores hue in coarse blocks, whose borders are no edges.
    log_colors = np.dstack(
        [log_colors[..., 0], HUE_WEIGHT * blur_values(log_colors[..., 1:], HUE_BLUR_PX)]
    )
    across, down = _compute_gradient(log_colors, FINE_BLUR_PX)
    slopes = _measure_slopes(across, down)
    threshold = max(MIN_EDGE_SLOPE, TEXTURE_MULTIPLE * float(np.percentile(slopes[wall], 35)))
    ridges = cv2.Canny(
        (across / SLOPE_UNIT).astype(np.int16),
        (down / SLOPE_UNIT).astype(np.int16),
        threshold / SLOPE_UNIT * 0.6,
        threshold / SLOPE_UNIT * 1.3,
        L2gradient=True,
    )
    # Blurring flattens a sharp edge, and leaves the slope of a soft one as it is.
    coarse_slopes = _measure_slopes(*_compute_gradient(log_colors, COARSE_BLUR_PX))
    detail = 1.6 * (slopes - coarse_slopes).clip(min=0) / threshold
    sharpness = slopes / (coarse_slopes + SLOPE_UNIT)
    sharpness /= np.median(sharpness[ridges > 0]) if ridges.any() else 1
    strength = np.minimum(detail, np.interp(sharpness, *MAX_STRENGTHS_BY_SHARPNESS))
    strength = np.maximum(strength, _measure_hue_slopes(across, down) / threshold)
    outlines = (ridges > 0) & (strength > MIN_OUTLINE_STRENGTH)
    lines = _draw_straight_lines(colors, slopes, sharpness)
    return Edges(strength, outlines, lines)


def _compute_gradient(log_colors: FloatArray, blur_px: float) -> list[FloatArray]:
    smooth = blur_values(log_colors, blur_px)
    return [
        np.asarray(cv2.Sobel(smooth, cv2.CV_32F, *order, scale=1 / 8), np.float32)
        for order in ((1, 0), (0, 1))
    ]


def _measure_slopes(across: FloatArray, down: FloatArray) -> FloatArray:
    return np.asarray(np.sqrt(np.einsum("ijk->ij", across**2 + down**2)))


def _measure_hue_slopes(across: FloatArray, down: FloatArray) -> FloatArray:
    """Return the slope of the hue beyond what a shadow gives. It counts even where it is soft."""
    shading = SHADOW_HUE_SHIFT * _measure_slopes(across[..., :1], down[..., :1])
    return (_measure_slopes(across[..., 1:], down[..., 1:]) - shading - HUE_NOISE_SLOPE).clip(min=0)


def _draw_straight_lines(
    colors: FloatArray, slopes: FloatArray, sharpness: FloatArray
) -> Selection:
    gray = cv2.createCLAHE(2.0, (4, 4)).apply(encode_srgb(compute_luminance(colors)))
    segments = cv2.createLineSegmentDetector(cv2.LSD_REFINE_NONE).detect(gray)[0]
    ends = np.reshape([] if segments is None else segments, (-1, 2, 2))
    points = np.linspace(ends[:, 0], ends[:, 1], LINE_SAMPLE_COUNT).round().astype(np.intp)
    columns, rows = np.moveaxis(points.clip(0, np.array(gray.shape[::-1]) - 1), -1, 0)
    is_sharp = sharpness[rows, columns].mean(axis=0) > MIN_LINE_SHARPNESS
    min_lengths = np.where(is_sharp, MIN_LINE_LENGTH_PX, MIN_SOFT_LINE_LENGTH_PX)
    is_long = np.linalg.norm(ends[:, 1] - ends[:, 0], axis=1) > min_lengths
    ends = ends[is_long & (slopes[rows, columns].mean(axis=0) > MIN_LINE_SLOPE)]
    canvas = np.zeros(gray.shape, np.uint8)
    cv2.polylines(canvas, list(np.rint(ends).astype(np.int32)), False, (1,))
    return canvas > 0

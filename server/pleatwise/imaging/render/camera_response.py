"""Measures how a photo was exposed and recorded, so that rendered pixels can match it."""

from dataclasses import dataclass

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.color import compute_luminance

WHITE_PERCENTILE = 93
BLACK_PERCENTILE = 0.5
PEAK_PERCENTILE = 99.5
MIN_PEAK_LEVEL = 0.6
MAX_BLACK_LEVEL = 0.012
CLIPPED_LEVEL = 0.97
NEUTRAL_CHROMA_SCALE = 0.45
TINT_STRENGTH = 0.7
MIN_SAMPLE_COUNT = 50
SCANLINE_STRIDE = 8
EDGE_PERCENTILE = 99.7
PROBE_BLUR_PX = 2.0
SHARP_EDGE_BLUR_PX = 0.5
BLUR_RANGE_PX = (0.4, 1.3)
MAX_GRAIN = 0.02
MEAN_TO_DEVIATION = 1.25


@dataclass(frozen=True, eq=False)
class CameraResponse:
    """`tint` is the color of a white surface, with a luminance of 1.

    `white_level` and `black_level` are the linear values of the room's lightest and darkest
    surfaces, and `peak_level` that of the photo's highlights.
    `grain` is the standard deviation of noise in sRGB, from 0 to 1.
    """

    tint: FloatArray
    white_level: float
    black_level: float
    peak_level: float
    grain: float
    blur_px: float


def measure_camera_response(photo: RgbImage, room_colors: FloatArray) -> CameraResponse:
    """Measure `photo`, given the linear colors of its pixels outside the windows."""
    if len(room_colors) < MIN_SAMPLE_COUNT:
        room_colors = np.full((1, 3), 0.6, np.float32)
    black_level, white_level = np.percentile(
        compute_luminance(room_colors), [BLACK_PERCENTILE, WHITE_PERCENTILE]
    )
    scanlines = photo[::SCANLINE_STRIDE, :, 1].astype(np.float32) / 255
    # A photo without dark surfaces says nothing about its black level.
    has_shadows = black_level < 4 * MAX_BLACK_LEVEL
    return CameraResponse(
        tint=estimate_tint(room_colors),
        white_level=float(white_level),
        black_level=float(min(black_level / 2, MAX_BLACK_LEVEL)) if has_shadows else 0.0,
        peak_level=max(float(np.percentile(scanlines, PEAK_PERCENTILE)) ** 2.2, MIN_PEAK_LEVEL),
        grain=_estimate_grain(scanlines),
        blur_px=_estimate_blur(scanlines),
    )


def estimate_tint(colors: FloatArray) -> FloatArray:
    """Average the light, nearly neutral surfaces: ceilings, casings and linen tend to be white."""
    colors = colors + 1e-3
    peaks, luminance = colors.max(axis=1), compute_luminance(colors)
    chroma = 1 - colors.min(axis=1) / peaks
    weights = luminance**2 * np.exp(-np.square(chroma / NEUTRAL_CHROMA_SCALE))
    weights *= np.where(peaks > CLIPPED_LEVEL, 0.05, 1)
    tint = (weights @ (colors / luminance[:, None]) / weights.sum()) ** TINT_STRENGTH
    # Lamps and daylight range from amber to blue; green or magenta mostly comes from paint.
    tint[1] = np.sqrt(tint[1] * np.sqrt(tint[0] * tint[2]))
    return np.asarray(tint / compute_luminance(tint), np.float32)


def _estimate_grain(scanlines: FloatArray) -> float:
    residuals = np.abs(scanlines - cv2.blur(scanlines, (7, 1)))
    local_means = cv2.blur(residuals, (24, 1))[:, ::24]
    return float(min(np.percentile(local_means, 30) * MEAN_TO_DEVIATION, MAX_GRAIN))


def _estimate_blur(scanlines: FloatArray) -> float:
    """Infer the blur from how much a known additional blur flattens the steepest edges."""
    probed = cv2.GaussianBlur(scanlines, (13, 1), PROBE_BLUR_PX)
    slope, probed_slope = (
        np.percentile(np.abs(np.diff(lines, prepend=lines[:, :1])), EDGE_PERCENTILE)
        for lines in (scanlines, probed)
    )
    if probed_slope == 0:
        return BLUR_RANGE_PX[0]
    variance = PROBE_BLUR_PX**2 / max((slope / probed_slope) ** 2 - 1, 0.1)
    return float(np.clip(np.sqrt(max(variance - SHARP_EDGE_BLUR_PX**2, 0)) * 0.7, *BLUR_RANGE_PX))

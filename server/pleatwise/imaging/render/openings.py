"""Finds the opening inside a window's casing, where an inside mount goes and daylight enters."""

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.room import Elevation
from pleatwise.imaging.scene.wall import WindowBounds

MAX_CASING_WIDTH_M = 0.115
MAX_CASING_RATIO = 0.15
PROBE_COUNT = 20
# Probes start outside the window, to find the edge of one that has no casing.
CORNER_ERROR_M = 0.04
# The strongest edge is usually the glass; the opening also holds the sash around it.
SASH_WIDTH_M = 0.02
MIN_EDGE_CONTRAST = 0.02


def find_opening(elevation: Elevation, window: WindowBounds) -> WindowBounds:
    size = min(window.right - window.left, window.top - window.bottom)
    insets = np.linspace(
        -CORNER_ERROR_M, min(MAX_CASING_WIDTH_M, MAX_CASING_RATIO * size), PROBE_COUNT
    )
    positions = np.linspace(0.1, 0.9, 2 * PROBE_COUNT)[:, None]
    x = window.left + (window.right - window.left) * positions
    y = window.bottom + (window.top - window.bottom) * positions
    widths = [
        _measure_casing(elevation, window.left + insets, y, insets),
        _measure_casing(elevation, window.right - insets, y, insets),
        _measure_casing(elevation, x, window.bottom + insets, insets),
        _measure_casing(elevation, x, window.top - insets, insets),
    ]
    # A casing is equally wide all around; a wider side has found a blind or a reveal instead.
    left, right, bottom, top = np.minimum(widths, np.median(widths)).tolist()
    return WindowBounds(
        window.left + left, window.right - right, window.bottom + bottom, window.top - top
    )


def _measure_casing(
    elevation: Elevation, x: FloatArray, y: FloatArray, insets: FloatArray
) -> float:
    """Return the inset of the strongest edge on probes that run inward along the second axis."""
    x, y = (values.astype(np.float32) for values in np.broadcast_arrays(x, y))
    colors = np.sqrt(elevation.grid.sample_map(elevation.colors, x, y))
    contrasts = np.abs(np.diff(colors, axis=1)).mean(axis=(0, 2))
    if contrasts.max() < MIN_EDGE_CONTRAST:
        return 0.0
    return max(float(insets[contrasts.argmax()]) - SASH_WIDTH_M, 0.0)

"""Finds the curtain rods that are already on a wall, which are too thin for the scene's masks."""

import numpy as np
from scipy import ndimage

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.color import compute_luminance
from pleatwise.imaging.components import select_components
from pleatwise.imaging.render.room import Elevation
from pleatwise.imaging.scene.wall import Wall, WindowBounds

MAX_THICKNESS_M = 0.07
SEARCH_HEIGHTS_M = (-0.21, 0.07)
FINIAL_OVERHANG_M = 0.16
MIN_CONTRAST = 0.13
MAX_GAP_M = 0.3
MIN_EXPOSED_CONTRAST_RATIO = 0.27
MAX_WALL_STEP_RATIO = 0.07
RISE_RANGE_M = (0.035, 0.33)
CEILING_CLEARANCE_M = 0.1
MAX_OVERHANG_M = 0.6
MAX_SLANT_M = 0.16
MIN_WIDTH_RATIO = 0.55


def find_rod_above_cloth(elevation: Elevation, wall: Wall, cloth: WindowBounds) -> Selection:
    """Return the thin horizontal objects at the top of `cloth`."""
    lowest, highest = (cloth.top + offset for offset in SEARCH_HEIGHTS_M)
    strip = WindowBounds(
        cloth.left - FINIAL_OVERHANG_M,
        cloth.right + FINIAL_OVERHANG_M,
        max(lowest, min(window.top for window in wall.windows)),
        min(highest, wall.ceiling_height),
    )
    lightness, size = _get_lightness(elevation), _get_filter_size(elevation)
    contrast = ndimage.grey_closing(lightness, size) - ndimage.grey_opening(lightness, size)
    pieces = (contrast > MIN_CONTRAST) & (elevation.draw_rectangles([strip]) > 0.5)
    gap = round(MAX_GAP_M / elevation.grid.texel_size) | 1
    return np.asarray(ndimage.grey_closing(pieces, (1, gap)))


def find_exposed_rods(elevation: Elevation, wall: Wall) -> Selection:
    """Return dark, level lines above a window that are about as long as the window is wide."""
    x, y = elevation.grid.x[0], elevation.grid.y
    is_line = _find_dark_lines(elevation) & (y < wall.ceiling_height - CEILING_CLEARANCE_M)
    rods = np.zeros_like(is_line)
    for window in wall.windows:
        is_above = (y > window.top + RISE_RANGE_M[0]) & (y < window.top + RISE_RANGE_M[1])
        labels, _ = ndimage.label(is_line & is_above, np.ones((3, 3)))
        for label, (rows, columns) in enumerate(ndimage.find_objects(labels), start=1):
            left, right = x[columns.start], x[columns.stop - 1]
            if (
                right - left > MIN_WIDTH_RATIO * (window.right - window.left)
                and max(window.left - left, right - window.right) < MAX_OVERHANG_M
                and np.ptp(y[rows]) < MAX_SLANT_M
            ):
                rods |= labels == label
    return rods | _find_fittings(elevation, wall, rods) if rods.any() else rods


def _find_fittings(elevation: Elevation, wall: Wall, rods: Selection) -> Selection:
    """Return the finials and brackets: dark spots near `rods` that touch them."""
    reach = round(FINIAL_OVERHANG_M / elevation.grid.texel_size)
    lightness = _get_lightness(elevation)
    is_dark = _is_darker(lightness, ndimage.grey_closing(lightness, reach | 1))
    is_near = ndimage.maximum_filter(rods, (reach | 1, 4 * reach + 1))
    is_near &= elevation.grid.y > max(window.top for window in wall.windows) + RISE_RANGE_M[0]
    return select_components(is_dark & is_near, rods)


def _is_darker(lightness: FloatArray, wall_lightness: FloatArray) -> Selection:
    return wall_lightness - lightness > MIN_EXPOSED_CONTRAST_RATIO * (wall_lightness + 0.1)


def _find_dark_lines(elevation: Elevation) -> Selection:
    """Return thin dark rows with the same wall above and below them, unlike a molding."""
    lightness, size = _get_lightness(elevation), _get_filter_size(elevation)
    wall = ndimage.grey_closing(lightness, size)
    reach = size[0] // 2 + 1
    step = np.abs(np.roll(wall, reach, axis=0) - np.roll(wall, -reach, axis=0))
    is_dark = _is_darker(lightness, wall)
    is_even = ndimage.uniform_filter1d(step, 4 * size[0], axis=1) < MAX_WALL_STEP_RATIO * (
        wall + 0.1
    )
    return np.asarray(is_dark & is_even & (elevation.visibility > 0.5))


def _get_lightness(elevation: Elevation) -> FloatArray:
    return np.sqrt(compute_luminance(elevation.colors))


def _get_filter_size(elevation: Elevation) -> tuple[int, int]:
    return round(MAX_THICKNESS_M / elevation.grid.texel_size) | 1, 1

"""Repaints the wall, floor and windows that old curtains hid."""

import numpy as np
from scipy import ndimage

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.render.curves import interpolate_linearly, smooth_step
from pleatwise.imaging.render.old_curtains import measure_bounds
from pleatwise.imaging.render.room import (
    MIN_TEXEL_COUNT,
    WINDOW_GLARE_WIDTH_M,
    Elevation,
)
from pleatwise.imaging.render.row_filling import (
    LOGARITHM_OFFSET,
    RowRule,
    continue_rows,
    diffuse_values,
)
from pleatwise.imaging.render.window_inpainting import paint_window
from pleatwise.imaging.scene.wall import Wall

SOURCE_REACH_M = 0.5
MAX_FLOOR_LINE_ERROR_M = 0.4
ROW_DISTANCE_FACTOR = 12
MAX_HUE_DIFFERENCE = 0.6
"""The range, over the channels, of the logarithm of two colors' ratio."""
WALL_RULE = RowRule(support=0.2, agreement=0.75)


def inpaint_elevation(elevation: Elevation, wall: Wall, removed: Selection) -> FloatArray:
    """Return the colors of `elevation` with the texels in `removed` repainted."""
    x = elevation.grid.x
    is_known = (elevation.visibility > 0.9) & ~removed
    bounds = measure_bounds(elevation, removed)
    is_source = is_known & (elevation.draw_rectangles(wall.windows, WINDOW_GLARE_WIDTH_M) == 0)
    is_source &= (x > bounds.left - SOURCE_REACH_M) & (x < bounds.right + SOURCE_REACH_M)
    is_bare = is_source & (elevation.bare_wall > 0.5)
    is_source &= (x > wall.left_limit) & (x < wall.right_limit)
    is_wall, is_floor = is_source & is_bare, is_source & (elevation.floor > 0.5)
    fill = _continue_wall(elevation, wall, is_bare, is_source)
    rows = np.s_[: int((elevation.grid.y < MAX_FLOOR_LINE_ERROR_M).sum())]
    _paint_floor(fill[rows], elevation.colors[rows], is_floor[rows], is_wall[rows])
    for window in wall.windows:
        paint_window(fill, elevation, window, is_known)
    return np.where(removed[..., None], fill, elevation.colors)


def _continue_wall(
    elevation: Elevation, wall: Wall, is_bare: Selection, is_source: Selection
) -> FloatArray:
    """Continue the wall from both sides at once, or from each side if their finishes differ."""
    x, colors = elevation.grid.x, elevation.colors
    left, right = wall.windows[0].left, max(window.right for window in wall.windows)
    sides = [is_bare & (x < left), is_bare & (x > right)]
    if not _differ_in_hue(colors, sides):
        return continue_rows(colors, is_bare & is_source, is_source, WALL_RULE)
    first, second = (continue_rows(colors, side, is_bare, WALL_RULE) for side in sides)
    return interpolate_linearly(first, second, smooth_step(left, right, x)[..., None])


def _differ_in_hue(colors: FloatArray, selections: list[Selection]) -> bool:
    if min(selection.sum() for selection in selections) < MIN_TEXEL_COUNT:
        return False
    first, second = (np.median(colors[item], axis=0) + LOGARITHM_OFFSET for item in selections)
    return bool(np.ptp(np.log(first / second)) > MAX_HUE_DIFFERENCE)


def _paint_floor(
    fill: FloatArray, colors: FloatArray, is_floor: Selection, is_wall: Selection
) -> None:
    """Paint the floor into `fill` where the nearest known texel, mostly along its row, is floor."""
    if is_floor.any():
        rows, columns = ndimage.distance_transform_edt(
            ~(is_floor | is_wall), (ROW_DISTANCE_FACTOR, 1), False, return_indices=True
        )
        # The logarithm keeps a patch of sun from brightening its surroundings.
        floor = diffuse_values(np.log(colors + LOGARITHM_OFFSET), is_floor.astype(np.float32))
        is_painted = is_floor[rows, columns]
        is_painted[np.flatnonzero(is_floor.any(axis=1))[-1] + 1 :] = False
        fill[is_painted] = np.maximum(np.exp(floor[is_painted]) - LOGARITHM_OFFSET, 0)

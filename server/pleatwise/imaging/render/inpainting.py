"""Repaints the wall, floor and windows that old curtains hid.

Seen straight on, baseboards, moldings and rails are rows, so each row is continued sideways.
"""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy import ndimage

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.curves import interpolate_linearly, smooth_step
from pleatwise.imaging.render.old_curtains import measure_bounds
from pleatwise.imaging.render.room import (
    MIN_TEXEL_COUNT,
    WINDOW_GLARE_WIDTH_M,
    Elevation,
    Selection,
)
from pleatwise.imaging.scene.wall import Wall, WindowBounds

LOGARITHM_OFFSET = 0.01
MAX_ROW_DEVIATION = 0.35
STREAK_BLUR_ROWS = 12
STREAK_CONTRAST_RANGE = (0.08, 0.25)
OUTLIER_SCALE = 0.65
SOURCE_REACH_M = 0.5
CASING_WIDTH_M = 0.05
MIN_MIRRORED_WIDTH_M = 0.25
MAX_HIDDEN_SHARE_OF_COLUMN = 0.7
DEFAULT_LEVEL = 0.6
MAX_FLOOR_LINE_ERROR_M = 0.4
ROW_DISTANCE_FACTOR = 12
MAX_HUE_DIFFERENCE = 0.6
"""The range, over the channels, of the logarithm of two colors' ratio."""
MIN_VISIBLE_SHARE = 0.15
MAX_BAR_RATIO = 0.5
CASING_GAIN = 1.3
GLASS_COLOR = (0.9, 0.94, 1.0)


@dataclass(frozen=True)
class RowRule:
    """A row is continued if it has `support` of the fullest row's samples, and `agreement` of
    them are close to its median."""

    support: float
    agreement: float


WALL_RULE = RowRule(support=0.2, agreement=0.75)
VIEW_RULE = RowRule(support=0.03, agreement=0.4)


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
        _paint_window(fill, elevation, window, is_known)
    return np.where(removed[..., None], fill, elevation.colors)


def _continue_wall(
    elevation: Elevation, wall: Wall, is_bare: Selection, is_source: Selection
) -> FloatArray:
    """Continue the wall from both sides at once, or from each side if their finishes differ."""
    x, colors = elevation.grid.x, elevation.colors
    left, right = wall.windows[0].left, max(window.right for window in wall.windows)
    sides = [is_bare & (x < left), is_bare & (x > right)]
    if not _differ_in_hue(colors, sides):
        return _continue_rows(colors, is_bare & is_source, is_source, WALL_RULE)
    first, second = (_continue_rows(colors, side, is_bare, WALL_RULE) for side in sides)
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
        floor = _diffuse_values(np.log(colors + LOGARITHM_OFFSET), is_floor.astype(np.float32))
        is_painted = is_floor[rows, columns]
        is_painted[np.flatnonzero(is_floor.any(axis=1))[-1] + 1 :] = False
        fill[is_painted] = np.maximum(np.exp(floor[is_painted]) - LOGARITHM_OFFSET, 0)


def _paint_window(
    fill: FloatArray, elevation: Elevation, window: WindowBounds, is_known: Selection
) -> None:
    """Paint `window` into `fill`: the visible view mirrored outward, inside a plain casing."""
    is_window = elevation.draw_rectangles([window]) > 0.5
    if not is_window.any():
        return
    area = np.ix_(is_window.any(axis=1), is_window.any(axis=0))
    colors, is_source = elevation.colors[area], is_known[area]
    casing_width = round(CASING_WIDTH_M / elevation.grid.texel_size)
    if is_source.mean() < MIN_VISIBLE_SHARE:
        fill[area] = _draw_plain_window(fill[area], casing_width)
        return
    view = _continue_rows(colors, is_source, is_source, VIEW_RULE)
    view = np.where(is_source[..., None], colors, _continue_columns(view, colors, is_source))
    is_clear = is_source.mean(axis=0) > 1 - MAX_HIDDEN_SHARE_OF_COLUMN
    clear_columns = np.flatnonzero(is_clear)
    if len(clear_columns) * elevation.grid.texel_size > MIN_MIRRORED_WIDTH_M:
        first, end = clear_columns[0], clear_columns[-1] + 1
        view = np.pad(
            view[:, first:end], ((0, 0), (first, len(is_clear) - end), (0, 0)), "symmetric"
        )
    casing_rows = np.r_[: casing_width + 1, -casing_width - 1 : 0] % len(colors)
    casing_colors = colors[casing_rows][is_source[casing_rows]]
    if len(casing_colors) > 0 and casing_width > 0:
        view[:, :casing_width] = view[:, -casing_width:] = np.median(casing_colors, axis=0)
    fill[area] = view


def _continue_columns(view: FloatArray, colors: FloatArray, is_source: Selection) -> FloatArray:
    """Return `view` with the vertical bars that `colors` shows in part of their height."""
    ratios = ((colors + LOGARITHM_OFFSET) / (view + LOGARITHM_OFFSET)).swapaxes(0, 1)
    gains = _compute_row_quantiles(ratios, is_source.T, 0.5)
    gains[is_source.mean(axis=0) < MIN_VISIBLE_SHARE] = 1
    # A row without any bar may be wall that the window's outline takes in.
    has_bars = ((ratios.max(axis=2) < MAX_BAR_RATIO) & is_source.T).any(axis=0)
    # A crossing of two bars is no darker than either.
    darkest = np.percentile(colors[is_source], 5, axis=0).astype(np.float32)
    return np.where(has_bars[:, None, None], np.clip(view * gains, darkest, 1), view)


def _draw_plain_window(wall_colors: FloatArray, casing_width: int) -> FloatArray:
    """Return two overexposed panes in a pale casing, for a window behind closed curtains."""
    window = np.full_like(wall_colors, min(CASING_GAIN * float(wall_colors.mean()), DEFAULT_LEVEL))
    height, width = window.shape[:2]
    inset, half_bar = 2 * casing_width, casing_width // 2 + 1
    for columns in (
        np.s_[inset : width // 2 - half_bar],
        np.s_[width // 2 + half_bar : width - inset],
    ):
        window[inset : height - inset, columns] = GLASS_COLOR
    return window


def _continue_rows(
    colors: FloatArray, is_source: Selection, is_border: Selection, rule: RowRule
) -> FloatArray:
    """Return each row's typical color in `is_source`, shaded to meet the `is_border` texels."""
    if not is_source.any():
        return np.full_like(colors, DEFAULT_LEVEL)
    logarithms = np.log(colors + LOGARITHM_OFFSET)
    row_colors = _compute_row_quantiles(logarithms, is_source, 0.5)
    deviations = np.abs(logarithms - row_colors[:, None]).max(axis=2, keepdims=True)
    # A row that crosses pictures or shelves has no typical color, and takes its neighbors'.
    is_uniform = (
        _compute_row_quantiles(deviations, is_source, rule.agreement)[:, 0] < MAX_ROW_DEVIATION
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
    filled = np.exp(base + _diffuse_values(residuals, weights)) - LOGARITHM_OFFSET
    return np.asarray(np.clip(filled, 0, 1), np.float32)


def _suppress_streaks(row_colors: FloatArray) -> FloatArray:
    """Smooth faint differences between rows, and keep the strong ones that trim makes."""
    smooth = ndimage.gaussian_filter1d(row_colors, STREAK_BLUR_ROWS, axis=0)
    contrast = np.abs(row_colors - smooth).max(axis=1, keepdims=True)
    return interpolate_linearly(smooth, row_colors, smooth_step(*STREAK_CONTRAST_RANGE, contrast))


def _compute_row_quantiles(values: FloatArray, is_source: Selection, quantile: float) -> FloatArray:
    ordered = np.sort(np.where(is_source[..., None], values, values.max()), axis=1)
    return np.asarray(
        ordered[np.arange(len(values)), (quantile * is_source.sum(axis=1)).astype(np.intp)]
    )


def _diffuse_values(values: FloatArray, weights: FloatArray) -> FloatArray:
    """Spread RGB `values` smoothly into the texels of low weight, through an image pyramid."""
    if min(weights.shape) <= 2:
        return np.broadcast_to(np.average(values, (0, 1), weights + 1e-9), values.shape)
    coarse_weights = np.asarray(cv2.pyrDown(weights), np.float32)
    coarse = cv2.pyrDown(values * weights[..., None]) / (coarse_weights[..., None] + 1e-9)
    coarse = _diffuse_values(coarse.astype(np.float32), np.minimum(1.5 * coarse_weights, 1))
    upsampled = cv2.pyrUp(np.ascontiguousarray(coarse, np.float32), dstsize=weights.shape[::-1])
    return interpolate_linearly(upsampled, values, weights[..., None])

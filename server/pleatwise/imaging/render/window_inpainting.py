"""Repaints the part of a window that old curtains hid."""

import numpy as np

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.render.room import (
    Elevation,
)
from pleatwise.imaging.render.row_filling import (
    DEFAULT_LEVEL,
    LOGARITHM_OFFSET,
    RowRule,
    compute_row_quantiles,
    continue_rows,
)
from pleatwise.imaging.scene.wall import WindowBounds

CASING_WIDTH_M = 0.05
MIN_MIRRORED_WIDTH_M = 0.25
MAX_HIDDEN_SHARE_OF_COLUMN = 0.7
MIN_VISIBLE_SHARE = 0.15
MAX_BAR_RATIO = 0.5
CASING_GAIN = 1.3
GLASS_COLOR = (0.9, 0.94, 1.0)
VIEW_RULE = RowRule(support=0.03, agreement=0.4)


def paint_window(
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
    view = continue_rows(colors, is_source, is_source, VIEW_RULE)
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
    gains = compute_row_quantiles(ratios, is_source.T, 0.5)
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

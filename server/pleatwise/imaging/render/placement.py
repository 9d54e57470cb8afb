"""Where rods, panels and shades go on a wall, by workroom conventions. Lengths are meters."""

from dataclasses import dataclass, replace
from itertools import pairwise

import numpy as np

from pleatwise.imaging.render.wall_limits import MIN_EXTENT
from pleatwise.imaging.scene.wall import Wall, WindowBounds
from pleatwise.imaging.style import Length, Mount, Style

ROD_RISE_RANGE = (0.09, 0.17)
ROD_CEILING_CLEARANCE = 0.07
ROD_WALL_DISTANCE = 0.095
INSIDE_ROD_DROP = 0.035
INSIDE_ROD_WALL_DISTANCE = -0.01
ROD_EXTENSION_RATIO = 0.2
ROD_EXTENSION_RANGE = (0.2, 0.38)
MAX_REUSED_OFFSET = 0.8
# The bounds of old curtains include a margin above their rod.
OLD_ROD_DROP = 0.08
FINIAL_CLEARANCE = 0.11
CORNER_CLEARANCE = 0.02
MAX_GAP_ON_ONE_ROD = 1.0
MAX_GAP_BEHIND_ONE_PAIR = 0.35
FLOOR_CLEARANCE = 0.013
APRON_DROP = 0.12
SHADE_SIDE_OVERLAP = 0.05
SHADE_TOP_OVERLAP = 0.13
SHADE_WALL_DISTANCE = 0.032
INSIDE_SHADE_WALL_DISTANCE = -0.012
SHADE_GAP = 0.008


@dataclass(frozen=True)
class Span:
    """The rectangle that a shade or a closed pair of panels covers, `z` in front of the wall."""

    left: float
    right: float
    bottom: float
    top: float
    z: float
    sill_height: float = 0.0

    @property
    def width(self) -> float:
        return self.right - self.left


@dataclass(frozen=True)
class Rod:
    """A rod or track at the top of its `pairs`. A free end has room for a finial."""

    pairs: tuple[Span, ...]
    has_free_left_end: bool
    has_free_right_end: bool


def place_rods(wall: Wall, style: Style, old_curtains: WindowBounds | None) -> list[Rod]:
    """Return the rods of `wall`. For an inside mount, its windows must be the bare openings."""
    if style.mount is Mount.INSIDE:
        spans = [_fill_opening(window, INSIDE_ROD_WALL_DISTANCE) for window in wall.windows]
        return [
            Rod((replace(span, top=span.top - INSIDE_ROD_DROP),), False, False) for span in spans
        ]
    groups = _group_windows(wall.windows, MAX_GAP_ON_ONE_ROD)
    return [_place_rod(wall, group, style.length, old_curtains) for group in groups]


def place_shades(wall: Wall, style: Style) -> list[Span]:
    """Return one span per window. For an inside mount, the windows must be the bare openings."""
    if style.mount is Mount.INSIDE:
        return [_fill_opening(window, INSIDE_SHADE_WALL_DISTANCE) for window in wall.windows]
    midpoints = [(first.right + second.left) / 2 for first, second in pairwise(wall.windows)]
    limits = pairwise([wall.left_limit, *midpoints, wall.right_limit])
    spans = []
    for window, (left_limit, right_limit) in zip(wall.windows, limits, strict=True):
        left = max(window.left - SHADE_SIDE_OVERLAP, left_limit + SHADE_GAP)
        right = min(window.right + SHADE_SIDE_OVERLAP, right_limit - SHADE_GAP)
        top = min(window.top + SHADE_TOP_OVERLAP, wall.ceiling_height - SHADE_GAP)
        bottom = _find_hem_height(window, style.length)
        span = _create_span(left, right, bottom, top, SHADE_WALL_DISTANCE)
        spans.append(replace(span, sill_height=window.bottom))
    return spans


def _place_rod(
    wall: Wall, windows: list[WindowBounds], length: Length, old_curtains: WindowBounds | None
) -> Rod:
    bays = [_merge_windows(group) for group in _group_windows(windows, MAX_GAP_BEHIND_ONE_PAIR)]
    bounds = _merge_windows(bays)
    widest_bay = max(bay.right - bay.left for bay in bays)
    extension = float(np.clip(ROD_EXTENSION_RATIO * widest_bay, *ROD_EXTENSION_RANGE))
    extensions = [extension, extension]
    # Under a low ceiling, the upper half of the gap is left to the crown molding.
    rise = float(np.clip(0.42 * (wall.ceiling_height - bounds.top), *ROD_RISE_RANGE))
    if old_curtains is not None:
        # New panels take the place of the old ones, which leaves the least wall to repaint.
        old_extensions = (bounds.left - old_curtains.left, old_curtains.right - bounds.right)
        extensions = [
            old if extension < old < MAX_REUSED_OFFSET else extension for old in old_extensions
        ]
        old_rise = old_curtains.top - OLD_ROD_DROP - bounds.top
        rise = old_rise if rise < old_rise < MAX_REUSED_OFFSET else rise
    left_reach, has_free_left_end = _fit_rod_end(extensions[0], bounds.left - wall.left_limit)
    right_reach, has_free_right_end = _fit_rod_end(extensions[1], wall.right_limit - bounds.right)
    midpoints = [(first.right + second.left) / 2 for first, second in pairwise(bays)]
    edges = [bounds.left - left_reach, *midpoints, bounds.right + right_reach]
    top = min(bounds.top + rise, wall.ceiling_height - ROD_CEILING_CLEARANCE)
    bottom = _find_hem_height(bounds, length)
    pairs = [_create_span(*sides, bottom, top, ROD_WALL_DISTANCE) for sides in pairwise(edges)]
    return Rod(tuple(pairs), has_free_left_end, has_free_right_end)


def _fit_rod_end(extension: float, corner_distance: float) -> tuple[float, bool]:
    """Return how far the cloth reaches past the casing, and whether a finial fits beyond it."""
    if corner_distance >= 2 * FINIAL_CLEARANCE:
        return min(extension, corner_distance - FINIAL_CLEARANCE), True
    return corner_distance - CORNER_CLEARANCE, False


def _find_hem_height(window: WindowBounds, length: Length) -> float:
    heights = {Length.SILL: window.bottom, Length.APRON: window.bottom - APRON_DROP}
    return max(heights.get(length, 0.0), FLOOR_CLEARANCE)


def _fill_opening(opening: WindowBounds, z: float) -> Span:
    return _create_span(opening.left, opening.right, opening.bottom + SHADE_GAP, opening.top, z)


def _create_span(left: float, right: float, bottom: float, top: float, z: float) -> Span:
    # NumPy scalars would promote every float32 mesh to float64.
    left, right, bottom, top = map(float, (left, right, bottom, top))
    return Span(left, max(right, left + MIN_EXTENT), min(bottom, top - MIN_EXTENT), top, z)


def _group_windows(
    windows: tuple[WindowBounds, ...] | list[WindowBounds], max_gap: float
) -> list[list[WindowBounds]]:
    groups = [[windows[0]]]
    for window in windows[1:]:
        if window.left - _merge_windows(groups[-1]).right <= max_gap:
            groups[-1].append(window)
        else:
            groups.append([window])
    return groups


def _merge_windows(windows: list[WindowBounds]) -> WindowBounds:
    return WindowBounds(
        min(window.left for window in windows),
        max(window.right for window in windows),
        min(window.bottom for window in windows),
        max(window.top for window in windows),
    )

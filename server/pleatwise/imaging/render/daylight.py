"""Estimates the daylight that enters through a wall's windows."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import compute_luminance
from pleatwise.imaging.render.curves import interpolate_linearly, smooth_step
from pleatwise.imaging.render.openings import SASH_WIDTH_M, find_opening
from pleatwise.imaging.render.room import Elevation, compute_percentile
from pleatwise.imaging.scene.wall import Wall, WindowBounds

GLASS_PERCENTILE = 70
# Each range maps a measurement of the glass onto a weight from 0 to 1.
NIGHT_LEVELS = (0.04, 0.14)
NIGHT_RATIOS = (0.15, 0.5)
DUSK_BLUE_RATIOS = (1.3, 1.7)
DUSK_RATIOS = (1.0, 0.6)
CLIPPING_LEVELS = (0.55, 0.98)
# Photos darken the view to show it, so even dark glass passes this much light by day.
MIN_STRENGTH = 0.35
CLIPPED_EXTRA_STRENGTH = 0.7
BAR_CONTRASTS = (0.42, 0.8)
TINT_STRENGTH = 0.25
NEAR_BLUR_M = 0.018
FAR_BLUR_M = 0.075


@dataclass(frozen=True, eq=False)
class Daylight:
    """`near` and `far` are RGB maps of the light next to the glass and 0.15 m in front of it.

    `level` is the mean luminance over the `glass` map, and 0 at night.
    """

    openings: tuple[WindowBounds, ...]
    glass: FloatArray
    near: FloatArray
    far: FloatArray
    level: float


def estimate_daylight(elevation: Elevation, wall: Wall, exposure: float) -> Daylight:
    openings = tuple(find_opening(elevation, window) for window in wall.windows)
    panes = [elevation.draw_rectangles([opening], -SASH_WIDTH_M) for opening in openings]
    light = np.max([_estimate_pane(elevation, pane, exposure) for pane in panes], axis=0)
    glass = np.max(panes, axis=0)
    near, far = (elevation.grid.blur_map(light, blur) for blur in (NEAR_BLUR_M, FAR_BLUR_M))
    level = float(compute_luminance(light).sum() / max(glass.sum(), 1))
    return Daylight(openings, glass, near, far, level)


def _estimate_pane(elevation: Elevation, pane: FloatArray, exposure: float) -> FloatArray:
    luminance = compute_luminance(elevation.colors)
    visible = pane * elevation.visibility
    level = compute_percentile(luminance, visible, GLASS_PERCENTILE, default=exposure)
    tint = elevation.average_tint(visible * luminance)

    # At night the glass is darker than the room; at dusk it is nearly as light, but deep blue.
    ratio = level / exposure
    dusk = smooth_step(*DUSK_BLUE_RATIOS, tint[2] / tint[0]) * smooth_step(*DUSK_RATIOS, ratio)
    daytime = smooth_step(*NIGHT_LEVELS, level) * smooth_step(*NIGHT_RATIOS, ratio) * (1 - dusk)

    # Glass that the camera clipped is far brighter than its pixels, and shows its bars clearly.
    clipping = smooth_step(*CLIPPING_LEVELS, level)
    strength = interpolate_linearly(MIN_STRENGTH, 1, level) + CLIPPED_EXTRA_STRENGTH * clipping
    bars = (np.minimum(luminance / (level + 1e-3), 1.1) - 1) * elevation.visibility
    pattern = 1 + interpolate_linearly(*BAR_CONTRASTS, clipping) * bars
    light = (daytime * strength * pane * pattern)[..., None] * tint**TINT_STRENGTH
    return np.asarray(light, np.float32)

"""Estimates the room light and the daylight at a wall from the photo."""

import math
from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import compute_luminance
from pleatwise.imaging.render.curves import smooth_step
from pleatwise.imaging.render.projection import PlaneGrid
from pleatwise.imaging.render.room import Elevation, Room
from pleatwise.imaging.scene.wall import Wall, WindowBounds

# A light wall is taken to be this reflective. Darker paint is told from dim light by the
# lightest surfaces of the room, of whose light the window wall gets at least a fixed share.
WALL_ALBEDO = 0.62
WINDOW_WALL_LIGHT_SHARE = 0.95
EXPOSURE_RANGE = (0.03, 1.06)
WALL_PERCENTILE = 60
PALE_WALL_LEVELS = (0.35, 0.8)
FALLOFF_BLUR_M = 0.35
FALLOFF_STRENGTH = 0.5
FALLOFF_RANGE = (0.68, 1.25)
LIGHT_GRADIENT = 0.09
FURNITURE_SHADOW_BLUR_M = 0.11
FURNITURE_SHADOW_STRENGTH = 0.5
WALL_BOUNCE_STRENGTH = 0.1
GLASS_PERCENTILE = 70
SASH_WIDTH_M = 0.02
WINDOW_GLARE_WIDTH_M = 0.04
MIN_TEXEL_COUNT = 20
NEAR_DAYLIGHT_BLUR_M = 0.018
FAR_DAYLIGHT_BLUR_M = 0.075
DAYLIGHT_TINT_STRENGTH = 0.25


@dataclass(frozen=True, eq=False)
class WallLight:
    """Maps on `grid`, in the photo's linear units.

    `illumination` is the RGB value of white cloth that faces the room, and `exposure` its typical
    luminance. `near_daylight` and `far_daylight` are the RGB light from the glass, next to it and
    0.15 m away; `daylight_level` is its mean, which is 0 at night.
    `paleness` is 1 in a light room, whose surfaces fill shadows, and 0 in a dark one.
    `side` is the horizontal direction of the room's main light, from -1 (left) to 1 (right).
    """

    grid: PlaneGrid
    illumination: FloatArray
    exposure: float
    paleness: float
    side: float
    near_daylight: FloatArray
    far_daylight: FloatArray
    daylight_level: float
    glass: FloatArray
    openings: tuple[WindowBounds, ...]
    black_level: float


def estimate_wall_light(
    room: Room, wall: Wall, elevation: Elevation, openings: tuple[WindowBounds, ...]
) -> WallLight:
    grid = elevation.grid
    windows = elevation.draw_rectangles(wall.windows, WINDOW_GLARE_WIDTH_M)
    is_on_wall = (grid.x > wall.left_limit) & (grid.x < wall.right_limit) & (grid.y > 0)
    paint = elevation.visibility * (1 - windows) * (is_on_wall & (grid.y < wall.ceiling_height))
    brightness = (compute_luminance(elevation.colors) + elevation.colors.max(axis=2)) / 2
    wall_level = _compute_percentile(brightness, paint, WALL_PERCENTILE, room.response.white_level)
    exposure = max(wall_level / WALL_ALBEDO, WINDOW_WALL_LIGHT_SHARE * room.response.white_level)
    exposure = float(np.clip(exposure, *EXPOSURE_RANGE))

    falloff = _estimate_falloff(grid, brightness, paint)
    furniture = grid.blur_map(elevation.foreground, FURNITURE_SHADOW_BLUR_M)
    side = _estimate_side(grid, falloff, wall)
    shading = np.minimum(exposure * falloff, EXPOSURE_RANGE[1]) * _compute_gradient(
        grid, wall, side
    )
    shading *= 1 - FURNITURE_SHADOW_STRENGTH * furniture
    tint = room.response.tint * _average_tint(elevation.colors, paint) ** WALL_BOUNCE_STRENGTH

    panes = [elevation.draw_rectangles([opening], -SASH_WIDTH_M) for opening in openings]
    daylight = sum(_estimate_daylight(elevation, pane, exposure) for pane in panes)
    daylight = np.asarray(daylight, np.float32)
    glass = np.max(panes, axis=0)
    return WallLight(
        grid=grid,
        illumination=(shading[..., None] * tint / compute_luminance(tint)).astype(np.float32),
        exposure=exposure,
        paleness=float(smooth_step(*PALE_WALL_LEVELS, wall_level)),
        side=side,
        near_daylight=grid.blur_map(daylight, NEAR_DAYLIGHT_BLUR_M),
        far_daylight=grid.blur_map(daylight, FAR_DAYLIGHT_BLUR_M),
        daylight_level=float(compute_luminance(daylight).sum() / max(glass.sum(), 1)),
        glass=glass,
        openings=openings,
        black_level=room.response.black_level,
    )


def _estimate_falloff(grid: PlaneGrid, brightness: FloatArray, paint: FloatArray) -> FloatArray:
    """Return the slow variation of light over the wall, which is 1 at its median brightness."""
    median = _compute_percentile(brightness, paint, 50, 1.0) + 1e-3
    # The limits keep pictures and lamps on the wall from passing for light.
    logarithm = np.log(np.clip((brightness + 1e-3) / median, 0.4, 2.0))
    weights = grid.blur_map(paint, FALLOFF_BLUR_M) + 0.03
    smooth = grid.blur_map(logarithm * paint, FALLOFF_BLUR_M) / weights
    return np.asarray(np.clip(np.exp(FALLOFF_STRENGTH * smooth), *FALLOFF_RANGE))


def _compute_gradient(grid: PlaneGrid, wall: Wall, side: float) -> FloatArray:
    """Return a gentle slope of light toward `side`, without which flat cloth looks pasted on."""
    left, right = wall.windows[0].left, wall.windows[-1].right
    across = np.tanh((2 * grid.x - left - right) / (right - left))
    return np.asarray(1 + math.copysign(LIGHT_GRADIENT, side) * across)


def _estimate_side(grid: PlaneGrid, falloff: FloatArray, wall: Wall) -> float:
    """Light comes from the brighter end of the wall; on an even wall it crosses the view."""
    left, right = (float(half.mean()) for half in np.array_split(falloff, 2, axis=1))
    center = float(grid.x.mean())
    camera_x, _, camera_z = wall.camera_position
    camera_side = np.tanh((camera_x - center) / max(abs(camera_z), 0.5))
    return float(np.tanh(8 * (right - left) - 0.3 * camera_side))


def _estimate_daylight(elevation: Elevation, pane: FloatArray, exposure: float) -> FloatArray:
    luminance = compute_luminance(elevation.colors)
    visible = pane * elevation.visibility
    level = _compute_percentile(luminance, visible, GLASS_PERCENTILE, exposure)
    daytime = max(smooth_step(0.07, 0.25, level), smooth_step(0.8, 2.0, level / exposure))
    # Glass that the camera clipped is far brighter than its pixels, and shows its bars clearly.
    clipping = float(smooth_step(0.55, 0.98, level))
    strength = daytime * (0.35 + 0.65 * level + 0.7 * clipping)
    bars = np.minimum(luminance / (level + 1e-3), 1.1) - 1
    pattern = 1 + (0.25 + 0.55 * clipping) * bars * elevation.visibility
    tint = _average_tint(elevation.colors, visible * luminance) ** DAYLIGHT_TINT_STRENGTH
    return np.asarray((strength * pane * pattern)[..., None] * tint, np.float32)


def _average_tint(colors: FloatArray, weights: FloatArray) -> FloatArray:
    total = weights.ravel() @ colors.reshape(-1, 3) + 0.01 * weights.sum() + 1e-3
    return np.asarray(total / compute_luminance(total), np.float32)


def _compute_percentile(
    values: FloatArray, weights: FloatArray, percentile: float, default: float
) -> float:
    selected = values[weights > 0.5]
    return (
        float(np.percentile(selected, percentile)) if len(selected) > MIN_TEXEL_COUNT else default
    )

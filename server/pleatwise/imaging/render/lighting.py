"""Estimates the room light at a wall from the photo."""

import math
from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import compute_luminance
from pleatwise.imaging.render.camera_response import CameraResponse
from pleatwise.imaging.render.curves import smooth_step
from pleatwise.imaging.render.daylight import Daylight, estimate_daylight
from pleatwise.imaging.render.mesh import normalize_vectors
from pleatwise.imaging.render.projection import PlaneGrid
from pleatwise.imaging.render.room import WINDOW_GLARE_WIDTH_M, Elevation, compute_percentile
from pleatwise.imaging.scene.wall import Wall

WALL_ALBEDO = 0.6
WHITE_ALBEDO = 0.85
MIN_WALL_ALBEDO = 0.25
MIN_CASING_ALBEDO = 0.6
CASING_WIDTH_M = 0.04
MIN_EXPOSURE = 0.03
MAX_EXPOSURE = 1.04
WALL_PERCENTILE = 60
PALE_WALL_LEVELS = (0.35, 0.8)
FALLOFF_BLUR_M = 0.35
FALLOFF_STRENGTH = 0.5
FALLOFF_RANGE = (0.68, 1.25)
# Brightness outside this range of the wall's median is a picture or a lamp, not light.
PAINT_RATIO_RANGE = (0.4, 2.0)
LIGHT_GRADIENT = 0.08
FURNITURE_SHADOW_BLUR_M = 0.11
FURNITURE_SHADOW_STRENGTH = 0.45
WALL_BOUNCE_STRENGTH = 0.1
KEY_LIGHT_ELEVATION = 0.45
KEY_LIGHT_SIDE_RANGE = (0.5, 0.85)


@dataclass(frozen=True, eq=False)
class WallLight:
    """The light at a wall, in the photo's linear units.

    `illumination` is a map on `grid` of the RGB value of white cloth that faces the room, and
    `exposure` its typical luminance. `paleness` is 1 in a light room, whose surfaces fill shadows,
    and 0 in a dark one. `side` is where the main light is, from -1 (left) to 1 (right).
    """

    grid: PlaneGrid
    illumination: FloatArray
    exposure: float
    paleness: float
    side: float
    daylight: Daylight
    response: CameraResponse

    def get_key_direction(self, elevation: float = KEY_LIGHT_ELEVATION) -> FloatArray:
        """Return the unit vector toward the main light, which rises by `elevation` per meter."""
        lateral = math.copysign(np.interp(abs(self.side), (0, 1), KEY_LIGHT_SIDE_RANGE), self.side)
        return normalize_vectors(np.array([lateral, elevation, 1], np.float32))


def estimate_wall_light(elevation: Elevation, wall: Wall, response: CameraResponse) -> WallLight:
    grid = elevation.grid
    is_on_wall = (grid.x > wall.left_limit) & (grid.x < wall.right_limit)
    is_on_wall = is_on_wall & (grid.y > 0) & (grid.y < wall.ceiling_height)
    windows = elevation.draw_rectangles(wall.windows, WINDOW_GLARE_WIDTH_M)
    paint = elevation.visibility * (1 - windows) * is_on_wall
    # Saturated paint reflects its strongest channel about as well as gray paint does.
    red, green, blue = np.moveaxis(elevation.colors, 2, 0)
    brightness = (
        compute_luminance(elevation.colors) + np.maximum(np.maximum(red, green), blue)
    ) / 2

    wall_level = compute_percentile(brightness, paint, WALL_PERCENTILE, response.white_level)
    casing = windows - elevation.draw_rectangles(wall.windows, -CASING_WIDTH_M)
    casing *= elevation.draw_rectangles(wall.windows) * elevation.visibility
    casing_level = compute_percentile(brightness, casing, 50, default=0)
    exposure = _choose_exposure(wall_level, casing_level, response.white_level)

    falloff = _estimate_falloff(grid, brightness, paint)
    side = _estimate_side(grid, falloff, wall)
    furniture = grid.blur_map(elevation.foreground, FURNITURE_SHADOW_BLUR_M)
    shading = np.minimum(exposure * falloff, MAX_EXPOSURE) * _compute_gradient(grid, wall, side)
    shading *= 1 - FURNITURE_SHADOW_STRENGTH * furniture
    tint = response.tint * elevation.average_tint(paint) ** WALL_BOUNCE_STRENGTH
    return WallLight(
        grid=grid,
        illumination=(shading[..., None] * (tint / compute_luminance(tint))).astype(np.float32),
        exposure=exposure,
        paleness=float(smooth_step(*PALE_WALL_LEVELS, wall_level)),
        side=side,
        daylight=estimate_daylight(elevation, wall, exposure),
        response=response,
    )


def _choose_exposure(wall_level: float, casing_level: float, white_level: float) -> float:
    """Tell dark paint from dim light by the room's lightest surfaces.

    Those count only as far as the wall or the casing agrees, since they may be in the sun.
    """
    local_limit = max(wall_level / MIN_WALL_ALBEDO, casing_level / MIN_CASING_ALBEDO)
    exposure = max(wall_level / WALL_ALBEDO, min(white_level / WHITE_ALBEDO, local_limit))
    return min(max(exposure, MIN_EXPOSURE), MAX_EXPOSURE)


def _estimate_falloff(grid: PlaneGrid, brightness: FloatArray, paint: FloatArray) -> FloatArray:
    """Return the slow variation of light over the wall, which is 1 at its median brightness."""
    median = compute_percentile(brightness, paint, 50, default=1) + 1e-3
    logarithm = np.log(np.clip((brightness + 1e-3) / median, *PAINT_RATIO_RANGE))
    weights = grid.blur_map(paint, FALLOFF_BLUR_M) + 0.03
    smooth = grid.blur_map(logarithm * paint, FALLOFF_BLUR_M) / weights
    return np.asarray(np.clip(np.exp(FALLOFF_STRENGTH * smooth), *FALLOFF_RANGE))


def _estimate_side(grid: PlaneGrid, falloff: FloatArray, wall: Wall) -> float:
    """Light comes from the brighter end of the wall; on an even wall it crosses the view."""
    left, right = (float(half.mean()) for half in np.array_split(falloff, 2, axis=1))
    camera_x, _, camera_z = wall.camera_position
    camera_side = math.tanh((camera_x - grid.x.mean()) / max(abs(camera_z), 0.5))
    return math.tanh(8 * (right - left) - 0.3 * camera_side)


def _compute_gradient(grid: PlaneGrid, wall: Wall, side: float) -> FloatArray:
    """Return a gentle slope of light toward `side`, without which flat cloth looks pasted on."""
    left, right = wall.windows[0].left, max(window.right for window in wall.windows)
    across = np.tanh((2 * grid.x - left - right) / (right - left))
    return np.asarray(1 + math.copysign(LIGHT_GRADIENT, side) * across)

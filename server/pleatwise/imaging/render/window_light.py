"""Daylight on cloth: the glow through it, and the light that rakes across open panels."""

from collections.abc import Sequence

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Opacity
from pleatwise.imaging.render.curves import interpolate_linearly, smooth_step
from pleatwise.imaging.render.horizons import Horizons
from pleatwise.imaging.render.lighting import WallLight
from pleatwise.imaging.render.mesh import COLUMN_AXIS, Cloth, stack_components
from pleatwise.imaging.render.sheen import IncidentLight

GLOW_STRENGTH = 0.66
LINING_TINT = np.array([1.0, 0.95, 0.86], np.float32)[:, None, None]
# Distances from the wall at which the glow follows the near and the far daylight map.
GLOW_DISTANCES_M = (-0.02, 0.14)
RAKING_STRENGTH = 0.45
RAKING_HALF_ANGLE = 0.4
RAKING_DIRECTION = (0.9, 0.43)
RAKING_REACH_M = 0.9
MAX_DAYLIGHT_RATIO = 2.5
GLARE_STRENGTH = 0.03
GLARE_DAYLIGHT_LEVELS = (0.9, 1.6)
GLARE_REACH_M = 0.09
PROBE_STEP_M = 0.05


def find_bare_glass(cloths: Sequence[Cloth], light: WallLight) -> FloatArray:
    """Return x positions, `PROBE_STEP_M` apart, at which no cloth hangs across the glass."""
    openings = light.daylight.openings
    x = np.concatenate([np.arange(item.left, item.right, PROBE_STEP_M) for item in openings])
    for cloth in cloths:
        middle_row = cloth.positions[0, cloth.positions.shape[1] // 2]
        x = x[(x < middle_row.min()) | (x > middle_row.max())]
    return x.astype(np.float32)


def compute_raking_light(
    cloth: Cloth, front: Horizons, light: WallLight, bare_glass: FloatArray
) -> IncidentLight:
    """Return the daylight that falls from `bare_glass` on the sides of vertical folds."""
    x, y = cloth.positions[0].mean(axis=0), cloth.positions[1].mean(axis=1, keepdims=True)
    offsets = bare_glass[:, None] - x
    weights = np.sign(offsets) * np.exp(-np.abs(offsets) / RAKING_REACH_M)
    pull = np.clip(2 * PROBE_STEP_M / RAKING_REACH_M * weights.sum(axis=0), -1, 1)
    lateral, forward = RAKING_DIRECTION
    direction = stack_components(np.copysign(lateral, pull)[None, :], 0, forward)
    if cloth.fold_axis != COLUMN_AXIS or len(bare_glass) == 0:
        return IncidentLight(direction, np.zeros_like(cloth.layer_counts))

    top = max(opening.top for opening in light.daylight.openings)
    bottom = min(opening.bottom for opening in light.daylight.openings)
    # Skylight points down, so some of it reaches below the sill and none above the head.
    heights = smooth_step(0.3, -0.3, y - top) * (0.35 + 0.65 * smooth_step(-0.7, 0.2, y - bottom))
    strength = RAKING_STRENGTH * min(light.daylight.level / light.exposure, MAX_DAYLIGHT_RATIO)
    sides = front.compute_irradiance(direction, RAKING_HALF_ANGLE) * (1 - cloth.normals[2] ** 2)
    return IncidentLight(direction, strength * np.abs(pull) * heights * sides)


def compute_glare(cloth: Cloth, light: WallLight, bare_glass: FloatArray) -> FloatArray:
    """Return the haze that a lens spreads from overexposed glass onto the cloth next to it."""
    x, y, _ = cloth.positions
    strength = GLARE_STRENGTH * smooth_step(*GLARE_DAYLIGHT_LEVELS, light.daylight.level)
    if len(bare_glass) == 0 or strength == 0:
        return np.zeros(x.shape, np.float32)
    distances = np.abs(bare_glass[:, None] - x.mean(axis=0)).min(axis=0)
    daylight = light.grid.sample_map(light.daylight.far, x, y)[..., 1]
    return np.asarray(strength * np.exp(-distances / GLARE_REACH_M) * daylight)


def compute_glow(
    cloth: Cloth,
    opacity: Opacity,
    albedo: FloatArray,
    back: Horizons,
    facing: FloatArray,
    light: WallLight,
) -> FloatArray:
    """Return the RGB gain from the daylight that passes through sheer or light filtering cloth."""
    x, y, z = cloth.positions
    near, far = (light.grid.sample_map(m, x, y) for m in (light.daylight.near, light.daylight.far))
    near, far = np.moveaxis(near, 2, 0), np.moveaxis(far, 2, 0)
    daylight = interpolate_linearly(near, far, smooth_step(*GLOW_DISTANCES_M, z))
    backlight = back.visibility * (0.6 + 0.4 * cloth.normals[2])
    # Light that crosses the fibers is filtered more than light that they reflect.
    peak = max(float(albedo.max()), 0.02)
    dye = (albedo / peak) ** 0.3 * peak**-0.15
    if opacity is Opacity.SHEER:
        passage = (0.3 + 0.7 * backlight) / np.sqrt(cloth.layer_counts)
    else:
        passage = (0.08 + 0.92 * backlight) * (0.4 + 0.6 * facing) / cloth.layer_counts**1.2
        dye = dye * LINING_TINT
    return np.asarray(daylight * passage * (GLOW_STRENGTH * dye))

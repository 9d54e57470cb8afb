"""Lights cloth at its vertices: room light, window light, inter-reflection, sheen and glow."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Material, Opacity, Sheen
from pleatwise.imaging.render.curves import create_noise, interpolate_linearly, smooth_step
from pleatwise.imaging.render.horizons import Horizons, compute_horizons
from pleatwise.imaging.render.lighting import WallLight
from pleatwise.imaging.render.mesh import (
    COLUMN_AXIS,
    Cloth,
    compute_dot_products,
    normalize_vectors,
    stack_components,
)

KEY_LIGHT_SHARE = 0.46
KEY_LIGHT_HALF_ANGLE = 0.5
KEY_LIGHT_ELEVATION = 0.45
CEILING_LIGHT_ELEVATION = 0.95
WINDOW_LIGHT_STRENGTH = 0.4
WINDOW_LIGHT_HALF_ANGLE = 0.4
INTER_REFLECTION = 0.42
PALE_ROOM_FILL = 0.14
TONE_CONTRAST = 1.25
FLOOR_SHADE = 0.12
RETURN_SHADE = 0.7
RECESS_SHADE = 0.5
RECESS_SHADE_WIDTH_M = 0.025
GLOW_STRENGTHS = {Opacity.SHEER: 0.62, Opacity.FILTERING: 0.62, Opacity.BLACKOUT: 0.0}
GLOW_TINT = np.array([1.0, 0.95, 0.86], np.float32)
SHEER_TRANSPARENCY = 0.54
SHEER_FILL = 0.2
# Cloth that glows needs more room for its highlights.
HIGHLIGHT_KNEES = {Opacity.SHEER: 0.8, Opacity.FILTERING: 0.68, Opacity.BLACKOUT: 0.86}


@dataclass(frozen=True, eq=False)
class VertexShading:
    """A pixel's color is its texture times `gain` plus `offset`; both are RGB grids."""

    gain: FloatArray
    offset: FloatArray
    transparency: FloatArray


def get_key_direction(light: WallLight, elevation: float = KEY_LIGHT_ELEVATION) -> FloatArray:
    side = np.copysign(0.5 + 0.35 * abs(light.side), light.side)
    return normalize_vectors(np.array([side, elevation, 1], np.float32))


def shade_cloth(
    cloth: Cloth, material: Material, albedo: FloatArray, light: WallLight, camera: FloatArray
) -> VertexShading:
    """Shade `cloth`, whose texture has the mean linear color `albedo`."""
    x, y, _ = cloth.positions
    albedo = albedo[:, None, None]
    front, back = compute_horizons(cloth)
    views = normalize_vectors(camera[:, None, None] - cloth.positions)
    facing = np.abs(compute_dot_products(cloth.normals, views))

    # Horizontal folds are modeled by light from the ceiling, vertical ones by light from the side.
    is_drapery = cloth.fold_axis == COLUMN_AXIS
    key_direction = get_key_direction(
        light, KEY_LIGHT_ELEVATION if is_drapery else CEILING_LIGHT_ELEVATION
    )
    key = front.compute_irradiance(key_direction, KEY_LIGHT_HALF_ANGLE)
    # Light comes from the room, not from the wall, so the sides of a fold get less of it.
    ambient = front.visibility * (0.8 + 0.2 * cloth.normals[2] + 0.1 * cloth.normals[1])
    direct = (1 - KEY_LIGHT_SHARE) * ambient + KEY_LIGHT_SHARE / key_direction[2] * key
    window_direction, window_light = _compute_window_light(cloth, front, light)
    direct = direct**TONE_CONTRAST + window_light
    if not is_drapery:
        direct *= 1 - RETURN_SHADE * cloth.normals[0] ** 2
    # What a fold hides is more cloth, so troughs are lit in the fabric's own color.
    fill = INTER_REFLECTION * albedo * (0.4 + 0.6 * albedo) + PALE_ROOM_FILL * light.paleness
    if material.opacity is Opacity.SHEER:
        fill = fill + SHEER_FILL
    irradiance = direct + np.maximum(1 - direct, 0) * fill * (0.35 + 0.65 * np.sqrt(ambient))

    illumination = np.moveaxis(light.grid.sample_map(light.illumination, x, y), 2, 0)
    illumination = illumination * _compute_surroundings_shade(cloth, light)
    lights = [(key_direction[:, None, None], key), (window_direction, 2.5 * window_light)]
    gloss, specular = _compute_sheen(material.sheen, cloth, views, facing, front.visibility, lights)
    gain = illumination * (irradiance + gloss)
    offset = illumination * specular + light.black_level
    if material.opacity is not Opacity.BLACKOUT and light.daylight_level > 0:
        gain = gain + _compute_glow(cloth, material.opacity, albedo, back, facing, light)

    transparency = np.zeros_like(facing)
    if material.opacity is Opacity.SHEER:
        transparency = SHEER_TRANSPARENCY ** (cloth.layer_counts / (0.12 + 0.88 * facing**1.4))
    gain = _compress_highlights(gain, albedo, HIGHLIGHT_KNEES[material.opacity])
    return VertexShading(gain, offset, transparency)


def _compute_surroundings_shade(cloth: Cloth, light: WallLight) -> FloatArray:
    """Return the share of light left near the floor, and at the edges of a window's recess."""
    x, y, z = cloth.positions
    shade = 1 - FLOOR_SHADE * smooth_step(0.9, -0.1, y)
    if z.min() < 0:
        clearances = [
            np.minimum(np.minimum(x - opening.left, opening.right - x), (opening.top - y) / 2)
            for opening in light.openings
        ]
        proximity = np.exp(-np.maximum(np.max(clearances, axis=0), 0) / RECESS_SHADE_WIDTH_M)
        shade *= 1 - RECESS_SHADE * proximity * smooth_step(0.03, -0.01, z)
    return shade


def _compute_window_light(
    cloth: Cloth, front: Horizons, light: WallLight
) -> tuple[FloatArray, FloatArray]:
    """Return the direction and irradiance of the daylight that rakes across vertical folds."""
    x, y, _ = cloth.positions
    x, y = x.mean(axis=0, keepdims=True), y.mean(axis=1, keepdims=True)
    pull = np.zeros(cloth.layer_counts.shape, np.float32)
    if cloth.fold_axis == COLUMN_AXIS:
        for opening in light.openings:
            # Only the glass that this panel leaves bare can light its face.
            left_gap = float(np.clip(x.min() - opening.left, 0, opening.right - opening.left))
            right_gap = float(np.clip(opening.right - x.max(), 0, opening.right - opening.left))
            rows = smooth_step(0.3, -0.3, y - opening.top)
            rows *= 0.35 + 0.65 * smooth_step(-0.7, 0.2, y - opening.bottom)
            from_left = min(left_gap, 1.0) * np.exp((min(opening.right, x.min()) - x) / 0.9)
            from_right = min(right_gap, 1.0) * np.exp((x - max(opening.left, x.max())) / 0.9)
            pull += rows * (from_right - from_left)
    direction = stack_components(np.where(pull.mean(axis=0, keepdims=True) < 0, -0.9, 0.9), 0, 0.43)
    strength = WINDOW_LIGHT_STRENGTH * min(light.daylight_level / light.exposure, 2.5)
    irradiance = front.compute_irradiance(direction, WINDOW_LIGHT_HALF_ANGLE)
    return direction, strength * np.minimum(np.abs(pull), 1) * irradiance * (
        1 - cloth.normals[2] ** 2
    )


def _compute_sheen(
    sheen: Sheen,
    cloth: Cloth,
    views: FloatArray,
    facing: FloatArray,
    visibility: FloatArray,
    lights: list[tuple[FloatArray, FloatArray]],
) -> tuple[FloatArray, FloatArray]:
    """Return the highlight that takes the fabric's color, and the one that stays white."""
    if sheen is Sheen.SILK:
        highlight = np.zeros_like(facing)
        for direction, irradiance in lights:
            cosine = compute_dot_products(cloth.normals, normalize_vectors(direction + views))
            highlight += irradiance * np.exp(16 * (cosine - 1))
        return 0.75 * highlight - 0.3 * visibility, 0.02 * highlight
    # Pile scatters light toward the viewer where it is seen from the side.
    rim = np.maximum(1 - facing, 0) ** 1.3 * (
        0.7 * visibility + 0.5 * sum(light for _, light in lights)
    )
    if sheen is Sheen.VELVET:
        across, down = cloth.fabric_coordinates
        rng = np.random.default_rng(0)
        nap = create_noise(rng, down[:, 0] / 0.16, across[0] / 0.05)
        nap += 0.6 * create_noise(rng, down[:, 0] / 0.04, across[0] / 0.025)
        rim *= 1 + 0.16 * nap
        # The pile moves light from the face to the rims; it adds little overall.
        face_loss = min(2.6 * float(np.average(rim, weights=facing * visibility + 1e-6)), 0.36)
        return 2.3 * rim + (0.045 * nap - face_loss * facing) * visibility, 0.028 * rim
    return 0.12 * rim, 0.006 * rim


def _compute_glow(
    cloth: Cloth,
    opacity: Opacity,
    albedo: FloatArray,
    back: Horizons,
    facing: FloatArray,
    light: WallLight,
) -> FloatArray:
    """Return the gain from the daylight that passes through the cloth."""
    x, y, z = cloth.positions
    near, far = (
        light.grid.sample_map(values, x, y) for values in (light.near_daylight, light.far_daylight)
    )
    daylight = interpolate_linearly(near, far, smooth_step(-0.02, 0.14, z)[..., None])
    exposure = back.visibility * (0.6 + 0.4 * cloth.normals[2])
    if opacity is Opacity.SHEER:
        passage = (0.3 + 0.7 * exposure) / np.sqrt(cloth.layer_counts)
    else:
        passage = (0.07 + 0.93 * exposure) * (0.4 + 0.6 * facing) / cloth.layer_counts**1.2
    # Light that crosses the fibers is filtered more than light that they reflect.
    peak = max(float(albedo.max()), 0.02)
    dye = (albedo / peak) ** 0.3 * peak**-0.15
    if opacity is Opacity.FILTERING:
        dye = dye * GLOW_TINT[:, None, None]
    return np.asarray(GLOW_STRENGTHS[opacity] * np.moveaxis(daylight, 2, 0) * passage * dye)


def _compress_highlights(gain: FloatArray, albedo: FloatArray, knee: float) -> FloatArray:
    """Roll bright cloth off toward white as a camera does, so that its folds do not clip."""
    color = np.maximum(gain * albedo, 1e-6)
    excess = np.maximum(color - knee, 0) / (1 - knee)
    compressed = np.minimum(color, knee) + (1 - knee) * excess / (1 + excess)
    return np.asarray(np.maximum(gain, 0) * compressed / color)

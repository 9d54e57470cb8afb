"""Lights cloth at its vertices. Cloth that faces the room shows its texture times the exposure."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Material, Opacity
from pleatwise.imaging.render.curves import smooth_step
from pleatwise.imaging.render.horizons import Horizons, compute_horizons
from pleatwise.imaging.render.lighting import WallLight
from pleatwise.imaging.render.mesh import ROW_AXIS, Cloth, compute_dot_products, normalize_vectors
from pleatwise.imaging.render.sheen import IncidentLight, compute_sheen
from pleatwise.imaging.render.window_light import compute_glare, compute_glow, compute_raking_light

KEY_LIGHT_SHARE = 0.46
KEY_LIGHT_HALF_ANGLE = 0.5
CEILING_LIGHT_ELEVATION = 0.95
# A camera's tone curve deepens shadows.
TONE_CONTRAST = 1.25
SLOPE_HIGHLIGHT = 0.55
INTER_REFLECTION = 0.42
PALE_ROOM_FILL = 0.14
SHEER_FILL = 0.28
RAKING_SHEEN_GAIN = 2.5
MIN_DIFFUSE_SHARE = 0.5
FLOOR_SHADE = 0.12
FLOOR_SHADE_HEIGHT_M = 0.9
RETURN_SHADE = 0.45
RECESS_SHADE = 0.5
RECESS_SHADE_WIDTH_M = 0.025
SHEER_TRANSPARENCY = 0.54
WALL_TINT_DENSITY = 0.55
# Cloth that glows needs more room for its highlights.
HIGHLIGHT_KNEES = {Opacity.SHEER: 0.8, Opacity.FILTERING: 0.68, Opacity.BLACKOUT: 0.86}


@dataclass(frozen=True, eq=False)
class VertexShading:
    """A pixel's color is its texture times `gain` plus `offset`; both are RGB grids."""

    gain: FloatArray
    offset: FloatArray
    transparency: FloatArray


@dataclass(frozen=True, eq=False)
class ClothShader:
    """`albedo` is the texture's mean linear color, in the shape (3, 1, 1)."""

    material: Material
    albedo: FloatArray
    light: WallLight
    camera: FloatArray
    bare_glass: FloatArray

    def shade_cloth(self, cloth: Cloth) -> VertexShading:
        light, opacity = self.light, self.material.opacity
        front, back = compute_horizons(cloth)
        views = normalize_vectors(self.camera[:, None, None] - cloth.positions)
        facing = np.abs(compute_dot_products(cloth.normals, views))
        key = self._compute_key_light(cloth, front)
        raking = compute_raking_light(cloth, front, light, self.bare_glass)
        lights = [key, IncidentLight(raking.direction, RAKING_SHEEN_GAIN * raking.irradiance)]
        gloss, specular = compute_sheen(self.material.sheen, cloth, views, front.visibility, lights)

        illumination = self._sample_illumination(cloth)
        irradiance = self._compute_irradiance(cloth, front, key, raking)
        gain = illumination * np.maximum(irradiance + gloss, MIN_DIFFUSE_SHARE * irradiance)
        peak = 1.0
        if opacity is not Opacity.BLACKOUT:
            gain += compute_glow(cloth, opacity, self.albedo, back, facing, light)
            # Cloth that daylight shines through stays darker than the glass.
            peak = light.response.peak_level
        glare = compute_glare(cloth, light, self.bare_glass)
        return VertexShading(
            gain=_compress_highlights(gain, self.albedo / peak, HIGHLIGHT_KNEES[opacity]),
            offset=illumination * specular + glare + light.response.black_level,
            transparency=self._compute_transparency(cloth, facing),
        )

    def _compute_transparency(self, cloth: Cloth, facing: FloatArray) -> FloatArray:
        if self.material.opacity is not Opacity.SHEER:
            return np.zeros_like(facing)
        # The gaps between yarns close as the cloth turns away from the viewer.
        density = cloth.layer_counts / (0.12 + 0.88 * facing**1.4)
        # A wall behind a sheer is lit through it and takes its color, as if the cloth were denser.
        x, y, _ = cloth.positions
        backlight = self.light.grid.sample_map(self.light.daylight.far, x, y)[..., 1]
        density *= 1 + WALL_TINT_DENSITY * smooth_step(0.4, 0, backlight)
        return np.asarray(SHEER_TRANSPARENCY**density)

    def _compute_key_light(self, cloth: Cloth, front: Horizons) -> IncidentLight:
        """Horizontal folds are modeled by light from the ceiling, vertical ones from the side."""
        direction = self.light.get_key_direction()
        if cloth.fold_axis == ROW_AXIS:
            direction = self.light.get_key_direction(CEILING_LIGHT_ELEVATION)
        irradiance = front.compute_irradiance(direction, KEY_LIGHT_HALF_ANGLE)
        return IncidentLight(direction[:, None, None], irradiance)

    def _compute_irradiance(
        self, cloth: Cloth, front: Horizons, key: IncidentLight, raking: IncidentLight
    ) -> FloatArray:
        """Return the diffuse RGB light, which is 1 on flat cloth that faces the room."""
        _, normal_y, normal_z = cloth.normals
        # Light comes from the room, not from the wall, so the sides of a fold get less of it.
        ambient = front.visibility * (0.8 + 0.2 * normal_z + 0.1 * normal_y)
        direct = (1 - KEY_LIGHT_SHARE) * ambient + KEY_LIGHT_SHARE / key.direction[
            2
        ] * key.irradiance
        # Slopes that face the main light stay close to the fabric's true color.
        direct = np.minimum(direct, 1 + SLOPE_HIGHLIGHT * (direct - 1))
        direct = direct**TONE_CONTRAST + raking.irradiance
        # What a fold hides is more cloth, so troughs are lit in the fabric's own color.
        fill = INTER_REFLECTION * self.albedo * (0.4 + 0.6 * self.albedo)
        fill += PALE_ROOM_FILL * self.light.paleness
        fill += SHEER_FILL * (self.material.opacity is Opacity.SHEER)
        shadow = np.maximum(1 - direct, 0) * (0.35 + 0.65 * np.sqrt(ambient))
        return np.asarray(direct + shadow * fill)

    def _sample_illumination(self, cloth: Cloth) -> FloatArray:
        """Return the room's RGB light, dimmed near the floor, in a recess and on returns."""
        x, y, z = cloth.positions
        shade = 1 - FLOOR_SHADE * smooth_step(FLOOR_SHADE_HEIGHT_M, 0, y)
        if cloth.fold_axis == ROW_AXIS:
            shade *= 1 - RETURN_SHADE * cloth.normals[0] ** 2
        if z.min() < 0:
            clearances = [
                np.minimum(np.minimum(x - opening.left, opening.right - x), (opening.top - y) / 2)
                for opening in self.light.daylight.openings
            ]
            proximity = np.exp(-np.maximum(np.max(clearances, axis=0), 0) / RECESS_SHADE_WIDTH_M)
            proximity *= 1 - cloth.normals[0] ** 2
            shade *= 1 - RECESS_SHADE * proximity * smooth_step(RECESS_SHADE_WIDTH_M, -0.01, z)
        illumination = self.light.grid.sample_map(self.light.illumination, x, y)
        return np.ascontiguousarray(np.moveaxis(illumination, 2, 0)) * shade


def _compress_highlights(gain: FloatArray, albedo: FloatArray, knee: float) -> FloatArray:
    """Roll bright cloth off toward white as a camera does, so that its folds do not clip."""
    color = np.maximum(gain * albedo, 1e-6)
    excess = np.maximum(color - knee, 0) / (1 - knee)
    compressed = np.minimum(color, knee) + (1 - knee) * excess / (1 + excess)
    return np.asarray(np.maximum(gain, 0) * compressed / color)

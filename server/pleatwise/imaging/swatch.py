"""Renders a fabric's catalog swatch: a softly draped close-up of its texture."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.color import compute_luminance, decode_srgb, encode_srgb
from pleatwise.imaging.material import Material, Opacity, Sheen

PLAIN_EXTENT_M = 0.15
PRINT_EXTENT_M = 0.26
MAX_PIXELS_PER_TEXEL = 1.5
PRINT_CONTRAST = 5.0
"""The standard deviation, in 8-bit levels at a 5 mm scale, above which cloth is patterned."""

LIGHT_DIRECTION = np.array([-0.5, -0.3, 0.81], dtype=np.float32)
SHEER_BACKLIGHT = 0.96


def render_swatch(material: Material, size_px: int) -> RgbImage:
    """Return a square close-up whose shading preserves the cloth's mean color.

    A sheer is shown in front of a white light, so it is paler between its folds.
    """
    is_sheer = material.opacity is Opacity.SHEER
    y, x = (np.indices((size_px, size_px), dtype=np.float32) + 0.5) / size_px
    depth = _compute_fold_depth(x, y, is_sheer)
    slope_y, slope_x = np.gradient(depth, 1 / size_px)
    stretch = np.sqrt(1 + slope_x**2 + slope_y**2)
    normals = np.stack([-slope_x, -slope_y, np.ones_like(depth)], axis=-1) / stretch[..., None]

    arc_length = np.cumsum(np.hypot(1, slope_x), axis=1) / size_px
    albedo = _sample_texture(material, arc_length, y + 0.45 * depth)
    cloth = _shade_cloth(albedo, normals, depth, material.sheen)
    return encode_srgb(_add_backlight(cloth, stretch) if is_sheer else cloth)


def _compute_fold_depth(x: FloatArray, y: FloatArray, is_sheer: bool) -> FloatArray:
    """Return the height of folds that fan out toward the hem, in swatch widths."""
    fold_count, amplitude = (3.1, 0.034) if is_sheer else (1.9, 0.036)
    across = (x - 1.05) / (0.8 + 0.3 * y) + 0.07 * y**2
    phase = 2 * np.pi * fold_count * (across + 0.035 * np.sin(7 * across + 2 * y))
    folds = np.sin(phase + 0.35 * np.cos(phase)) + 0.22 * np.sin(1.7 * phase + 3 * y)
    return np.asarray(amplitude * (0.65 + 0.5 * y) * folds, dtype=np.float32)


def _choose_extent(material: Material, size_px: int) -> float:
    """Return the swatch's width in meters: wide for a pattern, else as close as stays sharp."""
    size = [max(1, round(side / 0.005)) for side in (material.tile_width_m, material.tile_height_m)]
    coarse = cv2.resize(material.texture, size, interpolation=cv2.INTER_AREA)
    if np.std(coarse, axis=(0, 1)).max() > PRINT_CONTRAST:
        return PRINT_EXTENT_M
    texel_size_m = material.tile_width_m / material.texture.shape[1]
    sharp_extent_m = size_px / MAX_PIXELS_PER_TEXEL * texel_size_m
    return float(np.clip(sharp_extent_m, PLAIN_EXTENT_M, PRINT_EXTENT_M))


def _sample_texture(material: Material, u: FloatArray, v: FloatArray) -> FloatArray:
    """Return linear colors at cloth coordinates that are given in swatch widths."""
    pixels_per_m = u.shape[0] / _choose_extent(material, u.shape[0])
    texture = decode_srgb(material.texture)
    tile_size = np.array([material.tile_width_m, material.tile_height_m]) * pixels_per_m
    size = np.clip(np.rint(tile_size), 1, texture.shape[1::-1]).astype(int)
    reduced = cv2.resize(texture, size.tolist(), interpolation=cv2.INTER_AREA)
    scale_x, scale_y = size / tile_size * u.shape[0]
    # With INTER_CUBIC, OpenCV 5 returns black beyond the adjacent tile despite BORDER_WRAP.
    map_x = np.asarray(u * scale_x % size[0], dtype=np.float32)
    map_y = np.asarray(v * scale_y % size[1], dtype=np.float32)
    sampled = cv2.remap(reduced, map_x, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_WRAP)
    return np.asarray(sampled, dtype=np.float32)


def _shade_cloth(
    albedo: FloatArray, normals: FloatArray, depth: FloatArray, sheen: Sheen
) -> FloatArray:
    facing = normals @ LIGHT_DIRECTION
    shading = 0.45 + 0.65 * facing + 1.6 * depth
    if sheen is Sheen.SILK:
        shading += 0.75 * np.exp(-(((normals[..., 0] + 0.24) / 0.17) ** 2))
    elif sheen is Sheen.VELVET:
        shading += 5.5 * (1 - normals[..., 2]) * np.clip(1.6 * facing - 0.6, 0, 1) + 3 * depth
    # Inter-reflection fills the shadows of pale cloth, which also keeps its highlights in gamut.
    mean_color = albedo.mean(axis=(0, 1))
    shading **= 1.3 - 1.0 * float(compute_luminance(mean_color))
    return np.asarray(albedo * (shading / shading.mean())[..., None])


def _add_backlight(cloth: FloatArray, stretch: FloatArray) -> FloatArray:
    """Let light through the weave, less of it where a fold turns edge-on."""
    transmittance = (0.34 * stretch**-9)[..., None]
    tinted_light = SHEER_BACKLIGHT * np.clip(cloth, 0, 1) ** 0.3
    return np.asarray(0.93 * cloth * (1 - transmittance) + tinted_light * transmittance)

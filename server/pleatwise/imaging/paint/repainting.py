"""Repaints the walls in a photo, and keeps their light and shadows."""

from dataclasses import dataclass

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage, Selection
from pleatwise.imaging.color import compute_luminance, decode_srgb, encode_srgb
from pleatwise.imaging.paint.filters import spread_values
from pleatwise.imaging.paint.interior import Interior, erode_selection, measure_interior
from pleatwise.imaging.paint.network import WallNetwork
from pleatwise.imaging.paint.wall_colors import split_by_color
from pleatwise.imaging.paint.wall_mask import find_paint
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.scene.matting import create_matte

WORKING_LONG_SIDE = 640
LIT_PERCENTILE = 68
MIN_LEVEL = 0.004
# How much of the old wall's variation in hue is colored light, which the new paint also receives.
COLORED_LIGHT_SHARE = 0.45
# Dark paint shows its sheen as a large ratio, which light paint does not repeat.
MIN_SHADING_EXPONENT = 0.62
SHOULDER_LEVEL = 0.75
STRIP_HEIGHT_PX = 128


@dataclass(frozen=True, eq=False)
class Coat:
    """The new paint over one old color. The walls are linear RGB, at a lower resolution."""

    matte: Mask
    old_wall: FloatArray
    new_wall: FloatArray


def repaint_walls(
    photo: RgbImage, scene: Scene, paint: RgbImage, network: WallNetwork
) -> RgbImage | None:
    """Return `photo` with walls of the sRGB color `paint`; None if it shows hardly any."""
    interior = measure_interior(photo, scene, WORKING_LONG_SIDE)
    image = encode_srgb(interior.colors)
    painted = find_paint(image, network.predict_surfaces(image))
    if not erode_selection(painted, 1).any():
        return None
    return apply_paint(photo, interior, painted, paint)


def apply_paint(
    photo: RgbImage, interior: Interior, painted: Selection, paint: RgbImage
) -> RgbImage:
    """`painted` has the size of `interior`."""
    image, lit_paint = encode_srgb(interior.colors), decode_srgb(paint) * interior.light
    coats = []
    for area in split_by_color(interior.colors, painted):
        core = erode_selection(area, 1)
        old_wall = spread_values(interior.colors, core.astype(np.float32), 1) + MIN_LEVEL
        matte = create_matte(photo, image, area.astype(np.uint8))
        coats.append(Coat(matte, old_wall, _shade_paint(old_wall, core, lit_paint)))
    return _blend_coats(photo, coats)


def _shade_paint(old_wall: FloatArray, core: Selection, lit_paint: FloatArray) -> FloatArray:
    """Return the new wall. It is `lit_paint` where the old one has its typical lit color."""
    luminance = compute_luminance(old_wall)
    level = np.percentile(luminance[core], LIT_PERCENTILE)
    tints = old_wall / luminance[..., None]
    exponent = np.clip(
        (level / compute_luminance(lit_paint + MIN_LEVEL)) ** 0.3, MIN_SHADING_EXPONENT, 1
    )
    shading = (luminance / level) ** exponent
    typical_tint = np.median(tints[core], axis=0)
    # On a saturated wall, most of that variation is the old paint's own.
    share = COLORED_LIGHT_SHARE * np.sqrt(typical_tint.min() / typical_tint.max())
    colored_light = (tints / typical_tint) ** share
    new_wall = lit_paint * shading[..., None] * colored_light
    # Highlights approach white gradually, as the camera's own do.
    excess = np.maximum(new_wall - SHOULDER_LEVEL, 0)
    headroom = 1 - SHOULDER_LEVEL
    return np.asarray(new_wall - excess + headroom * np.tanh(excess / headroom), np.float32)


def _blend_coats(photo: RgbImage, coats: list[Coat]) -> RgbImage:
    """Darken by a factor and lighten by an offset, so that neither amplifies the photo's noise."""
    size = photo.shape[1::-1]
    changes = [
        (
            coat.matte,
            cv2.resize(np.minimum(coat.new_wall / coat.old_wall, 1) - 1, size),
            cv2.resize(np.maximum(coat.new_wall - coat.old_wall, 0), size),
        )
        for coat in coats
    ]
    result = photo.copy()
    for top in range(0, len(photo), STRIP_HEIGHT_PX):
        rows = slice(top, top + STRIP_HEIGHT_PX)
        if any(coat.matte[rows].any() for coat in coats):
            colors = decode_srgb(photo[rows])
            change = sum(
                matte[rows, :, None]
                * np.float32(1 / 255)
                * (colors * factors[rows] + offsets[rows])
                for matte, factors, offsets in changes
            )
            result[rows] = encode_srgb(colors + change)
    return result

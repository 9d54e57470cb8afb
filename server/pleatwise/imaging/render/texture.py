"""Prefiltered textures. Folds foreshorten one axis only, so each axis has its own levels."""

from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import compute_luminance, decode_srgb
from pleatwise.imaging.material import Material
from pleatwise.imaging.render.mesh import IndexArray

LEVEL_COUNT = 7
WEAVE_BLUR_TEXELS = 3
WEAVE_RELIEF = 0.95
MAX_WEAVE_CONTRAST = 0.12
MAX_BASE_SIZE_TEXELS = 768


@dataclass(frozen=True, eq=False)
class Ripmap:
    """Linear RGB copies of a tile at every pair of horizontal and vertical resolutions.

    `levels[axis, level]` is the offset in `texels` and the size of a copy along x (axis 0) or
    y (axis 1). Each copy is padded with one wrapped texel on every side.
    """

    texels: FloatArray
    levels: IndexArray

    @property
    def mean_color(self) -> FloatArray:
        (left, width), (top, height) = self.levels[:, -1]
        return np.asarray(self.texels[top + 1 :, left + 1 :][:height, :width].mean(axis=(0, 1)))


def create_fabric_ripmap(material: Material, pixels_per_meter: float) -> Ripmap:
    """Return the ripmap of `material`, with no more detail than `pixels_per_meter` resolves."""
    height, width = material.texture.shape[:2]
    tile_size_px = np.array([material.tile_width_m, material.tile_height_m]) * pixels_per_meter
    base_size = np.clip(tile_size_px, 1, np.minimum([width, height], MAX_BASE_SIZE_TEXELS))
    tile = _resize_tile(decode_srgb(material.texture), *base_size.astype(int))
    return _create_ripmap(_add_weave_relief(tile))


@cache
def create_white_ripmap() -> Ripmap:
    return _create_ripmap(np.ones((1, 1, 3), np.float32))


def _add_weave_relief(tile: FloatArray) -> FloatArray:
    """Raise the faint contrast between yarns, which shade each other; a print's edges are kept."""
    luminance = compute_luminance(tile) + 1e-3
    detail = luminance / gaussian_filter(luminance, WEAVE_BLUR_TEXELS, mode="wrap") - 1
    relief = WEAVE_RELIEF * detail * np.exp(-np.square(detail / MAX_WEAVE_CONTRAST))
    return np.asarray(tile * (1 + relief - relief.mean())[..., None], np.float32)


def _create_ripmap(tile: FloatArray) -> Ripmap:
    sizes = np.maximum(np.array(tile.shape[1::-1])[:, None] >> np.arange(LEVEL_COUNT), 1)
    offsets = np.cumsum(sizes + 2, axis=1) - (sizes + 2)
    strips = [_resize_tile(tile, width, len(tile)) for width in sizes[0]]
    row = np.hstack([np.hstack([strip[:, -1:], strip, strip[:, :1]]) for strip in strips])
    strips = [_resize_tile(row, row.shape[1], height) for height in sizes[1]]
    texels = np.vstack([np.vstack([strip[-1:], strip, strip[:1]]) for strip in strips])
    return Ripmap(texels, np.stack([offsets, sizes], axis=-1).astype(np.int32))


def _resize_tile(tile: FloatArray, width: int, height: int) -> FloatArray:
    return np.asarray(cv2.resize(tile, (width, height), interpolation=cv2.INTER_AREA), np.float32)

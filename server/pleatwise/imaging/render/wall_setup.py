"""Prepares a wall once for all variants: clears it of old curtains and measures its light."""

from dataclasses import dataclass, replace

import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage, Selection
from pleatwise.imaging.render.compositing import composite_layer
from pleatwise.imaging.render.inpainting import inpaint_elevation
from pleatwise.imaging.render.lighting import WallLight, estimate_wall_light
from pleatwise.imaging.render.old_curtains import find_old_curtains, measure_bounds
from pleatwise.imaging.render.projection import find_region, measure_pixel_density
from pleatwise.imaging.render.room import Elevation, Room, create_elevation
from pleatwise.imaging.scene.wall import Wall, WindowBounds

SEAM_BLUR_M = 0.014


@dataclass(frozen=True, eq=False)
class WallSetup:
    """`pixels_per_meter` is the largest scale at the windows. `old_curtains` bounds the removal."""

    wall: Wall
    light: WallLight
    pixels_per_meter: float
    old_curtains: WindowBounds | None

    @property
    def camera(self) -> FloatArray:
        return self.wall.camera_position.astype(np.float32)


def prepare_wall(backdrop: RgbImage, foreground: Mask, room: Room, wall: Wall) -> WallSetup:
    """Remove the old curtains of `wall` from `backdrop`, in place, and return the wall's setup."""
    elevation = create_elevation(room, wall)
    removed = find_old_curtains(elevation, wall)
    old_curtains = None
    if removed.any():
        old_curtains = measure_bounds(elevation, removed)
        elevation = replace(elevation, colors=inpaint_elevation(elevation, wall, removed))
        _paste_texels(backdrop, foreground, room, elevation, removed)
    light = estimate_wall_light(elevation, wall, room.response)
    return WallSetup(wall, light, measure_pixel_density(wall), old_curtains)


def _paste_texels(
    backdrop: RgbImage, foreground: Mask, room: Room, elevation: Elevation, selection: Selection
) -> None:
    grid = elevation.grid
    alpha = np.clip(2 * grid.blur_map(selection.astype(np.float32), SEAM_BLUR_M) - 1, 0, 1)
    region = find_region(grid.projected_texels[:, selection], *room.size)
    if region is not None:
        layer = grid.warp_map(np.dstack([elevation.colors * alpha[..., None], alpha]), region)
        composite_layer(backdrop, region, layer, [], foreground, room.response)

"""Soft shadows of an assembly on its wall and on the floor."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Opacity
from pleatwise.imaging.render.curves import smooth_step
from pleatwise.imaging.render.lighting import WallLight
from pleatwise.imaging.render.mesh import Assembly, Surface, concatenate_vertices, triangulate_grids
from pleatwise.imaging.render.projection import PlaneGrid, create_plane_grid, measure_pixel_density
from pleatwise.imaging.render.rasterizer import (
    ATTRIBUTE_COUNT,
    OFFSET_COLUMN,
    ScreenMesh,
    draw_meshes,
)
from pleatwise.imaging.render.texture import create_white_ripmap
from pleatwise.imaging.scene.wall import Wall

CLOTH_DENSITIES = {Opacity.SHEER: 0.45, Opacity.FILTERING: 0.9, Opacity.BLACKOUT: 1.0}
# Each pair is a distance from the wall, in meters, and the blur of the shadows cast from there.
WALL_SHADOW_BLURS = ((0.0, 0.011), (0.045, 0.022), (0.11, 0.055))
AMBIENT_SHADOW_STRENGTH = 0.42
KEY_SHADOW_STRENGTH = 0.24
FLOOR_SHADOW_BLURS_M = (0.016, 0.08)
FLOOR_SHADOW_STRENGTHS = (0.72, 0.48)
FLOOR_SHADOW_SPREAD_M = 0.012
FLOOR_SHADOW_REACH_M = 0.3
# The two shadows fade into each other, since the floor line is only an estimate.
FLOOR_LINE_OVERLAP_M = 0.08
MIN_VISIBLE_SHADOW = 0.006
CASTER_STRIDE = 4


@dataclass(frozen=True, eq=False)
class Shadow:
    """`darkness` is the share of light that each texel of `grid` loses."""

    grid: PlaneGrid
    darkness: FloatArray

    def project_extent(self) -> FloatArray:
        """Return the projected texels that are darkened, in the shape (3, count)."""
        return self.grid.projected_texels[:, self.darkness > 0]


def cast_shadows(
    assembly: Assembly, opacity: Opacity, wall: Wall, light: WallLight
) -> list[Shadow]:
    density = CLOTH_DENSITIES[opacity]
    shadows = [_cast_on_wall(assembly, density, light)]
    hems = [cloth.positions[:, -1] for cloth in assembly.cloths]
    hems = [hem for hem in hems if hem[1].min() < FLOOR_SHADOW_REACH_M / 2]
    if hems:
        shadows.append(_cast_on_floor(hems, density, wall))
    return [
        Shadow(shadow.grid, np.maximum(shadow.darkness - MIN_VISIBLE_SHADOW, 0))
        for shadow in shadows
    ]


def _cast_on_wall(assembly: Assembly, density: float, light: WallLight) -> Shadow:
    grid = light.grid
    cloth_grids = [_decimate_surface(cloth) for cloth in assembly.cloths]
    meshes = [_flatten_grids(cloth_grids, grid, density)]
    if assembly.hardware:
        meshes.insert(0, _flatten_grids([part.positions for part in assembly.hardware], grid, 1))
    casters = draw_meshes(meshes, *grid.shape[::-1])

    key_x, key_y, key_z = light.get_key_direction().tolist()
    x, y = np.broadcast_arrays(grid.x, grid.y)
    darkness = np.zeros(grid.shape, np.float32)
    for channel, (distance, blur) in enumerate(WALL_SHADOW_BLURS):
        caster = np.ascontiguousarray(casters[..., channel])
        darkness += AMBIENT_SHADOW_STRENGTH * grid.blur_map(caster, 1.5 * blur)
        origins = (x + distance * key_x / key_z * 0.6, y + distance * key_y / key_z)
        darkness += KEY_SHADOW_STRENGTH * grid.sample_map(grid.blur_map(caster, blur / 2), *origins)
    # Glass and the view through it take no shadow.
    darkness *= 1 - grid.blur_map(light.daylight.glass, 0.01)
    return Shadow(grid, darkness * smooth_step(-FLOOR_LINE_OVERLAP_M, 0, grid.y))


def _flatten_grids(grids: list[FloatArray], grid: PlaneGrid, density: float) -> ScreenMesh:
    """Return a mesh seen straight on, with one color channel per distance from the wall."""
    x, y, z = concatenate_vertices(grids)
    columns, rows = (x - grid.x.min()) / grid.texel_size, (y - grid.y.min()) / grid.texel_size
    points = np.column_stack([columns + 0.5, rows + 0.5, 1 + z, np.zeros_like(z)])
    distances = [distance for distance, _ in WALL_SHADOW_BLURS]
    attributes = np.zeros((len(z), ATTRIBUTE_COUNT), np.float32)
    for channel, weights in enumerate(np.eye(len(distances))):
        attributes[:, OFFSET_COLUMN + channel] = np.interp(z, distances, density * weights)
    triangles = triangulate_grids(grids)
    return ScreenMesh(points.astype(np.float32), attributes, triangles, create_white_ripmap())


def _decimate_surface(surface: Surface) -> FloatArray:
    _, row_count, column_count = surface.positions.shape
    rows, columns = (
        np.linspace(0, count - 1, 2 + count // CASTER_STRIDE).round().astype(np.intp)
        for count in (row_count, column_count)
    )
    return surface.positions[:, rows[:, None], columns]


def _cast_on_floor(hems: list[FloatArray], density: float, wall: Wall) -> Shadow:
    """Darken the floor between the wall and each hem, and a little in front of it."""
    x, y, z = np.concatenate(hems, axis=1)
    x_range = (float(x.min()) - FLOOR_SHADOW_REACH_M, float(x.max()) + FLOOR_SHADOW_REACH_M)
    z_range = (-FLOOR_LINE_OVERLAP_M, max(float(z.max()), 0.0) + FLOOR_SHADOW_REACH_M)
    grid = create_plane_grid(
        wall.projection[:, [0, 2, 3]], x_range, z_range, measure_pixel_density(wall)
    )
    hem_z = np.full(grid.x.size, -np.inf, np.float32)
    proximity = np.zeros_like(hem_z)
    columns = ((x - x_range[0]) / grid.texel_size).round().astype(np.intp)
    for offset in (-1, 0, 1):
        np.maximum.at(hem_z, columns + offset, z)
        np.maximum.at(proximity, columns + offset, smooth_step(FLOOR_SHADOW_REACH_M, 0, y))
    footprint = (grid.y < hem_z + FLOOR_SHADOW_SPREAD_M) * proximity * density
    light = np.ones(grid.shape, np.float32)
    for blur, strength in zip(FLOOR_SHADOW_BLURS_M, FLOOR_SHADOW_STRENGTHS, strict=True):
        light *= 1 - strength * grid.blur_map(footprint, blur)
    return Shadow(grid, (1 - light) * smooth_step(-FLOOR_LINE_OVERLAP_M, 0, grid.y))

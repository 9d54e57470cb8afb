"""Draws a shaded assembly as the photo's camera sees it."""

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Material
from pleatwise.imaging.render.cloth_shading import shade_cloth
from pleatwise.imaging.render.hardware_shading import shade_hardware
from pleatwise.imaging.render.mesh import Assembly, concatenate_vertices, triangulate_grids
from pleatwise.imaging.render.projection import NEAR_DEPTH_M, Region, project_points
from pleatwise.imaging.render.rasterizer import ScreenMesh, draw_meshes
from pleatwise.imaging.render.texture import Ripmap, create_fabric_ripmap, create_white_ripmap
from pleatwise.imaging.render.wall_setup import WallSetup
from pleatwise.imaging.scene.wall import Wall
from pleatwise.imaging.style import HardwareFinish

TEXTURE_OVERSAMPLING = 1.3


def draw_assembly(
    assembly: Assembly,
    material: Material,
    hardware_finish: HardwareFinish,
    setup: WallSetup,
    region: Region,
) -> FloatArray:
    """Return the premultiplied RGBA pixels of `assembly` in `region`."""
    wall, light = setup.wall, setup.light
    texture = create_fabric_ripmap(material, TEXTURE_OVERSAMPLING * setup.pixels_per_meter)
    camera = wall.camera_position.astype(np.float32)
    meshes = []
    if assembly.hardware:
        grids = [part.positions for part in assembly.hardware]
        normals = concatenate_vertices([part.normals for part in assembly.hardware])
        colors = shade_hardware(
            concatenate_vertices(grids), normals, hardware_finish, light, camera
        )
        values = np.pad(colors, ((5, 1), (0, 0)))
        meshes.append(_project_mesh(grids, values, create_white_ripmap(), wall, region))

    tile_size = np.array([material.tile_width_m, material.tile_height_m], np.float32)
    cloth_values = []
    for cloth in assembly.cloths:
        shading = shade_cloth(cloth, material, texture.mean_color, light, camera)
        tiles = cloth.fabric_coordinates / tile_size[:, None, None]
        cloth_values.append(
            np.concatenate([tiles, shading.gain, shading.offset, shading.transparency[None]])
        )
    grids = [cloth.positions for cloth in assembly.cloths]
    meshes.append(_project_mesh(grids, concatenate_vertices(cloth_values), texture, wall, region))
    return draw_meshes(meshes, region.width, region.height)


def _project_mesh(
    grids: list[FloatArray], values: FloatArray, texture: Ripmap, wall: Wall, region: Region
) -> ScreenMesh:
    """`values` holds the rows of `ScreenMesh.attributes`, then the transparency."""
    x, y, depth = project_points(wall.projection, concatenate_vertices(grids))
    triangles = triangulate_grids(grids)
    is_visible = depth > NEAR_DEPTH_M
    if not is_visible.all():
        triangles = triangles[is_visible[triangles].all(axis=1)]
    nearness = 1 / np.maximum(depth, NEAR_DEPTH_M)
    points = np.stack([x - region.left, y - region.top, nearness, values[-1]], 1, dtype=np.float32)
    return ScreenMesh(points, np.ascontiguousarray(values[:-1].T, np.float32), triangles, texture)

"""Draws a shaded assembly as the photo's camera sees it."""

import math

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Material
from pleatwise.imaging.render.cloth_shading import ClothShader
from pleatwise.imaging.render.hardware_shading import shade_hardware
from pleatwise.imaging.render.mesh import (
    Assembly,
    Cloth,
    Surface,
    concatenate_vertices,
    triangulate_grids,
)
from pleatwise.imaging.render.projection import NEAR_DEPTH_M, Region, find_region, project_points
from pleatwise.imaging.render.rasterizer import (
    ATTRIBUTE_COUNT,
    OFFSET_COLUMN,
    ScreenMesh,
    draw_meshes,
)
from pleatwise.imaging.render.tailoring import Tailoring
from pleatwise.imaging.render.texture import Ripmap, create_fabric_ripmap, create_white_ripmap
from pleatwise.imaging.render.wall_setup import WallSetup
from pleatwise.imaging.render.window_light import find_bare_glass
from pleatwise.imaging.style import HardwareFinish

TEXTURE_OVERSAMPLING = 1.3
ENLARGEMENT_BLUR_PX = 0.6
# Empty pixels take little time, but as much memory as covered ones.
EMPTY_PIXELS_PER_CLOTH_PIXEL = 2
OUTLINE_STRIDE = 8


def draw_assembly(
    assembly: Assembly,
    tailoring: Tailoring,
    setup: WallSetup,
    region: Region,
    max_pixel_count: float,
) -> FloatArray:
    """Return a premultiplied RGBA layer, as sharp as the photo, to be stretched over `region`.

    Cloth that would cover more than `max_pixel_count` is drawn smaller, which bounds the time.
    """
    to_region = np.array([[1, 0, -region.left], [0, 1, -region.top], [0, 0, 1]])
    projection = to_region @ setup.wall.projection
    scale = min(math.sqrt(max_pixel_count / _count_cloth_pixels(assembly, projection, region)), 1)
    width, height = math.ceil(region.width * scale), math.ceil(region.height * scale)
    projection = np.diag([width / region.width, height / region.height, 1]) @ projection

    meshes = [_shade_cloths(assembly.cloths, tailoring.variant.material, setup, projection, scale)]
    if assembly.hardware:
        finish = tailoring.style.hardware_finish
        meshes.insert(0, _shade_parts(assembly.hardware, finish, setup, projection))
    layer = draw_meshes(meshes, width, height)
    blur_px = setup.light.response.blur_px
    if scale == 1 or blur_px > ENLARGEMENT_BLUR_PX:
        kernel_size = 2 * round(2 * blur_px) + 1
        cv2.GaussianBlur(layer, (kernel_size, kernel_size), blur_px * scale, dst=layer)
    return layer


def _count_cloth_pixels(assembly: Assembly, projection: FloatArray, region: Region) -> int:
    pixel_count = 0
    for cloth in assembly.cloths:
        vertices = cloth.positions[:, ::OUTLINE_STRIDE, ::OUTLINE_STRIDE].reshape(3, -1)
        bounds = find_region(project_points(projection, vertices), region.width, region.height)
        pixel_count += 0 if bounds is None else bounds.width * bounds.height
    return max(pixel_count, region.width * region.height // EMPTY_PIXELS_PER_CLOTH_PIXEL, 1)


def _shade_cloths(
    cloths: list[Cloth], material: Material, setup: WallSetup, projection: FloatArray, scale: float
) -> ScreenMesh:
    texture = create_fabric_ripmap(material, TEXTURE_OVERSAMPLING * scale * setup.pixels_per_meter)
    tile_size = np.array([material.tile_width_m, material.tile_height_m], np.float32)
    albedo, bare_glass = texture.mean_color[:, None, None], find_bare_glass(cloths, setup.light)
    shader = ClothShader(material, albedo, setup.light, setup.camera, bare_glass)
    values = []
    for cloth in cloths:
        shading = shader.shade_cloth(cloth)
        tiles = cloth.fabric_coordinates / tile_size[:, None, None]
        values.append(np.concatenate([tiles, shading.gain, shading.offset, [shading.transparency]]))
    grids = [cloth.positions for cloth in cloths]
    return _project_mesh(grids, concatenate_vertices(values), texture, projection)


def _shade_parts(
    parts: list[Surface], finish: HardwareFinish, setup: WallSetup, projection: FloatArray
) -> ScreenMesh:
    grids = [part.positions for part in parts]
    normals = concatenate_vertices([part.normals for part in parts])
    colors = shade_hardware(concatenate_vertices(grids), normals, finish, setup.light, setup.camera)
    values = np.zeros((ATTRIBUTE_COUNT + 1, colors.shape[1]), np.float32)
    values[OFFSET_COLUMN:ATTRIBUTE_COUNT] = colors
    return _project_mesh(grids, values, create_white_ripmap(), projection)


def _project_mesh(
    grids: list[FloatArray], values: FloatArray, texture: Ripmap, projection: FloatArray
) -> ScreenMesh:
    """`values` holds the columns of `ScreenMesh.attributes`, then the transparency."""
    x, y, depth = project_points(projection, concatenate_vertices(grids))
    triangles = triangulate_grids(grids)
    is_visible = depth > NEAR_DEPTH_M
    if not is_visible.all():
        triangles = triangles[is_visible[triangles].all(axis=1)]
    nearness = 1 / np.maximum(depth, NEAR_DEPTH_M)
    points = np.stack([x, y, nearness, values[-1]], axis=1, dtype=np.float32)
    return ScreenMesh(points, np.ascontiguousarray(values[:-1].T, np.float32), triangles, texture)

"""A multisampling triangle rasterizer with a depth buffer and translucent layers."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.kernels import compile_kernel
from pleatwise.imaging.render.mesh import IndexArray
from pleatwise.imaging.render.texture import Ripmap

# A pixel has one sample on each of its subrows, in a rotated-grid pattern.
SAMPLE_OFFSETS = (0.375, 0.875, 0.125, 0.625)
SAMPLE_COUNT = len(SAMPLE_OFFSETS)
BAND_HEIGHT_PX = 32
MIN_TRIANGLE_AREA_PX = 1e-7
MAX_TEXELS_PER_PIXEL = 1.5
# Samples on triangles this close in index are adjacent on the surface, and share one color.
SHARED_COLOR_INDEX_RANGE = 2


@dataclass(frozen=True, eq=False)
class ScreenMesh:
    """A shaded mesh in pixel coordinates.

    A row of `points` is x, y, nearness (larger is nearer) and transparency. A row of `attributes`
    is u and v in tiles, an RGB gain and an RGB offset: a pixel is texture * gain + offset.
    """

    points: FloatArray
    attributes: FloatArray
    triangles: IndexArray
    texture: Ripmap


def draw_meshes(meshes: Sequence[ScreenMesh], width: int, height: int) -> FloatArray:
    """Return a premultiplied RGBA layer. Opaque meshes must precede translucent ones.

    A translucent mesh takes its color from its nearest surface and its opacity from all of them.
    """
    layer = np.zeros((height, width, 4), np.float32)
    row_ranges = [_find_row_ranges(mesh) for mesh in meshes]
    for top in range(0, height, BAND_HEIGHT_PX):
        band = layer[top : top + BAND_HEIGHT_PX]
        nearness = np.zeros((len(band) * SAMPLE_COUNT, width), np.float32)
        for mesh, (first_rows, last_rows) in zip(meshes, row_ranges, strict=True):
            selection = np.flatnonzero((first_rows < top + len(band)) & (last_rows > top))
            if len(selection) == 0:
                continue
            triangles = mesh.triangles.take(selection, axis=0)
            indices = np.full(nearness.shape, -1, np.int32)
            transparency = np.ones_like(nearness)
            _rasterize_band(
                mesh.points, triangles, top, nearness.copy(), nearness, indices, transparency
            )
            texels, levels = mesh.texture.texels, mesh.texture.levels
            vertices = (mesh.points, mesh.attributes)
            _shade_band(*vertices, triangles, texels, levels, top, indices, transparency, band)
    return layer


def _find_row_ranges(mesh: ScreenMesh) -> tuple[FloatArray, FloatArray]:
    rows = np.ascontiguousarray(mesh.points[:, 1])
    first, second, third = (rows.take(corner) for corner in mesh.triangles.T)
    return (
        np.minimum(np.minimum(first, second), third),
        np.maximum(np.maximum(first, second), third),
    )


@compile_kernel
def _rasterize_band(
    points: FloatArray,
    triangles: IndexArray,
    top: int,
    occluder_nearness: FloatArray,
    nearness: FloatArray,
    indices: IndexArray,
    transparency: FloatArray,
) -> None:
    """Store each sample's nearest triangle and the product of its triangles' transparencies."""
    subrow_count, width = nearness.shape
    for index in range(len(triangles)):
        a, b, c = triangles[index, 0], triangles[index, 1], triangles[index, 2]
        if points[a, 1] > points[b, 1]:
            a, b = b, a
        if points[b, 1] > points[c, 1]:
            b, c = c, b
        if points[a, 1] > points[b, 1]:
            a, b = b, a
        ax, bx, cx = np.float64(points[a, 0]), np.float64(points[b, 0]), np.float64(points[c, 0])
        ay = np.float64(points[a, 1] - top) * SAMPLE_COUNT - 0.5
        by = np.float64(points[b, 1] - top) * SAMPLE_COUNT - 0.5
        cy = np.float64(points[c, 1] - top) * SAMPLE_COUNT - 0.5
        area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay)
        if abs(area) < MIN_TRIANGLE_AREA_PX:
            continue
        b_rise, c_rise = points[b, 2] - points[a, 2], points[c, 2] - points[a, 2]
        x_slope = (b_rise * (cy - ay) - c_rise * (by - ay)) / area
        y_slope = (c_rise * (bx - ax) - b_rise * (cx - ax)) / area
        ab_step, bc_step = (bx - ax) / (by - ay), (cx - bx) / (cy - by)
        ac_step = (cx - ax) / (cy - ay)
        triangle_transparency = (points[a, 3] + points[b, 3] + points[c, 3]) / np.float32(3)
        for subrow in range(max(int(np.ceil(ay)), 0), min(int(np.ceil(cy)), subrow_count)):
            # Both triangles of an edge evaluate it from its upper vertex, so no gap opens.
            long_x = ax + (subrow - ay) * ac_step
            short_x = ax + (subrow - ay) * ab_step if subrow < by else bx + (subrow - by) * bc_step
            offset = SAMPLE_OFFSETS[subrow % SAMPLE_COUNT]
            first = max(int(np.ceil(min(long_x, short_x) - offset)), 0)
            end = min(int(np.ceil(max(long_x, short_x) - offset)), width)
            row_nearness = points[a, 2] + (subrow - ay) * y_slope + (offset - ax) * x_slope
            for x in range(first, end):
                sample_nearness = row_nearness + x * x_slope
                if sample_nearness > occluder_nearness[subrow, x]:
                    transparency[subrow, x] *= triangle_transparency
                if sample_nearness > nearness[subrow, x]:
                    nearness[subrow, x] = sample_nearness
                    indices[subrow, x] = index


@compile_kernel
def _shade_band(
    points: FloatArray,
    attributes: FloatArray,
    triangles: IndexArray,
    texels: FloatArray,
    levels: IndexArray,
    top: int,
    indices: IndexArray,
    transparency: FloatArray,
    band: FloatArray,
) -> None:
    """Texture the samples of `_rasterize_band` and blend their mean over `band`."""
    color, total = np.zeros(3), np.zeros(3)
    for y in range(band.shape[0]):
        for x in range(band.shape[1]):
            shaded_index, alpha = -1 - SHARED_COLOR_INDEX_RANGE, 0.0
            total[0] = total[1] = total[2] = 0
            for sample in range(SAMPLE_COUNT):
                subrow = y * SAMPLE_COUNT + sample
                index = indices[subrow, x]
                if index < 0:
                    continue
                if abs(index - shaded_index) > SHARED_COLOR_INDEX_RANGE:
                    shaded_index = index
                    a, b, c = triangles[index, 0], triangles[index, 1], triangles[index, 2]
                    bx, by = points[b, 0] - points[a, 0], points[b, 1] - points[a, 1]
                    cx, cy = points[c, 0] - points[a, 0], points[c, 1] - points[a, 1]
                    dx = x + SAMPLE_OFFSETS[sample] - points[a, 0]
                    dy = top + (subrow + 0.5) / SAMPLE_COUNT - points[a, 1]
                    scale = 1 / (np.float64(bx) * cy - np.float64(cx) * by + 1e-12)
                    b_weight = min(max((dx * cy - dy * cx) * scale, 0.0), 1.0)
                    c_weight = min(max((dy * bx - dx * by) * scale, 0.0), 1.0 - b_weight)
                    a_weight = 1 - b_weight - c_weight
                    weights, corners = (a_weight, b_weight, c_weight), (a, b, c)
                    edges = (bx * scale, by * scale, cx * scale, cy * scale)
                    left, right_weight = _locate_texel(
                        attributes, corners, weights, edges, levels, 0
                    )
                    row, lower_weight = _locate_texel(
                        attributes, corners, weights, edges, levels, 1
                    )
                    for channel in range(3):
                        upper, lower = texels[row, left, channel], texels[row + 1, left, channel]
                        upper += (texels[row, left + 1, channel] - upper) * right_weight
                        lower += (texels[row + 1, left + 1, channel] - lower) * right_weight
                        albedo = upper + (lower - upper) * lower_weight
                        gain = _interpolate_attribute(attributes, corners, weights, 2 + channel)
                        offset = _interpolate_attribute(attributes, corners, weights, 5 + channel)
                        color[channel] = albedo * gain + offset
                coverage = (1 - transparency[subrow, x]) / SAMPLE_COUNT
                alpha += coverage
                for channel in range(3):
                    total[channel] += color[channel] * coverage
            if alpha > 0:
                for channel in range(3):
                    band[y, x, channel] = total[channel] + band[y, x, channel] * (1 - alpha)
                band[y, x, 3] = alpha + band[y, x, 3] * (1 - alpha)


@compile_kernel
def _interpolate_attribute(
    attributes: FloatArray,
    corners: tuple[int, int, int],
    weights: tuple[float, float, float],
    column: int,
) -> float:
    return float(
        attributes[corners[0], column] * weights[0]
        + attributes[corners[1], column] * weights[1]
        + attributes[corners[2], column] * weights[2]
    )


@compile_kernel
def _locate_texel(
    attributes: FloatArray,
    corners: tuple[int, int, int],
    weights: tuple[float, float, float],
    edges: tuple[float, float, float, float],
    levels: IndexArray,
    axis: int,
) -> tuple[int, float]:
    """Return a texel's index along `axis` of the ripmap and the weight of its successor."""
    bx, by, cx, cy = edges
    b_rise = attributes[corners[1], axis] - attributes[corners[0], axis]
    c_rise = attributes[corners[2], axis] - attributes[corners[0], axis]
    tiles_per_pixel = max(abs(b_rise * cy - c_rise * by), abs(c_rise * bx - b_rise * cx))
    level, last_level = 0, levels.shape[1] - 1
    while level < last_level and tiles_per_pixel * levels[axis, level, 1] > MAX_TEXELS_PER_PIXEL:
        level += 1
    tiles = _interpolate_attribute(attributes, corners, weights, axis)
    position = (tiles - np.floor(tiles)) * levels[axis, level, 1] + 0.5
    return levels[axis, level, 0] + int(position), position - int(position)

"""A multisampling triangle rasterizer with a depth buffer and translucent layers."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.kernels import compile_kernel
from pleatwise.imaging.render.mesh import IndexArray
from pleatwise.imaging.render.texture import Ripmap

# A pixel has one sample on each of its subrows, in a rotated-grid pattern.
SAMPLE_OFFSETS = (0.375, 0.875, 0.125, 0.625)
SAMPLE_COUNT = len(SAMPLE_OFFSETS)
BAND_HEIGHT_PX = 16
MIN_TRIANGLE_AREA_PX = 1e-5
MAX_TEXELS_PER_PIXEL = 1.5
# Samples on triangles this close in index are adjacent on the surface, and share one color.
SHARED_COLOR_INDEX_RANGE = 3
GAIN_COLUMN = 2
OFFSET_COLUMN = 5
ATTRIBUTE_COUNT = 8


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
            if len(selection) > 0:
                _draw_band(mesh, mesh.triangles.take(selection, axis=0), top, nearness, band)
    return layer


def _find_row_ranges(mesh: ScreenMesh) -> tuple[FloatArray, FloatArray]:
    rows = np.ascontiguousarray(mesh.points[:, 1]).take(mesh.triangles.T)
    return rows.min(axis=0), rows.max(axis=0)


def _draw_band(
    mesh: ScreenMesh, triangles: IndexArray, top: int, nearness: FloatArray, band: FloatArray
) -> None:
    corners = mesh.points.take(triangles, axis=0)
    corners[..., 1] -= top
    indices = np.full(nearness.shape, -1, np.int32)
    transparency = np.ones_like(nearness)
    _rasterize_triangles(corners, nearness.copy(), nearness, indices, transparency)
    planes = np.empty((len(triangles), 3, ATTRIBUTE_COUNT), np.float32)
    tiles = np.empty((len(triangles), 2, 2), np.int32)
    _fit_planes(corners, triangles, mesh.attributes, mesh.texture.levels, planes, tiles)
    _shade_samples(corners, planes, tiles, mesh.texture.texels, indices, transparency, band)


# The kernels index with unsigned integers, for which Numba omits its check for negative indices.


@compile_kernel
def _rasterize_triangles(
    corners: FloatArray,
    occluder_nearness: FloatArray,
    nearness: FloatArray,
    indices: IndexArray,
    transparency: FloatArray,
) -> None:
    """Store each sample's nearest triangle and the product of its triangles' transparencies."""
    subrow_count, width = nearness.shape
    for index in range(len(corners)):
        a, b, c = 0, 1, 2
        if corners[index, a, 1] > corners[index, b, 1]:
            a, b = b, a
        if corners[index, b, 1] > corners[index, c, 1]:
            b, c = c, b
        if corners[index, a, 1] > corners[index, b, 1]:
            a, b = b, a
        ax, ay = np.float64(corners[index, a, 0]), corners[index, a, 1] * SAMPLE_COUNT - 0.5
        bx, by = np.float64(corners[index, b, 0]), corners[index, b, 1] * SAMPLE_COUNT - 0.5
        cx, cy = np.float64(corners[index, c, 0]), corners[index, c, 1] * SAMPLE_COUNT - 0.5
        area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay)
        if abs(area) < MIN_TRIANGLE_AREA_PX or max(ax, bx, cx) < 0 or min(ax, bx, cx) > width:
            continue
        a_nearness = corners[index, a, 2]
        b_rise, c_rise = corners[index, b, 2] - a_nearness, corners[index, c, 2] - a_nearness
        x_slope = (b_rise * (cy - ay) - c_rise * (by - ay)) / area
        y_slope = (c_rise * (bx - ax) - b_rise * (cx - ax)) / area
        ab_step, bc_step = (bx - ax) / (by - ay), (cx - bx) / (cy - by)
        ac_step = (cx - ax) / (cy - ay)
        factor = np.float32(
            (corners[index, 0, 3] + corners[index, 1, 3] + corners[index, 2, 3]) / 3
        )
        for subrow in range(max(math.ceil(ay), 0), min(math.ceil(cy), subrow_count)):
            # Both triangles of an edge evaluate it from its upper vertex, so no gap opens.
            long_x = ax + (subrow - ay) * ac_step
            short_x = ax + (subrow - ay) * ab_step if subrow < by else bx + (subrow - by) * bc_step
            offset = SAMPLE_OFFSETS[subrow % SAMPLE_COUNT]
            x = max(math.ceil(min(long_x, short_x) - offset), 0)
            end = min(math.ceil(max(long_x, short_x) - offset), width)
            value = a_nearness + (subrow - ay) * y_slope + (x + offset - ax) * x_slope
            while x < end:
                sample = np.uint32(subrow), np.uint32(x)
                if value > occluder_nearness[sample]:
                    transparency[sample] *= factor
                if value > nearness[sample]:
                    nearness[sample] = value
                    indices[sample] = index
                value += x_slope
                x += 1


@compile_kernel
def _fit_planes(
    corners: FloatArray,
    triangles: IndexArray,
    attributes: FloatArray,
    levels: IndexArray,
    planes: FloatArray,
    tiles: IndexArray,
) -> None:
    """Store each attribute's value at the first corner and its x and y slopes in `planes`.

    `tiles` receives the entries of `levels` whose texels best match a pixel's footprint.
    """
    for index in range(len(triangles)):
        a, b, c = triangles[index, 0], triangles[index, 1], triangles[index, 2]
        ax, ay = corners[index, 0, 0], corners[index, 0, 1]
        bx, by = corners[index, 1, 0] - ax, corners[index, 1, 1] - ay
        cx, cy = corners[index, 2, 0] - ax, corners[index, 2, 1] - ay
        area = bx * cy - cx * by
        scale = 1 / area if abs(area) > MIN_TRIANGLE_AREA_PX else 0.0
        for column in range(ATTRIBUTE_COUNT):
            value = attributes[a, column]
            b_rise, c_rise = attributes[b, column] - value, attributes[c, column] - value
            planes[index, 0, column] = value
            planes[index, 1, column] = (b_rise * cy - c_rise * by) * scale
            planes[index, 2, column] = (c_rise * bx - b_rise * cx) * scale
        for axis in range(2):
            tiles_per_pixel = max(abs(planes[index, 1, axis]), abs(planes[index, 2, axis]))
            for level in range(levels.shape[1]):
                tiles[index, axis, 0] = levels[axis, level, 0]
                tiles[index, axis, 1] = levels[axis, level, 1]
                if tiles_per_pixel * levels[axis, level, 1] <= MAX_TEXELS_PER_PIXEL:
                    break


@compile_kernel
def _shade_samples(
    corners: FloatArray,
    planes: FloatArray,
    tiles: IndexArray,
    texels: FloatArray,
    indices: IndexArray,
    transparency: FloatArray,
    band: FloatArray,
) -> None:
    """Texture the samples of `_rasterize_triangles` and blend their mean over `band`."""
    one, half, share = np.float32(1), np.float32(0.5), np.float32(1 / SAMPLE_COUNT)
    triangle, dx, dy = np.uint32(0), one, one

    def evaluate_plane(column: int) -> Any:
        x_change, y_change = planes[triangle, 1, column] * dx, planes[triangle, 2, column] * dy
        return planes[triangle, 0, column] + x_change + y_change

    def locate_texels(axis: int) -> tuple[Any, Any, Any]:
        coordinate = evaluate_plane(axis)
        position = (coordinate - np.floor(coordinate)) * np.float32(tiles[triangle, axis, 1]) + half
        first = tiles[triangle, axis, 0] + np.int32(position)
        return np.uint32(first), np.uint32(first + 1), position - np.floor(position)

    def shade_channel(
        channel: int, columns: tuple[Any, Any, Any], rows: tuple[Any, Any, Any]
    ) -> Any:
        upper, lower = texels[rows[0], columns[0], channel], texels[rows[1], columns[0], channel]
        upper += (texels[rows[0], columns[1], channel] - upper) * columns[2]
        lower += (texels[rows[1], columns[1], channel] - lower) * columns[2]
        albedo = upper + (lower - upper) * rows[2]
        return albedo * evaluate_plane(GAIN_COLUMN + channel) + evaluate_plane(
            OFFSET_COLUMN + channel
        )

    for y in range(band.shape[0]):
        for x in range(band.shape[1]):
            red = green = blue = alpha = np.float32(0)
            pixel_red = pixel_green = pixel_blue = np.float32(0)
            shaded_index = -1 - SHARED_COLOR_INDEX_RANGE
            for sample in range(SAMPLE_COUNT):
                subrow = np.uint32(y * SAMPLE_COUNT + sample)
                index = indices[subrow, x]
                if index < 0:
                    continue
                if abs(index - shaded_index) > SHARED_COLOR_INDEX_RANGE:
                    shaded_index, triangle = index, np.uint32(index)
                    dx = np.float32(x + SAMPLE_OFFSETS[sample]) - corners[triangle, 0, 0]
                    dy = (np.float32(subrow) + half) * share - corners[triangle, 0, 1]
                    columns, rows = locate_texels(0), locate_texels(1)
                    red = shade_channel(0, columns, rows)
                    green = shade_channel(1, columns, rows)
                    blue = shade_channel(2, columns, rows)
                coverage = share * (one - transparency[subrow, x])
                pixel_red += red * coverage
                pixel_green += green * coverage
                pixel_blue += blue * coverage
                alpha += coverage
            if alpha > 0:
                band[y, x, 0] = pixel_red + band[y, x, 0] * (one - alpha)
                band[y, x, 1] = pixel_green + band[y, x, 1] * (one - alpha)
                band[y, x, 2] = pixel_blue + band[y, x, 2] * (one - alpha)
                band[y, x, 3] = alpha + band[y, x, 3] * (one - alpha)

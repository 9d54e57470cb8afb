"""A reduced copy of the photo with its masks, and the view of it straight onto one wall."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage
from pleatwise.imaging.color import compute_luminance, decode_srgb
from pleatwise.imaging.render.camera_response import CameraResponse, measure_camera_response
from pleatwise.imaging.render.curves import smooth_step
from pleatwise.imaging.render.projection import (
    NEAR_DEPTH_M,
    PlaneGrid,
    create_plane_grid,
    measure_pixel_density,
    sample_image,
)
from pleatwise.imaging.scene.description import Scene, SurfaceClass
from pleatwise.imaging.scene.wall import Wall, WindowBounds

THUMBNAIL_SIZE_PX = 1024
COLOR_SAMPLE_STRIDE = 6
WALL_MARGIN_M = 1.0
# The floor in front of the wall, where hems rest, projects to heights below 0.
FLOOR_MARGIN_M = 0.3
WINDOW_GLARE_WIDTH_M = 0.05
MIN_TEXEL_COUNT = 20
BARE_WALL_CLASSES = (SurfaceClass.WALL, SurfaceClass.CEILING)
MAX_CORNER_OVERSHOOT = 50


@dataclass(frozen=True, eq=False)
class Room:
    """A thumbnail of the photo in linear light, and masks from 0 to 1 at any resolution.

    `curtain_marks` is 1 where the user marked an old curtain, and -1 where they ruled one out.
    """

    size: tuple[int, int]
    colors: FloatArray
    foreground: FloatArray
    curtain: FloatArray
    curtain_marks: FloatArray
    bare_wall: FloatArray
    floor: FloatArray
    response: CameraResponse


@dataclass(frozen=True, eq=False)
class Elevation:
    """A `Room` resampled onto `grid`. `visibility` is 0 outside the photo and behind furniture."""

    grid: PlaneGrid
    colors: FloatArray
    foreground: FloatArray
    curtain: FloatArray
    curtain_marks: FloatArray
    bare_wall: FloatArray
    floor: FloatArray
    visibility: FloatArray

    def draw_rectangles(self, rectangles: Sequence[WindowBounds], margin: float = 0) -> FloatArray:
        """Return a map that is 1 inside `rectangles`, grown by `margin` meters."""
        x, y, ramp = self.grid.x, self.grid.y, self.grid.texel_size / 2
        result = np.zeros(self.grid.shape, np.float32)
        for bounds in rectangles:
            across = smooth_step(
                -ramp, ramp, np.minimum(x - bounds.left, bounds.right - x) + margin
            )
            upward = smooth_step(
                -ramp, ramp, np.minimum(y - bounds.bottom, bounds.top - y) + margin
            )
            np.maximum(result, across * upward, out=result)
        return result

    def average_tint(self, weights: FloatArray) -> FloatArray:
        """Return the weighted mean of `colors`, scaled to a luminance of 1."""
        total = weights.ravel() @ self.colors.reshape(-1, 3) + 0.01 * weights.sum() + 1e-3
        return np.asarray(total / compute_luminance(total), np.float32)


def compute_percentile(
    values: FloatArray, mask: FloatArray, percentile: float, default: float
) -> float:
    """Return a percentile of `values` inside `mask`, or `default` if the mask is nearly empty."""
    selected = values[mask > 0.5]
    if len(selected) < MIN_TEXEL_COUNT:
        return default
    return float(np.percentile(selected, percentile))


def measure_room(photo: RgbImage, scene: Scene) -> Room:
    factor = max(round(max(scene.size) / THUMBNAIL_SIZE_PX), 1)
    size = tuple(max(extent // factor, 1) for extent in scene.size)
    colors = decode_srgb(np.asarray(cv2.resize(photo, size), np.uint8))

    def reduce_mask(mask: Mask) -> FloatArray:
        return cv2.resize(mask, size).astype(np.float32) / 255

    foreground, curtain = reduce_mask(scene.foreground), reduce_mask(scene.curtain)
    marks: FloatArray = np.zeros((1, 1), np.float32)
    if scene.curtain_marks is not None:
        marks = reduce_mask(scene.curtain_marks.removed) - reduce_mask(
            scene.curtain_marks.protected
        )
    bare_wall = np.isin(scene.class_map, BARE_WALL_CLASSES).astype(np.float32)
    floor = (scene.class_map == SurfaceClass.FLOOR).astype(np.float32)
    is_window = np.zeros(size[::-1], np.uint8)
    for window in scene.windows:
        corners = np.clip(window.corners, -MAX_CORNER_OVERSHOOT, MAX_CORNER_OVERSHOOT) * size
        cv2.fillPoly(is_window, [corners.astype(np.int32)], (1,))
    samples = np.s_[::COLOR_SAMPLE_STRIDE, ::COLOR_SAMPLE_STRIDE]
    response = measure_camera_response(photo, colors[samples][is_window[samples] == 0])
    return Room(scene.size, colors, foreground, curtain, marks, bare_wall, floor, response)


def create_elevation(room: Room, wall: Wall) -> Elevation:
    left = min(window.left for window in wall.windows) - WALL_MARGIN_M
    right = max(window.right for window in wall.windows) + WALL_MARGIN_M
    top = max(window.top for window in wall.windows) + WALL_MARGIN_M
    grid = create_plane_grid(
        wall.projection[:, [0, 1, 3]],
        (left, right),
        (-FLOOR_MARGIN_M, top),
        measure_pixel_density(wall),
    )
    x, y, depth = grid.projected_texels
    x, y = x / room.size[0], y / room.size[1]
    is_in_photo = (depth > NEAR_DEPTH_M) & (np.minimum(x, y) > 0) & (np.maximum(x, y) < 1)
    x, y = np.clip(x, 0, 1), np.clip(y, 0, 1)

    def sample_map(image: FloatArray) -> FloatArray:
        return sample_image(image, x * image.shape[1] - 0.5, y * image.shape[0] - 0.5)

    foreground = sample_map(room.foreground)
    return Elevation(
        grid=grid,
        colors=sample_map(room.colors),
        foreground=foreground,
        curtain=sample_map(room.curtain),
        curtain_marks=is_in_photo * sample_map(room.curtain_marks),
        bare_wall=sample_map(room.bare_wall),
        floor=sample_map(room.floor),
        visibility=is_in_photo * (1 - foreground),
    )

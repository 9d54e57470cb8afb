"""A reduced copy of the photo with its masks, and the view of it straight onto one wall."""

from dataclasses import dataclass

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.color import decode_srgb
from pleatwise.imaging.render.camera_response import CameraResponse, measure_camera_response
from pleatwise.imaging.render.curves import smooth_step
from pleatwise.imaging.render.projection import NEAR_DEPTH_M, PlaneGrid, create_plane_grid
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.scene.wall import Wall, WindowBounds

THUMBNAIL_SIZE_PX = 512
COLOR_SAMPLE_STRIDE = 3
WALL_MARGIN_M = 0.9
MAX_CORNER_OVERSHOOT = 50


@dataclass(frozen=True, eq=False)
class Room:
    """Thumbnails of the photo in linear light and of its foreground, from 0 to 1."""

    size: tuple[int, int]
    colors: FloatArray
    foreground: FloatArray
    response: CameraResponse


@dataclass(frozen=True, eq=False)
class Elevation:
    """The photo resampled onto `grid`. `visibility` is 0 outside the photo and behind furniture."""

    grid: PlaneGrid
    colors: FloatArray
    foreground: FloatArray
    visibility: FloatArray

    def draw_rectangle(self, bounds: WindowBounds, margin: float = 0.0) -> FloatArray:
        """Return a map that is 1 inside `bounds`, grown by `margin` meters."""
        x, y, ramp = self.grid.x, self.grid.y, self.grid.texel_size / 2
        across = np.minimum(x - bounds.left, bounds.right - x) + margin
        upward = np.minimum(y - bounds.bottom, bounds.top - y) + margin
        return smooth_step(-ramp, ramp, across) * smooth_step(-ramp, ramp, upward)


def measure_room(photo: RgbImage, scene: Scene) -> Room:
    scale = min(THUMBNAIL_SIZE_PX / max(scene.size), 1.0)
    size = tuple(max(round(extent * scale), 1) for extent in scene.size)
    colors = decode_srgb(
        np.asarray(cv2.resize(photo, size, interpolation=cv2.INTER_AREA), np.uint8)
    )
    foreground = cv2.resize(scene.foreground, size).astype(np.float32) / 255
    is_window = np.zeros(size[::-1], np.uint8)
    for window in scene.windows:
        corners = np.clip(window.corners, -MAX_CORNER_OVERSHOOT, MAX_CORNER_OVERSHOOT) * size
        cv2.fillPoly(is_window, [corners.astype(np.int32)], (1,))
    samples = np.s_[::COLOR_SAMPLE_STRIDE, ::COLOR_SAMPLE_STRIDE]
    response = measure_camera_response(photo, colors[samples][is_window[samples] == 0])
    return Room(scene.size, colors, foreground, response)


def create_elevation(room: Room, wall: Wall) -> Elevation:
    left = min(window.left for window in wall.windows) - WALL_MARGIN_M
    right = max(window.right for window in wall.windows) + WALL_MARGIN_M
    top = max(window.top for window in wall.windows) + WALL_MARGIN_M
    grid = create_plane_grid(wall.projection[:, [0, 1, 3]], (left, right), (0.0, top))
    x, y, depth = grid.project_texels()
    x, y = x / room.size[0], y / room.size[1]
    is_in_photo = (depth > NEAR_DEPTH_M) & (np.minimum(x, y) > 0) & (np.maximum(x, y) < 1)
    height, width = room.foreground.shape
    columns, rows = np.clip(x, 0, 1) * width - 0.5, np.clip(y, 0, 1) * height - 0.5
    colors, foreground = (
        np.asarray(
            cv2.remap(image, columns, rows, cv2.INTER_LINEAR, None, cv2.BORDER_REPLICATE),
            np.float32,
        )
        for image in (room.colors, room.foreground)
    )
    return Elevation(grid, colors, foreground, is_in_photo * (1 - foreground))

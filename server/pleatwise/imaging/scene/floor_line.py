"""Where the main window's wall meets the floor, in the photo."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.scene.description import Point, Scene
from pleatwise.imaging.scene.layout import locate_walls

SIDE_EXTENSION_M = 1.2
MIN_DEPTH_M = 0.3
SAMPLE_COUNT = 32


@dataclass(frozen=True)
class FloorLine:
    """A segment below the windows, from left to right; it may lie outside the photo.

    `vanishing_point` is the homogeneous (x, y, w) at which the wall's level lines meet.
    """

    start: Point
    end: Point
    vanishing_point: tuple[float, float, float]


def find_floor_line(scene: Scene) -> FloorLine | None:
    """Return None if `scene` has no window, or if the line is behind the camera."""
    if not scene.windows:
        return None
    wall = locate_walls(scene)[0]
    projection = wall.projection / np.array([*scene.size, 1])[:, None]
    left = max(wall.windows[0].left - SIDE_EXTENSION_M, wall.left_limit)
    right = min(max(window.right for window in wall.windows) + SIDE_EXTENSION_M, wall.right_limit)
    across, origin = projection[:, 0], projection[:, 3]
    samples = np.linspace(left, right, SAMPLE_COUNT)[:, None] * across + origin
    samples = samples[samples[:, 2] > MIN_DEPTH_M]
    if len(samples) < 2:
        return None
    start, end = (samples[[0, -1], :2] / samples[[0, -1], 2:]).tolist()
    return FloorLine(tuple(start), tuple(end), tuple(across.tolist()))

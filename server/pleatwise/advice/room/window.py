"""Measures the main window and what stands below it."""

import numpy as np

from pleatwise.advice.room.profile import WindowProfile
from pleatwise.imaging.scene.camera import transform_points
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.scene.layout import locate_walls
from pleatwise.imaging.scene.wall import Wall, WindowBounds

FRAME_MARGIN = 0.01
INSPECTED_DEPTH_M = (0.08, 0.45)
MIN_VISIBLE_SHARE = 0.3


def measure_window(scene: Scene) -> WindowProfile | None:
    if not scene.windows:
        return None
    wall = locate_walls(scene)[0]
    window = max(wall.windows, key=lambda item: (item.right - item.left) * (item.top - item.bottom))
    corners = np.array(scene.windows[0].corners)
    return WindowProfile(
        width=window.right - window.left,
        height=window.top - window.bottom,
        sill_height=window.bottom,
        side_clearance=min(window.left - wall.left_limit, wall.right_limit - window.right),
        obstruction=_measure_obstruction(scene, wall, window),
        is_whole=bool(((corners > FRAME_MARGIN) & (corners < 1 - FRAME_MARGIN)).all()),
    )


def _measure_obstruction(scene: Scene, wall: Wall, window: WindowBounds) -> float | None:
    x = np.linspace(window.left, window.right, 24)
    y = np.maximum(window.bottom - np.linspace(*INSPECTED_DEPTH_M, 8), 0)
    positions = np.stack(np.meshgrid(x, y), axis=-1)
    pixels = transform_points(wall.projection[:, [0, 1, 3]], positions)
    is_visible = ((pixels >= 0) & (pixels < scene.size)).all(axis=-1)
    if is_visible.mean() < MIN_VISIBLE_SHARE:
        return None
    columns, rows = pixels[is_visible].astype(np.intp).T
    return float(scene.foreground[rows, columns].mean() / 255)

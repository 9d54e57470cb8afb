"""Recovers metric walls from a scene's window corners."""

import cv2
import numpy as np

from pleatwise.imaging.scene.description import Scene, Window
from pleatwise.imaging.scene.wall import Wall, WindowBounds


def locate_walls(scene: Scene) -> list[Wall]:
    """Return the walls that hold `scene.windows`; the main window's wall comes first."""
    return [_locate_wall(scene, window) for window in scene.windows]


def _locate_wall(scene: Scene, window: Window) -> Wall:
    width, height = scene.size
    focal = scene.focal_length * max(width, height)
    intrinsics = np.array([[focal, 0, width / 2], [0, focal, height / 2], [0, 0, 1]])
    square = np.array([[0, 1], [1, 1], [1, 0], [0, 0]], np.float32)
    corners = (np.array(window.corners) * scene.size).astype(np.float32)
    across, up, origin = (np.linalg.inv(intrinsics) @ cv2.getPerspectiveTransform(square, corners)).T
    bottom, top = 0.85, 2.1
    scale = (top - bottom) / np.linalg.norm(up)
    right = float(np.linalg.norm(across) * scale)
    across, up = across / np.linalg.norm(across), up / np.linalg.norm(up)
    pose = np.column_stack([across, up, np.cross(across, up), origin * scale - up * bottom])
    return Wall(intrinsics @ pose, (WindowBounds(0, right, bottom, top),))

"""What hides a treatment: the scene's foreground, and the floor in front of that foreground."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import Mask
from pleatwise.imaging.scene.description import Scene, SurfaceClass


def find_occluders(scene: Scene) -> Mask:
    """Return `scene.foreground`, extended down over the floor.

    Floor that is seen just below furniture is nearer than the wall, so no hem can rest on it,
    even where the estimated floor line says so.
    """
    is_floor = scene.class_map == SurfaceClass.FLOOR
    if not is_floor.any():
        return scene.foreground
    foreground = cv2.resize(scene.foreground, is_floor.shape[::-1])
    is_furniture = cv2.dilate(foreground, np.ones((3, 1), np.uint8)) > 127
    rows = np.arange(len(is_floor))[:, None]
    nearest_object_rows = np.maximum.accumulate(np.where(is_floor & ~is_furniture, 0, rows))
    is_below_furniture = is_floor & np.take_along_axis(is_furniture, nearest_object_rows, axis=0)
    # One row of overlap leaves no gap under the foreground's soft edge.
    floor = cv2.dilate(is_below_furniture.astype(np.uint8) * 255, np.ones((3, 1), np.uint8))
    return np.asarray(np.maximum(scene.foreground, cv2.resize(floor, scene.size)), np.uint8)

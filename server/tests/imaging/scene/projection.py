"""A known camera in a known room: x right, y up, z from the window wall into the room."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from scipy.spatial.transform import Rotation

from pleatwise.imaging.scene.camera import Camera
from pleatwise.imaging.scene.description import SurfaceClass, create_plain_scene, create_quad

SIZE = (1024, 768)


@dataclass
class Viewpoint:
    yaw: float = 0.0
    pitch: float = 0.0
    roll: float = 0.0
    focal_length: float = 0.68
    position: tuple = (0.0, 1.35, 4.0)

    @property
    def rotation(self):
        to_world = Rotation.from_euler("YXZ", [self.yaw, self.pitch, self.roll], degrees=True)
        return np.diag([1, -1, -1]) @ to_world.as_matrix().T

    @property
    def camera(self):
        return Camera(self.focal_length, 0.0, tuple(self.rotation[:, 1]))

    def project_points(self, points):
        matrix = self.camera.get_pixel_matrix(SIZE) @ self.rotation
        projected = (np.array(points) - self.position) @ matrix.T
        return projected[:, :2] / projected[:, 2:]

    def project_window(self, left, right, bottom=0.85, top=2.15):
        corners = [(left, top, 0), (right, top, 0), (right, bottom, 0), (left, bottom, 0)]
        return create_quad(self.project_points(corners) / SIZE)

    def create_scene(self, *quads, ceiling_height=None):
        """Return a scene that shows the floor, and the ceiling if its height is given."""
        class_map = np.full(SIZE[::-1], SurfaceClass.WALL, np.uint8)
        for surface, y in [(SurfaceClass.FLOOR, 0), (SurfaceClass.CEILING, ceiling_height)]:
            if y is not None:
                outline = self.project_points([(-3, y, 0), (3, y, 0), (3, y, 1), (-3, y, 1)])
                cv2.fillPoly(class_map, [np.int32(outline)], int(surface))
        return replace(create_plain_scene(*SIZE, quads), camera=self.camera, class_map=class_map)


def project_onto_photo(wall, x, y):
    point = wall.projection @ [x, y, 0, 1]
    return point[:2] / point[2]

"""Random handheld and tripod viewpoints."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.transform import Rotation

from pleatwise.imaging.arrays import FloatArray
from training.rooms.room import Room
from training.sampler import Sampler

ASPECT_RATIOS = [4 / 3, 4 / 3, 3 / 2, 3 / 2, 1, 3 / 4, 3 / 4]


@dataclass(frozen=True, eq=False)
class Camera:
    """Looks along its local -z. `focal_length` is a fraction of the long side."""

    position: FloatArray
    rotation: FloatArray
    focal_length: float
    aspect_ratio: float

    def get_size(self, pixel_count: int) -> tuple[int, int]:
        height = (pixel_count / self.aspect_ratio) ** 0.5
        return round(height * self.aspect_ratio), round(height)

    def create_rays(self, size: tuple[int, int]) -> FloatArray:
        """Return the unit ray of each pixel of an image of `size`, in row order."""
        width, height = size
        x, y = np.meshgrid(np.arange(width) + 0.5 - width / 2, height / 2 - 0.5 - np.arange(height))
        rays = np.stack([x, y, np.full_like(x, -self.focal_length * max(size))], axis=-1)
        rays = rays.reshape(-1, 3) @ self.rotation.T
        return np.asarray(rays / np.linalg.norm(rays, axis=1, keepdims=True), np.float32)


def draw_camera(sampler: Sampler, room: Room) -> Camera:
    width, _, depth = room.size
    target = np.array([width * sampler.random(), 1.3, 0])
    if len(room.window_corners) and sampler.draw_boolean(0.85):
        target = sampler.choice(list(room.window_corners[:2])).mean(axis=0)
    distance = (
        sampler.uniform(1.4, 2.6)
        if sampler.draw_boolean(0.25)
        else sampler.uniform(2.6, depth - 0.2)
    )
    x = width * sampler.uniform(0.08, 0.92)
    yaw_spread = 0.2
    if sampler.draw_boolean(0.25):
        x, yaw_spread = np.clip(target[0] + sampler.gauss(0, 0.15), 0.3, width - 0.3), 0.04
    position = np.array([x, sampler.uniform(1.0, 1.7), distance])
    offset = target - position
    yaw = np.arctan2(-offset[0], -offset[2]) + sampler.gauss(0, yaw_spread)
    pitch, roll = sampler.gauss(-0.02, 0.03), 0.0
    if sampler.draw_boolean(0.55):
        pitch, roll = (
            sampler.gauss(0.08 if distance < 2.6 else -0.08, 0.09),
            sampler.gauss(0, 0.025),
        )
    rotation = Rotation.from_euler("YXZ", [yaw, pitch, roll]).as_matrix()
    return Camera(
        position, rotation, sampler.draw_log_uniform(0.45, 1.05), sampler.choice(ASPECT_RATIOS)
    )

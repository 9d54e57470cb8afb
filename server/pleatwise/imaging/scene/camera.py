"""A pinhole camera in normalized image coordinates.

Normalized coordinates have their origin at the photo's center, y down, and the long side as unit.
Camera space has x to the right, y down and z forward.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.vectors import normalize_rows

DEFAULT_FOCAL_LENGTH = 0.68


@dataclass(frozen=True)
class Camera:
    """`center_y` is the principal point's y, nonzero in cropped or straightened photos.

    `up` is the unit vector against gravity, or None if the photo gave no evidence of it.
    """

    focal_length: float = DEFAULT_FOCAL_LENGTH
    center_y: float = 0.0
    up: tuple[float, float, float] | None = None

    @property
    def intrinsics(self) -> FloatArray:
        focal = self.focal_length
        return np.array([[focal, 0, 0], [0, focal, self.center_y], [0, 0, 1]])

    def get_pixel_matrix(self, size: tuple[int, int]) -> FloatArray:
        """Return the matrix from camera space to the pixels of a photo of `size`."""
        scale = max(size)
        to_pixels = np.array([[scale, 0, size[0] / 2], [0, scale, size[1] / 2], [0, 0, 1]])
        return np.asarray(to_pixels @ self.intrinsics)

    def get_level_axes(self) -> FloatArray:
        """Return the rows right, up and forward of the frame that is level with the floor."""
        x, y, z = self.up or (0.0, -1.0, 0.0)
        return normalize_rows(np.array([[-y, x, 0], [x, y, z], [-x * z, -y * z, x * x + y * y]]))

    def get_wall_directions(self, angles: FloatArray) -> FloatArray:
        """Return each wall's horizontal axis; 0 faces the camera, positive recedes to the right."""
        right, _, forward = self.get_level_axes()
        return np.asarray(np.cos(angles)[..., None] * right + np.sin(angles)[..., None] * forward)


def to_homogeneous(points: ArrayLike) -> FloatArray:
    array = np.asarray(points, np.float64)
    return np.concatenate([array, np.ones((*array.shape[:-1], 1))], axis=-1)


def transform_points(homography: FloatArray, points: ArrayLike) -> FloatArray:
    """Apply `homography` to `points`; a point that maps behind the camera becomes NaN."""
    mapped = to_homogeneous(points) @ homography.T
    return mapped[..., :2] / np.where(mapped[..., 2:] > 1e-6, mapped[..., 2:], np.nan)


def create_plane_matrix(pixel_matrix: FloatArray, across: FloatArray, up: FloatArray) -> FloatArray:
    """Return the homography to pixels from the plane with these axes at distance 1.

    The plane's origin is its point nearest to the camera.
    """
    return pixel_matrix @ np.column_stack([across, up, normalize_rows(np.cross(up, across))])

"""Mappings between wall coordinates, raster maps on a plane, and the photo's pixels."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.wall import Wall

NEAR_DEPTH_M = 0.05
MIN_TEXEL_SIZE_M = 0.008
MAX_COARSE_TEXEL_SIZE_M = 0.025
PIXELS_PER_TEXEL = 3
MAX_TEXEL_COUNT = 80_000
# OpenCV puts a pixel's center at (0, 0); `Wall.projection` puts it at (0.5, 0.5).
TO_OPENCV_PIXELS = np.array([[1, 0, -0.5], [0, 1, -0.5], [0, 0, 1]])


@dataclass(frozen=True)
class Region:
    """A rectangle of the photo's pixels."""

    left: int
    top: int
    width: int
    height: int

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.top + self.height), slice(self.left, self.left + self.width)


def project_points(projection: FloatArray, positions: FloatArray) -> FloatArray:
    """Return pixel x, pixel y and depth of `positions`, which has the shape (3, count)."""
    matrix = projection.astype(np.float32)
    projected: FloatArray = matrix[:, :3] @ positions + matrix[:, 3:]
    projected[:2] /= np.maximum(projected[2], NEAR_DEPTH_M / 2)
    return projected


def find_region(points: FloatArray, width: int, height: int) -> Region | None:
    """Return the part of a photo that bounds the result of `project_points`, if there is one."""
    pixels = points[:2].compress(points[2] > NEAR_DEPTH_M, axis=1)
    if pixels.size == 0:
        return None
    left, top = np.clip(np.floor(pixels.min(axis=1)), 0, [width, height]).astype(int).tolist()
    right, bottom = np.clip(np.ceil(pixels.max(axis=1)), 0, [width, height]).astype(int).tolist()
    return Region(left, top, right - left, bottom - top) if right > left and bottom > top else None


def measure_pixel_density(wall: Wall) -> float:
    """Return the most pixels that a vertical meter spans at any window of `wall`."""
    points = [
        (x, (window.bottom + window.top) / 2, 0, 1)
        for window in wall.windows
        for x in (window.left, window.right)
    ]
    projected = np.array(points) @ wall.projection.T
    depths, upward = np.maximum(projected[:, 2:], 4 * NEAR_DEPTH_M), wall.projection[:, 1]
    slopes = (upward[:2] - projected[:, :2] / depths * upward[2]) / depths
    return max(float(np.linalg.norm(slopes, axis=1).max()), 1.0)


@dataclass(frozen=True, eq=False)
class PlaneGrid:
    """Square texels on a plane. Column indices grow with `x` and row indices with `y`."""

    homography: FloatArray
    x: FloatArray
    y: FloatArray
    texel_size: float

    @property
    def shape(self) -> tuple[int, int]:
        return self.y.size, self.x.size

    @cached_property
    def projected_texels(self) -> FloatArray:
        """The pixel x, pixel y and depth of every texel, in the shape (3, rows, columns)."""
        x, y = np.broadcast_arrays(self.x, self.y)
        positions = np.stack([x.ravel(), y.ravel(), np.zeros_like(x.ravel())])
        projection = np.insert(self.homography, 2, 0, axis=1)
        return project_points(projection, positions).reshape(3, *self.shape)

    def sample_map(self, values: FloatArray, x: FloatArray, y: FloatArray) -> FloatArray:
        """Return the map `values` at the plane coordinates (`x`, `y`)."""
        columns, rows = (x - self.x.min()) / self.texel_size, (y - self.y.min()) / self.texel_size
        return sample_image(values, columns, rows)

    def blur_map(self, values: FloatArray, sigma_m: float) -> FloatArray:
        return blur_image(values, sigma_m / self.texel_size)

    def warp_map(self, values: FloatArray, region: Region) -> FloatArray:
        """Return the map `values` as the photo sees it in `region`, 0 elsewhere."""
        size = self.texel_size
        to_plane = np.array([[size, 0, self.x.min()], [0, size, self.y.min()], [0, 0, 1]])
        to_region = np.array([[1, 0, -region.left], [0, 1, -region.top], [0, 0, 1]])
        matrix = TO_OPENCV_PIXELS @ to_region @ self.homography @ to_plane
        visible = values.astype(np.float32)
        visible[self.projected_texels[2] <= NEAR_DEPTH_M] = 0
        warped = cv2.warpPerspective(visible, matrix, (region.width, region.height))
        return np.asarray(warped, np.float32)


def create_plane_grid(
    homography: FloatArray,
    x_range: tuple[float, float],
    y_range: tuple[float, float],
    pixels_per_meter: float,
) -> PlaneGrid:
    area = (x_range[1] - x_range[0]) * (y_range[1] - y_range[0])
    texel_size = max(
        MIN_TEXEL_SIZE_M,
        min(PIXELS_PER_TEXEL / pixels_per_meter, MAX_COARSE_TEXEL_SIZE_M),
        float(np.sqrt(area / MAX_TEXEL_COUNT)),
    )
    x, y = (
        np.arange(start, end + texel_size, texel_size).astype(np.float32)
        for start, end in (x_range, y_range)
    )
    return PlaneGrid(homography, x[None, :], y[:, None], texel_size)


def sample_image(image: FloatArray, columns: FloatArray, rows: FloatArray) -> FloatArray:
    samples = cv2.remap(image, columns, rows, cv2.INTER_LINEAR, None, cv2.BORDER_REPLICATE)
    return np.asarray(samples, np.float32)


def blur_image(image: FloatArray, sigma_px: float) -> FloatArray:
    """Return a Gaussian blur; a wide one is computed at a reduced resolution."""
    height, width = image.shape[:2]
    factor = max(1, int(sigma_px / 3))
    small_size = (max(width // factor, 1), max(height // factor, 1))
    small = cv2.resize(image, small_size, interpolation=cv2.INTER_AREA)
    small = cv2.GaussianBlur(small, (0, 0), sigma_px / factor, borderType=cv2.BORDER_REPLICATE)
    return np.asarray(cv2.resize(small, (width, height)), np.float32)

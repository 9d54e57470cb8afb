"""Recovers the orientation of each window's wall and groups the windows that share one."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.camera import (
    create_plane_matrix,
    to_homogeneous,
    transform_points,
)
from pleatwise.imaging.scene.description import Scene, Window
from pleatwise.imaging.scene.vectors import normalize_rows
from pleatwise.imaging.scene.wall import WindowBounds

GRAVITY_WEIGHT = 4.0
"""The squared ratio of a corner's error to the error of the camera's up vector, in radians."""
HORIZON_TRUST = 0.15
"""The horizon depends on the focal length and principal point, so it is less certain."""
MAX_SHARED_WALL_ANGLE = np.radians(16)
MAX_SHARED_HEAD_OFFSET = 0.25
"""Windows of one wall have tops within this share of their height."""


@dataclass(frozen=True, eq=False)
class WindowPlane:
    """A wall at distance 1, with the origin at its point nearest the camera.

    `windows` are the bounds of `sources` on the plane.
    """

    across: FloatArray
    up: FloatArray
    to_pixels: FloatArray
    windows: list[WindowBounds]
    sources: list[Window]

    @property
    def measured_scale(self) -> float | None:
        """Meters per plane unit, from the first window whose real width is known."""
        for source, bounds in zip(self.sources, self.windows, strict=True):
            if source.width_m is not None:
                return source.width_m / (bounds.right - bounds.left)
        return None


def find_planes(scene: Scene) -> list[WindowPlane]:
    """Return one plane per wall; each plane's first window is the one that defined it."""
    planes: list[WindowPlane] = []
    for window in scene.windows:
        own_plane = _fit_plane(scene, window)
        for plane in planes:
            bounds = _measure_bounds(scene, window, plane.to_pixels)
            reference = plane.windows[0]
            is_parallel = plane.across @ own_plane.across > np.cos(MAX_SHARED_WALL_ANGLE)
            is_level = abs(bounds.top - reference.top) < MAX_SHARED_HEAD_OFFSET * (
                reference.top - reference.bottom
            )
            if is_parallel and is_level:
                plane.windows.append(bounds)
                plane.sources.append(window)
                break
        else:
            planes.append(own_plane)
    return planes


def _fit_plane(scene: Scene, window: Window) -> WindowPlane:
    """Take the axes from the window's edges, held to the camera's up vector if that is known.

    Imprecise corners then move the window's edges instead of tilting the cloth.
    """
    pixel_matrix = scene.camera.get_pixel_matrix(scene.size)
    corners = to_homogeneous(np.array(window.corners) * scene.size)
    rays = normalize_rows(corners @ np.linalg.inv(pixel_matrix).T)
    top, right, bottom, left = np.cross(rays, np.roll(rays, -1, axis=0))
    up_constraints, across_constraints = [left, right], [top, bottom]
    if scene.camera.up is not None:
        level_right, level_up, level_forward = scene.camera.get_level_axes() * GRAVITY_WEIGHT**0.5
        up_constraints += [level_right, level_forward]
        across_constraints += [level_up * HORIZON_TRUST]
    up = _solve_direction(up_constraints, rays[0] + rays[1] - rays[2] - rays[3], rays.mean(axis=0))
    across = _solve_direction(
        across_constraints, rays[1] + rays[2] - rays[0] - rays[3], rays.mean(axis=0)
    )
    to_pixels = create_plane_matrix(pixel_matrix, across, up)
    return WindowPlane(across, up, to_pixels, [_measure_bounds(scene, window, to_pixels)], [window])


def _solve_direction(
    normals: list[FloatArray], apparent: FloatArray, view_ray: FloatArray
) -> FloatArray:
    """Return the unit vector most nearly perpendicular to `normals` that looks like `apparent`."""
    direction = np.linalg.svd(np.array(normals))[2][-1]
    is_aligned = np.cross(direction, view_ray) @ np.cross(apparent, view_ray) > 0
    return np.asarray(direction if is_aligned else -direction)


def _measure_bounds(scene: Scene, window: Window, to_pixels: FloatArray) -> WindowBounds:
    x, y = transform_points(np.linalg.inv(to_pixels), np.array(window.corners) * scene.size).T
    return WindowBounds((x[0] + x[3]) / 2, (x[1] + x[2]) / 2, (y[2] + y[3]) / 2, (y[0] + y[1]) / 2)

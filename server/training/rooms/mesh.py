"""Collects labelled triangles. Coordinates are meters: x right, y up, z toward the room."""

from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from itertools import pairwise
from typing import TypeAlias

import numpy as np
from scipy.spatial.transform import Rotation

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.paint.tensors import WallFinish
from pleatwise.imaging.scene.description import SurfaceClass
from training.rooms.materials import SurfaceMaterial

Box: TypeAlias = tuple[float, float, float, float, float, float]
"""(left, right, bottom, top, back, front)."""

_BOX_FACES = np.array(
    [[0, 1, 3, 2], [4, 6, 7, 5], [0, 4, 5, 1], [2, 3, 7, 6], [0, 2, 6, 4], [1, 5, 7, 3]]
)
_BOX_CORNERS = _BOX_FACES[:, [0, 1, 2, 0, 2, 3]].ravel()
_BOX_INDICES = np.column_stack([_BOX_CORNERS // 4, 2 + _BOX_CORNERS // 2 % 2, 4 + _BOX_CORNERS % 2])
_TEXTURE_AXES = np.array([[2, 1], [0, 2], [0, 1]])


@dataclass(frozen=True, eq=False)
class Part:
    """`triangles` has shape (count, 3, 3) and `uvs` (count, 3, 2). A fixture is a part of the
    wall class other than the wall's own finish: trim, a door or a picture."""

    triangles: FloatArray
    uvs: FloatArray
    material: SurfaceMaterial
    surface_class: SurfaceClass
    is_fixture: bool

    @property
    def finish(self) -> WallFinish:
        """A window's reveal has the wall's finish if it has the wall's material."""
        is_wall = self.surface_class in (SurfaceClass.WALL, SurfaceClass.WINDOW)
        return self.material.finish if is_wall and not self.is_fixture else WallFinish.NONE


@dataclass(frozen=True, eq=False)
class MeshBuilder:
    """A local coordinate frame that appends to lists shared with the frames derived from it."""

    parts: list[Part] = field(default_factory=list)
    lamp_positions: list[FloatArray] = field(default_factory=list)
    rotation: FloatArray = field(default_factory=lambda: np.eye(3))
    origin: FloatArray = field(default_factory=lambda: np.zeros(3))
    surface_class: SurfaceClass = SurfaceClass.WALL
    is_fixture: bool = False

    def move_to(
        self, x: float, y: float, z: float, yaw: float = 0, pitch: float = 0
    ) -> "MeshBuilder":
        rotation = self.rotation @ Rotation.from_euler("YX", [yaw, pitch]).as_matrix()
        return replace(self, rotation=rotation, origin=self.transform_points(np.array([x, y, z])))

    def label_as(self, surface_class: SurfaceClass) -> "MeshBuilder":
        return replace(self, surface_class=surface_class)

    def label_as_fixture(self) -> "MeshBuilder":
        return replace(self, is_fixture=True)

    def transform_points(self, points: FloatArray) -> FloatArray:
        return np.asarray(points @ self.rotation.T + self.origin, np.float32)

    def add_triangles(
        self, triangles: FloatArray, material: SurfaceMaterial, uvs: FloatArray | None = None
    ) -> None:
        """Add `triangles`; without `uvs`, each is textured along its dominant axis."""
        if uvs is None:
            normals = np.cross(triangles[:, 1] - triangles[:, 0], triangles[:, 2] - triangles[:, 0])
            axes = _TEXTURE_AXES[np.abs(normals).argmax(axis=1)]
            uvs = np.take_along_axis(triangles, axes[:, None, :], axis=2) / material.tile_size
        points = self.transform_points(triangles)
        self.parts.append(Part(points, uvs, material, self.surface_class, self.is_fixture))

    def add_boxes(self, boxes: Iterable[Box], material: SurfaceMaterial) -> None:
        bounds = np.array(list(boxes)).reshape(-1, 6)
        self.add_triangles(bounds[:, _BOX_INDICES].reshape(-1, 3, 3), material)

    def add_grid(self, points: FloatArray, material: SurfaceMaterial) -> None:
        """Add the surface through `points`, of shape (rows, columns, 3)."""
        corners = [points[:-1, :-1], points[1:, :-1], points[1:, 1:], points[:-1, 1:]]
        triangles = np.stack([corners[index] for index in (0, 1, 2, 0, 2, 3)], axis=2)
        self.add_triangles(triangles.reshape(-1, 3, 3), material)

    def add_lathe(self, profile: Iterable[tuple[float, float]], material: SurfaceMaterial) -> None:
        """Add the surface of revolution of `profile`, a list of (radius, y)."""
        radius, y = np.array(list(profile)).T[..., None]
        angle = np.linspace(0, 2 * np.pi, 17)
        self.add_grid(stack_points(radius * np.cos(angle), y, radius * np.sin(angle)), material)

    def add_cushion(self, box: Box, material: SurfaceMaterial, roundness: float = 0.3) -> None:
        """Add the superellipsoid inside `box`; `roundness` runs from 0 (box) to 1 (ellipsoid)."""
        latitude = np.linspace(-np.pi / 2, np.pi / 2, 13)[:, None]
        longitude = np.linspace(0, 2 * np.pi, 25)
        radius = np.cos(latitude)
        sphere = stack_points(
            radius * np.cos(longitude), np.sin(latitude), radius * np.sin(longitude)
        )
        low, high = np.reshape(box, (3, 2)).T
        points = np.sign(sphere) * np.abs(sphere) ** roundness
        self.add_grid((low + high) / 2 + points * (high - low) / 2, material)


def stack_points(x: FloatArray | float, y: FloatArray | float, z: FloatArray | float) -> FloatArray:
    return np.stack(np.broadcast_arrays(x, y, z), axis=-1)


def create_frame(box: Box, width: float) -> list[Box]:
    """Return the four bars of `width` along the inner edge of `box`."""
    left, right, bottom, top, back, front = box
    return [
        (left, left + width, bottom, top, back, front),
        (right - width, right, bottom, top, back, front),
        (left + width, right - width, bottom, bottom + width, back, front),
        (left + width, right - width, top - width, top, back, front),
    ]


def divide_span(start: float, end: float, step: float) -> list[tuple[float, float]]:
    """Return equal intervals of about `step` from `start` to `end`."""
    edges = np.linspace(start, end, max(1, round((end - start) / step)) + 1).tolist()
    return list(pairwise(edges))

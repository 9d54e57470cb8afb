"""Grid meshes in wall coordinates. Vector arrays hold their components in the first axis."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cached_property
from typing import TypeAlias

import numpy as np
from numpy.typing import ArrayLike, NDArray

from pleatwise.imaging.arrays import FloatArray

IndexArray: TypeAlias = NDArray[np.int32]

ROW_AXIS = 1
COLUMN_AXIS = 2


@dataclass(frozen=True, eq=False)
class Surface:
    """Vertices of shape (3, rows, columns). From the front, rows run down and columns right."""

    positions: FloatArray

    @cached_property
    def normals(self) -> FloatArray:
        down, right = (np.gradient(self.positions, axis=axis) for axis in (ROW_AXIS, COLUMN_AXIS))
        return normalize_vectors(compute_cross_products(down, right))


@dataclass(frozen=True, eq=False)
class Cloth(Surface):
    """A sewn piece of fabric.

    `fabric_coordinates` are meters across and down the flat fabric. `layer_counts` is the number
    of plies at each vertex, above 1 in hems. `fold_axis` is the axis that crosses the folds.
    """

    fabric_coordinates: FloatArray
    layer_counts: FloatArray
    fold_axis: int


@dataclass(frozen=True)
class Assembly:
    """The cloth and hardware on one wall."""

    cloths: list[Cloth] = field(default_factory=list)
    hardware: list[Surface] = field(default_factory=list)

    @property
    def surfaces(self) -> list[Surface]:
        return [*self.cloths, *self.hardware]


def stack_components(*components: ArrayLike) -> FloatArray:
    return np.stack(np.broadcast_arrays(*components), dtype=np.float32)


def compute_dot_products(first: FloatArray, second: FloatArray) -> FloatArray:
    return np.asarray(first[0] * second[0] + first[1] * second[1] + first[2] * second[2])


def compute_cross_products(first: FloatArray, second: FloatArray) -> FloatArray:
    """Return what `np.cross` does for `axis=0`, which is several times slower."""
    return np.array([first[i - 2] * second[i - 1] - first[i - 1] * second[i - 2] for i in range(3)])


def normalize_vectors(vectors: FloatArray) -> FloatArray:
    return np.asarray(vectors / np.sqrt(compute_dot_products(vectors, vectors) + 1e-20))


def measure_segments(positions: FloatArray, axis: int) -> FloatArray:
    """Return the distances between neighboring vertices along `axis`."""
    steps = np.diff(positions, axis=axis)
    return np.sqrt(compute_dot_products(steps, steps))


def concatenate_vertices(grids: Sequence[FloatArray]) -> FloatArray:
    """Join arrays of shape (components, rows, columns) into one of (components, vertices)."""
    return np.concatenate([grid.reshape(len(grid), -1) for grid in grids], axis=1)


def triangulate_grids(grids: Sequence[FloatArray]) -> IndexArray:
    """Return the triangles of `grids` as indices into `concatenate_vertices(grids)`."""
    triangles, first_index = [], 0
    for grid in grids:
        _, row_count, column_count = grid.shape
        indices = np.arange(row_count * column_count, dtype=np.int32).reshape(row_count, -1)
        cell = np.array([0, column_count, 1, 1, column_count, column_count + 1], np.int32)
        triangles.append((indices[:-1, :-1, None] + (cell + first_index)).reshape(-1, 3))
        first_index += indices.size
    return np.concatenate(triangles)

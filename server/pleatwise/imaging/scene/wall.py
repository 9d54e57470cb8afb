"""A window wall in metric coordinates: x to the right, y up from the floor, z into the room."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray


@dataclass(frozen=True)
class WindowBounds:
    """A window's outer edges, casing included, in meters on its wall."""

    left: float
    right: float
    bottom: float
    top: float


@dataclass(frozen=True, eq=False)
class Wall:
    """The plane z = 0 with its windows, ordered left to right.

    `projection` is the 3x4 matrix from (x, y, z, 1) to homogeneous pixel coordinates, in which
    the top-left pixel's center is (0.5, 0.5) and the third component is the depth in meters.
    `left_limit` and `right_limit` are the x of the adjoining walls; these and `ceiling_height`
    are infinite where the photo does not show them.
    """

    projection: FloatArray
    windows: tuple[WindowBounds, ...]
    left_limit: float = -np.inf
    right_limit: float = np.inf
    ceiling_height: float = np.inf

    @property
    def camera_position(self) -> FloatArray:
        return -np.linalg.solve(self.projection[:, :3], self.projection[:, 3])

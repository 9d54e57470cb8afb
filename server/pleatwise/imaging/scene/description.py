"""The result of scene analysis."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum
from typing import TypeAlias

import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray, Mask
from pleatwise.imaging.scene.camera import Camera

Point: TypeAlias = tuple[float, float]
"""(x, y) as fractions of the photo's width and height."""

Quad: TypeAlias = tuple[Point, Point, Point, Point]
"""Top-left, top-right, bottom-right and bottom-left corners."""


class SurfaceClass(IntEnum):
    WALL = 0
    FLOOR = 1
    CEILING = 2
    WINDOW = 3
    CURTAIN = 4
    FOREGROUND = 5


@dataclass(frozen=True)
class Window:
    """`corners` enclose the casing and may lie outside the photo. `confidence` is 0 to 1.

    `width_m` is the real width with the casing, if the user gave it.
    """

    corners: Quad
    confidence: float = 1.0
    width_m: float | None = None


@dataclass(frozen=True, eq=False)
class RoomShell:
    """Low-resolution maps of the room as it would look without furniture.

    `class_map` holds WALL, FLOOR or CEILING. `height_map` is meters above the floor.
    `yaw_map` is the horizontal angle in radians from the view ray to the wall's outward normal,
    positive where the wall recedes to the left.
    """

    class_map: NDArray[np.uint8]
    height_map: FloatArray
    yaw_map: FloatArray


@dataclass(frozen=True, eq=False)
class CurtainMarks:
    """What the user painted as an old curtain, and as none. Both have the photo's resolution."""

    removed: Mask
    protected: Mask


@dataclass(frozen=True, eq=False)
class Scene:
    """What a photo shows. The main window comes first.

    `foreground` (objects in front of a treatment) and `curtain` (existing curtains and rods) have
    the photo's resolution. `class_map` holds the visible `SurfaceClass` at a lower resolution,
    and `fixture_map` the probability that a pixel of the wall class is trim, a door or a picture.
    `floor_point` is a point that the user put on the floor line of the main window's wall.
    """

    windows: tuple[Window, ...]
    camera: Camera
    foreground: Mask
    curtain: Mask
    class_map: NDArray[np.uint8]
    fixture_map: Mask
    shell: RoomShell | None
    floor_point: Point | None = None
    curtain_marks: CurtainMarks | None = None

    @property
    def size(self) -> tuple[int, int]:
        """The photo's (width, height) in pixels."""
        return self.foreground.shape[1], self.foreground.shape[0]


def create_quad(corners: FloatArray) -> Quad:
    top_left, top_right, bottom_right, bottom_left = ((x, y) for x, y in corners.tolist())
    return top_left, top_right, bottom_right, bottom_left


def create_plain_scene(width: int, height: int, quads: Sequence[Quad]) -> Scene:
    """Return the scene of a bare wall that has one window per item of `quads`."""
    return Scene(
        windows=tuple(Window(quad) for quad in quads),
        camera=Camera(),
        foreground=np.zeros((height, width), np.uint8),
        curtain=np.zeros((height, width), np.uint8),
        class_map=np.full((1, 1), SurfaceClass.WALL, np.uint8),
        fixture_map=np.zeros((1, 1), np.uint8),
        shell=None,
    )

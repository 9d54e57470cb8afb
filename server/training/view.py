"""A rendered view's passes and labels, and their file format: one 8-bit array of planes."""

from dataclasses import dataclass
from enum import IntEnum
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray

MAX_LIGHT = 4.0
MAX_HEIGHT_M = 3.4
UNLABELLED = 255


class Pass(IntEnum):
    """Plane indices of the light passes. ALBEDO and AMBIENT span three planes each."""

    ALBEDO = 0
    AMBIENT = 3
    DAYLIGHT = 6
    LAMPLIGHT = 7
    SUNLIGHT = 8
    REFLECTION = 9
    OUTSIDE = 10


class Label(IntEnum):
    """Plane indices of the labels. WINDOW numbers each whole window from 1, hidden parts too."""

    SURFACE_CLASS = 0
    WINDOW = 1
    SHELL_CLASS = 2
    HEIGHT = 3
    YAW = 4
    FIXTURE = 5
    FINISH = 6


PASS_COUNT = Pass.OUTSIDE + 1
_LIGHT_LEVELS = (np.arange(256, dtype=np.float32) / 255) ** 2 * MAX_LIGHT


@dataclass(frozen=True, eq=False)
class View:
    """`passes` is linear light and `labels` 8-bit codes, each of shape (planes, height, width)."""

    passes: FloatArray
    labels: NDArray[np.uint8]


def save_view(view: View, path: Path) -> None:
    """Write `path` atomically, since training may read the directory meanwhile."""
    codes = np.rint(np.sqrt(np.clip(view.passes / MAX_LIGHT, 0, 1)) * 255).astype(np.uint8)
    partial_path = path.with_suffix(".partial")
    with partial_path.open("wb") as file:
        np.save(file, np.concatenate([codes, view.labels]))
    partial_path.rename(path)


def load_view(path: Path) -> View:
    planes = np.load(path)
    return View(_LIGHT_LEVELS.take(planes[:PASS_COUNT]), planes[PASS_COUNT:])


def encode_range(values: FloatArray, low: float, high: float) -> NDArray[np.uint8]:
    return np.asarray(np.rint(np.clip((values - low) / (high - low), 0, 1) * 255), np.uint8)

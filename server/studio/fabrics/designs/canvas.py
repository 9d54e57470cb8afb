"""A wrapping canvas that packs and paints sprigs. Points are complex numbers, in millimeters."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, replace
from itertools import product

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import RgbImage
from studio.fabrics.tile import Tile

Points = NDArray[np.complex128]

SUBPIXEL_BITS = 4
POSE_CANDIDATE_COUNT = 1500
STEM_BASE_MM = 16
"""The part of a branch that may touch the stem it grows from."""


@dataclass(frozen=True, eq=False)
class Shape:
    """A filled polygon, or a line when `stroke_mm` is set."""

    points: Points
    color_index: int
    stroke_mm: float | None = None


Sprig = list[Shape]
DrawSprig = Callable[[np.random.Generator, float], Sprig]


def transform_sprig(sprig: Iterable[Shape], position: complex, direction: complex = 1) -> Sprig:
    """Rotate and scale by `direction`, then translate to `position`."""
    return [replace(shape, points=shape.points * direction + position) for shape in sprig]


class Canvas:
    def __init__(self, repeat: Tile, palette: RgbImage, rng: np.random.Generator) -> None:
        self.width = round(repeat.width_m * 1000)
        self.height = round(repeat.height_m * 1000)
        self.image: RgbImage = np.tile(palette[0], (*repeat.shape, 1))
        self._palette = palette
        self._rng = rng
        self._vacancy = np.full((self.height, self.width), 255, dtype=np.uint8)

    def paint(self, sprig: Sprig) -> None:
        for shape in sprig:
            self._draw(self.image, shape, self._palette[shape.color_index].tolist())
            self._draw(self._vacancy, shape, [0])

    def scatter(self, sprigs: Iterable[Sprig], gap_mm: float, spread: float = np.pi) -> None:
        """Paint each sprig where it fits most tightly, within `spread` radians of upright."""
        for sprig in sprigs:
            x, y = self._rng.random((2, POSE_CANDIDATE_COUNT))
            positions = x * self.width + 1j * y * self.height
            angles = self._rng.uniform(-spread, spread, POSE_CANDIDATE_COUNT) - np.pi / 2
            directions = np.exp(1j * angles)
            space = self._measure_space(sprig, positions, directions, gap_mm, 0)
            if not np.isnan(space).all():
                best = np.nanargmin(space)
                self.paint(transform_sprig(sprig, positions[best], directions[best]))

    def grow(self, stems: list[Points], sprigs: Iterable[Sprig], gap_mm: float) -> None:
        """Branch each sprig off `stems` into the most open space, and add its stem to `stems`."""
        for sprig in sprigs:
            anchors = np.concatenate([stem[:-1] for stem in stems])
            tangents = np.concatenate([np.diff(stem) for stem in stems])
            indices = self._rng.integers(len(anchors), size=POSE_CANDIDATE_COUNT)
            turns = self._rng.uniform(0.3, 1.15, POSE_CANDIDATE_COUNT)
            turns *= self._rng.choice([-1, 1], POSE_CANDIDATE_COUNT)
            positions = anchors[indices]
            directions = np.exp(1j * (np.angle(tangents[indices]) + turns))
            space = self._measure_space(sprig, positions, directions, gap_mm, STEM_BASE_MM)
            if not np.isnan(space).all():
                best = np.nanargmax(space)
                branch = transform_sprig(sprig, positions[best], directions[best])
                self.paint(branch)
                stems.append(branch[0].points)

    def _measure_space(
        self, sprig: Sprig, positions: Points, directions: Points, gap_mm: float, base_mm: float
    ) -> NDArray[np.float32]:
        """Return each pose's mean clearance, or NaN where it comes within `gap_mm` of paint."""
        outline = np.concatenate([shape.points for shape in sprig])
        outline = outline[np.abs(outline) >= base_mm]
        outline = outline[:: 1 + len(outline) // 350]
        posed = outline * directions[:, None] + positions[:, None]
        rows, columns = posed.imag.astype(int) % self.height, posed.real.astype(int) % self.width
        clearance = self._measure_clearance()[rows, columns]
        return np.where(clearance.min(axis=1) >= gap_mm, clearance.mean(axis=1), np.nan)

    def _measure_clearance(self) -> NDArray[np.float32]:
        margin = 60
        wrapped = np.pad(self._vacancy, margin, mode="wrap")
        distance = cv2.distanceTransform(wrapped, cv2.DIST_L2, 3)[margin:-margin, margin:-margin]
        return np.minimum(distance, margin, dtype=np.float32)

    def _draw(self, target: NDArray[np.uint8], shape: Shape, color: list[int]) -> None:
        scale_x, scale_y = target.shape[1] / self.width, target.shape[0] / self.height
        x, y = shape.points.real, shape.points.imag
        for column, row in product(list_periods(x, self.width), list_periods(y, self.height)):
            pixels = [(x - column * self.width) * scale_x, (y - row * self.height) * scale_y]
            polygon = np.rint(np.stack(pixels, axis=1) * 2**SUBPIXEL_BITS).astype(np.int32)
            if shape.stroke_mm is None:
                cv2.fillPoly(target, [polygon], color, cv2.LINE_AA, SUBPIXEL_BITS)
            else:
                thickness = max(1, round(shape.stroke_mm * scale_x))
                cv2.polylines(
                    target, [polygon], False, color, thickness, cv2.LINE_AA, SUBPIXEL_BITS
                )


def list_periods(coordinates: NDArray[np.float64], period: int) -> range:
    """Return the indices of the repeats that `coordinates` touch, allowing for a stroke."""
    return range(int((coordinates.min() - 3) // period), int((coordinates.max() + 3) // period) + 1)


def draw_series(
    draw_sprig: DrawSprig,
    rng: np.random.Generator,
    largest_mm: float,
    smallest_mm: float,
    count: int,
) -> Iterable[Sprig]:
    """Yield sprigs of decreasing size, so that small ones fill the gaps that large ones leave."""
    return (draw_sprig(rng, size) for size in np.linspace(largest_mm, smallest_mm, count))

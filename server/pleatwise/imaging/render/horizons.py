"""Self-shadowing of folds. Cloth is nearly an extrusion, so visibility is solved per section."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.kernels import compile_kernel
from pleatwise.imaging.render.mesh import (
    COLUMN_AXIS,
    Cloth,
    compute_dot_products,
    normalize_vectors,
)

SEARCH_OFFSETS = (2, 3, 5, 7, 9, 12, 15, 18, 22, 26, 31, 37, 45, 56, 72)
MIN_OCCLUDER_HEIGHT_M = 1e-4


@dataclass(frozen=True, eq=False)
class Horizons:
    """The unobstructed wedge at each vertex, in the plane of `normals` and `tangents`.

    `lower` and `upper` are the sines of the wedge's limits, measured from the normal.
    """

    normals: FloatArray
    tangents: FloatArray
    lower: FloatArray
    upper: FloatArray

    @property
    def visibility(self) -> FloatArray:
        """The share of uniform light that reaches each vertex."""
        return np.maximum(self.upper - self.lower, 0) / 2

    def compute_irradiance(self, direction: FloatArray, half_angle: float) -> FloatArray:
        """Return the light from a source of radius `half_angle`; 1 where it is fully faced."""
        along = compute_dot_products(self.tangents, direction)
        across = compute_dot_products(self.normals, direction)
        angle = np.arctan2(along, across)
        lower = np.maximum(self.lower, np.sin(np.clip(angle - half_angle, -np.pi / 2, np.pi / 2)))
        upper = np.minimum(self.upper, np.sin(np.clip(angle + half_angle, -np.pi / 2, np.pi / 2)))
        in_plane_share = np.sqrt(along * along + across * across)
        return np.asarray(
            np.maximum(upper - lower, 0) * in_plane_share / float(2 * np.sin(half_angle))
        )


def compute_horizons(cloth: Cloth) -> tuple[Horizons, Horizons]:
    """Return the horizons of the front and of the back of `cloth`."""
    tangents = normalize_vectors(np.gradient(cloth.positions, axis=cloth.fold_axis))

    def align_sections(vectors: FloatArray) -> FloatArray:
        return np.ascontiguousarray(np.swapaxes(vectors, cloth.fold_axis, COLUMN_AXIS))

    sections = [align_sections(vectors) for vectors in (cloth.positions, cloth.normals, tangents)]
    sines = np.ones((4, *sections[0].shape[1:]), np.float32)
    _search_horizons(sections[0], sections[1], sections[2], sines)
    front_lower, front_upper, back_lower, back_upper = align_sections(sines)
    return (
        Horizons(cloth.normals, tangents, -front_lower, front_upper),
        Horizons(-cloth.normals, tangents, -back_lower, back_upper),
    )


@compile_kernel
def _search_horizons(
    positions: FloatArray, normals: FloatArray, tangents: FloatArray, sines: FloatArray
) -> None:
    """Lower `sines` to each vertex's front and back horizons, in both directions of its section."""
    _, section_count, vertex_count = positions.shape
    for section in range(section_count):
        for side in range(2):
            sign = np.float32(2 * side - 1)
            front, back = sines[side, section], sines[2 + side, section]
            for offset in SEARCH_OFFSETS:
                for start in range(vertex_count - offset):
                    index = np.uint64(start + offset * (1 - side))
                    other = np.uint64(start + offset * side)
                    along = height = np.float32(0)
                    for axis in range(3):
                        chord = positions[axis, section, other] - positions[axis, section, index]
                        along += chord * tangents[axis, section, index]
                        height += chord * normals[axis, section, index]
                    sine = sign * along / np.sqrt(along * along + height * height)
                    is_front, is_back = (
                        height > MIN_OCCLUDER_HEIGHT_M,
                        height < -MIN_OCCLUDER_HEIGHT_M,
                    )
                    front[index] = sine if is_front & (sine < front[index]) else front[index]
                    back[index] = sine if is_back & (sine < back[index]) else back[index]

"""Flat, sloped and gabled ceilings, with beams and small fittings."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.description import SurfaceClass
from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import MeshBuilder, divide_span
from training.sampler import Sampler

VAULT_PROBABILITY = 0.25
BEAM_PROBABILITY = 0.16


@dataclass(frozen=True, eq=False)
class CeilingProfile:
    """The ceiling's `heights` at `positions` along the horizontal `axis`: 0 is x and 2 is z."""

    axis: int
    positions: FloatArray
    heights: FloatArray

    def measure_distances(self, origin: FloatArray, rays: FloatArray) -> FloatArray:
        """Return how far each of `rays` runs from `origin` to the ceiling, or infinity."""
        slopes = np.diff(self.heights) / np.diff(self.positions)
        clearances = (
            self.heights[:-1] + slopes * (origin[self.axis] - self.positions[:-1]) - origin[1]
        )
        rates = rays[:, 1, None] - slopes * rays[:, self.axis, None]
        return np.asarray(np.where(rates > 0, clearances / (rates + 1e-9), np.inf).min(axis=1))


def draw_ceiling_profile(sampler: Sampler, size: tuple[float, float, float]) -> CeilingProfile:
    """`size` is the room's width, lowest height and depth."""
    axis = sampler.choice([0, 2])
    length = size[axis]
    rise = length * sampler.uniform(0.08, 0.35) if sampler.draw_boolean(VAULT_PROBABILITY) else 0
    rises = sampler.choice([[0, rise / 2, rise], [rise, rise / 2, 0], [0, rise, 0]])
    return CeilingProfile(axis, np.linspace(0, length, 3), size[1] + np.array(rises))


def add_ceiling(
    room: MeshBuilder,
    materials: MaterialFactory,
    profile: CeilingProfile,
    span: float,
    wall_finish: SurfaceMaterial,
) -> None:
    """`span` is the room's extent across the profile's axis."""
    sampler = materials.sampler
    finishes = [materials.create_paint(sampler.draw_white()), wall_finish]
    finish = sampler.choices([*finishes, materials.create_paneling()], [14, 5, 1])[0]
    beam_finish = sampler.choice([finish, materials.create_finish(0.5)])
    has_beams, has_lights = sampler.draw_boolean(BEAM_PROBABILITY), sampler.draw_boolean(0.3)
    is_along_slope, is_across_slope = sampler.choice([(True, False), (False, True), (True, True)])
    spacing, beam_depth = sampler.uniform(0.5, 1.6), sampler.uniform(0.06, 0.22)
    base = room.label_as(SurfaceClass.CEILING)
    if profile.axis == 0:
        base = base.move_to(0, 0, span, np.pi / 2)
    for (start, low), (end, high) in pairwise(zip(profile.positions, profile.heights, strict=True)):
        slab = base.move_to(0, low, start, pitch=-np.arctan2(high - low, end - start))
        length = float(np.hypot(high - low, end - start))
        slab.add_boxes([(-0.1, span + 0.1, 0, 0.1, -0.05, length + 0.05)], finish)
        if has_beams and is_along_slope:
            lefts = [x for x, _ in divide_span(0, span, spacing)]
            slab.add_boxes([(x, x + 0.12, -beam_depth, 0, 0, length) for x in lefts], beam_finish)
        if has_beams and is_across_slope:
            backs = [z for z, _ in divide_span(0, length, spacing)]
            slab.add_boxes([(0, span, -beam_depth, 0, z, z + 0.12) for z in backs], beam_finish)
        if has_lights:
            light = SurfaceMaterial(sampler.draw_white(), emission=sampler.choice([0, 3]))
            for left, right in divide_span(0, span, 1.5):
                center = slab.move_to((left + right) / 2, 0, length / 2)
                center.add_lathe([(0.001, -0.015), (0.07, -0.015), (0.08, 0)], light)

"""Builds a random furnished room."""

from dataclasses import dataclass, replace

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.paint.tensors import WallFinish
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.wall import WindowBounds
from training.rooms.arrangement import furnish_floor, furnish_wall
from training.rooms.ceiling import CeilingProfile, add_ceiling, draw_ceiling_profile
from training.rooms.curtains import add_curtains, draw_curtain_design
from training.rooms.decor import add_door, add_fitting, add_wall_decor
from training.rooms.furniture import FurnitureFactory
from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import Box, MeshBuilder, divide_span
from training.rooms.model_library import Model
from training.rooms.wall_details import (
    add_mounted_object,
    add_projection,
    add_soffit,
    create_wainscot,
)
from training.rooms.windows import add_window, draw_window_design
from training.sampler import Sampler

DOOR_WIDTH, DOOR_HEIGHT = 0.8, 2.03
WALL_TOP = 6.0
"""Walls run on above the ceiling, so that they meet it at any slope."""
ALCOVE_PROBABILITY = 0.07
"""An alcove's side walls flank the window as curtains do."""


@dataclass(frozen=True, eq=False)
class Room:
    """A box from the origin to `size`, which `ceiling` may exceed.

    `window_corners` has shape (count, 4, 3).
    """

    size: FloatArray
    ceiling: CeilingProfile
    mesh: MeshBuilder
    window_corners: FloatArray


class RoomBuilder:
    def __init__(self, materials: MaterialFactory, models: dict[str, list[Model]]) -> None:
        sampler = self.sampler = materials.sampler
        self.materials = materials
        self.furniture = FurnitureFactory(materials, models)
        self.kind = sampler.choices(["living", "bedroom", "dining", "kitchen"], [4, 4, 1.5, 1.7])[0]
        self.density = sampler.choice([0.1, 0.6, 0.85, 0.85, 1, 1])
        self.height = sampler.choice([2.44, sampler.uniform(2.35, 2.8), sampler.uniform(2.5, 3.3)])
        self.trim = materials.create_finish(0.75)
        self.wall_finish = materials.create_wall_finish()
        if sampler.draw_boolean(0.2):
            self._match_furniture_to_walls()
        self.window_design = draw_window_design(materials, self.trim)
        self.window_top = min(
            self.height - 0.15,
            sampler.uniform(1.98, 2.15) + (self.height - 2.4) * sampler.random() * 0.8,
        )
        self.curtain_design = draw_curtain_design(materials) if sampler.draw_boolean(0.45) else None
        self.baseboard_height = sampler.uniform(0.05, 0.16)
        self.crown_height = sampler.uniform(0.04, 0.14) if sampler.draw_boolean(0.35) else 0
        self.wainscot_height = sampler.uniform(0.75, 1.4) if sampler.draw_boolean(0.12) else 0
        self.panel_width = sampler.choice([0.1, 0.4, 0.6, 0.9])
        self.backsplash = materials.create_cladding("tile") if sampler.draw_boolean(0.6) else None
        self.rail_height = sampler.choices([0, 0.9, self.height - 0.4], [14, 1, 1])[0]

    def _match_furniture_to_walls(self) -> None:
        """Give the cabinets, and often the trim, nearly the walls' color."""
        sampler, wall = self.sampler, self.wall_finish
        color = wall.color * sampler.uniform(0.75, 1) * np.exp(sampler.arrays.normal(0, 0.03, 3))
        finish = SurfaceMaterial(color, gloss=0.3)
        if wall.finish == WallFinish.CLADDING:
            finish = replace(self.materials.create_wood(), color=color)
        self.furniture.case_finish = finish
        if sampler.draw_boolean(0.6):
            self.trim = finish

    def build_room(self) -> Room:
        sampler, materials, height = self.sampler, self.materials, self.height
        width, depth = sampler.uniform(2.6, 6.2), sampler.uniform(3.4, 6.5)
        if sampler.draw_boolean(ALCOVE_PROBABILITY):
            width, self.density = sampler.uniform(1.3, 2.3), 0.1
            if sampler.draw_boolean(0.5):
                self.wall_finish = materials.create_cladding("paneling")
        mesh = MeshBuilder()
        mesh.label_as(SurfaceClass.FLOOR).add_boxes(
            [(-0.1, width + 0.1, -0.1, 0, -0.1, depth + 0.1)], materials.create_floor_finish()
        )
        ceiling = draw_ceiling_profile(sampler, (width, height, depth))
        add_ceiling(mesh, materials, ceiling, width if ceiling.axis else depth, self.wall_finish)
        if ceiling.heights.max() > height:
            self.crown_height = 0
        side_counts = [0, 0, 0, 1, 1, 2] if sampler.draw_boolean(0.6) else [0]
        walls = [
            (mesh, width, sampler.choices([0, 1, 2, 3], [1.2, 7, 2, 0.6])[0], self.density),
            (
                mesh.move_to(0, 0, depth, np.pi / 2),
                depth,
                sampler.choice(side_counts),
                self.density,
            ),
            (
                mesh.move_to(width, 0, 0, -np.pi / 2),
                depth,
                sampler.choice(side_counts),
                self.density,
            ),
            (mesh.move_to(width, 0, depth, np.pi), width, 0, 0),
        ]
        corners = []
        for wall, length, window_count, density in walls:
            windows = self._add_wall(wall, length, window_count)
            if density:
                furnish_wall(wall, self.furniture, self.kind, length, windows, density)
            corners += [wall.transform_points(_list_corners(window)) for window in windows]
        if self.density > 0.1:
            furnish_floor(mesh, self.furniture, self.kind, (width, height, depth))
        return Room(
            np.array([width, height, depth]), ceiling, mesh, np.reshape(corners, (-1, 4, 3))
        )

    def _add_wall(self, wall: MeshBuilder, length: float, window_count: int) -> list[WindowBounds]:
        sampler, materials = self.sampler, self.materials
        finish = self.wall_finish if sampler.draw_boolean(0.88) else materials.create_wall_finish()
        openings = self._draw_openings(length, window_count)
        windows = [
            add_window(wall, materials, self.window_design, opening, finish) for opening in openings
        ]
        if self.curtain_design:
            for window in windows:
                add_curtains(wall, materials, self.curtain_design, window, self.height)
        for left, right in _list_gaps(windows, length):
            for start, end in divide_span(left + 0.15, right - 0.15, sampler.uniform(1, 1.8)):
                center = (start + end) / 2
                if end - start > 1.05 and sampler.draw_boolean(0.25):
                    anchor = wall.label_as_fixture().move_to(center, 0, 0)
                    add_door(anchor, materials, self.trim, sampler.draw_boolean(0.35))
                    openings.append(
                        WindowBounds(
                            center - DOOR_WIDTH / 2, center + DOOR_WIDTH / 2, 0, DOOR_HEIGHT
                        )
                    )
                elif end - start > 0.4:
                    self._decorate_span(wall.move_to(center, 0, 0), end - start, finish)
        self._add_masonry(wall, length, sorted(openings, key=lambda opening: opening.left), finish)
        return windows

    def _decorate_span(self, wall: MeshBuilder, width: float, finish: SurfaceMaterial) -> None:
        """Add at most one detail to a span of `width` centered on x = 0."""
        sampler, materials = self.sampler, self.materials
        if sampler.draw_boolean(0.1):
            half = sampler.uniform(0.1, width / 2)
            box = (-half, half, 0, WALL_TOP, 0, sampler.uniform(0.05, 0.35))
            face = finish if sampler.draw_boolean(0.8) else materials.create_cladding()
            add_projection(wall, box, face, self.trim, self.baseboard_height)
        elif sampler.draw_boolean(0.17):
            add_mounted_object(wall, self.furniture, width)
        elif sampler.draw_boolean(0.6):
            add_wall_decor(wall.label_as_fixture(), materials, width - 0.1)
        elif sampler.draw_boolean(0.6):
            add_fitting(wall.label_as_fixture(), materials)

    def _draw_openings(self, length: float, window_count: int) -> list[WindowBounds]:
        sampler = self.sampler
        window_count = min(window_count, int(length / 1.15))
        if window_count == 0:
            return []
        bottom = _draw_sill_height(sampler, self.kind)
        max_width = (length - 0.3) / window_count - 0.45
        ranges = [(0.55, 1.1), (0.9, 1.6), (1.2, 2.2), (1.7, 3.4)]
        width = min(
            max_width, sampler.uniform(*sampler.choice(ranges[2:] if bottom < 0.1 else ranges))
        )
        min_gap = 2 * self.window_design.casing_width + 0.15
        slack = max(0, length - 0.4 - window_count * width - (window_count - 1) * min_gap)
        gap = min_gap + sampler.random() ** 2 * slack / window_count
        start = 0.2 + (slack - (gap - min_gap) * (window_count - 1)) * sampler.betavariate(2, 2)
        lefts = [start + index * (width + gap) for index in range(window_count)]
        return [WindowBounds(left, left + width, bottom, self.window_top) for left in lefts]

    def _add_masonry(
        self,
        wall: MeshBuilder,
        length: float,
        openings: list[WindowBounds],
        finish: SurfaceMaterial,
    ) -> None:
        piers = [(left, right, 0.0, WALL_TOP) for left, right in _list_gaps(openings, length)]
        aprons = [(item.left, item.right, 0.0, item.bottom) for item in openings if item.bottom > 0]
        lintels = [(item.left, item.right, item.top, WALL_TOP) for item in openings]
        wall.add_boxes([(*edges, -0.09, 0) for edges in piers + aprons + lintels], finish)
        trim: list[Box] = [
            (0, length, self.height - self.crown_height, self.height, 0, self.crown_height / 2)
        ]
        for left, right, _, top in piers + aprons:
            trim.append((left, right, 0, min(top, self.baseboard_height), 0, 0.015))
            if self.wainscot_height:
                trim += create_wainscot(
                    left, right, min(top, self.wainscot_height), self.panel_width
                )
            elif self.kind == "kitchen" and self.backsplash and top > 0.9:
                wall.add_boxes([(left, right, 0.9, min(top, 1.4), 0, 0.008)], self.backsplash)
            if 0 < self.rail_height < top:
                trim.append((left, right, self.rail_height - 0.06, self.rail_height, 0, 0.02))
        wall.label_as_fixture().add_boxes(trim, self.trim)
        if not self.crown_height and self.sampler.draw_boolean(0.06):
            bottom = max(self.window_top + 0.14, self.height - 0.35)
            box = (0, length, bottom, WALL_TOP, 0, self.sampler.uniform(0.2, 0.6))
            add_soffit(wall, box, finish)


def _draw_sill_height(sampler: Sampler, room_kind: str) -> float:
    if room_kind == "kitchen" and sampler.draw_boolean(0.8):
        return sampler.uniform(1.0, 1.25)
    return sampler.choices(
        [0.03, sampler.uniform(0.3, 0.7), sampler.uniform(0.65, 1.05), sampler.uniform(1.0, 1.4)],
        [2, 2, 6, 1],
    )[0]


def _list_gaps(windows: list[WindowBounds], length: float) -> list[tuple[float, float]]:
    edges = [0, *(x for window in windows for x in (window.left, window.right)), length]
    return list(zip(edges[::2], edges[1::2], strict=True))


def _list_corners(window: WindowBounds) -> FloatArray:
    left, right, bottom, top = window.left, window.right, window.bottom, window.top
    return np.array([[left, top, 0], [right, top, 0], [right, bottom, 0], [left, bottom, 0]])

"""Curtains that a room already has."""

from dataclasses import dataclass, replace

import numpy as np

from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.wall import WindowBounds
from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import MeshBuilder, stack_points
from training.sampler import Sampler

ARRANGEMENT_WEIGHTS = {"stacked": 9, "drawn": 6, "tied": 5, "knotted": 1.2, "cafe": 0.6, "none": 1}
ROW_COUNT = 22


@dataclass(frozen=True)
class Gathering:
    """A tie at the share `drop` of the height, which pulls the share `amount` of the width
    toward `anchor`: 0 is the outer edge and 0.5 the middle."""

    amount: float = 0
    drop: float = 0.6
    anchor: float = 0


@dataclass(frozen=True)
class CurtainDesign:
    """What all curtains of one room share. Lengths are meters."""

    arrangement: str
    fabric: SurfaceMaterial
    fold_width: float
    irregularity: float
    has_valance: bool


def draw_curtain_design(materials: MaterialFactory) -> CurtainDesign:
    sampler = materials.sampler
    fabric = materials.create_fabric()
    if sampler.draw_boolean(0.3):
        fabric = SurfaceMaterial(sampler.draw_color(0.25, 0.5))
    fabric = replace(fabric, translucency=sampler.choice([0, 0.05, 0.15, 0.35]))
    if sampler.draw_boolean(0.25):
        fabric = _create_sheer(sampler)
    arrangement = sampler.choices(list(ARRANGEMENT_WEIGHTS), list(ARRANGEMENT_WEIGHTS.values()))[0]
    return CurtainDesign(
        arrangement,
        fabric,
        fold_width=sampler.draw_log_uniform(0.045, 0.2),
        irregularity=sampler.uniform(0.1, 0.6),
        has_valance=arrangement == "none" or sampler.draw_boolean(0.15),
    )


def add_curtains(
    wall: MeshBuilder,
    materials: MaterialFactory,
    design: CurtainDesign,
    window: WindowBounds,
    ceiling_height: float,
) -> None:
    sampler = materials.sampler
    builder = wall.label_as(SurfaceClass.CURTAIN)
    top = min(ceiling_height - 0.03, window.top + sampler.uniform(-0.05, 0.4))
    hem = sampler.choice([0.02, 0.02, max(0.02, window.bottom - sampler.uniform(-0.05, 0.35))])
    extension = sampler.uniform(0.02, 0.45)
    if design.arrangement == "cafe":
        top, hem, extension = (window.top + window.bottom) / 2, window.bottom + 0.05, 0
    elif design.arrangement == "knotted":
        hem = window.bottom + (top - window.bottom) * sampler.uniform(0, 0.35)
    left, right = window.left - extension, window.right + extension
    if design.arrangement != "none":
        gathering = _draw_gathering(sampler, design.arrangement)
        width = _draw_panel_width(sampler, design.arrangement, right - left)
        for outer, direction in [(left, 1), (right, -1)]:
            inner = outer + direction * width * sampler.uniform(0.75, 1.2)
            if sampler.draw_boolean(0.9):
                _add_panel(builder, sampler, design, (outer, inner), (top, hem), gathering)
        if sampler.draw_boolean(0.12):
            sheer = replace(design, fabric=_create_sheer(sampler))
            x_range = (window.left, window.right)
            _add_panel(builder.move_to(0, 0, -0.04), sampler, sheer, x_range, (top, hem))
    if design.has_valance:
        _add_valance(builder.move_to(0, 0, 0.05), sampler, design, (left, right), top + 0.03)
    if sampler.draw_boolean(0.8):
        rod_y = top + sampler.uniform(-0.06, 0.04)
        rod = (left - 0.1, right + 0.1, rod_y, rod_y + sampler.uniform(0.012, 0.035), 0.09, 0.115)
        builder.add_boxes([rod], materials.create_finish(0.15))


def _create_sheer(sampler: Sampler) -> SurfaceMaterial:
    color = sampler.draw_white() if sampler.draw_boolean(0.8) else sampler.draw_color(0.5, 0.3)
    return SurfaceMaterial(
        color, translucency=sampler.uniform(0.1, 0.5), transparency=sampler.uniform(0.1, 0.55)
    )


def _draw_gathering(sampler: Sampler, arrangement: str) -> Gathering:
    match arrangement:
        case "tied":
            return Gathering(sampler.uniform(0.5, 0.88), sampler.uniform(0.35, 0.7))
        case "knotted":
            return Gathering(sampler.uniform(0.6, 0.85), sampler.uniform(0.55, 0.8), 0.5)
    return Gathering(sampler.uniform(-0.25, 0.25), sampler.uniform(0.7, 0.95), sampler.random())


def _draw_panel_width(sampler: Sampler, arrangement: str, rod_length: float) -> float:
    if arrangement == "stacked":
        return sampler.uniform(0.14, 0.55)
    return rod_length * sampler.uniform(0.15, 0.5 if arrangement != "drawn" else 0.42)


def _add_panel(
    builder: MeshBuilder,
    sampler: Sampler,
    design: CurtainDesign,
    x_range: tuple[float, float],
    y_range: tuple[float, float],
    gathering: Gathering = Gathering(),
) -> None:
    """Hang a panel from its outer to its inner x."""
    (outer, inner), (top, hem) = x_range, y_range
    fold_count = max(2, round(abs(inner - outer) / design.fold_width))
    size = (fold_count * 8, ROW_COUNT)
    across, drop = np.linspace(0, 1, size[0]), np.linspace(0, 1, size[1])[:, None]
    pull = gathering.amount * np.where(
        drop < gathering.drop,
        (drop / gathering.drop) ** 2,
        1 - 0.35 * np.sqrt(np.abs(drop - gathering.drop)),
    )
    drift = sampler.draw_noise(size, fold_count, 3) * design.irregularity * (0.3 + 0.7 * drop)
    depth = sampler.uniform(0.012, 0.05) * (0.6 + 0.4 * drop)
    z = 0.11 + depth * np.sin(2 * np.pi * (across * fold_count + drift))
    x = outer + (inner - outer) * (across + (gathering.anchor - across) * pull)
    x = x + 0.015 * drop * sampler.draw_noise(size, 2, 4)
    builder.add_grid(stack_points(x, top + (hem - top) * drop, z), design.fabric)


def _add_valance(
    builder: MeshBuilder,
    sampler: Sampler,
    design: CurtainDesign,
    x_range: tuple[float, float],
    top: float,
) -> None:
    """Hang a gathered valance, or one to three swags."""
    height = sampler.uniform(0.18, 0.45)
    if sampler.draw_boolean(0.7):
        _add_panel(builder, sampler, design, x_range, (top, top - height))
        return
    across, drop = np.linspace(0, 1, 48), np.linspace(0, 1, 30)[:, None]
    sag = 0.35 + np.abs(np.sin(np.pi * across * sampler.randint(1, 3)))
    x = x_range[0] + (x_range[1] - x_range[0]) * across
    z = 0.12 + 0.02 * np.sin(2 * np.pi * drop * sampler.uniform(3, 5))
    builder.add_grid(stack_points(x, top - height * drop * sag, z), design.fabric)

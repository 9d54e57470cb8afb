"""Curtains that a room already has."""

from dataclasses import replace

import numpy as np

from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.wall import WindowBounds
from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import MeshBuilder, stack_points
from training.sampler import Sampler


def add_curtains(
    wall: MeshBuilder, materials: MaterialFactory, window: WindowBounds, ceiling_height: float
) -> None:
    sampler = materials.sampler
    builder = wall.label_as(SurfaceClass.CURTAIN)
    fabric = replace(materials.create_fabric(), translucency=sampler.choice([0, 0.05, 0.15, 0.35]))
    top = min(ceiling_height - 0.03, window.top + sampler.uniform(0.02, 0.35))
    hem = sampler.choice([0.02, 0.02, max(0.02, window.bottom - 0.12)])
    extension = sampler.uniform(0.05, 0.4)
    left, right = window.left - extension, window.right + extension
    tie_depth = sampler.uniform(0.5, 0.75) if sampler.draw_boolean(0.25) else 0
    has_panels = sampler.draw_boolean(0.88)
    if has_panels:
        reach = sampler.uniform(0.3, 0.5) if tie_depth else sampler.uniform(0.02, 0.33)
        for outer, edge, direction in [(left, window.left, 1), (right, window.right, -1)]:
            inner = edge + direction * (window.right - window.left) * reach * sampler.uniform(
                0.7, 1.2
            )
            if sampler.draw_boolean(0.93):
                _add_panel(builder, sampler, fabric, (outer, inner), (top, hem), tie_depth)
    if has_panels and sampler.draw_boolean(0.15):
        sheer = SurfaceMaterial(sampler.draw_white(), translucency=sampler.uniform(0.3, 0.8))
        _add_panel(
            builder.move_to(0, 0, -0.04), sampler, sheer, (window.left, window.right), (top, hem), 0
        )
    if not has_panels or sampler.draw_boolean(0.15):
        valance = (top + 0.02, top - sampler.uniform(0.2, 0.45))
        _add_panel(builder.move_to(0, 0, 0.04), sampler, fabric, (left, right), valance, 0)
    if sampler.draw_boolean(0.8):
        rod_y = top + sampler.uniform(-0.04, 0.03)
        rod = (left - 0.1, right + 0.1, rod_y, rod_y + sampler.uniform(0.015, 0.035), 0.09, 0.115)
        builder.add_boxes([rod], materials.create_finish(0.15))


def _add_panel(
    builder: MeshBuilder,
    sampler: Sampler,
    fabric: SurfaceMaterial,
    x_range: tuple[float, float],
    y_range: tuple[float, float],
    tie_depth: float,
) -> None:
    """Hang a panel from its outer to its inner x; a tieback gathers the share `tie_depth`."""
    (outer, inner), (top, hem) = x_range, y_range
    fold_count = max(2, round(abs(inner - outer) / sampler.uniform(0.06, 0.17)))
    size = (fold_count * 8, 14)
    across, drop = np.linspace(0, 1, size[0]), np.linspace(0, 1, size[1])[:, None]
    gather = 1 - tie_depth * np.where(drop < 0.6, (drop / 0.6) ** 2, 1.2 - drop / 3)
    phase = across * fold_count + sampler.draw_noise(size, fold_count, 3) * (0.05 + 0.25 * drop)
    z = 0.11 + sampler.uniform(0.015, 0.05) * np.sin(2 * np.pi * phase) * (0.6 + 0.4 * drop)
    x = outer + (inner - outer) * across * gather + 0.012 * drop * sampler.draw_noise(size, 2, 3)
    builder.add_grid(stack_points(x, top + (hem - top) * drop, z), fabric)

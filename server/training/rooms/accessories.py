"""Procedural lamps, plants and cushions, each standing on its frame's origin."""

import numpy as np

from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import MeshBuilder


def add_lamp(builder: MeshBuilder, materials: MaterialFactory, height: float) -> None:
    """Add a shaded lamp; a negative `height` hangs it from the origin."""
    sampler = materials.sampler
    radius, shade_height = sampler.uniform(0.12, 0.26), sampler.uniform(0.16, 0.3)
    stem = [(0.08, 0.0), (0.01, 0.03), (0.01, height)]
    if 0 < height < 0.8:
        stem = [(sampler.uniform(0.015, 0.1), height * index / 5) for index in range(5)]
    builder.add_lathe(stem, materials.create_finish(0.2))
    draw_color = sampler.choice([sampler.draw_white] * 3 + [sampler.draw_color, sampler.draw_black])
    shade = SurfaceMaterial(draw_color())
    if sampler.draw_boolean(0.5):
        shade.emission = sampler.uniform(0.5, 2)
        builder.lamp_positions.append(builder.transform_points(np.array([0, height - 0.06, 0])))
    builder.add_lathe(
        [(radius, height - shade_height), (radius * sampler.uniform(0.3, 1), height)], shade
    )


def add_plant(builder: MeshBuilder, materials: MaterialFactory, height: float) -> None:
    sampler = materials.sampler
    pot_height = min(0.4, height * sampler.uniform(0.2, 0.45))
    radius = pot_height * sampler.uniform(0.3, 0.6)
    pot = [(radius * 0.7, 0), (radius, pot_height), (0.008, pot_height), (0.006, height * 0.8)]
    builder.add_lathe(pot, materials.create_finish())
    leaf_length = sampler.uniform(0.04, 0.1 + height * 0.15)
    leaf_count = min(400, round(sampler.uniform(0.5, 2) * height / leaf_length**1.5) + 4)
    for _ in range(3):
        directions = sampler.arrays.normal(size=(leaf_count, 1, 3)) * [0.13, 0.17, 0.13] * height
        bases = directions + np.array([0, (pot_height + height) / 2, 0])
        along = directions / np.linalg.norm(directions, axis=2, keepdims=True) * leaf_length
        across = np.cross(along, sampler.arrays.normal(size=along.shape)) * sampler.uniform(
            0.06, 0.25
        )
        left, right, tips = bases + along / 2 + across, bases + along / 2 - across, bases + along
        leaves = np.concatenate([bases, left, right, tips, left, right], axis=1).reshape(-1, 3, 3)
        color = sampler.draw_leaf_color() if sampler.draw_boolean(0.88) else sampler.draw_color(1)
        builder.add_triangles(leaves, SurfaceMaterial(color))


def add_pillows(builder: MeshBuilder, materials: MaterialFactory, width: float) -> None:
    """Lean up to five pillows along `width`."""
    sampler = materials.sampler
    fabrics = [materials.create_fabric(), materials.create_fabric()]
    for _ in range(sampler.randint(1, 5)):
        half, x = sampler.uniform(0.18, 0.33), sampler.uniform(-0.5, 0.5) * max(0, width - 0.5)
        pillow = builder.move_to(
            x, 0, sampler.uniform(0, 0.2), sampler.gauss(0, 0.25), -sampler.uniform(0.15, 0.8)
        )
        box = (-half, half, 0, sampler.uniform(0.32, 0.55), -0.08, 0.08)
        pillow.add_cushion(box, sampler.choice(fabrics), sampler.uniform(0.35, 0.6))

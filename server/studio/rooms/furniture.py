"""Seating, beds, tables and cabinets."""

from itertools import pairwise, product

import numpy as np
from bpy.types import Material

from studio.rooms.materials import create_metal
from studio.rooms.meshes import add_box, add_disc, add_lathe, add_tube, place_at
from studio.rooms.textiles import add_cushion, add_draped_cloth, add_pillow

SIDES = (-1, 1)


def add_legs(x: float, y: float, height: float, wood: Material, radius: float = 0.02) -> None:
    """Add four tapered, slightly splayed legs under the points (±x, ±y)."""
    splay = 0.07 * height
    for side_x, side_y in product(SIDES, SIDES):
        foot = (side_x * (x + splay), side_y * (y + splay), 0)
        add_tube([(side_x * x, side_y * y, height), foot], (radius, 0.62 * radius), wood)


def add_sofa(width: float, seat_count: int, cloth: Material, wood: Material) -> None:
    inner = width / 2 - 0.15
    add_legs(width / 2 - 0.09, 0.36, 0.16, wood, 0.026)
    add_cushion((-inner, inner), (-0.44, 0.4), (0.15, 0.3), cloth, 0.02)
    add_cushion((-inner, inner), (0.3, 0.46), (0.15, 0.72), cloth, 0.05)
    for side in SIDES:
        arm_x = (side * (inner - 0.005), side * width / 2)
        add_cushion(arm_x, (-0.45, 0.46), (0.15, 0.6), cloth, 0.045, (0.01, 0.006, 0.01))
    for span in pairwise(np.linspace(-inner, inner, seat_count + 1)):
        add_cushion(span, (-0.47, 0.25), (0.305, 0.44), cloth, 0.035, (0, 0.012, 0.028))
        with place_at(0, 0.14, 0.46, pitch=-13):
            add_cushion(span, (-0.06, 0.07), (0, 0.41), cloth, 0.05, (0, 0.05, 0.012))


def add_armchair(cloth: Material, wood: Material) -> None:
    for x in (-0.34, 0.34):
        add_tube([(x, -0.36, 0), (x, -0.3, 0.55)], (0.014, 0.022), wood)
        add_tube([(x, 0.42, 0), (x, 0.24, 0.52)], (0.014, 0.022), wood)
        with place_at(x, 0, 0.535, pitch=-3):
            add_box((-0.032, 0.032), (-0.37, 0.34), (-0.005, 0.022), wood, 0.011)
    with place_at(0, 0, 0.27, pitch=-6):
        add_box((-0.335, 0.335), (-0.34, 0.32), (-0.035, 0.01), wood, 0.008)
        add_cushion((-0.3, 0.3), (-0.37, 0.24), (0.015, 0.13), cloth, 0.035, (0.005, 0.01, 0.025))
    with place_at(0, 0.2, 0.33, pitch=-19):
        add_cushion((-0.3, 0.3), (-0.05, 0.06), (0.03, 0.54), cloth, 0.04, (0.005, 0.03, 0.008))
        add_box((-0.3, 0.3), (0.075, 0.1), (0.42, 0.47), wood, 0.008)
        for x in np.linspace(-0.28, 0.28, 5):
            add_tube([(x, 0.088, -0.1), (x, 0.088, 0.43)], (0.012, 0.01), wood)


def add_dining_chair(seat: Material, wood: Material) -> None:
    add_legs(0.19, 0.17, 0.43, wood, 0.019)
    add_box((-0.215, 0.215), (-0.2, 0.2), (0.39, 0.43), wood, 0.014)
    add_cushion((-0.21, 0.21), (-0.205, 0.18), (0.425, 0.465), seat, 0.018, (0, 0, 0.01))
    angles = np.linspace(-0.25, np.pi + 0.25, 15)
    rail = np.stack([0.26 * np.cos(angles), 0.25 * np.sin(angles), 0.7 + 0.07 * np.sin(angles)], -1)
    add_tube(rail, (0.016, 0.016), wood)
    for top in rail[2:-1:2]:
        add_tube([(0.74 * top[0], 0.72 * top[1], 0.42), top], (0.01, 0.007), wood)


def add_round_table(radius: float, height: float, top: Material, base: Material) -> None:
    """Add a table on a fluted pedestal."""
    add_disc(radius, (height - 0.032, height), top)
    profile = [(0.5 * radius, 0), (0.38 * radius, height - 0.03)]
    add_lathe(profile, base, smoothing=0, flute_depth=0.022)


def add_dining_table(length: float, depth: float, wood: Material) -> None:
    x, y = length / 2, depth / 2
    add_box((-x, x), (-y, y), (0.715, 0.75), wood, 0.012)
    add_box((0.1 - x, x - 0.1), (0.1 - y, y - 0.1), (0.65, 0.715), wood)
    add_legs(x - 0.11, y - 0.11, 0.715, wood, 0.036)


def add_cabinet(
    size: tuple[float, float, float], column_count: int, row_count: int, wood: Material
) -> None:
    """Add a cabinet on legs, with a grid of doors or drawers."""
    x, y, height = size[0] / 2, size[1] / 2, size[2]
    brass = create_metal("#C2A05E")
    add_legs(x - 0.06, y - 0.06, 0.2, wood)
    add_box((-x, x), (0.012 - y, y), (0.2, height - 0.02), wood, 0.006)
    add_box((-x - 0.008, x + 0.008), (-y - 0.012, y), (height - 0.022, height), wood, 0.006)
    columns = pairwise(np.linspace(0.015 - x, x - 0.015, column_count + 1))
    rows = pairwise(np.linspace(0.215, height - 0.028, row_count + 1))
    for (left, right), (bottom, top) in product(columns, rows):
        add_box((left + 0.003, right - 0.003), (-y - 0.004, 0), (bottom + 0.003, top - 0.003), wood)
        with place_at((left + right) / 2, -y, top - 0.075, pitch=90):
            add_lathe([(0.004, 0), (0.004, 0.018), (0.018, 0.024), (0, 0.034)], brass)


def add_bed(frame: Material, sheets: Material, throw: Material, wood: Material) -> None:
    """Add a made queen bed whose headboard is at y = 0."""
    for span in pairwise(np.linspace(-0.88, 0.88, 9)):
        add_cushion(span, (-0.1, -0.01), (0.15, 1.2), frame, 0.035, (0, 0.012, 0))
    add_cushion((-0.82, 0.82), (-2.14, -0.08), (0.12, 0.32), frame, 0.025)
    with place_at(0, -1.1):
        add_legs(0.73, 0.95, 0.13, wood, 0.03)
    add_cushion((-0.78, 0.78), (-2.1, -0.1), (0.32, 0.54), sheets, 0.06)
    for cloth, reach, y, layer, thickness in (
        (sheets, 1.17, (-2.47, -0.72), 0, 0.03),
        (sheets, 1.15, (-1.05, -0.68), 0.038, 0.036),
        (throw, 1.25, (-1.98, -1.42), 0.016, 0.012),
    ):
        add_draped_cloth(
            ((-0.74, 0.74), (-2.06, 0), 0.595 + layer),
            (-reach, reach),
            y,
            cloth,
            radius=0.1 + layer,
            thickness=thickness,
            rumple=0.036,
        )
    for side in SIDES:
        with place_at(0.39 * side, -0.3, 0.53, pitch=-17):
            add_pillow(0.76 + 0.01 * side, 0.53, sheets, 0.2)

"""Lamps, art, rugs and tabletop objects."""

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from studio.rooms.materials import (
    create_lampshade,
    create_metal,
    create_mottled,
    create_paint,
    create_picture,
    create_wood,
)
from studio.rooms.meshes import add_box, add_disc, add_frame, add_lathe, add_tube, place_at
from studio.rooms.shell import CEILING_Z

BRASS = "#C2A05E"


def add_rug(width: float, depth: float, pixels: FloatArray) -> None:
    material = create_picture(pixels, "xy")
    add_box((-width / 2, width / 2), (-depth / 2, depth / 2), (0, 0.012), material, 0.005)


def add_painting(width: float, height: float, pixels: FloatArray, frame_hex: str) -> None:
    """Add a matted painting centered on the origin."""
    x, z = width / 2, height / 2
    add_frame((-x, x), (-0.035, 0), (-z, z), 0.018, create_wood(frame_hex))
    add_box((0.01 - x, x - 0.01), (-0.015, 0), (0.01 - z, z - 0.01), create_paint("#F1EEE6", 0.9))
    image_x, image_z = (0.075 - x, x - 0.075), (0.075 - z, z - 0.075)
    add_box(image_x, (-0.017, 0), image_z, create_picture(pixels, "xz"), 0.0005)


def add_vase(radius: float, height: float, hex_color: str, roughness: float = 0.65) -> None:
    profile = [(0.55, 0), (0.62, 0.02), (1.12, 0.42), (0.95, 0.72), (0.36, 0.84), (0.46, 1)]
    profile += [(0.38, 1), (0.28, 0.8)]
    glaze = create_mottled(hex_color, 0.13, 30, roughness)
    add_lathe([(radius * r, height * z) for r, z in profile], glaze, smoothing=3)


def add_bowl(radius: float, hex_color: str, fruit_hex: str | None = None) -> None:
    profile = [(0.35, 0), (0.8, 0.14), (1, 0.48), (0.95, 0.48), (0.75, 0.18), (0, 0.06)]
    add_lathe(
        [(radius * r, radius * z) for r, z in profile], create_mottled(hex_color, 0.1, 40, 0.4)
    )
    if fruit_hex is None:
        return
    peel = create_mottled(fruit_hex, 0.1, 60, 0.4)
    ring = [(0.07 * np.cos(angle), 0.07 * np.sin(angle), 0.06) for angle in np.arange(5) * 1.26]
    for index, position in enumerate([*ring, (0, 0, 0.1)]):
        with place_at(*position, yaw=67 * index, pitch=75):
            add_lathe([(0, -0.04), (0.036, -0.034), (0.036, 0.034), (0, 0.04)], peel, smoothing=3)


def add_books(colors: str) -> None:
    """Add a stack of books, each 0.03 m thick, from the bottom up."""
    paper = create_paint("#E9E3D3", 0.9)
    for index, hex_color in enumerate(colors.split()):
        x, y, cover = 0.14 - 0.012 * index, 0.105 - 0.008 * index, create_paint(hex_color)
        with place_at(z=0.03 * index, yaw=7 * (-1) ** index):
            add_box((0.004 - x, x - 0.004), (0.003 - y, y - 0.004), (0.003, 0.027), paper, 0.001)
            add_box((-x, x), (-y, 0.003 - y), (0, 0.03), cover, 0.001)
            for z in (0, 0.027):
                add_box((-x, x), (0.002 - y, y), (z, z + 0.003), cover, 0.001)


def add_candlestick(height: float) -> None:
    profile = [(0.04, 0), (0.04, 0.008), (0.005, 0.015), (0.005, height - 0.03), (0.017, height)]
    add_lathe(profile, create_metal(BRASS))
    add_disc(0.01, (height - 0.01, height + 0.2), create_paint("#F0E9D8", 0.4))


def add_lampshade(radius: float, bottom: float, height: float) -> None:
    profile = [(radius, bottom), (0.72 * radius, bottom + height)]
    add_lathe(profile, create_lampshade(), smoothing=0, flute_depth=0.018)


def add_table_lamp(hex_color: str) -> None:
    add_vase(0.11, 0.3, hex_color, 0.3)
    add_disc(0.012, (0.28, 0.4), create_metal(BRASS))
    add_lampshade(0.19, 0.33, 0.23)


def add_floor_lamp() -> None:
    brass = create_metal(BRASS)
    add_disc(0.14, (0, 0.022), brass)
    add_disc(0.011, (0.02, 1.45), brass)
    add_lampshade(0.23, 1.36, 0.29)


def add_pendant(bottom: float, hex_color: str) -> None:
    brass = create_metal(BRASS)
    dome = [(0.25, bottom), (0.235, bottom + 0.13), (0.1, bottom + 0.21), (0, bottom + 0.215)]
    add_lathe(dome, create_paint(hex_color, 0.35), smoothing=3)
    add_disc(0.022, (bottom + 0.2, bottom + 0.28), brass)
    add_tube([(0, 0, bottom + 0.2), (0, 0, CEILING_Z)], (0.004, 0.004), brass)
    add_disc(0.06, (CEILING_Z - 0.022, CEILING_Z), brass)

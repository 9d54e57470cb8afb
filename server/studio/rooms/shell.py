"""The room itself: walls, floor, trim, the window and the daylight."""

from dataclasses import dataclass
from itertools import pairwise
from math import radians

import bpy
import numpy as np
from bpy.types import Material

from studio.rooms.materials import create_matte, create_metal, create_paint, create_wood
from studio.rooms.meshes import Interval, Vector3, add_box, add_frame, link_object, place_at

CEILING_Z = 2.7
REAR_Y = -5.6
WALL_THICKNESS = 0.2
CASING_WIDTH = 0.09
PLANK_WIDTH = 0.15


@dataclass(frozen=True)
class Window:
    """An opening centered on x = 0, with `sash_count` sashes divided at `rail_fractions`."""

    width: float
    z: Interval
    sash_count: int
    rail_fractions: tuple[float, ...]

    @property
    def x(self) -> Interval:
        return -self.width / 2, self.width / 2


def add_shell(x: Interval, window: Window, wall_hex: str, floor_hex: str) -> None:
    wall, trim = create_matte(wall_hex), create_paint("#F0EEE8", 0.35)
    y, z, wall_y = (REAR_Y, 0), (0, CEILING_Z), (0, WALL_THICKNESS)
    outer_x = (x[0] - WALL_THICKNESS, x[1] + WALL_THICKNESS)
    for span_x, span_y, span_z in (
        ((outer_x[0], window.x[0]), wall_y, z),
        ((window.x[1], outer_x[1]), wall_y, z),
        (window.x, wall_y, (0, window.z[0])),
        (window.x, wall_y, (window.z[1], CEILING_Z)),
        ((outer_x[0], x[0]), y, z),
        ((x[1], outer_x[1]), y, z),
    ):
        add_box(span_x, span_y, span_z, wall, bevel=0).data.shade_flat()
    white = create_matte("#F3F2EF")
    add_box(outer_x, (REAR_Y - WALL_THICKNESS, REAR_Y), z, white)
    add_box(outer_x, (REAR_Y, WALL_THICKNESS), (CEILING_Z, CEILING_Z + 0.2), white)
    add_floor(x, create_wood(floor_hex, 0.36, 0.17))
    add_moldings(x, trim)
    with place_at(x[0], yaw=90):
        add_moldings(y, trim)
    with place_at(x[1], yaw=-90):
        add_moldings((0, -REAR_Y), trim)
    add_window(window, trim)


def add_floor(x: Interval, wood: Material) -> None:
    """Lay staggered planks that run toward the window."""
    rng = np.random.default_rng(1)
    add_box(x, (REAR_Y, 0), (-0.2, -0.01), create_paint("#2B2119"))
    with place_at(yaw=-90):
        for edge in np.arange(*x, PLANK_WIDTH):
            joints = np.cumsum(rng.uniform(1.1, 1.9, 7)) - rng.uniform(1.9, 3)
            for start, end in pairwise(np.clip(joints, 0, -REAR_Y)):
                if end - start > 0.01:
                    across = (edge, edge + PLANK_WIDTH - 0.001)
                    add_box((start, end - 0.001), across, (-0.02, 0), wood, 0.0012)


def add_moldings(x: Interval, trim: Material) -> None:
    add_box(x, (-0.018, 0), (0.002, 0.11), trim)
    add_box(x, (-0.011, 0), (0.11, 0.14), trim, 0.007)
    for projection, drop in ((0.014, 0.085), (0.035, 0.055), (0.06, 0.022)):
        add_box(x, (-projection, 0), (CEILING_Z - drop, CEILING_Z), trim, 0.009)


def add_window(window: Window, trim: Material) -> None:
    (left, right), (bottom, top) = window.x, window.z
    outer_x = (left - CASING_WIDTH, right + CASING_WIDTH)
    outer_z = (bottom - CASING_WIDTH, top + CASING_WIDTH)
    add_frame(outer_x, (-0.018, 0), outer_z, CASING_WIDTH, trim)
    add_frame(outer_x, (-0.03, -0.018), outer_z, 0.022, trim)
    add_frame(window.x, (-0.008, WALL_THICKNESS), window.z, 0.014, trim)
    sill_x = (outer_x[0] - 0.02, outer_x[1] + 0.02)
    add_box(sill_x, (-0.06, 0.1), (bottom - 0.008, bottom + 0.022), trim, 0.008)
    latch = create_metal("#B89B62")
    for sash_x in pairwise(np.linspace(left + 0.014, right - 0.014, window.sash_count + 1)):
        add_frame(sash_x, (0.08, 0.13), (bottom + 0.022, top - 0.014), 0.048, trim)
        for fraction in window.rail_fractions:
            height = bottom + fraction * (top - bottom)
            add_box(sash_x, (0.088, 0.12), (height - 0.012, height + 0.012), trim)
        middle = sum(sash_x) / 2
        add_box(
            (middle - 0.04, middle + 0.04), (0.06, 0.08), (bottom + 0.042, bottom + 0.052), latch
        )
    with place_at(0, 0.3, (bottom + top) / 2 + 0.2, pitch=-78):
        add_area_light((window.width + 0.3, top - bottom + 0.2), 34 * window.width, (0.92, 0.97, 1))


def add_area_light(size: tuple[float, float], watts: float, color: Vector3) -> None:
    """Add a light that points down and that the camera cannot see."""
    light = link_object(bpy.data.lights.new("area", "AREA"))
    light.data.shape = "RECTANGLE"
    light.data.size, light.data.size_y = size
    light.data.energy, light.data.color = watts, color
    light.visible_camera = False


def add_fill_light(x: float, y: float, yaw: float, watts: float) -> None:
    """Add daylight from a second window, outside the frame. A yaw of 0 points along +y."""
    with place_at(x, y, 1.55, yaw=yaw, pitch=78):
        add_area_light((1.7, 1.6), watts, (0.92, 0.96, 1))


def add_camera(position: Vector3, yaw: float, focal_length_mm: float) -> None:
    """Add a level camera, so that verticals stay vertical."""
    camera = bpy.context.scene.camera = link_object(bpy.data.cameras.new("camera"))
    camera.data.lens = focal_length_mm
    camera.location, camera.rotation_euler = position, (radians(90), 0, radians(yaw))

"""Meshes of rods, tracks, brackets, finials, rings and eyelets. Lengths are meters."""

import numpy as np
from numpy.typing import ArrayLike

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.mesh import (
    Surface,
    compute_cross_products,
    normalize_vectors,
    stack_components,
)
from pleatwise.imaging.render.placement import Rod

ROD_RADIUS = 0.0135
ROD_SEGMENT_LENGTH = 0.04
BRACKET_OFFSET = 0.022
FINIAL_OFFSET = 0.042
MAX_UNSUPPORTED_LENGTH = 2.2
RING_RADIUS = 0.0235
RING_WIRE_RADIUS = 0.0032
EYELET_RADIUS = 0.0245
EYELET_WIRE_RADIUS = 0.0062
TRACK_HALF_HEIGHT = 0.012
SIDE_COUNT = 16

X_AXIS, Y_AXIS, Z_AXIS = np.eye(3)
# Profiles are (distance along the axis, radius) pairs. Repeated points keep an edge crisp.
BALL_PROFILE = [(0.04 - 0.024 * np.cos(a), 0.024 * np.sin(a)) for a in np.linspace(0.4, np.pi, 12)]
FINIAL_PROFILE = [
    *[(0, 0), (0, 0.0165), (0.001, 0.0175), (0.008, 0.0175), (0.009, 0.0165), (0.012, 0.01)],
    *BALL_PROFILE,
]
SOCKET_PROFILE = [(-0.014, 0), (-0.014, 0.018), (-0.013, 0.019), (0.012, 0.019), (0.012, 0)]
COLLAR_PROFILE = [
    (-0.007, 0),
    (-0.007, 0.017),
    (-0.006, 0.018),
    (0.006, 0.018),
    (0.007, 0.017),
    (0.007, 0),
]
WALL_PLATE_PROFILE = [(0, 0.027), (0.005, 0.027), (0.007, 0.025), (0.007, 0.011), (0.012, 0.0065)]


def build_pole(rod: Rod) -> list[Surface]:
    """Return a round pole with its brackets, and a finial on each free end."""
    first, last = rod.pairs[0], rod.pairs[-1]
    y, z = first.top, first.z
    parts, ends = [], []
    for x, sign, is_free in (
        (first.left, -1, rod.has_free_left_end),
        (last.right, 1, rod.has_free_right_end),
    ):
        ends.append(x + sign * FINIAL_OFFSET * is_free)
        profile = FINIAL_PROFILE if is_free else SOCKET_PROFILE
        parts.append(_revolve_profile(profile, (ends[-1], y, z), sign * X_AXIS))
        if is_free:
            parts += _build_bracket(x + sign * BRACKET_OFFSET, y, z)
    if z > 0:
        for pair in rod.pairs:
            if last.right - first.left > MAX_UNSUPPORTED_LENGTH:
                parts += _build_bracket((pair.left + pair.right) / 2, y, z)
    profile = [(x, ROD_RADIUS) for x in _divide_length(ends[0], ends[1])]
    return [*parts, _revolve_profile(profile, (0, y, z), X_AXIS)]


def build_track(rod: Rod) -> list[Surface]:
    """Return a slim track with capped ends and its wall brackets."""
    first, last = rod.pairs[0], rod.pairs[-1]
    left, right = first.left - 0.012, last.right + 0.012
    x = np.concatenate([[left, left], _divide_length(left + 0.001, right - 0.001), [right, right]])
    sizes = np.pad(np.full(len(x) - 2, TRACK_HALF_HEIGHT), 1)[None, :]
    angles = np.linspace(0, 2 * np.pi, 2 * SIDE_COUNT + 1)[:, None]
    up, forward = (np.sign(v) * np.abs(v) ** 0.55 for v in (np.cos(angles), np.sin(angles)))
    parts = [Surface(stack_components(x, first.top + sizes * up, first.z + sizes * forward))]
    if first.z > 0:
        bracket_count = 2 + int((right - left) / MAX_UNSUPPORTED_LENGTH)
        profile = [(0, 0.017), (0.004, 0.017), (0.004, 0.007), (first.z, 0.007)]
        for bracket_x in np.linspace(left + 0.06, right - 0.06, bracket_count):
            parts.append(_revolve_profile(profile, (bracket_x, first.top + 0.004, 0), Z_AXIS))
    return parts


def build_ring(x: float, rod_y: float, rod_z: float, swivel: float) -> list[Surface]:
    """Return a ring that rests on the rod, turned by `swivel` radians, and the pin below it."""
    center_y = rod_y + ROD_RADIUS + RING_WIRE_RADIUS - RING_RADIUS
    axis = np.array([np.cos(swivel), 0, np.sin(swivel)])
    ring = _build_torus((x, center_y, rod_z), axis, RING_RADIUS, RING_WIRE_RADIUS)
    return [ring, build_pin(x, center_y - RING_RADIUS, rod_z)]


def build_pin(x: float, top: float, z: float) -> Surface:
    """Return the hook by which a ring or a track's carrier holds the cloth."""
    return _revolve_profile(
        [(0, 0.003), (0.007, 0.003), (0.02, 0.001)], (x, top, z - 0.003), -Y_AXIS
    )


def build_eyelet(center: FloatArray, normal: FloatArray) -> Surface:
    return _build_torus(center, normal, EYELET_RADIUS, EYELET_WIRE_RADIUS)


def _build_bracket(x: float, y: float, z: float) -> list[Surface]:
    arm = _revolve_profile([*WALL_PLATE_PROFILE, (z, 0.0065)], (x, y, 0), Z_AXIS)
    return [arm, _revolve_profile(COLLAR_PROFILE, (x, y, z), X_AXIS)]


def _build_torus(center: ArrayLike, axis: FloatArray, radius: float, wire_radius: float) -> Surface:
    angles = np.linspace(0, 2 * np.pi, 9)
    profile = wire_radius * np.column_stack([-np.cos(angles), np.sin(angles)]) + [0, radius]
    return _revolve_profile(profile, center, axis)


def _revolve_profile(profile: ArrayLike, origin: ArrayLike, axis: FloatArray) -> Surface:
    distances, radii = np.asarray(profile).T
    first = normalize_vectors(
        compute_cross_products(axis, Z_AXIS if abs(axis[1]) > 0.9 else Y_AXIS)
    )
    angles = np.linspace(0, 2 * np.pi, SIDE_COUNT + 1)
    circle = np.outer(first, np.cos(angles)) + np.outer(
        compute_cross_products(axis, first), np.sin(angles)
    )
    centers = np.asarray(origin)[:, None] + np.outer(axis, distances)
    return Surface((centers[:, None, :] + circle[:, :, None] * radii).astype(np.float32))


def _divide_length(start: float, end: float) -> FloatArray:
    return np.linspace(start, end, 2 + int((end - start) / ROD_SEGMENT_LENGTH))

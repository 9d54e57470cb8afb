"""The mesh of a roman shade: a side profile swept across the window. Lengths are meters."""

import numpy as np
from scipy.interpolate import make_interp_spline

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.curves import compute_bell, create_noise, smooth_step
from pleatwise.imaging.render.mesh import ROW_AXIS, Cloth, Surface, stack_components
from pleatwise.imaging.render.panel import Tailoring
from pleatwise.imaging.render.placement import Span
from pleatwise.imaging.render.sewing import SIDE_HEM_WIDTH, create_wrinkles
from pleatwise.imaging.style import Heading, OpeningState

LOWERED_RATIOS = {OpeningState.OPEN: 0.3, OpeningState.HALF_OPEN: 0.58, OpeningState.CLOSED: 1.0}
MIN_RAISED_LENGTH = 0.36
RING_ROW_SPACING = 0.2
HOBBLE_SPACING = 0.155
HOBBLE_OVERLAP = 0.035
STACK_FOLD_HEIGHT = 0.11
MAX_STACK_FOLD_COUNT = 4
HEADRAIL_HEIGHT = 0.04
BOTTOM_HEM_HEIGHT = 0.045
RELAXED_SAG_RATIO = 0.11
MAX_SINGLE_CURVE_WIDTH = 1.35
ROW_STEP = 0.0035
COLUMN_STEP = 0.012
POINTS_PER_CONTROL = 12


def build_shade(span: Span, tailoring: Tailoring) -> Cloth:
    heading, rng = tailoring.style.heading, tailoring.rng
    full_length = span.top - span.bottom
    length = LOWERED_RATIOS[tailoring.opening_state] * full_length
    length = max(length, min(MIN_RAISED_LENGTH, 0.45 * full_length))
    curve_count = int(np.ceil(span.width / MAX_SINGLE_CURVE_WIDTH))
    sag = 0.0
    if heading is Heading.RELAXED:
        sag = min(RELAXED_SAG_RATIO * span.width / curve_count, 0.3 * length)
        if tailoring.opening_state is not OpeningState.CLOSED:
            length -= sag / 2

    controls, stack_index = _outline_profile(heading, length, full_length - length, rng)
    row_step = ROW_STEP * np.sqrt(tailoring.coarseness)
    drops, forward, down, stack_start = _sample_profile(controls, stack_index, row_step)
    column_count = 8 + int(span.width / (COLUMN_STEP * tailoring.coarseness))
    across = np.linspace(-span.width / 2, span.width / 2, column_count, dtype=np.float32)[None, :]
    edge_distance = span.width / 2 - np.abs(across)

    # Fabric that is held by neither the headrail nor tension moves the most.
    looseness = smooth_step(0, 0.035, forward) + 0.25 * smooth_step(0, 0.3, drops)
    x = (span.left + span.right) / 2 + across
    x = x + 0.0022 * looseness * create_noise(rng, down / 0.14, across / 0.8)
    y = span.top - drops + 0.0028 * looseness * create_noise(rng, down / 0.2, across / 0.4)
    z = span.z + forward + 0.003 * looseness * create_noise(rng, down / 0.15, across / 0.22)
    z += 0.0016 * smooth_step(0, 0.25, drops) * create_noise(rng, down / 0.7, across / 0.11)
    z -= 0.004 * compute_bell(edge_distance, 0, 0.012)

    layer_counts = 1 + 1.0 * (edge_distance < SIDE_HEM_WIDTH) + 6.0 * (drops < HEADRAIL_HEIGHT)
    layer_counts += 2.0 * (down > down.max() - BOTTOM_HEM_HEIGHT)
    seam_weight = 0.5 * compute_bell(edge_distance, SIDE_HEM_WIDTH, 0.025)
    if heading is Heading.FLAT:
        rib_distance = np.abs((drops / RING_ROW_SPACING + 0.5) % 1 - 0.5) * RING_ROW_SPACING
        is_face = (down < stack_start) & (drops > HEADRAIL_HEIGHT)
        z -= is_face * 0.0022 * np.exp(-rib_distance / 0.025)
        layer_counts += 1.5 * is_face * compute_bell(rib_distance, 0, 0.007)
        seam_weight = seam_weight + 0.5 * is_face * compute_bell(rib_distance, 0, 0.02)
    if heading is Heading.RELAXED:
        swag = np.abs(np.sin(np.pi * curve_count * (across / span.width + 0.5)))
        swag = 1 - (1 - swag**0.9) ** 1.15
        weight = 0.45 * smooth_step(stack_start - 0.45, stack_start + 0.1, down) * (drops / length)
        weight += 0.55 * np.clip((down - stack_start) / (down.max() - stack_start), 0, 1)
        y -= sag * swag * weight
        z += 0.22 * sag * swag * weight * smooth_step(0, 0.02, forward + 0.01)

    positions = stack_components(x, y, z)
    wrinkles = create_wrinkles(rng, down, across, seam_weight) * smooth_step(0, 0.12, drops)
    positions += Surface(positions).normals * (0.8 * tailoring.wrinkle_scale * wrinkles)
    coordinates = stack_components(across, down)
    return Cloth(positions, coordinates, layer_counts.astype(np.float32), ROW_AXIS)


def _outline_profile(
    heading: Heading, length: float, raised_length: float, rng: np.random.Generator
) -> tuple[list[tuple[float, float]], int]:
    """Return (drop, forward) control points, and the index of the point where the stack starts."""
    fold_count = min(int(np.ceil(raised_length / RING_ROW_SPACING)), MAX_STACK_FOLD_COUNT)
    if heading is Heading.RELAXED:
        fold_count = max(fold_count, 2)
    scale = min(length / MIN_RAISED_LENGTH, 1.0)
    reveal = scale * (0.018 if heading is Heading.RELAXED else 0.03)
    fold_height = scale * STACK_FOLD_HEIGHT
    face_length = length - (fold_height + fold_count * reveal if fold_count else 0.02 * scale)

    controls = [(0.0, -0.035), (0.0, -0.02), (0.0, -0.006), (0.006 * scale, 0.0)]
    if heading is Heading.HOBBLED:
        loop_count = max(round(face_length / HOBBLE_SPACING), 1)
        spacing = (face_length - 0.02 * scale) / loop_count
        for index in range(loop_count):
            start = 0.015 * scale + index * spacing
            bulge = 0.04 * rng.uniform(0.9, 1.1)
            controls += _outline_loop(start, spacing + HOBBLE_OVERLAP * scale, 0, bulge, -0.004)
    else:
        steps = np.linspace(0.015 * scale, face_length - 0.02 * scale, 2 + int(face_length / 0.04))
        controls += [(drop, 0.0) for drop in steps]

    stack_index = len(controls)
    for index in range(fold_count):
        start = face_length + index * reveal
        base = -0.003 * index
        bulge = (0.052 - 0.0105 * index) * rng.uniform(0.92, 1.08)
        controls += _outline_loop(start, fold_height, base, bulge, base - 0.003)
    hem_base = -0.003 * fold_count - 0.002
    hem_steps = np.linspace(controls[-1][0], length, 5)[1:]
    return controls + [(drop, hem_base) for drop in hem_steps], stack_index


def _outline_loop(
    start: float, height: float, base: float, bulge: float, back: float
) -> list[tuple[float, float]]:
    """Return a teardrop fold that hangs from `start` and turns back up behind itself."""
    return [
        (start, base),
        (start + 0.25 * height, base + 0.28 * bulge),
        (start + 0.55 * height, base + 0.75 * bulge),
        (start + 0.8 * height, base + bulge),
        (start + 0.95 * height, base + 0.86 * bulge),
        (start + height, base + 0.55 * bulge),
        (start + 0.94 * height, base + 0.26 * bulge),
        (start + 0.8 * height, back + 0.008),
    ]


def _sample_profile(
    controls: list[tuple[float, float]], stack_index: int, step: float
) -> tuple[FloatArray, FloatArray, FloatArray, float]:
    """Return columns of drop, forward distance and arc length, and the stack's arc length."""
    spline = make_interp_spline(np.arange(len(controls)), controls, k=2)
    points = spline(np.linspace(0, len(controls) - 1, len(controls) * POINTS_PER_CONTROL))
    arc_lengths = np.pad(np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1)), (1, 0))
    down = np.linspace(0, arc_lengths[-1], 8 + int(arc_lengths[-1] / step))
    drops, forward = (np.interp(down, arc_lengths, values) for values in points.T)
    columns = stack_components(drops, forward, down)[..., None]
    return columns[0], columns[1], columns[2], float(arc_lengths[stack_index * POINTS_PER_CONTROL])

"""The side profile of a roman shade, from the headrail down. Lengths are meters."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.curves import evaluate_spline
from pleatwise.imaging.render.mesh import stack_components
from pleatwise.imaging.style import Heading

RING_ROW_SPACING = 0.2
HOBBLE_SPACING = 0.155
HOBBLE_OVERLAP = 0.035
HOBBLE_BULGE = 0.046
LEAD_IN_HEIGHT = 0.06
FULL_SIZE_LENGTH = 0.36
MAX_STACK_FOLD_COUNT = 4
POINTS_PER_CONTROL = 12

ControlPoints = list[tuple[float, float]]


@dataclass(frozen=True)
class StackShape:
    """The folds of the raised fabric. Each shows `reveal` below the one in front of it."""

    fold_height: float
    bulge: float
    reveal: float
    min_fold_count: int


STACK_SHAPES = {
    Heading.FLAT: StackShape(0.125, 0.05, 0.032, 0),
    Heading.HOBBLED: StackShape(0.11, 0.055, 0.03, 0),
    Heading.RELAXED: StackShape(0.12, 0.062, 0.014, 2),
}


@dataclass(frozen=True, eq=False)
class Profile:
    """Columns of the distance below the top, in front of the face, and along the fabric.

    The stack starts `stack_start` along the fabric.
    """

    drops: FloatArray
    forward: FloatArray
    down: FloatArray
    stack_start: float


def create_profile(
    heading: Heading, length: float, raised_length: float, step: float, rng: np.random.Generator
) -> Profile:
    """Return a profile `length` tall, with `raised_length` stacked and rows `step` apart."""
    shape = STACK_SHAPES[heading]
    fold_count = int(np.ceil(raised_length / RING_ROW_SPACING))
    fold_count = min(max(fold_count, shape.min_fold_count), MAX_STACK_FOLD_COUNT)
    scale = min(length / FULL_SIZE_LENGTH, 1.0)
    fold_height, reveal = scale * shape.fold_height, scale * shape.reveal
    stack_top = length - (fold_height + fold_count * reveal if fold_count else 0.02 * scale)
    # A smooth face curves gradually into the first fold.
    lead_in = 0 if heading is Heading.HOBBLED or fold_count == 0 else scale * LEAD_IN_HEIGHT
    face_length = stack_top - lead_in

    controls = _outline_face(heading, face_length, scale, rng)
    stack_index = len(controls)
    for index in range(fold_count):
        start = stack_top + (index + rng.uniform(-0.2, 0.2)) * reveal
        bulge = shape.bulge * (1 - 0.2 * index) * rng.uniform(0.92, 1.08)
        rise = lead_in if index == 0 else 0
        controls += _outline_loop(start - rise, fold_height + rise, -0.003 * index, bulge)
    hem_drops = np.linspace(controls[-1][0], length, 5)[1:]
    controls += [(drop, -0.003 * fold_count - 0.002) for drop in hem_drops]

    # Repeated end points make the spline reach them.
    control_rows = np.pad(np.array(controls, np.float32), ((2, 3), (0, 0)), "edge")
    coordinates = np.linspace(0, len(controls) + 1, (len(controls) + 1) * POINTS_PER_CONTROL)
    points = evaluate_spline(control_rows, coordinates)
    arc_lengths = np.pad(np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1)), (1, 0))
    down = np.linspace(0, arc_lengths[-1], 8 + int(arc_lengths[-1] / step))
    drops, forward = (np.interp(down, arc_lengths, values) for values in points.T)
    columns = stack_components(drops, forward, down)[..., None]
    stack_start = float(arc_lengths[(stack_index + 1) * POINTS_PER_CONTROL])
    return Profile(columns[0], columns[1], columns[2], stack_start)


def _outline_face(
    heading: Heading, length: float, scale: float, rng: np.random.Generator
) -> ControlPoints:
    """Return (drop, forward) points over the headrail and down to the stack."""
    controls = [(0.0, -0.03), (0.0, -0.018), (0.0, -0.006), (0.006 * scale, 0.0)]
    start, end = 0.015 * scale, length - 0.01 * scale
    if heading is not Heading.HOBBLED:
        return controls + [(drop, 0.0) for drop in np.linspace(start, end, 2 + int(length / 0.04))]
    loop_count = max(round(length / HOBBLE_SPACING), 1)
    height = (end - start) / loop_count + HOBBLE_OVERLAP * scale
    for drop in np.linspace(start, end, loop_count, endpoint=False):
        controls += _outline_loop(drop, height, 0, HOBBLE_BULGE * rng.uniform(0.88, 1.12))
    return controls


def _outline_loop(start: float, height: float, base: float, bulge: float) -> ControlPoints:
    """Return a teardrop fold that hangs from `start` and turns back up behind itself."""
    teardrop = [
        (0, 0),
        (0.25, 0.25),
        (0.52, 0.78),
        (0.78, 1.06),
        (0.97, 0.88),
        (1.03, 0.52),
        (0.96, 0.2),
        (0.74, 0.06),
    ]
    return [(start + drop * height, base + forward * bulge) for drop, forward in teardrop]

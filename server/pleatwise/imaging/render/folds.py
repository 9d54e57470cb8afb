"""Cross-sections of drapery: the folds of the body and of each heading. Lengths are meters."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import uniform_filter1d

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.curves import (
    compute_bell,
    create_noise,
    interpolate_linearly,
    smooth_step,
)
from pleatwise.imaging.style import Heading

PLEAT_TACK_DROP = 0.095
PLEAT_PHASE_RADIUS = 0.33
PLEAT_PROJECTION = 0.036
POCKET_CENTER_DROP = 0.062
POCKET_HALF_HEIGHT = 0.028
GATHERS_PER_FOLD = 3.4
SPREAD_RANGE_IN_FOLDS = 3.0


@dataclass(frozen=True)
class HeadingShape:
    """`spacing` and `depth` describe one fold of a closed panel.

    `top_offset` is the cloth's top relative to the rod's axis. `crest_bias` widens crests at the
    expense of troughs. `irregularity` scales the random variation. `stack_ratio` is an open
    panel's width over its closed width. `columns_per_fold` is the mesh's full resolution.
    """

    spacing: float
    depth: float
    top_offset: float
    header_height: float
    crest_bias: float
    irregularity: float
    stack_ratio: float
    columns_per_fold: int


HEADING_SHAPES = {
    Heading.PINCH_PLEAT: HeadingShape(0.128, 0.092, -0.042, 0.1, 0.4, 1.0, 0.52, 40),
    Heading.RIPPLE_FOLD: HeadingShape(0.125, 0.085, -0.02, 0.03, 0.05, 0.42, 0.54, 28),
    Heading.GROMMET: HeadingShape(0.185, 0.125, 0.045, 0.1, 0.1, 0.78, 0.48, 32),
    Heading.ROD_POCKET: HeadingShape(0.125, 0.074, POCKET_CENTER_DROP, 0.092, 0.3, 1.3, 0.52, 40),
}


@dataclass(frozen=True, eq=False)
class FoldGrid:
    """`drops` is a column of distances below the top. `phases` is a row that counts folds.

    Troughs lie at whole phases. `spacing` is the current width of one fold.
    """

    drops: FloatArray
    phases: FloatArray
    spacing: float
    rng: np.random.Generator

    def create_noise(self, height_m: float, width_in_folds: float) -> FloatArray:
        return create_noise(self.rng, self.drops / height_m, self.phases / width_in_folds)


def shape_folds(heading: Heading, grid: FoldGrid) -> tuple[FloatArray, FloatArray]:
    """Return the position along the rod in folds, and the distance in front of the rod."""
    shape = HEADING_SHAPES[heading]
    along, forward = _shape_body(shape, grid)
    if heading is Heading.PINCH_PLEAT:
        return _add_pleats(shape, grid, along, forward)
    if heading is Heading.ROD_POCKET:
        return _add_gathers(grid, along, forward)
    return along, forward


def _shape_body(shape: HeadingShape, grid: FoldGrid) -> tuple[FloatArray, FloatArray]:
    """Return round folds that are regular at the heading and drift apart toward the hem."""
    freedom = shape.irregularity * (1 - np.exp(-np.maximum(grid.drops - 0.08, 0) / 0.7))
    compression = min(grid.spacing / shape.spacing, 1.0)
    depth = shape.depth * (1.2 - 0.2 * compression)
    angle = 2 * np.pi * grid.phases
    wave = -np.cos(angle) / 2
    roundness = 1.3 - 0.65 * compression + 0.2 * freedom * grid.create_noise(1.2, 0.8)
    bias = shape.crest_bias + 0.25 * freedom * grid.create_noise(1.4, 1.0)
    bulge = roundness * np.sin(2 * angle) / (4 * np.pi) - bias * np.sin(angle) / (2 * np.pi)

    # Folds that swing forward spread out, and hide the neighbors that fall back.
    swing = freedom * np.tanh(grid.create_noise(3.5, 0.65))
    phase_step = float(grid.phases[0, 1])
    spread = np.cumsum(0.6 * phase_step * swing, axis=1) * smooth_step(-0.6, 1.8, grid.drops)
    spread -= uniform_filter1d(spread, round(SPREAD_RANGE_IN_FOLDS / phase_step), axis=1)
    along = grid.phases + spread + bulge * (1 + 0.55 * swing)
    along += 0.07 * freedom * grid.create_noise(1.3, 1.3)
    along += 0.22 * freedom * wave * grid.create_noise(2.0, 1.4)
    along += 0.04 * shape.irregularity * grid.create_noise(9.0, 0.9)

    forward = depth * wave * np.clip(1 + 0.33 * freedom * grid.create_noise(1.7, 0.7), 0.3, 1.3)
    forward += 0.017 * swing + 0.009 * freedom * grid.create_noise(1.6, 1.8)
    forward += 0.0036 * compression * freedom * grid.create_noise(0.7, 0.22)
    return along, forward


def _add_pleats(
    shape: HeadingShape, grid: FoldGrid, along: FloatArray, forward: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Blend the body into three-finger pleats, tacked together, with flat spaces between them."""
    offset = grid.phases % 1 - 0.5
    across = np.clip(offset / PLEAT_PHASE_RADIUS, -1, 1)
    beyond = (offset - across * PLEAT_PHASE_RADIUS) / (0.5 - PLEAT_PHASE_RADIUS)
    fingers = np.abs(np.cos(1.5 * np.pi * across)) ** 0.8
    envelope = np.sqrt(np.maximum(1 - across**4, 0))
    tack_distance = np.abs(grid.drops - PLEAT_TACK_DROP)
    spread = np.minimum(tack_distance / PLEAT_TACK_DROP, 1) ** 0.75

    projection = PLEAT_PROJECTION * (0.85 + 0.15 * spread)
    pleat_forward = projection * envelope * (0.42 + 0.58 * fingers)
    fan_radius = (0.007 + 0.019 * spread) * (1 + 0.12 * grid.create_noise(9.0, 1.0))
    fan_radius = np.minimum(fan_radius / grid.spacing, 0.46)
    base_radius = 0.45 * fan_radius
    radius = interpolate_linearly(base_radius, fan_radius, pleat_forward / projection)
    pleat_along = (
        grid.phases - offset + radius * np.sin(across * 1.2) + (0.5 - base_radius) * beyond
    )
    space_bow = 0.004 + 0.24 * np.sqrt(max(shape.spacing**2 - grid.spacing**2, 0))
    pleat_forward -= float(space_bow) * np.sin(np.abs(beyond) * np.pi / 2)

    below_tack = np.maximum(grid.drops - PLEAT_TACK_DROP, 0)
    crease_length = 0.2 * np.exp(0.4 * grid.create_noise(9.0, 0.4))
    creases = 0.02 * envelope * (fingers - 0.7) * np.exp(-below_tack / crease_length)
    release = 1 - np.exp(-below_tack / 0.15)
    return (
        interpolate_linearly(pleat_along, along, release),
        interpolate_linearly(pleat_forward, forward + creases, release),
    )


def _add_gathers(
    grid: FoldGrid, along: FloatArray, forward: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Blend the body into a pocket that is shirred over the rod, with a ruffle above it."""
    height = (POCKET_CENTER_DROP - grid.drops) / POCKET_HALF_HEIGHT
    pocket = np.sqrt(np.maximum(1 - height**2, 0))
    ruffle = smooth_step(0.8, 2.4, height)
    below_pocket = np.maximum(grid.drops - POCKET_CENTER_DROP - POCKET_HALF_HEIGHT, 0)

    gather_phases = GATHERS_PER_FOLD * grid.phases + 0.33 * grid.create_noise(0.5, 0.35)
    gather_phases += 0.14 * grid.create_noise(0.03, 0.25) * np.exp(-below_pocket / 0.03)
    gathers = np.abs(np.sin(np.pi * gather_phases)) ** 1.3 - 0.5
    gather_length = 0.4 * np.exp(0.6 * grid.create_noise(9.0, 0.3))
    gather_depth = 0.011 + 0.014 * ruffle + 0.022 * smooth_step(0, 0.09, below_pocket)
    gather_depth = gather_depth * np.exp(-below_pocket / gather_length)

    header = 0.024 * pocket + 0.007 * ruffle * grid.create_noise(1.0, 0.3)
    header -= 0.002 * compute_bell(np.abs(height), 1, 0.2)
    release = 1 - np.exp(-below_pocket / 0.24)
    return (
        interpolate_linearly(grid.phases, along, release),
        interpolate_linearly(header, forward, release) + gathers * gather_depth,
    )

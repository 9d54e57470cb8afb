"""The mesh of one drapery panel. Lengths are meters."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.curves import compute_bell, interpolate_linearly, smooth_step
from pleatwise.imaging.render.folds import HEADING_SHAPES, FoldGrid, shape_folds
from pleatwise.imaging.render.mesh import (
    COLUMN_AXIS,
    ROW_AXIS,
    Cloth,
    Surface,
    measure_segments,
    stack_components,
)
from pleatwise.imaging.render.placement import Span
from pleatwise.imaging.render.tailoring import PUCKER_WIDTH, SIDE_HEM_WIDTH, Tailoring
from pleatwise.imaging.render.tieback import gather_into_tieback
from pleatwise.imaging.style import Heading, Mount, OpeningState

BOTTOM_HEM_HEIGHT = 0.1
HEM_THICKNESS = 0.0007
HEM_EXTRA_LAYERS = 1.2
HEADER_EXTRA_LAYERS = 1.6
HEADER_ZONE_HEIGHT = 0.16
HEADER_ROW_STEP = 0.005
BODY_ROW_STEP = 0.018
SEAM_WIDTH = 0.003
MIN_COLUMNS_PER_FOLD = 12
MIN_FOLD_COUNT = 2
SHEER_FULLNESS = 1.2
CENTER_OVERLAP = 0.03
MIN_WALL_DISTANCE = 0.012
HALF_OPEN_RATIO = 0.72
MAX_STACK_WIDTH_AT_FULL_RATIO = 0.5
INSIDE_DEPTH_SCALE = 0.7


@dataclass(frozen=True, eq=False)
class Panel:
    """The first of `cloths` is the panel itself, whose columns divide into `fold_count` folds."""

    cloths: list[Cloth]
    fold_count: int


def build_panel(span: Span, is_left: bool, tailoring: Tailoring) -> Panel:
    """Return the left or right panel of the pair that hangs from a rod at the top of `span`."""
    style = tailoring.style
    shape = HEADING_SHAPES[style.heading]
    closed_width = span.width / 2 + CENTER_OVERLAP
    width = _choose_width(closed_width, shape.stack_ratio, tailoring.variant.opening_state)
    fullness = style.fullness * (SHEER_FULLNESS if tailoring.is_sheer else 1)
    fold_count = max(round(closed_width * fullness / shape.spacing), MIN_FOLD_COUNT)
    # A multiple of 4 puts columns on each crest and where the cloth crosses the rod.
    columns_per_fold = 4 * round(shape.columns_per_fold / tailoring.coarseness / 4)
    columns_per_fold = max(columns_per_fold, MIN_COLUMNS_PER_FOLD)
    phases = np.linspace(0, fold_count, fold_count * columns_per_fold + 1, dtype=np.float32)
    top = span.top + shape.top_offset
    length = top - span.bottom
    drops = _space_rows(length, shape.header_height, tailoring.coarseness)
    grid = FoldGrid(drops[:, None], phases[None, :], width / fold_count, tailoring.rng)

    cloths = [_sew_panel(_hang_cloth(grid, span, top, tailoring), grid, tailoring)]
    if tailoring.variant.opening_state is OpeningState.TIED_BACK:
        cloths = gather_into_tieback(cloths[0], width)
    return Panel([_attach_to_side(cloth, span, is_left) for cloth in cloths], fold_count)


def _choose_width(closed_width: float, stack_ratio: float, opening_state: OpeningState) -> float:
    stack_width = stack_ratio * closed_width
    if stack_width > MAX_STACK_WIDTH_AT_FULL_RATIO:
        stack_width = (stack_width + MAX_STACK_WIDTH_AT_FULL_RATIO) / 2
    widths = {
        OpeningState.OPEN: stack_width,
        OpeningState.HALF_OPEN: HALF_OPEN_RATIO * closed_width,
        OpeningState.CLOSED: closed_width,
        OpeningState.TIED_BACK: closed_width - 2 * CENTER_OVERLAP,
    }
    return widths[opening_state]


def _space_rows(length: float, header_height: float, coarseness: float) -> FloatArray:
    """Return drops that are dense in the heading and have a row on both sides of each seam."""
    header_end = min(HEADER_ZONE_HEIGHT, length / 2)
    header_count = max(round(header_end / (HEADER_ROW_STEP * np.sqrt(coarseness))), 2)
    body_count = max(round((length - header_end) / (BODY_ROW_STEP * coarseness)), 4)
    drops = np.concatenate(
        [
            np.linspace(0, header_end, header_count, endpoint=False),
            np.linspace(header_end, length, body_count),
        ]
    )
    for seam in (min(header_height, header_end), _find_hem_drop(length)):
        drops = drops[np.abs(drops - seam) > SEAM_WIDTH]
        drops = np.append(drops, [seam - SEAM_WIDTH / 2, seam + SEAM_WIDTH / 2])
    return np.sort(drops).astype(np.float32)


def _hang_cloth(grid: FoldGrid, span: Span, top: float, tailoring: Tailoring) -> FloatArray:
    """Return positions whose x runs from the outer edge, at 0, toward the window's center."""
    style = tailoring.style
    fold_count, length = float(grid.phases.max()), float(grid.drops.max())
    along, forward = shape_folds(style.heading, grid)
    progress = grid.phases / fold_count
    # The edges drift little, so a closed pair leaves no gap.
    along -= 0.8 * interpolate_linearly(along[:, :1], along[:, -1:] - fold_count, progress)
    x = along * grid.spacing
    if tailoring.variant.opening_state in (OpeningState.OPEN, OpeningState.HALF_OPEN):
        flare = 0.04 * smooth_step(0, 2.4, grid.drops) * (1.3 * progress - 0.3)
        x += flare * min(2 * fold_count * grid.spacing, 1.0)

    if style.mount is Mount.INSIDE:
        z = span.z + INSIDE_DEPTH_SCALE * forward
    else:
        # Folds that reach the wall flatten against it.
        clearance = span.z + forward - MIN_WALL_DISTANCE
        z = MIN_WALL_DISTANCE + (clearance + np.hypot(clearance, MIN_WALL_DISTANCE)) / 2
        if style.heading is not Heading.ROD_POCKET:
            # The outer edge returns to the wall.
            z = interpolate_linearly(MIN_WALL_DISTANCE, z, smooth_step(-0.1, 0.2, grid.phases))

    hem_lift = 0.003 * grid.create_noise(9.0, 0.9) - 0.05 * forward[-1] + 0.003
    y = top - grid.drops + hem_lift * (grid.drops / length) ** 2
    if style.heading is Heading.PINCH_PLEAT:
        y -= 0.0035 * np.cos(np.pi * grid.phases) ** 2 * compute_bell(grid.drops, 0, 0.1)
    if style.heading is Heading.ROD_POCKET:
        y += 0.002 * grid.create_noise(9.0, 0.25) * compute_bell(grid.drops, 0, 0.025)
    return stack_components(x, y, z)


def _sew_panel(positions: FloatArray, grid: FoldGrid, tailoring: Tailoring) -> Cloth:
    """Return the cloth at `positions`, with its hems, wrinkles and fabric coordinates."""
    across = _measure_fabric_width(positions, round(float(grid.phases.max())))
    mean_across = across.mean(axis=0)
    edge_distance = np.minimum(mean_across, mean_across[-1] - mean_across)
    hem_drop = _find_hem_drop(float(grid.drops.max()))
    is_header = grid.drops < HEADING_SHAPES[tailoring.style.heading].header_height
    is_hem = grid.drops > hem_drop
    extra_layers = HEADER_EXTRA_LAYERS * is_header + HEM_EXTRA_LAYERS * is_hem
    layer_counts = 1 + np.maximum(extra_layers, edge_distance < SIDE_HEM_WIDTH)

    hem_seam = compute_bell(grid.drops, hem_drop, PUCKER_WIDTH)
    seam_weight = hem_seam + compute_bell(edge_distance, SIDE_HEM_WIDTH, PUCKER_WIDTH)
    relief = tailoring.create_wrinkles(grid.drops, mean_across, seam_weight)
    relief = relief * smooth_step(0, 0.3, grid.drops) + np.float32(HEM_THICKNESS) * is_hem
    # The pattern is laid out from the leading edge, so the two panels match where they meet.
    coordinates = stack_components(across - mean_across[-1], grid.drops)
    positions = positions + Surface(positions).normals * relief
    return Cloth(positions, coordinates, layer_counts.astype(np.float32), COLUMN_AXIS)


def _find_hem_drop(length: float) -> float:
    return length - min(BOTTOM_HEM_HEIGHT, length / 8)


def _measure_fabric_width(positions: FloatArray, fold_count: int) -> FloatArray:
    """Return each vertex's arc length from the outer edge, with a constant width per fold."""
    row_count = positions.shape[ROW_AXIS]
    segments = measure_segments(positions, COLUMN_AXIS).reshape(row_count, fold_count, -1)
    fold_lengths = segments.sum(axis=2, keepdims=True)
    segments *= fold_lengths[row_count // 2 :].mean(axis=0) / fold_lengths
    return np.pad(np.cumsum(segments.reshape(row_count, -1), axis=1), ((0, 0), (1, 0)))


def _attach_to_side(cloth: Cloth, span: Span, is_left: bool) -> Cloth:
    x, y, z = cloth.positions
    across, down = cloth.fabric_coordinates
    if is_left:
        positions = stack_components(span.left + x, y, z)
        return Cloth(positions, cloth.fabric_coordinates, cloth.layer_counts, COLUMN_AXIS)
    return Cloth(
        stack_components(span.right - x, y, z)[..., ::-1],
        stack_components(-across, down)[..., ::-1],
        cloth.layer_counts[:, ::-1],
        COLUMN_AXIS,
    )

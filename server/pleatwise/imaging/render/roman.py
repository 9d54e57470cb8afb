"""The mesh of a roman shade: its profile swept across the window. Lengths are meters."""

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.generator import Variant
from pleatwise.imaging.render.curves import (
    compute_bell,
    create_noise,
    interpolate_linearly,
    smooth_step,
)
from pleatwise.imaging.render.mesh import ROW_AXIS, Cloth, Surface, stack_components
from pleatwise.imaging.render.placement import Span
from pleatwise.imaging.render.roman_profile import (
    FULL_SIZE_LENGTH,
    RING_ROW_SPACING,
    Profile,
    create_profile,
)
from pleatwise.imaging.render.tailoring import PUCKER_WIDTH, SIDE_HEM_WIDTH, Tailoring
from pleatwise.imaging.render.wall_limits import MIN_EXTENT
from pleatwise.imaging.style import Heading, Mount, OpeningState

# A variant's seed picks the share of the window that the shade covers from these ranges.
OPEN_RATIO_RANGE = (0.28, 0.38)
HALF_OPEN_RATIO_RANGE = (0.52, 0.66)
HEADRAIL_HEIGHT = 0.04
BOTTOM_HEM_HEIGHT = 0.045
FACE_WAVE_DEPTHS = {Heading.FLAT: 0.005, Heading.HOBBLED: 0.003, Heading.RELAXED: 0.0065}
BILLOW_DEPTH = 0.0055
RELAXED_SAG_RATIO = 0.115
MAX_SINGLE_CURVE_WIDTH = 1.35
ROW_STEP = 0.004
COLUMN_STEP = 0.018
RETURN_ROW_STEP = 0.012
RETURN_COLUMN_COUNT = 3
RETURN_INSET = 0.006


def build_shade(span: Span, tailoring: Tailoring) -> list[Cloth]:
    """Return the shade's face and its two returns."""
    face = _build_face(span, tailoring)
    return [face, *(_build_return(face, span, is_left) for is_left in (True, False))]


def _build_face(span: Span, tailoring: Tailoring) -> Cloth:
    heading = tailoring.style.heading
    full_length = span.top - span.bottom
    length = _choose_length(span, tailoring.variant)
    curve_count = int(np.ceil(span.width / MAX_SINGLE_CURVE_WIDTH))
    sag = min(RELAXED_SAG_RATIO * span.width / curve_count, 0.3 * length)
    if heading is Heading.RELAXED and length < full_length:
        length -= sag / 2
    elif heading is Heading.RELAXED and (
        tailoring.style.mount is Mount.INSIDE or span.bottom < sag
    ):
        # The floor, or the sill of a recess, stops the curve.
        sag /= 2
        length -= sag
    row_step = ROW_STEP * tailoring.coarseness**0.5
    profile = create_profile(heading, length, full_length - length, row_step, tailoring.rng)
    drops, down = profile.drops, profile.down
    column_count = 8 + int(span.width / (COLUMN_STEP * tailoring.coarseness))
    across = np.linspace(-span.width / 2, span.width / 2, column_count, dtype=np.float32)[None, :]
    edge_distance = span.width / 2 - np.abs(across)

    positions = _sweep_profile(profile, span, across, FACE_WAVE_DEPTHS[heading], tailoring.rng)
    positions[2] -= 0.004 * compute_bell(edge_distance, 0, 0.014)
    layer_counts = 1 + 1.0 * (edge_distance < SIDE_HEM_WIDTH) + 6.0 * (drops < HEADRAIL_HEIGHT)
    layer_counts += 2.0 * (down > down.max() - BOTTOM_HEM_HEIGHT)
    seam_weight = 0.5 * compute_bell(edge_distance, SIDE_HEM_WIDTH, PUCKER_WIDTH)
    if heading is Heading.FLAT:
        rib_distance = _measure_rib_distance(profile)
        positions += _compute_billow(profile, across, rib_distance, tailoring.rng)
        layer_counts += 1.5 * compute_bell(rib_distance, 0, 0.007)
        seam_weight = seam_weight + 0.6 * compute_bell(rib_distance, 0, 0.02)
    if heading is Heading.RELAXED:
        positions += _compute_sag(profile, curve_count * (across / span.width + 0.5), sag)

    wrinkles = tailoring.create_wrinkles(down, across, seam_weight) * smooth_step(0, 0.12, drops)
    positions += Surface(positions).normals * wrinkles
    return Cloth(
        positions, stack_components(across, down), layer_counts.astype(np.float32), ROW_AXIS
    )


def _build_return(face: Cloth, span: Span, is_left: bool) -> Cloth:
    """Return the flap that closes one side of the shade, from its folds back to the wall."""
    _, edge_y, edge_z = face.positions[:, :, 0 if is_left else -1]
    y = np.linspace(edge_y.max(), edge_y.min(), 3 + int(np.ptp(edge_y) / RETURN_ROW_STEP))
    rows = np.rint((y[0] - edge_y) / (y[0] - y[1])).astype(np.intp)
    back = min(span.z - RETURN_INSET, 0.0)
    front = np.full_like(y, back + RETURN_INSET)
    np.maximum.at(front, rows, edge_z)
    weights = np.linspace(0, 1, RETURN_COLUMN_COUNT)[:: 1 if is_left else -1]
    z = interpolate_linearly(back, front[:, None], weights)
    x = span.left + RETURN_INSET if is_left else span.right - RETURN_INSET
    across = (z - span.z - span.width / 2) * (1 if is_left else -1)
    coordinates = stack_components(across, span.top - y[:, None])
    return Cloth(stack_components(x, y[:, None], z), coordinates, np.full_like(z, 2), ROW_AXIS)


def _choose_length(span: Span, variant: Variant) -> float:
    if variant.opening_state is OpeningState.CLOSED:
        return span.top - span.bottom
    is_open = variant.opening_state is OpeningState.OPEN
    # A generator of its own gives every shade of the preview the same ratio.
    rng = np.random.default_rng(variant.seed)
    ratio = rng.uniform(*(OPEN_RATIO_RANGE if is_open else HALF_OPEN_RATIO_RANGE))
    length_to_sill = max(span.top - max(span.bottom, span.sill_height), MIN_EXTENT)
    return max(ratio * length_to_sill, min(FULL_SIZE_LENGTH, 0.45 * length_to_sill))


def _sweep_profile(
    profile: Profile, span: Span, across: FloatArray, wave_depth: float, rng: np.random.Generator
) -> FloatArray:
    """Return the profile at every position in `across`; loose folds wander more than the face."""
    down, hang = profile.down, smooth_step(0, 0.3, profile.drops)
    looseness = smooth_step(0, 0.04, profile.forward) + 0.25 * hang
    x = across + 0.0022 * looseness * create_noise(rng, down / 0.14, across / 0.8)
    y = 0.0034 * looseness * create_noise(rng, down / 0.2, across / 0.4) - profile.drops
    z = profile.forward + 0.0036 * looseness * create_noise(rng, down / 0.13, across / 0.2)
    z += wave_depth * hang * create_noise(rng, down / 0.7, across / 0.12)
    return stack_components((span.left + span.right) / 2 + x, span.top + y, span.z + z)


def _measure_rib_distance(profile: Profile) -> FloatArray:
    """Return each row's distance to the nearest rib that is sewn behind the flat face."""
    distance = np.abs((profile.drops / RING_ROW_SPACING + 0.5) % 1 - 0.5) * RING_ROW_SPACING
    has_ribs = (profile.down < profile.stack_start) & (profile.drops > RING_ROW_SPACING / 2)
    return np.where(has_ribs, distance, np.float32(RING_ROW_SPACING / 2))


def _compute_billow(
    profile: Profile, across: FloatArray, rib_distance: FloatArray, rng: np.random.Generator
) -> FloatArray:
    """Return the displacement of a flat face, which swells unevenly between its ribs."""
    slack = 1 + 0.45 * create_noise(rng, profile.down / RING_ROW_SPACING, across / 0.3)
    swell = BILLOW_DEPTH * slack * np.sin(np.pi * rib_distance / RING_ROW_SPACING)
    swell *= smooth_step(0, 0.1, profile.stack_start - profile.down)
    groove = 0.004 * np.exp(-rib_distance / 0.03) + 0.0022 * compute_bell(rib_distance, 0, 0.005)
    return stack_components(0, 0, swell * smooth_step(0, 0.15, profile.drops) - groove)


def _compute_sag(profile: Profile, curve_phases: FloatArray, sag: float) -> FloatArray:
    """Return the displacement of a shade that is lifted only at the whole `curve_phases`."""
    down, start = profile.down, profile.stack_start
    swag = 1 - (2 * (curve_phases % 1) - 1) ** 2
    # The lower a fold is in the stack, the deeper it hangs, so the folds fan out.
    weight = 0.3 * smooth_step(max(start - 0.5, 0), start + 0.1, down)
    weight += 0.7 * np.clip((down - start) / (down.max() - start), 0, 1)
    # Tension lines run from the lifted edges toward the middle of the face.
    lines = np.sin((down - 1.3 * sag * swag) * (2 * np.pi / 0.17))
    tension = 0.003 * lines * compute_bell(down, start, min(0.25, start / 2))
    # Above them, the unsupported face hangs in long, shallow curves.
    curves = np.sin((down - 2 * sag * swag) * (2 * np.pi / 0.43))
    tension += 0.0045 * curves * smooth_step(0, 0.5, down) * smooth_step(0, 0.2, start - down)
    belly = 0.2 * sag * swag * weight * smooth_step(-0.01, 0.02, profile.forward)
    return stack_components(0, -sag * swag * weight, belly + tension * np.sqrt(swag))

"""Sweeps a hanging panel to its outer edge and ties it with a band of the same fabric."""

from dataclasses import replace

import numpy as np

from pleatwise.imaging.render.curves import compute_bell, interpolate_linearly, smooth_step
from pleatwise.imaging.render.mesh import COLUMN_AXIS, Cloth, stack_components

TIE_DROP_RATIO = 0.6
SWEEP_SLACK = 0.62
BAND_HEIGHT_M = 0.075
BAND_SLOPE = 0.45
BAND_CLEARANCE_M = 0.006
BAND_ROW_COUNT = 7
BAND_COLUMN_COUNT = 41


def gather_into_tieback(panel: Cloth, width: float) -> list[Cloth]:
    """Return the tied panel and its band. x runs from 0 at the outer edge to `width`."""
    x, y, z = panel.positions
    drops = panel.fabric_coordinates[1][:, :1]
    length = float(drops.max())
    tie_drop = TIE_DROP_RATIO * length
    tie_width = min(0.085 + 0.065 * width, 0.6 * width)
    tail_width = min(2.5 * tie_width, 0.85 * width)
    inset = 0.2 * tie_width
    progress = x / width

    # The leading edge leaves the heading straight down, and bellies out just above the band.
    above = np.clip((drops - 0.08 * length) / (0.92 * tie_drop - 0.05 * length), 0, 1)
    taut = 1 - smooth_step(0, 1.25, above) / smooth_step(0, 1.25, 1)
    sweep = interpolate_linearly(taut, (1 - above**2.2) ** 0.9, SWEEP_SLACK)
    tail = 1 - np.exp(-np.maximum(drops - tie_drop - BAND_HEIGHT_M / 3, 0) / 0.22)
    widths = tie_width + (width - tie_width) * sweep + (tail_width - tie_width) * tail
    pinch = compute_bell(drops, tie_drop, 0.16 * min(length, 1.0))

    # Columns near the leading edge travel farther, so they droop over the band and end higher.
    droop = BAND_SLOPE * tie_width * compute_bell(drops, tie_drop, 0.3 * length) * (progress - 0.5)
    hem_rise = min(0.16 * (width - tie_width), 0.1 * length) * np.maximum(progress, 0) ** 1.6
    tied_y = y - droop + hem_rise * smooth_step(tie_drop, length, drops)

    center_z = float(np.median(z))
    bundle = 0.75 * np.sqrt(np.maximum(1 - (2 * progress - 1) ** 2, 0.05))
    tied_z = center_z + (z - center_z) * interpolate_linearly(1, bundle, pinch)
    tied_z += 0.03 * np.sin(np.pi * above**2) * np.sin(np.pi * np.clip(progress, 0, 1) * 0.8)
    positions = stack_components(
        inset * compute_bell(drops, tie_drop, 0.14 * length) + progress * widths, tied_y, tied_z
    )

    tie_row = int(np.abs(drops - tie_drop).argmin())
    tie_y, tie_radius = float(y[tie_row].mean()), float(positions[2, tie_row].max()) - center_z
    band = _build_band(tie_width, tie_y, center_z, tie_radius, min(BAND_HEIGHT_M, length / 12))
    band.positions[0] += inset
    return [replace(panel, positions=positions), band]


def _build_band(width: float, y: float, z: float, radius: float, height: float) -> Cloth:
    """Return a crescent that wraps the bundle and rises to a hook on the wall."""
    angles = np.linspace(-0.25 * np.pi, 1.35 * np.pi, BAND_COLUMN_COUNT)[None, :]
    rows = np.linspace(-0.5, 0.5, BAND_ROW_COUNT)[:, None]
    clearance = BAND_CLEARANCE_M * (1.8 - 4 * rows**2)
    cosine, sine = (np.sign(v) * np.abs(v) ** 0.7 for v in (np.cos(angles), np.sin(angles)))
    x = width / 2 - (width / 2 + clearance + 0.004) * cosine
    heights = height * (0.75 - 0.25 * cosine)
    positions = stack_components(
        x, y - BAND_SLOPE * (x - width / 2) - rows * heights, z + (radius + clearance) * sine
    )
    coordinates = stack_components(angles * (width / 2 + radius) / 2, rows * heights)
    return Cloth(positions, coordinates, np.full(x.shape, 4, np.float32), COLUMN_AXIS)

"""Learns the present color of the walls, which varies over a photo with the light."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.paint.filters import spread_values
from pleatwise.imaging.paint.interior import (
    Selection,
    dilate_selection,
    erode_selection,
    sample_evenly,
)
from pleatwise.imaging.paint.regions import find_regions

SAMPLE_COUNT = 400
MIN_SEED_RADIUS_PX = 7
WIDE_RADIUS_PX = 18
LARGE_REGION_SHARE = 0.015
LARGE_REGION_TOLERANCE_FACTOR = 2.2
EXTENSION_RADIUS_PX = 12
EXTENSION_STEP_COUNT = 2
MAX_EXTENSION_MISMATCH = 0.6
# Tolerances in log units. Trim is lighter than the wall, and shadows are darker.
HUE_TOLERANCE = 0.11
HUE_TOLERANCE_PER_SATURATION = 0.22
LIGHTER_TOLERANCE = 0.2
DARKER_TOLERANCE = 0.85
LATITUDE_PER_SATURATION = 1.0
SHADOW_SATURATION = 0.25
SEED_LUMINANCE_RANGE = (-1.3, 1.3)


@dataclass(frozen=True, eq=False)
class WallColor:
    """`seeds` are surely painted. `offsets` is each pixel's log color less that of nearby seeds.
    `hue` is the main color's log red/green and log blue/green.
    """

    seeds: Selection
    offsets: FloatArray
    hue: FloatArray

    def measure_mismatch(self) -> FloatArray:
        """Return each pixel's difference from the wall; below 1, it could be the same paint."""
        lightening = self.offsets[..., 0]
        darkening = np.clip(-lightening, 0, 1.5)
        # A strong hue identifies the paint, however much light falls on it.
        latitude = 1 + LATITUDE_PER_SATURATION * min(float(np.hypot(*self.hue)), 1)
        luminance = np.maximum(lightening / LIGHTER_TOLERANCE, -lightening / DARKER_TOLERANCE)
        # Light that reaches a shadow has bounced off the room, mostly off the wall itself.
        hue_offsets = self.offsets[..., 1:] - SHADOW_SATURATION * darkening[..., None] * self.hue
        tolerances = _compute_hue_tolerance(self.hue) * (1 + darkening.clip(max=1))
        hue = np.hypot(hue_offsets[..., 0], hue_offsets[..., 1]) / tolerances
        return np.asarray(np.hypot(luminance / latitude, hue))


def learn_wall_color(log_colors: FloatArray, smooth_wall: Selection) -> WallColor | None:
    """Seed from the broad regions of `smooth_wall` that have its most common color, if any."""
    regions = find_regions(smooth_wall)
    is_broad = regions.radii >= MIN_SEED_RADIUS_PX
    broad = regions.select(is_broad)
    if not broad.any():
        return None
    main_color = _find_main_color(sample_evenly(log_colors[broad], SAMPLE_COUNT))
    tolerance = _compute_hue_tolerance(main_color[1:])

    offsets = np.stack([regions.average(log_colors[..., i]) for i in range(3)], 1) - main_color
    # Daylight on one wall and a lamp on another give the same paint two hues.
    tolerances = tolerance * np.where(
        regions.areas > LARGE_REGION_SHARE * broad.size, LARGE_REGION_TOLERANCE_FACTOR, 1.2
    )
    is_alike = (
        (np.hypot(offsets[:, 1], offsets[:, 2]) < tolerances)
        & (offsets[:, 0] > SEED_LUMINANCE_RANGE[0])
        & (offsets[:, 0] < SEED_LUMINANCE_RANGE[1])
    )
    # A narrow region may be a baseboard or a door's panel, so it must match the wide ones near it.
    is_wide = regions.radii >= min(WIDE_RADIUS_PX, regions.radii[is_alike].max(initial=0) / 2)
    wide = regions.select(is_broad & is_alike & is_wide)
    if not wide.any():
        return None
    is_matching = (
        regions.average(_fit_seeds(log_colors, wide, main_color[1:]).measure_mismatch()) < 1
    )
    return _fit_seeds(log_colors, wide | regions.select(is_broad & is_matching), main_color[1:])


def extend_wall_color(color: WallColor, log_colors: FloatArray, wall: Selection) -> WallColor:
    """Add the wide areas of `wall` of a similar hue, however textured, then the narrow gaps."""
    hue_offsets = np.hypot(color.offsets[..., 1], color.offsets[..., 2])
    is_similar = hue_offsets < LARGE_REGION_TOLERANCE_FACTOR * _compute_hue_tolerance(color.hue)
    centers = erode_selection(wall & is_similar, EXTENSION_RADIUS_PX)
    wide = dilate_selection(centers, EXTENSION_RADIUS_PX - 2)
    color = _fit_seeds(log_colors, color.seeds | wide, color.hue)
    for _ in range(EXTENSION_STEP_COUNT):
        is_alike = erode_selection(wall & (color.measure_mismatch() < MAX_EXTENSION_MISMATCH), 1)
        color = _fit_seeds(log_colors, color.seeds | is_alike, color.hue)
    return color


def _fit_seeds(log_colors: FloatArray, seeds: Selection, hue: FloatArray) -> WallColor:
    local_colors = spread_values(log_colors, seeds.astype(np.float32), level_count=3)
    return WallColor(seeds, log_colors - local_colors, hue)


def _find_main_color(samples: FloatArray) -> FloatArray:
    hue_distances = np.linalg.norm(samples[:, None, 1:] - samples[:, 1:], axis=2)
    is_neighbor = hue_distances < HUE_TOLERANCE * 1.5
    return np.asarray(np.median(samples[is_neighbor[is_neighbor.sum(axis=1).argmax()]], axis=0))


def _compute_hue_tolerance(hue: FloatArray) -> float:
    return HUE_TOLERANCE + HUE_TOLERANCE_PER_SATURATION * float(np.hypot(*hue))

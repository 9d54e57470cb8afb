"""Finds the painted part of the walls.

The scene's WALL class is only a starting point: it includes pictures, doors and trim, and its
outline is approximate. The wall's own color and the photo's edges decide the rest.
"""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.paint.ceiling import straighten_ceiling
from pleatwise.imaging.paint.filters import smooth_within_edges, spread_values
from pleatwise.imaging.paint.interior import (
    Interior,
    Selection,
    dilate_selection,
    erode_selection,
    sample_evenly,
)
from pleatwise.imaging.paint.regions import Edges, compute_log_colors, find_edges, find_regions
from pleatwise.imaging.scene.description import SurfaceClass

MIN_WALL_SHARE = 0.01
CLASS_MARGIN_PX = 4
REGION_MAJORITY = 0.72
MIN_SEED_RADIUS_PX = 7
WIDE_RADIUS_PX = 18
SPECK_SHARE = 0.0002
MAX_SPOT_SHARE = 0.004
MAX_STRAY_SHARE = 0.002
STRAY_OVERLAP = 0.75
MAX_SPOT_MISMATCH = 1.6
LARGE_REGION_SHARE = 0.015
# Tolerances in log units. Trim is lighter than the wall, and shadows are darker.
HUE_TOLERANCE = 0.11
HUE_TOLERANCE_PER_SATURATION = 0.22
LIGHTER_TOLERANCE = 0.2
DARKER_TOLERANCE = 0.85
SEED_LUMINANCE_RANGE = (-1.3, 1.0)
MAX_FRAME_SHARE = 0.12
MIN_FRAME_COVERAGE = 0.8
MIN_FRAME_RECTANGULARITY = 0.72
FRAME_EDGE_STRENGTH = 1.8
SPREAD_RADIUS_PX = 24
EDGE_COST_PX = 40


def find_paint(interior: Interior) -> Selection:
    """Return the pixels where the walls' main color covers a wall."""
    log_colors = compute_log_colors(interior.colors)
    ceiling = straighten_ceiling(interior.select(SurfaceClass.CEILING), log_colors)
    wall = interior.select(SurfaceClass.WALL, SurfaceClass.CEILING) & ~ceiling
    nothing = np.zeros_like(wall)
    if wall.mean() < MIN_WALL_SHARE:
        return nothing
    edges = find_edges(interior.colors, log_colors, wall, ceiling ^ erode_selection(ceiling, 1))
    inside, outside = _snap_to_regions(wall, edges)
    seeds, tolerance = _find_seeds(log_colors, inside & ~edges.is_edge)
    if not seeds.any():
        return nothing

    framed = _find_framed_objects(wall, edges, _measure_mismatch(log_colors, seeds, tolerance))
    seed_regions = find_regions(seeds)
    framed |= seed_regions.select(seed_regions.average(framed) > REGION_MAJORITY)
    seeds = seeds & ~framed if (seeds & ~framed).any() else seeds
    mismatch = _measure_mismatch(log_colors, seeds, tolerance)
    is_similar = mismatch < 1
    support = seeds + 0.3 * (inside & is_similar & ~framed & ~edges.is_edge)
    opposition = ~seeds * (framed + (mismatch > 1.3) * 0.6 + outside * np.where(is_similar, 0.3, 1))
    barriers = EDGE_COST_PX * np.square(edges.strength)
    votes = smooth_within_edges(np.dstack([support, opposition]), barriers, SPREAD_RADIUS_PX)
    doubt = 0.01 * (mismatch - 1).clip(-1, 1) + 0.01 * ~wall
    evidence = (votes[..., 0] - votes[..., 1] - doubt) / (votes.sum(axis=2) + 0.02)
    painted = cv2.GaussianBlur(evidence.astype(np.float32), (0, 0), 0.8) > 0
    painted |= _find_missed_spots(painted, wall & ~framed, mismatch)
    return np.asarray(painted & ~_find_stray_spots(painted, wall) & ~ceiling)


def _snap_to_regions(wall: Selection, edges: Edges) -> tuple[Selection, Selection]:
    """Return what is surely wall, and surely not. An even region goes with its majority."""
    regions = find_regions(~edges.is_edge)
    wall_shares = regions.average(wall)
    is_mostly_wall = regions.select(wall_shares > REGION_MAJORITY)
    is_mostly_other = regions.select(wall_shares < 1 - REGION_MAJORITY)
    is_near_wall = dilate_selection(wall, 5 * CLASS_MARGIN_PX)
    is_near_other = ~erode_selection(wall, 5 * CLASS_MARGIN_PX)
    gained, lost = is_mostly_wall & is_near_wall, is_mostly_other & is_near_other
    inside = gained | (erode_selection(wall, CLASS_MARGIN_PX) & ~lost)
    outside = lost | (erode_selection(~wall, CLASS_MARGIN_PX) & ~gained)
    return inside, outside


def _find_seeds(log_colors: FloatArray, smooth_wall: Selection) -> tuple[Selection, float]:
    """Return the broad regions of the wall's most common color, and that color's hue tolerance."""
    regions = find_regions(smooth_wall)
    is_broad = regions.radii >= MIN_SEED_RADIUS_PX
    broad = regions.select(is_broad)
    if not broad.any():
        return broad, HUE_TOLERANCE
    samples = sample_evenly(log_colors[broad], 400)
    hue_distances = np.linalg.norm(samples[:, None, 1:] - samples[:, 1:], axis=2)
    is_neighbor = hue_distances < HUE_TOLERANCE * 1.5
    main_color = np.median(samples[is_neighbor[is_neighbor.sum(axis=1).argmax()]], axis=0)
    tolerance = HUE_TOLERANCE + HUE_TOLERANCE_PER_SATURATION * float(np.hypot(*main_color[1:]))

    offsets = np.stack([regions.average(log_colors[..., i]) for i in range(3)], 1) - main_color
    # Daylight on one wall and a lamp on another give the same paint two hues.
    tolerances = tolerance * np.where(regions.areas > LARGE_REGION_SHARE * broad.size, 2.2, 1.2)
    is_alike = (
        (np.hypot(offsets[:, 1], offsets[:, 2]) < tolerances)
        & (offsets[:, 0] > SEED_LUMINANCE_RANGE[0])
        & (offsets[:, 0] < SEED_LUMINANCE_RANGE[1])
    )
    # A narrow region may be a baseboard or a door's panel, so it must match the wide ones near it.
    is_wide = regions.radii >= min(WIDE_RADIUS_PX, regions.radii[is_alike].max(initial=0) / 2)
    wide = regions.select(is_broad & is_alike & is_wide)
    is_matching = regions.average(_measure_mismatch(log_colors, wide, tolerance)) < 1
    return wide | regions.select(is_broad & is_matching), tolerance


def _measure_mismatch(log_colors: FloatArray, seeds: Selection, tolerance: float) -> FloatArray:
    """Return each pixel's difference from the nearby seeds; below 1, it could be the same paint."""
    offsets = log_colors - spread_values(log_colors, seeds.astype(np.float32), level_count=3)
    luminance = np.maximum(offsets[..., 0] / LIGHTER_TOLERANCE, -offsets[..., 0] / DARKER_TOLERANCE)
    # Light that reaches a shadow has bounced off the room, and has taken its color.
    tolerances = tolerance * (1 + np.clip(-offsets[..., 0], 0, 1))
    return np.asarray(np.hypot(luminance, np.hypot(offsets[..., 1], offsets[..., 2]) / tolerances))


def _find_missed_spots(painted: Selection, wall: Selection, mismatch: FloatArray) -> Selection:
    """Return the small gaps in `painted` that are nearly its color, such as a patch of sun."""
    gaps = find_regions(~painted)
    is_alike = (gaps.average(mismatch) < MAX_SPOT_MISMATCH) & (gaps.average(wall) > 0.5)
    return gaps.select(gaps.areas < np.where(is_alike, MAX_SPOT_SHARE, SPECK_SHARE) * painted.size)


def _find_stray_spots(painted: Selection, wall: Selection) -> Selection:
    """Return the small islands of `painted` that lie on furniture."""
    islands = find_regions(painted)
    is_on_furniture = islands.average(dilate_selection(~wall, CLASS_MARGIN_PX)) > STRAY_OVERLAP
    max_shares = np.where(is_on_furniture, MAX_STRAY_SHARE, SPECK_SHARE)
    return islands.select(islands.areas < max_shares * painted.size)


def _find_framed_objects(wall: Selection, edges: Edges, mismatch: FloatArray) -> Selection:
    """Return pictures and doors: four-sided outlines on the wall, with all that they enclose."""
    outlines = ((mismatch > 1.3) | (edges.strength > FRAME_EDGE_STRENGTH)) & erode_selection(
        wall, 2
    )
    canvas = dilate_selection(outlines, 1)
    contours, _ = cv2.findContours(canvas.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    framed = np.zeros(wall.shape, np.uint8)
    for contour in contours:
        hull = cv2.convexHull(contour)
        area, (width, height) = cv2.contourArea(hull), cv2.minAreaRect(hull)[1]
        is_rectangular = area > MIN_FRAME_RECTANGULARITY * width * height
        is_sized = (
            min(width, height) > 2 * MIN_SEED_RADIUS_PX and area < MAX_FRAME_SHARE * wall.size
        )
        if is_sized and is_rectangular:
            border = cv2.polylines(np.zeros_like(framed), [hull], True, (1,)) > 0
            if dilate_selection(canvas, 2)[border].mean() > MIN_FRAME_COVERAGE:
                cv2.fillConvexPoly(framed, hull, (1,))
    return erode_selection(framed > 0, 3)

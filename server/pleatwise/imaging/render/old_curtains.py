"""Finds the curtains that already hang on a wall, from the scene's mask, which may be partial."""

import cv2
import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.color import compute_luminance
from pleatwise.imaging.components import select_components
from pleatwise.imaging.render.old_rods import find_exposed_rods, find_rod_above_cloth
from pleatwise.imaging.render.room import Elevation
from pleatwise.imaging.scene.wall import Wall, WindowBounds

MAX_WINDOW_DISTANCE_M = 0.4
MIN_SEED_AREA_M2 = 0.12
MIN_SEED_HEIGHT_M = 0.4
MIN_UNSEEDED_HEIGHT_M = 0.9
MAX_GROWTH_M = 0.2
MIN_PROBABILITY = 0.6
MAX_LUMINANCE = 0.85
"""Anything brighter is overexposed glass or casing, which a white curtain must not grow over."""
# Lower limits, upper limits and bin counts of lightness, two chroma axes and fold contrast.
FEATURE_MINIMA = np.array([0, -0.6, -0.6, 0], np.float32)
FEATURE_MAXIMA = np.array([1, 0.6, 0.6, 0.1], np.float32)
FEATURE_BIN_COUNTS = (12, 16, 16, 5)
FEATURE_BLURS = (1.0, 0.6, 0.6, 0.6)
PATCH_BLURS_M = (0.05, 0.015)
MIN_PATCH_HEIGHT_M = 0.2
MAX_GAP_WIDTH_M = 0.12
MAX_GAP_HEIGHT_M = 0.4
MIN_FOLD_CONTRAST = 0.012
# Vertical and horizontal; the first takes in rings above and the hem's shadow below.
MARGINS_M = (0.06, 0.035)


def find_old_curtains(elevation: Elevation, wall: Wall) -> Selection:
    """Return the texels that show old curtains, their rod and their contact shadow."""
    texel_size = elevation.grid.texel_size
    is_near_window = elevation.draw_rectangles(wall.windows, MAX_WINDOW_DISTANCE_M) > 0.5
    is_protected = elevation.curtain_marks < -0.5
    is_visible = (elevation.visibility > 0.5) & ~is_protected
    is_on_wall = (elevation.grid.x > wall.left_limit) & (elevation.grid.x < wall.right_limit)
    candidates = (elevation.curtain > 0.5) & is_visible & is_on_wall
    seeds = select_components(candidates, is_near_window, MIN_SEED_HEIGHT_M / texel_size)
    removed = find_exposed_rods(elevation, wall)
    if seeds.sum() * texel_size**2 >= MIN_SEED_AREA_M2:
        cloth = _grow_cloth(elevation, wall, seeds, is_near_window)
        # A valance is too short to be a seed.
        cloth |= select_components(candidates, is_near_window)
        removed |= cloth | find_rod_above_cloth(elevation, wall, measure_bounds(elevation, cloth))
    size = [2 * round(margin / texel_size) + 3 for margin in MARGINS_M]
    removed = ndimage.maximum_filter(removed & ~is_protected, size) & ~is_protected
    return np.asarray(removed | (ndimage.maximum_filter(elevation.curtain_marks, 3) > 0.5))


def _grow_cloth(
    elevation: Elevation, wall: Wall, seeds: Selection, is_near_window: Selection
) -> Selection:
    texel_size = elevation.grid.texel_size
    fold_contrast = _measure_fold_contrast(elevation)
    bins = _quantize_looks(elevation, fold_contrast)
    tops = [measure_bounds(elevation, seeds).top, *(window.top for window in wall.windows)]
    max_height = min(max(tops) + MAX_GROWTH_M, wall.ceiling_height)
    is_eligible = (elevation.visibility > 0.5) & (elevation.grid.y < max_height)
    is_eligible &= (elevation.floor < 0.5) & (compute_luminance(elevation.colors) < MAX_LUMINANCE)
    is_similar = _find_similar(bins, seeds, is_eligible, texel_size)
    # The other panel of a pair may have no seed; it looks the same, is tall and has folds.
    has_folds = is_similar & (fold_contrast > MIN_FOLD_CONTRAST)
    is_beside_window = is_near_window & (elevation.draw_rectangles(wall.windows) < 0.5)
    seeds = seeds | select_components(
        has_folds, is_beside_window, MIN_UNSEEDED_HEIGHT_M / texel_size
    )
    reach = 2 * round(MAX_GROWTH_M / texel_size) + 1
    is_in_reach = ndimage.maximum_filter1d(seeds.any(axis=0), reach)
    cloth = select_components((is_similar & is_in_reach) | seeds, seeds)
    # Cloth darkens toward the floor; a second pass follows it down the same columns.
    is_similar = _find_similar(bins, cloth, is_eligible, texel_size)
    cloth = select_components((is_similar & cloth.any(axis=0)) | cloth, cloth)
    cloth = _close_gaps(cloth, MAX_GAP_WIDTH_M / texel_size, MAX_GAP_HEIGHT_M / texel_size)
    # Panels that pass the sill share one hem height, however dark they get on the way.
    y = elevation.grid.y
    is_below_sill = y < min(window.bottom for window in wall.windows)
    is_above_hem = y >= measure_bounds(elevation, cloth).bottom
    cloth |= (cloth & is_below_sill).any(axis=0) & is_below_sill & is_above_hem
    return cloth


def measure_bounds(elevation: Elevation, selection: Selection) -> WindowBounds:
    x, y = elevation.grid.x[0, selection.any(axis=0)], elevation.grid.y[selection.any(axis=1), 0]
    return WindowBounds(float(x[0]), float(x[-1]), float(y[0]), float(y[-1]))


def _close_gaps(selection: Selection, width: float, height: float) -> Selection:
    size = (round(height) | 1, round(width) | 1)
    return np.asarray(ndimage.minimum_filter(ndimage.maximum_filter(selection, size), size))


def _measure_fold_contrast(elevation: Elevation) -> FloatArray:
    """Return the local strength of vertical streaks, relative to the brightness."""
    texels_per_meter = 1 / elevation.grid.texel_size
    lightness = np.log(compute_luminance(elevation.colors) + 0.02) / 2
    streaks = ndimage.uniform_filter1d(lightness, round(0.15 * texels_per_meter) + 1, axis=0)
    slopes = np.abs(np.gradient(streaks, axis=1)).astype(np.float32) * (0.01 * texels_per_meter)
    # A median ignores single edges, such as a casing's.
    return np.asarray(cv2.medianBlur(slopes, 5), np.float32)


def _quantize_looks(elevation: Elevation, fold_contrast: FloatArray) -> NDArray[np.intp]:
    """Return each texel's histogram bin of color and fold contrast."""
    red, green, blue = np.moveaxis(np.sqrt(elevation.colors), 2, 0)
    lightness = (red + green + blue) / 3
    chroma = [(red - green) / (lightness + 0.1), (green - blue) / (lightness + 0.1)]
    features = np.dstack([lightness, *chroma, fold_contrast])
    bins = (features - FEATURE_MINIMA) / (FEATURE_MAXIMA - FEATURE_MINIMA) * FEATURE_BIN_COUNTS
    return np.asarray(
        np.ravel_multi_index(tuple(bins.astype(np.intp).T), FEATURE_BIN_COUNTS, "clip").T
    )


def _find_similar(
    bins: NDArray[np.intp], seeds: Selection, is_eligible: Selection, texel_size: float
) -> Selection:
    """Return the tall patches whose look is more common in `seeds` than elsewhere."""

    def estimate_density(selection: Selection) -> FloatArray:
        counts = np.bincount(bins[selection], minlength=int(np.prod(FEATURE_BIN_COUNTS)))
        density = counts.reshape(FEATURE_BIN_COUNTS) / max(counts.sum(), 1)
        return np.asarray(ndimage.gaussian_filter(density, FEATURE_BLURS).ravel(), np.float32)

    seed_density, other_density = estimate_density(seeds), estimate_density(is_eligible & ~seeds)
    probability = (seed_density / (seed_density + other_density + 1e-6))[bins]
    probability = ndimage.gaussian_filter(probability, np.divide(PATCH_BLURS_M, texel_size))
    column = np.ones((round(MIN_PATCH_HEIGHT_M / texel_size) | 1, 1), np.uint8)
    is_similar = ((probability > MIN_PROBABILITY) & is_eligible).astype(np.uint8)
    return np.asarray(cv2.morphologyEx(is_similar, cv2.MORPH_OPEN, column), bool)

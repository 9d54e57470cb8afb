"""Finds the colors of a room's walls, floor, furniture and accents."""

import numpy as np
from scipy.spatial.distance import cdist

from pleatwise.advice.color import Color, measure_hue_distance
from pleatwise.advice.color_names import get_family, is_neutral
from pleatwise.advice.room.profile import Feature, Surface
from pleatwise.catalog.attributes import ColorFamily
from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.paint.interior import Interior, Selection, erode_selection, sample_evenly
from pleatwise.imaging.scene.description import SurfaceClass

SAMPLE_COUNT = 360
CLUSTER_RADIUS = 7.0
# Shading changes a surface's lightness far more than its hue.
LIGHTNESS_WEIGHTS = {Surface.WALL: 0.25, Surface.FLOOR: 0.3, Surface.FURNITURE: 0.45}
# People name a surface by its lit part.
LIT_PERCENTILES = (45, 90)
MIN_SURFACE_SHARE = 0.025
MIN_DOMINANCE = {Surface.WALL: 0.3, Surface.FLOOR: 0.35, Surface.FURNITURE: 0.13}
MAX_FURNITURE_COUNT = 3

MAX_ACCENT_COUNT = 2
MIN_ACCENT_SHARE = 0.002
# Lighter areas are mostly reflections of the sky or of a lamp.
ACCENT_LIGHTNESS_RANGE = (18, 78)
WINDOW_GLARE_PX = 6
ACCENT_HUE_RADIUS = 20
MIN_ACCENT_HUE_DISTANCE = 35
# The chroma from which a hue counts as an accent. Wood and lamplight reach a high one.
ACCENT_HUES = (0, 22, 38, 85, 105, 130, 230, 270, 360)
ACCENT_CHROMAS = (18, 32, 60, 58, 26, 11, 11, 17, 18)


def find_features(interior: Interior, lab: FloatArray) -> tuple[Feature, ...]:
    """`lab` is the interior in CIELAB, corrected for the light."""
    pixel_count = max(int(np.count_nonzero(interior.classes != SurfaceClass.WINDOW)), 1)

    def find_main_colors(surface: Surface, source: SurfaceClass, count: int) -> list[Feature]:
        pixels = lab[interior.select(source, margin_px=2)]
        return _find_main_colors(surface, pixels, len(pixels) / pixel_count, count)

    features = [
        *find_main_colors(Surface.WALL, SurfaceClass.WALL, 1),
        *find_main_colors(Surface.FLOOR, SurfaceClass.FLOOR, 1),
        *find_main_colors(Surface.FURNITURE, SurfaceClass.FOREGROUND, MAX_FURNITURE_COUNT),
    ]
    # Pictures count as wall.
    decor = interior.select(SurfaceClass.FOREGROUND, SurfaceClass.WALL, margin_px=2)
    decor &= erode_selection(interior.classes != SurfaceClass.WINDOW, WINDOW_GLARE_PX)
    return (*features, *_find_accents(lab, decor, pixel_count, features))


def _find_main_colors(
    surface: Surface, pixels: FloatArray, surface_share: float, max_count: int
) -> list[Feature]:
    """Take the densest cluster of `pixels`, remove it, and repeat. Each name occurs once."""
    if surface_share < MIN_SURFACE_SHARE:
        return []
    samples = sample_evenly(pixels, SAMPLE_COUNT)
    points = samples * (LIGHTNESS_WEIGHTS[surface], 1, 1)
    # A colored surface loses chroma in shadow, which stretches its cluster.
    radii = CLUSTER_RADIUS + 0.15 * np.hypot(samples[:, 1], samples[:, 2])
    is_neighbor = cdist(points, points) < radii[:, None]
    features: dict[str, Feature] = {}
    for _ in range(max_count):
        members = is_neighbor[is_neighbor.sum(axis=1).argmax()].copy()
        if members.mean() < MIN_DOMINANCE[surface]:
            break
        share = surface_share * float(members.mean())
        feature = Feature(surface, _average_lit_part(samples[members]), share)
        if surface is Surface.WALL or not _is_skylight(feature.color):
            features.setdefault(feature.color_name, feature)
        is_neighbor[:, members] = False
    return list(features.values())


def _find_accents(
    lab: FloatArray, decor: Selection, pixel_count: int, main_features: list[Feature]
) -> list[Feature]:
    """Return the small, saturated areas whose hue no main feature has."""
    chroma = np.hypot(lab[..., 1], lab[..., 2])
    hue = np.degrees(np.arctan2(lab[..., 2], lab[..., 1])) % 360
    is_saturated = chroma > np.interp(hue, ACCENT_HUES, ACCENT_CHROMAS)
    is_midtone = (lab[..., 0] > ACCENT_LIGHTNESS_RANGE[0]) & (
        lab[..., 0] < ACCENT_LIGHTNESS_RANGE[1]
    )
    # Erosion drops the color fringes along edges.
    is_accent = erode_selection(decor & is_saturated & is_midtone, 1)
    pixels, hues = lab[is_accent], hue[is_accent]
    centers = np.arange(0, 360, 10)
    is_near = np.abs((hues - centers[:, None] + 180) % 360 - 180) < ACCENT_HUE_RADIUS

    accents: list[Feature] = []
    for members in sorted(is_near, key=lambda members: -np.count_nonzero(members)):
        share = np.count_nonzero(members) / pixel_count
        if share < MIN_ACCENT_SHARE or len(accents) == MAX_ACCENT_COUNT:
            break
        color = _average_lit_part(pixels[members])
        if all(_differs_in_hue(color, feature.color) for feature in (*main_features, *accents)):
            accents.append(Feature(Surface.ACCENT, color, float(share)))
    return accents


def _differs_in_hue(accent: Color, other: Color) -> bool:
    is_apart = measure_hue_distance(accent.hue, other.hue) > MIN_ACCENT_HUE_DISTANCE
    return is_neutral(other) or (is_apart and get_family(accent) is not get_family(other))


def _is_skylight(color: Color) -> bool:
    """A white or glossy surface beside a window reflects the sky."""
    is_pale = color.lightness > ACCENT_LIGHTNESS_RANGE[1]
    return is_pale and get_family(color) is ColorFamily.BLUE


def _average_lit_part(pixels: FloatArray) -> Color:
    low, high = np.percentile(pixels[:, 0], LIT_PERCENTILES, method="nearest")
    return Color.from_lab(np.median(pixels[(pixels[:, 0] >= low) & (pixels[:, 0] <= high)], axis=0))

"""Finds the colors of a room's walls, floor, furniture and accents."""

from collections.abc import Iterator
from itertools import islice

import numpy as np
from scipy.spatial.distance import cdist

from pleatwise.advice.color import Color, measure_hue_distance, measure_name_distance
from pleatwise.advice.color_names import get_family, is_neutral, name_color
from pleatwise.advice.room.ambiguity import mark_ambiguity
from pleatwise.advice.room.profile import Feature, Surface
from pleatwise.catalog.attributes import ColorFamily
from pleatwise.imaging.arrays import FloatArray, Selection
from pleatwise.imaging.paint.interior import Interior, erode_selection, sample_evenly
from pleatwise.imaging.scene.description import SurfaceClass

SAMPLE_COUNT = 360
CLUSTER_RADIUS = 7.0
# Shading changes a surface's lightness far more than its hue.
LIGHTNESS_WEIGHTS = {
    Surface.WALL: 0.25,
    Surface.FLOOR: 0.3,
    Surface.FURNITURE: 0.45,
    Surface.ACCENT: 0.3,
}
# People name a surface by its lit part.
LIT_QUANTILES = (0.45, 0.9)
MIN_SURFACE_SHARE = 0.04
MIN_CEILING_SHARE = 0.02
# A smaller patch is as likely a countertop.
MIN_FLOOR_COLOR_SHARE = 0.05
MAX_WALL_COLOR_DISTANCE = 7
MIN_SECOND_WALL_SHARE = 0.08
MIN_DOMINANCE = {Surface.WALL: 0.42, Surface.FLOOR: 0.4, Surface.FURNITURE: 0.13}
MAX_FURNITURE_COUNT = 3

MAX_ACCENT_COUNT = 2
MAX_ACCENT_CLUSTER_COUNT = 6
MIN_ACCENT_SHARE = 0.002
# A smaller patch of these colors is as likely a reflection of the view or of the daylight.
MIN_ACCENT_SHARES = {ColorFamily.BLUE: 0.003, ColorFamily.GREEN: 0.005, ColorFamily.PINK: 0.005}
# Lighter areas are mostly reflections of the sky or of a lamp.
ACCENT_LIGHTNESS_RANGE = (18, 78)
MAX_BLUE_LIGHTNESSES = {Surface.FLOOR: 78, Surface.FURNITURE: 78, Surface.ACCENT: 66}
MAX_GRAY_FLOOR_LIGHTNESS = 80
WINDOW_GLARE_PX = 4
MIN_ACCENT_HUE_DISTANCE = 35
MIN_ACCENT_CHROMA_RATIO = 1.5
# The chroma from which a hue counts as an accent. Lamplight gives a wall a high one.
ACCENT_HUES = (0, 22, 38, 85, 105, 130, 230, 270, 360)
FURNITURE_ACCENT_CHROMAS = (18, 26, 36, 40, 24, 11, 11, 17, 18)
WALL_ACCENT_CHROMAS = (18, 32, 60, 58, 26, 11, 11, 17, 18)


def find_features(
    interior: Interior, lab: FloatArray, is_underexposed: bool
) -> tuple[Feature, ...]:
    """`lab` is the interior in CIELAB, corrected for the light. No surface has a name twice."""
    # The foreground within a window's outline is backlit, or is the view outside.
    is_window = interior.select(SurfaceClass.WINDOW) | interior.window_area
    pixel_count = max(int(np.count_nonzero(interior.classes != SurfaceClass.WINDOW)), 1)

    def find_main_colors(surface: Surface, selection: Selection, count: int) -> list[Feature]:
        pixels = lab[erode_selection(selection, 2)]
        return _find_main_colors(surface, pixels, len(pixels) / pixel_count, count)

    wall = interior.select(SurfaceClass.WALL) & ~interior.is_fixture
    walls = find_main_colors(Surface.WALL, wall, 1)
    window_walls = find_main_colors(Surface.WALL, wall & is_window.any(axis=1, keepdims=True), 1)
    is_one_color = all(
        _is_same_paint(first.color, second.color)
        for first, second in zip(walls, window_walls, strict=False)
    ) and not _has_second_hue(lab[erode_selection(wall, 2)])
    floors = find_main_colors(Surface.FLOOR, interior.select(SurfaceClass.FLOOR), 1)
    furniture = interior.select(SurfaceClass.FOREGROUND) & ~is_window
    features = [
        *(walls if is_one_color else []),
        *(floor for floor in floors if floor.share >= MIN_FLOOR_COLOR_SHARE),
        *find_main_colors(Surface.FURNITURE, furniture, MAX_FURNITURE_COUNT),
    ]
    if not is_underexposed:
        pixels = _select_saturated_pixels(interior, lab, is_window)
        features += _find_accents(pixels, len(pixels) / pixel_count, features)

    ceiling = _find_ceiling_color(interior, lab)
    features_by_name: dict[tuple[Surface, str], Feature] = {}
    for feature in (mark_ambiguity(it, ceiling, is_underexposed) for it in features):
        features_by_name.setdefault((feature.surface, feature.color_name), feature)
    return tuple(features_by_name.values())


def _find_main_colors(
    surface: Surface, pixels: FloatArray, share: float, max_count: int
) -> list[Feature]:
    """`share` is the fraction of the interior that `pixels` cover."""
    if share < MIN_SURFACE_SHARE:
        return []
    clusters = _iterate_clusters(surface, pixels, share, MIN_DOMINANCE[surface] * share)
    return [feature for feature in islice(clusters, max_count) if not _is_glare(feature)]


def _is_same_paint(first: Color, second: Color) -> bool:
    is_near = measure_name_distance(first, second) < MAX_WALL_COLOR_DISTANCE
    shares_family = not set(name_color(first).families).isdisjoint(name_color(second).families)
    return is_near and (shares_family or is_neutral(first) == is_neutral(second))


def _has_second_hue(wall_pixels: FloatArray) -> bool:
    """Return whether the walls have two colors, such as pine paneling beside green paint."""
    if not len(wall_pixels):
        return False
    clusters = _iterate_clusters(Surface.WALL, wall_pixels, 1, MIN_SECOND_WALL_SHARE)
    hues = [it.color.hue for it in clusters if not is_neutral(it.color)]
    return any(measure_hue_distance(hue, hues[0]) > MIN_ACCENT_HUE_DISTANCE for hue in hues)


def _find_ceiling_color(interior: Interior, lab: FloatArray) -> Color | None:
    is_ceiling = erode_selection(interior.select(SurfaceClass.CEILING), 2)
    if is_ceiling.mean() < MIN_CEILING_SHARE:
        return None
    return _average_lit_part(sample_evenly(lab[is_ceiling], SAMPLE_COUNT))


def _select_saturated_pixels(
    interior: Interior, lab: FloatArray, is_window: Selection
) -> FloatArray:
    """Return the pixels of the furniture and of what hangs on the walls that could be accents."""
    chroma = np.hypot(lab[..., 1], lab[..., 2])
    low, high = ACCENT_LIGHTNESS_RANGE
    is_on_wall = interior.select(SurfaceClass.WALL) & interior.is_fixture
    is_accent = (
        (interior.select(SurfaceClass.FOREGROUND) | is_on_wall)
        & erode_selection(~is_window, WINDOW_GLARE_PX)
        & (chroma > min(FURNITURE_ACCENT_CHROMAS))
        & (lab[..., 0] > low)
        & (lab[..., 0] < high)
    )
    hues = np.degrees(np.arctan2(lab[..., 2][is_accent], lab[..., 1][is_accent])) % 360
    is_accent[is_accent] = chroma[is_accent] > np.where(
        interior.classes[is_accent] == SurfaceClass.FOREGROUND,
        np.interp(hues, ACCENT_HUES, FURNITURE_ACCENT_CHROMAS),
        np.interp(hues, ACCENT_HUES, WALL_ACCENT_CHROMAS),
    )
    # Erosion drops the color fringes along edges.
    return np.asarray(lab[erode_selection(is_accent, 1)])


def _find_accents(pixels: FloatArray, share: float, main_features: list[Feature]) -> list[Feature]:
    clusters = _iterate_clusters(Surface.ACCENT, pixels, share, MIN_ACCENT_SHARE)
    accents: list[Feature] = []
    for cluster in sorted(
        islice(clusters, MAX_ACCENT_CLUSTER_COUNT), key=lambda cluster: -cluster.prominence
    ):
        others = [feature.color for feature in (*main_features, *accents)]
        is_colored = not is_neutral(cluster.color) and not _is_glare(cluster)
        is_large = cluster.share >= MIN_ACCENT_SHARES.get(get_family(cluster.color), 0)
        if is_colored and is_large and all(_stands_out(cluster.color, it) for it in others):
            accents.append(cluster)
    return accents[:MAX_ACCENT_COUNT]


def _iterate_clusters(
    surface: Surface, pixels: FloatArray, share: float, min_share: float
) -> Iterator[Feature]:
    """Yield the densest cluster of `pixels`, remove it, and repeat down to `min_share`."""
    if share < min_share:
        return
    samples = sample_evenly(pixels, SAMPLE_COUNT)
    points = samples * (LIGHTNESS_WEIGHTS[surface], 1, 1)
    # A colored surface loses chroma in shadow, which stretches its cluster.
    radii = CLUSTER_RADIUS + 0.15 * np.hypot(samples[:, 1], samples[:, 2])
    is_neighbor = cdist(points, points) < radii[:, None]
    while True:
        members = is_neighbor[is_neighbor.sum(axis=1).argmax()].copy()
        cluster_share = share * float(members.mean())
        if cluster_share < min_share:
            return
        yield Feature(surface, _average_lit_part(samples[members]), cluster_share)
        is_neighbor[:, members] = False


def _stands_out(accent: Color, other: Color) -> bool:
    is_other_hue = measure_hue_distance(accent.hue, other.hue) > MIN_ACCENT_HUE_DISTANCE
    is_more_vivid = accent.chroma > MIN_ACCENT_CHROMA_RATIO * other.chroma
    is_other_family = get_family(accent) is not get_family(other)
    return is_neutral(other) or (is_other_family and (is_other_hue or is_more_vivid))


def _is_glare(feature: Feature) -> bool:
    """Glossy furniture reflects the sky, and daylight bleaches a floor to white, pink or gray."""
    family = get_family(feature.color)
    is_pale_gray = family is ColorFamily.GRAY and feature.color.lightness > MAX_GRAY_FLOOR_LIGHTNESS
    is_bleached = is_pale_gray or family in (ColorFamily.WHITE, ColorFamily.PINK)
    if feature.surface is Surface.FLOOR and is_bleached:
        return True
    is_pale = feature.color.lightness > MAX_BLUE_LIGHTNESSES.get(feature.surface, 100)
    return is_pale and family is ColorFamily.BLUE


def _average_lit_part(pixels: FloatArray) -> Color:
    start, end = (int(quantile * len(pixels)) for quantile in LIT_QUANTILES)
    lit_part = pixels[pixels[:, 0].argsort()[start : end + 1]]
    return Color.from_lab(np.median(lit_part, axis=0))

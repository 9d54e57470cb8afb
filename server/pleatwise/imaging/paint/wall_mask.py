"""Finds the painted part of the walls.

The scene's classes, the wall's color and its smoothness give each pixel a gain for being painted.
A minimum cut then finds the area of the highest gain whose border follows the photo's edges.
"""

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import encode_srgb
from pleatwise.imaging.paint.ceiling import straighten_ceiling
from pleatwise.imaging.paint.edges import Edges, compute_log_colors, find_edges
from pleatwise.imaging.paint.filters import blur_values
from pleatwise.imaging.paint.frames import find_framed_objects
from pleatwise.imaging.paint.graph_cut import cut_image
from pleatwise.imaging.paint.interior import Interior, Selection, dilate_selection, erode_selection
from pleatwise.imaging.paint.regions import find_regions
from pleatwise.imaging.paint.wall_color import WallColor, extend_wall_color, learn_wall_color
from pleatwise.imaging.scene.description import SurfaceClass

MIN_WALL_SHARE = 0.01
CLASS_MARGIN_PX = 4
MAX_SEED_FIXTURE = 0.25

# Gains are per pixel of area, and costs per pixel of border.
GAINS_BY_CLASS = {
    SurfaceClass.WALL: 0.5,
    SurfaceClass.CEILING: 0.5,
    SurfaceClass.FLOOR: -0.7,
    SurfaceClass.WINDOW: -1.2,
    SurfaceClass.CURTAIN: -0.8,
    SurfaceClass.FOREGROUND: -0.7,
}
CEILING_GAIN = -1.6
CEILING_BLUR_PX = 8
# The fixture map spills over onto the wall, so it counts less where the color is the wall's.
FIXTURE_GAINS_BY_MISMATCH = ((0.2, 0.7), (-1.3, -1.8))
GAINS_BY_MISMATCH = ((0.2, 0.5, 1.2, 4), (0.42, 0.22, -0.4, -2.2))
GAINS_BY_TEXTURE = ((0.7, 1.5, 4), (0.15, 0, -0.45))
MIN_TEXTURE = 0.12
BORDER_COST = 70
CEILING_COST_FACTOR = 0.02
LINE_COST_FACTOR = 0.08
OUTLINE_COST_FACTOR = 0.2

SPECK_SHARE = 0.0002
MAX_STRAY_SHARE = 0.002
STRAY_OVERLAP = 0.75


def find_paint(interior: Interior) -> Selection:
    """Return the pixels where the walls' main color covers a wall."""
    log_colors = compute_log_colors(interior.colors)
    ceiling = straighten_ceiling(interior.select(SurfaceClass.CEILING), log_colors)
    wall = interior.select(SurfaceClass.WALL, SurfaceClass.CEILING) & ~ceiling
    if wall.mean() < MIN_WALL_SHARE:
        return np.zeros_like(wall)
    edges = find_edges(interior.colors, log_colors, wall)
    ceiling_line = ceiling ^ erode_selection(ceiling, 1)
    is_edge = edges.outlines | edges.lines | ceiling_line
    bare_wall = erode_selection(wall & ~interior.is_fixture, CLASS_MARGIN_PX)
    smooth_wall = bare_wall & ~dilate_selection(is_edge, 1)
    color = learn_wall_color(log_colors, smooth_wall)
    if color is None:
        return np.zeros_like(wall)

    fixtures = interior.fixtures
    if fixtures.any():
        color = extend_wall_color(color, log_colors, bare_wall & (fixtures < MAX_SEED_FIXTURE))
    else:
        framed = find_framed_objects(wall, edges, color)
        color = learn_wall_color(log_colors, smooth_wall & ~framed) or color
        fixtures = framed.astype(np.float32)
    gains = _score_classes(interior, ceiling) + _score_appearance(color, edges, fixtures * wall)
    costs = _measure_border_costs(edges, ceiling_line)
    painted = cut_image(encode_srgb(interior.colors), is_edge, gains, costs)
    painted = blur_values(painted, 0.8) > 0.5
    return np.asarray(painted & ~_find_stray_spots(painted, wall & ~interior.is_fixture))


def _score_classes(interior: Interior, ceiling: Selection) -> FloatArray:
    """The straightened `ceiling` replaces the class of that name."""
    class_gains = np.array([GAINS_BY_CLASS[it] for it in SurfaceClass], np.float32)
    return np.asarray(
        blur_values(class_gains[interior.classes], 2)
        + CEILING_GAIN * (ceiling + blur_values(ceiling, CEILING_BLUR_PX)) / 2
    )


def _score_appearance(color: WallColor, edges: Edges, fixtures: FloatArray) -> FloatArray:
    mismatch = color.measure_mismatch()
    wall_texture = max(1.5 * float(np.percentile(edges.texture[color.seeds], 75)), MIN_TEXTURE)
    return np.asarray(
        np.interp(mismatch, *GAINS_BY_MISMATCH)
        + np.interp(mismatch, *FIXTURE_GAINS_BY_MISMATCH) * fixtures
        + np.interp(edges.texture / wall_texture, *GAINS_BY_TEXTURE)
    )


def _measure_border_costs(edges: Edges, ceiling_line: Selection) -> FloatArray:
    """The cost falls from `BORDER_COST` on a flat surface to about 1 at a strong edge."""
    factors = np.select(
        [ceiling_line, edges.lines, edges.outlines],
        [CEILING_COST_FACTOR, LINE_COST_FACTOR, OUTLINE_COST_FACTOR],
        1,
    )
    return np.asarray(BORDER_COST * factors * (0.012 + 1 / (1 + 6 * edges.strength**2)), np.float32)


def _find_stray_spots(painted: Selection, wall: Selection) -> Selection:
    """Return the small islands of `painted` that lie on furniture or in a picture."""
    islands = find_regions(painted)
    is_on_furniture = islands.average(dilate_selection(~wall, CLASS_MARGIN_PX)) > STRAY_OVERLAP
    max_shares = np.where(is_on_furniture, MAX_STRAY_SHARE, SPECK_SHARE)
    return islands.select(islands.areas < max_shares * painted.size)

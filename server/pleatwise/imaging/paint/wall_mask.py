"""Finds the painted part of the walls.

The wall network gives each pixel a gain for being painted. A minimum cut then finds the area of
the highest gain whose border follows the photo's edges.
"""

import numpy as np
from scipy.special import expit, logit

from pleatwise.imaging.arrays import FloatArray, RgbImage, Selection
from pleatwise.imaging.color import decode_srgb
from pleatwise.imaging.paint.ceiling import straighten_ceiling
from pleatwise.imaging.paint.edges import Edges, compute_log_colors, find_edges
from pleatwise.imaging.paint.filters import blur_values
from pleatwise.imaging.paint.graph_cut import cut_image
from pleatwise.imaging.paint.interior import dilate_selection, erode_selection
from pleatwise.imaging.paint.network import WallPrediction
from pleatwise.imaging.paint.straightening import straighten_border

# A smaller area would look like a stain, and a less certain one would come out in patches.
MIN_PAINTED_SHARE = 0.05
MIN_MEAN_PROBABILITY = 0.82
CEILING_BAND_PX = 12
# Gains are per pixel of area, and costs per pixel of border.
MAX_GAIN = 4
MAX_CORRECTION = 3
BORDER_COST = 40
CEILING_COST_FACTOR = 0.02
LINE_COST_FACTOR = 0.08
OUTLINE_COST_FACTOR = 0.2


def find_paint(image: RgbImage, prediction: WallPrediction) -> Selection:
    """Return the painted wall, or nothing if it is too small or too uncertain."""
    wall = prediction.paint > 0
    if (
        wall.mean() < MIN_PAINTED_SHARE
        or expit(prediction.paint[wall]).mean() < MIN_MEAN_PROBABILITY
    ):
        return np.zeros_like(wall)
    colors = decode_srgb(image)
    log_colors = compute_log_colors(colors)
    edges = find_edges(colors, log_colors, wall)
    ceiling = straighten_ceiling(prediction.ceiling > 0, log_colors)
    ceiling_line = ceiling ^ erode_selection(ceiling, 1)
    painted = cut_image(
        image,
        edges.outlines | edges.lines | ceiling_line,
        _compute_gains(prediction, ceiling, ceiling_line),
        _measure_border_costs(edges, ceiling_line),
    )
    return straighten_border(blur_values(painted, 0.8) > 0.5, edges.strength)


def _compute_gains(
    prediction: WallPrediction, ceiling: Selection, ceiling_line: Selection
) -> FloatArray:
    """Near `ceiling_line`, the line settles what the network is unsure of: wall or ceiling."""
    is_near_line = dilate_selection(ceiling_line, CEILING_BAND_PX)
    either = logit(np.clip(expit(prediction.paint) + expit(prediction.ceiling), 1e-3, 1 - 1e-3))
    corrections = np.where(ceiling, -MAX_GAIN, either) - prediction.paint
    gains = prediction.paint + is_near_line * corrections.clip(-MAX_CORRECTION, MAX_CORRECTION)
    return np.asarray(np.clip(gains, -MAX_GAIN, MAX_GAIN))


def _measure_border_costs(edges: Edges, ceiling_line: Selection) -> FloatArray:
    """The cost falls from `BORDER_COST` on a flat surface to about 1 at a strong edge."""
    factors = np.select(
        [ceiling_line, edges.lines, edges.outlines],
        [CEILING_COST_FACTOR, LINE_COST_FACTOR, OUTLINE_COST_FACTOR],
        1,
    )
    return np.asarray(BORDER_COST * factors * (0.012 + 1 / (1 + 6 * edges.strength**2)), np.float32)

"""Stripes and checks, defined by their sett: the sequence of yarn colors across one repeat."""

import numpy as np

from pleatwise.catalog.attributes import Motif
from pleatwise.imaging.arrays import RgbImage
from studio.fabrics.designs.design import Design, Painter
from studio.fabrics.tile import Tile

Band = tuple[int, float]
"""(palette index, width in millimeters)"""


def create_sett_painter(bands: tuple[Band, ...]) -> Painter:
    color_indices, widths = (np.array(column) for column in zip(*bands, strict=True))
    edges = np.cumsum(widths) / widths.sum()

    def paint_sett(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
        x, _ = repeat.get_coordinates()
        return np.asarray(palette[color_indices[np.searchsorted(edges, x)]])

    return paint_sett


def define_stripe(*bands: Band) -> Design:
    width_m = sum(width for _, width in bands) / 1000
    return Design(Motif.STRIPE, create_sett_painter(bands), width_m, None)


def define_check(*bands: Band) -> Design:
    size_m = sum(width for _, width in bands) / 1000
    return Design(Motif.CHECK, create_sett_painter(bands), size_m, size_m, is_cross_woven=True)


def mirror_bands(*bands: Band) -> tuple[Band, ...]:
    """Reflect a half sett around its last band."""
    return bands + bands[-2::-1]


STRIPE_DESIGNS = {
    "awning_stripe": define_stripe((0, 25), (1, 25)),
    "cabana_stripe": define_stripe((0, 50), (1, 50)),
    "shadow_stripe": define_stripe(*mirror_bands((0, 14), (1, 4), (0, 5), (1, 29))),
    "pinstripe": define_stripe((0, 17), (1, 3)),
    "ticking_stripe": define_stripe(*mirror_bands((0, 7), (1, 1.5), (0, 2), (1, 4))),
    "grain_sack_stripe": define_stripe(*mirror_bands((0, 27), (1, 4), (0, 6), (1, 26))),
    "ribbon_stripe": define_stripe(
        *mirror_bands((2, 9), (0, 12), (3, 3), (0, 9), (2, 4), (0, 4), (3, 3), (1, 32))
    ),
    "buffalo_check": define_check((0, 38), (1, 38)),
    "gingham": define_check((0, 15), (1, 15)),
    "windowpane": define_check((0, 35), (1, 5), (0, 35)),
    "tattersall": define_check(
        *mirror_bands((1, 5), (0, 4), (1, 2), (0, 14), (2, 3), (0, 3), (2, 3), (0, 2))
    ),
    "tartan": define_check(
        *mirror_bands((1, 14), (2, 4), (1, 4), (2, 14), (0, 26), (2, 3), (0, 13), (3, 4))
    ),
}

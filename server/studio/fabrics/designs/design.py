"""A print design: a function that paints one repeat in a given palette."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from pleatwise.catalog.attributes import Motif
from pleatwise.imaging.arrays import RgbImage
from studio.fabrics.tile import Tile

Painter = Callable[[Tile, RgbImage, np.random.Generator], RgbImage]
"""Paints one repeat. The palette has shape (color_count, 3), and its first color is the ground."""


@dataclass(frozen=True)
class Design:
    """A vertical stripe has no `repeat_height_m`.

    With `is_cross_woven`, the painted stripes dye the warp and their transpose dyes the weft,
    which gives a check. Otherwise the painting is printed on the finished cloth.
    """

    motif: Motif
    paint: Painter
    repeat_width_m: float
    repeat_height_m: float | None
    is_cross_woven: bool = False

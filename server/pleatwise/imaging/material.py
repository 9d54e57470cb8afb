"""A fabric's optical description, as the renderer consumes it."""

from dataclasses import dataclass
from enum import StrEnum

from pleatwise.imaging.arrays import RgbImage


class Opacity(StrEnum):
    SHEER = "sheer"
    FILTERING = "filtering"
    BLACKOUT = "blackout"


class Sheen(StrEnum):
    MATTE = "matte"
    SILK = "silk"
    VELVET = "velvet"


@dataclass(frozen=True, eq=False)
class Material:
    """`texture` is a seamless, unshaded tile of `tile_width_m` by `tile_height_m` of cloth."""

    texture: RgbImage
    tile_width_m: float
    tile_height_m: float
    opacity: Opacity
    sheen: Sheen = Sheen.MATTE

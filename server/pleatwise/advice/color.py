"""A single color in CIELAB, and perceptual differences between colors."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cached_property, lru_cache

import cv2
import numpy as np
from skimage.color import deltaE_ciede2000

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import parse_hex_color

CACHE_SIZE = 4096
WARM_HUE = 60


@dataclass(frozen=True)
class Color:
    """`lightness` (0 to 100), `chroma` and `hue` (degrees) are the polar form of `lab`."""

    hex: str
    lab: tuple[float, float, float] = field(compare=False, repr=False)
    lightness: float = field(compare=False)
    chroma: float = field(compare=False)
    hue: float = field(compare=False)

    def __hash__(self) -> int:
        return hash(self.hex)

    @property
    def warmth(self) -> float:
        """The chroma toward orange; negative toward blue."""
        return self.chroma * math.cos(math.radians(self.hue - WARM_HUE))

    @cached_property
    def position(self) -> tuple[float, float, float]:
        """Coordinates in which near colors have the same name.

        Lightness counts half and chroma is compressed, since a step away from gray changes a
        name more than a step in depth or vividness.
        """
        radius, angle = 18 * math.log1p(self.chroma / 12), math.radians(self.hue)
        return 0.5 * self.lightness, radius * math.cos(angle), radius * math.sin(angle)

    @classmethod
    @lru_cache(CACHE_SIZE)
    def from_hex(cls, hex_color: str) -> "Color":
        rgb = parse_hex_color(hex_color).astype(np.float32).reshape(1, 1, 3) / 255
        lightness, a, b = cv2.cvtColor(rgb, cv2.COLOR_RGB2Lab).ravel().tolist()
        hue = math.degrees(math.atan2(b, a)) % 360
        return cls(hex_color.upper(), (lightness, a, b), lightness, math.hypot(a, b), hue)

    @classmethod
    def from_lab(cls, lab: Sequence[float] | FloatArray) -> "Color":
        """Return the color `lab`, clipped to sRGB."""
        rgb = cv2.cvtColor(np.array([[lab]], np.float32), cv2.COLOR_Lab2RGB)
        return cls.from_hex("#" + np.rint(rgb.clip(0, 1) * 255).astype(np.uint8).tobytes().hex())

    @classmethod
    def from_lch(cls, lightness: float, chroma: float, hue: float) -> "Color":
        angle = math.radians(hue)
        return cls.from_lab((lightness, chroma * math.cos(angle), chroma * math.sin(angle)))


def measure_differences(color: Color, others: Sequence[Color]) -> list[float]:
    """Return the CIEDE2000 difference from `color` to each of `others`."""
    other_labs = np.array([other.lab for other in others]).reshape(-1, 3)
    labs = np.broadcast_to(color.lab, other_labs.shape)
    differences: list[float] = deltaE_ciede2000(labs, other_labs).tolist()  # type: ignore[no-untyped-call]
    return differences


def measure_name_distance(first: Color, second: Color) -> float:
    """Return the distance between positions; colors of one name are mostly within 6."""
    return math.dist(first.position, second.position)


def measure_hue_distance(first_hue: float, second_hue: float) -> float:
    """Return the angle between two hues, from 0 to 180 degrees."""
    return abs((first_hue - second_hue + 180) % 360 - 180)

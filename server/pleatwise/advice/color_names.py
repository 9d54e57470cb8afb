"""Names colors, and tags them with their families and tones."""

import csv
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache
from pathlib import Path

import numpy as np

from pleatwise.advice.color import CACHE_SIZE, Color
from pleatwise.catalog.attributes import ColorFamily
from pleatwise.imaging.arrays import FloatArray

NEUTRAL_FAMILIES = (ColorFamily.WHITE, ColorFamily.BEIGE, ColorFamily.GRAY, ColorFamily.BLACK)
NAME_TOLERANCE = 1.0
MAX_PALE_CHROMA = 24
MAX_DARK_CHROMA = 12


class Tone(StrEnum):
    LIGHT = "light"
    DARK = "dark"
    WARM = "warm"
    COOL = "cool"
    NEUTRAL = "neutral"
    MUTED = "muted"
    VIVID = "vivid"
    PASTEL = "pastel"
    EARTHY = "earthy"
    JEWEL = "jewel"


@dataclass(frozen=True)
class ColorName:
    """`name` is for cloth and paint. `surface_name` is for a surface in the photo, whose material
    is unknown: an oak floor is "golden brown", not "mustard". The main family comes first.
    """

    name: str
    surface_name: str
    families: tuple[ColorFamily, ...]


def _load_examples() -> list[tuple[ColorName, Color]]:
    with Path(__file__).with_suffix(".csv").open(encoding="utf-8") as file:
        _, *rows = csv.reader(file)
    return [
        (
            ColorName(name, surface_name or name, tuple(map(ColorFamily, families.split()))),
            Color.from_hex(example),
        )
        for name, surface_name, families, examples in rows
        for example in examples.split()
    ]


EXAMPLES = _load_examples()
_EXAMPLE_POSITIONS = np.array([color.position for _, color in EXAMPLES])


def _measure_distances(color: Color) -> FloatArray:
    return np.asarray(np.linalg.norm(_EXAMPLE_POSITIONS - color.position, axis=1))


@lru_cache(CACHE_SIZE)
def name_color(color: Color) -> ColorName:
    """Return the name of the nearest example in color_names.csv."""
    return EXAMPLES[_measure_distances(color).argmin()][0]


def get_family(color: Color) -> ColorFamily:
    return name_color(color).families[0]


def is_neutral(color: Color) -> bool:
    return get_family(color) in NEUTRAL_FAMILIES


def name_color_broadly(color: Color) -> str:
    """Return an adjective that stays true if `color` was measured with some error."""
    tags = list_color_tags(color)
    if Tone.DARK in tags and color.chroma < MAX_DARK_CHROMA:
        return "dark"
    if Tone.LIGHT in tags and color.chroma < MAX_PALE_CHROMA:
        return "pale"
    if Tone.NEUTRAL in tags:
        return "neutral"
    if Tone.WARM in tags:
        return "warm-toned"
    return "cool-toned" if Tone.COOL in tags else "earth-toned"


@lru_cache(CACHE_SIZE)
def list_possible_families(color: Color) -> frozenset[ColorFamily]:
    """Return every family in which a person might put `color`."""
    distances = _measure_distances(color)
    indices = np.flatnonzero(distances < distances.min() + NAME_TOLERANCE)
    return frozenset(family for index in indices for family in EXAMPLES[index][0].families)


@lru_cache(CACHE_SIZE)
def list_color_tags(color: Color) -> frozenset[str]:
    """Return the main family and the tones of `color`."""
    lightness, chroma, hue = color.lightness, color.chroma, color.hue
    is_colored = not is_neutral(color)
    conditions = {
        Tone.LIGHT: lightness >= 72,
        Tone.DARK: lightness < 40,
        Tone.WARM: chroma >= 7 and (hue < 100 or hue > 350),
        Tone.COOL: chroma >= 6 and 122 < hue < 322,
        Tone.NEUTRAL: not is_colored,
        Tone.MUTED: chroma < 27,
        Tone.VIVID: chroma >= (42 if hue < 110 else 27),
        Tone.PASTEL: is_colored and lightness >= 70 and chroma < 33,
        Tone.EARTHY: 36 < hue < 125 and 11 < chroma < 56 and lightness < 68,
        Tone.JEWEL: lightness < 43 and chroma >= 16.5 and not 36 < hue < 135,
    }
    return frozenset([get_family(color), *(tone for tone, is_met in conditions.items() if is_met)])

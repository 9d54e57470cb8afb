"""Collects colors into a palette of distinct, allowed swatches."""

from collections.abc import Iterable, Sequence

from pleatwise.advice.color import Color, measure_differences
from pleatwise.advice.color_names import name_color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.matching import is_color_allowed
from pleatwise.advice.wording import capitalize_first

MIN_SWATCH_DIFFERENCE = 9.0
MAX_ROOM_CHROMA = 36


def extend_palette(
    palette: Sequence[Color], options: Iterable[Color], direction: Direction, max_count: int
) -> list[Color]:
    """Add, in order, each allowed option that differs from the palette, up to `max_count`."""
    colors = list(palette)
    for option in options:
        if len(colors) >= max_count:
            break
        is_distinct = min(measure_differences(option, colors), default=100) >= MIN_SWATCH_DIFFERENCE
        if is_distinct and is_color_allowed(direction, option):
            colors.append(option)
    return colors


def list_tints_and_shades(color: Color) -> list[Color]:
    """Return colors of the same hue, beginning with those that a palette most often lacks."""
    steps = ((91, 0.3), (30, 0.7), (72, 0.65), (50, 0.9), (82, 0.6), (40, 1), (61, 1), (20, 0.7))
    return [
        Color.from_lch(lightness, min(color.chroma, 40) * factor, color.hue)
        for lightness, factor in steps
    ]


def soften_color(color: Color) -> Color:
    """Limit the chroma of a color from the photo; cameras exaggerate it, in wood above all."""
    if color.chroma <= MAX_ROOM_CHROMA:
        return color
    return Color.from_lch(color.lightness, MAX_ROOM_CHROMA, color.hue)


def name_swatch(color: Color) -> str:
    return capitalize_first(name_color(color).name)

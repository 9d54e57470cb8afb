"""Collects colors into a palette of distinct, allowed swatches."""

from collections.abc import Iterable, Sequence

from pleatwise.advice.color import Color, measure_differences
from pleatwise.advice.color_names import get_family, name_color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.matching import is_color_allowed
from pleatwise.advice.wording import capitalize_first
from pleatwise.catalog.attributes import ColorFamily

MIN_SWATCH_DIFFERENCE = 9.0
MAX_ROOM_CHROMA = 36
MAX_COOL_WHITE_CHROMA = 2
MAX_BLUE_HUE = 262


def extend_palette(
    palette: Sequence[Color], options: Iterable[Color], direction: Direction, max_count: int
) -> list[Color]:
    """Add, in order, each allowed option of a new name and color, up to `max_count`."""
    colors = list(palette)
    for option in options:
        if len(colors) >= max_count:
            break
        if (
            name_color(option) not in map(name_color, colors)
            and is_color_allowed(direction, option)
            and min(measure_differences(option, colors), default=100) >= MIN_SWATCH_DIFFERENCE
        ):
            colors.append(option)
    return colors


def list_tints_and_shades(color: Color) -> list[Color]:
    """Return colors of the same hue, beginning with those that a palette most often lacks."""
    # In CIELAB, a lighter navy of the same hue angle looks violet.
    hue = min(color.hue, MAX_BLUE_HUE) if get_family(color) is ColorFamily.BLUE else color.hue
    steps = ((91, 0.3), (30, 0.7), (72, 0.65), (50, 0.9), (82, 0.6), (40, 1), (61, 1), (20, 0.7))
    return [
        Color.from_lch(lightness, min(color.chroma, 40) * factor, hue)
        for lightness, factor in steps
    ]


def soften_color(color: Color) -> Color:
    """Limit the chroma of a color from the photo; cameras exaggerate it, in wood above all."""
    is_cool_white = get_family(color) is ColorFamily.WHITE and color.warmth < 0
    limit = MAX_COOL_WHITE_CHROMA if is_cool_white else MAX_ROOM_CHROMA
    return color if color.chroma <= limit else Color.from_lch(color.lightness, limit, color.hue)


def name_swatch(color: Color) -> str:
    return capitalize_first(name_color(color).name)

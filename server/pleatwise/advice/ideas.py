"""The ways in which a fabric can relate to a room.

An idea names an ideal color, computed from the room's own colors, and a condition. A fabric is
given an idea's reason only if it meets the condition, which is what keeps the reasons true.
"""

import math
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from enum import Enum, auto
from itertools import combinations

import numpy as np

from pleatwise.advice.candidates import HIGH_CONTRAST_TAG, Candidate
from pleatwise.advice.color import Color, measure_hue_distance, measure_name_distance
from pleatwise.advice.color_names import (
    NEUTRAL_FAMILIES,
    Tone,
    get_family,
    is_neutral,
    list_color_tags,
    name_color,
)
from pleatwise.advice.room.profile import Feature, RoomProfile, Surface
from pleatwise.catalog.attributes import ColorFamily
from pleatwise.imaging.material import Opacity

ECHO_DISTANCE = 9.5
WARM_ECHO_HUE_DISTANCE = 13
BLEND_DISTANCE = 4.5
TONAL_HUE_DISTANCE = 24
# The more chroma two colors have, the more a turn of hue shows.
MAX_TONAL_HUE_ARC = 6.5
TONAL_STEP_RANGE = (10, 34)
MIN_CONTRAST = 32
MIN_DISTINCT_DISTANCE = 11
GRAY_CHROMA = 6
MAX_QUIET_CHROMA = 21
MIN_WARM_CHROMA = 15
# The warm color that designers set against a gray of each lightness: ochre on charcoal,
# terracotta on mid gray, rose on pale gray, and brick on white.
GRAY_LIGHTNESSES = (15, 35, 55, 75, 92)
WARM_PARTNERS = ((60, 72, 55, 70, 44), (55, 48, 40, 22, 44), (80, 84, 50, 32, 36))


class Relation(Enum):
    ECHO = auto()
    FLOOR = auto()
    LINK = auto()
    BLEND = auto()
    DEEPER = auto()
    LIGHTER = auto()
    FRAME = auto()
    LIFT = auto()
    COOL = auto()
    WARM = auto()
    COLOR = auto()
    PATTERN = auto()
    QUIET = auto()
    DAYLIGHT = auto()
    APART = auto()
    NEAR = auto()
    DIRECTION = auto()


@dataclass(frozen=True, eq=False)
class Idea:
    """`weight` is the score of a fabric of exactly `ideal`, or of any fabric if that is None."""

    relation: Relation
    weight: float
    ideal: Color | None
    accepts: Callable[[Candidate], bool]
    features: tuple[Feature, ...] = ()


def list_ideas(room: RoomProfile) -> list[Idea]:
    """Every fabric meets the condition of at least one idea."""
    wall = room.get_feature(Surface.WALL)
    others = room.list_features(Surface.FLOOR, Surface.FURNITURE, Surface.ACCENT)
    return [
        *map(_create_echo, others),
        *_list_links(room),
        *(_list_tonal_ideas(wall) if wall else ()),
        *(_list_contrast_ideas(room, wall) if wall else ()),
        *_list_cooling_ideas(room),
        *_list_warming_ideas(room),
        *_list_atmosphere_ideas(room),
        *_list_fallbacks(room),
    ]


def is_echo(color: Color, feature: Feature) -> bool:
    """Return whether a person would call `color` the color of `feature`."""
    if measure_name_distance(color, feature.color) >= ECHO_DISTANCE:
        return False
    # Between red and yellow, a small turn of hue already changes a color's name.
    is_warm = Tone.WARM in list_color_tags(color) & list_color_tags(feature.color)
    hue_distance = measure_hue_distance(color.hue, feature.color.hue)
    return get_family(feature.color) in name_color(color).families and not (
        is_warm and hue_distance > WARM_ECHO_HUE_DISTANCE
    )


def is_same_hue(first: Color, second: Color) -> bool:
    """Return whether a person would call the two colors lighter and darker tones of one."""
    families = {get_family(first), get_family(second)}
    if len(families) > 1 and not families <= {*NEUTRAL_FAMILIES, ColorFamily.BROWN}:
        return False
    if max(first.chroma, second.chroma) < GRAY_CHROMA + 2:
        return is_neutral(first) == is_neutral(second)
    is_similar_chroma = abs(first.chroma - second.chroma) < 8 + 0.3 * second.chroma
    has_hues = min(first.chroma, second.chroma) > GRAY_CHROMA - 2
    hue_distance = measure_hue_distance(first.hue, second.hue)
    hue_arc = math.radians(hue_distance) * min(first.chroma, second.chroma)
    is_near = hue_distance < TONAL_HUE_DISTANCE and hue_arc < MAX_TONAL_HUE_ARC
    return has_hues and is_similar_chroma and is_near


def is_cool_or_gray(feature: Feature) -> bool:
    """Return whether `feature` is large enough, and of a color, to need warming."""
    color = feature.color
    if get_family(color) is ColorFamily.WHITE:
        return feature.surface is Surface.WALL and color.warmth < 2
    is_gray = get_family(color) is ColorFamily.GRAY and color.warmth < 3
    return feature.surface is not Surface.ACCENT and (
        is_gray or Tone.COOL in list_color_tags(color)
    )


def _create_echo(feature: Feature) -> Idea:
    relation = Relation.FLOOR if feature.surface is Surface.FLOOR else Relation.ECHO
    # Nearly every room has neutrals and browns; another color is what sets it apart.
    if is_neutral(feature.color):
        weight = 0.62
    else:
        weight = 0.9 if ColorFamily.BROWN in name_color(feature.color).families else 1.3
    return Idea(relation, weight, feature.color, lambda it: is_echo(it.color, feature), (feature,))


def _list_links(room: RoomProfile) -> Iterator[Idea]:
    """A print that has two of the room's colors."""

    def create_link(first: Feature, second: Feature) -> Idea:
        def has_both(candidate: Candidate) -> bool:
            return is_echo(candidate.color, first) and any(
                color != candidate.color and is_echo(color, second) for color in candidate.colors
            )

        return Idea(Relation.LINK, 1.0, first.color, has_both, (first, second))

    wall = room.get_feature(Surface.WALL)
    features = dict.fromkeys([*room.colored_features[:2], *([wall] if wall else [])])
    for first, second in combinations(features, 2):
        if get_family(first.color) is not get_family(second.color):
            yield create_link(first, second)


def _list_tonal_ideas(wall: Feature) -> Iterator[Idea]:
    paint = wall.color

    def create_step(relation: Relation, sign: int) -> Idea:
        def is_step(candidate: Candidate) -> bool:
            step = sign * (candidate.color.lightness - paint.lightness)
            is_in_range = TONAL_STEP_RANGE[0] < step < TONAL_STEP_RANGE[1]
            return is_in_range and is_same_hue(candidate.color, paint)

        ideal = Color.from_lch(
            paint.lightness + 18 * sign, paint.chroma * (1 - 0.3 * sign), paint.hue
        )
        return Idea(relation, 0.78, ideal, is_step, (wall,))

    def is_blend(candidate: Candidate) -> bool:
        is_near = measure_name_distance(candidate.color, paint) < BLEND_DISTANCE
        return is_near and not candidate.is_print and Tone.VIVID not in candidate.tags

    yield Idea(Relation.BLEND, 0.7, paint, is_blend, (wall,))
    yield create_step(Relation.DEEPER, -1)
    yield create_step(Relation.LIGHTER, 1)


def _list_contrast_ideas(room: RoomProfile, wall: Feature) -> Iterator[Idea]:
    paint = wall.color
    key = _find_key_color(room)

    def is_darker(candidate: Candidate) -> bool:
        is_dark = Tone.DARK in candidate.tags
        return is_dark and paint.lightness - candidate.color.lightness > MIN_CONTRAST

    def is_lighter(candidate: Candidate) -> bool:
        is_light = Tone.LIGHT in list_color_tags(candidate.color)
        return is_light and candidate.color.lightness - paint.lightness > MIN_CONTRAST - 7

    def is_colored(candidate: Candidate) -> bool:
        is_brown = get_family(candidate.color) is ColorFamily.BROWN
        return not is_brown and Tone.NEUTRAL not in candidate.tags

    dark = Color.from_lch(paint.lightness - 50, min(key.chroma, 26), key.hue)
    yield Idea(Relation.FRAME, 0.75, dark, is_darker, (wall,))
    light = Color.from_lch(60 + paint.lightness / 2, 4 + paint.chroma / 3, paint.hue)
    yield Idea(Relation.LIFT, 0.9, light, is_lighter, (wall,))
    if is_neutral(paint):
        # Two hues that form a triad with the room's key color.
        lightness = 20 + 65 * room.brightness
        for turn, weight in ((110, 0.8), (-75, 0.68)):
            ideal = Color.from_lch(lightness, 34 - 25 * room.busyness, key.hue + turn)
            yield Idea(Relation.COLOR, weight, ideal, is_colored, (wall,))


def _list_cooling_ideas(room: RoomProfile) -> Iterator[Idea]:
    def is_cool(candidate: Candidate) -> bool:
        return Tone.COOL in candidate.tags and Tone.NEUTRAL not in candidate.tags

    features = [it for it in room.colored_features if Tone.WARM in list_color_tags(it.color)]
    # A bright room can take a color deeper than its wood, and a dim one needs a lighter one.
    step = 110 * (0.46 - room.brightness)
    # The opposite hue is a blue, and a quarter turn gives a green.
    for feature, turn in zip(features[:1] + features[-1:], (200, 85), strict=False):
        color = feature.color
        lightness = min(max(color.lightness + step, 22), 82)
        ideal = Color.from_lch(lightness, 8 + 0.42 * color.chroma, color.hue + turn)
        yield Idea(Relation.COOL, 0.88, ideal, is_cool, (feature,))


def _list_warming_ideas(room: RoomProfile) -> Iterator[Idea]:
    """A strong warm color for the coolest feature and, in a cool room, a soft one as well."""

    def is_warm(candidate: Candidate) -> bool:
        return Tone.WARM in candidate.tags and candidate.color.chroma > MIN_WARM_CHROMA

    features = [feature for feature in room.features if is_cool_or_gray(feature)]
    if not features:
        return
    weight = 0.6 if room.is_warm else 0.85
    coolest = min(features, key=lambda feature: feature.color.warmth)
    color = coolest.color
    lightness, chroma, hue = (
        float(np.interp(color.lightness, GRAY_LIGHTNESSES, values)) for values in WARM_PARTNERS
    )
    if not is_neutral(color):
        hue = float(np.interp(color.hue, (120, 200, 270, 330), (20, 45, 75, 90)))
    yield Idea(Relation.WARM, weight, Color.from_lch(lightness, chroma, hue), is_warm, (coolest,))
    if room.is_cool:
        largest = max(features, key=lambda feature: feature.share)
        soft = Color.from_lch(50 + 0.35 * largest.color.lightness, 24, 70)
        yield Idea(Relation.WARM, 0.75, soft, is_warm, (largest,))


def _list_atmosphere_ideas(room: RoomProfile) -> Iterator[Idea]:
    key = _find_key_color(room)
    wall = room.get_feature(Surface.WALL)

    def is_bold_print(candidate: Candidate) -> bool:
        return HIGH_CONTRAST_TAG in candidate.tags

    def is_quiet(candidate: Candidate) -> bool:
        return not candidate.is_print and candidate.color.chroma < MAX_QUIET_CHROMA

    def passes_light(candidate: Candidate) -> bool:
        return candidate.fabric.opacity is not Opacity.BLACKOUT and Tone.LIGHT in candidate.tags

    if room.is_calm and wall:
        ideal = Color.from_lch(wall.color.lightness - 25, max(key.chroma, 12), key.hue)
        yield Idea(Relation.PATTERN, 0.95, ideal, is_bold_print, (wall,))
    if room.is_busy:
        ideal = Color.from_lch(30 + 80 * room.brightness, key.chroma / 2, key.hue)
        yield Idea(Relation.QUIET, 0.85, ideal, is_quiet)
    if room.is_dim:
        yield Idea(
            Relation.DAYLIGHT, 1.0, Color.from_lch(86, key.chroma / 2, key.hue), passes_light
        )


def _list_fallbacks(room: RoomProfile) -> Iterator[Idea]:
    """These explain a fabric that the direction asks for and no other idea accepts."""

    def create_pair(feature: Feature) -> Iterator[Idea]:
        def is_apart(candidate: Candidate) -> bool:
            is_same_family = get_family(candidate.color) is get_family(feature.color)
            distance = measure_name_distance(candidate.color, feature.color)
            return distance > MIN_DISTINCT_DISTANCE and not is_same_family

        yield Idea(Relation.APART, -0.3, None, is_apart, (feature,))
        yield Idea(
            Relation.NEAR, -0.25, None, lambda candidate: not is_apart(candidate), (feature,)
        )

    for feature in room.features[:3]:
        yield from create_pair(feature)
    if not room.features:
        yield Idea(Relation.DIRECTION, 0, None, lambda _: True)


def _find_key_color(room: RoomProfile) -> Color:
    """Return the room's most noticeable color, or else its most tinted neutral."""
    by_chroma = sorted(room.features, key=lambda feature: -feature.color.chroma)
    features = room.colored_features or by_chroma
    return features[0].color if features else Color.from_lch(70, 10, 80)

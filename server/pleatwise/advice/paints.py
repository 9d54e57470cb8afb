"""Chooses wall and trim paint. The names are Pleatwise's own, not a manufacturer's."""

from collections.abc import Iterable
from dataclasses import dataclass

from pleatwise.advice.color import (
    Color,
    measure_differences,
    measure_hue_distance,
    measure_name_distance,
)
from pleatwise.advice.color_names import Tone, get_family, is_neutral, list_color_tags
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.matching import is_color_allowed, score_fit
from pleatwise.advice.direction.terms import Term, TermKind
from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.advice.ideas import is_cool_or_gray
from pleatwise.advice.room.profile import Feature, RoomProfile, Surface
from pleatwise.catalog.attributes import ColorFamily

MIN_VISIBLE_CHANGE = 10.5
MIN_FABRIC_DIFFERENCE = 12.0
MIN_FABRIC_LIGHTNESS_STEP = 15
WALL_COLOR_WEIGHT = 2
FABRIC_COLOR_WEIGHT = 0.12
STYLE_PAINT_BONUS = 1.1
MAX_LIGHTNESS_CHANGE = 24
DARK_WALL_LIGHTNESS = 38


@dataclass(frozen=True)
class Paint:
    name: str
    color: Color


def _parse_paints(text: str) -> list[Paint]:
    entries = (entry.rsplit(maxsplit=1) for entry in text.split(","))
    return [Paint(name.strip(), Color.from_hex(hex_color)) for name, hex_color in entries]


WALL_PAINTS = _parse_paints(
    """
    Chalk #EEECE5, Warm Milk #EFE7D6, Oatmeal #DDD0B9, Sandstone #CDB99B, Putty #C3B7A4,
    Mushroom #A99B8A, Dove #CDCDC9, Pebble #B0AEA8, Flint #898B8A, Charcoal #4D4F52,
    Pale Straw #E6D7A8, Soft Ochre #D2B273, Wheat #D9C294, Apricot Wash #E8C8AA,
    Plaster Pink #DFC0B3, Faded Rose #C9A09A, Soft Clay #C69A80, Terracotta #B47358,
    Oxblood #743A3A, Cocoa #7A6252, Pale Sage #C5CDB8, Sage #A5B097, Lichen #B3B391,
    Olive Leaf #858A66, Eucalyptus #8FA598, Deep Forest #415648, Sea Glass #BFD3CB,
    Duck Egg #AEC1BD, Deep Lagoon #3F666B, Morning Mist #C6D3DA, Soft Sky #A9BFD1,
    Harbor Haze #8FA3B1, Faded Denim #70879E, Ink #36445A, Pale Heather #CBC2D0,
    Dusk #A094A4, Damson #5E4657
    """
)
WARM_TRIM, COOL_TRIM = _parse_paints("Ivory #F3EDDF, Clean White #F4F4F1")


def choose_wall_paint(room: RoomProfile, direction: Direction, fabric_color: Color) -> Paint:
    """Prefer a paint that visibly differs from the present walls and from the fabric."""
    paints = [paint for paint in WALL_PAINTS if is_color_allowed(direction, paint.color)]
    if not paints:
        raise TooFewOptionsError("The direction excludes every wall paint")
    colors = [paint.color for paint in paints]
    wall = room.get_feature(Surface.WALL)
    changes = measure_differences(wall.color, colors) if wall else [100.0] * len(paints)
    scores = [
        _score_with_direction(direction, paint)
        + _score_with_room(room, paint.color, _is_dark_requested(direction))
        + _score_with_fabric(fabric_color, paint.color)
        - 2 * (change < MIN_VISIBLE_CHANGE)
        - (contrast < MIN_FABRIC_DIFFERENCE)
        for paint, change, contrast in zip(
            paints, changes, measure_differences(fabric_color, colors), strict=True
        )
    ]
    return paints[scores.index(max(scores))]


def choose_trim_paint(direction: Direction, wall: Paint) -> Paint:
    """Return an allowed white of the walls' temperature, or else the wall paint itself."""
    is_warm = 20 < wall.color.hue < 125 and wall.color.chroma > 6
    options = (WARM_TRIM, COOL_TRIM) if is_warm else (COOL_TRIM, WARM_TRIM)
    return next((trim for trim in options if is_color_allowed(direction, trim.color)), wall)


def find_related_feature(room: RoomProfile, color: Color) -> Feature | None:
    """Return a colored furnishing or accent of the same hue as `color`."""
    return next(
        (
            feature
            for feature in room.colored_features
            if feature.surface in (Surface.FURNITURE, Surface.ACCENT)
            and get_family(feature.color) is get_family(color)
            and measure_hue_distance(feature.color.hue, color.hue) < 30
        ),
        None,
    )


def find_opposed_feature(room: RoomProfile, color: Color) -> Feature | None:
    """Return a floor or furnishing of the opposite temperature to `color`."""
    tags = list_color_tags(color)
    features = room.list_features(Surface.FLOOR, Surface.FURNITURE)
    for feature in sorted(features, key=lambda feature: -feature.color.chroma):
        is_warm = Tone.WARM in list_color_tags(feature.color) and not is_neutral(feature.color)
        if (Tone.COOL in tags and is_warm) or (Tone.WARM in tags and is_cool_or_gray(feature)):
            return feature
    return None


def _is_dark_requested(direction: Direction) -> bool:
    return any(
        Tone.DARK in term.tags or term.weights.get(Tone.DARK, 0) >= 1
        for term in direction.preferred
    )


def _score_with_direction(direction: Direction, paint: Paint) -> float:
    """A color that the direction asks for is already in the fabric, so it counts little here."""

    def score_terms(terms: Iterable[Term]) -> float:
        return score_fit(Direction(tuple(terms)), list_color_tags(paint.color), paint.color)

    return (
        WALL_COLOR_WEIGHT * score_terms(direction.wall_colors)
        + FABRIC_COLOR_WEIGHT * score_terms(direction.list_preferred(TermKind.COLOR))
        + score_terms(direction.list_preferred(TermKind.MOOD))
        + score_terms(direction.list_preferred(TermKind.ROOM))
        + STYLE_PAINT_BONUS * (paint.name in direction.look.paints)
    )


def _score_with_room(room: RoomProfile, color: Color, is_dark_requested: bool) -> float:
    wall = room.get_feature(Surface.WALL)
    present_lightness = wall.color.lightness if wall and not room.is_underexposed else 70
    ideal_lightness = present_lightness / 2 + (45 if room.is_dim else 34)
    if is_dark_requested:
        ideal_lightness = DARK_WALL_LIGHTNESS
    excess_change = max(abs(color.lightness - present_lightness) - MAX_LIGHTNESS_CHANGE, 0)
    # Large furnishings of the wall's color would disappear against it.
    is_camouflage = any(
        measure_name_distance(feature.color, color) < 5
        for feature in room.list_features(Surface.FURNITURE, Surface.FLOOR)
    )
    return (
        0.25 * (find_related_feature(room, color) is not None)
        + 0.25 * (find_opposed_feature(room, color) is not None)
        - abs(color.lightness - ideal_lightness) / 45
        - excess_change / 60
        - max(color.chroma - 18, 0) / 60
        - 0.3 * is_camouflage
        - 0.2 * (get_family(color) in (ColorFamily.PURPLE, ColorFamily.PINK))
    )


def _score_with_fabric(fabric: Color, paint: Color) -> float:
    """They differ in depth. One is neutral, or their hues are the same or far apart."""
    depth = 0.4 * min(abs(fabric.lightness - paint.lightness) / MIN_FABRIC_LIGHTNESS_STEP, 1)
    if is_neutral(fabric) or is_neutral(paint):
        return depth + (0.3 if is_neutral(fabric) != is_neutral(paint) else 0.15)
    distance = measure_hue_distance(fabric.hue, paint.hue)
    if distance < 20:
        return depth + 0.2
    return depth + (0.2 if distance > 75 and paint.chroma < 17 else -0.4)

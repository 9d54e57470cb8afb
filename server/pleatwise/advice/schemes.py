"""Builds color schemes. Each starts from one fabric that suits the room."""

from collections.abc import Sequence

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color import Color, measure_differences
from pleatwise.advice.color_names import Tone, name_color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.advice.ideas import Relation, is_same_hue
from pleatwise.advice.palette import (
    extend_palette,
    list_tints_and_shades,
    name_swatch,
    soften_color,
)
from pleatwise.advice.ranking import Match, find_matches, pick_varied_matches
from pleatwise.advice.reasons import SCHEME_REASONS, write_reason
from pleatwise.advice.results import ColorScheme
from pleatwise.advice.room.profile import Surface
from pleatwise.advice.titles import write_title
from pleatwise.advice.wording import Writer
from pleatwise.catalog.attributes import ColorFamily

MIN_SCHEME_COUNT, MAX_SCHEME_COUNT = 3, 5
MIN_SWATCH_COUNT, USUAL_SWATCH_COUNT, MAX_SWATCH_COUNT = 3, 4, 5
MAX_FABRIC_COUNT = 3
# The last scheme is offered only if its score is this close to the first one's.
MAX_LAST_SCORE_GAP = 0.3
MIN_COMPANION_DIFFERENCE = 12.0
MIN_COMPANION_SCORE = 0.2
IDEA_WEIGHT = 0.25
SUITABILITY_WEIGHT = 0.7
MAX_COMPANION_SUITABILITY = 0.7
REUSE_PENALTY = 0.6
# The whole scheme must keep the promise of these relations' reasons.
TONAL_RELATIONS = (Relation.BLEND, Relation.DEEPER, Relation.LIGHTER, Relation.QUIET)
LIGHT_RELATIONS = (Relation.LIGHTER, Relation.LIFT, Relation.DAYLIGHT)
MIN_LIGHT_LIGHTNESS = 58
CLASSIC_PAIRS = {
    frozenset(map(ColorFamily, pair.split()))
    for pair in (
        *("blue yellow", "blue orange", "blue brown", "blue red", "blue green"),
        *("green pink", "green orange", "green yellow", "green brown", "green purple"),
        *("pink brown", "black brown", "gray yellow", "gray pink", "black orange"),
    )
}


def create_schemes(
    writer: Writer, direction: Direction, candidates: Sequence[Candidate]
) -> list[ColorScheme]:
    """Return 3 to 5 schemes, or raise `TooFewOptionsError`."""
    matches = find_matches(writer.room, direction, candidates)
    leads = _pick_leads(matches, direction)
    best_matches = {match.candidate: match for match in reversed(matches)}
    used = [lead.candidate for lead in leads]
    schemes = []
    for lead in leads:
        fabrics = _add_companions(lead, best_matches, used)
        used += fabrics[1:]
        colors = _build_swatches(writer, direction, lead, fabrics)
        if len(colors) >= MIN_SWATCH_COUNT:
            scheme = ColorScheme(
                name=write_title(writer, lead.candidate.color),
                reason=write_reason(writer, SCHEME_REASONS, lead),
                swatches=[color.hex for color in colors],
                swatch_names=[name_swatch(color) for color in colors],
                fabric_ids=[candidate.fabric.id for candidate in fabrics],
            )
            schemes.append(scheme)
    if len(schemes) < MIN_SCHEME_COUNT:
        raise TooFewOptionsError(f"Only {len(schemes)} schemes are possible")
    return schemes


def _pick_leads(matches: Sequence[Match], direction: Direction) -> list[Match]:
    leads = pick_varied_matches(matches, direction, MAX_SCHEME_COUNT, is_other_cloth_enough=False)
    if len(leads) < MIN_SCHEME_COUNT:
        return pick_varied_matches(matches, direction, MIN_SCHEME_COUNT)
    is_last_weak = (
        len(leads) == MAX_SCHEME_COUNT and leads[0].score - leads[-1].score > MAX_LAST_SCORE_GAP
    )
    return leads[:-1] if is_last_weak else leads


def _add_companions(
    lead: Match, best_matches: dict[Candidate, Match], used: Sequence[Candidate]
) -> list[Candidate]:
    fabrics = [lead.candidate]
    options = list(best_matches)
    while len(fabrics) < MAX_FABRIC_COUNT:
        differences = measure_differences(fabrics[-1].color, [option.color for option in options])
        options = [
            option
            for option, difference in zip(options, differences, strict=True)
            if difference >= MIN_COMPANION_DIFFERENCE
            and name_color(option.color) != name_color(fabrics[-1].color)
        ]
        scores = {
            option: harmony
            + _score_companion(best_matches[option])
            - _score_companion(lead)
            - REUSE_PENALTY * used.count(option)
            for option in options
            if (harmony := _score_harmony(lead.idea.relation, fabrics, option)) > 0
        }
        best = max(scores, key=scores.__getitem__, default=None)
        if best is None or scores[best] < MIN_COMPANION_SCORE:
            break
        fabrics.append(best)
    return fabrics


def _score_companion(match: Match) -> float:
    """A companion must suit the direction, but need not be the color or cloth that it names."""
    suitability = min(match.suitability, MAX_COMPANION_SUITABILITY)
    return IDEA_WEIGHT * (match.score - match.suitability) + SUITABILITY_WEIGHT * suitability


def _score_harmony(relation: Relation, fabrics: Sequence[Candidate], option: Candidate) -> float:
    """Return 0 if `option` does not go with `fabrics`, and up to about 1.3 if it does."""
    lead = fabrics[0]
    has_print = any(fabric.is_print for fabric in fabrics)
    if option.is_print and (has_print or relation in TONAL_RELATIONS):
        return 0
    if relation in LIGHT_RELATIONS and option.color.lightness < MIN_LIGHT_LIGHTNESS:
        return 0
    if relation in TONAL_RELATIONS and Tone.DARK in option.tags - lead.tags:
        return 0
    colored = [fabric for fabric in fabrics if Tone.NEUTRAL not in fabric.tags]
    families = {fabric.fabric.color_family for fabric in [*colored, option]}
    if Tone.NEUTRAL in option.tags:
        is_first_neutral = len(colored) == len(fabrics) and Tone.DARK not in option.tags
        score = 0.85 if is_first_neutral else 0.45
    elif is_same_hue(option.color, lead.color):
        score = 0.8
    elif relation in TONAL_RELATIONS or any(Tone.VIVID in option.tags & it.tags for it in colored):
        return 0
    elif families in CLASSIC_PAIRS or (len(families) == 1 and Tone.NEUTRAL in lead.tags):
        score = 0.7
    else:
        return 0
    lightness_step = min(abs(option.color.lightness - it.color.lightness) for it in fabrics)
    return score + min(lightness_step, 30) / 75 + 0.1 * option.is_print


def _build_swatches(
    writer: Writer, direction: Direction, lead: Match, fabrics: Sequence[Candidate]
) -> list[Color]:
    """The fabrics' own colors, then the room's colors, then tints if there are still few."""
    lead_color = lead.candidate.color
    features = [*lead.idea.features, *writer.room.list_features(Surface.WALL)]
    options = [
        *(soften_color(feature.color) for feature in features),
        *(color for candidate in fabrics for color in candidate.colors),
    ]
    colors = [candidate.color for candidate in fabrics]
    colors = extend_palette(colors, options, direction, MAX_SWATCH_COUNT)
    tints = list_tints_and_shades(lead_color)
    is_pale_blend = lead.idea.relation is Relation.BLEND and Tone.LIGHT in lead.candidate.tags
    if lead.idea.relation in LIGHT_RELATIONS or is_pale_blend:
        tints.sort(key=lambda tint: -tint.lightness)
        light_tints = [tint for tint in tints if tint.lightness >= MIN_LIGHT_LIGHTNESS]
        colors = extend_palette(colors, light_tints, direction, USUAL_SWATCH_COUNT)
        colors = extend_palette(colors, tints, direction, MIN_SWATCH_COUNT)
    else:
        colors = extend_palette(colors, tints, direction, USUAL_SWATCH_COUNT)
    # The strip runs between dark and light, and begins at the leading color's end.
    return sorted(colors, key=lambda color: color.lightness, reverse=lead_color.lightness > 66)

"""Applies a direction to fabrics and to plain colors."""

import math
from collections.abc import Set

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color import Color, measure_name_distance
from pleatwise.advice.color_names import list_color_tags, list_possible_families, name_color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.terms import Term, TermKind

MATCH_BONUSES = {TermKind.COLOR: 2.0, TermKind.MATERIAL: 1.5}
MOOD_BONUS = 0.7
# Many fabrics reach this limit, so that the room decides among those that suit a style.
MAX_STYLE_SCORE = 0.35
NEGATED_WEIGHT_FACTOR = -0.6
# A shade matches fully up to the first distance, and not at all from the second.
SHADE_DISTANCE_RANGE = (5.0, 11.0)
EXCLUDED_SHADE_DISTANCE = 6.5
# "Light blue" and "dark blue" overlap in the middle of the lightness scale.
LIGHTNESS_RANGES = {None: (0, 101), "light": (58, 101), "dark": (0, 45)}


def is_color_allowed(direction: Direction, color: Color) -> bool:
    tags = list_color_tags(color)
    return not any(
        _resembles(term, color) if term.kind is TermKind.COLOR else term.tags & tags
        for term in direction.excluded
    )


def is_fabric_allowed(direction: Direction, candidate: Candidate) -> bool:
    """An excluded color rules out a print that has it anywhere in its pattern."""
    opacities = [term.tags for term in direction.list_preferred(TermKind.OPACITY)]
    required_opacities = opacities and (
        frozenset.intersection(*opacities) or frozenset.union(*opacities)
    )
    if required_opacities and candidate.fabric.opacity not in required_opacities:
        return False
    return is_color_allowed(direction, candidate.color) and not any(
        (term.tone is None and term.tags & candidate.tags)
        or (term.kind is TermKind.COLOR and any(_resembles(term, c) for c in candidate.colors))
        for term in direction.excluded
    )


def score_fit(direction: Direction, tags: Set[str], color: Color) -> float:
    """Return how well something of `color` with `tags` suits `direction`; 0 is indifferent."""
    score = sum(_sum_weights(term, tags) for term in direction.preferred)
    score += NEGATED_WEIGHT_FACTOR * sum(_sum_weights(term, tags) for term in direction.excluded)
    # Of several colors or materials, one is enough.
    best_matches = dict.fromkeys(MATCH_BONUSES, 0.0)
    for term in direction.preferred:
        if term.kind is TermKind.MOOD:
            score += MOOD_BONUS * _measure_match(term, tags, color)
        elif term.kind in best_matches:
            best_matches[term.kind] = max(
                best_matches[term.kind], _measure_match(term, tags, color)
            )
    return score + sum(MATCH_BONUSES[kind] * match for kind, match in best_matches.items())


def is_requested(direction: Direction, kind: TermKind, candidate: Candidate) -> bool:
    """Return whether a preferred term of `kind` names the candidate's color or material."""
    terms = direction.list_preferred(kind)
    return any(_measure_match(term, candidate.tags, candidate.color) > 0.5 for term in terms)


def _sum_weights(term: Term, tags: Set[str]) -> float:
    weights = [weight for tag, weight in term.weights.items() if tag in tags]
    limit = MAX_STYLE_SCORE if term.kind is TermKind.STYLE else math.inf
    return min(sum(max(it, 0) for it in weights), limit) + sum(min(it, 0) for it in weights)


def _measure_match(term: Term, tags: Set[str], color: Color) -> float:
    if term.hex is None:
        return float(bool(term.tags & tags) and _has_tone(term, color))
    shade = Color.from_hex(term.hex)
    near, far = SHADE_DISTANCE_RANGE
    closeness = min(max((far - measure_name_distance(shade, color)) / (far - near), 0), 1)
    return closeness if name_color(shade).families[0] in name_color(color).families else 0.0


def _resembles(term: Term, color: Color) -> bool:
    """Err toward yes, since `term` is an excluded color."""
    if term.hex is None:
        return bool(term.tags & list_possible_families(color)) and _has_tone(term, color)
    shade, name = Color.from_hex(term.hex), name_color(color)
    return (
        name == name_color(shade)
        or any(phrase in (name.name, name.surface_name) for phrase in term.phrases)
        or measure_name_distance(shade, color) < EXCLUDED_SHADE_DISTANCE
    )


def _has_tone(term: Term, color: Color) -> bool:
    low, high = LIGHTNESS_RANGES[term.tone]
    return low <= color.lightness < high

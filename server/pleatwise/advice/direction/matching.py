"""Applies a direction to fabrics and to plain colors."""

from collections.abc import Set

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color import Color, measure_name_distance
from pleatwise.advice.color_names import list_color_tags, list_possible_families, name_color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.terms import Term, TermKind

# The bonus for the best match of each kind, and for each further one. Of "blue or green", one is
# enough, but "linen stripes" asks for both.
MATCH_BONUSES = {TermKind.COLOR: (3, 0), TermKind.MATERIAL: (2, 1), TermKind.MOOD: (1, 1)}
NEGATED_WEIGHT_FACTOR = -0.6
# A shade matches fully up to the first distance, and not at all from the second.
SHADE_DISTANCE_RANGE = (5.0, 11.0)
EXCLUDED_SHADE_DISTANCE = 6.5
# "Light blue" and "dark blue" overlap in the middle of the lightness scale.
LIGHTNESS_RANGES = {None: (0, 101), "light": (58, 101), "dark": (0, 45)}


def is_color_allowed(direction: Direction, color: Color) -> bool:
    tags = list_color_tags(color)
    return not _is_color_excluded(direction, color) and not any(
        term.tags & tags for term in direction.excluded if term.kind is not TermKind.COLOR
    )


def is_fabric_allowed(direction: Direction, candidate: Candidate) -> bool:
    """An excluded color rules out a print that has it anywhere in its pattern."""
    opacities = [term.tags for term in direction.list_preferred(TermKind.OPACITY)]
    required_opacities = opacities and (
        frozenset.intersection(*opacities) or frozenset.union(*opacities)
    )
    if required_opacities and candidate.fabric.opacity not in required_opacities:
        return False
    is_exempt = _is_requested_shade(direction, candidate.color)
    has_excluded_tag = any(
        term.tags & candidate.tags
        for term in direction.excluded
        if term.tone is None and not (term.kind is TermKind.COLOR and is_exempt)
    )
    return (
        not has_excluded_tag
        and is_color_allowed(direction, candidate.color)
        and not any(_is_color_excluded(direction, color) for color in candidate.colors)
    )


def score_fit(direction: Direction, tags: Set[str], color: Color) -> float:
    """Return how well something of `color` with `tags` suits `direction`; 0 is indifferent."""
    score = sum(_sum_weights(term, tags) for term in direction.preferred)
    score += NEGATED_WEIGHT_FACTOR * sum(_sum_weights(term, tags) for term in direction.excluded)
    for kind, (first_bonus, further_bonus) in MATCH_BONUSES.items():
        matches = [_measure_match(term, tags, color) for term in direction.list_preferred(kind)]
        best_match = max(matches, default=0)
        score += first_bonus * best_match + further_bonus * (sum(matches) - best_match)
    return score


def is_requested(direction: Direction, kind: TermKind, candidate: Candidate) -> bool:
    """Return whether a preferred term of `kind` names the candidate's color or material."""
    terms = direction.list_preferred(kind)
    return any(_measure_match(term, candidate.tags, candidate.color) > 0.5 for term in terms)


def _is_color_excluded(direction: Direction, color: Color) -> bool:
    return any(
        _resembles(term, color) and not (term.hex is None and _is_requested_shade(direction, color))
        for term in direction.excluded
        if term.kind is TermKind.COLOR
    )


def _is_requested_shade(direction: Direction, color: Color) -> bool:
    """A shade that is asked for outlives its family's exclusion, as in "cream, not white"."""
    shades = [Color.from_hex(term.hex) for term in direction.preferred if term.hex]
    return any(name_color(shade) == name_color(color) for shade in shades)


def _sum_weights(term: Term, tags: Set[str]) -> float:
    weights = [weight for tag, weight in term.weights.items() if tag in tags]
    gain = sum(weight for weight in weights if weight > 0)
    return sum(weights) - max(gain - term.max_gain, 0)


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

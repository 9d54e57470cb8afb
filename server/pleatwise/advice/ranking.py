"""Pairs fabrics with ideas, and picks a varied set of the best pairs."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color import measure_differences, measure_name_distance
from pleatwise.advice.color_names import Tone
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.matching import is_fabric_allowed, is_requested, score_fit
from pleatwise.advice.direction.terms import TermKind
from pleatwise.advice.ideas import Idea, list_ideas
from pleatwise.advice.room.profile import RoomProfile
from pleatwise.advice.suitability import list_tag_weights, score_color
from pleatwise.advice.treatment import choose_treatment

SCORE_PER_DISTANCE = 1 / 18
MAX_DISTANCE_PENALTY = 1.1

MIN_DIFFERENCE = 10.0
# Each applies once per earlier pick that has the same attribute.
REPEATED_RELATION_PENALTY = 0.22
REPEATED_IDEA_PENALTY = 0.3
REPEATED_FEATURE_PENALTY = 0.08
REPEATED_FAMILY_PENALTY = 0.22
REPEATED_NEUTRAL_PENALTY = 0.07
REPEATED_CLOTH_PENALTY = 0.06
REPEATED_PRINT_PENALTY = 0.08


@dataclass(frozen=True, eq=False)
class Match:
    """`suitability` is the part of `score` that does not depend on the idea."""

    candidate: Candidate
    idea: Idea
    score: float
    suitability: float


def find_matches(
    room: RoomProfile, direction: Direction, candidates: Sequence[Candidate]
) -> list[Match]:
    """Return every allowed fabric with every idea that accepts it, from the highest score."""
    weights = list_tag_weights(room, choose_treatment(room, direction))
    suitabilities = {
        candidate: score_fit(direction, candidate.tags, candidate.color)
        + score_color(room, candidate)
        + sum(weight for tag, weight in weights if tag in candidate.tags)
        for candidate in candidates
        if is_fabric_allowed(direction, candidate)
    }
    matches = [
        Match(candidate, idea, _score_idea(idea, candidate) + suitability, suitability)
        for idea in list_ideas(room)
        for candidate, suitability in suitabilities.items()
        if idea.accepts(candidate)
    ]
    return sorted(matches, key=lambda match: -match.score)


def pick_varied_matches(
    matches: Sequence[Match],
    direction: Direction,
    max_count: int,
    is_other_cloth_enough: bool = True,
) -> list[Match]:
    """Pick greedily from sorted `matches`.

    Any two picks are `MIN_DIFFERENCE` apart in color or, if `is_other_cloth_enough`, are
    clearly different cloths.
    """
    picks: list[Match] = []
    remaining = list(matches)
    while remaining and len(picks) < max_count:
        pick = _find_best(remaining, lambda match: _measure_repetition(match, picks, direction))
        picks.append(pick)
        candidates = list(dict.fromkeys(match.candidate for match in remaining))
        differences = measure_differences(pick.candidate.color, [it.color for it in candidates])
        distinct = {
            candidate
            for candidate, difference in zip(candidates, differences, strict=True)
            if difference >= MIN_DIFFERENCE
            or (is_other_cloth_enough and _is_other_cloth(candidate, pick.candidate, direction))
        }
        remaining = [match for match in remaining if match.candidate in distinct]
    return picks


def _is_other_cloth(first: Candidate, second: Candidate, direction: Direction) -> bool:
    """A navy velvet differs from a navy stripe on cream. Once navy is asked for, it also differs
    from a navy cotton that lets light through.
    """
    one, other = first.fabric, second.fabric
    has_other_ground = abs(first.ground.lightness - second.ground.lightness) > 2 * MIN_DIFFERENCE
    if has_other_ground and one.motif != other.motif:
        return True
    return (
        one.fiber is not other.fiber
        and (one.opacity, one.pattern) != (other.opacity, other.pattern)
        and is_requested(direction, TermKind.COLOR, first)
    )


def _find_best(matches: Sequence[Match], measure_penalty: Callable[[Match], float]) -> Match:
    best_match, best_score = matches[0], -float("inf")
    for match in matches:
        if match.score <= best_score:
            break
        if (score := match.score - measure_penalty(match)) > best_score:
            best_match, best_score = match, score
    return best_match


def _score_idea(idea: Idea, candidate: Candidate) -> float:
    distance = measure_name_distance(idea.ideal, candidate.color) if idea.ideal else 0
    return idea.weight - min(distance * SCORE_PER_DISTANCE, MAX_DISTANCE_PENALTY)


def _measure_repetition(match: Match, picks: Sequence[Match], direction: Direction) -> float:
    """A color or material that the direction asks for may repeat."""
    candidate, fabric = match.candidate, match.candidate.fabric
    is_any_color = not is_requested(direction, TermKind.COLOR, candidate)
    is_any_material = not is_requested(direction, TermKind.MATERIAL, candidate)
    return sum(
        REPEATED_RELATION_PENALTY * (pick.idea.relation is match.idea.relation)
        + REPEATED_IDEA_PENALTY * (pick.idea is match.idea)
        + REPEATED_FEATURE_PENALTY * (pick.idea.features == match.idea.features)
        + REPEATED_FAMILY_PENALTY
        * (pick.candidate.fabric.color_family is fabric.color_family)
        * (1 if is_any_color else 0.3)
        + REPEATED_NEUTRAL_PENALTY * (Tone.NEUTRAL in pick.candidate.tags & candidate.tags)
        + REPEATED_CLOTH_PENALTY * (is_any_material and pick.candidate.fabric.fiber is fabric.fiber)
        + REPEATED_PRINT_PENALTY
        * (is_any_material and pick.candidate.is_print and candidate.is_print)
        for pick in picks
    )

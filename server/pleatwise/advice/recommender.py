"""Recommends fabrics and a style for a room."""

from collections.abc import Sequence

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.ranking import find_matches, pick_varied_matches
from pleatwise.advice.reasons import FABRIC_REASONS, write_reason
from pleatwise.advice.results import FabricSuggestion, Recommendation
from pleatwise.advice.treatment import suggest_style
from pleatwise.advice.wording import Writer

MAX_FABRIC_COUNT = 6


def recommend_fabrics(
    writer: Writer, direction: Direction, candidates: Sequence[Candidate]
) -> Recommendation:
    """Return fewer than `MAX_FABRIC_COUNT` fabrics if `direction` leaves too few distinct ones."""
    matches = find_matches(writer.room, direction, candidates)
    fabrics = [
        FabricSuggestion(
            fabric_id=match.candidate.fabric.id, reason=write_reason(writer, FABRIC_REASONS, match)
        )
        for match in pick_varied_matches(matches, direction, MAX_FABRIC_COUNT)
    ]
    return Recommendation(fabrics=fabrics, style=suggest_style(writer, direction))

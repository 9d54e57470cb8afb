"""Composes a room concept: one fabric, wall and trim paint, a palette and notes."""

from collections.abc import Sequence
from dataclasses import replace

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.advice.notes.furniture import write_furniture_notes
from pleatwise.advice.notes.lighting import write_lighting_notes
from pleatwise.advice.notes.paint import write_trim_note, write_wall_note
from pleatwise.advice.notes.writing import NoteWriter
from pleatwise.advice.paints import Paint, choose_trim_paint, choose_wall_paint
from pleatwise.advice.palette import (
    extend_palette,
    list_tints_and_shades,
    name_swatch,
    soften_color,
)
from pleatwise.advice.ranking import Match, find_matches
from pleatwise.advice.reasons import FABRIC_REASONS, write_reason
from pleatwise.advice.results import FabricSuggestion, PaintSuggestion, RoomConcept, Swatch
from pleatwise.advice.room.profile import Surface
from pleatwise.advice.titles import write_title
from pleatwise.advice.treatment import suggest_style
from pleatwise.advice.wording import Writer
from pleatwise.imaging.material import Opacity
from pleatwise.imaging.style import Treatment

PALETTE_SIZE = 5
# A sheer hardly shows in the picture, so it leads only if the direction favors it.
SHEER_PENALTY = 0.3
SUMMARIES = (
    "Walls in {wall}, with {treatment} in {cloth}.",
    "{treatment} in {cloth}, against walls painted {wall}.",
    "{wall} on the walls, and {treatment} in {cloth} at the window.",
)


def create_concept(
    writer: Writer, direction: Direction, candidates: Sequence[Candidate]
) -> RoomConcept:
    """Raises `TooFewOptionsError` if `direction` leaves no fabric or no paint."""
    match = _choose_fabric(writer, direction, candidates)
    fabric = match.candidate
    wall = choose_wall_paint(writer.room, direction, fabric.color)
    trim = choose_trim_paint(direction, wall)
    style = suggest_style(writer, direction)
    notes = NoteWriter(writer, direction, wall, fabric)
    return RoomConcept(
        name=write_title(writer, fabric.color),
        summary=writer.write_line(
            SUMMARIES,
            wall=wall.name,
            treatment="a roman shade" if style.treatment is Treatment.ROMAN else "drapery",
            cloth=f"a {fabric.description}" if fabric.is_print else fabric.description,
        ),
        palette=_build_palette(writer, direction, wall, trim, fabric),
        wall=PaintSuggestion(name=wall.name, hex=wall.color.hex, note=write_wall_note(notes)),
        trim=PaintSuggestion(name=trim.name, hex=trim.color.hex, note=write_trim_note(notes, trim)),
        fabric=FabricSuggestion(
            fabric_id=fabric.fabric.id, reason=write_reason(writer, FABRIC_REASONS, match)
        ),
        style=style,
        furniture_notes=write_furniture_notes(notes),
        lighting_notes=write_lighting_notes(notes),
    )


def _choose_fabric(writer: Writer, direction: Direction, candidates: Sequence[Candidate]) -> Match:
    """The walls get a new color, so the reason must rest on something else."""
    features = tuple(it for it in writer.room.features if it.surface is not Surface.WALL)
    matches = find_matches(replace(writer.room, features=features), direction, candidates)
    if not matches:
        raise TooFewOptionsError("The direction excludes every fabric")
    return max(
        matches,
        key=lambda it: it.score - SHEER_PENALTY * (it.candidate.fabric.opacity is Opacity.SHEER),
    )


def _build_palette(
    writer: Writer, direction: Direction, wall: Paint, trim: Paint, fabric: Candidate
) -> list[Swatch]:
    """The paints and the fabric, then the colors that stay in the room."""
    names = {wall.color: wall.name, fabric.color: fabric.fabric.name, trim.color: trim.name}
    features = [*writer.room.colored_features, *writer.room.features]
    options = [
        *(
            soften_color(feature.color)
            for feature in features
            if feature.surface is not Surface.WALL
        ),
        *fabric.colors,
        *list_tints_and_shades(fabric.color),
    ]
    colors = extend_palette(list(names), options, direction, PALETTE_SIZE)
    return [Swatch(name=names.get(color, name_swatch(color)), hex=color.hex) for color in colors]

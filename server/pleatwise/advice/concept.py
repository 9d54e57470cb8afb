"""Composes a room concept: one fabric, wall and trim paint, a palette and notes."""

from collections.abc import Sequence
from dataclasses import replace

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color import Color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.advice.notes.furniture import write_furniture_notes
from pleatwise.advice.notes.lighting import write_lighting_notes
from pleatwise.advice.notes.paint import write_trim_note, write_wall_note
from pleatwise.advice.notes.writing import NoteWriter
from pleatwise.advice.paints import choose_trim_paint, choose_wall_paint
from pleatwise.advice.palette import (
    extend_palette,
    list_tints_and_shades,
    name_swatch,
    soften_color,
)
from pleatwise.advice.ranking import Match, find_matches
from pleatwise.advice.reasons import FABRIC_REASONS, write_reason
from pleatwise.advice.results import FabricSuggestion, PaintSuggestion, RoomConcept, Swatch
from pleatwise.advice.room.profile import RoomProfile, Surface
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
SUMMARIES_WITHOUT_PAINT = (
    "{treatment} in {cloth}, with the walls left as they are.",
    "The walls stay as they are, and the window gets {treatment} in {cloth}.",
)


def create_concept(
    writer: Writer, direction: Direction, candidates: Sequence[Candidate], is_repainted: bool = True
) -> RoomConcept:
    """Unless `is_repainted`, the concept keeps the present walls and offers its paint for others.

    Raises `TooFewOptionsError` if `direction` leaves no fabric or no paint.
    """
    kept_room = _remove_walls(writer.room) if is_repainted else writer.room
    match = _choose_fabric(kept_room, direction, candidates)
    fabric = match.candidate
    wall = choose_wall_paint(writer.room, direction, fabric.color)
    trim = choose_trim_paint(direction, wall)
    style = suggest_style(writer, direction)
    names = {wall.color: wall.name, fabric.color: fabric.fabric.name, trim.color: trim.name}
    if not is_repainted:
        names = {color: name for color, name in names.items() if name != wall.name}
    notes = NoteWriter(writer, direction, wall, fabric, is_repainted)
    # Each of these prefers the features that the lines before it have not mentioned.
    reason = write_reason(writer, FABRIC_REASONS, match)
    furniture_notes = write_furniture_notes(notes)
    wall_note = write_wall_note(notes)
    return RoomConcept(
        name=write_title(writer, fabric.color),
        summary=writer.write_line(
            SUMMARIES if is_repainted else SUMMARIES_WITHOUT_PAINT,
            wall=wall.name,
            treatment="a roman shade" if style.treatment is Treatment.ROMAN else "drapery",
            cloth=f"a {fabric.description}" if fabric.is_print else fabric.description,
        ),
        palette=_build_palette(kept_room, direction, names, fabric),
        wall=PaintSuggestion(name=wall.name, hex=wall.color.hex, note=wall_note),
        trim=PaintSuggestion(name=trim.name, hex=trim.color.hex, note=write_trim_note(notes, trim)),
        fabric=FabricSuggestion(fabric_id=fabric.fabric.id, reason=reason),
        style=style,
        furniture_notes=furniture_notes,
        lighting_notes=write_lighting_notes(notes),
    )


def _remove_walls(room: RoomProfile) -> RoomProfile:
    features = tuple(it for it in room.features if it.surface is not Surface.WALL)
    return replace(room, features=features)


def _choose_fabric(
    room: RoomProfile, direction: Direction, candidates: Sequence[Candidate]
) -> Match:
    matches = find_matches(room, direction, candidates)
    if not matches:
        raise TooFewOptionsError("The direction excludes every fabric")
    return max(
        matches,
        key=lambda it: it.score - SHEER_PENALTY * (it.candidate.fabric.opacity is Opacity.SHEER),
    )


def _build_palette(
    kept_room: RoomProfile, direction: Direction, names: dict[Color, str], fabric: Candidate
) -> list[Swatch]:
    """The colors in `names`, then those that stay in the room."""
    features = [*kept_room.colored_features, *kept_room.features]
    options = [
        *(soften_color(feature.color) for feature in features),
        *fabric.colors,
        *list_tints_and_shades(fabric.color),
    ]
    colors = extend_palette(list(names), options, direction, PALETTE_SIZE)
    return [Swatch(name=names.get(color, name_swatch(color)), hex=color.hex) for color in colors]

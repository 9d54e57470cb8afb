"""Suggests a treatment, heading and length for the main window."""

from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.terms import TermKind
from pleatwise.advice.results import StyleSuggestion
from pleatwise.advice.room.profile import WindowProfile
from pleatwise.advice.wording import Writer
from pleatwise.imaging.material import Opacity
from pleatwise.imaging.style import Heading, Length, Mount, Treatment

MIN_OBSTRUCTION = 0.6
MAX_CLEAR_OBSTRUCTION = 0.25
LOW_SILL_M = 0.35
HIGH_SILL_M = 0.92
MIN_STACK_CLEARANCE_M = 0.15
WIDE_ASPECT = 1.35
TALL_ASPECT = 0.75
MAX_ROMAN_WIDTH_M = 2.2

_HEADING_REASONS = {
    Heading.PINCH_PLEAT: "Pinch pleats hang in full, tailored folds",
    Heading.RIPPLE_FOLD: "Ripple folds glide aside in even waves",
    Heading.GROMMET: "Grommets make deep, simple folds",
    Heading.ROD_POCKET: "A rod pocket gathers softly",
    Heading.FLAT: "A flat fold keeps the lines clean",
    Heading.HOBBLED: "Hobbled folds add soft depth",
    Heading.RELAXED: "A relaxed fold falls in an easy curve",
}


def suggest_style(writer: Writer, direction: Direction) -> StyleSuggestion:
    window = writer.room.window
    roman_reason = _find_roman_reason(window, direction)
    treatment = direction.treatment or (Treatment.ROMAN if roman_reason else Treatment.DRAPERY)
    if treatment is Treatment.ROMAN:
        heading = direction.look.fold or _choose_fold(writer)
        is_door = window is not None and window.sill_height < LOW_SILL_M
        length = Length.FLOOR if is_door else Length.SILL
        templates = roman_reason or ("A roman shade leaves the wall around {your} window free",)
    else:
        heading = direction.look.heading or _choose_heading(window)
        length, templates = _choose_drapery_length(window)

    heading_reason = _HEADING_REASONS[heading]
    if direction.style:
        heading_reason += f", which suits a {direction.style.adjective} room"
    sentences = [writer.write_line(templates), writer.write_line([heading_reason])]
    if any(term.tags == {Opacity.BLACKOUT} for term in direction.preferred):
        sentences.append("An outside mount stops light at the edges")
    return StyleSuggestion(
        treatment=treatment,
        heading=heading,
        mount=Mount.OUTSIDE,
        length=length,
        reason=". ".join(sentences) + ".",
    )


def _find_roman_reason(window: WindowProfile | None, direction: Direction) -> tuple[str, ...]:
    """Return the templates that argue for a roman shade; none if drapery is the better choice."""
    for room_type in direction.list_preferred(TermKind.ROOM):
        if room_type.roman_reason:
            return (f"A roman shade {room_type.roman_reason}",)
    if window is None or window.width > MAX_ROMAN_WIDTH_M or window.sill_height < LOW_SILL_M:
        return ()
    if _is_obstructed(window) and window.sill_height > HIGH_SILL_M:
        return (
            "A roman shade stays clear of the furnishings below {your} window",
            "With furnishings below {your} window, a roman shade has more room than long panels",
        )
    if window.side_clearance < MIN_STACK_CLEARANCE_M:
        return ("{your} window is close to a corner, and a roman shade needs no room at the sides",)
    return ()


def _choose_drapery_length(window: WindowProfile | None) -> tuple[Length, tuple[str, ...]]:
    if window is None:
        return Length.FLOOR, (
            "Floor-length panels suit most rooms; no window was found to measure",
        )
    if window.sill_height < LOW_SILL_M:
        return Length.FLOOR, ("{your} window reaches low, so the panels should meet the floor",)
    if _is_obstructed(window) and window.sill_height > HIGH_SILL_M:
        return Length.SILL, ("Sill-length panels stop above the furnishings below {your} window",)
    if _is_wide(window):
        return Length.FLOOR, (
            "{your} window is wider than it is tall, and floor-length panels give it height",
            "Floor-length panels add height to {your} wide window",
        )
    if window.is_whole and window.width < TALL_ASPECT * window.height:
        return Length.FLOOR, (
            "Floor-length panels hung past the frame make {your} narrow window look wider",
            "{your} window is tall and narrow, and floor-length panels give it width",
        )
    if _is_obstructed(window):
        return Length.FLOOR, (
            "Floor-length panels can fall behind the furnishings in front of {your} window",
            "Floor-length panels make a backdrop for the furnishings in front of {your} window",
        )
    if window.obstruction is not None and window.obstruction < MAX_CLEAR_OBSTRUCTION:
        return Length.FLOOR, (
            "The wall below {your} window is clear, so panels can reach the floor",
        )
    return Length.FLOOR, ("Floor-length panels make {your} window look taller",)


def _choose_heading(window: WindowProfile | None) -> Heading:
    """Ripple folds stack into the least space, which a wide window needs."""
    return Heading.RIPPLE_FOLD if window and _is_wide(window) else Heading.PINCH_PLEAT


def _choose_fold(writer: Writer) -> Heading:
    return Heading.RELAXED if writer.room.is_calm else Heading.FLAT


def _is_wide(window: WindowProfile) -> bool:
    return window.is_whole and window.width > WIDE_ASPECT * window.height


def _is_obstructed(window: WindowProfile) -> bool:
    return (window.obstruction or 0) > MIN_OBSTRUCTION

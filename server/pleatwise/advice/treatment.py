"""Suggests a treatment, heading, mount and length for the main window."""

from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.terms import TermKind
from pleatwise.advice.results import StyleSuggestion
from pleatwise.advice.room.profile import RoomProfile, WindowProfile
from pleatwise.advice.wording import Writer
from pleatwise.imaging.material import Opacity
from pleatwise.imaging.style import HEADINGS_BY_TREATMENT, Heading, Length, Mount, Treatment

MIN_OBSTRUCTION = 0.6
# Chair and table legs hide little of the wall.
MAX_CLEAR_OBSTRUCTION = 0.1
LOW_SILL_M = 0.25
COUNTER_SILL_M = 0.85
MIN_STACK_CLEARANCE_M = 0.15
WIDE_ASPECT = 1.35
TALL_ASPECT = 0.75
MAX_ROMAN_WIDTH_M = 2.2

_HEADING_REASONS = {
    Heading.PINCH_PLEAT: (
        "Pinch pleats fall in deep, tailored folds",
        "Pinch pleats keep their shape, open or closed",
        "Sewn-in pinch pleats give a finished top edge",
    ),
    Heading.RIPPLE_FOLD: (
        "Ripple folds glide aside in even waves",
        "Ripple folds keep an even rhythm from top to hem",
        "Ripple folds stack tightly and leave the glass clear",
    ),
    Heading.GROMMET: ("Grommets make deep, simple folds", "Grommets put the rod on show"),
    Heading.ROD_POCKET: (
        "A rod pocket gathers softly",
        "A rod pocket gives a loose, unfussy top",
        "Gathers on a rod pocket look informal",
    ),
    Heading.FLAT: (
        "A flat fold keeps the lines clean",
        "A flat fold shows the cloth as one smooth panel",
        "A flat fold stacks neatly at the top",
    ),
    Heading.HOBBLED: ("Hobbled folds add soft depth", "Hobbled folds look full even when lowered"),
    Heading.RELAXED: (
        "A relaxed fold falls in an easy curve",
        "The dip of a relaxed fold softens the frame",
    ),
}
_REQUESTED_LENGTH_REASONS = {
    Length.SILL: "The sill length that you asked for leaves the wall below {your} window free",
    Length.APRON: "The length that you asked for ends neatly below the sill of {your} window",
    Length.FLOOR: "The floor length that you asked for makes {your} window look taller",
}
_INSIDE_MOUNT_REASON = (
    "An inside mount ends at the sill and leaves the frame of {your} window in view"
)


def choose_treatment(room: RoomProfile, direction: Direction) -> Treatment:
    prefers_roman = _list_roman_reasons(room.window, direction) or direction.mount is Mount.INSIDE
    return direction.treatment or (Treatment.ROMAN if prefers_roman else Treatment.DRAPERY)


def suggest_style(writer: Writer, direction: Direction) -> StyleSuggestion:
    treatment = choose_treatment(writer.room, direction)
    heading = _choose_heading(writer.room, direction, treatment)
    mount = direction.mount or Mount.OUTSIDE
    length, length_reasons = _choose_length(writer.room.window, direction, treatment)

    heading_reason = writer.write_line(_HEADING_REASONS[heading])
    if direction.style and heading in (direction.look.heading, direction.look.fold):
        suffixes = ("{reason}, which suits a {style} room", "{reason}, for a {style} feel")
        heading_reason = writer.write_line(
            suffixes, reason=heading_reason, style=direction.style.adjective
        )
    sentences = [writer.write_line(length_reasons), heading_reason]
    if mount is Mount.OUTSIDE and any(it.tags == {Opacity.BLACKOUT} for it in direction.preferred):
        sentences.append("An outside mount lets less light in at the edges")
    return StyleSuggestion(
        treatment=treatment,
        heading=heading,
        mount=mount,
        length=length,
        reason=". ".join(sentences) + ".",
    )


def _list_roman_reasons(window: WindowProfile | None, direction: Direction) -> tuple[str, ...]:
    """Return the templates that argue for a roman shade; none if drapery is the better choice."""
    if window and _is_low(window):
        return ()
    for room_type in direction.list_preferred(TermKind.ROOM):
        if room_type.roman_reason:
            return (f"A roman shade {room_type.roman_reason}",)
    if window is None or window.width > MAX_ROMAN_WIDTH_M:
        return ()
    if _is_above_furniture(window):
        return (
            "A roman shade stays clear of the furnishings below {your} window",
            "Long panels would crowd what stands below {your} window, and a roman shade will not",
            "The space below {your} window is in use, so a roman shade fits better than panels",
        )
    if window.side_clearance < MIN_STACK_CLEARANCE_M:
        return ("There is little wall on one side of {your} window, and a roman shade needs none",)
    return ()


def _choose_heading(room: RoomProfile, direction: Direction, treatment: Treatment) -> Heading:
    """Return the heading named, or else the style's, or else the room's; never an excluded one."""
    window = room.window
    if treatment is Treatment.ROMAN:
        options = [direction.look.fold, Heading.RELAXED if room.is_calm else Heading.FLAT]
    else:
        # Ripple folds stack into the least space, which a wide window needs.
        default = Heading.RIPPLE_FOLD if window and _is_wide(window) else Heading.PINCH_PLEAT
        # A rod pocket does not slide, so it cannot cover a door or a long run of glass.
        must_slide = window is not None and (_is_low(window) or window.width > MAX_ROMAN_WIDTH_M)
        is_usable = not (must_slide and direction.look.heading is Heading.ROD_POCKET)
        options = [direction.look.heading if is_usable else None, default]
    headings = HEADINGS_BY_TREATMENT[treatment]
    excluded = {term.heading for term in direction.excluded}
    ranked = [it for it in (direction.heading, *options, *headings) if it and it in headings]
    return next((heading for heading in ranked if heading not in excluded), ranked[0])


def _choose_length(
    window: WindowProfile | None, direction: Direction, treatment: Treatment
) -> tuple[Length, tuple[str, ...]]:
    """Return the length, and the templates that explain it."""
    if direction.mount is Mount.INSIDE:
        return Length.SILL, (_INSIDE_MOUNT_REASON,)
    if direction.length:
        return direction.length, (_REQUESTED_LENGTH_REASONS[direction.length],)
    if treatment is Treatment.ROMAN:
        default = ("A roman shade leaves the wall around {your} window free",)
        length = Length.FLOOR if window and _is_low(window) else Length.SILL
        return length, _list_roman_reasons(window, direction) or default
    if window and _is_above_furniture(window):
        return Length.SILL, ("Sill-length panels stop above the furnishings below {your} window",)
    return Length.FLOOR, _list_floor_length_reasons(window)


def _list_floor_length_reasons(window: WindowProfile | None) -> tuple[str, ...]:
    if window is None:
        return ("Floor-length panels suit most rooms; no window was found to measure",)
    if _is_low(window):
        return (
            "{your} window comes close to the floor, so full-length panels suit it best",
            "With glass this close to the floor, {your} window calls for full-length panels",
        )
    if _is_wide(window):
        return (
            "{your} window is wider than it is tall, and floor-length panels give it height",
            "Floor-length panels add height to {your} wide window",
            "Long panels at each end balance the width of {your} window",
        )
    if window.is_whole and window.width < TALL_ASPECT * window.height:
        return (
            "Floor-length panels hung past the frame make {your} narrow window look wider",
            "{your} window is tall and narrow, and floor-length panels give it width",
            "Long panels that open clear of the glass make {your} narrow window look wider",
        )
    if _is_obstructed(window):
        return (
            "Floor-length panels can fall behind the furnishings in front of {your} window",
            "Floor-length panels make a backdrop for the furnishings in front of {your} window",
            "Panels can reach the floor if the furnishings stand a little away from {your} window",
        )
    if window.obstruction is not None and window.obstruction < MAX_CLEAR_OBSTRUCTION:
        return (
            "The wall just below {your} window is clear, so panels can hang to the floor",
            "Nothing crowds the wall just below {your} window, so panels can reach the floor",
        )
    return (
        "Floor-length panels make {your} window look taller",
        "Hung above the frame and down to the floor, panels give {your} window more presence",
        "Panels that reach the floor draw the eye up to {your} window",
    )


def _is_low(window: WindowProfile) -> bool:
    return window.sill_height < LOW_SILL_M


def _is_wide(window: WindowProfile) -> bool:
    return window.is_whole and window.width > WIDE_ASPECT * window.height


def _is_obstructed(window: WindowProfile) -> bool:
    return (window.obstruction or 0) > MIN_OBSTRUCTION


def _is_above_furniture(window: WindowProfile) -> bool:
    return _is_obstructed(window) and window.sill_height > COUNTER_SILL_M

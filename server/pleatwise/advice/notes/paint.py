"""The notes on wall and trim paint."""

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import Tone, list_color_tags, name_color
from pleatwise.advice.notes.writing import NoteWriter
from pleatwise.advice.paints import WARM_TRIM, Paint, find_opposed_feature, find_related_feature
from pleatwise.advice.room.profile import Feature, Surface
from pleatwise.advice.wording import describe_feature

NOTICEABLE_LIGHTNESS_STEP = 8
NOTICEABLE_WARMTH_STEP = 5
NOTICEABLE_CHROMA_STEP = 6
MIN_PRIMED_LIGHTNESS_STEP = 20
MIN_CRISP_LIGHTNESS_STEP = 16


def write_wall_note(notes: NoteWriter) -> str:
    present = notes.room.get_feature(Surface.WALL)
    sentences = [
        _write_relation(notes),
        notes.write_sentence("wall_finish", _choose_finish(notes, present)),
    ]
    return " ".join([_write_change(notes, present), *sentences] if present else sentences)


def write_trim_note(notes: NoteWriter, trim: Paint) -> str:
    if trim == notes.wall:
        return notes.write_sentence("trim", "same")
    is_crisp = trim.color.lightness - notes.wall.color.lightness > MIN_CRISP_LIGHTNESS_STEP
    temperature = "warm" if trim == WARM_TRIM else "neutral"
    return notes.write_sentence(
        "trim", "crisp" if is_crisp else "soft", trim_temperature=temperature
    )


def _write_change(notes: NoteWriter, present: Feature) -> str:
    name = name_color(notes.wall.color)
    change = " and ".join(_list_comparatives(present.color, notes.wall.color)[:2])
    if change:
        situation = "comparison"
    else:
        situation = "same" if name == name_color(present.color) else "replacement"
    return notes.write_sentence(
        "wall_change",
        situation,
        change=change,
        paint_color=name.name,
        feature=describe_feature(present),
    )


def _list_comparatives(present: Color, new: Color) -> list[str]:
    warmth_step = new.warmth - present.warmth
    # A green measures warmer than a gray, and a beige cooler than a gold, but nobody says so.
    if (Tone.COOL if warmth_step > 0 else Tone.WARM) in list_color_tags(new):
        warmth_step = 0
    changes = [
        (new.lightness - present.lightness, NOTICEABLE_LIGHTNESS_STEP, "lighter", "deeper"),
        (warmth_step, NOTICEABLE_WARMTH_STEP, "warmer", "cooler"),
        (new.chroma - present.chroma, NOTICEABLE_CHROMA_STEP, "richer", "softer"),
    ]
    return [more if step > 0 else less for step, limit, more, less in changes if abs(step) > limit]


def _write_relation(notes: NoteWriter) -> str:
    color = notes.wall.color
    if feature := find_related_feature(notes.room, color):
        situation = "related"
    elif feature := find_opposed_feature(notes.room, color):
        situation = "warming" if Tone.WARM in list_color_tags(color) else "cooling"
    else:
        return notes.write_sentence("wall_relation", "backdrop")
    return notes.write_sentence("wall_relation", situation, feature=describe_feature(feature))


def _choose_finish(notes: NoteWriter, present: Feature | None) -> str:
    color = notes.wall.color
    if any(term.needs_washable_paint for term in notes.direction.preferred):
        return "washable"
    if present and color.lightness - present.color.lightness > MIN_PRIMED_LIGHTNESS_STEP:
        return "primed"
    return "dark" if Tone.DARK in list_color_tags(color) else notes.room.light_level

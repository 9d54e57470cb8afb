"""The notes on wall and trim paint."""

from dataclasses import replace

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import Tone, list_color_tags, name_color
from pleatwise.advice.notes.writing import NoteWriter
from pleatwise.advice.paints import WARM_TRIM, Paint, find_opposed_feature, find_related_feature
from pleatwise.advice.room.profile import Feature, Surface

NOTICEABLE_LIGHTNESS_STEP = 8
NOTICEABLE_WARMTH_STEP = 5
NOTICEABLE_CHROMA_STEP = 6
MIN_PRIMED_LIGHTNESS_STEP = 20
MIN_CRISP_LIGHTNESS_STEP = 16


def write_wall_note(notes: NoteWriter) -> str:
    if not notes.is_repainted:
        return " ".join(notes.write_sentence("wall_kept", it) for it in ("reason", "placement"))
    present = notes.room.get_feature(Surface.WALL)
    sentences = [
        _write_relation(notes, subject="it" if present else "this paint"),
        notes.write_sentence("wall_finish", _choose_finish(notes, present)),
    ]
    return " ".join([_write_change(notes, present), *sentences] if present else sentences)


def write_trim_note(notes: NoteWriter, trim: Paint) -> str:
    if not notes.is_repainted:
        return notes.write_sentence("trim", "kept")
    if trim == notes.wall:
        return notes.write_sentence("trim", "same")
    is_crisp = trim.color.lightness - notes.wall.color.lightness > MIN_CRISP_LIGHTNESS_STEP
    temperature = "warm" if trim == WARM_TRIM else "neutral"
    return notes.write_sentence(
        "trim", "crisp" if is_crisp else "soft", trim_temperature=temperature
    )


def _write_change(notes: NoteWriter, present: Feature) -> str:
    name = name_color(notes.wall.color)
    change = " and ".join(_list_comparatives(present, notes.wall.color)[:2])
    if change:
        situation = "comparison"
    else:
        situation = "same" if name == name_color(present.color) else "replacement"
    return notes.write_feature_sentence(
        present, "wall_change", situation, change=change, paint_color=name.name
    )


def _list_comparatives(wall: Feature, new: Color) -> list[str]:
    present = wall.color
    warmth_step = new.warmth - present.warmth
    # A green measures warmer than a gray, and a beige cooler than a gold, but nobody says so.
    if (Tone.COOL if warmth_step > 0 else Tone.WARM) in list_color_tags(new):
        warmth_step = 0
    chroma_step = new.chroma - present.chroma
    # The chroma of an ambiguous wall may be the light's.
    if wall.is_ambiguous:
        chroma_step = max(chroma_step, 0)
    changes = [
        (new.lightness - present.lightness, NOTICEABLE_LIGHTNESS_STEP, "lighter", "deeper"),
        (warmth_step, NOTICEABLE_WARMTH_STEP, "warmer", "cooler"),
        (chroma_step, NOTICEABLE_CHROMA_STEP, "more colorful", "more muted"),
    ]
    return [more if step > 0 else less for step, limit, more, less in changes if abs(step) > limit]


def _write_relation(notes: NoteWriter, subject: str) -> str:
    color = notes.wall.color
    unmentioned = tuple(it for it in notes.room.features if not notes.writer.has_mentioned(it))
    room = replace(notes.room, features=unmentioned)
    if feature := find_related_feature(room, color):
        situation = "related"
    elif feature := find_opposed_feature(room, color):
        situation = "warming" if Tone.WARM in list_color_tags(color) else "cooling"
    else:
        return notes.write_sentence("wall_relation", "backdrop", subject=subject)
    return notes.write_feature_sentence(feature, "wall_relation", situation, subject=subject)


def _choose_finish(notes: NoteWriter, present: Feature | None) -> str:
    color = notes.wall.color
    if any(term.needs_washable_paint for term in notes.direction.preferred):
        return "washable"
    if present and color.lightness - present.color.lightness > MIN_PRIMED_LIGHTNESS_STEP:
        return "primed"
    return "dark" if Tone.DARK in list_color_tags(color) else notes.room.light_level

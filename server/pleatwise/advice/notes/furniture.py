"""The notes on furnishings, floor and accessories."""

import math

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import Tone, is_neutral, list_color_tags
from pleatwise.advice.ideas import is_echo
from pleatwise.advice.notes.writing import NoteWriter
from pleatwise.advice.room.profile import Feature, Surface

MAX_NOTE_COUNT = 4
# A smaller object cannot anchor a room.
MIN_FURNISHING_SHARE = 0.03
MIN_DARKER_STEP = 20
MIN_LIGHTER_STEP = 10
MIN_CHROMATIC_CONTRAST = 20


def write_furniture_notes(notes: NoteWriter) -> list[str]:
    sentences = [
        _write_furnishing_note(notes),
        _write_floor_note(notes),
        _write_accent_note(notes),
        _write_style_note(notes),
        _write_density_note(notes),
    ]
    return [sentence for sentence in sentences if sentence][:MAX_NOTE_COUNT]


def _list_unmentioned(notes: NoteWriter, surface: Surface) -> list[Feature]:
    return [it for it in notes.room.list_features(surface) if not notes.writer.has_mentioned(it)]


def _write_furnishing_note(notes: NoteWriter) -> str | None:
    furniture = notes.room.list_features(Surface.FURNITURE)
    large = [feature for feature in furniture if feature.share >= MIN_FURNISHING_SHARE]
    features = [feature for feature in large if not notes.writer.has_mentioned(feature)] or large
    if not features:
        return None
    feature = max(features, key=lambda feature: feature.share * (5 + feature.color.chroma))
    situation = _compare_with_paint(feature.color, notes.wall.color)
    return notes.write_feature_sentence(
        feature, "furnishing", situation if notes.is_repainted else "kept"
    )


def _compare_with_paint(color: Color, paint: Color) -> str:
    step = color.lightness - paint.lightness
    if step < -MIN_DARKER_STEP:
        return "darker"
    if step > MIN_LIGHTER_STEP:
        return "lighter"
    is_other_hue = math.dist(color.lab[1:], paint.lab[1:]) > MIN_CHROMATIC_CONTRAST
    return "other_hue" if is_other_hue and not is_neutral(color) else "similar"


def _write_floor_note(notes: NoteWriter) -> str | None:
    floor = next(iter(_list_unmentioned(notes, Surface.FLOOR)), None)
    if floor is None:
        return None
    if Tone.DARK in list_color_tags(floor.color):
        situation = "dark"
    else:
        situation = "neutral" if is_neutral(floor.color) else "colored"
    return notes.write_feature_sentence(floor, "floor", situation)


def _write_accent_note(notes: NoteWriter) -> str:
    fabric = notes.fabric
    accents = notes.room.list_features(Surface.ACCENT)
    repeated = [it for it in accents if is_echo(fabric.color, it)]
    if repeated:
        return notes.write_feature_sentence(repeated[0], "accent", "repeated")
    if others := _list_unmentioned(notes, Surface.ACCENT):
        return notes.write_feature_sentence(others[0], "accent", "other")
    if any(is_echo(fabric.color, it) for it in notes.room.list_features(Surface.FURNITURE)):
        return notes.write_sentence("accent", "matched")
    if fabric.is_print:
        return notes.write_sentence("accent", "print")
    return notes.write_sentence("accent", "neutral" if is_neutral(fabric.color) else "colored")


def _write_style_note(notes: NoteWriter) -> str | None:
    style = notes.direction.style
    if style is None:
        return None
    materials = notes.writer.choose_phrase(notes.direction.look.materials)
    return notes.write_sentence("style", "materials", style=style.adjective, materials=materials)


def _write_density_note(notes: NoteWriter) -> str | None:
    if notes.room.is_busy:
        return notes.write_sentence("density", "busy")
    return notes.write_sentence("density", "calm") if notes.room.is_calm else None

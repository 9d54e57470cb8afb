"""The notes on furnishings, floor and accessories."""

from pleatwise.advice.color_names import Tone, is_neutral, list_color_tags
from pleatwise.advice.ideas import is_echo
from pleatwise.advice.notes.writing import NoteWriter
from pleatwise.advice.room.profile import Surface
from pleatwise.advice.wording import describe_feature

MAX_NOTE_COUNT = 4
MIN_DARKER_STEP = 20
MIN_LIGHTER_STEP = 10


def write_furniture_notes(notes: NoteWriter) -> list[str]:
    sentences = [
        _write_furnishing_note(notes),
        _write_floor_note(notes),
        _write_accent_note(notes),
        _write_style_note(notes),
        _write_density_note(notes),
    ]
    return [sentence for sentence in sentences if sentence][:MAX_NOTE_COUNT]


def _write_furnishing_note(notes: NoteWriter) -> str | None:
    features = notes.room.list_features(Surface.FURNITURE)
    if not features:
        return None
    feature = max(features, key=lambda feature: feature.share * (5 + feature.color.chroma))
    step = feature.color.lightness - notes.wall.color.lightness
    if step < -MIN_DARKER_STEP:
        situation = "darker"
    else:
        situation = "lighter" if step > MIN_LIGHTER_STEP else "similar"
    return notes.write_sentence("furnishing", situation, feature=describe_feature(feature))


def _write_floor_note(notes: NoteWriter) -> str | None:
    floor = notes.room.get_feature(Surface.FLOOR)
    if floor is None:
        return None
    if Tone.DARK in list_color_tags(floor.color):
        situation = "dark"
    else:
        situation = "neutral" if is_neutral(floor.color) else "colored"
    return notes.write_sentence("floor", situation, feature=describe_feature(floor))


def _write_accent_note(notes: NoteWriter) -> str:
    fabric = notes.fabric
    accents = notes.room.list_features(Surface.ACCENT)
    repeated = [it for it in accents if is_echo(fabric.color, it)]
    if accents:
        feature = describe_feature((repeated or accents)[0])
        return notes.write_sentence("accent", "repeated" if repeated else "other", feature=feature)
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

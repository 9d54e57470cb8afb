"""The notes on lamps, bulbs and daylight."""

from pleatwise.advice.color_names import Tone, list_color_tags
from pleatwise.advice.notes.writing import NoteWriter
from pleatwise.catalog.attributes import Fiber

DEFAULT_LAMPS = (
    "a floor lamp",
    "a shaded table lamp",
    "a plug-in sconce",
    "a small uplight",
)


def write_lighting_notes(notes: NoteWriter) -> list[str]:
    lamp = notes.writer.choose_phrase(notes.direction.look.lamps or DEFAULT_LAMPS)
    fabric = notes.fabric.fabric
    has_sheen = fabric.fiber in (Fiber.VELVET, Fiber.SILK)
    return [
        notes.write_sentence("light_level", notes.room.light_level, lamp=lamp),
        notes.write_sentence("bulbs", _choose_bulbs(notes)),
        notes.write_sentence("cloth", fabric.fiber if has_sheen else fabric.opacity),
    ]


def _choose_bulbs(notes: NoteWriter) -> str:
    tones = list_color_tags(notes.wall.color) if notes.is_repainted else frozenset()
    if Tone.DARK in tones:
        return "dark_paint"
    if Tone.COOL in tones:
        return "cool_paint"
    if notes.room.is_warm:
        return "warm_room"
    return "cool_room" if notes.room.is_cool else "balanced_room"

import re

import pytest

from pleatwise.advice.color import Color, measure_differences
from pleatwise.advice.concept import create_concept
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.advice.notes.writing import TEMPLATES
from pleatwise.advice.room.profile import Surface
from pleatwise.advice.wording import Writer
from tests.advice.rooms import BEIGE_ROOM, CANDIDATES, DARK_ROOM, EMPTY_ROOM, GRAY_ROOM


def create(room, text=None):
    return create_concept(Writer(room), parse_direction(text), CANDIDATES)


@pytest.mark.parametrize("room", [BEIGE_ROOM, GRAY_ROOM, DARK_ROOM])
def test_wall_paint_visibly_differs_from_the_present_wall(room):
    paint = Color.from_hex(create(room).wall.hex)

    assert measure_differences(paint, [room.get_feature(Surface.WALL).color])[0] > 10


def test_palette_begins_with_the_paint_and_has_five_colors():
    concept = create(BEIGE_ROOM)

    assert len({swatch.hex for swatch in concept.palette}) == 5
    assert concept.palette[0].hex == concept.wall.hex


def test_fabric_reason_does_not_rest_on_the_old_walls():
    assert "walls" not in create(BEIGE_ROOM, "white sheer").fabric.reason


def test_moody_direction_gets_dark_walls():
    assert Color.from_hex(create(BEIGE_ROOM, "dark and moody").wall.hex).lightness < 40


@pytest.mark.parametrize("room", [BEIGE_ROOM, GRAY_ROOM, DARK_ROOM])
def test_warm_direction_gets_warm_walls(room):
    assert Color.from_hex(create(room, "warm").wall.hex).warmth > 5


def test_color_named_for_the_walls_is_the_paint():
    assert "Sage" in create(BEIGE_ROOM, "sage walls, white curtains").wall.name


def test_paint_is_one_of_the_style():
    assert create(GRAY_ROOM, "coastal").wall.name in parse_direction("coastal").look.paints


def test_different_rooms_share_no_note():
    concepts = [create(room, "modern") for room in (BEIGE_ROOM, GRAY_ROOM, DARK_ROOM)]
    notes = [note for it in concepts for note in (*it.furniture_notes, *it.lighting_notes)]

    assert len(set(notes)) == len(notes)


def test_every_template_has_only_known_fields():
    known_fields = {"your", "paint", "walls", "fabric", "cloth", "color", "description"}
    fields_by_note = {
        "wall_change": {"feature", "change", "paint_color"},
        "trim": {"trim_temperature"},
        "style": {"style", "materials"},
        "light_level": {"lamp"},
    }
    for note, situations in TEMPLATES.items():
        fields = set(re.findall(r"{(\w+)}", str(list(situations.values()))))
        assert fields <= known_fields | fields_by_note.get(note, {"feature"}), note


def test_notes_name_the_colors_of_the_room():
    notes = " ".join(create(BEIGE_ROOM).furniture_notes)

    assert "navy in your furnishings" in notes
    assert "golden brown floor" in notes


def test_lighting_notes_follow_the_room():
    assert create(DARK_ROOM).lighting_notes[0] != create(GRAY_ROOM).lighting_notes[0]


def test_room_without_visible_surfaces_gets_no_claims_about_them():
    text = create(EMPTY_ROOM).model_dump_json()

    assert not re.search(r"furnishings|accents|your [\w -]+ (walls|floor)\b", text, re.IGNORECASE)


def test_direction_that_excludes_every_fabric_is_refused():
    with pytest.raises(TooFewOptionsError):
        create(BEIGE_ROOM, "no solids, no texture, no prints")

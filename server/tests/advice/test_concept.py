import re
from dataclasses import replace

import pytest

from pleatwise.advice.color import Color, measure_differences
from pleatwise.advice.concept import create_concept
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.advice.notes.writing import TEMPLATES
from pleatwise.advice.paints import WALL_PAINTS
from pleatwise.advice.room.profile import Surface
from pleatwise.advice.titles import TITLES
from pleatwise.advice.wording import Writer
from tests.advice.rooms import (
    BEIGE_ROOM,
    CANDIDATES,
    DARK_ROOM,
    EMPTY_ROOM,
    GRAY_ROOM,
    create_profile,
    mark_ambiguous,
)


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
        "wall_relation": {"feature", "subject"},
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


@pytest.mark.parametrize("room", [BEIGE_ROOM, GRAY_ROOM, DARK_ROOM])
def test_notes_name_the_paint_at_most_twice(room):
    concept = create(room, "modern")
    notes = [
        concept.wall.note,
        concept.trim.note,
        *concept.furniture_notes,
        *concept.lighting_notes,
    ]

    assert " ".join(notes).count(concept.wall.name) <= 2


def test_wall_note_does_not_repeat_a_feature():
    concept = create(create_profile(floor=None, furniture="#B08D62"), "blue walls")

    assert "golden brown in your furnishings" in concept.furniture_notes[0]
    assert "furnishings" not in concept.wall.note


def test_wall_note_has_a_subject_where_the_old_walls_are_unknown():
    concept = create(create_profile(wall=None))

    assert "this paint" in concept.wall.note.lower()


def test_fabric_that_matches_the_furniture_is_not_repeated_again():
    notes = " ".join(create(BEIGE_ROOM, "navy").furniture_notes)

    assert re.search("has enough|need not match|in the room already", notes)


def test_furniture_of_another_hue_is_not_said_to_blend_in():
    note = create(create_profile(furniture="#CC8A3A"), "light blue walls").furniture_notes[0]

    assert re.search("contrast|set off", note)


def test_small_object_gets_no_furnishing_note():
    sofa = BEIGE_ROOM.get_feature(Surface.FURNITURE)
    room = replace(BEIGE_ROOM, features=(replace(sofa, share=0.01),))

    assert "furnishings" not in " ".join(create(room).furniture_notes)


def test_paint_is_not_called_more_muted_than_an_ambiguous_wall():
    room = create_profile(wall="#EFC690")

    assert "muted" in create(room, "beige walls").wall.note
    assert "muted" not in create(mark_ambiguous(room), "beige walls").wall.note


def test_underexposed_walls_get_a_lighter_paint_than_dark_walls():
    underexposed_paint = Color.from_hex(create(DARK_ROOM).wall.hex)
    dim_paint = Color.from_hex(create(replace(DARK_ROOM, brightness=0.35)).wall.hex)

    assert underexposed_paint.lightness > dim_paint.lightness


def test_no_title_is_the_name_of_a_paint():
    titles = {title for options in TITLES.values() for title in options}

    assert titles.isdisjoint(paint.name for paint in WALL_PAINTS)

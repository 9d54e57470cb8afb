"""A concept's text agrees with its picture, whether or not the walls are repainted."""

import numpy as np
import pytest

from dev.fake_generator import FakeImageGenerator
from pleatwise.advice.concept_image import create_concept_and_background
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.wording import Writer
from tests.advice.rooms import BEIGE_ROOM, CANDIDATES, ROOMS, draw_room

PHOTO, SCENE = draw_room()


class NonPaintingGenerator(FakeImageGenerator):
    def repaint_walls(self, photo, scene, paint):
        return None


def create(generator, room=BEIGE_ROOM, text=None):
    direction = parse_direction(text)
    return create_concept_and_background(
        generator, PHOTO, SCENE, Writer(room), direction, CANDIDATES
    )


def test_repainted_background_comes_with_its_paint_in_the_summary():
    concept, background = create(FakeImageGenerator())

    assert not np.array_equal(background, PHOTO)
    assert concept.wall.name in concept.summary


def test_unpainted_background_is_explained_in_the_wall_note():
    concept, background = create(NonPaintingGenerator())

    assert np.array_equal(background, PHOTO)
    assert concept.wall.note.startswith("The picture keeps the present walls")
    assert concept.wall.name in concept.wall.note


@pytest.mark.parametrize("text", [None, "coastal", "dark and moody", "no white, no beige"])
@pytest.mark.parametrize("room", ROOMS)
def test_unpainted_concept_claims_no_paint_elsewhere(room, text):
    concept, _ = create(NonPaintingGenerator(), room, text)
    lines = [concept.name, concept.summary, concept.trim.note, concept.fabric.reason]
    other_text = " ".join([*lines, *concept.furniture_notes, *concept.lighting_notes])

    assert concept.wall.name not in other_text
    assert "new walls" not in other_text
    assert concept.wall.hex not in [swatch.hex for swatch in concept.palette]

from dataclasses import replace

import numpy as np
import pytest

from pleatwise.imaging.render.silhouette import draw_silhouette
from pleatwise.imaging.scene.corrections import BrushStroke, StrokeMode, paint_strokes
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.style import Heading, Length, Mount, OpeningState
from tests.imaging.render.rooms import Room, create_solid, create_style, select_red_pixels

OBLIQUE_QUAD = ((0.3, 0.15), (0.62, 0.24), (0.62, 0.58), (0.3, 0.63))
INSIDE = {"mount": Mount.INSIDE, "length": Length.SILL}


def select_silhouette(room, heading=Heading.PINCH_PLEAT, state=OpeningState.CLOSED, **options):
    style = create_style(heading, **options)
    return draw_silhouette(room.photo, room.scene, style, state).treatment > 0


def measure_overlap(first, second):
    return (first & second).sum() / (first | second).sum()


@pytest.mark.parametrize(
    ("heading", "state", "options"),
    [
        (Heading.PINCH_PLEAT, OpeningState.OPEN, {}),
        (Heading.RIPPLE_FOLD, OpeningState.HALF_OPEN, {"length": Length.APRON}),
        (Heading.GROMMET, OpeningState.TIED_BACK, {}),
        (Heading.ROD_POCKET, OpeningState.CLOSED, INSIDE),
        (Heading.FLAT, OpeningState.CLOSED, INSIDE),
        (Heading.HOBBLED, OpeningState.HALF_OPEN, {"length": Length.SILL}),
        (Heading.RELAXED, OpeningState.OPEN, {"length": Length.SILL}),
    ],
)
def test_silhouette_matches_the_rendered_cloth(heading, state, options):
    room = Room([OBLIQUE_QUAD], scale=2)
    preview = room.render_preview(create_solid(), heading, state, seed=0, **options)

    silhouette = select_silhouette(room, heading, state, **options)

    assert measure_overlap(silhouette, select_red_pixels(preview)) > 0.85


def test_silhouette_takes_the_place_of_old_curtains_as_the_preview_does():
    room = Room(scale=2)
    window = room.window
    old_panel = room.get_slices(window.left - 0.7, window.left, 0, window.top + 0.5)
    room.photo[old_panel], room.scene.curtain[old_panel] = (40, 60, 140), 255

    cloth = select_red_pixels(room.render_preview(create_solid()))

    assert measure_overlap(select_silhouette(room), cloth) > 0.95
    assert measure_overlap(select_silhouette(Room(scale=2)), cloth) < 0.85


def test_furniture_stays_in_front_of_the_silhouette():
    room = Room()
    expected = select_silhouette(room)
    expected[250:] = False

    room.scene.foreground[250:] = 255

    np.testing.assert_array_equal(select_silhouette(room), expected)


def create_room_with_floor_below_furniture():
    room = Room()
    class_map = np.full((100, 120), SurfaceClass.WALL, np.uint8)
    class_map[60:70], class_map[70:] = SurfaceClass.FOREGROUND, SurfaceClass.FLOOR
    room.scene.foreground[240:280] = 255
    room.scene = replace(room.scene, class_map=class_map, floor_point=(0.5, 0.95))
    return room


def test_floor_below_furniture_hides_the_silhouette_as_it_hides_the_preview():
    room = create_room_with_floor_below_furniture()

    assert not select_red_pixels(room.render_preview(create_solid()))[250:].any()
    assert not select_silhouette(room)[250:].any()


def test_cover_stroke_also_works_on_the_floor_below_furniture():
    room = create_room_with_floor_below_furniture()

    room.scene = paint_strokes(room.scene, [BrushStroke([(0.4, 0.85)], 0.05, StrokeMode.COVER)])

    assert select_red_pixels(room.render_preview(create_solid()))[340, 192]
    assert select_silhouette(room)[340, 192]


def test_scene_without_a_window_has_an_empty_silhouette():
    room = Room()
    room.scene = replace(room.scene, windows=())

    assert not select_silhouette(room).any()

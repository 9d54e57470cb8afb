from dataclasses import replace

import numpy as np
import pytest

from pleatwise.imaging.material import Opacity
from pleatwise.imaging.scene.corrections import BrushStroke, StrokeMode, paint_strokes
from pleatwise.imaging.style import Heading, Length, Mount, OpeningState
from tests.imaging.render.rooms import WALL_COLOR, Room, create_solid, select_red_pixels

ROD_COLOR = (20, 20, 20)


def get_panel_slices(room):
    window = room.window
    return [
        room.get_slices(edge - 0.25, edge + 0.25, 0.02, window.top + 0.15)
        for edge in (window.left, window.right)
    ]


def create_curtained_room():
    """Return a room with two red panels on a dark rod, and an empty curtain mask."""
    room = Room()
    window = room.window
    rod = room.get_slices(
        window.left - 0.35, window.right + 0.35, window.top + 0.15, window.top + 0.18
    )
    room.photo[rod] = ROD_COLOR
    folds = 0.8 + 0.2 * np.sin(np.arange(room.photo.shape[1]) * 0.7)
    for rows, columns in get_panel_slices(room):
        room.photo[rows, columns] = folds[columns, None] * (170, 40, 40)
    return room


def mark_curtains(room, selections):
    curtain = np.zeros_like(room.scene.curtain)
    for selection in selections:
        curtain[selection] = 255
    room.scene = replace(room.scene, curtain=curtain)


def paint_panels(room, *modes):
    """Paint a stroke down each panel, once per item of `modes`."""
    height, width = room.photo.shape[:2]
    strokes = []
    for mode in modes:
        for rows, columns in get_panel_slices(room):
            x = (columns.start + columns.stop) / 2 / width
            points = [(x, rows.start / height), (x, rows.stop / height)]
            strokes.append(BrushStroke(points, 0.75 * (columns.stop - columns.start) / width, mode))
    room.scene = paint_strokes(room.scene, strokes)


def render_raised_shade(room):
    return room.render_preview(
        create_solid("#4060a0"),
        Heading.FLAT,
        OpeningState.OPEN,
        mount=Mount.INSIDE,
        length=Length.SILL,
    )


@pytest.mark.parametrize("opening_state", OpeningState)
def test_old_curtains_show_neither_around_nor_through_a_sheer(opening_state):
    room = create_curtained_room()
    mark_curtains(room, get_panel_slices(room))
    preview = room.render_preview(
        create_solid("#f0f0f0", Opacity.SHEER), opening_state=opening_state
    )
    assert (preview[..., 0].astype(int) - preview[..., 1]).max() < 10


def test_wall_is_repainted_in_its_own_color():
    room = create_curtained_room()
    mark_curtains(room, get_panel_slices(room))
    window = room.window
    wall = render_raised_shade(room)[
        room.get_slices(window.left - 0.3, window.right, 0.1, window.bottom - 0.1)
    ]
    assert np.abs(wall - np.array(WALL_COLOR)).max() <= 3


def test_each_side_is_repainted_in_its_own_finish():
    room = create_curtained_room()
    window = room.window
    room.photo[room.get_slices(-9, window.left - 0.25, 0, 4)] = (60, 110, 160)
    mark_curtains(room, get_panel_slices(room))
    right_panel = room.get_slices(window.right + 0.08, window.right + 0.25, 0.2, window.top)
    assert np.abs(render_raised_shade(room)[right_panel] - np.array(WALL_COLOR)).max() <= 6


def test_window_behind_closed_curtains_gets_bright_glass():
    room = Room()
    cloth = room.get_window_slices(margin=0.2)
    room.photo[cloth] = (170, 40, 40)
    mark_curtains(room, [cloth])
    window = room.window
    pane = room.get_slices(
        window.left + 0.2, window.left + 0.3, window.bottom + 0.2, window.bottom + 0.4
    )
    assert render_raised_shade(room)[pane].min() > 235


def test_valance_is_removed_with_the_panels():
    room = create_curtained_room()
    window = room.window
    valance = room.get_slices(
        window.left + 0.35, window.right - 0.35, window.top, window.top + 0.12
    )
    room.photo[valance] = (40, 140, 40)
    mark_curtains(room, [*get_panel_slices(room), valance])
    assert render_raised_shade(room)[valance][2:-2].min() > 150


def test_baseboard_continues_behind_old_curtains():
    room = create_curtained_room()
    rows, _ = room.get_slices(0, 1, 0, 0.14)
    baseboard = room.photo[rows]
    baseboard[~select_red_pixels(baseboard)] = (60, 60, 60)
    mark_curtains(room, get_panel_slices(room))
    assert render_raised_shade(room)[rows][3:-3].max() < 80


def test_old_rod_is_removed():
    room = create_curtained_room()
    mark_curtains(room, get_panel_slices(room))
    above_window = room.get_slices(-3, 3, room.window.top + 0.1, room.window.top + 0.3)
    assert render_raised_shade(room)[above_window].min() > 190


def test_partial_mask_removes_both_panels():
    room = create_curtained_room()
    mark_curtains(room, [room.get_slices(room.window.left - 0.15, room.window.left + 0.1, 1, 1.7)])
    assert not select_red_pixels(render_raised_shade(room)).any()


def test_small_false_detection_changes_nothing():
    room = Room()
    expected = render_raised_shade(room)
    mark_curtains(room, [room.get_slices(room.window.left - 0.1, room.window.left, 1, 1.15)])
    assert np.array_equal(render_raised_shade(room), expected)


def test_undetected_curtains_are_removed_where_the_user_paints():
    room = create_curtained_room()
    paint_panels(room, StrokeMode.REMOVE)
    assert not select_red_pixels(render_raised_shade(room)).any()


def test_curtains_taken_for_furniture_are_removed_where_the_user_paints():
    room = create_curtained_room()
    foreground = select_red_pixels(room.photo) * np.uint8(255)
    room.scene = replace(room.scene, foreground=foreground)
    paint_panels(room, StrokeMode.REMOVE)
    assert not select_red_pixels(render_raised_shade(room)).any()


@pytest.mark.parametrize("modes", [[StrokeMode.LEAVE], [StrokeMode.REMOVE, StrokeMode.LEAVE]])
def test_detected_curtains_stay_where_the_last_stroke_leaves_them(modes):
    room = create_curtained_room()
    mark_curtains(room, get_panel_slices(room))
    paint_panels(room, *modes)
    window = room.window
    lower_wall = room.get_slices(window.left - 0.4, window.right + 0.4, 0, window.bottom - 0.2)
    assert np.array_equal(render_raised_shade(room)[lower_wall], room.photo[lower_wall])


def render_line_above_window(overhang):
    """Return the pixels of a dark line that extends `overhang` meters past the window."""
    room = Room()
    window = room.window
    line = room.get_slices(
        window.left - overhang, window.right + overhang, window.top + 0.15, window.top + 0.18
    )
    room.photo[line] = ROD_COLOR
    return render_raised_shade(room)[line]


def test_rod_without_curtains_is_removed():
    assert render_line_above_window(overhang=0.2).min() > 190


def test_finial_is_removed_with_its_rod():
    room = Room()
    left, top = room.window.left, room.window.top
    room.photo[room.get_slices(left - 0.1, room.window.right + 0.1, top + 0.15, top + 0.18)] = (
        ROD_COLOR
    )
    finial = room.get_slices(left - 0.22, left - 0.1, top + 0.11, top + 0.22)
    room.photo[finial] = ROD_COLOR
    assert render_raised_shade(room)[finial].min() > 190


def test_picture_rail_along_the_wall_is_kept():
    assert render_line_above_window(overhang=3).max() <= max(ROD_COLOR)

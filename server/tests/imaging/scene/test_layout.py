from dataclasses import replace

import numpy as np
import pytest

from pleatwise.imaging.scene.description import (
    SurfaceClass,
    Window,
    create_plain_scene,
    create_quad,
)
from pleatwise.imaging.scene.layout import locate_walls
from tests.imaging.scene.projection import SIZE, Viewpoint, project_onto_photo

OBLIQUE = Viewpoint(yaw=25, pitch=-6, position=(1.8, 1.35, 4.0))


def test_measures_the_window_from_the_visible_floor_line():
    (wall,) = locate_walls(OBLIQUE.create_scene(OBLIQUE.project_window(-0.8, 0.8, bottom=0.5)))

    (window,) = wall.windows
    measured = (window.right - window.left, window.bottom, window.top)
    assert measured == pytest.approx((1.6, 0.5, 2.15), rel=0.05)


def test_gives_a_plausible_scale_when_the_floor_is_hidden():
    (wall,) = locate_walls(create_plain_scene(*SIZE, [OBLIQUE.project_window(-0.8, 0.8)]))

    assert wall.windows[0].top == pytest.approx(2.15, abs=0.15)


def test_finds_the_ceiling_line():
    scene = OBLIQUE.create_scene(OBLIQUE.project_window(-0.8, 0.8), ceiling_height=2.5)

    assert locate_walls(scene)[0].ceiling_height == pytest.approx(2.5, abs=0.1)


def test_keeps_the_wall_upright_when_the_corners_are_skewed():
    level = Viewpoint()
    skew = np.array([[0.012, 0], [0.012, 0], [0, 0], [0, 0]])
    quad = create_quad(np.array(level.project_window(-0.5, 0.5)) + skew)

    (wall,) = locate_walls(level.create_scene(quad))

    left = wall.windows[0].left
    dx, dy = project_onto_photo(wall, left, 0) - project_onto_photo(wall, left, 2.2)
    assert abs(np.degrees(np.arctan2(dx, dy))) < 0.5


def test_groups_the_windows_of_one_wall_from_left_to_right():
    quads = OBLIQUE.project_window(0.3, 1.3), OBLIQUE.project_window(-1.2, -0.4)

    (wall,) = locate_walls(OBLIQUE.create_scene(*quads))

    widths = [window.right - window.left for window in wall.windows]
    assert widths == pytest.approx([0.8, 1.0], rel=0.05)


def test_separates_the_windows_of_adjoining_walls():
    side_corners = [(-1.5, 2.15, 1.3), (-1.5, 2.15, 0.4), (-1.5, 0.85, 0.4), (-1.5, 0.85, 1.3)]
    side_quad = create_quad(OBLIQUE.project_points(side_corners) / SIZE)

    walls = locate_walls(OBLIQUE.create_scene(OBLIQUE.project_window(-0.8, 0.8), side_quad))

    assert [len(wall.windows) for wall in walls] == [1, 1]


def test_a_typed_width_sets_the_scale():
    window = Window(OBLIQUE.project_window(-0.8, 0.8), width_m=1.2)

    (wall,) = locate_walls(replace(OBLIQUE.create_scene(), windows=(window,)))

    assert wall.windows[0].right - wall.windows[0].left == pytest.approx(1.2)


def test_a_marked_floor_point_overrides_the_detected_floor():
    (marked,) = OBLIQUE.project_points([(-0.8, 0.3, 0)])
    scene = OBLIQUE.create_scene(OBLIQUE.project_window(-0.8, 0.8))

    (wall,) = locate_walls(replace(scene, floor_point=tuple(marked / SIZE)))

    assert project_onto_photo(wall, wall.windows[0].left, 0) == pytest.approx(marked, abs=1)


def test_a_typed_width_does_not_move_the_floor_line():
    window = Window(OBLIQUE.project_window(-0.8, 0.8), width_m=3.0)

    (wall,) = locate_walls(replace(OBLIQUE.create_scene(), windows=(window,)))

    (expected,) = OBLIQUE.project_points([(-0.8, 0, 0)])
    assert project_onto_photo(wall, wall.windows[0].left, 0) == pytest.approx(expected, abs=3)


def test_floor_in_front_of_furniture_bounds_the_floor_line():
    scene = OBLIQUE.create_scene(OBLIQUE.project_window(-0.8, 0.8, bottom=0.3, top=1.6))
    is_floor = scene.class_map == SurfaceClass.FLOOR
    scene.class_map[np.roll(is_floor, -6, axis=0) & ~is_floor] = SurfaceClass.FOREGROUND

    (wall,) = locate_walls(scene)

    floor_point = OBLIQUE.project_points([(-0.8, 0, 0)])[0]
    assert project_onto_photo(wall, wall.windows[0].left, 0) == pytest.approx(floor_point, abs=6)

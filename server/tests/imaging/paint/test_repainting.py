from dataclasses import replace

import numpy as np
import pytest

from pleatwise.imaging.paint.repainting import repaint_walls
from pleatwise.imaging.scene.description import SurfaceClass
from tests.advice.rooms import CASING, CEILING, FLOOR, SOFA, draw_room

PAINT = np.array([143, 163, 177], np.uint8)
BARE_WALL = np.s_[320:350, 480:600]


def measure_change(before, after, area):
    """Return the largest change of a channel in `area`, without its two outermost pixels."""
    return np.abs(before[area].astype(int) - after[area])[2:-2, 2:-2].max()


@pytest.mark.parametrize("old_wall", ["#D6C8B0", "#E8E8E8", "#743A3A"])
def test_wall_takes_the_paint(old_wall):
    repainted = repaint_walls(*draw_room(wall=old_wall), PAINT)

    assert repainted[BARE_WALL].mean(axis=(0, 1)) == pytest.approx(PAINT, abs=8)


@pytest.mark.parametrize("area", [CEILING, FLOOR, CASING, SOFA])
def test_other_surfaces_are_kept(area):
    photo, scene = draw_room()

    assert measure_change(photo, repaint_walls(photo, scene, PAINT), area) <= 2


def test_shadow_is_kept():
    photo, scene = draw_room()
    shadow = np.s_[100:200, 460:]
    photo[:220, 440:] = photo[:220, 440:] * 0.75

    repainted = repaint_walls(photo, scene, PAINT)

    assert repainted[shadow].mean(axis=(0, 1)) == pytest.approx(PAINT * 0.75, abs=12)


def test_picture_is_kept_even_where_it_has_the_color_of_the_wall():
    photo, scene = draw_room()
    picture, mat = np.s_[120:240, 60:180], np.s_[126:234, 66:174]
    wall_color = photo[mat].copy()
    photo[picture] = 40
    photo[mat] = wall_color

    assert measure_change(photo, repaint_walls(photo, scene, PAINT), picture) <= 2


@pytest.mark.parametrize("area", [np.s_[130:400, 500:600], np.s_[386:400, 240:]])
def test_white_door_and_baseboard_are_kept(area):
    photo, scene = draw_room(wall="#A5B097")
    photo[area] = 238

    assert measure_change(photo, repaint_walls(photo, scene, PAINT), area) <= 2


def test_trim_of_the_wall_color_is_kept_where_the_scene_marks_it():
    photo, scene = draw_room(wall="#E2E2E2")
    baseboard = np.s_[378:400, 240:]
    photo[baseboard] = 218
    fixture_map = np.zeros_like(scene.class_map)
    fixture_map[baseboard] = 255

    repainted = repaint_walls(photo, replace(scene, fixture_map=fixture_map), PAINT)

    assert measure_change(photo, repainted, baseboard) <= 2


def test_bare_wall_that_the_scene_takes_for_furniture_is_painted():
    photo, scene = draw_room()
    patch = np.s_[160:220, 500:560]
    scene.foreground[patch] = 255

    assert repaint_walls(photo, scene, PAINT)[patch].mean(axis=(0, 1)) == pytest.approx(
        PAINT, abs=8
    )


def test_paint_follows_the_true_ceiling_line_despite_a_ragged_mask():
    photo, scene = draw_room(wall="#E2E2E2")
    rows, columns = np.ogrid[:80, : photo.shape[1]]
    is_ceiling = rows < 66 + 5 * np.sin(columns / 15)
    scene.class_map[:80] = np.where(is_ceiling, SurfaceClass.CEILING, SurfaceClass.WALL)

    repainted = repaint_walls(photo, scene, PAINT)

    assert measure_change(photo, repainted, CEILING) <= 2
    assert repainted[63:70, :, 0].max() < 160


def test_photo_without_a_wall_is_not_repainted():
    photo, scene = draw_room()
    scene = replace(scene, class_map=np.full((1, 1), SurfaceClass.FLOOR, np.uint8))

    assert repaint_walls(photo, scene, PAINT) is None

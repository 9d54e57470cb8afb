import numpy as np
import pytest

from pleatwise.imaging.color import decode_srgb
from pleatwise.imaging.paint.interior import measure_interior
from pleatwise.imaging.paint.repainting import apply_paint
from pleatwise.imaging.paint.wall_colors import split_by_color
from pleatwise.imaging.scene.description import SurfaceClass
from tests.advice.rooms import CASING, CEILING, FLOOR, SOFA, WIDTH, draw_room

PAINT = np.array([143, 163, 177], np.uint8)
LEFT_WALL, RIGHT_WALL = np.s_[100:280, 20:200], np.s_[320:350, 480:600]


def paint_room(photo, scene):
    interior = measure_interior(photo, scene, WIDTH)
    return apply_paint(photo, interior, scene.class_map == SurfaceClass.WALL, PAINT)


def measure_color(image, area):
    return image[area].mean(axis=(0, 1))


@pytest.mark.parametrize("old_wall", ["#D6C8B0", "#E8E8E8", "#743A3A"])
def test_wall_takes_the_paint(old_wall):
    repainted = paint_room(*draw_room(wall=old_wall))

    assert measure_color(repainted, RIGHT_WALL) == pytest.approx(PAINT, abs=8)


@pytest.mark.parametrize("area", [CEILING, FLOOR, CASING, SOFA])
def test_other_surfaces_are_kept(area):
    photo, scene = draw_room()

    change = np.abs(paint_room(photo, scene)[area] - photo[area].astype(int))

    assert change[2:-2, 2:-2].max() <= 2


def test_shadow_is_kept():
    photo, scene = draw_room()
    shadow = np.s_[100:200, 460:]
    photo[:220, 440:] = photo[:220, 440:] * 0.75

    assert measure_color(paint_room(photo, scene), shadow) == pytest.approx(PAINT * 0.75, abs=12)


@pytest.mark.parametrize("area", [LEFT_WALL, RIGHT_WALL])
def test_accent_wall_takes_the_same_paint_as_the_others(area):
    photo, scene = draw_room()
    photo[60:400, 460:] = (120, 30, 30)

    assert measure_color(paint_room(photo, scene), area) == pytest.approx(PAINT, abs=8)


def test_narrow_stripes_are_not_taken_for_an_accent_wall():
    photo, scene = draw_room()
    photo[60:400, np.arange(WIDTH) % 40 < 12] = (200, 20, 20)
    wall = scene.class_map == SurfaceClass.WALL

    assert len(split_by_color(decode_srgb(photo), wall)) == 1


def test_lamplight_is_not_taken_for_an_accent_wall():
    photo, scene = draw_room(wall="#D0D0D0")
    photo[60:400] = photo[60:400] * np.linspace([1, 1, 1], [0.8, 0.65, 0.45], WIDTH)

    row = paint_room(photo, scene)[90].astype(int)

    assert np.abs(np.diff(row, axis=0)).max() <= 3

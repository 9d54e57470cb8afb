from dataclasses import replace

import numpy as np
import pytest

from pleatwise.advice.color_names import is_neutral
from pleatwise.advice.room.analysis import analyze_room
from pleatwise.advice.room.profile import Surface
from pleatwise.imaging.color import decode_srgb, encode_srgb
from pleatwise.imaging.scene.description import SurfaceClass, Window
from tests.advice.rooms import CEILING, CUSHION, GLASS, draw_room

PICTURE = np.s_[150:210, 480:560]


def list_names(room):
    return [(feature.surface, feature.color_name) for feature in room.features]


def name_wall(photo, scene):
    return analyze_room(photo, scene).get_feature(Surface.WALL).color_name


def apply_light(photo, light):
    return encode_srgb(decode_srgb(photo) * np.array(light, np.float32))


def test_each_surface_has_its_color():
    assert list_names(analyze_room(*draw_room())) == [
        ("wall", "beige"),
        ("floor", "golden brown"),
        ("furniture", "navy"),
    ]


def test_view_outside_changes_nothing():
    assert analyze_room(*draw_room(view="#D02020")).features == analyze_room(*draw_room()).features


def test_small_saturated_object_is_an_accent():
    photo, scene = draw_room(sofa="#8A8884")
    photo[CUSHION] = (47, 128, 208)

    assert analyze_room(photo, scene).get_feature(Surface.ACCENT).color_name == "blue"


def test_vivid_warm_object_is_an_accent_beside_a_wood_floor():
    photo, scene = draw_room(sofa="#8A8884")
    photo[CUSHION] = (232, 131, 42)

    assert analyze_room(photo, scene).get_feature(Surface.ACCENT).color_name == "orange"


def test_wainscot_does_not_give_the_walls_their_color():
    photo, scene = draw_room(wall="#9DB4C8")
    is_wainscot = (scene.class_map == SurfaceClass.WALL) & (np.arange(len(photo)) > 170)[:, None]
    photo[is_wainscot] = 235
    scene = replace(scene, fixture_map=is_wainscot.astype(np.uint8) * 255)

    assert analyze_room(photo, scene).get_feature(Surface.WALL).color_name == "light blue"


def test_walls_of_two_colors_are_not_named():
    photo, scene = draw_room(wall="#EBEBEB")
    band = np.s_[120:260]
    photo[band][scene.class_map[band] == SurfaceClass.WALL] = (84, 121, 174)

    assert analyze_room(photo, scene).get_feature(Surface.WALL) is None


@pytest.mark.parametrize("light", [(1.0, 0.88, 0.72), (0.82, 0.9, 1.0)])
def test_gray_wall_stays_gray_under_colored_light(light):
    photo, scene = draw_room(wall="#B4B4B4")

    wall = analyze_room(apply_light(photo, light), scene).get_feature(Surface.WALL)

    assert "gray" in wall.color_name
    assert wall.color.chroma < 5


@pytest.mark.parametrize(
    ("wall", "expected_name"),
    [("#D8DADA", "pale"), ("#D5CDC2", "pale"), ("#EBEBEB", "white"), ("#B5AB80", "khaki")],
)
def test_wall_gets_an_exact_name_only_away_from_a_boundary(wall, expected_name):
    assert name_wall(*draw_room(wall=wall)) == expected_name


def test_wall_is_not_called_white_without_a_ceiling_to_compare():
    photo, scene = draw_room(wall="#EBEBEB")
    scene.class_map[CEILING] = SurfaceClass.WALL

    assert name_wall(photo, scene) == "pale"


def test_wall_of_the_color_of_a_lamplit_ceiling_has_a_broad_name():
    photo, scene = draw_room(wall="#E3A35F")
    photo[CEILING] = (232, 172, 108)

    assert name_wall(photo, scene) == "warm-toned"


def test_very_dark_photo_has_no_exact_names_and_is_not_calm():
    photo, scene = draw_room(sofa="#8A8884")
    photo[CUSHION] = (232, 131, 42)

    room = analyze_room(apply_light(photo, (0.1,) * 3), scene)

    assert {feature.is_ambiguous for feature in room.features} == {True}
    assert not room.is_calm


def test_faint_tint_on_furniture_is_not_a_color():
    furniture = analyze_room(*draw_room(sofa="#2F3528")).get_feature(Surface.FURNITURE)

    assert furniture.color_name == "dark"
    assert is_neutral(furniture.color)


def test_walls_with_a_second_hue_are_not_named():
    photo, scene = draw_room(wall="#C97635")
    photo[60:400, 520:] = (124, 153, 88)

    assert analyze_room(photo, scene).get_feature(Surface.WALL) is None


def test_colored_patch_of_bare_wall_is_not_an_accent():
    photo, scene = draw_room()
    photo[PICTURE] = (188, 40, 40)

    assert analyze_room(photo, scene).get_feature(Surface.ACCENT) is None


def test_colored_picture_is_an_accent():
    photo, scene = draw_room()
    photo[PICTURE] = (188, 40, 40)
    fixture_map = np.zeros_like(scene.foreground)
    fixture_map[PICTURE] = 255

    room = analyze_room(photo, replace(scene, fixture_map=fixture_map))

    assert room.get_feature(Surface.ACCENT).color_name == "red"


def test_view_mistaken_for_foreground_is_not_a_feature():
    photo, scene = draw_room()
    scene.foreground[GLASS] = 255

    assert list_names(analyze_room(photo, scene)) == list_names(analyze_room(*draw_room()))


def test_tiny_green_patch_is_not_an_accent():
    photo, scene = draw_room(sofa="#8A8884")
    photo[CUSHION] = (50, 110, 88)

    assert analyze_room(photo, scene).get_feature(Surface.ACCENT) is None


def test_sliver_of_floor_is_not_named():
    photo, scene = draw_room()
    scene.class_map[400:, 160:] = SurfaceClass.FOREGROUND

    assert analyze_room(photo, scene).get_feature(Surface.FLOOR) is None


def test_floor_bleached_to_light_gray_is_not_named():
    assert analyze_room(*draw_room(floor="#CBCCCE")).get_feature(Surface.FLOOR) is None


def test_underexposed_room_is_dim_and_keeps_its_wall_color():
    photo, scene = draw_room(wall="#5479AE")

    room = analyze_room(apply_light(photo, (0.42,) * 3), scene)

    assert room.is_dim
    assert room.get_feature(Surface.WALL).color_name == "blue"


def test_warmth_follows_the_surfaces():
    assert analyze_room(*draw_room("#D8B890", "#A07845", "#A04E2C")).is_warm
    assert analyze_room(*draw_room("#BCCBD3", "#8A8884", "#2B3A58")).is_cool


def test_pattern_makes_a_room_busy():
    photo, scene = draw_room()
    patterned = photo.copy()
    patterned[:, np.arange(photo.shape[1]) % 20 < 10] //= 2

    assert analyze_room(photo, scene).is_calm
    assert analyze_room(patterned, scene).is_busy


def test_furniture_below_the_window_is_an_obstruction():
    assert analyze_room(*draw_room()).window.obstruction == 0
    assert analyze_room(*draw_room(sofa_area=np.s_[290:430, 220:450])).window.obstruction == 1


def test_window_keeps_its_proportions():
    window = analyze_room(*draw_room()).window

    assert window.width / window.height == pytest.approx(160 / 168, rel=0.05)


def test_photo_of_nothing_but_a_window_has_no_features():
    photo, scene = draw_room()
    corners = ((-0.1, -0.1), (1.1, -0.1), (1.1, 1.1), (-0.1, 1.1))
    scene = replace(scene, windows=(Window(corners),), foreground=scene.foreground * 0)

    room = analyze_room(photo, scene)

    assert room.features == ()
    assert not room.window.is_whole

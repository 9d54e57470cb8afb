import numpy as np

from pleatwise.imaging.paint.network import WallPrediction
from pleatwise.imaging.paint.wall_mask import find_paint
from pleatwise.imaging.scene.description import SurfaceClass
from tests.advice.rooms import CEILING, WIDTH, draw_room


def create_prediction(class_map):
    paint, ceiling = (
        np.where(class_map == surface, 5, -5).astype(np.float32)
        for surface in (SurfaceClass.WALL, SurfaceClass.CEILING)
    )
    return WallPrediction(paint, ceiling)


def test_border_moves_to_the_nearest_edge():
    photo, scene = draw_room(wall="#A5B097")
    door = np.s_[130:400, 500:600]
    photo[door] = 238
    prediction = create_prediction(scene.class_map)
    prediction.paint[door] = 0.5
    prediction.paint[134:400, 504:596] = -5

    assert not find_paint(photo, prediction)[140:390, 502:598].any()


def test_doubtful_spot_on_a_flat_wall_is_painted():
    photo, scene = draw_room()
    spot = np.s_[160:220, 500:560]
    prediction = create_prediction(scene.class_map)
    prediction.paint[spot] = -1

    assert find_paint(photo, prediction)[spot].all()


def test_picture_is_kept_even_where_it_has_the_color_of_the_wall():
    photo, scene = draw_room()
    picture, mat = np.s_[120:240, 60:180], np.s_[126:234, 66:174]
    wall_color = photo[mat].copy()
    photo[picture] = 40
    photo[mat] = wall_color
    prediction = create_prediction(scene.class_map)
    prediction.paint[picture] = -2

    assert not find_paint(photo, prediction)[mat].any()


def test_paint_follows_the_true_ceiling_line_despite_a_ragged_prediction():
    photo, scene = draw_room(wall="#E2E2E2")
    rows, columns = np.ogrid[:80, :WIDTH]
    is_ceiling = rows < 63 + 4 * np.sin(columns / 15)
    scene.class_map[:80] = np.where(is_ceiling, SurfaceClass.CEILING, SurfaceClass.WALL)

    painted = find_paint(photo, create_prediction(scene.class_map))

    assert not painted[CEILING][:-2].any()
    assert painted[62:70].all()


def test_uncertain_wall_is_left_unpainted():
    photo, scene = draw_room()
    prediction = create_prediction(scene.class_map)
    prediction.paint[prediction.paint > 0] = 0.5

    assert not find_paint(photo, prediction).any()


def test_photo_without_a_wall_has_no_paint():
    photo, scene = draw_room()
    class_map = np.full_like(scene.class_map, SurfaceClass.FLOOR)

    assert not find_paint(photo, create_prediction(class_map)).any()

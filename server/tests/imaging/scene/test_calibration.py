import cv2
import numpy as np
import pytest

from pleatwise.imaging.scene.calibration import detect_segments, estimate_camera
from tests.imaging.scene.projection import SIZE, Viewpoint


def draw_room_edges(viewpoint):
    image = np.full((*SIZE[::-1], 3), 220, np.uint8)
    edges = [[(x, 0, 0), (x, 2.5, 0)] for x in (-1.5, -0.5, 0.5, 1.5)]
    edges += [[(-1.5, y, 0), (1.5, y, 0)] for y in (0, 0.8, 2.1, 2.5)]
    edges += [[(x, y, 0), (x, y, 2)] for x in (-1.5, 0, 1.5) for y in (0, 2.5)]
    for edge in edges:
        points = np.int32(viewpoint.project_points(edge) * 16)
        cv2.polylines(image, [points], False, (30, 30, 30), 3, cv2.LINE_AA, shift=4)
    return image


@pytest.mark.parametrize(("pitch", "roll"), [(0, 0), (-12, 0), (8, 5), (0, -7)])
def test_recovers_the_direction_of_gravity(pitch, roll):
    viewpoint = Viewpoint(yaw=25, pitch=pitch, roll=roll, position=(1.2, 1.35, 4))

    camera = estimate_camera(detect_segments(draw_room_edges(viewpoint)))

    assert np.dot(camera.up, viewpoint.camera.up) > np.cos(np.radians(2))


@pytest.mark.parametrize("focal_length", [0.5, 0.9])
def test_recovers_the_focal_length_of_an_oblique_view(focal_length):
    viewpoint = Viewpoint(yaw=30, focal_length=focal_length, position=(1.4, 1.35, 4.5))

    camera = estimate_camera(detect_segments(draw_room_edges(viewpoint)))

    assert camera.focal_length == pytest.approx(focal_length, rel=0.12)


def test_assumes_a_level_camera_without_any_line():
    camera = estimate_camera(detect_segments(np.full((300, 400, 3), 128, np.uint8)))

    assert camera.up == pytest.approx((0, -1, 0), abs=1e-6)

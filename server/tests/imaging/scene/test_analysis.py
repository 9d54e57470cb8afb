"""Runs the shipped model on rendered rooms that it was not trained on."""

import json
from functools import cache
from pathlib import Path

import cv2
import numpy as np
import pytest

from pleatwise.imaging.local_generator import LocalImageGenerator
from pleatwise.imaging.photo import decode_photo
from pleatwise.imaging.scene.layout import locate_walls
from pleatwise.imaging.scene.serialization import decode_scene, encode_scene

ROOM_DIRECTORY = Path(__file__).parents[2] / "fixtures" / "rooms"
CORNERS_BY_ROOM = json.loads((ROOM_DIRECTORY / "corners.json").read_text())


@cache
def analyze_room(name):
    photo = decode_photo((ROOM_DIRECTORY / f"{name}.jpg").read_bytes())
    return LocalImageGenerator().analyze_scene(photo)


@pytest.mark.parametrize("name", ["bedroom", "oblique", "curtains", "office"])
def test_finds_the_window_corners(name):
    corners = np.array(analyze_room(name).windows[0].corners)

    assert np.linalg.norm(corners - CORNERS_BY_ROOM[name][0], axis=1).mean() < 0.04


def test_pictures_are_not_windows():
    assert analyze_room("no_window").windows == ()


@pytest.mark.parametrize("name", ["bedroom", "curtains", "office"])
def test_finds_the_furniture(name):
    expected = cv2.imread(str(ROOM_DIRECTORY / f"{name}.foreground.png"), cv2.IMREAD_GRAYSCALE) > 0

    found = analyze_room(name).foreground > 127

    assert (found & expected).sum() / (found | expected).sum() > 0.75


def test_finds_existing_curtains():
    assert (analyze_room("curtains").curtain > 127).mean() > 0.01


def test_a_bare_window_has_no_curtain():
    assert (analyze_room("office").curtain > 127).mean() < 0.002


@pytest.mark.parametrize("shape", [(512, 512), (80, 2048), (2048, 80)])
def test_a_blank_photo_of_any_shape_has_no_window(shape):
    photo = np.full((*shape, 3), 200, np.uint8)

    assert LocalImageGenerator().analyze_scene(photo).windows == ()


def test_a_stored_scene_gives_the_same_walls():
    scene = analyze_room("oblique")

    restored = decode_scene(encode_scene(scene))

    assert locate_walls(restored)[0].windows == locate_walls(scene)[0].windows


def test_a_stored_scene_keeps_its_masks():
    scene = analyze_room("curtains")

    restored = decode_scene(encode_scene(scene))

    assert np.array_equal(
        [restored.foreground, restored.curtain], [scene.foreground, scene.curtain]
    )


def test_scene_of_format_version_1_opens_without_fixtures():
    scene = decode_scene((ROOM_DIRECTORY / "scene_v1.npz").read_bytes())

    assert scene.windows[0].corners[0] == pytest.approx((0.3, 0.2))
    assert scene.fixture_map.shape == scene.class_map.shape
    assert not scene.fixture_map.any()

"""Runs the shipped wall model on rendered rooms that it was not trained on."""

from functools import cache
from pathlib import Path

import numpy as np
import pytest

from pleatwise.imaging.local_generator import LocalImageGenerator
from pleatwise.imaging.paint.network import WallNetwork
from pleatwise.imaging.photo import decode_photo
from pleatwise.imaging.scene.description import create_plain_scene

ROOM_DIRECTORY = Path(__file__).parents[2] / "fixtures" / "rooms"
BLUE = np.array([60, 90, 190], np.uint8)


def read_room(name):
    return decode_photo((ROOM_DIRECTORY / f"{name}.jpg").read_bytes())


def repaint_photo(photo):
    scene = create_plain_scene(*photo.shape[1::-1], [])
    return LocalImageGenerator().repaint_walls(photo, scene, BLUE)


@cache
def find_changed_pixels(name):
    photo = read_room(name)
    return np.abs(repaint_photo(photo) - photo.astype(int)).max(axis=2) > 10


def is_changed_at(name, x, y):
    changed = find_changed_pixels(name)
    return changed[round(y * changed.shape[0]), round(x * changed.shape[1])]


@pytest.mark.parametrize(("name", "x", "y"), [("bedroom", 0.9, 0.2), ("curtains", 0.1, 0.33)])
def test_paints_a_bare_wall(name, x, y):
    assert is_changed_at(name, x, y)


@pytest.mark.parametrize(
    ("name", "x", "y"),
    [
        pytest.param("bedroom", 0.07, 0.34, id="picture"),
        pytest.param("bedroom", 0.93, 0.45, id="wainscot"),
        pytest.param("bedroom", 0.8, 0.36, id="lampshade"),
        pytest.param("curtains", 0.4, 0.08, id="ceiling of the wall's color"),
    ],
)
def test_keeps_what_is_no_wall(name, x, y):
    assert not is_changed_at(name, x, y)


@pytest.mark.parametrize("name", ["office", "oblique"], ids=["brick", "wallpaper"])
def test_a_room_with_no_painted_wall_is_not_repainted(name):
    assert repaint_photo(read_room(name)) is None


@pytest.mark.parametrize("shape", [(512, 512), (80, 2048), (2048, 80)])
def test_the_prediction_has_the_size_of_an_image_of_any_shape(shape):
    image = np.full((*shape, 3), 200, np.uint8)

    assert WallNetwork().predict_surfaces(image).paint.shape == shape

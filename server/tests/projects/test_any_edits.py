"""Whatever edits the API accepts, a placement can be computed for them."""

from dataclasses import replace

import numpy as np
import pytest
from pydantic import ValidationError

from pleatwise.imaging.render.silhouette import draw_silhouette
from pleatwise.imaging.scene.camera import Camera
from pleatwise.imaging.scene.floor_line import find_floor_line
from pleatwise.imaging.style import Heading, OpeningState
from pleatwise.projects.edits import MAX_COORDINATE, MIN_COORDINATE, SceneEdits, apply_edits
from tests.imaging.render.rooms import Room, create_style


def create_random_edits(rng):
    while True:
        *corners, floor_point = rng.uniform(MIN_COORDINATE, MAX_COORDINATE, (5, 2)).tolist()
        width = {"value": rng.choice([20, 150, 1000]), "unit": "cm"}
        try:
            return SceneEdits(
                windows=[{"corners": corners, "width": width if rng.random() < 0.5 else None}],
                floor_point=floor_point if rng.random() < 0.5 else None,
            )
        except ValidationError:
            continue


@pytest.mark.parametrize("seed", range(28))
def test_valid_edits_have_a_placement(seed):
    room = Room()
    upright_scene = replace(room.scene, camera=Camera(up=(0, -1, 0)))
    scene = apply_edits(upright_scene, create_random_edits(np.random.default_rng(seed)))
    style = create_style(list(Heading)[seed % len(Heading)])

    silhouette = draw_silhouette(room.photo, scene, style, OpeningState.CLOSED).treatment
    line = find_floor_line(scene)

    assert silhouette.shape == room.photo.shape[:2]
    assert line is None or np.isfinite([*line.start, *line.end, *line.vanishing_point]).all()

"""Adds a rendered room, made without any photo, to the tests' fixtures."""

import argparse
import json
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.scene.description import SurfaceClass
from training.exposure import expose_view
from training.exterior import draw_exterior
from training.render_views import FURNITURE_DIRECTORY, render_room
from training.rooms.materials import TEXTURE_SIZE
from training.rooms.model_library import load_models
from training.sampler import Sampler
from training.view import Label

PIXEL_COUNT = 800 * 600


def trace_corners(mask: NDArray[np.bool_]) -> list[list[float]]:
    """Return the four corners of `mask`, clockwise from the top left, as fractions."""
    rows, columns = np.nonzero(mask)
    points = np.column_stack([columns, rows]) + 0.5
    extremes = (points @ np.array([[-1, 1, 1, -1], [-1, -1, 1, 1]])).argmax(axis=0)
    return [[round(x, 3), round(y, 3)] for x, y in (points[extremes] / mask.shape[::-1]).tolist()]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output", type=Path, help="a directory that holds corners.json")
    parser.add_argument("name")
    parser.add_argument("seed", type=int, help="choose one outside the training's range")
    arguments = parser.parse_args()
    directory, name, seed = arguments.output, arguments.name, arguments.seed
    pictures = [draw_exterior(Sampler(index), TEXTURE_SIZE) for index in range(20)]
    view = next(render_room(seed, pictures, load_models(FURNITURE_DIRECTORY), PIXEL_COUNT))
    photo = expose_view(Sampler(seed), view, draw_exterior(Sampler(seed)))
    cv2.imwrite(str(directory / f"{name}.jpg"), photo[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, 85])
    foreground = view.labels[Label.SURFACE_CLASS] == SurfaceClass.FOREGROUND
    cv2.imwrite(str(directory / f"{name}.foreground.png"), foreground * np.uint8(255))
    numbers = view.labels[Label.WINDOW]
    corners = [trace_corners(numbers == number) for number in np.unique(numbers[numbers > 0])]
    corners_path = directory / "corners.json"
    corners_path.write_text(
        json.dumps(json.loads(corners_path.read_text()) | {name: corners}) + "\n"
    )


if __name__ == "__main__":
    main()

"""Renders the tests' room photos, from seeds outside the training range and without any photo."""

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
SEED_BY_NAME = {
    "bedroom": 900012,
    "oblique": 900022,
    "curtains": 900008,
    "office": 900023,
    "no_window": 900030,
}


def trace_corners(mask: NDArray[np.bool_]) -> list[list[float]]:
    """Return the four corners of `mask`, clockwise from the top left, as fractions."""
    rows, columns = np.nonzero(mask)
    points = np.column_stack([columns, rows]) + 0.5
    extremes = (points @ np.array([[-1, 1, 1, -1], [-1, -1, 1, 1]])).argmax(axis=0)
    return [[round(x, 3), round(y, 3)] for x, y in (points[extremes] / mask.shape[::-1]).tolist()]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output", type=Path)
    output_directory = parser.parse_args().output
    models = load_models(FURNITURE_DIRECTORY)
    pictures = [draw_exterior(Sampler(seed), TEXTURE_SIZE) for seed in range(20)]
    corners_by_name = {}
    for name, seed in SEED_BY_NAME.items():
        view = next(render_room(seed, pictures, models, PIXEL_COUNT))
        photo = expose_view(Sampler(seed), view, draw_exterior(Sampler(seed)))
        cv2.imwrite(
            str(output_directory / f"{name}.jpg"), photo[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, 85]
        )
        foreground = view.labels[Label.SURFACE_CLASS] == SurfaceClass.FOREGROUND
        cv2.imwrite(str(output_directory / f"{name}.foreground.png"), foreground * np.uint8(255))
        numbers = view.labels[Label.WINDOW]
        corners_by_name[name] = [
            trace_corners(numbers == number) for number in np.unique(numbers[numbers > 0])
        ]
    (output_directory / "corners.json").write_text(json.dumps(corners_by_name) + "\n")


if __name__ == "__main__":
    main()

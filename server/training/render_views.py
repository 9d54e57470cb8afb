"""Renders synthetic training views. Each room depends on its seed alone."""

import argparse
from collections.abc import Iterator, Sequence
from pathlib import Path

import cv2

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.scene.resizing import resize_image
from training.cache import load_cached
from training.photos import read_backgrounds
from training.rooms.camera import draw_camera
from training.rooms.materials import TEXTURE_SHAPE, MaterialFactory
from training.rooms.model_library import Model, load_models
from training.rooms.raytracer import Raytracer
from training.rooms.renderer import is_obstructed, render_view
from training.rooms.room import RoomBuilder
from training.sampler import Sampler
from training.view import Label, View, save_view

FURNITURE_DIRECTORY = Path("/usr/share/sweethome3d/furniture")
VIEW_PIXEL_COUNT = 384 * 288
VIEWS_PER_ROOM = 2
MAX_CAMERA_ATTEMPTS = 10


def is_badly_framed(view: View) -> bool:
    """Return whether a large window is cut by several borders, as in no photo of a window."""
    is_window = view.labels[Label.WINDOW] > 0
    borders = (is_window[0], is_window[-1], is_window[:, 0], is_window[:, -1])
    return bool(is_window.mean() > 0.3 and sum(border.any() for border in borders) > 1)


def render_room(
    seed: int, pictures: Sequence[RgbImage], models: dict[str, list[Model]], pixel_count: int
) -> Iterator[View]:
    sampler = Sampler(seed)
    room = RoomBuilder(MaterialFactory(sampler, pictures), models).build_room()
    raytracer = Raytracer(room.mesh.parts)
    cameras = [draw_camera(sampler, room) for _ in range(MAX_CAMERA_ATTEMPTS)]
    clear_cameras = [camera for camera in cameras if not is_obstructed(raytracer, camera)]
    for camera in clear_cameras[:VIEWS_PER_ROOM]:
        view = render_view(sampler, room, raytracer, camera, pixel_count)
        if not is_badly_framed(view):
            yield view


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--seeds", type=int, nargs=2, required=True, metavar=("START", "END"))
    parser.add_argument("--furniture", type=Path, default=FURNITURE_DIRECTORY)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    arguments.output.mkdir(parents=True, exist_ok=True)
    models = load_cached(
        arguments.output / "models.pickle", lambda: load_models(arguments.furniture)
    )
    pictures = [resize_image(photo, TEXTURE_SHAPE) for photo in read_backgrounds(arguments.photos)]
    for seed in range(*arguments.seeds):
        for index, view in enumerate(render_room(seed, pictures, models, VIEW_PIXEL_COUNT)):
            save_view(view, arguments.output / f"{seed:06d}_{index}.npy")


if __name__ == "__main__":
    main()

"""The labelled real photos, reduced to the size of the synthetic views."""

import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.scene.description import Quad
from pleatwise.imaging.scene.resizing import resize_image
from training.augmentation import LabelledImage
from training.cache import load_cached
from training.photos import read_backgrounds, read_photo
from training.region_labels import load_labels, read_region_labels
from training.view import UNLABELLED, Label

PHOTO_SHORT_SIDE = 288
LABELLED_DIRECTORY_NAMES = ("training", "rooms")


@dataclass(frozen=True)
class RealPhotos:
    """`others` have no window, or none whose corners can be told."""

    with_windows: list[LabelledImage]
    others: list[LabelledImage]
    backgrounds: list[RgbImage]


def load_real_photos(photo_directory: Path, cache_directory: Path) -> RealPhotos:
    return load_cached(cache_directory / "photos.pickle", lambda: _read_photos(photo_directory))


def label_background(image: RgbImage) -> LabelledImage:
    """All that is known of a background is that it shows no window."""
    labels = np.zeros((len(Label), *image.shape[:2]), np.uint8)
    labels[[Label.SURFACE_CLASS, Label.FINISH]] = UNLABELLED
    return LabelledImage(image, labels, is_real=True)


def _read_photos(photo_directory: Path) -> RealPhotos:
    photos = RealPhotos([], [], read_backgrounds(photo_directory))
    for directory in (photo_directory / name for name in LABELLED_DIRECTORY_NAMES):
        for entry in json.loads((directory / "labels.json").read_text()):
            labelled = _read_labelled_photo(directory / entry["file"])
            _draw_windows(labelled.labels[Label.WINDOW], entry["windows"])
            (photos.with_windows if entry["windows"] else photos.others).append(labelled)
    return photos


def _draw_windows(plane: NDArray[np.uint8], windows: list[dict[str, Quad]] | None) -> None:
    if windows is None:
        plane[:] = UNLABELLED
        return
    for index, window in enumerate(windows):
        corners = np.rint(np.array(window["corners"]) * plane.shape[::-1] - 0.5).astype(np.int32)
        cv2.fillPoly(plane, [corners], (index + 1,))


def _read_labelled_photo(path: Path) -> LabelledImage:
    photo = read_photo(path)
    scale = PHOTO_SHORT_SIDE / min(photo.shape[:2])
    size = (round(photo.shape[1] * scale), round(photo.shape[0] * scale))
    if path.name not in read_region_labels():
        return label_background(resize_image(photo, size))
    labels = load_labels(path.name, photo, size)
    # These borders are a pixel or two off, so the synthetic views alone teach their position.
    finishes = labels[Label.FINISH]
    is_border = cv2.morphologyEx(finishes, cv2.MORPH_GRADIENT, np.ones((2, 2), np.uint8)) > 0
    finishes[is_border] = UNLABELLED
    return LabelledImage(resize_image(photo, size), labels, is_real=True)

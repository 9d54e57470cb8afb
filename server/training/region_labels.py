"""Reads the model-labelled surfaces of real photos.

`region_labels.json` maps a file name to a list of strings. The first has one letter per region of
`segment_regions`, so any change to that function or to scikit-image's watershed invalidates it.
Each other string is a polygon, "LETTER REGIONS X,Y X,Y ...", which relabels its pixels in the
listed regions, or in all for "*". Its coordinates are for a long side of `LABEL_LONG_SIDE`.
"""

import json
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.paint.tensors import WallFinish
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.resizing import scale_size
from training.regions import IndexMap, segment_regions
from training.view import UNLABELLED, Label

LABELS_PATH = Path(__file__).with_name("region_labels.json")
LABEL_LONG_SIDE = 1000
LETTER_PLANES = (Label.SURFACE_CLASS, Label.FIXTURE, Label.FINISH)
CODES_BY_LETTER: dict[str, tuple[int, int, int]] = {
    "W": (SurfaceClass.WALL, False, WallFinish.PAINT),
    "B": (SurfaceClass.WALL, False, WallFinish.CLADDING),
    "T": (SurfaceClass.WALL, True, WallFinish.NONE),
    "F": (SurfaceClass.FLOOR, False, WallFinish.NONE),
    "C": (SurfaceClass.CEILING, False, WallFinish.NONE),
    "N": (SurfaceClass.WINDOW, False, WallFinish.NONE),
    "U": (SurfaceClass.CURTAIN, False, WallFinish.NONE),
    "O": (SurfaceClass.FOREGROUND, False, WallFinish.NONE),
    ".": (UNLABELLED, False, UNLABELLED),
}


@cache
def read_region_labels() -> dict[str, list[str]]:
    entries: dict[str, list[str]] = json.loads(LABELS_PATH.read_text())
    return entries


def load_labels(file_name: str, photo: RgbImage, size: tuple[int, int]) -> NDArray[np.uint8]:
    """Return the planes of `Label` at `size`. Those outside `LETTER_PLANES` are 0."""
    label_size = scale_size(photo, LABEL_LONG_SIDE)
    regions = cv2.resize(segment_regions(photo), label_size, interpolation=cv2.INTER_NEAREST_EXACT)
    codes = draw_codes(np.asarray(regions, np.int32), read_region_labels()[file_name])
    labels = np.zeros((len(Label), *size[::-1]), np.uint8)
    labels[list(LETTER_PLANES)] = cv2.split(
        cv2.resize(codes, size, interpolation=cv2.INTER_NEAREST_EXACT)
    )
    return labels


def draw_codes(regions: IndexMap, entry: list[str]) -> NDArray[np.uint8]:
    """Return each pixel's values for `LETTER_PLANES`, as (height, width, 3)."""
    letters, *polygons = entry
    codes = np.array([CODES_BY_LETTER[letter] for letter in letters], np.uint8)[regions]
    for polygon in polygons:
        letter, indices, *points = polygon.split()
        corners = np.array([point.split(",") for point in points], np.int32)
        is_inside = cv2.fillPoly(np.zeros(regions.shape, np.uint8), [corners], (1,)) > 0
        if indices != "*":
            is_inside &= np.isin(regions, np.array(indices.split(","), np.int32))
        codes[is_inside] = CODES_BY_LETTER[letter]
    return codes

"""Reads the photo directories."""

from pathlib import Path

import cv2
import numpy as np

from pleatwise.imaging.arrays import RgbImage


def read_photo(path: Path) -> RgbImage:
    return np.asarray(cv2.imread(str(path), cv2.IMREAD_COLOR_RGB), np.uint8)


def read_backgrounds(photo_directory: Path) -> list[RgbImage]:
    return [read_photo(path) for path in sorted(photo_directory.glob("backgrounds/*.jpg"))]

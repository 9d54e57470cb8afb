"""Draws each photo's numbered regions, tinted by their labels, for review.

Usage: python -m training.draw_regions OUTPUT_DIRECTORY PHOTO...
"""

import argparse
from pathlib import Path

import cv2
import numpy as np

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.scene.resizing import resize_image, scale_size
from training.photos import read_photo
from training.region_labels import CODES_BY_LETTER, LABEL_LONG_SIDE, LETTER_PLANES, load_labels
from training.regions import REGION_COUNT, IndexMap, segment_regions

OUTLINE_COLOR = (0, 255, 255)
TINT_OPACITY = 0.4
TINT_BY_LETTER = {
    "W": (255, 0, 200),
    "B": (255, 130, 0),
    "T": (255, 255, 0),
    "F": (0, 200, 0),
    "C": (0, 230, 230),
    "N": (0, 40, 255),
    "U": (170, 120, 255),
    "O": (255, 0, 0),
}


def tint_photo(file_name: str, photo: RgbImage) -> RgbImage:
    size = scale_size(photo, LABEL_LONG_SIDE)
    codes = np.dstack(list(load_labels(file_name, photo, size)[list(LETTER_PLANES)]))
    tinted = resize_image(photo, size).copy()
    for letter, color in TINT_BY_LETTER.items():
        mask = (codes == CODES_BY_LETTER[letter]).all(axis=2)
        tinted[mask] = tinted[mask] * (1 - TINT_OPACITY) + np.array(color) * TINT_OPACITY
    return tinted


def draw_regions(photo: RgbImage, regions: IndexMap) -> RgbImage:
    image = photo.copy()
    indices = cv2.resize(regions, image.shape[1::-1], interpolation=cv2.INTER_NEAREST_EXACT)
    image[1:][indices[1:] != indices[:-1]] = OUTLINE_COLOR
    image[:, 1:][indices[:, 1:] != indices[:, :-1]] = OUTLINE_COLOR
    for index in range(REGION_COUNT):
        mask = np.pad(indices == index, 1).astype(np.uint8)
        _, _, _, (x, y) = cv2.minMaxLoc(cv2.distanceTransform(mask, cv2.DIST_L2, 3))
        _draw_number(image, index, (x, y))
    return image


def _draw_number(image: RgbImage, number: int, center: tuple[int, int]) -> None:
    text, font, font_scale = str(number), cv2.FONT_HERSHEY_SIMPLEX, 0.55
    (width, height), _ = cv2.getTextSize(text, font, font_scale, 1)
    left, bottom = center[0] - width // 2, center[1] + height // 2
    cv2.rectangle(image, (left - 1, bottom - height), (left + width, bottom + 2), (0, 0, 0), -1)
    cv2.putText(image, text, (left, bottom), font, font_scale, (255, 255, 0), 1, cv2.LINE_AA)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("photos", type=Path, nargs="+")
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for path in arguments.photos:
        photo = read_photo(path)
        image = draw_regions(tint_photo(path.name, photo), segment_regions(photo))
        output_path = arguments.output_directory / path.name
        cv2.imwrite(str(output_path), cv2.cvtColor(image, cv2.COLOR_RGB2BGR))


if __name__ == "__main__":
    main()

"""Turns a segmentation into a full-resolution mask whose edges follow the photo's."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage
from pleatwise.imaging.scene.vectors import compute_row_dot_products

COLOR_WINDOW = (7, 7)
MIN_COLOR_DISTANCE = 22.0
"""Where the two sides differ by less than this, in 8-bit RGB, the segmentation's edge stands."""
MAX_COLOR_TRUST = 0.8
EDGE_STEEPNESS = 2.2


def create_matte(photo: RgbImage, image: RgbImage, inside: Mask) -> Mask:
    """Return the coverage of `photo`, from the 0 or 1 map `inside` of its reduced copy `image`.

    Near an edge, coverage is the pixel's position between the local colors of the two sides.
    """
    if not inside.any():
        return np.zeros(photo.shape[:2], np.uint8)
    size = (photo.shape[1], photo.shape[0])
    matte = np.asarray(cv2.resize(cv2.GaussianBlur(inside * 255, (0, 0), 0.9), size), np.uint8)
    rows, columns = np.nonzero((matte > 2) & (matte < 253))
    cells = (rows * image.shape[0] // size[1], columns * image.shape[1] // size[0])
    inner_color, outer_color = (_average_color(image, side, cells) for side in (inside, 1 - inside))
    axis = inner_color - outer_color
    squared_distance = compute_row_dot_products(axis, axis)
    position = compute_row_dot_products(photo[rows, columns] - outer_color, axis) / (
        squared_distance + 1
    )
    coarse = matte[rows, columns] / np.float32(255)
    distinctness = squared_distance / (squared_distance + MIN_COLOR_DISTANCE**2)
    edge_proximity = np.minimum(1, 12 * coarse * (1 - coarse))
    trust = MAX_COLOR_TRUST * distinctness * edge_proximity
    coverage = coarse + trust * (np.clip(position, 0, 1) - coarse)
    matte[rows, columns] = np.clip((coverage - 0.5) * EDGE_STEEPNESS + 0.5, 0, 1) * 255
    return matte


def _average_color(image: RgbImage, side: Mask, cells: tuple[np.ndarray, np.ndarray]) -> FloatArray:
    """Return the local mean color of `side` at `cells`, mostly from pixels off its edge."""
    weights = side + 15 * cv2.erode(side, np.ones((3, 3), np.uint8))
    weighted = image * weights[..., None].astype(np.uint16)
    totals = cv2.boxFilter(weighted, cv2.CV_32F, COLOR_WINDOW)[cells]
    return np.asarray(
        totals / (cv2.boxFilter(weights, cv2.CV_32F, COLOR_WINDOW)[cells][:, None] + 1e-6),
        np.float32,
    )

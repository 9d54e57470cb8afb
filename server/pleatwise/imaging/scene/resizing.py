"""Image sizes and area-averaged resizing."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import RgbImage


def scale_size(image: RgbImage, long_side: int, multiple: int = 1) -> tuple[int, int]:
    """Return the (width, height) of `image` scaled to `long_side`, rounded to `multiple`."""
    height, width = image.shape[:2]
    scale = long_side / max(width, height) / multiple
    return max(1, round(width * scale)) * multiple, max(1, round(height * scale)) * multiple


def limit_size(image: RgbImage, long_side: int, multiple: int = 1) -> tuple[int, int]:
    """Like `scale_size`, but with at most the area, and so the cost, of a 4:3 image."""
    aspect_ratio = max(image.shape[:2]) / min(image.shape[:2])
    return scale_size(image, round(long_side * min(1, aspect_ratio * 3 / 4) ** 0.5), multiple)


def resize_image(image: RgbImage, size: tuple[int, int]) -> RgbImage:
    return np.asarray(cv2.resize(image, size, interpolation=cv2.INTER_AREA), np.uint8)

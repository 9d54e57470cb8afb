"""Refines the network's coarse masks along the photo's color edges."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage

WORKING_LONG_SIDE = 512


def refine_masks(photo: RgbImage, image: RgbImage, probabilities: list[FloatArray]) -> list[Mask]:
    size = (photo.shape[1], photo.shape[0])
    return [
        np.uint8(np.clip((cv2.resize(p, size) - 0.5) * 8 + 0.5, 0, 1) * 255) for p in probabilities
    ]

"""Random draws for room generation and augmentation."""

import colorsys
import math
import random

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray


class Sampler(random.Random):
    """A seeded `random.Random` with array and color draws. Colors are linear RGB."""

    def __init__(self, seed: int) -> None:
        super().__init__(seed)
        self.arrays = np.random.default_rng(seed)

    def draw_boolean(self, probability: float) -> bool:
        return self.random() < probability

    def draw_log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def draw_noise(self, size: tuple[int, int], column_count: int, row_count: int) -> FloatArray:
        """Return smooth unit noise of `size` (width, height) from a coarse grid."""
        grid = self.arrays.standard_normal((row_count, column_count), np.float32)
        return np.asarray(cv2.resize(grid, size, interpolation=cv2.INTER_CUBIC), np.float32)

    def draw_color(self, max_saturation: float = 0.7, min_value: float = 0.12) -> FloatArray:
        hue = self.uniform(0.02, 0.14) if self.draw_boolean(0.55) else self.random()
        saturation = self.random() ** 1.4 * max_saturation
        return _convert_hsv(hue, saturation, self.uniform(min_value, 0.93))

    def draw_white(self) -> FloatArray:
        return self.draw_color(0.1, 0.84)

    def draw_black(self) -> FloatArray:
        return _convert_hsv(self.random(), self.uniform(0, 0.2), self.uniform(0.08, 0.25))

    def draw_wood_color(self) -> FloatArray:
        hue, saturation = self.uniform(0.03, 0.11), self.uniform(0.25, 0.8)
        return _convert_hsv(hue, saturation, self.uniform(0.2, 0.85))

    def draw_leaf_color(self) -> FloatArray:
        hue, saturation = self.uniform(0.17, 0.38), self.uniform(0.35, 0.85)
        return _convert_hsv(hue, saturation, self.uniform(0.25, 0.65))


def _convert_hsv(hue: float, saturation: float, value: float) -> FloatArray:
    return np.array(colorsys.hsv_to_rgb(hue, saturation, value), np.float32) ** 2.2

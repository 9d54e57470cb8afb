"""Procedural views through a window."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import RgbImage
from training.sampler import Sampler


def draw_exterior(sampler: Sampler, side: int = 256) -> RgbImage:
    """Return a square picture of sky, buildings, ground and foliage."""
    size = (side, side)
    elevation = np.linspace(1, 0, side, dtype=np.float32)[:, None]
    haze = np.clip(
        sampler.uniform(0.2, 1.4) - 0.6 * elevation + 0.2 * sampler.draw_noise(size, 5, 12), 0, 1
    )
    image = np.array([0.25, 0.5, 1], np.float32) * (1 - haze[..., None]) + haze[..., None]
    horizon = round(side * sampler.uniform(0.45, 0.7))
    for _ in range(sampler.choice([0, 0, 1, 3, 8])):
        left, top = sampler.randrange(side), sampler.randrange(horizon)
        facade = image[top:horizon, left : left + sampler.randint(20, 120)]
        facade[:] = sampler.draw_color(0.5, 0.5)
        rows, columns = np.indices(facade.shape[:2])
        facade[(rows % sampler.randint(4, 25) < 3) & (columns % sampler.randint(6, 25) < 8)] *= 0.4
    image[horizon:] = sampler.choice([sampler.draw_leaf_color() * 2, sampler.draw_color(0.3, 0.5)])
    for _ in range(sampler.randint(0, 3)):
        crowns = sum(
            sampler.draw_noise(size, count, count) * weight
            for count, weight in [(6, 1), (20, 0.5), (80, 0.5)]
        )
        is_foliage = crowns + sampler.uniform(-1, 1.5) > 5 * np.abs(
            elevation - sampler.uniform(0.35, 0.7)
        )
        leaves = np.exp(
            0.5 * sampler.draw_noise(size, 110, 110) + 0.5 * sampler.draw_noise(size, 22, 22)
        )
        image[is_foliage] = leaves[is_foliage, None] * sampler.draw_leaf_color() * 1.5
    for _ in range(sampler.choice([0, 0, 2, 10])):
        x = sampler.randrange(side)
        tip = (x + sampler.randint(-50, 50), sampler.randrange(horizon))
        cv2.line(image, (x, horizon + 10), tip, (0.06, 0.05, 0.04), sampler.randint(1, 3))
    return np.asarray(np.sqrt(np.clip(image, 0, 1)) * 255, np.uint8)

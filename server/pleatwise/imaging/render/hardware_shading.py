"""Lights hardware by reflecting a simple room in it: a light ceiling, a dark floor, two lights."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.render.curves import compute_bell, smooth_step
from pleatwise.imaging.render.lighting import WallLight
from pleatwise.imaging.render.mesh import compute_dot_products, normalize_vectors
from pleatwise.imaging.style import HardwareFinish


@dataclass(frozen=True)
class Finish:
    """Linear RGB reflectances. `grain` is the contrast of streaks along the rod."""

    diffuse: tuple[float, float, float]
    specular: tuple[float, float, float]
    grain: float = 0.0


MAX_REFLECTION = 1.9
FINISHES = {
    HardwareFinish.BLACK: Finish((0.008, 0.008, 0.009), (0.035, 0.035, 0.037)),
    HardwareFinish.BRASS: Finish((0.05, 0.03, 0.008), (0.56, 0.37, 0.13)),
    HardwareFinish.NICKEL: Finish((0.12, 0.118, 0.112), (0.4, 0.39, 0.365)),
    HardwareFinish.WOOD: Finish((0.17, 0.075, 0.03), (0.025, 0.025, 0.025), grain=0.25),
}


def shade_hardware(
    positions: FloatArray,
    normals: FloatArray,
    hardware_finish: HardwareFinish,
    light: WallLight,
    camera: FloatArray,
) -> FloatArray:
    """Return the RGB colors of vertices that are given in the shape (3, count)."""
    finish = FINISHES[hardware_finish]
    views = normalize_vectors(camera[:, None] - positions)
    reflections = 2 * compute_dot_products(normals, views) * normals - views
    key_direction = light.get_key_direction()

    environment = 0.14 + 0.7 * smooth_step(-0.25, 0.6, reflections[1])
    environment *= 0.55 + 0.45 * smooth_step(-0.8, 0.2, reflections[2])
    environment += 2.2 * np.exp(9 * (key_direction @ reflections - 1))
    # Brushed along its length, a rod draws every light out into a line.
    environment += (
        1.3 * compute_bell(reflections[1], 0.5, 0.25) * smooth_step(-0.2, 0.5, reflections[2])
    )
    environment += 0.3 * min(light.daylight.level, 1.0) * compute_bell(reflections[1], -1, 0.2)

    environment = MAX_REFLECTION * np.tanh(environment / MAX_REFLECTION)

    irradiance = 0.5 + 0.15 * normals[1] + 0.5 * np.maximum(key_direction @ normals, 0)
    streaks = np.sin(9 * normals[1] + 2 * np.sin(7 * positions[0]) + np.sin(23 * positions[0]))
    colors = np.outer(finish.diffuse, irradiance * (1 + finish.grain * streaks))
    colors += np.outer(finish.specular, environment)
    illumination = light.illumination.mean(axis=(0, 1))[:, None]
    return np.asarray(colors * illumination + light.response.black_level, np.float32)

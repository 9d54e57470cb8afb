"""Small-scale detail that tells sewn fabric from a smooth surface. Lengths are meters."""

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Material, Opacity, Sheen
from pleatwise.imaging.render.curves import create_noise

SIDE_HEM_WIDTH = 0.038
# Silk is crisp and creases; velvet is heavy and hangs smooth.
WRINKLE_SCALES = {Sheen.MATTE: 1.0, Sheen.SILK: 1.25, Sheen.VELVET: 0.6}
SHEER_WRINKLE_SCALE = 0.5


def get_wrinkle_scale(material: Material) -> float:
    if material.opacity is Opacity.SHEER:
        return SHEER_WRINKLE_SCALE
    return WRINKLE_SCALES[material.sheen]


def create_wrinkles(
    rng: np.random.Generator, down: FloatArray, across: FloatArray, seam_weight: FloatArray
) -> FloatArray:
    """Return displacements along the normal: soft dents, patches of creases and seam puckers."""
    dents = create_noise(rng, down / 0.13, across / 0.06)
    patches = np.maximum(create_noise(rng, down / 0.25, across / 0.2), 0)
    creases = np.abs(create_noise(rng, down / 0.045, across / 0.07))
    puckers = create_noise(rng, down / 0.022, across / 0.018)
    return 0.0008 * dents - 0.00055 * patches * creases + 0.0005 * seam_weight * puckers

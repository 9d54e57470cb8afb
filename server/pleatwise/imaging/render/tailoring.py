"""What all cloth of one preview shares, and the fine detail of sewn fabric. Lengths are meters."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.generator import Variant
from pleatwise.imaging.material import Opacity, Sheen
from pleatwise.imaging.render.curves import create_noise
from pleatwise.imaging.style import Style

SIDE_HEM_WIDTH = 0.038
PUCKER_WIDTH = 0.025
# Silk is crisp and creases; velvet is heavy and hangs smooth.
WRINKLE_SCALES = {Sheen.MATTE: 1.2, Sheen.SILK: 0.9, Sheen.VELVET: 0.7}
SHEER_WRINKLE_SCALE = 0.5


@dataclass(frozen=True)
class Tailoring:
    """`coarseness` multiplies the distance between vertices. `rng` draws the folds."""

    style: Style
    variant: Variant
    coarseness: float
    rng: np.random.Generator

    @property
    def is_sheer(self) -> bool:
        return self.variant.material.opacity is Opacity.SHEER

    def create_wrinkles(
        self, down: FloatArray, across: FloatArray, seam_weight: FloatArray
    ) -> FloatArray:
        """Return displacements along the normal: dents, patches of creases and seam puckers."""
        dents = create_noise(self.rng, down / 0.15, across / 0.06)
        patches = np.maximum(create_noise(self.rng, down / 0.25, across / 0.2), 0)
        creases = np.abs(create_noise(self.rng, down / 0.045, across / 0.07))
        puckers = create_noise(self.rng, down / 0.022, across / 0.018)
        scale = (
            SHEER_WRINKLE_SCALE if self.is_sheer else WRINKLE_SCALES[self.variant.material.sheen]
        )
        wrinkles = 0.001 * dents - 0.00055 * patches * creases + 0.0005 * seam_weight * puckers
        return np.asarray(scale * wrinkles, np.float32)

"""The physical size and working resolution of one texture."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray

SUPERSAMPLING = 2


@dataclass(frozen=True)
class Tile:
    """`output_long_side` is in texels; generators work at SUPERSAMPLING times that."""

    width_m: float
    height_m: float
    output_long_side: int

    @property
    def output_size(self) -> tuple[int, int]:
        """(width, height), in whole WebP macroblocks."""
        blocks_per_m = self.output_long_side / 16 / max(self.width_m, self.height_m)
        return 16 * round(self.width_m * blocks_per_m), 16 * round(self.height_m * blocks_per_m)

    @property
    def shape(self) -> tuple[int, int]:
        width, height = self.output_size
        return height * SUPERSAMPLING, width * SUPERSAMPLING

    @property
    def pixels_per_mm(self) -> float:
        return self.shape[1] / self.width_m / 1000

    def get_coordinates(self) -> tuple[FloatArray, FloatArray]:
        """Return the x and y of every pixel center, as fractions of the tile."""
        rows, columns = np.indices(self.shape, dtype=np.float32)
        return (columns + 0.5) / self.shape[1], (rows + 0.5) / self.shape[0]

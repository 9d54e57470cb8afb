"""Cloth structures: interlaced yarns, cut pile and loops, without color."""

from dataclasses import dataclass
from typing import Protocol

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray
from studio.fabrics.noise import displace_image, generate_noise, standardize
from studio.fabrics.tile import Tile

Draft = tuple[tuple[int, ...], ...]
"""A weaving draft: 1 where the warp yarn (column) passes over the weft yarn (row)."""

PLAIN: Draft = ((1, 0), (0, 1))
BASKET: Draft = ((1, 1, 0, 0), (1, 1, 0, 0), (0, 0, 1, 1), (0, 0, 1, 1))
TWILL: Draft = ((1, 1, 0, 0), (0, 1, 1, 0), (0, 0, 1, 1), (1, 0, 0, 1))
HERRINGBONE: Draft = tuple(row * 3 + tuple(1 - bit for bit in row[::-1]) * 3 for row in TWILL)


@dataclass(frozen=True, eq=False)
class Surface:
    """`tone` is log lightness around 0; `warp_share` is 1 where the warp yarn is on top."""

    tone: FloatArray
    warp_share: FloatArray


class Structure(Protocol):
    def generate_surface(self, tile: Tile, rng: np.random.Generator) -> Surface: ...


@dataclass(frozen=True)
class Yarn:
    """Amplitudes in log lightness: long `streak`s, sparse thick `slub`s and short `fleck`s."""

    streak: float = 0.03
    slub: float = 0.0
    fleck: float = 0.02
    slub_length_mm: float = 7.0
    lightness: float = 0.0

    def generate_tones(
        self, rng: np.random.Generator, yarn_count: int, length_px: int, pixels_per_mm: float
    ) -> FloatArray:
        """Return the tone along each yarn, with shape (yarn_count, length_px)."""
        shape = (yarn_count, length_px)
        streaks = generate_noise(rng, shape, 11 * pixels_per_mm, 0)
        slubs = generate_noise(rng, shape, self.slub_length_mm * pixels_per_mm, 0)
        flecks = generate_noise(rng, shape, 1.1 * pixels_per_mm, 0)
        tones = self.streak * streaks + self.fleck * flecks
        tones += self.slub * np.clip(slubs - 1.2, 0, 1)
        # Removing the mean of each group of neighbors prevents bands that would reveal the repeat.
        neighbor_mean = np.mean([np.roll(tones, shift, axis=0) for shift in range(-5, 6)], axis=0)
        return np.asarray(tones - neighbor_mean + self.lightness, dtype=np.float32)


@dataclass(frozen=True)
class Woven:
    """Yarns `pitch_mm` apart. `relief` darkens their edges, and `fuzz` is a brushed surface."""

    draft: Draft
    pitch_mm: float
    warp: Yarn
    weft: Yarn
    relief: float = 0.15
    waviness_mm: float = 0.15
    fuzz: float = 0.0

    def generate_surface(self, tile: Tile, rng: np.random.Generator) -> Surface:
        draft = np.array(self.draft, dtype=np.float32)
        height, width = tile.shape
        scale = tile.pixels_per_mm
        # Yarns finer than 2.5 output texels would alias into moiré.
        pitch_px = max(self.pitch_mm * scale, 5)
        weft_count = draft.shape[0] * round(height / pitch_px / draft.shape[0])
        warp_count = draft.shape[1] * round(width / pitch_px / draft.shape[1])
        warp_index, warp_phase = np.divmod((np.arange(width) + 0.5) * warp_count / width, 1)
        weft_index, weft_phase = np.divmod((np.arange(height) + 0.5) * weft_count / height, 1)
        warp_index, weft_index = warp_index.astype(int), weft_index.astype(int)

        warp_tone = self.warp.generate_tones(rng, warp_count, height, scale)[warp_index].T
        weft_tone = self.weft.generate_tones(rng, weft_count, width, scale)[weft_index]
        warp_profile = np.sin(np.pi * warp_phase, dtype=np.float32)[None, :]
        weft_profile = np.sin(np.pi * weft_phase, dtype=np.float32)[:, None]
        warp_on_top = draft[np.ix_(weft_index % draft.shape[0], warp_index % draft.shape[1])]
        warp_height = warp_profile * (0.45 + 0.55 * warp_on_top)
        weft_height = weft_profile * (1 - 0.55 * warp_on_top)
        warp_share = np.clip(0.5 + 3 * (warp_height - weft_height), 0, 1)

        tone = warp_share * warp_tone + (1 - warp_share) * weft_tone
        tone += 2 * self.relief * np.maximum(warp_height, weft_height)
        offset_x, offset_y = (
            self.waviness_mm * scale * generate_noise(rng, tile.shape, 4 * scale, 4 * scale)
            for _ in range(2)
        )
        tone = displace_image(tone, offset_x, offset_y)
        if self.fuzz:
            tone += self.fuzz * generate_noise(rng, tile.shape, 0.35 * scale, 0.45 * scale)
        return Surface(tone - tone.mean(), displace_image(warp_share, offset_x, offset_y))


@dataclass(frozen=True)
class Pile:
    """A cut or brushed face: fine `grain`, cloudy `mottle`, and ribs `wale_mm` apart if set."""

    grain: float
    mottle: float
    wale_mm: float | None = None

    def generate_surface(self, tile: Tile, rng: np.random.Generator) -> Surface:
        scale = tile.pixels_per_mm
        tone = self.grain * generate_noise(rng, tile.shape, 0.28 * scale, 0.45 * scale)
        for sigma_mm in (0.9, 2.6):
            sigma = sigma_mm * scale
            tone += self.mottle * generate_noise(rng, tile.shape, sigma, 1.9 * sigma, 36 * scale)
        if self.wale_mm is not None:
            x, _ = tile.get_coordinates()
            wale_count = round(tile.width_m * 1000 / self.wale_mm)
            tone += 0.75 * np.sqrt(np.abs(np.sin(np.pi * wale_count * x)))
        return Surface(tone - tone.mean(), np.full(tile.shape, 0.5, dtype=np.float32))


@dataclass(frozen=True)
class Loops:
    """Overlapping curls of yarn on a jittered grid, as in bouclé."""

    radius_mm: float
    contrast: float

    def generate_surface(self, tile: Tile, rng: np.random.Generator) -> Surface:
        height, width = tile.shape
        radius = self.radius_mm * tile.pixels_per_mm
        margin = round(4 * radius)
        canvas = np.full((height + 2 * margin, width + 2 * margin), 70, dtype=np.uint8)
        spacing = 1.5 * radius
        centers = np.mgrid[0:width:spacing, 0:height:spacing].reshape(2, -1).T
        centers = (centers + rng.normal(0, 0.4 * radius, centers.shape)) % (width, height)
        thickness = round(0.7 * radius)
        for x, y in rng.permutation(centers):
            axes = tuple(round(radius * factor) for factor in rng.uniform((0.8, 0.5), (1.35, 1)))
            angle, arc, level = rng.uniform((0, 150, 185), (360, 320, 235))
            strokes = ((level * 0.5, thickness + 4), (level, thickness))
            for copy_x in (x - width, x, x + width):
                for copy_y in (y - height, y, y + height):
                    if -margin < copy_x < width + margin and -margin < copy_y < height + margin:
                        center = (round(copy_x) + margin, round(copy_y) + margin)
                        for value, stroke in strokes:
                            cv2.ellipse(canvas, center, axes, angle, 0, arc, (value,), stroke)
        blurred = cv2.GaussianBlur(canvas, (0, 0), 0.14 * radius)
        tone = standardize(blurred[margin:-margin, margin:-margin].astype(np.float32))
        return Surface(self.contrast * tone, np.full(tile.shape, 0.5, dtype=np.float32))

"""Random surface materials and their textures."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.paint.tensors import WallFinish
from training.sampler import Sampler

TEXTURE_SIZE = 128
TEXTURE_SHAPE = (TEXTURE_SIZE, TEXTURE_SIZE)
WALL_FINISH_WEIGHTS = {"paint": 26, "boards": 2, "cladding": 7}
CLADDING_WEIGHTS = {"brick": 1, "tile": 1, "paneling": 3, "planks": 1, "paper": 2}


@dataclass(eq=False)
class SurfaceMaterial:
    """The albedo runs from `dark_color` to `color` with the texture's value.

    `translucency` is the share of daylight that a backlit surface scatters into the room, and
    `transparency` the share of the view that passes it head-on; `emission` is lamplight.
    """

    color: FloatArray
    texture: RgbImage | None = None
    dark_color: FloatArray = field(default_factory=lambda: np.zeros(3, np.float32))
    tile_size: tuple[float, float] = (1.0, 1.0)
    gloss: float = 0.0
    translucency: float = 0.0
    transparency: float = 0.0
    emission: float = 0.0
    is_mirror: bool = False
    finish: WallFinish = WallFinish.NONE


class MaterialFactory:
    def __init__(self, sampler: Sampler, photos: Sequence[RgbImage]) -> None:
        self.sampler = sampler
        self.photos = photos

    def create_paint(self, color: FloatArray, gloss: float = 0.0) -> SurfaceMaterial:
        texture = _create_texture(0.9 + 0.006 * self.sampler.draw_noise(TEXTURE_SHAPE, 20, 20))
        return SurfaceMaterial(color * 1.15, texture, tile_size=(2, 2), gloss=gloss)

    def create_wood(self) -> SurfaceMaterial:
        grain = self.sampler.draw_noise(TEXTURE_SHAPE, *self.sampler.sample([3, 50], 2))
        texture = _create_texture(0.8 + grain * self.sampler.uniform(0.02, 0.1))
        return SurfaceMaterial(self.sampler.draw_wood_color() * 1.3, texture, gloss=0.3)

    def create_tiling(
        self, color: FloatArray, cell_width: float, cell_height: float, variation: float
    ) -> SurfaceMaterial:
        """Return planks, bricks or tiles of `cell_width` by `cell_height` meters."""
        sampler, cell_count = self.sampler, 8
        cell_size = TEXTURE_SIZE // cell_count
        shades = 0.8 + variation * sampler.arrays.uniform(-1, 1, (cell_count, cell_count))
        values = np.kron(shades, np.ones((cell_size, cell_size)))
        values += sampler.draw_noise(TEXTURE_SHAPE, 30, 90) * variation * 0.4
        values[::cell_size] = values[:, ::cell_size] = sampler.uniform(0.5, 0.95)
        if cell_width != cell_height:
            for row in np.split(values, cell_count):
                row[:] = np.roll(row, sampler.randrange(cell_size), axis=1)
        tile_size = (cell_width * cell_count, cell_height * cell_count)
        gloss = sampler.uniform(0, 1)
        return SurfaceMaterial(
            color * 1.3, _create_texture(values), tile_size=tile_size, gloss=gloss
        )

    def create_painted_boards(self, color: FloatArray) -> SurfaceMaterial:
        width, height = self.sampler.choice([(0.1, 3), (0.2, 3), (3, 0.16), (0.22, 0.075)])
        return self.create_tiling(color * 0.95, width, height, 0.008)

    def create_paneling(self) -> SurfaceMaterial:
        """Return vertical boards, whose grain and grooves resemble the folds of a curtain."""
        sampler, board_count = self.sampler, 8
        board_size = TEXTURE_SIZE // board_count
        shades = sampler.arrays.uniform(-1, 1, board_count) * sampler.uniform(0, 0.15)
        grain = sampler.draw_noise(TEXTURE_SHAPE, sampler.randint(20, 90), sampler.randint(2, 8))
        knots = sampler.draw_noise(TEXTURE_SHAPE, 50, 60) > sampler.uniform(2.2, 3.5)
        values = 0.8 + np.repeat(shades, board_size) + grain * sampler.uniform(0.01, 0.08)
        values -= 0.3 * knots
        values[:, ::board_size] *= sampler.uniform(0.45, 0.9)
        return SurfaceMaterial(
            sampler.draw_wood_color() * 1.3,
            _create_texture(values),
            tile_size=(board_count * sampler.uniform(0.07, 0.25), 2.5),
            gloss=sampler.uniform(0, 1),
        )

    def create_print(self) -> SurfaceMaterial:
        sampler = self.sampler
        wave = np.sin(np.linspace(0, 8 * np.pi, TEXTURE_SIZE)) > sampler.uniform(-0.6, 0.6)
        noise = sampler.draw_noise(TEXTURE_SHAPE, 18, 18)
        patterns = [wave + 0 * noise, wave[:, None] + 0 * noise, wave / 2 + wave[:, None] / 2]
        texture = _create_texture(sampler.choice([*patterns, noise + 0.7, np.abs(noise) * 2]))
        if sampler.draw_boolean(0.35):
            texture = sampler.choice(self.photos)
        size = sampler.uniform(0.2, 0.8)
        return SurfaceMaterial(
            sampler.draw_color(0.5, 0.5), texture, sampler.draw_color(0.9), (size, size)
        )

    def create_fabric(self) -> SurfaceMaterial:
        sampler = self.sampler
        if sampler.draw_boolean(0.3):
            return self.create_print()
        color = sampler.draw_white() if sampler.draw_boolean(0.3) else sampler.draw_color(0.8)
        creases = np.abs(sampler.draw_noise(TEXTURE_SHAPE, *sampler.choices(range(5, 30), k=2)))
        texture = _create_texture(0.95 - sampler.uniform(0, 0.25) * np.exp(-3 * creases))
        return SurfaceMaterial(color, texture)

    def create_picture(self, width: float, height: float) -> SurfaceMaterial:
        sampler = self.sampler
        texture = sampler.choice(self.photos)
        if sampler.draw_boolean(0.25):
            texture = _create_texture(0.7 + sampler.draw_noise(TEXTURE_SHAPE, 6, 6) / 2)
        dark_color = sampler.draw_color() * sampler.choice([0, 0.3, 1])
        return SurfaceMaterial(sampler.draw_white(), texture, dark_color, (width, height))

    def create_finish(self, white_probability: float = 0.35) -> SurfaceMaterial:
        """Return the painted or wooden surface of trim or case furniture."""
        sampler = self.sampler
        if sampler.draw_boolean(white_probability):
            return SurfaceMaterial(sampler.draw_white(), gloss=0.2)
        if sampler.draw_boolean(0.55):
            return self.create_wood()
        return SurfaceMaterial(sampler.choice([sampler.draw_black, sampler.draw_color])())

    def create_wall_finish(self) -> SurfaceMaterial:
        sampler = self.sampler
        color = sampler.draw_white() if sampler.draw_boolean(0.4) else sampler.draw_color(0.7, 0.3)
        kind = sampler.choices(list(WALL_FINISH_WEIGHTS), list(WALL_FINISH_WEIGHTS.values()))[0]
        if kind == "cladding":
            return self.create_cladding()
        if kind == "boards":
            return replace(self.create_painted_boards(color), finish=WallFinish.PAINT)
        return replace(
            self.create_paint(color, sampler.choice([0, 0, 0.4])), finish=WallFinish.PAINT
        )

    def create_cladding(self, kind: str | None = None) -> SurfaceMaterial:
        """`kind` is a key of `CLADDING_WEIGHTS`, or None for a random one."""
        sampler = self.sampler
        match kind or sampler.choices(list(CLADDING_WEIGHTS), list(CLADDING_WEIGHTS.values()))[0]:
            case "brick":
                material = self.create_tiling(sampler.draw_wood_color(), 0.22, 0.075, 0.18)
            case "tile":
                color, size = sampler.draw_color(0.5, 0.5), sampler.uniform(0.08, 0.25)
                material = self.create_tiling(color, size, size / sampler.choice([1, 2]), 0.06)
            case "paneling":
                material = self.create_paneling()
            case "planks":
                width, height = sampler.sample([0.15, 0.9], 2)
                material = self.create_tiling(sampler.draw_wood_color(), width, height, 0.08)
            case _:
                material = self.create_print()
        return replace(material, finish=WallFinish.CLADDING)

    def create_floor_finish(self) -> SurfaceMaterial:
        sampler = self.sampler
        if sampler.draw_boolean(0.5):
            width, height = sampler.sample([sampler.uniform(0.07, 0.2), 1.0], 2)
            return self.create_tiling(
                sampler.draw_wood_color(), width, height, sampler.uniform(0.02, 0.14)
            )
        color = sampler.draw_color(0.4, 0.3)
        if sampler.draw_boolean(0.35):
            size = sampler.uniform(0.25, 0.6)
            return self.create_tiling(color, size, size, sampler.uniform(0.01, 0.1))
        pile = (
            sampler.draw_noise(TEXTURE_SHAPE, 90, 90) + sampler.draw_noise(TEXTURE_SHAPE, 9, 9) / 2
        )
        return SurfaceMaterial(color, _create_texture(0.88 + pile * sampler.uniform(0.01, 0.06)))


def _create_texture(values: FloatArray) -> RgbImage:
    gray = (np.clip(values, 0, 1) * 255).astype(np.uint8)
    return np.asarray(cv2.cvtColor(gray, cv2.COLOR_GRAY2RGB), np.uint8)

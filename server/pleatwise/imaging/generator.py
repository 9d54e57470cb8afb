"""The interface between the server and the code that produces images."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.material import Material
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.style import OpeningState, Style


class NoWindowError(Exception):
    """The scene has no window to hang a treatment on."""


@dataclass(frozen=True)
class Variant:
    """One preview image. `seed` determines the folds."""

    material: Material
    opening_state: OpeningState
    seed: int


class ImageGenerator(Protocol):
    def analyze_scene(self, photo: RgbImage) -> Scene:
        """Return the scene in `photo`; its `windows` is empty if none is detected."""

    def render_previews(
        self, photo: RgbImage, scene: Scene, style: Style, variants: Sequence[Variant]
    ) -> list[RgbImage]:
        """Return one image of the size of `photo` per variant, or raise `NoWindowError`."""

    def repaint_walls(self, photo: RgbImage, scene: Scene, paint: RgbImage) -> RgbImage | None:
        """Return `photo` with walls of the sRGB color `paint`; None if it shows hardly any."""

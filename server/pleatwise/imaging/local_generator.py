"""The real `ImageGenerator`: the two models and the cloth renderer, on this process's CPU."""

from collections.abc import Sequence
from functools import cached_property

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.generator import Variant
from pleatwise.imaging.paint.network import WallNetwork
from pleatwise.imaging.paint.repainting import repaint_walls
from pleatwise.imaging.render.preview import render_previews
from pleatwise.imaging.scene.analysis import analyze_scene
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.scene.network import SceneNetwork
from pleatwise.imaging.style import Style


class LocalImageGenerator:
    """An instance holds the loaded models, so a process keeps one."""

    def __init__(self) -> None:
        self._scene_network = SceneNetwork()

    @cached_property
    def _wall_network(self) -> WallNetwork:
        """Only room concepts need it."""
        return WallNetwork()

    def analyze_scene(self, photo: RgbImage) -> Scene:
        return analyze_scene(photo, self._scene_network)

    def render_previews(
        self, photo: RgbImage, scene: Scene, style: Style, variants: Sequence[Variant]
    ) -> list[RgbImage]:
        return render_previews(photo, scene, style, variants)

    def repaint_walls(self, photo: RgbImage, scene: Scene, paint: RgbImage) -> RgbImage | None:
        return repaint_walls(photo, scene, paint, self._wall_network)

"""An `ImageGenerator` that needs no model, for development and tests."""

import time
from collections.abc import Sequence
from dataclasses import replace
from enum import StrEnum

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.generator import NoWindowError, Variant
from pleatwise.imaging.scene.description import Quad, Scene, Window, create_plain_scene
from pleatwise.imaging.style import OpeningState, Style

WINDOW_CORNERS: Quad = ((0.3, 0.2), (0.7, 0.2), (0.7, 0.7), (0.3, 0.7))

_PANEL_WIDTHS = {
    OpeningState.OPEN: 0.1,
    OpeningState.HALF_OPEN: 0.18,
    OpeningState.CLOSED: 0.25,
    OpeningState.TIED_BACK: 0.06,
}


class FakeMode(StrEnum):
    SUCCESS = "success"
    ERROR = "error"
    NO_WINDOW = "no_window"
    LOW_CONFIDENCE = "low_confidence"
    HANG = "hang"


class FakeImageGenerator:
    """In `HANG` mode, a render sleeps for `hang_seconds` and then succeeds."""

    def __init__(self, mode: FakeMode = FakeMode.SUCCESS, hang_seconds: float = 130) -> None:
        self.mode = mode
        self.hang_seconds = hang_seconds

    def analyze_scene(self, photo: RgbImage) -> Scene:
        quads = [] if self.mode is FakeMode.NO_WINDOW else [WINDOW_CORNERS]
        scene = create_plain_scene(photo.shape[1], photo.shape[0], quads)
        if self.mode is FakeMode.LOW_CONFIDENCE:
            return replace(scene, windows=(Window(WINDOW_CORNERS, confidence=0.1),))
        return scene

    def render_previews(
        self, photo: RgbImage, scene: Scene, style: Style, variants: Sequence[Variant]
    ) -> list[RgbImage]:
        if self.mode is FakeMode.ERROR:
            raise RuntimeError("The fake generator is in mode=error")
        if self.mode is FakeMode.HANG:
            time.sleep(self.hang_seconds)
        is_marked_by_user = any(window.corners != WINDOW_CORNERS for window in scene.windows)
        if not scene.windows or (self.mode is FakeMode.NO_WINDOW and not is_marked_by_user):
            raise NoWindowError
        return [_paint_panels(photo, variant) for variant in variants]

    def repaint_walls(self, photo: RgbImage, scene: Scene, paint: RgbImage) -> RgbImage | None:
        """Tints the whole photo."""
        return photo // 2 + paint // 2


def _paint_panels(photo: RgbImage, variant: Variant) -> RgbImage:
    """Return `photo` with two flat panels in the fabric's mean color."""
    height, width = photo.shape[:2]
    rows = slice(round(0.15 * height), round(0.9 * height))
    margin, panel_width = round(0.25 * width), round(_PANEL_WIDTHS[variant.opening_state] * width)
    color = variant.material.texture[::8, ::8].mean(axis=(0, 1))
    image = photo.copy()
    image[rows, margin : margin + panel_width] = color
    image[rows, width - margin - panel_width : width - margin] = color
    return image

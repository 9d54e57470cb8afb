"""A reduced photo with its surface classes and its light, without the view outside."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray, RgbImage, Selection
from pleatwise.imaging.color import compute_luminance, decode_srgb
from pleatwise.imaging.render.camera_response import WHITE_PERCENTILE, estimate_tint
from pleatwise.imaging.scene.description import Scene, SurfaceClass
from pleatwise.imaging.scene.resizing import resize_image, scale_size

LIGHT_ROW_COUNT = 64
MIN_LIGHT_SAMPLE_COUNT = 30
MAX_CAST = 1.3
WHITE_ALBEDO = 0.82
EXPOSURE_RANGE = (0.42, 1.0)


@dataclass(frozen=True, eq=False)
class Interior:
    """`colors` is linear RGB. `classes` has its size, and is WINDOW inside every window's outline.

    `window_area` is the inside of those outlines, with what stands in front of them.
    `fixtures` is the probability that a wall pixel is trim, a door or a picture.
    `light` is the linear RGB value that a perfectly white surface would have in the photo.
    """

    colors: FloatArray
    classes: NDArray[np.uint8]
    window_area: Selection
    fixtures: FloatArray
    light: FloatArray

    @property
    def is_fixture(self) -> Selection:
        return self.fixtures > 0.5

    def select(self, *surfaces: SurfaceClass) -> Selection:
        return np.isin(self.classes, surfaces)


def measure_interior(photo: RgbImage, scene: Scene, long_side: int) -> Interior:
    """`photo` may be a thumbnail of the scene's photo."""
    size = scale_size(photo, long_side)
    image = resize_image(photo, size)
    classes = np.asarray(
        cv2.resize(scene.class_map, size, interpolation=cv2.INTER_NEAREST_EXACT), np.uint8
    )
    window_mask = np.zeros_like(classes)
    for window in scene.windows:
        corners = np.rint(np.array(window.corners) * size).astype(np.int32)
        cv2.fillPoly(window_mask, [corners], (1,))
    window_area = window_mask > 0
    classes[window_area] = SurfaceClass.WINDOW
    classes[cv2.resize(scene.foreground, size) > 127] = SurfaceClass.FOREGROUND
    colors = decode_srgb(image)
    fixtures = cv2.resize(scene.fixture_map, size).astype(np.float32) / 255
    return Interior(colors, classes, window_area, fixtures, _estimate_light(colors, classes))


def erode_selection(selection: Selection, radius_px: int) -> Selection:
    kernel = cv2.getStructuringElement(cv2.MORPH_RECT, (2 * radius_px + 1,) * 2)
    return np.asarray(cv2.erode(selection.astype(np.uint8), kernel), bool)


def dilate_selection(selection: Selection, radius_px: int) -> Selection:
    return ~erode_selection(~selection, radius_px)


def sample_evenly(values: FloatArray, max_count: int) -> FloatArray:
    """Return at most `max_count` rows of `values`, at equal intervals."""
    return values[np.linspace(0, len(values) - 1, min(max_count, len(values))).astype(np.intp)]


def _estimate_light(colors: FloatArray, classes: NDArray[np.uint8]) -> FloatArray:
    """Take the weaker of the casts with and without the walls, so that beige paint stays beige."""
    stride = max(len(colors) // LIGHT_ROW_COUNT, 1)
    colors, classes = colors[::stride, ::stride], classes[::stride, ::stride]
    is_inside = classes != SurfaceClass.WINDOW
    inside, furnishings = colors[is_inside], colors[is_inside & (classes != SurfaceClass.WALL)]
    if len(inside) < MIN_LIGHT_SAMPLE_COUNT:
        return np.ones(3, np.float32)
    has_furnishings = len(furnishings) >= MIN_LIGHT_SAMPLE_COUNT
    other_tint = estimate_tint(furnishings) if has_furnishings else np.ones(3)
    tint = min(estimate_tint(inside), other_tint, key=np.ptp)
    # A stronger cast is more likely the color of the surfaces than that of the light.
    tint = tint ** (np.log(MAX_CAST) / max(np.ptp(np.log(tint)), np.log(MAX_CAST)))
    white_level = np.percentile(compute_luminance(inside), WHITE_PERCENTILE)
    exposure = np.clip(white_level / WHITE_ALBEDO, *EXPOSURE_RANGE)
    return np.asarray(tint / compute_luminance(tint) * exposure, np.float32)

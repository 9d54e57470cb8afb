"""Builds a `RoomProfile` from a photo and its scene."""

import cv2
import numpy as np

from pleatwise.advice.color import Color
from pleatwise.advice.room.colors import find_features
from pleatwise.advice.room.profile import UNDEREXPOSED_BRIGHTNESS, RoomProfile
from pleatwise.advice.room.window import measure_window
from pleatwise.imaging.arrays import FloatArray, RgbImage, Selection
from pleatwise.imaging.paint.interior import Interior, erode_selection, measure_interior
from pleatwise.imaging.scene.description import Scene, SurfaceClass

WORKING_LONG_SIDE = 256
FULL_WARMTH_CHROMA = 20
EDGE_CONTRAST = 5.0
FULL_BUSYNESS_EDGE_SHARE = 0.55


def analyze_room(photo: RgbImage, scene: Scene) -> RoomProfile:
    """`photo` may be a thumbnail of the scene's photo."""
    interior = measure_interior(photo, scene, WORKING_LONG_SIDE)
    lab = _convert_to_lab(interior.colors / interior.light)
    is_inside = _select_inside(interior)
    warmth = Color.from_lab(lab[is_inside].mean(axis=0)).warmth / FULL_WARMTH_CHROMA
    brightness = float(_convert_to_lab(interior.colors)[is_inside, 0].mean() / 100)
    return RoomProfile(
        features=find_features(interior, lab, brightness < UNDEREXPOSED_BRIGHTNESS),
        brightness=brightness,
        warmth=float(np.clip(warmth, -1, 1)),
        busyness=_measure_busyness(lab, is_inside),
        window=measure_window(scene),
    )


def _convert_to_lab(linear: FloatArray) -> FloatArray:
    # Dividing by the peak keeps the hue of a color that the correction pushed past white.
    peaks = np.maximum(np.maximum(linear[..., 0], linear[..., 1]), linear[..., 2]).clip(min=1)
    return np.asarray(cv2.cvtColor(linear / peaks[..., None], cv2.COLOR_LRGB2Lab), np.float32)


def _select_inside(interior: Interior) -> Selection:
    """Return everything but the windows, or the whole photo if it shows nothing else."""
    is_inside = erode_selection(interior.classes != SurfaceClass.WINDOW, 2)
    return is_inside if is_inside.any() else ~is_inside


def _measure_busyness(lab: FloatArray, is_inside: Selection) -> float:
    slopes = [cv2.Sobel(lab, cv2.CV_32F, *order, scale=1 / 8) for order in ((1, 0), (0, 1))]
    contrast = np.sqrt(np.einsum("ijk->ij", slopes[0] ** 2 + slopes[1] ** 2))
    return min(float((contrast[is_inside] > EDGE_CONTRAST).mean()) / FULL_BUSYNESS_EDGE_SHARE, 1)

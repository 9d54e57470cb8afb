"""Applies the user's windows and brush strokes to a detected scene."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum

import cv2
import numpy as np

from pleatwise.imaging.arrays import Mask
from pleatwise.imaging.scene.description import CurtainMarks, Point, Scene, SurfaceClass, Window
from pleatwise.imaging.scene.planes import find_planes

FRACTION_BIT_COUNT = 4


class StrokeMode(StrEnum):
    """`keep` and `cover` correct the furniture; `remove` and `leave` correct the old curtains."""

    KEEP = "keep"
    COVER = "cover"
    REMOVE = "remove"
    LEAVE = "leave"


@dataclass(frozen=True)
class BrushStroke:
    """`radius` is a fraction of the photo's long side."""

    points: Sequence[Point]
    radius: float
    mode: StrokeMode


def replace_windows(scene: Scene, windows: tuple[Window, ...]) -> Scene:
    """Return `scene` with `windows`. An outline that fits no upright wall overrides `camera.up`."""
    scene = replace(scene, windows=windows)
    bounds = [window for plane in find_planes(scene) for window in plane.windows]
    if all(window.left < window.right and window.bottom < window.top for window in bounds):
        return scene
    return replace(scene, camera=replace(scene.camera, up=None))


def paint_strokes(scene: Scene, strokes: Sequence[BrushStroke]) -> Scene:
    foreground, covered = scene.foreground.copy(), np.zeros_like(scene.class_map)
    marks = CurtainMarks(np.zeros_like(foreground), np.zeros_like(foreground))
    for stroke in strokes:
        if stroke.mode in (StrokeMode.KEEP, StrokeMode.COVER):
            _draw_stroke(foreground, stroke, is_erasing=stroke.mode is StrokeMode.COVER)
            _draw_stroke(covered, stroke, is_erasing=stroke.mode is StrokeMode.KEEP)
        else:
            _draw_stroke(marks.protected, stroke, is_erasing=stroke.mode is StrokeMode.REMOVE)
        if stroke.mode is not StrokeMode.COVER:
            _draw_stroke(marks.removed, stroke, is_erasing=stroke.mode is not StrokeMode.REMOVE)
    # Floor below furniture hides a treatment too, so covered floor must lose its class.
    class_map = scene.class_map.copy()
    class_map[(covered > 0) & (class_map == SurfaceClass.FLOOR)] = SurfaceClass.FOREGROUND
    # An old curtain that was taken for furniture must not stay in front.
    foreground = np.minimum(foreground, ~marks.removed)
    return replace(scene, foreground=foreground, class_map=class_map, curtain_marks=marks)


def _draw_stroke(mask: Mask, stroke: BrushStroke, is_erasing: bool) -> None:
    height, width = mask.shape
    # OpenCV draws nothing for one point, and a disk for a segment of length 0.
    pixels = np.array([stroke.points[0], *stroke.points]) * (width, height) - 0.5
    line = np.rint(pixels * 2**FRACTION_BIT_COUNT).astype(np.int32)
    thickness = max(round(2 * stroke.radius * max(width, height)), 1)
    color = (0 if is_erasing else 255,)
    cv2.polylines(mask, [line], False, color, thickness, cv2.LINE_AA, FRACTION_BIT_COUNT)

"""The user's corrections to a detected scene.

Stored edits are read through these models, so a limit may be widened but never narrowed.
"""

from dataclasses import replace
from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from pleatwise.core.schemas import Schema
from pleatwise.imaging.scene.corrections import (
    BrushStroke,
    StrokeMode,
    paint_strokes,
    replace_windows,
)
from pleatwise.imaging.scene.description import Quad, Scene, Window

MAX_WINDOW_COUNT = 8
MIN_COORDINATE = -0.5
MAX_COORDINATE = 1.5
# Each corner spans a parallelogram with its two edges; this is a fraction of the photo's area.
MIN_CORNER_AREA = 0.0004
MAX_STROKE_COUNT = 300
MAX_STROKE_POINT_COUNT = 8000
MIN_STROKE_RADIUS = 0.001
MAX_STROKE_RADIUS = 0.1


class LengthUnit(StrEnum):
    INCH = "in"
    CENTIMETER = "cm"


METERS_PER_UNIT = {LengthUnit.INCH: 0.0254, LengthUnit.CENTIMETER: 0.01}
WIDTH_RANGES = {LengthUnit.INCH: (8, 400), LengthUnit.CENTIMETER: (20, 1000)}

Coordinate = Annotated[float, Field(ge=MIN_COORDINATE, le=MAX_COORDINATE)]
PhotoPoint = tuple[Coordinate, Coordinate]


def check_corners(corners: Quad) -> Quad:
    """Return `corners` if they outline an upright, convex window; else raise `ValueError`."""
    top_left, top_right, bottom_right, bottom_left = corners
    if not (
        top_left[0] < top_right[0]
        and bottom_left[0] < bottom_right[0]
        and top_left[1] < bottom_left[1]
        and top_right[1] < bottom_right[1]
    ):
        raise ValueError(
            "The corners cross, or are not ordered top-left, top-right, bottom-right, bottom-left"
        )
    for index in range(4):
        (x0, y0), (x1, y1), (x2, y2) = corners[index - 2], corners[index - 1], corners[index]
        if (x1 - x0) * (y2 - y1) - (y1 - y0) * (x2 - x1) < MIN_CORNER_AREA:
            raise ValueError("The outline is concave, degenerate or too small")
    return corners


Corners = Annotated[
    tuple[PhotoPoint, PhotoPoint, PhotoPoint, PhotoPoint], AfterValidator(check_corners)
]


class WindowWidth(Schema):
    """The real width with the casing: 8 to 400 in, or 20 to 1000 cm."""

    value: float
    unit: LengthUnit

    @model_validator(mode="after")
    def check_range(self) -> Self:
        minimum, maximum = WIDTH_RANGES[self.unit]
        if not minimum <= self.value <= maximum:
            raise ValueError(f"value must be between {minimum} and {maximum} for unit={self.unit}")
        return self

    @property
    def meters(self) -> float:
        return self.value * METERS_PER_UNIT[self.unit]


class WindowEdit(Schema):
    corners: Corners = Field(
        description="Top-left, top-right, bottom-right and bottom-left, around the casing."
    )
    is_enabled: bool = Field(default=True, description="A disabled window gets no treatment.")
    width: WindowWidth | None = None


class Stroke(Schema):
    """The path of a round brush."""

    mode: StrokeMode
    radius: float = Field(
        ge=MIN_STROKE_RADIUS, le=MAX_STROKE_RADIUS, description="A fraction of the long side."
    )
    # One request can hold a million invalid points, and an error for each takes over a gigabyte.
    points: list[PhotoPoint] = Field(
        min_length=1, max_length=MAX_STROKE_POINT_COUNT, fail_fast=True
    )


def check_point_count(strokes: list[Stroke]) -> list[Stroke]:
    point_count = sum(len(stroke.points) for stroke in strokes)
    if point_count > MAX_STROKE_POINT_COUNT:
        raise ValueError(
            f"The strokes have {point_count} points in total; the limit is {MAX_STROKE_POINT_COUNT}"
        )
    return strokes


Strokes = Annotated[
    list[Stroke], Field(max_length=MAX_STROKE_COUNT), AfterValidator(check_point_count)
]


class SceneEdits(Schema):
    """Points are [x, y] fractions of the photo's size. A null field keeps the detection."""

    windows: Annotated[list[WindowEdit], Field(max_length=MAX_WINDOW_COUNT)] | None = Field(
        default=None, description="Replaces all detected windows; the first enabled one is main."
    )
    floor_point: PhotoPoint | None = Field(
        default=None, description="Any point on the floor line of the main window's wall."
    )
    strokes: Strokes | None = Field(default=None, description="Painted in order.")

    def build_windows(self) -> tuple[Window, ...] | None:
        """Return the enabled windows, or None if the detected ones apply."""
        if self.windows is None:
            return None
        return tuple(
            Window(window.corners, width_m=window.width.meters if window.width else None)
            for window in self.windows
            if window.is_enabled
        )


def apply_edits(scene: Scene, edits: SceneEdits) -> Scene:
    scene = replace(scene, floor_point=edits.floor_point)
    if (windows := edits.build_windows()) is not None:
        scene = replace_windows(scene, windows)
    if edits.strokes:
        strokes = [BrushStroke(item.points, item.radius, item.mode) for item in edits.strokes]
        scene = paint_strokes(scene, strokes)
    return scene

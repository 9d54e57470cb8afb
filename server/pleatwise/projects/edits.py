"""The user's corrections to a detected scene."""

from dataclasses import replace
from typing import Annotated

from pydantic import AfterValidator, Field

from pleatwise.core.schemas import Schema
from pleatwise.imaging.scene.description import Quad, Scene, Window

MAX_WINDOW_COUNT = 8
MIN_COORDINATE = -0.5
MAX_COORDINATE = 1.5
# Each corner spans a parallelogram with its two edges; this is a fraction of the photo's area.
MIN_CORNER_AREA = 0.0004


def check_corners(corners: Quad) -> Quad:
    """Return `corners` if they outline an upright, convex window; else raise `ValueError`."""
    if not all(MIN_COORDINATE <= value <= MAX_COORDINATE for point in corners for value in point):
        raise ValueError(f"Coordinates must be between {MIN_COORDINATE} and {MAX_COORDINATE}")
    top_left, top_right, bottom_right, bottom_left = corners
    if not (
        top_left[0] < top_right[0]
        and bottom_left[0] < bottom_right[0]
        and top_left[1] < bottom_left[1]
        and top_right[1] < bottom_right[1]
    ):
        raise ValueError("The order must be top-left, top-right, bottom-right, bottom-left")
    for index in range(4):
        (x0, y0), (x1, y1), (x2, y2) = corners[index - 2], corners[index - 1], corners[index]
        if (x1 - x0) * (y2 - y1) - (y1 - y0) * (x2 - x1) < MIN_CORNER_AREA:
            raise ValueError("The outline is concave, degenerate or too small")
    return corners


Corners = Annotated[Quad, AfterValidator(check_corners)]


class WindowEdit(Schema):
    corners: Corners = Field(
        description="Top-left, top-right, bottom-right and bottom-left [x, y] around the casing, "
        "as fractions of the photo's width and height."
    )


class SceneEdits(Schema):
    """A field that is None leaves the detection in effect."""

    windows: Annotated[list[WindowEdit], Field(max_length=MAX_WINDOW_COUNT)] | None = None


def apply_edits(scene: Scene, edits: SceneEdits) -> Scene:
    if edits.windows is None:
        return scene
    return replace(scene, windows=tuple(Window(window.corners) for window in edits.windows))

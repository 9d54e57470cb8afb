from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from pleatwise.core.schemas import Schema
from pleatwise.core.text import normalize_line
from pleatwise.imaging.scene.description import Point, Quad
from pleatwise.imaging.style import (
    OPENING_STATES_BY_TREATMENT,
    Heading,
    Length,
    Mount,
    OpeningState,
    Style,
    Treatment,
)
from pleatwise.media.schemas import MediaKey
from pleatwise.projects.edits import SceneEdits
from pleatwise.projects.models import AnalysisStatus

MAX_NAME_LENGTH = 80

ProjectName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(normalize_line),
]


class ProjectCreate(Schema):
    photo_key: MediaKey
    name: ProjectName | None = None


class ProjectUpdate(SceneEdits):
    """An omitted field keeps its value, and null clears it."""

    name: ProjectName | None = None


class WindowResponse(Schema):
    corners: Quad
    confidence: float = Field(default=1.0, description="0 to 1; an edited window has 1.")


class ProjectResponse(Schema):
    id: UUID
    name: str | None
    photo_key: str
    thumbnail_key: str
    photo_width: int
    photo_height: int
    analysis_status: AnalysisStatus
    windows: list[WindowResponse] = Field(
        description="The windows that get a treatment, after the edits; the main one is first."
    )
    detected_windows: list[WindowResponse]
    is_confidence_low: bool = Field(
        description="The main window's detection is doubtful, and no edit has confirmed it."
    )
    edits: SceneEdits
    has_edits: bool
    created_at: datetime


class StyleChoices(Schema):
    """The choices that determine where a treatment hangs."""

    treatment: Treatment
    heading: Heading
    mount: Mount
    length: Length
    opening_state: OpeningState = OpeningState.OPEN

    @model_validator(mode="after")
    def check_style(self) -> Self:
        if self.opening_state not in OPENING_STATES_BY_TREATMENT[self.treatment]:
            raise ValueError(
                f"openingState={self.opening_state} is invalid for treatment={self.treatment}"
            )
        self.build_style()
        return self

    def build_style(self) -> Style:
        """Raises `ValueError` if the heading or the length does not fit."""
        return Style(self.treatment, self.heading, self.mount, self.length)


class PlacementRequest(StyleChoices):
    edits: SceneEdits | None = Field(
        default=None, description="Used in place of the project's edits, and not stored."
    )


class FloorLineResponse(Schema):
    """A segment below the main window, from left to right; it may lie outside the photo."""

    start: Point
    end: Point
    vanishing_point: tuple[float, float, float] = Field(
        description="The homogeneous [x, y, w] at which the wall's level lines meet."
    )


class PlacementResponse(Schema):
    """Each mask is the data URI of a PNG whose alpha channel spans the photo."""

    silhouette: str = Field(description="The part of the treatment that furniture leaves visible.")
    contour: str = Field(description="A thin line around the silhouette.")
    old_curtains: str | None = Field(description="What is repainted to remove curtains and rods.")
    foreground: str = Field(description="What stays in front of any treatment.")
    floor_line: FloorLineResponse | None

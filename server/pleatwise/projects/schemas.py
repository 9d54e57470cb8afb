from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from pleatwise.core.schemas import Schema
from pleatwise.core.text import normalize_line
from pleatwise.imaging.scene.description import Quad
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
        description="The edited windows if there are any, else the detected ones; main one first."
    )
    has_edits: bool
    created_at: datetime

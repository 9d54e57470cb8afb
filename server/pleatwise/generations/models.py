from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pleatwise.core.database import Model, OwnerId, Timestamp, UuidPrimaryKey
from pleatwise.imaging.style import HardwareFinish, Heading, Length, Mount, OpeningState, Treatment
from pleatwise.projects.models import Project


class GenerationKind(StrEnum):
    PREVIEW = "preview"
    CONCEPT = "concept"
    SCHEME = "scheme"
    RECOMMEND = "recommend"


class GenerationStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class GenerationStage(StrEnum):
    QUEUED = "queued"
    ANALYZING = "analyzing"
    RENDERING = "rendering"
    SAVING = "saving"


class FailureReason(StrEnum):
    NO_WINDOW = "no_window"
    NO_MATCHING_FABRICS = "no_matching_fabrics"
    TIMEOUT = "timeout"
    GENERATION_FAILED = "generation_failed"
    SERVICE_UNAVAILABLE = "service_unavailable"


class Generation(Model):
    """`finished_at` is None exactly while the status is queued or running.

    `edits` is the project's `SceneEdits` at the time of the request, and `outputs` holds one
    `GenerationOutput` per image once it has succeeded. `output_text` holds the JSON of the kind's
    model in `advice.results`.
    """

    __tablename__ = "generations"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "created_at", postgresql_where=text("finished_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    idempotency_key: Mapped[str | None]
    request_digest: Mapped[str | None]

    kind: Mapped[GenerationKind]
    fabric_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    treatment: Mapped[Treatment | None]
    heading: Mapped[Heading | None]
    mount: Mapped[Mount | None]
    length: Mapped[Length | None]
    opening_state: Mapped[OpeningState | None]
    hardware_finish: Mapped[HardwareFinish | None]
    direction: Mapped[str | None]
    variants: Mapped[int] = mapped_column(default=1)
    edits: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    cost: Mapped[int]

    status: Mapped[GenerationStatus] = mapped_column(default=GenerationStatus.QUEUED)
    stage: Mapped[GenerationStage | None] = mapped_column(default=GenerationStage.QUEUED)
    outputs: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    output_text: Mapped[str | None]
    error: Mapped[FailureReason | None]
    created_at: Mapped[Timestamp]
    finished_at: Mapped[datetime | None]

    project: Mapped[Project] = relationship(lazy="joined", innerjoin=True)


IS_UNFINISHED = Generation.finished_at.is_(None)
IS_IN_HISTORY = Generation.kind != GenerationKind.RECOMMEND

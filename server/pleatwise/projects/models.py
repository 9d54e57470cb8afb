from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pleatwise.core.database import Model, OwnerId, Timestamp, UuidPrimaryKey
from pleatwise.media.models import Upload


class AnalysisStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Project(Model):
    """A room photo with its analysis and the user's edits.

    `edits` holds a `SceneEdits`, and `search_text` the folded `name`. `detected_windows` repeats
    the windows of the scene file, so that reading a project needs no file.
    """

    __tablename__ = "projects"
    __table_args__ = (
        Index(None, "created_at", postgresql_where=text("analysis_status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str | None]
    search_text: Mapped[str] = mapped_column(default="")
    analysis_status: Mapped[AnalysisStatus] = mapped_column(default=AnalysisStatus.PENDING)
    scene_key: Mapped[str | None]
    detected_windows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    edits: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    created_at: Mapped[Timestamp]

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)

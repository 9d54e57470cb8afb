from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pleatwise.core.database import Model, OwnerId, Timestamp, UuidPrimaryKey


class Upload(Model):
    """A room photo."""

    __tablename__ = "uploads"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    photo_key: Mapped[str] = mapped_column(unique=True)
    thumbnail_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[Timestamp]


class MediaFile(Model):
    """The record of a user's file. It is written before the file and deleted after it.

    A file belongs to an upload or a generation. Deleting that row detaches the file, which makes
    it unreachable and due for purging. `reserved_until` protects a file that is not attached yet.
    """

    __tablename__ = "media_files"
    __table_args__ = (
        Index(
            None,
            "reserved_until",
            postgresql_where=text("upload_id IS NULL AND generation_id IS NULL"),
        ),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID]
    upload_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("uploads.id", ondelete="SET NULL"), index=True
    )
    generation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("generations.id", ondelete="SET NULL"), index=True
    )
    reserved_until: Mapped[datetime]

"""Stores users' files so that a crash at any point leaves no untracked file."""

from collections.abc import Collection, Mapping
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import and_, delete, func, insert, select, update
from sqlalchemy.orm import Session

from pleatwise.core.context import Context
from pleatwise.media.models import MediaFile

IMAGE_SUFFIX = ".jpg"
THUMBNAIL_SIZE_PX = 480
RESERVATION_PERIOD = timedelta(minutes=15)
PURGE_BATCH_SIZE = 500

IS_DETACHED = and_(MediaFile.upload_id.is_(None), MediaFile.generation_id.is_(None))


def create_key(suffix: str = IMAGE_SUFFIX) -> str:
    return uuid4().hex + suffix


def write_files(context: Context, user_id: UUID, contents: Mapping[str, bytes]) -> None:
    """Store `contents` by key. They are purged unless `attach_files` follows in time."""
    statement = insert(MediaFile).values(reserved_until=func.now() + RESERVATION_PERIOD)
    with context.database.begin() as session:
        session.execute(statement, [{"key": key, "user_id": user_id} for key in contents])
    for key, content in contents.items():
        context.storage.write_file(_get_path(key), content)


def attach_files(
    session: Session,
    keys: Collection[str],
    *,
    upload_id: UUID | None = None,
    generation_id: UUID | None = None,
) -> None:
    """Keep the files for as long as the given upload or generation exists."""
    session.execute(
        update(MediaFile)
        .where(MediaFile.key.in_(keys))
        .values(upload_id=upload_id, generation_id=generation_id, reserved_until=func.now())
    )


def read_file(context: Context, key: str) -> bytes:
    return context.storage.read_file(_get_path(key))


def delete_files(context: Context, keys: Collection[str]) -> None:
    for key in keys:
        context.storage.delete_file(_get_path(key))
    with context.database.begin() as session:
        session.execute(delete(MediaFile).where(MediaFile.key.in_(keys)))


def purge_detached_files(context: Context, user_id: UUID | None = None) -> None:
    """Delete the detached, unreserved files of `user_id`, or of all users."""
    statement = select(MediaFile.key).where(IS_DETACHED, MediaFile.reserved_until <= func.now())
    if user_id is not None:
        statement = statement.where(MediaFile.user_id == user_id)
    while True:
        with context.database() as session:
            keys = session.scalars(statement.limit(PURGE_BATCH_SIZE)).all()
        if not keys:
            return
        delete_files(context, keys)


def _get_path(key: str) -> str:
    return f"users/{key[:2]}/{key}"

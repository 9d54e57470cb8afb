"""A photo is kept only while a History item uses it, or while it is a recent draft's."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_user
from pleatwise.core.context import Context
from pleatwise.generations.models import IS_IN_HISTORY, Generation
from pleatwise.media.models import Upload
from pleatwise.projects.models import Project

UNUSED_UPLOAD_LIFETIME = timedelta(days=7)

_IS_UNUSED = ~(
    select(Generation.id)
    .join(Project)
    .where(Project.upload_id == Upload.id, IS_IN_HISTORY)
    .correlate(Upload)
    .exists()
)


def delete_upload_if_unused(session: Session, upload_id: UUID) -> None:
    """Also deletes its project and recommendations. The caller holds the owner's lock."""
    session.execute(delete(Upload).where(Upload.id == upload_id, _IS_UNUSED))


def purge_unused_uploads(context: Context) -> None:
    statement = select(Upload.user_id, Upload.id).where(
        Upload.created_at <= func.now() - UNUSED_UPLOAD_LIFETIME, _IS_UNUSED
    )
    with context.database() as session:
        rows = session.execute(statement).all()
    for user_id, upload_id in rows:
        with context.database.begin() as session:
            lock_user(session, user_id)
            delete_upload_if_unused(session, upload_id)

"""The per-user lock.

Every transaction that changes a user's balance, generations or photos takes this lock first,
which serializes them and rules out deadlocks between them.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from pleatwise.accounts.errors import UnauthenticatedError
from pleatwise.accounts.models import User


def lock_user(session: Session, user_id: UUID) -> User | None:
    """Lock and return the user's current row, or return None if the account is purged."""
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_active_user(session: Session, user_id: UUID) -> User:
    """Like `lock_user`, but raises `UnauthenticatedError` if the account is deleted."""
    user = lock_user(session, user_id)
    if user is None or user.deleted_at is not None:
        raise UnauthenticatedError
    return user

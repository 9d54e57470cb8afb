"""What a signed-in user does with their account."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, func

from pleatwise.accounts import limits
from pleatwise.accounts.errors import PasswordUnchangedError, WrongPasswordError
from pleatwise.accounts.locking import lock_active_user
from pleatwise.accounts.models import EmailCode, SignUp, User
from pleatwise.accounts.passwords import hash_password, verify_password
from pleatwise.accounts.schemas import ChangePasswordRequest, UserUpdate
from pleatwise.accounts.sessions import Login, end_user_sessions
from pleatwise.core.broker import Task
from pleatwise.core.context import Context
from pleatwise.core.errors import ServiceUnavailableError


def update_user(context: Context, user_id: UUID, update: UserUpdate) -> User:
    with context.database.begin() as session:
        user = lock_active_user(session, user_id)
        user.role = update.role
        return user


def change_password(context: Context, login: Login, request: ChangePasswordRequest) -> None:
    """Set the new password and end every session but `login`."""
    limits.PASSWORD_ATTEMPTS_PER_ACCOUNT.record_hit(context, str(login.user.id))
    with context.database.begin() as session:
        user = lock_active_user(session, login.user.id)
        if not verify_password(request.current_password, user.password_hash):
            raise WrongPasswordError
        if request.new_password == request.current_password:
            raise PasswordUnchangedError
        user.password_hash = hash_password(request.new_password)
        end_user_sessions(session, user.id, except_id=login.session_id)


def delete_account(context: Context, user_id: UUID) -> None:
    """End access and release the address now; the purge task removes the data."""
    with context.database.begin() as session:
        user = lock_active_user(session, user_id)
        session.execute(delete(SignUp).where(SignUp.email == user.email))
        session.execute(delete(EmailCode).where(EmailCode.email == user.email))
        end_user_sessions(session, user.id)
        user.email = None
        user.deleted_at = func.now()
    # The scheduler runs the same task periodically.
    with suppress(ServiceUnavailableError):
        context.tasks.enqueue_task(Task.PURGE_DATA)

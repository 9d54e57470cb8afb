"""Sign-up, verification, sign-in and password reset.

No reply depends on whether an address has an account, unless the caller proves that it is theirs.
"""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pleatwise.accounts import limits
from pleatwise.accounts.codes import redeem_code
from pleatwise.accounts.errors import EmailNotVerifiedError, InvalidCodeError, WrongCredentialsError
from pleatwise.accounts.locking import lock_user
from pleatwise.accounts.models import CodePurpose, SignUp, User, WelcomeGrant
from pleatwise.accounts.passwords import hash_password, verify_password
from pleatwise.accounts.schemas import (
    ResetPasswordRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    VerifyEmailRequest,
)
from pleatwise.accounts.sessions import end_user_sessions, start_session
from pleatwise.core.broker import Task
from pleatwise.core.context import Context
from pleatwise.core.digests import compute_digest
from pleatwise.core.settings import Settings
from pleatwise.quota.service import grant_units

SIGN_UP_LIFETIME = timedelta(days=7)


def sign_up(context: Context, request: SignUpRequest) -> None:
    _limit_mails(context, request.email)
    values = {
        "password_hash": hash_password(request.password),
        "role": request.role,
        "expires_at": func.now() + SIGN_UP_LIFETIME,
    }
    statement = insert(SignUp).values(email=request.email, **values)
    with context.database.begin() as session:
        session.execute(statement.on_conflict_do_update("pk_sign_ups", set_=values))
    context.tasks.enqueue_task(Task.SEND_CODE, request.email, CodePurpose.VERIFY_EMAIL)


def request_code(context: Context, email: str, purpose: CodePurpose) -> None:
    _limit_mails(context, email)
    context.tasks.enqueue_task(Task.SEND_CODE, email, purpose)


def verify_email(context: Context, request: VerifyEmailRequest) -> SessionResponse:
    """Create the account with `request.password`.

    The password of the stored sign-up is discarded, since anyone can sign up with any address.
    """
    redeem_code(context, request.email, CodePurpose.VERIFY_EMAIL, request.code)
    password_hash = hash_password(request.password)
    with context.database.begin() as session:
        pending = session.get(SignUp, request.email, with_for_update=True)
        if pending is None or find_user(session, request.email) is not None:
            raise InvalidCodeError
        user = User(email=request.email, password_hash=password_hash, role=pending.role)
        session.add(user)
        session.delete(pending)
        session.flush()
        _grant_welcome_units(session, context.settings, user, request.email)
        return start_session(session, context.settings, user)


def sign_in(context: Context, request: SignInRequest) -> SessionResponse:
    limits.PASSWORD_ATTEMPTS_PER_ACCOUNT.record_hit(context, request.email)
    with context.database() as session:
        user = find_user(session, request.email)
        pending = session.get(SignUp, request.email)
    is_match = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_match:
        if verify_password(request.password, pending.password_hash if pending else None):
            raise EmailNotVerifiedError
        raise WrongCredentialsError
    limits.PASSWORD_ATTEMPTS_PER_ACCOUNT.clear_hits(context, request.email)
    with context.database.begin() as session:
        # A password change or deletion may have committed while the hash was verified.
        current = lock_user(session, user.id)
        if current is None or current.deleted_at or current.password_hash != user.password_hash:
            raise WrongCredentialsError
        return start_session(session, context.settings, current)


def reset_password(context: Context, request: ResetPasswordRequest) -> SessionResponse:
    redeem_code(context, request.email, CodePurpose.RESET_PASSWORD, request.code)
    limits.PASSWORD_ATTEMPTS_PER_ACCOUNT.clear_hits(context, request.email)
    password_hash = hash_password(request.new_password)
    with context.database.begin() as session:
        user = find_user(session, request.email, for_update=True)
        if user is None:
            raise InvalidCodeError
        user.password_hash = password_hash
        end_user_sessions(session, user.id)
        return start_session(session, context.settings, user)


def find_user(session: Session, email: str, for_update: bool = False) -> User | None:
    statement = select(User).where(User.email == email)
    return session.scalar(statement.with_for_update(key_share=True) if for_update else statement)


def _limit_mails(context: Context, email: str) -> None:
    limits.MAILS_PER_ADDRESS_HOURLY.record_hit(context, email)
    limits.MAILS_PER_ADDRESS_DAILY.record_hit(context, email)


def _grant_welcome_units(session: Session, settings: Settings, user: User, email: str) -> None:
    statement = (
        insert(WelcomeGrant)
        .values(email_digest=compute_digest(settings, "welcome_grant", email))
        .on_conflict_do_nothing()
        .returning(WelcomeGrant.email_digest)
    )
    if session.scalar(statement) is not None:
        grant_units(session, user, settings.welcome_units, "Welcome credits")

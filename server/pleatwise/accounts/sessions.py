"""Bearer tokens: signed JWTs that name a revocable session row."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from pleatwise.accounts.errors import UnauthenticatedError
from pleatwise.accounts.models import LoginSession, User
from pleatwise.accounts.schemas import SessionResponse, UserResponse
from pleatwise.core.context import Context
from pleatwise.core.digests import compute_digest
from pleatwise.core.settings import Settings

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"

# Built once, since nearly every request runs it.
_SELECT_USER = select(User).join(LoginSession).where(LoginSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Login:
    user: User
    session_id: UUID


def start_session(session: Session, settings: Settings, user: User) -> SessionResponse:
    login_session = LoginSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(login_session)
    session.flush()
    claims = {"jti": str(login_session.id), "exp": login_session.expires_at}
    token = jwt.encode(claims, derive_signing_key(settings), TOKEN_ALGORITHM)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


def authenticate_token(context: Context, token: str) -> Login:
    try:
        claims = jwt.decode(token, derive_signing_key(context.settings), [TOKEN_ALGORITHM])
    except JWTError as error:
        raise UnauthenticatedError from error
    session_id = UUID(claims["jti"])
    with context.database() as session:
        user = session.scalar(_SELECT_USER, {"session_id": session_id})
    if user is None:
        raise UnauthenticatedError
    return Login(user, session_id)


def end_session(context: Context, session_id: UUID) -> None:
    with context.database.begin() as session:
        session.execute(delete(LoginSession).where(LoginSession.id == session_id))


def end_user_sessions(session: Session, user_id: UUID, except_id: UUID | None = None) -> None:
    session.execute(
        delete(LoginSession).where(LoginSession.user_id == user_id, LoginSession.id != except_id)
    )


def derive_signing_key(settings: Settings) -> str:
    return compute_digest(settings, "token_signing_key", "")

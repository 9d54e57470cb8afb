from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pleatwise.core.database import Model, OwnerId, Timestamp, UuidPrimaryKey


class Role(StrEnum):
    HOMEOWNER = "homeowner"
    DESIGNER = "designer"
    DEALER = "dealer"
    PRO = "pro"
    UNSET = "unset"


class CodePurpose(StrEnum):
    VERIFY_EMAIL = "verify_email"
    RESET_PASSWORD = "reset_password"


class User(Model):
    """An account whose address is verified. Deletion clears `email` at once."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("quota_balance >= 0", name="quota_balance"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[Role]
    quota_balance: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[Timestamp]
    deleted_at: Mapped[datetime | None]


class SignUp(Model):
    """The latest unverified sign-up for an address.

    It is stored even if the address has an account, so that the 403 of a later sign-in does not
    reveal whether it has one.
    """

    __tablename__ = "sign_ups"

    email: Mapped[str] = mapped_column(primary_key=True)
    password_hash: Mapped[str]
    role: Mapped[Role]
    expires_at: Mapped[datetime]


class EmailCode(Model):
    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class LoginSession(Model):
    """A bearer token is valid only while its row exists."""

    __tablename__ = "login_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class WelcomeGrant(Model):
    """Outlives the account, so that an address receives the starting balance once."""

    __tablename__ = "welcome_grants"

    email_digest: Mapped[str] = mapped_column(primary_key=True)

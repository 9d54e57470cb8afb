"""Single-use e-mail codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from pleatwise.accounts.errors import InvalidCodeError
from pleatwise.accounts.models import CodePurpose, EmailCode
from pleatwise.core.context import Context
from pleatwise.core.digests import compute_digest

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


def issue_code(context: Context, email: str, purpose: CodePurpose) -> str:
    """Return a new random code, which replaces any earlier one for `email` and `purpose`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_digest": _compute_code_digest(context, email, purpose, code),
        "attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    statement = insert(EmailCode).values(email=email, purpose=purpose, **values)
    with context.database.begin() as session:
        session.execute(statement.on_conflict_do_update("pk_email_codes", set_=values))
    return code


def redeem_code(context: Context, email: str, purpose: CodePurpose, code: str) -> None:
    """Consume `code`, or count a failed attempt and raise `InvalidCodeError`."""
    statement = select(EmailCode).where(
        EmailCode.email == email,
        EmailCode.purpose == purpose,
        EmailCode.expires_at > func.now(),
        EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
    )
    digest = _compute_code_digest(context, email, purpose, code)
    with context.database.begin() as session:
        stored_code = session.scalar(statement.with_for_update())
        if stored_code is not None:
            if hmac.compare_digest(stored_code.code_digest, digest):
                session.delete(stored_code)
                return
            stored_code.attempt_count += 1
    raise InvalidCodeError


def _compute_code_digest(context: Context, email: str, purpose: CodePurpose, code: str) -> str:
    return compute_digest(context.settings, purpose, f"{email} {code}")

from sqlalchemy import delete, func, select

from pleatwise.accounts import mail
from pleatwise.accounts.authentication import find_user
from pleatwise.accounts.codes import issue_code
from pleatwise.accounts.models import CodePurpose, EmailCode, LoginSession, SignUp, User
from pleatwise.core.context import Context


def send_code(context: Context, email: str, purpose: CodePurpose) -> None:
    """Send the e-mail that fits the state of `email`, if any.

    Deciding here keeps that state out of the API's replies and their timing.
    """
    with context.database() as session:
        has_account = find_user(session, email) is not None
        has_sign_up = session.get(SignUp, email) is not None
    if purpose is CodePurpose.RESET_PASSWORD and has_account:
        message = mail.compose_password_reset_mail(issue_code(context, email, purpose))
    elif purpose is CodePurpose.VERIFY_EMAIL and has_account:
        message = mail.compose_existing_account_mail()
    elif purpose is CodePurpose.VERIFY_EMAIL and has_sign_up:
        message = mail.compose_verification_mail(issue_code(context, email, purpose))
    else:
        return
    mail.send_mail(context.settings, email, message)


def purge_deleted_accounts(context: Context) -> None:
    """Delete the rows of deleted accounts.

    Foreign keys cascade to their records, detach their media files and anonymize their payments.
    """
    with context.database() as session:
        user_ids = session.scalars(select(User.id).where(User.deleted_at.is_not(None))).all()
    for user_id in user_ids:
        with context.database.begin() as session:
            session.execute(delete(User).where(User.id == user_id))


def purge_expired_credentials(context: Context) -> None:
    for model in (SignUp, EmailCode, LoginSession):
        with context.database.begin() as session:
            session.execute(delete(model).where(model.expires_at <= func.now()))

"""The e-mails that the server sends, and their delivery by SMTP."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import formataddr, make_msgid

import aiosmtplib

from pleatwise.accounts.codes import CODE_LIFETIME
from pleatwise.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20

_EXPIRY_NOTE = f"It expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes."


@dataclass(frozen=True)
class Mail:
    subject: str
    body: str


def compose_verification_mail(code: str) -> Mail:
    return Mail(
        "Verify your e-mail for Pleatwise",
        f"Your Pleatwise verification code is {code}\n\n"
        f"Enter it in the app to finish creating your account. {_EXPIRY_NOTE}\n\n"
        "If you didn't sign up for Pleatwise, you can ignore this e-mail.\n",
    )


def compose_password_reset_mail(code: str) -> Mail:
    return Mail(
        "Reset your Pleatwise password",
        f"Your Pleatwise password reset code is {code}\n\n"
        f"Enter it in the app to choose a new password. {_EXPIRY_NOTE}\n\n"
        "If you didn't ask for this, you can ignore this e-mail. Your password stays the same.\n",
    )


def compose_existing_account_mail() -> Mail:
    return Mail(
        "You already have a Pleatwise account",
        "Someone tried to sign up for Pleatwise with this address, which already has an account."
        "\n\nIf that was you, go back to Sign in and use your existing password, or reset it "
        "there.\n\nIf it wasn't you, you can ignore this e-mail. Your account hasn't changed.\n",
    )


def send_mail(settings: Settings, recipient: str, mail: Mail) -> None:
    message = EmailMessage()
    message["From"] = formataddr(("Pleatwise", settings.smtp_sender))
    message["To"] = recipient
    message["Subject"] = mail.subject
    message["Date"] = datetime.now(UTC)
    message["Message-ID"] = make_msgid(domain=settings.smtp_sender.rpartition("@")[2])
    message.set_content(mail.body)
    password = settings.smtp_password
    delivery = aiosmtplib.send(
        message,
        recipients=[recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=password.get_secret_value() if password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
    asyncio.run(delivery)

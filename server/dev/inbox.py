"""An SMTP server on loopback that keeps what it receives in memory."""

import re
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from pleatwise.accounts.codes import CODE_LENGTH
from pleatwise.core.schemas import Schema

LOOPBACK_HOST = "127.0.0.1"


class ReceivedMail(Schema):
    to: str
    subject: str
    body: str
    code: str | None


class Inbox:
    def __init__(self, on_mail: Callable[[ReceivedMail], None] | None = None) -> None:
        self.port = find_free_port()
        self._on_mail = on_mail
        self._mails: list[ReceivedMail] = []

    def list_mails(self, recipient: str | None = None) -> list[ReceivedMail]:
        """Return the e-mails to `recipient`, or all of them, newest first."""
        return [mail for mail in reversed(self._mails) if recipient in (None, mail.to)]

    def clear_mails(self) -> None:
        self._mails.clear()

    @contextmanager
    def serve_smtp(self) -> Iterator[None]:
        controller = Controller(self, LOOPBACK_HOST, self.port, server_hostname="localhost")
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_content()
        code = re.search(rf"\b\d{{{CODE_LENGTH}}}\b", body)
        for recipient in envelope.rcpt_tos:
            mail = ReceivedMail(
                to=recipient, subject=message["Subject"], body=body, code=code[0] if code else None
            )
            self._mails.append(mail)
            if self._on_mail is not None:
                self._on_mail(mail)
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])

"""Structured logs: one JSON object per line on standard error."""

import json
import logging
import re
from contextvars import ContextVar
from datetime import UTC, datetime

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# Messages of database and SMTP errors can quote an address.
_EMAIL_PATTERN = re.compile(r"[^\s<>()'\"=@]{1,64}@[^\s<>()'\"@]+")
_VERBOSE_LOGGERS = (
    "uvicorn.access",
    "httpx",
    "celery.beat",
    "celery.worker.strategy",
    "celery.app.trace",
)


class JsonFormatter(logging.Formatter):
    """Includes the dictionary that a caller passes as `extra={"fields": ...}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": _redact_emails(record.getMessage()),
            "request_id": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = _redact_emails(self.formatException(record.exc_info))
        return json.dumps(entry, default=str)


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    # The first two would log URLs, which hold search text and purchase tokens.
    for name in _VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)


def _redact_emails(text: str) -> str:
    return _EMAIL_PATTERN.sub("[e-mail]", text)

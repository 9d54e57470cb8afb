"""ASGI middleware around every HTTP request."""

import logging
import time
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pleatwise.core.error_responses import create_error_response
from pleatwise.core.errors import InternalError, RequestTooLargeError
from pleatwise.core.logs import request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Assigns a request id, logs the route and status, and answers unhandled exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        identifier, start_time, status_code = uuid4().hex, time.perf_counter(), None
        request_id.set(identifier)

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = identifier
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("Unhandled exception")
            if status_code is None:
                await create_error_response(InternalError())(scope, receive, send_with_headers)
        fields = {
            "method": scope["method"],
            "route": getattr(scope.get("route"), "path", None),
            "status": status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("Request handled", extra={"fields": fields})


class BodyLimitMiddleware:
    """Starlette's streaming body limit, with its plain-text 413 replaced by our error body."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self._app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                await create_error_response(RequestTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def _is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == RequestTooLargeError.status_code
        and Headers(raw=message["headers"])["content-type"].startswith("text/plain")
    )

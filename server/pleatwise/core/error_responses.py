"""Turns exceptions into `{code, message}` responses, and describes those in OpenAPI."""

import logging
from collections import defaultdict
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from pleatwise.core.errors import (
    DomainError,
    RequestTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from pleatwise.core.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5


class ErrorResponse(Schema):
    code: str
    message: str


def describe_errors(*error_types: type[DomainError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that raises `error_types`."""
    descriptions = defaultdict(list)
    for error_type in error_types:
        descriptions[error_type.status_code].append(f"`{error_type.code}`: {error_type.__doc__}")
    return {
        status_code: {"model": ErrorResponse, "description": " ".join(lines)}
        for status_code, lines in descriptions.items()
    }


def describe_content(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route whose success is not JSON, unlike its errors."""
    return {HTTPStatus.OK.value: {"content": {media_type: {"schema": {"type": "string"}}}}}


def create_error_response(error: DomainError) -> JSONResponse:
    body = {"code": error.code, "message": str(error)}
    return JSONResponse(body, error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            logger.error("A dependency is unavailable", exc_info=error)
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected values are left out, since they can be passwords.
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        return create_error_response(ValidationFailedError("; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == RequestTooLargeError.status_code:
            return create_error_response(RequestTooLargeError())
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return create_error_response(ValidationFailedError(f"body: {error.detail}"))
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable", exc_info=error)
        return create_error_response(ServiceUnavailableError("The database is unavailable"))

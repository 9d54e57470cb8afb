"""Domain errors. The API answers each with its status and a `{code, message}` body."""

from typing import ClassVar


class DomainError(Exception):
    """A subclass's docstring is its default message and its description in OpenAPI."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message or self.__doc__)
        self.headers: dict[str, str] = {}


class ValidationFailedError(DomainError):
    """A parameter or body field is invalid."""

    status_code = 422
    code = "validation_failed"


class RequestTooLargeError(DomainError):
    """The request body exceeds the route's limit."""

    status_code = 413
    code = "request_too_large"


class RateLimitedError(DomainError):
    """The rate limit is reached; the Retry-After header gives the delay in seconds."""

    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"The rate limit is reached; retry in {retry_after_seconds} seconds")
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(DomainError):
    """The server failed unexpectedly."""

    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(DomainError):
    """The database, the broker or the media store is unavailable; retry later."""

    status_code = 503
    code = "service_unavailable"

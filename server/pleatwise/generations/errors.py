from pleatwise.core.errors import DomainError


class GenerationNotFoundError(DomainError):
    """The caller has no generation with this id."""

    status_code = 404
    code = "generation_not_found"


class IdempotencyKeyReusedError(DomainError):
    """The Idempotency-Key was already used with a different body."""

    status_code = 409
    code = "idempotency_key_reused"

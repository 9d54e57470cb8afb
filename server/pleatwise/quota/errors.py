from pleatwise.core.errors import DomainError


class InsufficientQuotaError(DomainError):
    """The cost exceeds the balance."""

    status_code = 402
    code = "insufficient_quota"

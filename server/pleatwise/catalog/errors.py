from pleatwise.core.errors import DomainError


class FabricNotFoundError(DomainError):
    """The catalog has no fabric with this id."""

    status_code = 404
    code = "fabric_not_found"


class FabricUnavailableError(DomainError):
    """A selected fabric is unknown or inactive."""

    status_code = 409
    code = "fabric_unavailable"

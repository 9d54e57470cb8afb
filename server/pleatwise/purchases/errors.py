from pleatwise.core.errors import DomainError


class InvalidReceiptError(DomainError):
    """The store does not confirm this purchase; a retry cannot succeed."""

    status_code = 422
    code = "invalid_receipt"


class ReceiptAccountMismatchError(DomainError):
    """The purchase was made for another account."""

    status_code = 403
    code = "receipt_account_mismatch"


class SandboxNotAllowedError(DomainError):
    """This account is not allowed to redeem test purchases."""

    status_code = 403
    code = "sandbox_not_allowed"


class StoreUnavailableError(DomainError):
    """The store is unreachable or not configured for this purchase; retry later."""

    status_code = 503
    code = "store_unavailable"


class AppStoreNotConfiguredError(DomainError):
    """This server has no App Store settings, so it takes no notifications."""

    status_code = 404
    code = "app_store_not_configured"

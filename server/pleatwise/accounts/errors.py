from pleatwise.core.errors import DomainError


class UnauthenticatedError(DomainError):
    """The bearer token is missing, invalid, expired or revoked."""

    status_code = 401
    code = "unauthenticated"

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class WrongCredentialsError(DomainError):
    """The e-mail address or the password is wrong."""

    status_code = 401
    code = "wrong_credentials"


class EmailNotVerifiedError(DomainError):
    """The e-mail address is not verified."""

    status_code = 403
    code = "email_not_verified"


class InvalidCodeError(DomainError):
    """The code is wrong, expired, used or out of attempts."""

    status_code = 400
    code = "invalid_code"


class WrongPasswordError(DomainError):
    """currentPassword is wrong."""

    status_code = 400
    code = "wrong_password"


class PasswordUnchangedError(DomainError):
    """newPassword equals currentPassword."""

    status_code = 400
    code = "password_unchanged"

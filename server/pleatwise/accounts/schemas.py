import unicodedata
from datetime import datetime
from functools import partial
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from pleatwise.accounts.models import Role
from pleatwise.core.schemas import Schema

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256


def _strip_text(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


def _keep_digits(code: str) -> str:
    return "".join(str(int(character)) for character in code if character.isdecimal())


Email = Annotated[EmailStr, BeforeValidator(_strip_text), AfterValidator(str.lower)]
Code = Annotated[str, StringConstraints(max_length=32), AfterValidator(_keep_digits)]
# Keyboards differ in whether they send an accented letter composed or decomposed.
_compose_characters = AfterValidator(partial(unicodedata.normalize, "NFC"))
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), _compose_characters]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    _compose_characters,
]


class EmailRequest(Schema):
    email: Email


class SignUpRequest(EmailRequest):
    password: NewPassword
    role: Role = Role.UNSET


class SignInRequest(EmailRequest):
    password: Password


class VerifyEmailRequest(EmailRequest):
    code: Code
    password: NewPassword = Field(description="Becomes the account's password.")


class ResetPasswordRequest(EmailRequest):
    code: Code
    new_password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class UserUpdate(Schema):
    role: Role


class UserResponse(Schema):
    id: UUID = Field(description="Also the account token that store purchases must carry.")
    email: str
    role: Role
    quota_balance: int
    created_at: datetime


class SessionResponse(Schema):
    token: str
    user: UserResponse

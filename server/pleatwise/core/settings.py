"""Configuration, read from environment variables and `server/.env`."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    EmailStr,
    Field,
    FilePath,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
ENVIRONMENT_CONFIG = SettingsConfigDict(
    env_file=SERVER_DIRECTORY / ".env",
    env_ignore_empty=True,
    extra="ignore",
    hide_input_in_errors=True,
)

_PAIRED_SETTINGS = (
    ("smtp_username", "smtp_password"),
    ("app_store_bundle_id", "app_store_root_certificate_path"),
    ("google_play_package_name", "google_play_service_account_path"),
)


class DataSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = ENVIRONMENT_CONFIG

    database_url: str
    media_storage_url: str = (SERVER_DIRECTORY / "var" / "media").as_uri()


class Settings(DataSettings):
    """The settings of the API, the workers and the scheduler; see docs/configuration.md."""

    redis_url: str
    redis_key_prefix: str = "pleatwise:"
    secret_key: Annotated[SecretStr, Field(min_length=32)]

    operator_name: str
    support_email: EmailStr

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    welcome_units: NonNegativeInt = 5
    generation_timeout_seconds: PositiveInt = 120
    max_photos_per_account: PositiveInt = 1000
    credit_packs: dict[str, PositiveInt] = {"credits_10": 10, "credits_30": 30, "credits_100": 100}

    app_store_bundle_id: str | None = None
    app_store_root_certificate_path: FilePath | None = None
    google_play_package_name: str | None = None
    google_play_service_account_path: FilePath | None = None
    sandbox_account_emails: list[EmailStr] = []

    @model_validator(mode="after")
    def check_paired_settings(self) -> Self:
        for first, second in _PAIRED_SETTINGS:
            if (getattr(self, first) is None) != (getattr(self, second) is None):
                raise ValueError(f"{first.upper()} and {second.upper()} must be set together")
        return self

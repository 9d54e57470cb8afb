"""Prepares PostgreSQL, Redis and the settings for development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import uuid4

from alembic import command
from alembic.config import Config
from psycopg.errors import DuplicateDatabase, InsufficientPrivilege
from pydantic_settings import BaseSettings
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError, ProgrammingError

from pleatwise.bootstrap import create_context
from pleatwise.catalog.administration import load_seed_catalog
from pleatwise.core.broker import create_celery
from pleatwise.core.context import Context
from pleatwise.core.settings import ENVIRONMENT_CONFIG, SERVER_DIRECTORY, Settings

DEVELOPMENT_DATABASE = "pleatwise_dev"
ALEMBIC_PATH = SERVER_DIRECTORY / "alembic.ini"


class ServiceMissingError(Exception):
    """The message says in one line what to start or grant."""


class ServerAddresses(BaseSettings):
    """`database_url` only locates the server: nothing is written to the database that it names."""

    model_config = ENVIRONMENT_CONFIG

    database_url: str = "postgresql:///postgres"
    redis_url: str = "redis://localhost:6379/0"


class ExplicitSettings(Settings):
    """Ignores the environment, so that a release's values never reach development or tests."""

    @classmethod
    def settings_customise_sources(cls, *_: Any, **sources: Any) -> tuple[Any, ...]:
        return (sources["init_settings"],)


def prepare_environment(
    database_name: str, reset: bool = False, revision: str = "head", **overrides: Any
) -> Settings:
    """Create and migrate the database `database_name`, and return settings that use it."""
    addresses = ServerAddresses()
    _check_redis(addresses.redis_url)
    if reset:
        _drop_database(database_name)
    database_url = _create_database(database_name)
    migrate_database(database_url, revision)
    values: dict[str, Any] = {
        "database_url": database_url,
        "redis_url": addresses.redis_url,
        "redis_key_prefix": f"{database_name}:",
        "secret_key": "a public key for development and tests only",
        "operator_name": "the Pleatwise team",
        "support_email": "support@example.com",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "smtp_sender": "no-reply@example.com",
    }
    return ExplicitSettings(**values | overrides)


@contextmanager
def create_temporary_environment(**overrides: Any) -> Iterator[Settings]:
    """Yield settings with their own database, Redis keys and media directory, removed on exit."""
    database_name = f"pleatwise_test_{uuid4().hex[:12]}"
    with TemporaryDirectory(prefix="pleatwise-", ignore_cleanup_errors=True) as media_directory:
        media_storage_url = Path(media_directory).as_uri()
        settings = prepare_environment(
            database_name, media_storage_url=media_storage_url, **overrides
        )
        try:
            yield settings
        finally:
            _drop_database(database_name)
            delete_redis_keys(settings)


def create_seeded_context(settings: Settings) -> Context:
    """Return the release's adapters, with the bundled catalog loaded."""
    context = create_context(settings, create_celery(settings))
    with context.database.begin() as session:
        load_seed_catalog(session, context.storage)
    return context


def migrate_database(database_url: str, revision: str) -> None:
    command.upgrade(Config(ALEMBIC_PATH, attributes={"database_url": database_url}), revision)


def dump_settings(settings: Settings) -> dict[str, str]:
    """Return the environment variables that give a release entry point the scalar `settings`."""
    values = settings.model_dump(exclude_defaults=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return {name.upper(): str(value) for name, value in values.items()}


def _create_database(name: str) -> str:
    """Create the database unless it exists, and return its URL."""
    _execute_on_server(f'CREATE DATABASE "{name}"')
    url = make_url(ServerAddresses().database_url).set(database=name)
    return url.render_as_string(hide_password=False)


def _drop_database(name: str) -> None:
    _execute_on_server(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            client.delete(key)


def _execute_on_server(statement: str) -> None:
    url = make_url(ServerAddresses().database_url).set(database="postgres")
    engine = create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    try:
        with engine.connect() as connection:
            connection.exec_driver_sql(statement)
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise ServiceMissingError(
            f"Start PostgreSQL with a role for your user, or set DATABASE_URL ({reason})"
        ) from error
    except ProgrammingError as error:
        if isinstance(error.orig, InsufficientPrivilege):
            raise ServiceMissingError(
                "Give your PostgreSQL role CREATEDB, or set DATABASE_URL to one that has it"
            ) from error
        if not isinstance(error.orig, DuplicateDatabase):
            raise


def _check_redis(url: str) -> None:
    try:
        with Redis.from_url(url, socket_connect_timeout=2) as client:
            client.ping()
    except RedisError as error:
        raise ServiceMissingError(f"Start Redis, or set REDIS_URL ({error})") from error

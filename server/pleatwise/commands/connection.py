"""The database access of operator commands."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

import pleatwise.tables  # noqa: F401
from pleatwise.core.database import Database
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.core.settings import DataSettings


@contextmanager
def begin_transaction() -> Iterator[Session]:
    database = Database(DataSettings().database_url)
    try:
        with database.begin() as session:
            yield session
    except OperationalError as error:
        raise ServiceUnavailableError(f"The database is unavailable: {error.orig}") from error
    finally:
        database.engine.dispose()

"""Records the SQL statements that a piece of code runs."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event

from pleatwise.core.database import Database


@contextmanager
def record_queries(database: Database) -> Iterator[list[str]]:
    """Yield a list that collects the statements of every thread during the block."""
    statements: list[str] = []

    def record_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    event.listen(database.engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(database.engine, "before_cursor_execute", record_statement)

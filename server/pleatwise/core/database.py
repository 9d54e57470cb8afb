"""The declarative base and the session factory."""

import enum
import time
from contextlib import AbstractContextManager
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import psycopg
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, create_engine, event, func
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker
from sqlalchemy.pool import ConnectionPoolEntry

CONNECT_TIMEOUT_SECONDS = 5
PING_INTERVAL_SECONDS = 1

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
Timestamp = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]
OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Database:
    """`database.begin()` opens a transaction, and `database()` a session for reading."""

    def __init__(self, url: str) -> None:
        self.engine = create_engine(
            url,
            pool_size=15,
            max_overflow=0,
            hide_parameters=True,
            # Each read has its own snapshot even in a transaction, so it skips BEGIN and ROLLBACK.
            isolation_level="AUTOCOMMIT",
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC",
                # A prepared statement could reuse a small account's plan for a large one.
                "prepare_threshold": None,
            },
        )
        event.listen(self.engine, "checkout", _ping_if_due)
        writing_engine = self.engine.execution_options(isolation_level="READ COMMITTED")
        self._writing_sessions = sessionmaker(writing_engine, expire_on_commit=False)

    def __call__(self) -> Session:
        return Session(self.engine, autoflush=False)

    def begin(self) -> AbstractContextManager[Session]:
        return self._writing_sessions.begin()


def _ping_if_due(connection: psycopg.Connection, entry: ConnectionPoolEntry, _: object) -> None:
    """Replace a dead connection. Unlike `pool_pre_ping`, this adds no round trip to a busy one."""
    now = time.monotonic()
    if now - entry.info.setdefault("ping_time", now) < PING_INTERVAL_SECONDS:
        return
    entry.info["ping_time"] = now
    try:
        connection.execute("")
    except psycopg.OperationalError as error:
        raise DisconnectionError from error

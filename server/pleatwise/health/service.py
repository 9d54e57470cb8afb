from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from pleatwise.core.context import Context
from pleatwise.core.schemas import Schema

HEARTBEAT_LIFETIME_SECONDS = 60


class HealthResponse(Schema):
    """`scheduler` is true if a worker has run the scheduled timeout sweep in the last minute."""

    database: bool
    broker: bool
    scheduler: bool


def record_heartbeat(context: Context) -> None:
    context.redis.set(_get_heartbeat_key(context), 1, ex=HEARTBEAT_LIFETIME_SECONDS)


def check_health(context: Context) -> HealthResponse:
    try:
        broker, scheduler = True, bool(context.redis.exists(_get_heartbeat_key(context)))
    except RedisError:
        broker, scheduler = False, False
    return HealthResponse(database=_check_database(context), broker=broker, scheduler=scheduler)


def _check_database(context: Context) -> bool:
    try:
        with context.database() as session:
            session.execute(select(1))
    except SQLAlchemyError:
        return False
    return True


def _get_heartbeat_key(context: Context) -> str:
    return f"{context.settings.redis_key_prefix}heartbeat"

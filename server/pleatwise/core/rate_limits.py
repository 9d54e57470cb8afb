"""Fixed-window rate limits, counted in the database so that they hold while Redis is down."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from pleatwise.core.context import Context
from pleatwise.core.database import Model
from pleatwise.core.digests import compute_digest
from pleatwise.core.errors import RateLimitedError


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` hits per subject in the `window` that the first hit opens."""

    name: str
    max_count: int
    window: timedelta

    def record_hit(self, context: Context, subject: str) -> None:
        """Raises `RateLimitedError` if this hit exceeds `max_count`."""
        counter, window_end = RateLimitCounter, func.now() + self.window
        is_expired = counter.expires_at <= func.now()
        statement = (
            insert(counter)
            .values(key=self._compute_key(context, subject), hit_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[counter.key],
                set_={
                    "hit_count": case((is_expired, 1), else_=counter.hit_count + 1),
                    "expires_at": case((is_expired, window_end), else_=counter.expires_at),
                },
            )
            .returning(counter.hit_count, counter.expires_at, func.now())
        )
        with context.database.begin() as session:
            hit_count, expires_at, now = session.execute(statement).one()
        if hit_count > self.max_count:
            raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))

    def clear_hits(self, context: Context, subject: str) -> None:
        key = self._compute_key(context, subject)
        with context.database.begin() as session:
            session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))

    def _compute_key(self, context: Context, subject: str) -> str:
        return compute_digest(context.settings, self.name, subject)


def purge_expired_counters(context: Context) -> None:
    with context.database.begin() as session:
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now()))

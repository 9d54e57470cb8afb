"""Checks that balances, quota events and ledger entries agree."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import case, func, or_, select
from sqlalchemy.orm import Session

from pleatwise.accounts.models import User
from pleatwise.quota.models import LedgerEntry, LedgerType, QuotaEvent


@dataclass(frozen=True)
class Discrepancy:
    """`broken_link_count` counts the events whose `balance_after` is not the running sum."""

    user_id: UUID
    balance: int
    event_sum: int
    ledger_sum: int
    broken_link_count: int


def find_discrepancies(session: Session) -> list[Discrepancy]:
    """Return the accounts that disagree. One statement reads them, so live traffic is safe."""
    running_sum = func.sum(QuotaEvent.delta).over(
        partition_by=QuotaEvent.user_id, order_by=(QuotaEvent.at, QuotaEvent.id)
    )
    links = select(
        QuotaEvent.user_id,
        QuotaEvent.delta,
        (QuotaEvent.balance_after != running_sum).label("is_broken"),
    ).subquery()
    events = (
        select(
            links.c.user_id,
            func.sum(links.c.delta).label("total"),
            func.count().filter(links.c.is_broken).label("broken_count"),
        )
        .group_by(links.c.user_id)
        .subquery()
    )
    signed_units = case(
        (LedgerEntry.type == LedgerType.CREDIT, LedgerEntry.units), else_=-LedgerEntry.units
    )
    ledger = (
        select(LedgerEntry.user_id, func.sum(signed_units).label("total"))
        .group_by(LedgerEntry.user_id)
        .subquery()
    )
    event_sum, ledger_sum = func.coalesce(events.c.total, 0), func.coalesce(ledger.c.total, 0)
    broken_count = func.coalesce(events.c.broken_count, 0)
    balance = User.quota_balance
    statement = (
        select(User.id, balance, event_sum, ledger_sum, broken_count)
        .outerjoin(events, events.c.user_id == User.id)
        .outerjoin(ledger, ledger.c.user_id == User.id)
        .where(or_(balance != event_sum, balance != ledger_sum, broken_count > 0))
    )
    return [Discrepancy(*row) for row in session.execute(statement)]

"""The only module that changes a balance."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from pleatwise.accounts.models import User
from pleatwise.core.context import Context
from pleatwise.core.pagination import PageQuery, SortKey, fetch_page
from pleatwise.quota.errors import InsufficientQuotaError
from pleatwise.quota.models import LedgerEntry, LedgerType, QuotaEvent, QuotaReason
from pleatwise.quota.schemas import LedgerEntryPage, QuotaEventPage

DELETED_ITEM_DESCRIPTION = "deleted item"


def change_balance(
    session: Session, user: User, delta: int, reason: QuotaReason, description: str, ref_id: UUID
) -> None:
    """Add `delta` to the balance, with its quota event and ledger entry.

    The caller holds the lock on `user`. A `delta` of 0 records nothing.
    """
    if delta == 0:
        return
    if user.quota_balance + delta < 0:
        raise InsufficientQuotaError(f"The cost {-delta} exceeds the balance {user.quota_balance}")
    at = _get_next_event_time(session, user.id)
    user.quota_balance += delta
    is_for_generation = reason in (QuotaReason.GENERATION, QuotaReason.REFUND)
    event = QuotaEvent(
        user_id=user.id,
        delta=delta,
        reason=reason,
        generation_id=ref_id if is_for_generation else None,
        balance_after=user.quota_balance,
        at=at,
    )
    entry = LedgerEntry(
        user_id=user.id,
        type=LedgerType.CREDIT if delta > 0 else LedgerType.DEBIT,
        units=abs(delta),
        description=description,
        ref_id=ref_id,
        at=at,
    )
    session.add_all([event, entry])


def grant_units(session: Session, user: User, units: int, description: str) -> None:
    change_balance(session, user, units, QuotaReason.GRANT, description, user.id)


def mark_entries_deleted(session: Session, ref_id: UUID) -> None:
    statement = update(LedgerEntry).where(LedgerEntry.ref_id == ref_id)
    session.execute(statement.values(description=DELETED_ITEM_DESCRIPTION))


def list_quota_events(context: Context, user_id: UUID, query: PageQuery) -> QuotaEventPage:
    statement = select(QuotaEvent).where(QuotaEvent.user_id == user_id)
    with context.database() as session:
        page = fetch_page(session, statement, SortKey((QuotaEvent.at, QuotaEvent.id)), query)
    return QuotaEventPage(items=page.items, next_cursor=page.next_cursor)


def list_ledger_entries(context: Context, user_id: UUID, query: PageQuery) -> LedgerEntryPage:
    statement = select(LedgerEntry).where(LedgerEntry.user_id == user_id)
    with context.database() as session:
        page = fetch_page(session, statement, SortKey((LedgerEntry.at, LedgerEntry.id)), query)
    return LedgerEntryPage(items=page.items, next_cursor=page.next_cursor)


def _get_next_event_time(session: Session, user_id: UUID) -> datetime:
    """Return the current time, but later than the user's last event even if the clock stepped back.

    The order by time is then the order of the `balance_after` chain.
    """
    after_last_event = func.max(QuotaEvent.at) + timedelta(microseconds=1)
    statement = select(func.greatest(func.clock_timestamp(), after_last_event))
    at: datetime = session.scalars(statement.where(QuotaEvent.user_id == user_id)).one()
    return at

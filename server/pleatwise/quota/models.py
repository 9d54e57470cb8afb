from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from pleatwise.core.database import Model, OwnerId, UuidPrimaryKey


class QuotaReason(StrEnum):
    GENERATION = "generation"
    REFUND = "refund"
    PURCHASE = "purchase"
    GRANT = "grant"


class LedgerType(StrEnum):
    DEBIT = "debit"
    CREDIT = "credit"


class QuotaEvent(Model):
    """`generation_id` has no foreign key, since the event outlives the generation."""

    __tablename__ = "quota_events"
    __table_args__ = (Index(None, "user_id", "at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    delta: Mapped[int]
    reason: Mapped[QuotaReason]
    generation_id: Mapped[UUID | None]
    balance_after: Mapped[int]
    at: Mapped[datetime]


class LedgerEntry(Model):
    """`ref_id` is the id of a generation, of a payment or, for a plain grant, of the user."""

    __tablename__ = "ledger_entries"
    __table_args__ = (Index(None, "user_id", "at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    type: Mapped[LedgerType]
    units: Mapped[int]
    description: Mapped[str]
    ref_id: Mapped[UUID] = mapped_column(index=True)
    at: Mapped[datetime]

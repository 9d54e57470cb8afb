from datetime import datetime
from uuid import UUID

from pleatwise.core.pagination import Page
from pleatwise.core.schemas import Schema
from pleatwise.quota.models import LedgerType, QuotaReason


class QuotaEventResponse(Schema):
    id: UUID
    delta: int
    reason: QuotaReason
    generation_id: UUID | None
    balance_after: int
    at: datetime


class LedgerEntryResponse(Schema):
    id: UUID
    type: LedgerType
    units: int
    description: str
    ref_id: UUID
    at: datetime


class QuotaEventPage(Page[QuotaEventResponse]):
    pass


class LedgerEntryPage(Page[LedgerEntryResponse]):
    pass

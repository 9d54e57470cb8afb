from fastapi import APIRouter

from pleatwise.accounts.dependencies import CurrentUserId
from pleatwise.core.http import AppContext, PageParameters
from pleatwise.quota import service
from pleatwise.quota.schemas import LedgerEntryPage, QuotaEventPage

router = APIRouter(tags=["quota"])


@router.get("/quota-events")
def list_quota_events(
    context: AppContext, user_id: CurrentUserId, query: PageParameters
) -> QuotaEventPage:
    return service.list_quota_events(context, user_id, query)


@router.get("/ledger-entries")
def list_ledger_entries(
    context: AppContext, user_id: CurrentUserId, query: PageParameters
) -> LedgerEntryPage:
    return service.list_ledger_entries(context, user_id, query)

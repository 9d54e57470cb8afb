from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request

from pleatwise.accounts.dependencies import CurrentUserId
from pleatwise.core.error_responses import describe_errors
from pleatwise.core.errors import RateLimitedError, ValidationFailedError
from pleatwise.core.http import AppContext, PageParameters
from pleatwise.purchases import errors, schemas, service
from pleatwise.purchases.models import Payment
from pleatwise.purchases.stores import Stores


async def get_stores(request: Request) -> Stores:
    return cast(Stores, request.app.state.stores)


AppStores = Annotated[Stores, Depends(get_stores)]


router = APIRouter(tags=["purchases"])
public_router = APIRouter(tags=["purchases"])


@router.get("/credit-packs")
async def list_credit_packs(context: AppContext) -> list[schemas.CreditPack]:
    return service.list_credit_packs(context.settings)


@router.get("/payments")
def list_payments(
    context: AppContext, user_id: CurrentUserId, query: PageParameters
) -> schemas.PaymentPage:
    return service.list_payments(context, user_id, query)


@router.post(
    "/purchases/verify",
    response_model=schemas.PaymentResponse,
    responses=describe_errors(
        errors.InvalidReceiptError,
        errors.StoreUnavailableError,
        ValidationFailedError,
        errors.ReceiptAccountMismatchError,
        errors.SandboxNotAllowedError,
        RateLimitedError,
    ),
)
def verify_purchase(
    context: AppContext, stores: AppStores, user_id: CurrentUserId, body: schemas.Receipt
) -> Payment:
    """The app finishes the purchase with the store unless the returned status is pending."""
    return service.redeem_receipt(context, stores, user_id, body)


@public_router.post(
    "/purchases/apple-notifications",
    responses=describe_errors(
        errors.InvalidReceiptError, errors.AppStoreNotConfiguredError, ValidationFailedError
    ),
)
def receive_app_store_notification(
    context: AppContext, stores: AppStores, body: schemas.AppStoreNotification
) -> None:
    service.handle_app_store_notification(context, stores, body.signed_payload)

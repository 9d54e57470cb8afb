"""A client of the Google Play Developer API, version 3."""

import re
from collections.abc import Collection, Iterator
from decimal import Decimal
from enum import IntEnum
from http import HTTPStatus
from typing import TypeVar
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, PositiveInt, ValidationError

from pleatwise.core.schemas import Schema
from pleatwise.purchases.errors import InvalidReceiptError, StoreUnavailableError
from pleatwise.purchases.google_auth import ServiceAccount, ServiceAccountAuth
from pleatwise.purchases.models import RefundEvent, Store, StoreEnvironment
from pleatwise.purchases.schemas import Receipt
from pleatwise.purchases.verification import Price, VerifiedPurchase

API_URL = "https://androidpublisher.googleapis.com"
TIMEOUT_SECONDS = 10
TEST_PURCHASE_TYPE = 0
CONSUMED_STATE = 1

Body = TypeVar("Body", bound=Schema)

_TOKEN_PATTERN = re.compile(r"[\w-][\w.=:-]{0,1999}")
_NOT_FOUND_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


class _PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class _ProductPurchase(Schema):
    purchase_state: _PurchaseState
    consumption_state: int = 0
    quantity: PositiveInt = 1
    product_id: str | None = None
    order_id: str | None = None
    purchase_type: int | None = None
    obfuscated_external_account_id: str | None = None


class _Money(Schema):
    currency_code: str
    units: int = 0
    nanos: int = 0


class _Order(Schema):
    total: _Money | None = None


class _VoidedPurchase(Schema):
    purchase_token: str
    voided_time_millis: AwareDatetime
    voided_quantity: int | None = None


class _TokenPagination(Schema):
    next_page_token: str | None = None


class _VoidedPurchasePage(Schema):
    voided_purchases: tuple[_VoidedPurchase, ...] = ()
    token_pagination: _TokenPagination = _TokenPagination()


class GooglePlayClient:
    """Every method raises `StoreUnavailableError` if Google gives no usable answer."""

    def __init__(self, package_name: str, account: ServiceAccount, api_url: str = API_URL) -> None:
        self._client = httpx.Client(
            base_url=f"{api_url}/androidpublisher/v3/applications/{package_name}",
            auth=ServiceAccountAuth(account),
            timeout=TIMEOUT_SECONDS,
        )

    def verify_receipt(self, receipt: Receipt) -> VerifiedPurchase:
        response = self._send_request("GET", _get_purchase_path(receipt), _NOT_FOUND_STATUSES)
        if response.status_code in _NOT_FOUND_STATUSES:
            raise InvalidReceiptError("Google Play does not know the purchase token")
        purchase = _parse_body(response, _ProductPurchase)
        if purchase.purchase_state is _PurchaseState.CANCELED:
            raise InvalidReceiptError("The purchase is canceled")
        is_test = purchase.purchase_type == TEST_PURCHASE_TYPE
        return VerifiedPurchase(
            store=Store.GOOGLE_PLAY,
            transaction_id=receipt.token,
            product_id=purchase.product_id or receipt.product_id,
            quantity=purchase.quantity,
            account_token=purchase.obfuscated_external_account_id,
            environment=StoreEnvironment.SANDBOX if is_test else StoreEnvironment.PRODUCTION,
            price=self._fetch_price(purchase.order_id) if purchase.order_id else None,
            is_pending=purchase.purchase_state is _PurchaseState.PENDING,
            needs_consumption=purchase.consumption_state != CONSUMED_STATE,
        )

    def consume_purchase(self, receipt: Receipt) -> None:
        """Also acknowledges the purchase, without which Google refunds it after three days."""
        self._send_request("POST", f"{_get_purchase_path(receipt)}:consume")

    def list_refunds(self) -> Iterator[RefundEvent]:
        """Yield the refunds of the last 30 days, which is the API's default and maximum."""
        query = {"includeQuantityBasedPartialRefund": "true"}
        while True:
            response = self._send_request("GET", "/purchases/voidedpurchases", query=query)
            page = _parse_body(response, _VoidedPurchasePage)
            for voided in page.voided_purchases:
                yield RefundEvent(
                    store=Store.GOOGLE_PLAY,
                    store_transaction_id=voided.purchase_token,
                    event_id=voided.voided_time_millis.isoformat(),
                    occurred_at=voided.voided_time_millis,
                    quantity=voided.voided_quantity,
                )
            if not page.token_pagination.next_page_token:
                return
            query["token"] = page.token_pagination.next_page_token

    def _fetch_price(self, order_id: str) -> Price | None:
        response = self._send_request("GET", f"/orders/{quote(order_id)}", _NOT_FOUND_STATUSES)
        if response.status_code in _NOT_FOUND_STATUSES:
            return None
        total = _parse_body(response, _Order).total
        if total is None:
            return None
        return Price(total.units + Decimal(total.nanos).scaleb(-9), total.currency_code)

    def _send_request(
        self,
        method: str,
        path: str,
        expected_statuses: Collection[int] = (),
        query: dict[str, str] | None = None,
    ) -> httpx.Response:
        # The errors of httpx quote the URL and with it the purchase token, so none is chained.
        try:
            response = self._client.request(method, path, params=query)
        except (httpx.HTTPError, ValidationError) as error:
            raise StoreUnavailableError(f"Google Play failed: {type(error).__name__}") from None
        if not response.is_success and response.status_code not in expected_statuses:
            raise StoreUnavailableError(f"Google Play answered with {response.status_code}")
        return response


def _parse_body(response: httpx.Response, body_type: type[Body]) -> Body:
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError("Google Play answered with an unexpected body") from error


def _get_purchase_path(receipt: Receipt) -> str:
    # The token is the payment's unique key, so no other spelling of it may reach the same purchase.
    if not _TOKEN_PATTERN.fullmatch(receipt.token):
        raise InvalidReceiptError("The purchase token is malformed")
    return f"/purchases/products/{quote(receipt.product_id)}/tokens/{quote(receipt.token)}"

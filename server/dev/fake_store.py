"""Verifies the receipts of the app's fake `Billing`, whose tokens are plain JSON."""

import time
from decimal import Decimal
from typing import Literal

from pydantic import Field, ValidationError

from pleatwise.core.schemas import Schema
from pleatwise.purchases.errors import InvalidReceiptError, StoreUnavailableError
from pleatwise.purchases.models import Store, StoreEnvironment
from pleatwise.purchases.schemas import Receipt
from pleatwise.purchases.stores import Stores
from pleatwise.purchases.verification import Price, VerifiedPurchase

PRICES = {
    "credits_10": Price(Decimal("4.99"), "USD"),
    "credits_30": Price(Decimal("11.99"), "USD"),
    "credits_100": Price(Decimal("29.99"), "USD"),
}


class FakeToken(Schema):
    transaction_id: str
    account_token: str
    outcome: Literal["purchased", "pending", "unavailable", "invalid"] = "purchased"
    delay_seconds: float = Field(default=0, ge=0, le=120)


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: Receipt) -> VerifiedPurchase:
        try:
            token = FakeToken.model_validate_json(receipt.token)
        except ValidationError as error:
            raise InvalidReceiptError("The token is not a FakeToken") from error
        time.sleep(token.delay_seconds)
        if token.outcome == "unavailable":
            raise StoreUnavailableError
        if token.outcome == "invalid":
            raise InvalidReceiptError
        return VerifiedPurchase(
            store=receipt.store,
            transaction_id=token.transaction_id,
            product_id=receipt.product_id,
            quantity=1,
            account_token=token.account_token,
            environment=StoreEnvironment.PRODUCTION,
            price=PRICES.get(receipt.product_id),
            is_pending=token.outcome == "pending",
        )


def create_fake_stores() -> Stores:
    return Stores(dict.fromkeys(Store, FakeReceiptVerifier()))

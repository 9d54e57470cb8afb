from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from pleatwise.core.pagination import Page
from pleatwise.core.schemas import PrintableAscii, Schema
from pleatwise.purchases.models import PaymentStatus, Store

SignedData = Annotated[PrintableAscii, StringConstraints(max_length=50_000)]


class Receipt(Schema):
    store: Store
    product_id: Annotated[str, StringConstraints(pattern=r"^\w[\w.-]*$", max_length=150)]
    token: SignedData = Field(
        description="The App Store's signed transaction (JWS), or Google Play's purchase token."
    )


class AppStoreNotification(Schema):
    signed_payload: SignedData


class CreditPack(Schema):
    product_id: str
    units: int


class PaymentResponse(Schema):
    id: UUID
    store: Store
    store_transaction_id: str
    product_id: str
    units: int
    amount_minor: int | None = Field(description="Null if the store reports no price.")
    currency: str | None
    status: PaymentStatus
    at: datetime


class PaymentPage(Page[PaymentResponse]):
    pass

"""StoreKit 2 transactions and App Store Server Notifications V2."""

from decimal import Decimal
from typing import Literal, TypeVar

from cryptography import x509
from pydantic import Field, PositiveInt, ValidationError

from pleatwise.core.schemas import Schema
from pleatwise.purchases.app_store_signatures import SignedPayload, verify_signed_data
from pleatwise.purchases.errors import InvalidReceiptError
from pleatwise.purchases.models import RefundEvent, Store, StoreEnvironment
from pleatwise.purchases.schemas import Receipt
from pleatwise.purchases.verification import Price, VerifiedPurchase

Payload = TypeVar("Payload", bound=SignedPayload)


class _Transaction(SignedPayload):
    transaction_id: str
    bundle_id: str
    product_id: str
    type: Literal["Consumable"]
    environment: Literal["Production", "Sandbox"]
    quantity: PositiveInt = 1
    app_account_token: str | None = None
    price_milliunits: int | None = Field(default=None, alias="price")
    currency: str | None = None
    revocation_date: int | None = None
    revocation_percentage: int | None = None


class _NotificationData(Schema):
    signed_transaction_info: str = ""


class _Notification(SignedPayload):
    notification_type: str
    notification_uuid: str = Field(alias="notificationUUID")
    data: _NotificationData = _NotificationData()


class AppStoreVerifier:
    def __init__(self, bundle_id: str, root_certificate: x509.Certificate) -> None:
        self._bundle_id = bundle_id
        self._root_certificate = root_certificate

    def verify_receipt(self, receipt: Receipt) -> VerifiedPurchase:
        transaction = self._decode_transaction(receipt.token)
        if transaction.revocation_date is not None:
            raise InvalidReceiptError("The transaction is revoked")
        price = None
        if transaction.price_milliunits is not None and transaction.currency is not None:
            price = Price(Decimal(transaction.price_milliunits).scaleb(-3), transaction.currency)
        return VerifiedPurchase(
            store=Store.APP_STORE,
            transaction_id=transaction.transaction_id,
            product_id=transaction.product_id,
            quantity=transaction.quantity,
            account_token=transaction.app_account_token,
            environment=StoreEnvironment(transaction.environment.lower()),
            price=price,
        )

    def verify_notification(self, signed_payload: str) -> RefundEvent | None:
        """Return the refund or reversal that the notification reports; None for other types."""
        notification = self._decode_payload(signed_payload, _Notification)
        if notification.notification_type not in ("REFUND", "REFUND_REVERSED"):
            return None
        transaction = self._decode_transaction(notification.data.signed_transaction_info)
        return RefundEvent(
            store=Store.APP_STORE,
            store_transaction_id=transaction.transaction_id,
            event_id=notification.notification_uuid,
            occurred_at=notification.signed_date,
            is_reversal=notification.notification_type == "REFUND_REVERSED",
            percentage_milli=transaction.revocation_percentage,
        )

    def _decode_transaction(self, token: str) -> _Transaction:
        transaction = self._decode_payload(token, _Transaction)
        if transaction.bundle_id != self._bundle_id:
            raise InvalidReceiptError("The transaction belongs to another app")
        return transaction

    def _decode_payload(self, token: str, payload_type: type[Payload]) -> Payload:
        content = verify_signed_data(token, self._root_certificate)
        try:
            return payload_type.model_validate_json(content)
        except ValidationError as error:
            raise InvalidReceiptError("The signed data has an unexpected type") from error

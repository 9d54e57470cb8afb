from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from pleatwise.core.database import Model, Timestamp, UuidPrimaryKey


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class StoreEnvironment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    REFUNDED = "refunded"


class Payment(Model):
    """A store purchase. Purging the account clears `user_id` and keeps the row.

    `refunded_units` is the part of `units` that the store has refunded. `revoked_units` is the part
    of that which the user really lost; it is less when the balance did not cover the refund.
    `needs_completion` marks a Google Play purchase that is still pending or unconsumed.
    """

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("store", "store_transaction_id"),
        Index(None, "user_id", "at", "id"),
        Index(None, "at", postgresql_where=text("needs_completion")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    store: Mapped[Store]
    store_transaction_id: Mapped[str]
    environment: Mapped[StoreEnvironment]
    product_id: Mapped[str]
    quantity: Mapped[int]
    units: Mapped[int]
    amount_minor: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str | None]
    status: Mapped[PaymentStatus]
    refunded_units: Mapped[int] = mapped_column(default=0)
    revoked_units: Mapped[int] = mapped_column(default=0)
    needs_completion: Mapped[bool] = mapped_column(default=False)
    at: Mapped[Timestamp]


class RefundEvent(Model):
    """A store's report of a refund or of its reversal. It can precede the payment.

    A partial refund has `quantity` (Google Play) or `percentage_milli` (App Store, 0 to 100000).
    """

    __tablename__ = "refund_events"

    store: Mapped[Store] = mapped_column(primary_key=True)
    store_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[str] = mapped_column(primary_key=True)
    occurred_at: Mapped[datetime]
    is_reversal: Mapped[bool] = mapped_column(default=False)
    quantity: Mapped[int | None]
    percentage_milli: Mapped[int | None]

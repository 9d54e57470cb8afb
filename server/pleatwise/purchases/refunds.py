"""Applies store refunds. The result depends on neither their order of arrival nor repeats."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_user
from pleatwise.core.context import Context
from pleatwise.core.events import EventType
from pleatwise.purchases.locking import lock_payment
from pleatwise.purchases.models import Payment, PaymentStatus, RefundEvent
from pleatwise.quota.models import QuotaReason
from pleatwise.quota.service import change_balance

FULL_PERCENTAGE_MILLI = 100_000


def record_refund_event(context: Context, event: RefundEvent) -> None:
    with context.database.begin() as session:
        payment = lock_payment(session, event.store, event.store_transaction_id)
        if session.get(RefundEvent, (event.store, event.store_transaction_id, event.event_id)):
            return
        session.add(event)
        if payment is None or payment.status is PaymentStatus.PENDING:
            return
        _adjust_balance(session, payment)
    if payment.user_id is not None:
        context.events.publish_event(payment.user_id, EventType.PAYMENT, payment.id)


def compute_refunded_units(session: Session, payment: Payment) -> int:
    """Return how many of the payment's units its refund events cover."""
    events = session.scalars(
        select(RefundEvent)
        .filter_by(store=payment.store, store_transaction_id=payment.store_transaction_id)
        .order_by(RefundEvent.occurred_at)
    )
    refunded_units = 0
    for event in events:
        if event.is_reversal:
            refunded_units = 0
        elif event.quantity is not None:
            refunded_units += event.quantity * payment.units // payment.quantity
        elif event.percentage_milli is not None:
            refunded_units = round(payment.units * event.percentage_milli / FULL_PERCENTAGE_MILLI)
        else:
            refunded_units = payment.units
    return min(refunded_units, payment.units)


def set_refunded_units(payment: Payment, refunded_units: int) -> None:
    payment.refunded_units = refunded_units
    payment.status = PaymentStatus.REFUNDED if refunded_units else PaymentStatus.COMPLETED


def _adjust_balance(session: Session, payment: Payment) -> None:
    """Take newly refunded units as far as the balance allows; a reversal returns what was taken."""
    user = lock_user(session, payment.user_id) if payment.user_id else None
    refunded_units = compute_refunded_units(session, payment)
    if user is not None:
        if refunded_units > payment.refunded_units:
            delta = -min(refunded_units - payment.refunded_units, user.quota_balance)
            description = "Purchase refunded"
        else:
            delta = max(0, payment.revoked_units - refunded_units)
            description = "Purchase refund reversed"
        change_balance(session, user, delta, QuotaReason.GRANT, description, payment.id)
        payment.revoked_units -= delta
    set_refunded_units(payment, refunded_units)

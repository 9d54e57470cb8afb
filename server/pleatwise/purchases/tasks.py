import logging
from uuid import UUID

from sqlalchemy import delete, select, update

from pleatwise.core.context import Context
from pleatwise.core.errors import DomainError
from pleatwise.purchases.errors import InvalidReceiptError
from pleatwise.purchases.google_play import GooglePlayClient
from pleatwise.purchases.models import Payment, PaymentStatus
from pleatwise.purchases.refunds import record_refund_event
from pleatwise.purchases.schemas import Receipt
from pleatwise.purchases.service import record_purchase

logger = logging.getLogger(__name__)


def complete_google_play_purchases(context: Context, client: GooglePlayClient) -> None:
    """Credit pending purchases that are now paid, and consume the credited ones."""
    with context.database() as session:
        payments = session.scalars(select(Payment).where(Payment.needs_completion)).all()
    for payment in payments:
        try:
            _complete_purchase(context, client, payment)
        except InvalidReceiptError:
            _close_payment(context, payment.id)
        except DomainError:
            fields = {"payment_id": payment.id}
            logger.exception("The next run retries this purchase", extra={"fields": fields})


def import_google_play_refunds(context: Context, client: GooglePlayClient) -> None:
    for event in client.list_refunds():
        record_refund_event(context, event)


def _complete_purchase(context: Context, client: GooglePlayClient, payment: Payment) -> None:
    receipt = Receipt(
        store=payment.store, product_id=payment.product_id, token=payment.store_transaction_id
    )
    purchase = client.verify_receipt(receipt)
    if purchase.is_pending:
        return
    if payment.status is PaymentStatus.PENDING:
        if payment.user_id is None:
            # The account is gone. Google refunds the purchase, since nothing acknowledges it.
            _close_payment(context, payment.id)
            return
        record_purchase(context, payment.user_id, purchase)
    if purchase.needs_consumption:
        client.consume_purchase(receipt)
    _close_payment(context, payment.id)


def _close_payment(context: Context, payment_id: UUID) -> None:
    """Stop following the payment, and drop it if it was never credited."""
    with context.database.begin() as session:
        session.execute(delete(Payment).filter_by(id=payment_id, status=PaymentStatus.PENDING))
        session.execute(update(Payment).filter_by(id=payment_id).values(needs_completion=False))

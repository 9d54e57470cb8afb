from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_active_user
from pleatwise.accounts.models import User
from pleatwise.core.broker import Task
from pleatwise.core.context import Context
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.core.events import EventType
from pleatwise.core.pagination import PageQuery, SortKey, fetch_page
from pleatwise.core.rate_limits import RateLimit
from pleatwise.core.settings import Settings
from pleatwise.purchases import errors, refunds
from pleatwise.purchases.locking import find_payment, lock_payment
from pleatwise.purchases.models import Payment, PaymentStatus, StoreEnvironment
from pleatwise.purchases.schemas import CreditPack, PaymentPage, Receipt
from pleatwise.purchases.stores import Stores
from pleatwise.purchases.verification import VerifiedPurchase
from pleatwise.quota.models import QuotaReason
from pleatwise.quota.service import change_balance

VERIFICATIONS_PER_ACCOUNT = RateLimit("verifications_per_account", 100, timedelta(minutes=15))


def list_credit_packs(settings: Settings) -> list[CreditPack]:
    packs = [
        CreditPack(product_id=key, units=units) for key, units in settings.credit_packs.items()
    ]
    return sorted(packs, key=lambda pack: pack.units)


def list_payments(context: Context, user_id: UUID, query: PageQuery) -> PaymentPage:
    statement = select(Payment).where(Payment.user_id == user_id)
    with context.database() as session:
        page = fetch_page(session, statement, SortKey((Payment.at, Payment.id)), query)
    return PaymentPage(items=page.items, next_cursor=page.next_cursor)


def redeem_receipt(context: Context, stores: Stores, user_id: UUID, receipt: Receipt) -> Payment:
    """Verify `receipt` with its store and credit it once. A replay returns the same payment."""
    VERIFICATIONS_PER_ACCOUNT.record_hit(context, str(user_id))
    # A Google Play token is its own transaction id, so its replay does not depend on Google.
    with context.database() as session:
        payment = find_payment(session, receipt.store, receipt.token)
    if payment and payment.user_id == user_id and payment.status is not PaymentStatus.PENDING:
        return payment
    if receipt.store not in stores.verifiers:
        raise errors.StoreUnavailableError(f"store={receipt.store} is not configured")
    purchase = stores.verifiers[receipt.store].verify_receipt(receipt)
    payment = record_purchase(context, user_id, purchase)
    if payment.needs_completion and payment.status is not PaymentStatus.PENDING:
        # The scheduler runs the same task periodically.
        with suppress(ServiceUnavailableError):
            context.tasks.enqueue_task(Task.COMPLETE_GOOGLE_PLAY_PURCHASES)
    return payment


def record_purchase(context: Context, user_id: UUID, purchase: VerifiedPurchase) -> Payment:
    if (purchase.account_token or "").lower() != str(user_id):
        raise errors.ReceiptAccountMismatchError
    with context.database.begin() as session:
        payment = lock_payment(session, purchase.store, purchase.transaction_id)
        if payment is not None and payment.status is not PaymentStatus.PENDING:
            return payment
        user = lock_active_user(session, user_id)
        if payment is None:
            payment = _create_payment(context.settings, user, purchase)
            session.add(payment)
            session.flush()
        if purchase.price is not None:
            payment.amount_minor = purchase.price.amount_minor
            payment.currency = purchase.price.currency
        payment.needs_completion = purchase.is_pending or purchase.needs_consumption
        if not purchase.is_pending:
            _credit_payment(session, user, payment)
    context.events.publish_event(user_id, EventType.PAYMENT, payment.id)
    return payment


def handle_app_store_notification(context: Context, stores: Stores, signed_payload: str) -> None:
    if stores.app_store is None:
        raise errors.AppStoreNotConfiguredError
    event = stores.app_store.verify_notification(signed_payload)
    if event is not None:
        refunds.record_refund_event(context, event)


def _create_payment(settings: Settings, user: User, purchase: VerifiedPurchase) -> Payment:
    sandbox_emails = {email.lower() for email in settings.sandbox_account_emails}
    if purchase.environment is StoreEnvironment.SANDBOX and user.email not in sandbox_emails:
        raise errors.SandboxNotAllowedError
    if purchase.product_id not in settings.credit_packs:
        # The user has paid, so the app must keep the receipt until the operator adds the pack.
        raise errors.StoreUnavailableError(f"CREDIT_PACKS lacks productId={purchase.product_id}")
    return Payment(
        user_id=user.id,
        store=purchase.store,
        store_transaction_id=purchase.transaction_id,
        environment=purchase.environment,
        product_id=purchase.product_id,
        quantity=purchase.quantity,
        units=settings.credit_packs[purchase.product_id] * purchase.quantity,
        amount_minor=None,
        currency=None,
        status=PaymentStatus.PENDING,
    )


def _credit_payment(session: Session, user: User, payment: Payment) -> None:
    """Credit the units, less any whose refund arrived before the receipt."""
    payment.revoked_units = refunds.compute_refunded_units(session, payment)
    refunds.set_refunded_units(payment, payment.revoked_units)
    delta, description = payment.units - payment.revoked_units, f"Bought {payment.units} credits"
    change_balance(session, user, delta, QuotaReason.PURCHASE, description, payment.id)

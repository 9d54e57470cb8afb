"""Serializes the receipts and refunds of one store transaction."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pleatwise.purchases.models import Payment, Store


def lock_payment(session: Session, store: Store, transaction_id: str) -> Payment | None:
    """Lock the transaction, whether or not it has a payment yet, and return that payment.

    Take this lock before the user's.
    """
    lock_key = func.hashtextextended(f"{store}:{transaction_id}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return find_payment(session, store, transaction_id)


def find_payment(session: Session, store: Store, transaction_id: str) -> Payment | None:
    statement = select(Payment).filter_by(store=store, store_transaction_id=transaction_id)
    return session.scalar(statement)

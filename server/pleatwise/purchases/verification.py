"""The interface between purchases and the stores."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol

from pleatwise.purchases.models import Store, StoreEnvironment
from pleatwise.purchases.schemas import Receipt

# The ISO 4217 currencies whose minor unit is not a hundredth.
_MINOR_UNIT_DIGITS = {
    **dict.fromkeys(("BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"), 0),
    **dict.fromkeys(("PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"), 0),
    **dict.fromkeys(("BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"), 3),
}


@dataclass(frozen=True)
class Price:
    amount: Decimal
    currency: str

    @property
    def amount_minor(self) -> int:
        return round(self.amount.scaleb(_MINOR_UNIT_DIGITS.get(self.currency, 2)))


@dataclass(frozen=True)
class VerifiedPurchase:
    """What the store confirms. `account_token` is the user id that the app passed to it."""

    store: Store
    transaction_id: str
    product_id: str
    quantity: int
    account_token: str | None
    environment: StoreEnvironment
    price: Price | None
    is_pending: bool = False
    needs_consumption: bool = False


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: Receipt) -> VerifiedPurchase:
        """Raises `InvalidReceiptError` or `StoreUnavailableError`."""

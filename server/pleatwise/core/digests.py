"""Keyed hashes, for values that are compared but must not be stored."""

import hmac

from pleatwise.core.settings import Settings


def compute_digest(settings: Settings, purpose: str, value: str) -> str:
    """Return the HMAC of `value` under the secret key; digests differ for each `purpose`."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}\0{value}".encode(), "sha256").hexdigest()

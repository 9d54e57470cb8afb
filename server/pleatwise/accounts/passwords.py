"""Password hashing with Argon2id."""

from passlib.context import CryptContext

# OWASP's recommended minimum; its 19 MiB per hash bounds the memory of concurrent sign-ins.
_hasher = CryptContext(
    ["argon2"], argon2__memory_cost=19456, argon2__time_cost=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return _hasher.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None takes equally long."""
    return _hasher.verify(password, password_hash)

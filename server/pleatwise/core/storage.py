"""File storage in a local directory or an S3-compatible bucket."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress

from obstore.exceptions import BaseError
from obstore.store import LocalStore, from_url

from pleatwise.core.errors import ServiceUnavailableError

MAX_RETRY_COUNT = 3


class Storage:
    """Writes are atomic. A failure of the store raises `ServiceUnavailableError`."""

    def __init__(self, url: str) -> None:
        self._store = (
            LocalStore.from_url(url, mkdir=True)
            if url.startswith("file://")
            else from_url(url, retry_config={"max_retries": MAX_RETRY_COUNT})
        )

    def read_file(self, path: str) -> bytes:
        """Raises `FileNotFoundError` if `path` does not exist."""
        with _translate_errors():
            return self._store.get(path).bytes().to_bytes()

    def write_file(self, path: str, content: bytes) -> None:
        with _translate_errors():
            self._store.put(path, content)

    def delete_file(self, path: str) -> None:
        with _translate_errors(), suppress(FileNotFoundError):
            self._store.delete(path)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except BaseError as error:
        raise ServiceUnavailableError("The media store is unavailable") from error

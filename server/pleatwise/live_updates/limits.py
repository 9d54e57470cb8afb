"""Bounds the open event streams, since each holds one of the broker's Redis connections."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

MAX_STREAMS_PER_ACCOUNT = 8
MAX_STREAMS_PER_PROCESS = 1000

_stream_counts: Counter[UUID] = Counter()


class TooManyStreamsError(Exception):
    pass


@contextmanager
def count_stream(user_id: UUID) -> Iterator[None]:
    """Count a stream during the block. Only the event loop's thread may call this."""
    if (
        _stream_counts[user_id] >= MAX_STREAMS_PER_ACCOUNT
        or _stream_counts.total() >= MAX_STREAMS_PER_PROCESS
    ):
        raise TooManyStreamsError
    _stream_counts[user_id] += 1
    try:
        yield
    finally:
        _stream_counts[user_id] -= 1
        if not _stream_counts[user_id]:
            del _stream_counts[user_id]

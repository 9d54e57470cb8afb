"""Shares a process's capacity for slow requests between accounts."""

import asyncio
from collections.abc import AsyncIterator, Hashable
from contextlib import asynccontextmanager
from weakref import WeakValueDictionary


class FairLimiter:
    """Admits `slot_count` holders at a time, and only one per key.

    Waiting occupies no thread, and a key's backlog queues for one slot while the rest stay free.
    """

    def __init__(self, slot_count: int) -> None:
        self._slots = asyncio.Semaphore(slot_count)
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    @asynccontextmanager
    async def hold_slot(self, key: Hashable) -> AsyncIterator[None]:
        lock = self._locks.setdefault(key, asyncio.Lock())
        async with lock, self._slots:
            yield

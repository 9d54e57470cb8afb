import asyncio

from pleatwise.core.concurrency import FairLimiter


def list_admitted(slot_count, keys):
    """Request a slot for each key, release none, and return the keys that hold one."""
    admitted = []

    async def hold_forever(limiter, key):
        async with limiter.hold_slot(key):
            admitted.append(key)
            await asyncio.Future()

    async def start_requests():
        limiter = FairLimiter(slot_count)
        tasks = [asyncio.create_task(hold_forever(limiter, key)) for key in keys]
        await asyncio.wait(tasks, timeout=0)
        return list(admitted)

    return asyncio.run(start_requests())


def test_holders_are_limited_to_the_slot_count():
    assert list_admitted(2, ["a", "b", "c"]) == ["a", "b"]


def test_backlog_of_one_key_leaves_a_slot_for_another():
    assert list_admitted(2, ["a", "a", "a", "b"]) == ["a", "b"]


def test_keys_take_turns_for_a_released_slot():
    limiter, order = FairLimiter(1), []

    async def hold_briefly(key):
        async with limiter.hold_slot(key):
            order.append(key)
            await asyncio.sleep(0)

    async def run_requests():
        await asyncio.gather(*map(hold_briefly, "aaab"))

    asyncio.run(run_requests())

    assert order == ["a", "b", "a", "a"]

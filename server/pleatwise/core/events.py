"""Per-user change notifications over Redis pub/sub. Delivery is best effort."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum
from uuid import UUID

import redis
import redis.asyncio

from pleatwise.core.broker import REDIS_TIMEOUT_SECONDS
from pleatwise.core.schemas import Schema
from pleatwise.core.settings import Settings

logger = logging.getLogger(__name__)


class EventType(StrEnum):
    GENERATION = "generation"
    PROJECT = "project"
    PAYMENT = "payment"


class Event(Schema):
    """The record `id` of kind `type` has changed."""

    type: EventType
    id: UUID


class EventBus:
    def __init__(self, settings: Settings, client: redis.Redis) -> None:
        self._settings = settings
        self._client = client

    def publish_event(self, user_id: UUID, event_type: EventType, record_id: UUID) -> None:
        event = Event(type=event_type, id=record_id)
        try:
            self._client.publish(self._get_channel(user_id), event.model_dump_json())
        except redis.RedisError:
            logger.warning("An event was not published; clients fall back to polling")

    @asynccontextmanager
    async def subscribe_to_events(self, user_id: UUID) -> AsyncIterator[AsyncIterator[str]]:
        """Yield the JSON of each `Event` that is published for `user_id` from now on."""
        client = redis.asyncio.Redis.from_url(
            self._settings.redis_url,
            decode_responses=True,
            socket_timeout=None,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self._get_channel(user_id))
            await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)  # The confirmation.
            yield (
                message["data"]
                async for message in subscription.listen()
                if message["type"] == "message"
            )

    def _get_channel(self, user_id: UUID) -> str:
        return f"{self._settings.redis_key_prefix}events:{user_id}"

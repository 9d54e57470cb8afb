"""Constructs the adapters that the entry points share."""

from functools import cache

from celery import Celery
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from pleatwise.core.broker import REDIS_TIMEOUT_SECONDS, CeleryTaskQueue
from pleatwise.core.context import Context
from pleatwise.core.database import Database
from pleatwise.core.events import EventBus
from pleatwise.core.settings import Settings
from pleatwise.core.storage import Storage
from pleatwise.imaging.generator import ImageGenerator


def create_context(settings: Settings, celery: Celery) -> Context:
    """Opens no connection yet, so a worker may fork afterwards."""
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )
    return Context(
        settings=settings,
        database=Database(settings.database_url),
        storage=Storage(settings.media_storage_url),
        redis=redis,
        events=EventBus(settings, redis),
        tasks=CeleryTaskQueue(celery),
    )


@cache
def load_local_generator() -> ImageGenerator:
    # Imported here, so that only the processes that render load the model and its libraries.
    from pleatwise.imaging.local_generator import LocalImageGenerator
    from pleatwise.imaging.render.preview import warm_up_renderer

    warm_up_renderer()
    return LocalImageGenerator()

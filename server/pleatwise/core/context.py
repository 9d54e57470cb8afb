"""The adapters that services use. One instance serves a whole process."""

from dataclasses import dataclass

from redis import Redis

from pleatwise.core.broker import TaskQueue
from pleatwise.core.database import Database
from pleatwise.core.events import EventBus
from pleatwise.core.settings import Settings
from pleatwise.core.storage import Storage


@dataclass(frozen=True)
class Context:
    settings: Settings
    database: Database
    storage: Storage
    redis: Redis
    events: EventBus
    tasks: TaskQueue

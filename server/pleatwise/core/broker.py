"""Publishes background tasks through Celery."""

from enum import StrEnum
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError

from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.core.logs import request_id
from pleatwise.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2
LOWEST_PRIORITY = 9
REQUEST_ID_HEADER = "request_id"


class Queue(StrEnum):
    RENDER = "render"
    SWEEP = "sweep"
    BACKGROUND = "background"


class Task(StrEnum):
    """The names under which workers register tasks."""

    ANALYZE_PROJECT = "analyze_project"
    RUN_GENERATION = "run_generation"
    SETTLE_OVERDUE_WORK = "settle_overdue_work"
    SEND_CODE = "send_code"
    PURGE_DATA = "purge_data"
    COMPLETE_GOOGLE_PLAY_PURCHASES = "complete_google_play_purchases"
    IMPORT_GOOGLE_PLAY_REFUNDS = "import_google_play_refunds"


class TaskQueue(Protocol):
    def enqueue_task(self, task: Task, *arguments: str, priority: int = 0) -> None:
        """Publish `task`, or raise `ServiceUnavailableError` within a few seconds.

        Workers take the lowest `priority` first. A caller passes the number of such tasks that the
        account already has, so that accounts take turns and a burst delays no one else.
        """


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def enqueue_task(self, task: Task, *arguments: str, priority: int = 0) -> None:
        try:
            self._celery.send_task(
                task.value,
                arguments,
                priority=min(priority, LOWEST_PRIORITY),
                headers={REQUEST_ID_HEADER: request_id.get()},
                # This keeps the arguments, which can be e-mail addresses, out of the logs.
                argsrepr="()",
            )
        except OperationalError as error:
            raise ServiceUnavailableError("The broker is unavailable") from error


def create_celery(settings: Settings) -> Celery:
    celery = Celery("pleatwise", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
            "priority_steps": list(range(LOWEST_PRIORITY + 1)),
        },
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1},
        task_ignore_result=True,
        task_queues={queue.value: {} for queue in Queue},
        task_default_queue=Queue.BACKGROUND.value,
        task_routes={
            Task.ANALYZE_PROJECT.value: {"queue": Queue.RENDER.value},
            Task.RUN_GENERATION.value: {"queue": Queue.RENDER.value},
            Task.SETTLE_OVERDUE_WORK.value: {"queue": Queue.SWEEP.value},
        },
    )
    return celery

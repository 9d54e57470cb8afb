"""The release entry point of workers and the scheduler: `celery --app pleatwise.worker`."""

from typing import Any

from celery import signals

from pleatwise.bootstrap import create_context, load_local_generator
from pleatwise.core.broker import REQUEST_ID_HEADER, Queue, create_celery
from pleatwise.core.logs import configure_logging, request_id
from pleatwise.core.settings import Settings
from pleatwise.jobs import Jobs, register_jobs
from pleatwise.purchases.stores import create_stores

# The first start on a machine compiles the renderer's kernels.
PROCESS_START_TIMEOUT_SECONDS = 300

configure_logging()
settings = Settings()
app = create_celery(settings)
app.conf.worker_proc_alive_timeout = PROCESS_START_TIMEOUT_SECONDS
register_jobs(
    app, Jobs(create_context(settings, app), create_stores(settings), load_local_generator)
)


@signals.setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery configures logging itself unless this signal has a receiver."""


@signals.task_prerun.connect
def adopt_request_id(task: Any, **_: object) -> None:
    request_id.set(task.request.get(REQUEST_ID_HEADER))


@signals.worker_process_init.connect
def preload_generator(**_: object) -> None:
    if Queue.RENDER in app.amqp.queues.consume_from:
        load_local_generator()

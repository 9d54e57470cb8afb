"""Registers the features' tasks with Celery, and schedules the periodic ones."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from aiosmtplib import SMTPException
from celery import Celery
from sqlalchemy.exc import OperationalError

from pleatwise.accounts import tasks as accounts
from pleatwise.accounts.models import CodePurpose
from pleatwise.core.broker import Task
from pleatwise.core.context import Context
from pleatwise.core.rate_limits import purge_expired_counters
from pleatwise.generations import tasks as generations
from pleatwise.generations.lifecycle import refund_overdue_generations
from pleatwise.generations.retention import purge_unused_uploads
from pleatwise.health.service import record_heartbeat
from pleatwise.imaging.generator import ImageGenerator
from pleatwise.media.files import purge_detached_files
from pleatwise.projects import tasks as projects
from pleatwise.purchases import tasks as purchases
from pleatwise.purchases.stores import Stores

SCHEDULE = {
    Task.SETTLE_OVERDUE_WORK: timedelta(seconds=5),
    Task.PURGE_DATA: timedelta(minutes=10),
    Task.COMPLETE_GOOGLE_PLAY_PURCHASES: timedelta(minutes=10),
    Task.IMPORT_GOOGLE_PLAY_REFUNDS: timedelta(hours=1),
}


@dataclass(frozen=True)
class Jobs:
    """One method per `Task`, of the same name. Arguments arrive from the broker as strings."""

    context: Context
    stores: Stores
    get_generator: Callable[[], ImageGenerator]

    def analyze_project(self, project_id: str) -> None:
        projects.analyze_project(self.context, self.get_generator(), UUID(project_id))

    def run_generation(self, generation_id: str) -> None:
        generations.run_generation(self.context, self.get_generator(), UUID(generation_id))

    def settle_overdue_work(self) -> None:
        refund_overdue_generations(self.context)
        projects.fail_overdue_analyses(self.context)
        record_heartbeat(self.context)

    def send_code(self, email: str, purpose: str) -> None:
        accounts.send_code(self.context, email, CodePurpose(purpose))

    def purge_data(self) -> None:
        accounts.purge_deleted_accounts(self.context)
        accounts.purge_expired_credentials(self.context)
        purge_expired_counters(self.context)
        purge_unused_uploads(self.context)
        purge_detached_files(self.context)

    def complete_google_play_purchases(self) -> None:
        if self.stores.google_play is not None:
            purchases.complete_google_play_purchases(self.context, self.stores.google_play)

    def import_google_play_refunds(self) -> None:
        if self.stores.google_play is not None:
            purchases.import_google_play_refunds(self.context, self.stores.google_play)


def register_jobs(celery: Celery, jobs: Jobs) -> None:
    """Every task is safe to repeat, so it is retried if the relay or the database is down."""
    for task in Task:
        register = celery.task(
            name=task.value,
            shared=False,
            typing=False,
            autoretry_for=(SMTPException, OperationalError),
            retry_backoff=5,
            max_retries=3,
        )
        register(getattr(jobs, task.value))
    # A render that outlives its refund is killed, which frees its process.
    time_limit = {"time_limit": jobs.context.settings.generation_timeout_seconds}
    celery.conf.update(
        task_annotations={
            Task.ANALYZE_PROJECT.value: time_limit,
            Task.RUN_GENERATION.value: time_limit,
        },
        # A worker holds one message per process, so that priorities and idle workers count.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            task.value: {
                "task": task.value,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for task, interval in SCHEDULE.items()
        },
    )

"""The API with the fake generator, and a task queue that a test runs step by step."""

import shutil
from collections import deque
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from datetime import timedelta
from threading import Barrier
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy import delete, func, select, update

from dev.fake_generator import FakeImageGenerator
from dev.fake_store import create_fake_stores
from dev.inbox import find_free_port
from dev.sample_data import create_account
from pleatwise.bootstrap import create_context
from pleatwise.catalog.models import Fabric
from pleatwise.catalog.seed import load_seed_fabrics
from pleatwise.core.broker import Task, create_celery
from pleatwise.core.database import Database
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.jobs import Jobs
from pleatwise.tables import metadata
from tests.support.account import Account
from tests.support.files import convert_url_to_path

SEED_FABRIC_IDS = [fabric.id for fabric in load_seed_fabrics()]


@dataclass(frozen=True)
class QueuedTask:
    task: Task
    arguments: tuple[str, ...]
    priority: int


class ManualTaskQueue:
    def __init__(self):
        self.queued = deque()
        self.is_available = True

    def enqueue_task(self, task, *arguments, priority=0):
        if not self.is_available:
            raise ServiceUnavailableError
        self.queued.append(QueuedTask(task, arguments, priority))

    def list_priorities(self, task):
        return [queued.priority for queued in self.queued if queued.task is task]


class ServerUnderTest:
    """Construction removes what earlier tests left, apart from the seed catalog."""

    def __init__(self, app, context, inbox):
        self.app = app
        self.inbox = inbox
        self.tasks = ManualTaskQueue()
        self.generator = FakeImageGenerator()
        self.client = TestClient(app)
        app.state.context = replace(context, tasks=self.tasks)
        app.state.stores = create_fake_stores()
        self._user_file_directory = (
            convert_url_to_path(context.settings.media_storage_url) / "users"
        )
        self._remove_data()

    @property
    def context(self):
        return self.app.state.context

    @property
    def jobs(self):
        return Jobs(self.context, self.app.state.stores, lambda: self.generator)

    def replace_adapters(self, **adapters):
        self.app.state.context = replace(self.context, **adapters)

    def change_settings(self, **values):
        self.replace_adapters(settings=self.context.settings.model_copy(update=values))

    def stop_reaching_redis(self):
        """Switch to the real broker and event adapters, on a port where nothing listens."""
        self.change_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}")
        settings = self.context.settings
        context = create_context(settings, create_celery(settings))
        self.replace_adapters(redis=context.redis, events=context.events, tasks=context.tasks)

    def stop_reaching_database(self):
        self.replace_adapters(database=Database(f"postgresql://127.0.0.1:{find_free_port()}"))

    def create_account(self, balance=0, email=None):
        email = email or f"{uuid4().hex}@example.com"
        return self.open_session(create_account(self.context, email, balance).token)

    def open_session(self, token):
        return Account(self, token)

    def run_tasks(self):
        while self.tasks.queued:
            queued = self.tasks.queued.popleft()
            getattr(self.jobs, queued.task)(*queued.arguments)

    def execute(self, statement):
        with self.context.database.begin() as session:
            session.execute(statement)

    def fetch_rows(self, model):
        with self.context.database() as session:
            return session.scalars(select(model)).all()

    def count_rows(self, table):
        with self.context.database() as session:
            return session.scalar(select(func.count()).select_from(table))

    def age_rows(self, column, **duration):
        """Move `column` of every row into the past, as if `duration` had elapsed."""
        self.execute(update(column.class_).values({column: column - timedelta(**duration)}))

    def list_user_files(self):
        return {path for path in self._user_file_directory.rglob("*") if path.is_file()}

    def _remove_data(self):
        with self.context.database.begin() as session:
            for table in reversed(metadata.sorted_tables):
                if table is not Fabric.__table__:
                    session.execute(delete(table))
            session.execute(delete(Fabric).where(Fabric.id.not_in(SEED_FABRIC_IDS)))
            session.execute(update(Fabric).where(~Fabric.active).values(active=True))
        shutil.rmtree(self._user_file_directory, ignore_errors=True)
        self.inbox.clear_mails()


def run_concurrently(functions):
    """Start all `functions` at the same moment, and return their results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))

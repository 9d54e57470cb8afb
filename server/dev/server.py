"""Runs the API, a worker and the scheduler in one process, with the stand-ins handed in."""

import json
import socket
from threading import Thread

import uvicorn
from celery import Celery, beat
from fastapi.middleware.cors import CORSMiddleware

from dev import sample_data
from dev.control_routes import create_control_router
from dev.environment import create_seeded_context
from dev.fake_store import create_fake_stores
from dev.generator_switch import GeneratorSwitch
from dev.inbox import Inbox
from pleatwise.api import create_api
from pleatwise.core.broker import create_celery
from pleatwise.core.settings import Settings
from pleatwise.jobs import Jobs, register_jobs

WORKER_THREAD_COUNT = 8


def run_server(
    settings: Settings, listener: socket.socket, inbox: Inbox, generator_mode: str
) -> None:
    """Print one JSON line when ready, and serve until SIGINT or SIGTERM."""
    context = create_seeded_context(settings)
    sample_data.create_test_logins(context)

    stores = create_fake_stores()
    switch = GeneratorSwitch(generator_mode, settings.generation_timeout_seconds)
    Thread(target=switch.get_generator, daemon=True).start()
    jobs = Jobs(context, stores, switch.get_generator)
    jobs.settle_overdue_work()
    celery = create_celery(settings)
    register_jobs(celery, jobs)
    _start_worker_and_scheduler(celery)

    app = create_api(context, stores)
    app.include_router(create_control_router(switch, inbox))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    _print_ready_line(listener)
    config = uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=2)
    uvicorn.Server(config).run([listener])


def _start_worker_and_scheduler(celery: Celery) -> None:
    celery.set_default()
    worker = celery.WorkController(
        pool_cls="threads",
        concurrency=WORKER_THREAD_COUNT,
        without_heartbeat=True,
        without_mingle=True,
        without_gossip=True,
    )
    Thread(target=worker.start, daemon=True).start()
    scheduler = beat.Service(celery, scheduler_cls=celery.conf.beat_scheduler)
    Thread(target=scheduler.start, daemon=True).start()


def _print_ready_line(listener: socket.socket) -> None:
    host, port = listener.getsockname()
    api_url = f"http://{host}:{port}"
    logins = [
        {"email": email, "password": sample_data.PASSWORD} for email, *_ in sample_data.TEST_LOGINS
    ]
    line = json.dumps({"apiUrl": api_url, "inboxUrl": f"{api_url}/dev/inbox", "logins": logins})
    print(line, flush=True)

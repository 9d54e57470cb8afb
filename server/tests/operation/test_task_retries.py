from unittest.mock import DEFAULT, patch

from sqlalchemy.exc import OperationalError

from pleatwise.core.broker import Task, create_celery
from pleatwise.generations import lifecycle
from pleatwise.jobs import register_jobs


def test_generation_runs_after_a_short_database_outage(server, account):
    generation_id = account.queue_preview()
    celery = create_celery(server.context.settings)
    register_jobs(celery, server.jobs)
    outage = OperationalError(None, None, ConnectionError())

    with patch.object(
        lifecycle,
        "claim_generation",
        wraps=lifecycle.claim_generation,
        side_effect=[outage, DEFAULT],
    ):
        celery.tasks[Task.RUN_GENERATION].apply([generation_id])

    assert account.get_generation(generation_id)["status"] == "succeeded"

"""The release entry points, configured through the environment."""

import json
import re

import pytest
from pydantic import ValidationError

from dev.environment import dump_settings
from pleatwise.bootstrap import create_context
from pleatwise.core.broker import create_celery
from pleatwise.core.settings import Settings
from pleatwise.generations.models import Generation
from tests.support.processes import run_python, start_python, wait_until
from tests.support.sign_up import EMAIL, sign_up


@pytest.fixture
def environment(shared_context):
    return dump_settings(shared_context.settings)


@pytest.fixture
def load_settings(environment, monkeypatch):
    def load_with_changes(**changes):
        for name, value in (environment | changes).items():
            monkeypatch.setenv(name, value)
        return Settings(_env_file=None)

    return load_with_changes


def start_celery(environment, *arguments, stderr=None):
    command = ("-m", "celery", "--app", "pleatwise.worker", *arguments)
    return start_python(*command, stderr=stderr, **environment)


def start_worker(environment, queue, stderr=None):
    arguments = ("worker", "--queues", queue, "--concurrency", "1")
    return start_celery(environment, *arguments, stderr=stderr)


def use_real_broker(server):
    settings = server.context.settings
    server.replace_adapters(tasks=create_context(settings, create_celery(settings)).tasks)


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "SMTP_HOST", "SMTP_SENDER", "DATABASE_URL", "REDIS_URL"]
)
def test_required_setting_has_no_default(load_settings, name):
    with pytest.raises(ValidationError, match=name.lower()):
        load_settings(**{name: ""})


def test_half_configured_store_is_refused(load_settings):
    with pytest.raises(ValidationError, match="must be set together"):
        load_settings(APP_STORE_BUNDLE_ID="com.example.pleatwise")


def test_api_refuses_a_short_secret_without_printing_it(environment):
    result = run_python("-c", "import pleatwise.main", **environment | {"SECRET_KEY": "hunter2"})

    assert result.returncode == 1
    assert "secret_key" in result.stderr
    assert "hunter2" not in result.stderr


@pytest.mark.parametrize("module", ["pleatwise.main", "pleatwise.worker"])
def test_entry_point_refuses_to_start_and_names_the_missing_settings(environment, module):
    missing = {"SECRET_KEY": "", "SMTP_HOST": ""}

    result = run_python("-c", f"import {module}", **environment | missing)

    assert result.returncode == 1
    assert all(name.lower() in result.stderr for name in missing)


def test_api_has_no_development_route(environment):
    script = (
        "from fastapi.testclient import TestClient; from pleatwise.main import app; "
        "print(TestClient(app).post('/dev/users', json={}).status_code)"
    )

    assert run_python("-c", script, **environment).stdout == "404\n"


def test_background_worker_sends_mail(server, environment):
    use_real_broker(server)
    with start_worker(environment, "background"):
        sign_up(server)

        [mail] = wait_until(lambda: server.inbox.list_mails(EMAIL))

    assert mail.code


def test_worker_logs_the_id_of_the_request_that_queued_its_task(
    server, account, environment, tmp_path
):
    use_real_broker(server)
    photo_key = account.upload_photo().json()["photoKey"]
    for path in server.list_user_files():
        path.unlink()
    response = account.post("/projects", json={"photoKey": photo_key})

    log_path = tmp_path / "worker.log"
    with log_path.open("w") as log, start_worker(environment, "render", stderr=log):
        match = wait_until(lambda: re.search(".*Analysis failed.*\n", log_path.read_text()))

    assert json.loads(match[0])["request_id"] == response.headers["X-Request-Id"]


def test_render_worker_runs_the_real_generator(server, account, environment):
    corners = [[0.3, 0.2], [0.7, 0.2], [0.7, 0.7], [0.3, 0.7]]
    use_real_broker(server)
    project_id = account.create_project()["id"]
    account.patch(f"/projects/{project_id}", json={"windows": [{"corners": corners}]})
    generation_id = account.queue_preview(projectId=project_id)

    with start_worker(environment, "render"):
        wait_until(lambda: account.get_generation(generation_id)["finishedAt"])

    assert account.get_generation(generation_id)["status"] == "succeeded"


def test_scheduler_refunds_a_generation_whose_task_was_lost(server, account, environment):
    account.queue_preview()
    server.age_rows(Generation.created_at, seconds=120)

    with start_celery(environment, "beat"), start_worker(environment, "sweep"):
        assert wait_until(lambda: account.get_balance() == 5)

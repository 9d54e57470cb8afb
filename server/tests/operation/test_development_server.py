import json

import httpx
import pytest

from dev.inbox import find_free_port
from tests.support.processes import run_python, start_python


@pytest.fixture(scope="module")
def ready_line():
    with start_python("-m", "dev", "--isolated", "--port", "0", "--generator", "hang") as process:
        yield json.loads(process.stdout.readline())


@pytest.fixture
def client(ready_line):
    with httpx.Client(base_url=ready_line["apiUrl"], timeout=60) as client:
        yield client


def test_listens_on_loopback_by_default(ready_line):
    assert ready_line["apiUrl"].startswith("http://127.0.0.1:")


def test_printed_logins_sign_in(ready_line, client):
    responses = [client.post("/auth/sign-in", json=login) for login in ready_line["logins"]]

    assert {response.status_code for response in responses} == {200}


def test_created_user_has_the_requested_balance_and_history(client):
    user = client.post("/dev/users", json={"balance": 3, "generationCount": 2}).json()
    client.headers["Authorization"] = f"Bearer {user['token']}"

    statuses = [item["status"] for item in client.get("/generations").json()["items"]]

    assert (client.get("/me").json()["quotaBalance"], statuses) == (3, ["succeeded"] * 2)


@pytest.mark.parametrize(
    ("name", "scheme", "expected_start"),
    [("DATABASE_URL", "postgresql", "Start PostgreSQL"), ("REDIS_URL", "redis", "Start Redis")],
)
def test_missing_service_is_explained_in_one_line(name, scheme, expected_start):
    url = f"{scheme}://127.0.0.1:{find_free_port()}"

    result = run_python("-m", "dev", "--isolated", "--port", "0", **{name: url})

    [line] = result.stderr.splitlines()
    assert (result.returncode, line[: len(expected_start)]) == (1, expected_start)

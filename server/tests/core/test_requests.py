import json
import logging
from unittest.mock import patch

import pytest

from pleatwise.core.logs import JsonFormatter
from tests.support.account import read_error
from tests.support.sign_up import EMAIL, PASSWORD, register_account

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = json.dumps({"email": "x" * 300_000}).encode()


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(JsonFormatter())
    caplog.set_level(logging.INFO, "pleatwise")
    return caplog


def test_unknown_route_gets_the_error_body(server):
    assert read_error(server.client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"\xff", b'{"email": "a@example.com", "password": "\\ud800"}']
)
def test_malformed_body_is_refused(server, body):
    response = server.client.post("/auth/sign-in", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "body", [OVERSIZED_BODY, iter([OVERSIZED_BODY])], ids=["declared length", "chunked"]
)
def test_oversized_body_is_refused(server, body):
    response = server.client.post("/auth/sign-in", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (413, "request_too_large")


def test_body_that_is_nested_too_deeply_is_refused(server):
    response = server.client.post("/auth/sign-in", content="[" * 100_000, headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


def test_unhandled_exception_reveals_no_detail(account):
    with patch("pleatwise.quota.service.list_quota_events", side_effect=RuntimeError("detail")):
        response = account.get("/quota-events")

    assert read_error(response) == (500, "internal_error")
    assert "detail" not in response.text


def test_unreachable_database_gives_503(server, account):
    server.stop_reaching_database()

    assert read_error(account.get("/me")) == (503, "service_unavailable")


def test_account_data_is_not_cached(account):
    assert account.get("/me").headers["Cache-Control"] == "no-store"


def test_log_line_has_the_request_id_and_the_route(account, log):
    response = account.get("/fabrics/oat-linen")

    entry = json.loads(log.text.splitlines()[-1])

    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["route"], entry["status"]) == ("/fabrics/{fabric_id}", 200)


def test_logs_hold_no_address_secret_or_search_text(server, log):
    account = register_account(server)
    account.get("/generations?search=Lovelace")

    assert log.text
    assert not any(text in log.text for text in (EMAIL, PASSWORD, account.token, "Lovelace"))


def test_address_in_an_exception_is_redacted(log):
    logging.getLogger("pleatwise").error("Failed", exc_info=ValueError(f"Key (email)=({EMAIL})"))

    assert json.loads(log.text)["exception"] == "ValueError: Key (email)=([e-mail])"

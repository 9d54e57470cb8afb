"""Another user's records are out of reach on every route."""

import re
from uuid import uuid4

import pytest

from tests.support.account import read_error

PUBLIC_OPERATIONS = {
    "signUp",
    "resendCode",
    "verifyEmail",
    "signIn",
    "requestPasswordReset",
    "resetPassword",
    "getSwatch",
    "getHealth",
    "getTerms",
    "getPrivacyPolicy",
    "receiveAppStoreNotification",
}


@pytest.fixture
def generation(account):
    return account.run_preview()


@pytest.fixture
def stranger(server):
    return server.create_account(balance=0)


def test_every_other_route_needs_a_token(server):
    responses = {
        operation["operationId"]: server.client.request(method, re.sub("{.*?}", uuid4().hex, path))
        for path, operations in server.app.openapi()["paths"].items()
        for method, operation in operations.items()
    }

    reachable = {name for name, response in responses.items() if response.status_code != 401}

    assert reachable == PUBLIC_OPERATIONS


def test_stranger_cannot_read_a_photo(generation, stranger):
    response = stranger.get(f"/media/{generation['photoKey']}")

    assert read_error(response) == (404, "media_not_found")


@pytest.mark.parametrize("field", ["imageKey", "thumbnailKey"])
def test_stranger_cannot_read_an_output(generation, stranger, field):
    response = stranger.get(f"/media/{generation['outputs'][0][field]}")

    assert read_error(response) == (404, "media_not_found")


def test_stranger_cannot_create_a_project_on_a_photo(generation, stranger):
    response = stranger.post("/projects", json={"photoKey": generation["photoKey"]})

    assert read_error(response) == (404, "upload_not_found")


def test_stranger_cannot_read_a_project(account, stranger):
    response = stranger.get(f"/projects/{account.project['id']}")

    assert read_error(response) == (404, "project_not_found")


def test_stranger_cannot_change_a_project(account, stranger):
    response = stranger.patch(f"/projects/{account.project['id']}", json={"name": "Mine"})

    assert read_error(response) == (404, "project_not_found")


def test_stranger_cannot_generate_on_a_project(server, account):
    response = server.create_account(balance=5).request_preview(projectId=account.project["id"])

    assert read_error(response) == (404, "project_not_found")


def test_stranger_cannot_read_a_generation(generation, stranger):
    response = stranger.get(f"/generations/{generation['id']}")

    assert read_error(response) == (404, "generation_not_found")


def test_stranger_cannot_delete_a_generation(account, generation, stranger):
    response = stranger.delete(f"/generations/{generation['id']}")

    assert read_error(response) == (404, "generation_not_found")
    assert account.get_generation(generation["id"]) == generation


def test_stranger_cannot_replay_an_idempotency_key(account, stranger):
    account.queue_preview(idempotency_key="key")

    response = stranger.request_preview("key", projectId=account.project["id"])

    assert read_error(response) == (404, "project_not_found")


@pytest.mark.parametrize("path", ["/generations", "/quota-events", "/ledger-entries", "/payments"])
def test_stranger_lists_none_of_the_records(account, generation, stranger, path):
    account.redeem_receipt(account.create_fake_receipt())

    assert account.list_items(path) != []
    assert stranger.list_items(path) == []

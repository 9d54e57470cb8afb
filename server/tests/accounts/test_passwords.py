import pytest

from tests.support.account import read_error
from tests.support.sign_up import (
    EMAIL,
    PASSWORD,
    alter_code,
    receive_code,
    register_account,
    sign_in,
    sign_up,
    verify_email,
)

NEW_PASSWORD = "twelve chars"


@pytest.fixture
def account(server):
    return register_account(server)


def change_password(account, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return account.post("/me/password", json=body)


def request_reset_code(server):
    server.client.post("/auth/forgot-password", json={"email": EMAIL})
    return receive_code(server)


def reset_password(server, code):
    body = {"email": EMAIL, "code": code, "newPassword": NEW_PASSWORD}
    return server.client.post("/auth/reset-password", json=body)


def test_change_replaces_the_password(server, account):
    assert change_password(account).status_code == 204

    assert sign_in(server).status_code == 401
    assert sign_in(server, password=NEW_PASSWORD).status_code == 200


def test_change_ends_the_other_sessions(server, account):
    other_session = server.open_session(sign_in(server).json()["token"])

    change_password(account)

    assert other_session.get("/me").status_code == 401
    assert account.get("/me").status_code == 200


def test_change_needs_the_current_password(account):
    assert read_error(change_password(account, "wrong password")) == (400, "wrong_password")


def test_new_password_must_differ(account):
    response = change_password(account, new_password=PASSWORD)

    assert read_error(response) == (400, "password_unchanged")


def test_new_password_needs_ten_characters(account):
    assert change_password(account, new_password="x" * 9).status_code == 422
    assert change_password(account, new_password="x" * 10).status_code == 204


def test_guessing_the_current_password_is_rate_limited(account):
    for _ in range(10):
        change_password(account, "wrong password")

    assert read_error(change_password(account)) == (429, "rate_limited")


def test_reset_replaces_the_password(server, account):
    assert reset_password(server, request_reset_code(server)).status_code == 200

    assert sign_in(server).status_code == 401
    assert sign_in(server, password=NEW_PASSWORD).status_code == 200


def test_reset_ends_earlier_sessions_and_starts_one(server, account):
    token = reset_password(server, request_reset_code(server)).json()["token"]

    assert account.get("/me").status_code == 401
    assert server.open_session(token).email == EMAIL


def test_reset_with_a_wrong_code_keeps_the_password(server, account):
    response = reset_password(server, alter_code(request_reset_code(server)))

    assert read_error(response) == (400, "invalid_code")
    assert sign_in(server).status_code == 200


def test_reset_code_does_not_verify_a_sign_up(server, account):
    code = request_reset_code(server)
    sign_up(server)

    assert read_error(verify_email(server, code)) == (400, "invalid_code")


def test_reset_lifts_the_sign_in_limit(server, account):
    for _ in range(11):
        sign_in(server, password="wrong password")

    reset_password(server, request_reset_code(server))

    assert sign_in(server, password=NEW_PASSWORD).status_code == 200


def test_reset_for_an_unknown_address_answers_alike_and_sends_nothing(server):
    response = server.client.post("/auth/forgot-password", json={"email": EMAIL})
    server.run_tasks()

    assert response.status_code == 204
    assert server.inbox.list_mails() == []

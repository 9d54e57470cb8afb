import unicodedata
from base64 import urlsafe_b64encode

import pytest
from jose import jwt

from pleatwise.accounts.sessions import derive_signing_key
from pleatwise.core.rate_limits import RateLimitCounter
from tests.support.account import read_error, read_json
from tests.support.sign_up import EMAIL, register_account, sign_in, sign_up


def get_user(server, token):
    return server.client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_token_identifies_the_user(server):
    register_account(server)

    token = read_json(sign_in(server))["token"]

    assert read_json(get_user(server, token))["email"] == EMAIL


def test_wrong_password_and_unknown_address_get_the_same_401(server):
    register_account(server)

    wrong_password = sign_in(server, password="wrong password")
    unknown_address = sign_in(server, "nobody@example.com")

    assert read_error(wrong_password) == (401, "wrong_credentials")
    assert unknown_address.json() == wrong_password.json()


def test_unverified_address_gets_403(server):
    sign_up(server)

    assert read_error(sign_in(server)) == (403, "email_not_verified")


def test_unverified_address_with_a_wrong_password_gets_401(server):
    sign_up(server)

    assert read_error(sign_in(server, password="wrong password")) == (401, "wrong_credentials")


@pytest.mark.parametrize("prefix", ["x" * 100, "🪟é" * 30, "before\0after"])
def test_password_is_hashed_whole(server, prefix):
    register_account(server, password=prefix + "1")

    assert sign_in(server, password=prefix + "1").status_code == 200
    assert sign_in(server, password=prefix + "2").status_code == 401


def test_accented_password_matches_in_either_unicode_form(server):
    register_account(server, password="crème brûlée")

    response = sign_in(server, password=unicodedata.normalize("NFD", "crème brûlée"))

    assert response.status_code == 200


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_eleventh_attempt_is_rate_limited(server, email):
    register_account(server)
    for _ in range(10):
        sign_in(server, email, "wrong password")

    assert read_error(sign_in(server, email)) == (429, "rate_limited")


def test_rate_limit_ends_with_its_window(server):
    register_account(server)
    for _ in range(11):
        sign_in(server, password="wrong password")
    server.age_rows(RateLimitCounter.expires_at, minutes=15)

    assert sign_in(server).status_code == 200


def test_successful_sign_ins_are_not_limited_per_account(server):
    register_account(server)

    assert {sign_in(server).status_code for _ in range(11)} == {200}


def test_token_signed_with_another_algorithm_is_refused(server, account):
    claims = jwt.get_unverified_claims(account.token)
    token = jwt.encode(claims, derive_signing_key(server.context.settings), "HS512")

    assert read_error(get_user(server, token)) == (401, "unauthenticated")


def test_unsigned_token_is_refused(server, account):
    header = urlsafe_b64encode(b'{"alg":"none"}').decode().rstrip("=")

    response = get_user(server, f"{header}.{account.token.split('.')[1]}.")

    assert read_error(response) == (401, "unauthenticated")


def test_token_signed_with_another_key_is_refused(server, account):
    token = jwt.encode(jwt.get_unverified_claims(account.token), "another key", "HS256")

    assert read_error(get_user(server, token)) == (401, "unauthenticated")


def test_expired_token_is_refused(server, account):
    claims = jwt.get_unverified_claims(account.token) | {"exp": 1}
    token = jwt.encode(claims, derive_signing_key(server.context.settings), "HS256")

    assert read_error(get_user(server, token)) == (401, "unauthenticated")


def test_sign_out_ends_only_this_session(server):
    first_session = register_account(server)
    second_session = server.open_session(sign_in(server).json()["token"])

    first_session.post("/auth/sign-out")

    assert first_session.get("/me").status_code == 401
    assert second_session.get("/me").status_code == 200


def test_role_is_editable(account):
    account.patch("/me", json={"role": "dealer"})

    assert read_json(account.get("/me"))["role"] == "dealer"

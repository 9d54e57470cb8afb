import pytest

from pleatwise.accounts.models import EmailCode, SignUp
from tests.support.account import read_error, read_json
from tests.support.server import run_concurrently
from tests.support.sign_up import (
    EMAIL,
    alter_code,
    receive_code,
    register_account,
    sign_in,
    sign_up,
    verify_email,
)


def test_code_sent_by_smtp_creates_the_account(server):
    assert sign_up(server, role="designer").status_code == 204

    user = read_json(verify_email(server, receive_code(server)))["user"]

    assert (user["email"], user["role"], user["quotaBalance"]) == (EMAIL, "designer", 5)


def test_role_is_optional(server):
    assert read_json(register_account(server).get("/me"))["role"] == "unset"


def test_email_case_and_outer_spaces_do_not_matter(server):
    sign_up(server, " Ada@Example.COM ")

    assert verify_email(server, receive_code(server), "ADA@example.com\n").status_code == 200
    assert sign_in(server, " ada@EXAMPLE.com").status_code == 200


def test_code_may_be_typed_with_spaces(server):
    sign_up(server)
    code = receive_code(server)

    assert verify_email(server, f" {code[:3]} {code[3:]} ").status_code == 200


@pytest.mark.parametrize("email", ["", "ada", "ada@example.com\nBcc: b@example.com", "a\0@b.com"])
def test_malformed_email_is_refused(server, email):
    assert read_error(sign_up(server, email)) == (422, "validation_failed")


def test_short_password_is_refused_without_being_echoed(server):
    response = sign_up(server, password="ninechars")

    assert read_error(response) == (422, "validation_failed")
    assert "ninechars" not in response.text


def test_wrong_code_is_refused(server):
    sign_up(server)

    response = verify_email(server, alter_code(receive_code(server)))

    assert read_error(response) == (400, "invalid_code")


def test_code_expires_after_15_minutes(server):
    sign_up(server)
    code = receive_code(server)
    server.age_rows(EmailCode.expires_at, minutes=15)

    assert read_error(verify_email(server, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(server, failure_count, expected_status):
    sign_up(server)
    code = receive_code(server)
    run_concurrently([lambda: verify_email(server, alter_code(code))] * failure_count)

    assert verify_email(server, code).status_code == expected_status


def test_code_works_once(server):
    sign_up(server)
    code = receive_code(server)

    responses = run_concurrently([lambda: verify_email(server, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_resent_code_works_after_the_first_expired(server):
    sign_up(server)
    receive_code(server)
    server.age_rows(EmailCode.expires_at, minutes=15)

    server.client.post("/auth/resend-code", json={"email": EMAIL})

    assert verify_email(server, receive_code(server)).status_code == 200


def test_resend_without_a_sign_up_answers_alike_and_sends_nothing(server):
    response = server.client.post("/auth/resend-code", json={"email": EMAIL})
    server.run_tasks()

    assert response.status_code == 204
    assert server.inbox.list_mails() == []


@pytest.mark.parametrize(
    "passwords", [("a stranger's", "the owner's"), ("the owner's", "a stranger's")]
)
def test_stranger_who_signs_up_with_the_address_gets_no_access(server, passwords):
    for password in passwords:
        sign_up(server, password=password)

    verify_email(server, receive_code(server), password="the owner's")

    assert sign_in(server, password="a stranger's").status_code == 401
    assert sign_in(server, password="the owner's").status_code == 200


def test_sign_up_with_a_taken_address_sends_a_notice_and_keeps_the_password(server):
    register_account(server)

    assert sign_up(server, password="another password").status_code == 204

    assert receive_code(server) is None
    assert sign_in(server).status_code == 200


def test_sign_in_after_sign_up_does_not_reveal_a_taken_address(server):
    register_account(server)
    emails = (EMAIL, "free@example.com")
    for email in emails:
        sign_up(server, email, "another password")

    errors = [read_error(sign_in(server, email, "another password")) for email in emails]

    assert errors == [(403, "email_not_verified")] * 2


def test_welcome_credits_are_granted_once_per_address(server):
    register_account(server).delete("/me")
    server.run_tasks()

    assert register_account(server).get_balance() == 0


def test_sixth_mail_to_an_address_in_an_hour_is_refused(server):
    responses = [sign_up(server) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3600


def test_one_client_cannot_mail_many_addresses(server):
    responses = [
        server.client.post("/auth/resend-code", json={"email": f"user{index}@example.com"})
        for index in range(31)
    ]

    assert [response.status_code for response in responses] == [204] * 30 + [429]


def test_sign_up_reports_an_unavailable_broker(server):
    server.tasks.is_available = False

    assert read_error(sign_up(server)) == (503, "service_unavailable")


def test_unverified_sign_up_is_purged_after_7_days(server):
    sign_up(server)
    server.age_rows(SignUp.expires_at, days=7)

    server.jobs.purge_data()

    assert server.count_rows(SignUp) == 0

"""Color schemes and room concepts take the same reserve and refund path as previews."""

import json

import pytest

from dev.fake_generator import FakeMode
from tests.support.account import read_error, read_json

each_kind = pytest.mark.parametrize("kind", ["scheme", "concept"])


def request_advice(account, kind, headers=None, **fields):
    body = {"kind": kind, "projectId": account.project["id"], **fields}
    return account.post("/generations", json=body, headers=headers)


def run_advice(server, account, kind, **fields):
    generation_id = read_json(request_advice(account, kind, **fields), 201)["id"]
    server.run_tasks()
    return account.get_generation(generation_id)


@pytest.mark.parametrize(
    ("kind", "description"), [("scheme", "Color schemes"), ("concept", "Room concept")]
)
def test_one_unit_is_reserved_when_queued(account, kind, description):
    generation = read_json(request_advice(account, kind), 201)

    assert (generation["status"], generation["cost"]) == ("queued", 1)
    assert account.get_balance() == 4
    assert account.list_items("/ledger-entries")[0]["description"] == description


@each_kind
def test_result_reopens_from_history_without_a_charge(server, account, kind):
    generation = run_advice(server, account, kind)

    assert generation["status"] == "succeeded"
    assert account.list_items("/generations") == [generation]
    assert account.get_balance() == 4


def test_schemes_come_with_their_fabrics(server, account):
    generation = run_advice(server, account, "scheme")

    assert json.loads(generation["outputText"]) == generation["schemes"]
    scheme_fabric_ids = {it for scheme in generation["schemes"] for it in scheme["fabricIds"]}
    assert scheme_fabric_ids == {fabric["id"] for fabric in generation["fabrics"]}


def test_concept_has_its_image_fabric_and_style(server, account):
    generation = run_advice(server, account, "concept", direction="coastal kitchen")

    [image_key] = generation["outputKeys"]
    assert account.get(f"/media/{image_key}").headers["Content-Type"] == "image/jpeg"
    assert generation["fabricIds"] == [generation["concept"]["fabric"]["fabricId"]]
    assert (generation["treatment"], generation["heading"]) == ("roman", "relaxed")


@each_kind
def test_empty_balance_is_refused(server, kind):
    response = request_advice(server.create_account(balance=0), kind)

    assert read_error(response) == (402, "insufficient_quota")


@each_kind
def test_retried_request_is_charged_once(account, kind):
    headers = {"Idempotency-Key": "first"}

    first, second = (read_json(request_advice(account, kind, headers), 201) for _ in range(2))

    assert first["id"] == second["id"]
    assert account.get_balance() == 4


@pytest.mark.parametrize(
    ("kind", "mode", "direction", "expected_error"),
    [
        ("concept", FakeMode.ERROR, None, "generation_failed"),
        ("concept", FakeMode.NO_WINDOW, None, "no_window"),
        ("scheme", FakeMode.NO_WINDOW, None, "no_window"),
        ("concept", FakeMode.SUCCESS, "no solids, textures or prints", "no_matching_fabrics"),
        ("scheme", FakeMode.SUCCESS, "no solids, textures or prints", "no_matching_fabrics"),
    ],
)
def test_failure_is_refunded(server, account, kind, mode, direction, expected_error):
    server.generator.mode = mode

    generation = run_advice(server, account, kind, direction=direction)

    assert (generation["status"], generation["error"]) == ("refunded", expected_error)
    assert account.get_balance() == 5


@each_kind
def test_deleting_the_only_result_deletes_every_file(server, account, kind):
    account.delete(f"/generations/{run_advice(server, account, kind)['id']}")

    assert server.list_user_files() == set()


@pytest.mark.parametrize("kind", ["recommend", "other", None, ["scheme"]])
def test_other_kinds_are_refused(account, kind):
    assert read_error(request_advice(account, kind)) == (422, "validation_failed")

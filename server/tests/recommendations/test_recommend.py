from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from dev.fake_generator import FakeMode
from pleatwise.catalog.models import Fabric
from pleatwise.core.rate_limits import RateLimitCounter
from pleatwise.generations.models import Generation
from pleatwise.recommendations import service
from tests.support.account import read_error, read_json


def request_recommendation(account, **fields):
    return account.post("/recommend", json={"projectId": account.project["id"], **fields})


def list_fabric_ids(account, **fields):
    items = read_json(request_recommendation(account, **fields))["fabrics"]
    return [item["fabric"]["id"] for item in items]


@pytest.fixture
def evening(monkeypatch):
    class FixedDatetime(datetime):
        @classmethod
        def now(cls, _):
            return datetime(2027, 3, 1, 22, 30, tzinfo=UTC)

    monkeypatch.setattr(service, "datetime", FixedDatetime)


def test_recommendation_is_free_and_not_in_history(account):
    recommendation = read_json(request_recommendation(account))

    assert len(recommendation["fabrics"]) == 6
    assert recommendation["style"]["treatment"] == "drapery"
    assert account.get_balance() == 5
    assert account.list_items("/generations") == []


def test_recommendation_is_stored_as_a_finished_generation(server, account):
    fabric_ids = list_fabric_ids(account)

    [row] = server.fetch_rows(Generation)

    assert (row.kind, row.status, row.stage, row.cost) == ("recommend", "succeeded", None, 0)
    assert row.fabric_ids == fabric_ids


def test_inactive_fabric_is_not_recommended(server, account):
    first_ids = list_fabric_ids(account)
    server.execute(update(Fabric).where(Fabric.id.in_(first_ids)).values(active=False))

    assert set(list_fabric_ids(account)).isdisjoint(first_ids)


def test_direction_is_applied(account):
    items = read_json(request_recommendation(account, direction="dark for naps"))["fabrics"]

    assert {item["fabric"]["opacity"] for item in items} == {"blackout"}


def test_professional_gets_the_same_fabrics_in_other_words(account):
    own_ids = list_fabric_ids(account)
    account.patch("/me", json={"role": "designer"})

    assert list_fabric_ids(account) == own_ids
    assert "your" not in request_recommendation(account).text.lower().split()


@pytest.mark.usefixtures("evening")
def test_21st_request_of_a_day_says_when_the_limit_resets(account):
    assert {request_recommendation(account).status_code for _ in range(20)} == {200}

    response = request_recommendation(account)

    assert read_error(response) == (429, "recommendation_limit_reached")
    assert "resets at 2027-03-02 00:00 UTC" in response.json()["message"]
    assert response.headers["Retry-After"] == str(90 * 60)


@pytest.mark.usefixtures("evening")
def test_limit_is_per_user_and_ends_with_the_day(server, account, monkeypatch):
    monkeypatch.setattr(service, "MAX_DAILY_COUNT", 1)
    request_recommendation(account)

    assert request_recommendation(server.create_account()).status_code == 200
    assert request_recommendation(account).status_code == 429
    server.age_rows(RateLimitCounter.expires_at, minutes=90)
    assert request_recommendation(account).status_code == 200


@pytest.mark.usefixtures("evening")
def test_deleting_the_photo_does_not_reset_the_limit(account, monkeypatch):
    monkeypatch.setattr(service, "MAX_DAILY_COUNT", 1)
    request_recommendation(account)
    account.delete(f"/generations/{account.run_preview()['id']}")
    del account.project

    assert request_recommendation(account).status_code == 429


def test_deleting_the_only_preview_after_a_recommendation_deletes_the_photo(server, account):
    request_recommendation(account)
    preview = account.run_preview()

    account.delete(f"/generations/{preview['id']}")

    assert account.get(f"/media/{preview['photoKey']}").status_code == 404
    assert server.list_user_files() == set()
    assert server.fetch_rows(Generation) == []


def test_request_before_the_analysis_is_not_counted(server, account, monkeypatch):
    monkeypatch.setattr(service, "MAX_DAILY_COUNT", 1)
    body = {"projectId": account.create_project()["id"]}

    assert read_error(account.post("/recommend", json=body)) == (409, "analysis_missing")
    server.run_tasks()
    assert account.post("/recommend", json=body).status_code == 200


def test_failed_analysis_is_queued_again_once(server, account):
    server.tasks.is_available = False
    body = {"projectId": account.create_project()["id"]}
    server.tasks.is_available = True

    account.post("/recommend", json=body)
    account.post("/recommend", json=body)

    assert len(server.tasks.queued) == 1
    server.run_tasks()
    assert account.post("/recommend", json=body).status_code == 200


def test_photo_without_a_window_still_gets_fabrics(server, account):
    server.generator.mode = FakeMode.NO_WINDOW

    assert len(list_fabric_ids(account)) == 6


def test_project_of_another_user_is_not_found(server, account):
    response = server.create_account().post("/recommend", json={"projectId": account.project["id"]})

    assert read_error(response) == (404, "project_not_found")


def test_direction_over_200_characters_is_refused(account):
    response = request_recommendation(account, direction="a" * 201)

    assert read_error(response) == (422, "validation_failed")


def test_interpretation_lists_the_terms(account):
    body = {"direction": "Traditional, no grey"}

    interpretation = read_json(account.post("/directions/interpret", json=body))

    assert interpretation["terms"] == [
        {"kind": "style", "label": "Traditional", "isExcluded": False},
        {"kind": "color", "label": "Gray", "isExcluded": True},
    ]
    assert interpretation["hardwareFinish"] == "brass"
    assert 0 < interpretation["matchingFabricCount"] < len(account.list_items("/fabrics"))


def test_interpretation_of_unknown_words_has_no_terms(account):
    body = {"direction": "for my aunt"}

    assert read_json(account.post("/directions/interpret", json=body))["terms"] == []

import re
from unittest.mock import patch
from uuid import UUID

import pytest
from sqlalchemy import insert

from dev.fake_generator import WINDOW_CORNERS, FakeMode
from dev.query_log import record_queries
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.generations.models import Generation, GenerationKind
from tests.support.account import read_error
from tests.support.interception import intercept_method


def insert_recommendation(server, account):
    server.execute(
        insert(Generation).values(
            user_id=UUID(account.id),
            project_id=UUID(account.project["id"]),
            kind=GenerationKind.RECOMMEND,
            cost=0,
        )
    )


def search_names(account, search):
    return [item["projectName"] for item in account.list_items("/generations", search=search)]


def test_newest_generation_comes_first(account):
    generation_ids = [account.queue_preview() for _ in range(3)]

    assert [item["id"] for item in account.list_items("/generations")] == generation_ids[::-1]


def test_thumbnail_shows_the_first_output(account):
    generation = account.run_preview(variants=2)

    assert generation["thumbnailKey"] == generation["outputs"][0]["thumbnailKey"]


def test_thumbnail_of_a_refunded_item_shows_the_photo(server, account):
    server.generator.mode = FakeMode.ERROR

    assert account.run_preview()["thumbnailKey"] == account.project["thumbnailKey"]


def test_project_filter_lists_only_that_project(account):
    generation_id = account.queue_preview()
    account.queue_preview(projectId=account.create_project()["id"])

    items = account.list_items("/generations", projectId=account.project["id"])

    assert [item["id"] for item in items] == [generation_id]


def test_window_corners_are_those_at_the_time_of_the_request(account):
    corners = [[0.1, 0.1], [0.4, 0.1], [0.4, 0.6], [0.1, 0.6]]
    account.run_preview()
    account.patch(f"/projects/{account.project['id']}", json={"windows": [{"corners": corners}]})
    account.run_preview()

    edited, detected = account.list_items("/generations")

    assert edited["windowCorners"] == [corners]
    assert detected["windowCorners"] == [[list(point) for point in WINDOW_CORNERS]]


def test_recommendations_are_not_listed(server, account):
    insert_recommendation(server, account)

    assert account.list_items("/generations") == []


def test_page_loads_no_brush_strokes(server, account):
    account.queue_preview()

    with record_queries(server.context.database) as statements:
        account.list_items("/generations")

    assert any("FROM generations" in statement for statement in statements)
    assert not any(re.search(r"\.edits\b(?!\[| ->)", statement) for statement in statements)


@pytest.mark.parametrize("search", ["o'neil", "CAFE", " den  café ", "50%"])
def test_search_finds_a_project_name_as_typed(account, search):
    names = ["O\N{RIGHT SINGLE QUOTATION MARK}Neil café den, 50%", "Kitchen 500", None]
    for name in names:
        account.queue_preview(projectId=account.create_project(name=name)["id"])

    assert search_names(account, search) == names[:1]


@pytest.mark.parametrize("search", ["%", "_", "d_n", "\\", "🪟"])
def test_search_takes_special_characters_literally(account, search):
    for name in ("den", f"den {search}"):
        account.queue_preview(projectId=account.create_project(name=name)["id"])

    assert search_names(account, search) == [f"den {search}"]


def test_search_follows_a_renamed_project(account):
    account.queue_preview()

    account.patch(f"/projects/{account.project['id']}", json={"name": "Nursery"})

    assert search_names(account, "nursery") == ["Nursery"]


def test_deletion_removes_the_outputs_and_keeps_a_shared_photo(server, account):
    account.run_preview()
    remaining_files = server.list_user_files()
    generation = account.run_preview(variants=2)

    assert account.delete(f"/generations/{generation['id']}").status_code == 204

    response = account.get(f"/generations/{generation['id']}")
    assert read_error(response) == (404, "generation_not_found")
    assert server.list_user_files() == remaining_files


def test_deleting_the_only_preview_removes_the_photo_despite_a_recommendation(server, account):
    insert_recommendation(server, account)

    account.delete(f"/generations/{account.run_preview()['id']}")

    assert account.get(f"/projects/{account.project['id']}").status_code == 404
    assert server.list_user_files() == set()


def test_ledger_rows_stay_as_deleted_item(account):
    account.delete(f"/generations/{account.run_preview()['id']}")

    descriptions = [entry["description"] for entry in account.list_items("/ledger-entries")]

    assert descriptions == ["deleted item", "Test credits"]
    assert account.get_balance() == 4


def test_deleting_a_running_item_refunds_it_and_leaves_no_file(server, account):
    generation_id = account.queue_preview()

    def delete_item():
        account.delete(f"/generations/{generation_id}")

    with intercept_method(server.generator, "render_previews", before=delete_item):
        server.run_tasks()

    assert (account.get_balance(), server.list_user_files()) == (5, set())


def test_images_that_the_store_failed_to_delete_are_unreachable_then_purged(server, account):
    generation = account.run_preview()
    with patch.object(server.context.storage, "delete_file", side_effect=ServiceUnavailableError):
        assert account.delete(f"/generations/{generation['id']}").status_code == 204

    assert account.get(f"/media/{generation['outputKeys'][0]}").status_code == 404
    server.jobs.purge_data()
    assert server.list_user_files() == set()

from unittest.mock import patch
from uuid import UUID

import pytest
from sqlalchemy import update

from dev.fake_generator import FakeMode
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.generations.lifecycle import claim_generation, complete_generation, fail_generation
from pleatwise.generations.models import FailureReason, Generation
from pleatwise.media import files
from pleatwise.media.models import MediaFile
from tests.support.account import read_json
from tests.support.interception import intercept_method
from tests.support.server import run_concurrently


def get_outcome(account, generation_id):
    generation = account.get_generation(generation_id)
    return generation["status"], generation["error"], account.get_balance()


def list_ledger_types(account, generation_id):
    entries = account.list_items("/ledger-entries")
    return [entry["type"] for entry in reversed(entries) if entry["refId"] == generation_id]


@pytest.mark.parametrize(
    ("mode", "expected_error"),
    [(FakeMode.ERROR, "generation_failed"), (FakeMode.NO_WINDOW, "no_window")],
)
def test_failure_is_refunded(server, account, mode, expected_error):
    server.generator.mode = mode

    generation_id = account.run_preview(variants=2)["id"]

    assert get_outcome(account, generation_id) == ("refunded", expected_error, 5)
    assert list_ledger_types(account, generation_id) == ["debit", "credit"]


def test_failure_that_cost_nothing_stays_failed(server, account):
    server.generator.mode = FakeMode.ERROR
    generation_id = account.queue_preview()
    server.execute(update(Generation).values(cost=0))

    server.run_tasks()

    assert account.get_generation(generation_id)["status"] == "failed"


def test_sweep_refunds_the_generation_of_a_killed_worker(server, account):
    claim_generation(server.context, UUID(account.queue_preview()))
    server.age_rows(Generation.created_at, seconds=120)

    server.jobs.settle_overdue_work()

    assert account.get_balance() == 5


def test_sweep_spares_a_generation_within_the_timeout(server, account):
    generation_id = account.queue_preview()
    server.age_rows(Generation.created_at, seconds=60)

    server.jobs.settle_overdue_work()

    assert get_outcome(account, generation_id) == ("queued", None, 4)


def test_sweep_spares_an_old_success(server, account):
    generation_id = account.run_preview()["id"]
    server.age_rows(Generation.created_at, days=1)

    server.jobs.settle_overdue_work()

    assert get_outcome(account, generation_id) == ("succeeded", None, 4)


def test_reading_an_overdue_generation_settles_it(server, account):
    generation_id = account.queue_preview()
    server.age_rows(Generation.created_at, seconds=120)

    assert get_outcome(account, generation_id) == ("refunded", "timeout", 5)


def test_listing_an_overdue_generation_settles_it(server, account):
    account.queue_preview()
    server.age_rows(Generation.created_at, seconds=120)

    assert [item["status"] for item in account.list_items("/generations")] == ["refunded"]


def test_overdue_generation_is_not_rendered(server, account):
    account.queue_preview()
    server.age_rows(Generation.created_at, seconds=120)

    with intercept_method(server.generator, "render_previews") as render_previews:
        server.run_tasks()

    assert not render_previews.called


@pytest.mark.parametrize("mode", [FakeMode.SUCCESS, FakeMode.ERROR])
def test_result_after_the_refund_changes_nothing(server, account, mode):
    server.generator.mode = mode
    generation_id = account.queue_preview()
    files_before = server.list_user_files()

    def time_out():
        server.age_rows(Generation.created_at, seconds=120)
        server.jobs.settle_overdue_work()

    with intercept_method(server.generator, "render_previews", before=time_out):
        server.run_tasks()

    assert get_outcome(account, generation_id) == ("refunded", "timeout", 5)
    assert server.list_user_files() == files_before


@pytest.mark.parametrize("attempt_index", range(8))
def test_refund_that_races_a_success_settles_once(server, account, attempt_index):
    generation_id = account.queue_preview()
    file_count = len(server.list_user_files())
    identifiers = UUID(account.id), UUID(generation_id)
    with patch("pleatwise.generations.lifecycle.complete_generation") as deferred_completion:
        server.run_tasks()

    run_concurrently(
        [lambda: complete_generation(*deferred_completion.call_args.args)]
        + [lambda: fail_generation(server.context, *identifiers, FailureReason.TIMEOUT)]
        * (1 + attempt_index % 2)
    )

    output_file_count = len(server.list_user_files()) - file_count
    assert (*get_outcome(account, generation_id), output_file_count) in [
        ("succeeded", None, 4, 2),
        ("refunded", "timeout", 5, 0),
    ]


def test_second_delivery_of_a_task_changes_nothing(server, account):
    generation_id = account.queue_preview()

    with intercept_method(server.generator, "render_previews") as render_previews:
        run_concurrently([lambda: server.jobs.run_generation(generation_id)] * 2)
        server.jobs.run_generation(generation_id)

    assert render_previews.call_count == 1
    assert get_outcome(account, generation_id) == ("succeeded", None, 4)


def test_request_is_refunded_at_once_while_redis_is_down(server, account):
    project_id = account.project["id"]
    server.stop_reaching_redis()

    generation = read_json(account.request_preview(projectId=project_id), 201)

    assert (generation["status"], generation["error"]) == ("refunded", "service_unavailable")
    assert account.get_balance() == 5


def test_refused_write_is_refunded(server, account):
    generation_id = account.queue_preview()

    with patch.object(server.context.storage, "write_file", side_effect=ServiceUnavailableError):
        server.run_tasks()

    assert get_outcome(account, generation_id) == ("refunded", "generation_failed", 5)


def test_files_of_a_worker_killed_before_completion_are_purged(server, account):
    files.write_files(server.context, UUID(account.id), {files.create_key(): b"output"})
    server.age_rows(MediaFile.reserved_until, minutes=15)

    server.jobs.purge_data()

    assert (server.list_user_files(), server.count_rows(MediaFile)) == (set(), 0)


def test_purge_spares_files_that_a_worker_is_about_to_attach(server, account):
    files.write_files(server.context, UUID(account.id), {files.create_key(): b"output"})

    server.jobs.purge_data()

    assert len(server.list_user_files()) == 1

from unittest.mock import patch

import pytest

from dev.fake_generator import WINDOW_CORNERS, FakeMode
from pleatwise.core.broker import Task
from pleatwise.projects.models import Project
from tests.support.account import read_error, read_json
from tests.support.interception import intercept_method

CORNERS = [[0.1, 0.1], [0.5, 0.15], [0.5, 0.6], [0.1, 0.7]]


def get_project(account, project):
    return read_json(account.get(f"/projects/{project['id']}"))


def update_project(account, **fields):
    return account.patch(f"/projects/{account.project['id']}", json=fields)


def test_analysis_reports_the_detected_windows(server, account):
    project = account.create_project()
    assert project["analysisStatus"] == "pending"

    server.run_tasks()

    project = get_project(account, project)
    assert project["analysisStatus"] == "succeeded"
    assert project["windows"] == [{"corners": list(map(list, WINDOW_CORNERS)), "confidence": 1}]


def test_photo_without_a_window_is_known_before_any_charge(server, account):
    server.generator.mode = FakeMode.NO_WINDOW

    assert (account.project["analysisStatus"], account.project["windows"]) == ("succeeded", [])


def test_accounts_take_turns_in_the_analysis_queue(server, account):
    for requester in (account, account, server.create_account()):
        requester.create_project()

    assert server.tasks.list_priorities(Task.ANALYZE_PROJECT) == [0, 1, 0]


def test_repeated_photo_key_returns_the_same_project(account):
    project = account.create_project()

    response = account.post("/projects", json={"photoKey": project["photoKey"]})

    assert read_json(response, 201) == project


def test_scene_is_analyzed_once(server, account):
    project = account.create_project()

    with intercept_method(server.generator, "analyze_scene") as analyze_scene:
        account.run_preview(projectId=project["id"])
        account.run_preview(projectId=project["id"])

    assert analyze_scene.call_count == 1


def test_generation_makes_up_for_a_failed_analysis(server, account):
    project = account.create_project()
    with patch.object(server.generator, "analyze_scene", side_effect=RuntimeError):
        server.run_tasks()
    assert get_project(account, project)["analysisStatus"] == "failed"

    assert account.run_preview(projectId=project["id"])["status"] == "succeeded"
    assert get_project(account, project)["analysisStatus"] == "succeeded"


def test_analysis_that_cannot_be_queued_is_reported_as_failed(server, account):
    server.tasks.is_available = False

    assert account.create_project()["analysisStatus"] == "failed"


def test_sweep_fails_an_analysis_whose_task_was_lost(server, account):
    project = account.create_project()
    server.age_rows(Project.created_at, seconds=120)

    server.jobs.settle_overdue_work()

    assert get_project(account, project)["analysisStatus"] == "failed"


@pytest.mark.parametrize(
    ("typed", "expected_name"),
    [("  Den \n east ", "Den east"), ("<b>🪟</b>", "<b>🪟</b>"), ("  ", None), (None, None)],
)
def test_name_is_stored_on_one_line(account, typed, expected_name):
    assert account.create_project(name=typed)["name"] == expected_name


@pytest.mark.parametrize("name", ["x" * 81, "a\0b"])
def test_invalid_name_is_refused(account, name):
    assert read_error(update_project(account, name=name)) == (422, "validation_failed")


def test_update_keeps_omitted_fields(account):
    update_project(account, name="Den")
    update_project(account, windows=[{"corners": CORNERS}])

    project = read_json(update_project(account))

    assert (project["name"], project["windows"][0]["corners"]) == ("Den", CORNERS)


def test_clearing_the_edits_restores_the_detection(account):
    update_project(account, windows=[{"corners": CORNERS}])

    assert read_json(update_project(account, windows=None)) == account.project


def test_generation_renders_the_edits_as_they_were_at_its_request(server, account):
    update_project(account, windows=[{"corners": CORNERS}])
    account.queue_preview()
    update_project(account, windows=None)

    with intercept_method(server.generator, "render_previews") as render_previews:
        server.run_tasks()

    scene = render_previews.call_args.args[1]
    assert [window.corners for window in scene.windows] == [tuple(map(tuple, CORNERS))]


def test_marked_window_makes_a_refused_photo_usable(server, account):
    server.generator.mode = FakeMode.NO_WINDOW
    update_project(account, windows=[{"corners": CORNERS}])

    assert account.run_preview()["status"] == "succeeded"


@pytest.mark.parametrize(
    "corners",
    [
        [[0.1, 0.1], [0.5, 0.1], [0.1, 0.6], [0.5, 0.6]],
        [[0.1, 0.1], [0.5, 0.1], [0.2, 0.2], [0.1, 0.6]],
        [[0.5, 0.6], [0.1, 0.6], [0.1, 0.1], [0.5, 0.1]],
        [[0.1, 0.1], [0.101, 0.1], [0.101, 0.101], [0.1, 0.101]],
        [[100, 100], [500, 100], [500, 600], [100, 600]],
        CORNERS[:3],
    ],
    ids=["crossed", "concave", "upside down", "degenerate", "in pixels", "three points"],
)
def test_invalid_corners_are_refused(account, corners):
    response = update_project(account, windows=[{"corners": corners}])

    assert read_error(response) == (422, "validation_failed")

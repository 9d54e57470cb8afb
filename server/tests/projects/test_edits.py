import re

import pytest
from sqlalchemy import update

from dev.fake_generator import FakeMode
from pleatwise.projects.edits import MAX_STROKE_COUNT, MAX_STROKE_POINT_COUNT, MAX_WINDOW_COUNT
from pleatwise.projects.models import Project
from tests.support.account import read_error, read_json
from tests.support.interception import intercept_method

LEFT = [[0.1, 0.2], [0.4, 0.2], [0.4, 0.6], [0.1, 0.6]]
RIGHT = [[0.6, 0.2], [0.9, 0.2], [0.9, 0.6], [0.6, 0.6]]
STROKE = {"mode": "keep", "radius": 0.05, "points": [[0.2, 0.5], [0.8, 0.5]]}
EDITS = {
    "windows": [
        {"corners": LEFT, "isEnabled": False, "width": None},
        {"corners": RIGHT, "isEnabled": True, "width": {"value": 47.5, "unit": "in"}},
    ],
    "floorPoint": [0.7, 0.85],
    "strokes": [STROKE],
}


def save_edits(account, **edits):
    return account.patch(f"/projects/{account.project['id']}", json=edits)


def fetch_project(account):
    return read_json(account.get(f"/projects/{account.project['id']}"))


def capture_rendered_scene(server, account):
    with intercept_method(server.generator, "render_previews") as render_previews:
        account.run_preview()
    return render_previews.call_args.args[1]


def read_foreground(scene, x, y):
    width, height = scene.size
    return scene.foreground[round(y * height), round(x * width)]


def test_edits_are_stored_beside_the_detection(account):
    save_edits(account, **EDITS)

    project = fetch_project(account)

    assert project["edits"] == EDITS
    assert project["detectedWindows"] == account.project["windows"]


def test_editing_is_free(account):
    read_json(save_edits(account, **EDITS))

    assert account.get_balance() == 5


def test_disabled_window_gets_no_treatment(server, account):
    project = read_json(save_edits(account, **EDITS))

    [window] = capture_rendered_scene(server, account).windows

    assert [item["corners"] for item in project["windows"]] == [RIGHT]
    assert list(map(list, window.corners)) == RIGHT


def test_preview_with_every_window_disabled_is_refunded(account):
    save_edits(account, windows=[{"corners": LEFT, "isEnabled": False}])

    assert account.run_preview()["error"] == "no_window"
    assert account.get_balance() == 5


@pytest.mark.parametrize("width", [{"value": 50, "unit": "in"}, {"value": 127, "unit": "cm"}])
def test_renderer_gets_the_width_in_meters(server, account, width):
    save_edits(account, windows=[{"corners": LEFT, "width": width}])

    assert capture_rendered_scene(server, account).windows[0].width_m == pytest.approx(1.27)


def test_renderer_gets_the_floor_point(server, account):
    save_edits(account, floorPoint=[0.5, 0.8])

    assert capture_rendered_scene(server, account).floor_point == (0.5, 0.8)


def test_later_stroke_paints_over_an_earlier_one(server, account):
    dot = {"mode": "cover", "radius": 0.02, "points": [[0.5, 0.5]]}
    save_edits(account, strokes=[STROKE, dot])

    scene = capture_rendered_scene(server, account)

    assert [read_foreground(scene, x, 0.5) for x in (0.14, 0.16, 0.47, 0.49)] == [0, 255, 255, 0]


def test_queued_generation_keeps_its_own_copy_of_the_edits(server, account):
    save_edits(account, **EDITS)
    account.queue_preview()
    save_edits(account, windows=None, floorPoint=None, strokes=None)

    with intercept_method(server.generator, "render_previews") as render_previews:
        server.run_tasks()

    scene = render_previews.call_args.args[1]
    assert (scene.floor_point, read_foreground(scene, 0.5, 0.5)) == ((0.7, 0.85), 255)


def test_stored_format_stays_readable(server, account):
    stored_edits = {
        "windows": [
            {"corners": LEFT, "is_enabled": False},
            {"corners": RIGHT, "width": {"value": 47.5, "unit": "in"}},
        ],
        "floor_point": [0.7, 0.85],
        "strokes": [STROKE],
    }
    server.execute(update(Project).filter_by(id=account.project["id"]).values(edits=stored_edits))

    assert fetch_project(account)["edits"] == EDITS


def test_confident_detection_needs_no_check(account):
    assert not account.project["isConfidenceLow"]


def test_low_confidence_lasts_until_the_windows_are_saved(server, account):
    server.generator.mode = FakeMode.LOW_CONFIDENCE
    assert account.project["isConfidenceLow"]

    project = read_json(save_edits(account, windows=account.project["windows"]))

    assert not project["isConfidenceLow"]


def test_largest_stroke_list_is_accepted(account):
    points = [[1 / 3, 2 / 3]] * (MAX_STROKE_POINT_COUNT - MAX_STROKE_COUNT + 1)
    strokes = [
        STROKE | {"points": points},
        *[STROKE | {"points": [[0, 0]]}] * (MAX_STROKE_COUNT - 1),
    ]

    assert read_json(save_edits(account, strokes=strokes))["edits"]["strokes"] == strokes


@pytest.mark.parametrize(
    ("edits", "expected_message"),
    [
        ({"windows": [{"corners": [LEFT[1], LEFT[0], *LEFT[2:]]}]}, "corners cross"),
        ({"windows": [{"corners": [[0.39, 0.59], *LEFT[1:]]}]}, "concave, degenerate"),
        ({"windows": [{"corners": [[-3, 0.2], *LEFT[1:]]}]}, "greater than or equal to -0.5"),
        ({"windows": [{"corners": LEFT}] * (MAX_WINDOW_COUNT + 1)}, "at most 8 items"),
        ({"windows": [{"corners": LEFT, "width": {"value": 1.2, "unit": "cm"}}]}, "20 and 1000"),
        ({"windows": [{"corners": LEFT, "width": {"value": 4, "unit": "ft"}}]}, "'in' or 'cm'"),
        ({"floorPoint": [0.5, 480]}, "less than or equal to 1.5"),
        ({"strokes": [STROKE] * (MAX_STROKE_COUNT + 1)}, "at most 300 items"),
        ({"strokes": [STROKE] * 10_000}, "at most 300 items"),
        ({"strokes": [STROKE | {"points": [[0, 0]] * 4001}] * 2}, "the limit is 8000"),
        ({"strokes": [STROKE | {"points": []}]}, "at least 1 item"),
        ({"strokes": [STROKE | {"radius": 12}]}, "less than or equal to 0.1"),
    ],
)
def test_invalid_edits_are_refused_with_the_reason_and_change_nothing(
    account, edits, expected_message
):
    save_edits(account, **EDITS)

    response = save_edits(account, **edits)

    assert read_error(response) == (422, "validation_failed")
    assert expected_message in response.json()["message"]
    assert fetch_project(account)["edits"] == EDITS


def test_only_the_first_invalid_point_of_a_stroke_is_reported(account):
    stroke = {"mode": "keep", "radius": 0.01, "points": [0] * 100}

    response = account.patch(f"/projects/{account.project['id']}", json={"strokes": [stroke]})

    assert re.findall(r"points\.\d+", response.json()["message"]) == ["points.0"]

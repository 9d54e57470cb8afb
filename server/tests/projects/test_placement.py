from base64 import b64decode
from dataclasses import replace
from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from dev.fake_generator import FakeMode
from pleatwise.projects import placement
from tests.support.account import PREVIEW_CHOICES, read_error, read_json

LEFT = [[0.1, 0.2], [0.3, 0.2], [0.3, 0.5], [0.1, 0.5]]
OBLIQUE = [[0.3, 0.1], [0.6, 0.2], [0.6, 0.55], [0.3, 0.6]]


def request_placement(account, project=None, **fields):
    project_id = (project or account.project)["id"]
    body = PREVIEW_CHOICES | {"openingState": "closed"} | fields
    return account.post(f"/projects/{project_id}/placement", json=body)


def fetch_mask(account, name="silhouette", **fields):
    uri = read_json(request_placement(account, **fields))[name]
    with Image.open(BytesIO(b64decode(uri.removeprefix("data:image/png;base64,")))) as image:
        return np.array(image.getchannel("A")) > 0


def is_masked(mask, x, y):
    return mask[round(y * mask.shape[0]), round(x * mask.shape[1])]


def test_placement_is_free_and_stores_nothing(account):
    read_json(request_placement(account, edits={"windows": [{"corners": LEFT}]}))

    assert account.get_balance() == 5
    assert read_json(account.get(f"/projects/{account.project['id']}")) == account.project


def test_silhouette_shows_the_chosen_style(account):
    assert is_masked(fetch_mask(account, openingState="closed"), 0.45, 0.5)
    assert not is_masked(fetch_mask(account, openingState="open"), 0.45, 0.5)


def test_silhouette_follows_the_stored_edits_unless_others_are_sent(account):
    account.patch(f"/projects/{account.project['id']}", json={"windows": [{"corners": LEFT}]})

    assert not is_masked(fetch_mask(account), 0.6, 0.4)
    assert is_masked(fetch_mask(account, edits={}), 0.6, 0.4)


def test_contour_surrounds_the_silhouette(account):
    silhouette, contour = fetch_mask(account), fetch_mask(account, "contour")

    columns = np.flatnonzero(silhouette[len(silhouette) // 2])

    assert contour[len(contour) // 2, [columns[0] - 1, columns[-1] + 1]].all()
    assert not is_masked(contour, 0.4, 0.5)


def test_kept_area_moves_from_the_silhouette_to_the_foreground(account):
    edits = {"strokes": [{"mode": "keep", "radius": 0.05, "points": [[0.4, 0.5]]}]}

    assert not is_masked(fetch_mask(account, edits=edits), 0.4, 0.5)
    assert is_masked(fetch_mask(account, "foreground", edits=edits), 0.4, 0.5)


def test_area_marked_for_removal_shows_as_old_curtains(account):
    edits = {"strokes": [{"mode": "remove", "radius": 0.03, "points": [[0.25, 0.5]]}]}

    assert read_json(request_placement(account))["oldCurtains"] is None
    assert is_masked(fetch_mask(account, "oldCurtains", edits=edits), 0.25, 0.5)


@pytest.mark.parametrize("floor_y", [0.75, 0.9])
def test_hem_ends_at_the_marked_floor(account, floor_y):
    silhouette = fetch_mask(account, edits={"floorPoint": [0.5, floor_y]})

    hem_y = np.flatnonzero(silhouette.any(axis=1))[-1] / len(silhouette)

    assert hem_y == pytest.approx(floor_y, abs=0.03)


def test_wider_window_gets_relatively_smaller_overhangs(account):
    def count_pixels(centimeters):
        window = {"corners": LEFT, "width": {"value": centimeters, "unit": "cm"}}
        return fetch_mask(account, length="sill", edits={"windows": [window]}).sum()

    assert count_pixels(200) < 0.8 * count_pixels(60)


def test_floor_line_runs_through_the_marked_point_toward_its_vanishing_point(account):
    edits = {"windows": [{"corners": OBLIQUE}], "floorPoint": [0.4, 0.85]}

    line = read_json(request_placement(account, edits=edits))["floorLine"]

    equation = np.cross([*line["start"], 1], [*line["end"], 1])
    assert equation @ [0.4, 0.85, 1] == pytest.approx(0, abs=1e-3)
    assert equation @ line["vanishingPoint"] == pytest.approx(0, abs=1e-6)
    assert line["start"][1] > line["end"][1]


def test_photo_without_a_window_has_no_silhouette_and_no_floor_line(server, account):
    server.generator.mode = FakeMode.NO_WINDOW

    assert read_json(request_placement(account))["floorLine"] is None
    assert not fetch_mask(account).any()


def test_placement_needs_a_finished_analysis(account):
    response = request_placement(account, account.create_project())

    assert read_error(response) == (409, "analysis_missing")


def test_impossible_style_is_refused(account):
    response = request_placement(account, mount="inside", length="floor")

    assert read_error(response) == (422, "validation_failed")


def test_stranger_gets_no_placement(server, account):
    response = request_placement(server.create_account(), account.project)

    assert read_error(response) == (404, "project_not_found")


def test_placements_are_rate_limited(account, monkeypatch):
    limit = replace(placement.PLACEMENTS_PER_USER, max_count=1)
    monkeypatch.setattr(placement, "PLACEMENTS_PER_USER", limit)
    read_json(request_placement(account))

    assert read_error(request_placement(account)) == (429, "rate_limited")

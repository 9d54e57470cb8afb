import json

import numpy as np
import pytest
from PIL import Image

from dev.sample_data import draw_room_photo
from pleatwise.catalog.seed import load_seed_fabrics
from pleatwise.cli import main

CORNERS = "[[0.3, 0.2], [0.7, 0.2], [0.7, 0.7], [0.3, 0.7]]"


@pytest.fixture
def photo_path(tmp_path):
    path = tmp_path / "room.jpg"
    path.write_bytes(draw_room_photo())
    return path


def read_json_lines(capsys):
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


def render_preview(photo_path, output_path, *options):
    return main(
        [
            *("render-preview", str(photo_path), "--output", str(output_path)),
            *("--fabric", "harbor-velvet", "--treatment", "drapery", "--heading", "grommet"),
            *options,
        ]
    )


def test_list_fabrics_prints_one_line_per_fabric_with_the_api_fields(capsys):
    main(["list-fabrics"])

    fabrics = read_json_lines(capsys)

    assert len(fabrics) == len(load_seed_fabrics())
    assert fabrics[0].keys() >= {
        *("id", "name", "colorFamily", "hex", "opacity", "pattern", "swatchUrl", "active")
    }


def test_analyze_photos_reports_bad_files_and_continues(photo_path, tmp_path, capsys):
    small_path = tmp_path / "small.jpg"
    small_path.write_bytes(draw_room_photo(400, 300))

    main(["analyze-photos", str(tmp_path / "missing.jpg"), str(small_path), str(photo_path)])

    missing, small, valid = read_json_lines(capsys)
    assert missing.keys() == small.keys() == {"file", "error"}
    assert (valid["file"], valid["width"], valid["height"]) == (str(photo_path), 800, 600)


@pytest.mark.parametrize(("name", "expected_format"), [("out.png", "PNG"), ("out.JPG", "JPEG")])
def test_render_preview_covers_the_given_window(photo_path, tmp_path, name, expected_format):
    render_preview(photo_path, tmp_path / name, "--corners", CORNERS, "--opening-state", "closed")

    with Image.open(tmp_path / name) as preview:
        assert (preview.format, preview.size) == (expected_format, (800, 600))
        assert np.asarray(preview)[200:300, 300:380].mean() < 150


def test_render_preview_prints_its_timings(photo_path, tmp_path, capsys):
    render_preview(photo_path, tmp_path / "out.png", "--corners", CORNERS)

    assert read_json_lines(capsys)[0].keys() == {"analysis_seconds", "render_seconds"}


def test_inside_mount_defaults_to_sill_length(photo_path, tmp_path):
    options = ("--corners", CORNERS, "--mount", "inside")

    assert render_preview(photo_path, tmp_path / "out.png", *options) == 0


def test_photo_without_a_window_is_refused(tmp_path, capsys):
    Image.new("RGB", (800, 600), "tan").save(tmp_path / "wall.png")

    assert render_preview(tmp_path / "wall.png", tmp_path / "out.png") == 1
    assert "No window found" in capsys.readouterr().err


def test_photo_is_never_overwritten(photo_path):
    assert render_preview(photo_path, photo_path, "--corners", CORNERS) == 1
    assert photo_path.read_bytes() == draw_room_photo()


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        (("--fabric", "../unknown"), "no fabric with id"),
        (("--heading", "flat"), "heading=flat is invalid"),
        (("--mount", "inside", "--length", "floor"), "requires length=sill"),
        (
            ("--treatment", "roman", "--heading", "flat", "--opening-state", "tied_back"),
            "tied_back",
        ),
        (("--corners", "0.3,0.2"), "--corners is not JSON"),
        (("--corners", "[[0, 0], [1, 0], [0, 1], [1, 1]]"), "The corners cross"),
        (("--corners", "[[NaN, 0], [1, 0], [1, 1], [0, 1]]"), "finite number"),
        (("--output", "out.gif"), "must end in .png or .jpg"),
    ],
)
def test_bad_option_is_explained(photo_path, tmp_path, capsys, options, expected_message):
    assert render_preview(photo_path, tmp_path / "out.png", *options) == 1
    assert expected_message in capsys.readouterr().err

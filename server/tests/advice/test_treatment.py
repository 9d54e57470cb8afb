import re
from dataclasses import replace

import pytest

from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.treatment import suggest_style
from pleatwise.advice.wording import Writer
from tests.advice.rooms import PLAIN_WINDOW, create_profile


def suggest_for_window(text=None, **measures):
    room = create_profile(window=replace(PLAIN_WINDOW, **measures))
    return suggest_style(Writer(room), parse_direction(text))


def test_clear_wall_gets_floor_length_drapery():
    style = suggest_for_window()

    assert (style.treatment, style.length) == ("drapery", "floor")
    assert "below your window" in style.reason


def test_high_window_above_furniture_gets_a_roman_shade():
    style = suggest_for_window(sill_height=1.1, obstruction=0.9)

    assert (style.treatment, style.length) == ("roman", "sill")
    assert "below your window" in style.reason


def test_requested_drapery_stops_above_furniture():
    style = suggest_for_window("curtains", sill_height=1.1, obstruction=0.9)

    assert (style.treatment, style.length) == ("drapery", "sill")


def test_window_in_a_corner_gets_a_roman_shade():
    assert suggest_for_window(side_clearance=0.05).treatment == "roman"


def test_window_that_the_photo_cuts_off_is_not_called_wide():
    assert re.search("wide|width", suggest_for_window(width=2.4).reason)
    assert not re.search("wide|width", suggest_for_window(width=2.4, is_whole=False).reason)


@pytest.mark.parametrize(
    ("text", "expected_heading"),
    [("modern", "ripple_fold"), ("traditional", "pinch_pleat"), ("coastal kitchen", "relaxed")],
)
def test_direction_sets_the_heading(text, expected_heading):
    assert suggest_for_window(text).heading == expected_heading


def test_named_heading_outranks_the_style():
    assert suggest_for_window("modern, pinch pleats").heading == "pinch_pleat"


def test_excluded_heading_is_not_suggested():
    assert suggest_for_window("modern, no ripple fold").heading != "ripple_fold"


def test_door_gets_a_heading_that_slides():
    assert suggest_for_window("coastal", sill_height=0.05).heading != "rod_pocket"


def test_door_in_a_nursery_gets_drapery():
    assert suggest_for_window("nursery", sill_height=0.05).treatment == "drapery"


def test_named_length_is_kept():
    assert suggest_for_window("short curtains").length == "sill"


def test_inside_mount_ends_at_the_sill():
    style = suggest_for_window("floor length, inside mount")

    assert (style.mount, style.length) == ("inside", "sill")


def test_wall_behind_chair_legs_is_not_called_clear():
    assert "below your window" not in suggest_for_window(obstruction=0.15).reason


def test_knee_high_sill_is_not_called_close_to_the_floor():
    assert "close to the floor" not in suggest_for_window(sill_height=0.3).reason

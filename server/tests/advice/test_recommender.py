import re
from itertools import combinations

import pytest

from pleatwise.advice.color import Color, measure_differences
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.ideas import is_same_hue
from pleatwise.advice.recommender import recommend_fabrics
from pleatwise.advice.wording import Writer
from tests.advice.rooms import (
    BEIGE_ROOM,
    CANDIDATES,
    CANDIDATES_BY_ID,
    DARK_ROOM,
    GRAY_ROOM,
    ROOMS,
    create_profile,
    mark_ambiguous,
)


def recommend(room=BEIGE_ROOM, text=None, is_professional=False):
    return recommend_fabrics(Writer(room, is_professional), parse_direction(text), CANDIDATES)


def list_fabrics(room=BEIGE_ROOM, text=None):
    return [CANDIDATES_BY_ID[it.fabric_id].fabric for it in recommend(room, text).fabrics]


def join_reasons(room, text=None):
    return " ".join(suggestion.reason for suggestion in recommend(room, text).fabrics)


@pytest.mark.parametrize("room", ROOMS)
def test_six_fabrics_are_clearly_different(room):
    candidates = [CANDIDATES_BY_ID[fabric.id] for fabric in list_fabrics(room)]

    assert len(candidates) == 6
    for first, second in combinations(candidates, 2):
        is_other_color = measure_differences(first.color, [second.color])[0] >= 10
        assert is_other_color or first.fabric.motif != second.fabric.motif


@pytest.mark.parametrize("text", [None, "coastal", "blue", "velvet"])
@pytest.mark.parametrize("room", ROOMS)
def test_no_reason_is_repeated(room, text):
    reasons = [suggestion.reason for suggestion in recommend(room, text).fabrics]

    assert len(set(reasons)) == len(reasons)


def test_different_rooms_get_mostly_different_fabrics():
    for first, second in combinations((BEIGE_ROOM, GRAY_ROOM, DARK_ROOM), 2):
        assert len(set(list_fabrics(first)) & set(list_fabrics(second))) <= 2


def test_first_fabric_picks_up_the_distinctive_color():
    first = recommend(GRAY_ROOM).fabrics[0]

    assert CANDIDATES_BY_ID[first.fabric_id].fabric.color_family == "green"
    assert "your green accents" in first.reason


def test_reasons_name_no_surface_that_the_photo_lacks():
    room = create_profile(floor=None, furniture=None)

    reasons = " ".join(suggestion.reason for suggestion in recommend(room).fabrics)

    assert "walls" in reasons
    assert "floor" not in reasons
    assert "furnishings" not in reasons


def test_role_changes_only_the_wording():
    own, professional = (recommend(is_professional=value) for value in (False, True))

    assert own != professional
    own_json = own.model_dump_json()
    assert own_json.replace("your", "the").replace("Your", "The") == professional.model_dump_json()


@pytest.mark.parametrize(
    ("text", "attribute", "expected_value"),
    [
        ("green", "color_family", "green"),
        ("white", "color_family", "white"),
        ("velvet", "fiber", "velvet"),
        ("stripes", "motif", "stripe"),
        ("sheer", "opacity", "sheer"),
        ("nursery, needs to be dark for naps", "opacity", "blackout"),
    ],
)
def test_requested_attribute_leads(text, attribute, expected_value):
    assert {getattr(fabric, attribute) for fabric in list_fabrics(text=text)[:4]} == {
        expected_value
    }


def test_presets_give_different_fabrics():
    presets = ("modern", "traditional", "coastal", "minimal")

    assert len({frozenset(list_fabrics(text=preset)) for preset in presets}) == 4


def test_minimal_room_gets_no_print():
    assert all(fabric.pattern != "print" for fabric in list_fabrics(GRAY_ROOM, "minimal"))


def test_impossible_direction_gives_no_fabrics():
    assert list_fabrics(text="no sheer, no blackout, no light filtering") == []


@pytest.mark.parametrize("room", [BEIGE_ROOM, GRAY_ROOM, DARK_ROOM])
def test_requested_color_outranks_a_requested_pattern(room):
    assert {fabric.color_family for fabric in list_fabrics(room, "blue stripes")[:4]} == {"blue"}


def test_fiber_and_motif_are_both_honored():
    first = list_fabrics(text="linen stripes")[0]

    assert (first.fiber, first.motif) == ("linen", "stripe")


def test_olive_is_not_called_a_tone_of_beige():
    reasons = " ".join(it.reason for it in recommend(BEIGE_ROOM, "olive").fabrics[:2])

    assert not re.search("tone on tone|deeper|new color", reasons)


def test_bronze_is_not_a_tone_of_rosy_brown():
    assert not is_same_hue(Color.from_hex("#8A6C45"), Color.from_hex("#BB8E7B"))


def test_ambiguous_colors_have_broad_names():
    reasons = join_reasons(mark_ambiguous(create_profile(floor=None, furniture="#B08D62")))

    assert "your pale walls" in reasons
    assert "the warm tones in your furnishings" in reasons


def test_color_of_the_walls_is_named_only_twice():
    reasons = join_reasons(create_profile(floor=None, furniture=None))

    assert reasons.count("your beige walls") == 2
    assert "your walls" in reasons


def test_floor_that_may_be_a_rug_is_not_called_a_floor():
    reasons = join_reasons(create_profile(None, "#9E8E7D", None))

    assert "the taupe underfoot" in reasons
    assert "floor" not in reasons


def test_blue_is_not_said_to_stand_apart_from_blue():
    first = recommend(create_profile(None, None, "#9DB4C8"), "navy").fabrics[0]

    assert not re.search("apart|against|holds its own", first.reason)

import re

import pytest

from pleatwise.advice.color import Color, measure_differences
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.advice.schemes import create_schemes
from pleatwise.advice.wording import Writer
from tests.advice.rooms import (
    BEIGE_ROOM,
    CANDIDATES,
    CANDIDATES_BY_ID,
    GRAY_ROOM,
    ROOMS,
    create_profile,
)

each_room = pytest.mark.parametrize("room", ROOMS)
each_direction = pytest.mark.parametrize("text", [None, "minimal", "navy", "sheer, no white"])


def create(room, text=None, candidates=CANDIDATES):
    return create_schemes(Writer(room), parse_direction(text), candidates)


@each_room
@each_direction
def test_counts_are_within_their_limits(room, text):
    schemes = create(room, text)

    assert 3 <= len(schemes) <= 5
    for scheme in schemes:
        assert 3 <= len(set(scheme.swatches)) == len(scheme.swatch_names) <= 5
        assert 1 <= len(scheme.fabric_ids) <= 3


@each_room
@each_direction
def test_each_fabric_matches_a_swatch(room, text):
    for scheme in create(room, text):
        swatches = [Color.from_hex(swatch) for swatch in scheme.swatches]
        for fabric_id in scheme.fabric_ids:
            assert min(measure_differences(CANDIDATES_BY_ID[fabric_id].color, swatches)) <= 10


@each_room
@each_direction
def test_names_and_reasons_are_not_repeated(room, text):
    schemes = create(room, text)

    assert len({it.name for it in schemes}) == len({it.reason for it in schemes}) == len(schemes)


@each_room
@each_direction
def test_swatches_of_a_scheme_have_different_names(room, text):
    for scheme in create(room, text):
        assert len(set(scheme.swatch_names)) == len(scheme.swatch_names)


@each_room
def test_scheme_has_at_most_one_print(room):
    for scheme in create(room, "prints"):
        assert sum(CANDIDATES_BY_ID[fabric_id].is_print for fabric_id in scheme.fabric_ids) <= 1


def test_different_rooms_share_no_scheme():
    first, second = (
        {tuple(it.swatches) for it in create(room)} for room in (BEIGE_ROOM, GRAY_ROOM)
    )

    assert first.isdisjoint(second)


def test_two_fabrics_are_too_few():
    with pytest.raises(TooFewOptionsError):
        create(BEIGE_ROOM, candidates=CANDIDATES[:2])


def test_scheme_that_blends_with_pale_walls_has_no_dark_swatch():
    schemes = create(create_profile("#DCD3C6", None, None), "minimal")

    [blend] = [it for it in schemes if re.match("Quiet layers|Stays calm", it.reason)]
    assert min(Color.from_hex(swatch).lightness for swatch in blend.swatches) > 45

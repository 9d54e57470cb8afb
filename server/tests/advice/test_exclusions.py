"""An excluded color appears in no fabric, swatch or paint."""

import pytest

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import name_color
from pleatwise.advice.concept import create_concept
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.recommender import recommend_fabrics
from pleatwise.advice.schemes import create_schemes
from pleatwise.advice.wording import Writer
from pleatwise.catalog.attributes import ColorFamily
from tests.advice.rooms import BEIGE_ROOM, CANDIDATES, CANDIDATES_BY_ID, DARK_ROOM, GRAY_ROOM


def collect_advice(room, text):
    """Return the candidates and the plain colors of all three kinds of advice."""
    arguments = (Writer(room), parse_direction(text), CANDIDATES)
    schemes, concept = create_schemes(*arguments), create_concept(*arguments)
    fabric_ids = [
        *(suggestion.fabric_id for suggestion in recommend_fabrics(*arguments).fabrics),
        *(fabric_id for scheme in schemes for fabric_id in scheme.fabric_ids),
        concept.fabric.fabric_id,
    ]
    swatches = [
        *(swatch for scheme in schemes for swatch in scheme.swatches),
        *(swatch.hex for swatch in (*concept.palette, concept.wall, concept.trim)),
    ]
    return [CANDIDATES_BY_ID[it] for it in fabric_ids], [Color.from_hex(it) for it in swatches]


@pytest.mark.parametrize("room", [BEIGE_ROOM, GRAY_ROOM, DARK_ROOM])
@pytest.mark.parametrize("family", ColorFamily)
def test_excluded_family_never_appears(room, family):
    candidates, colors = collect_advice(room, f"no {family}")

    assert all(candidate.fabric.color_family != family for candidate in candidates)
    colors += [color for candidate in candidates for color in candidate.colors]
    assert not any(family in name_color(color).families for color in colors)


def test_excluded_shade_leaves_the_rest_of_its_family():
    candidates, colors = collect_advice(BEIGE_ROOM, "blue, but no navy")

    assert candidates[0].fabric.color_family == "blue"
    assert "navy" not in {name_color(color).name for color in colors}


def test_requested_shade_outlives_the_exclusion_of_its_family():
    candidates, colors = collect_advice(BEIGE_ROOM, "cream, not white")

    assert name_color(candidates[0].color).name == "cream"
    assert {"white", "warm white"}.isdisjoint(name_color(color).name for color in colors)


def test_not_too_dark_leaves_no_dark_color():
    candidates, colors = collect_advice(DARK_ROOM, "warm, not too dark")

    assert min(color.lightness for color in colors + [it.color for it in candidates]) >= 40


def test_excluded_material_never_appears():
    candidates, _ = collect_advice(BEIGE_ROOM, "glamorous, no velvet")

    assert all(candidate.fabric.fiber != "velvet" for candidate in candidates)

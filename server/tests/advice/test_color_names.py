import pytest

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import EXAMPLES, list_possible_families, name_color
from pleatwise.advice.titles import TITLES
from tests.advice.rooms import CANDIDATES


@pytest.mark.parametrize(
    ("hex_color", "expected_name"),
    [
        ("#FFFFFF", "white"),
        ("#000000", "black"),
        ("#808080", "gray"),
        ("#FF0000", "red"),
        ("#1B2A49", "navy"),
        ("#9CAF88", "sage green"),
        ("#008080", "teal"),
    ],
)
def test_common_colors_have_their_names(hex_color, expected_name):
    assert name_color(Color.from_hex(hex_color)).name == expected_name


def test_names_agree_with_the_catalog():
    for candidate in CANDIDATES:
        assert candidate.fabric.color_family in list_possible_families(candidate.color)


def test_every_name_has_titles():
    assert {name.name for name, _ in EXAMPLES} == set(TITLES)

import pytest

from pleatwise.generations.direction import Look, interpret_direction


@pytest.mark.parametrize(
    ("preset", "expected_finish"),
    [("modern", "black"), ("traditional", "brass"), ("coastal", "wood"), ("minimal", "nickel")],
)
def test_preset_has_its_finish(preset, expected_finish):
    assert interpret_direction(preset).hardware_finish == expected_finish


@pytest.mark.parametrize(
    ("text", "preset"),
    [
        (" Coastal ", "coastal"),
        ("A classic, cozy den", "traditional"),
        ("Not too formal, more beachy", "coastal"),
        ("I don\N{RIGHT SINGLE QUOTATION MARK}t want it classic but simple", "minimal"),
    ],
)
def test_free_text_maps_to_a_preset(text, preset):
    assert interpret_direction(text) == interpret_direction(preset)


def test_named_metal_wins_over_the_style():
    assert interpret_direction("modern with gold accents").hardware_finish == "brass"


@pytest.mark.parametrize("text", [None, "", "for my aunt", "no brass"])
def test_text_without_a_known_word_gives_the_default(text):
    assert interpret_direction(text) == Look()

import pytest
from hypothesis import given, settings, strategies

from pleatwise.advice.candidates import HIGH_CONTRAST_TAG
from pleatwise.advice.color_names import Tone
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.direction.terms import TERMS
from pleatwise.advice.paints import WALL_PAINTS
from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.imaging.material import Opacity


def list_labels(text):
    direction = parse_direction(text)
    return [term.label for term in direction.preferred + direction.wall_colors] + [
        f"not {term.label}" for term in direction.excluded
    ]


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("coastal", ["Coastal"]),
        ("Mid-century modern living room", ["Mid-century", "Living room"]),
        ("cozy, with sage velvet", ["Cozy", "Sage", "Velvet"]),
        ("light blue stripes", ["Light blue", "Stripes"]),
        ("roman shades in shades of green", ["Roman shade", "Green"]),
        ("nursery, needs to be dark for naps", ["Nursery", "Blackout"]),
        ("bedroom, dark enough for sleeping", ["Bedroom", "Blackout"]),
        ("dark and moody", ["Dark", "Moody"]),
        ("a dark room", ["Light"]),
        ("bright yellow", ["Bold", "Yellow"]),
        ("short curtains with eyelets", ["Sill length", "Drapery", "Grommet"]),
    ],
)
def test_terms_are_found(text, expected_labels):
    assert list_labels(text) == expected_labels


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("I have a gray couch and want something warm", ["Warm"]),
        ("walls are beige, need a pop of color", ["Bold"]),
        ("blue, to go with our brown leather sofa", ["Blue"]),
        ("my walls are painted dark green", []),
        ("match my navy sofa", ["Navy"]),
        ("I hate the gray walls", ["not Gray"]),
        ("sage walls with white curtains", ["White", "Drapery", "Sage walls"]),
        ("paint the walls navy", ["Navy walls"]),
        ("beige is too dull", ["not Beige"]),
        ("the bedroom is really dark", ["Bedroom", "Light"]),
        ("my room feels cold", ["Warm"]),
        ("make the room feel cooler", ["Cool"]),
        ("my favorite look is dark", ["Dark"]),
    ],
)
def test_description_of_the_room_is_not_a_request(text, expected_labels):
    assert list_labels(text) == expected_labels


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("no gray", ["not Gray"]),
        ("warm, not too dark", ["Warm", "not Dark"]),
        ("no gray, beige or brown", ["not Gray", "not Beige", "not Brown"]),
        ("no gray, beige, brown", ["not Gray", "not Beige", "not Brown"]),
        ("no red/orange", ["not Red", "not Orange"]),
        ("not gray, blue", ["Blue", "not Gray"]),
        ("no gray, warm and cozy", ["Warm", "Cozy", "not Gray"]),
        ("no gray and lots of blue", ["Blue", "not Gray"]),
        ("no gray curtains", ["Drapery", "not Gray"]),
        ("no bold prints", ["not Bold", "not Prints"]),
        ("no dark green", ["not Dark green"]),
        ("no florals or anything shiny", ["not Florals", "not Silk"]),
        ("anything but pink", ["not Pink"]),
        ("nothing but blue", ["Blue"]),
        ("blue instead of gray", ["Blue", "not Gray"]),
        ("gray is out", ["not Gray"]),
        ("I'm so over gray", ["not Gray"]),
        ("don't want any more beige", ["not Beige"]),
        ("I don't want the bedroom to feel dark", ["Bedroom", "not Dark"]),
        ("Not too formal, more beachy", ["Coastal", "not Traditional"]),
        ("not sure, maybe green", ["Green"]),
        ("can't decide between sage and rust", ["Sage", "Rust"]),
        ("blue, no blue", ["not Blue"]),
    ],
)
def test_negation_has_its_scope(text, expected_labels):
    assert list_labels(text) == expected_labels


@pytest.mark.parametrize(
    ("typed", "clean"),
    [
        ("  NO GREYS!! ", "no gray"),
        ("I don\N{RIGHT SINGLE QUOTATION MARK}t want gray", "no gray"),
        ("dont like grey", "no gray"),
        ("costal", "coastal"),
        ("Scandanavian & cosy", "scandinavian and cozy"),
        ("Bouclé \N{WATER WAVE}", "boucle"),
    ],
)
def test_text_as_people_type_it_reads_like_clean_text(typed, clean):
    assert parse_direction(typed) == parse_direction(clean) != Direction()


@pytest.mark.parametrize("text", [None, "", "for my aunt", "above the counter", "no", "{0} <b>"])
def test_text_without_a_known_word_has_no_terms(text):
    assert parse_direction(text) == Direction()


@pytest.mark.parametrize(
    ("text", "expected_finish"),
    [
        ("modern", "black"),
        ("traditional", "brass"),
        ("coastal", "wood"),
        ("minimal", "nickel"),
        ("A classic, cozy den", "brass"),
        ("modern with gold accents", "brass"),
        ("traditional, no brass", "black"),
        ("", "black"),
    ],
)
def test_hardware_finish(text, expected_finish):
    assert parse_direction(text).hardware_finish == expected_finish


def test_every_phrase_reads_as_its_own_term():
    for term in TERMS.values():
        for phrase in term.phrases:
            assert list_labels(phrase) == [term.label], phrase


def test_vocabulary_uses_only_known_tags():
    known_tags = {*ColorFamily, *Tone, *Fiber, *Pattern, *Motif, *Opacity, HIGH_CONTRAST_TAG}
    assert {tag for term in TERMS.values() for tag in (*term.tags, *term.weights)} <= known_tags


def test_styles_name_only_known_paints():
    names = {name for term in TERMS.values() if term.look for name in term.look.paints}
    assert names <= {paint.name for paint in WALL_PAINTS}


@settings(max_examples=200, derandomize=True, deadline=None)
@given(
    strategies.lists(
        strategies.sampled_from(
            ["no", "or", "and", ",", ".", "free", "dark", "blue", "nap", "is", "walls", "x"]
        )
    )
)
def test_no_term_is_both_preferred_and_excluded(words):
    direction = parse_direction(" ".join(words))
    assert not any(term in direction.excluded for term in direction.preferred)

import numpy as np

from training.region_labels import CODES_BY_LETTER, draw_codes, read_region_labels
from training.regions import REGION_COUNT

REGIONS = np.array([[0, 0, 1, 1]] * 4)


def draw_letters(entry):
    letters_by_code = {code: letter for letter, code in CODES_BY_LETTER.items()}
    return [
        "".join(letters_by_code[tuple(code)] for code in row) for row in draw_codes(REGIONS, entry)
    ]


def test_each_region_takes_its_letter():
    assert draw_letters(["WO"]) == ["WWOO"] * 4


def test_a_polygon_relabels_only_its_listed_regions():
    assert draw_letters(["WO", "C 0 0,0 3,0 3,1 0,1"]) == ["CCOO", "CCOO", "WWOO", "WWOO"]


def test_a_polygon_for_all_regions_crosses_their_borders():
    assert draw_letters(["WO", "T * 1,2 2,2 2,3 1,3"]) == ["WWOO", "WWOO", "WTTO", "WTTO"]


def test_every_stored_entry_has_one_letter_per_region():
    assert {len(entry[0]) for entry in read_region_labels().values()} == {REGION_COUNT}

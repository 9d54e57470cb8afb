import numpy as np

from pleatwise.imaging.paint.straightening import straighten_border

ROWS, COLUMNS = np.ogrid[:120, :200]
WAVY = 60 + 1.6 * np.sin(COLUMNS / 5) > ROWS


def test_wavy_border_on_a_faint_edge_becomes_straight():
    depths = straighten_border(WAVY, np.zeros(WAVY.shape)).sum(axis=0)

    assert np.ptp(depths[10:-10]) <= 1


def test_border_on_a_strong_edge_keeps_its_shape():
    assert np.array_equal(straighten_border(WAVY, np.full(WAVY.shape, 5.0)), WAVY)


def test_hole_stays_open():
    wall = np.ones((120, 200), bool)
    wall[40:80, 60:120] = False

    assert not straighten_border(wall, np.zeros(wall.shape))[42:78, 62:118].any()


def test_empty_selection_stays_empty():
    empty = np.zeros((120, 200), bool)

    assert not straighten_border(empty, np.zeros(empty.shape)).any()

import numpy as np

from pleatwise.imaging.scene.color_voting import ColorVoting
from pleatwise.imaging.scene.curtains import segment_curtains

WINDOW_COLUMNS = np.s_[60:140]


def segment_panels(*panels):
    """Return the middle row of the mask for `panels`, each (first column, end, probability)."""
    image = np.full((160, 200, 3), 200, np.uint8)
    curtain, window = np.zeros((2, 160, 200), np.float32)
    window[30:120, WINDOW_COLUMNS] = 1
    for start, end, probability in panels:
        image[20:150, start:end] = (150, 60, 40)
        curtain[20:150, start:end] = probability
    return segment_curtains(ColorVoting(image), curtain, window)[80]


def test_doubtful_panel_alone_is_no_curtain():
    assert not segment_panels((40, 60, 0.6)).any()


def test_doubtful_panel_counts_beside_a_certain_one():
    assert segment_panels((40, 60, 0.6), (140, 160, 0.95))[[50, 150]].all()


def test_side_wall_that_the_border_cuts_is_no_curtain():
    assert not segment_panels((0, 55, 0.95)).any()


def test_cut_panel_that_hides_part_of_the_window_is_a_curtain():
    assert segment_panels((0, 85, 0.95))[40]

import numpy as np

from pleatwise.imaging.paint.graph_cut import cut_image

SHAPE = (96, 128)
COLUMNS = np.broadcast_to(np.arange(SHAPE[1]), SHAPE)


def cut_at_edge(gains, edge_column):
    """Cut an image that is darker from `edge_column` on, where alone a border is cheap."""
    image = np.where(edge_column > COLUMNS, 200, 100).astype(np.uint8)[..., None].repeat(3, axis=2)
    is_edge = edge_column == COLUMNS
    return cut_image(image, is_edge, gains, np.where(is_edge, 0.5, 40).astype(np.float32))


def test_border_moves_to_the_nearest_edge():
    selected = cut_at_edge(np.where(COLUMNS < 50, 1.0, -1.0), edge_column=61)

    assert np.array_equal(selected, COLUMNS < 61)


def test_spot_without_an_edge_is_filled():
    gains = np.where(COLUMNS < 61, 1.0, -1.0)
    gains[30:50, 20:40] = -1

    assert cut_at_edge(gains, edge_column=61)[:, :61].all()


def test_nothing_is_selected_without_a_gain():
    assert not cut_at_edge(np.full(SHAPE, -1.0), edge_column=61).any()

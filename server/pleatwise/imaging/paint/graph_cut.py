"""Divides an image in two by a minimum cut, so that the border follows its edges."""

import cv2
import numpy as np
from numpy.typing import NDArray
from scipy.sparse import coo_array, csr_array
from scipy.sparse.csgraph import breadth_first_order, maximum_flow

from pleatwise.imaging.arrays import FloatArray, RgbImage, Selection
from pleatwise.imaging.paint.interior import erode_selection

CELL_SIZE_PX = 8
BAND_RADIUS_PX = 5
FIXED_GAIN = 20
# The solver takes integers.
CAPACITY_SCALE = 16
# With these weights, a border costs about as much in every direction.
NEIGHBORS = (
    (np.s_[1:, :], np.s_[:-1, :], 0.41),
    (np.s_[:, 1:], np.s_[:, :-1], 0.41),
    (np.s_[1:, 1:], np.s_[:-1, :-1], 0.29),
    (np.s_[1:, :-1], np.s_[:-1, 1:], 0.29),
)


def cut_image(
    image: RgbImage, is_edge: Selection, gains: FloatArray, costs: FloatArray
) -> Selection:
    """Return the area that maximizes the sum of `gains` inside, less `costs` along its border.

    A first cut is made between small cells, and a second between the pixels near that one.
    """
    # A cell's border may miss an edge by a pixel.
    cell_costs = np.asarray(cv2.erode(costs, np.ones((3, 3), np.uint8)), np.float32)
    coarse = _cut_cells(_divide_into_cells(image, is_edge), gains, cell_costs)
    return _refine_border(coarse, gains, costs)


def _divide_into_cells(image: RgbImage, is_edge: Selection) -> NDArray[np.int32]:
    """Label small connected areas, from 0, that no edge crosses."""
    is_marker = ~is_edge
    is_marker[::CELL_SIZE_PX] = is_marker[:, ::CELL_SIZE_PX] = False
    _, markers = cv2.connectedComponents(is_marker.astype(np.uint8), connectivity=4)
    labels = cv2.watershed(image, markers)
    # The watershed leaves a line of -1 between cells, and around the image.
    neighbors = cv2.dilate(labels.astype(np.float32), np.ones((3, 3), np.uint8))
    return np.where(labels > 0, labels, neighbors.clip(min=0)).astype(np.int32)


def _cut_cells(cells: NDArray[np.int32], gains: FloatArray, costs: FloatArray) -> Selection:
    count = int(cells.max()) + 1
    source, sink = count, count + 1
    indices = np.arange(count)
    cell_gains = np.bincount(cells.ravel(), gains.ravel(), count)
    links = [
        (np.full(count, source), indices, cell_gains.clip(min=0)),
        (indices, np.full(count, sink), (-cell_gains).clip(min=0)),
    ]
    for here, there, weight in NEIGHBORS:
        is_border = cells[here] != cells[there]
        first, second = cells[here][is_border], cells[there][is_border]
        weights = weight * np.minimum(costs[here][is_border], costs[there][is_border])
        links += [(first, second, weights), (second, first, weights)]
    starts, ends, capacities = map(np.concatenate, zip(*links, strict=True))
    graph = coo_array((capacities * CAPACITY_SCALE, (starts, ends)), shape=(count + 2,) * 2)
    graph = csr_array(graph).astype(np.int32)
    residual = (graph - maximum_flow(graph, source, sink).flow) > 0
    is_selected = np.zeros(count + 2, bool)
    is_selected[breadth_first_order(residual, source, return_predecessors=False)] = True
    return np.asarray(is_selected[cells])


def _refine_border(selection: Selection, gains: FloatArray, costs: FloatArray) -> Selection:
    inside = erode_selection(selection, BAND_RADIUS_PX)
    outside = erode_selection(~selection, BAND_RADIUS_PX)
    band = ~(inside | outside)
    cells = inside.astype(np.int32)
    cells[band] = 2 + np.arange(np.count_nonzero(band))
    return _cut_cells(
        cells, np.where(band, gains, np.where(inside, FIXED_GAIN, -FIXED_GAIN)), costs
    )

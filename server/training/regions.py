"""Splits a photo into the numbered regions to which its labels refer."""

import cv2
import numpy as np
from numpy.typing import NDArray
from skimage.segmentation import watershed

from pleatwise.imaging.arrays import FloatArray, RgbImage

REGION_COUNT = 50
SUPERPIXEL_COUNT = 900
WORKING_SIZE = 512
# Chroma separates surfaces better than lightness, which also varies with shading.
LAB_WEIGHTS = np.array([1.0, 2.0, 2.0], np.float32)
BASE_COLOR_DISTANCE = 1.0
AREA_EXPONENT = 0.55

IndexMap = NDArray[np.int32]


def segment_regions(photo: RgbImage) -> IndexMap:
    """Return each pixel's region index, below REGION_COUNT and ordered top to bottom."""
    height, width = photo.shape[:2]
    scale = WORKING_SIZE / max(height, width)
    resized = cv2.resize(photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    lab = cv2.cvtColor(resized.astype(np.float32) / 255, cv2.COLOR_RGB2Lab) * LAB_WEIGHTS
    gradient = _compute_gradient(lab)
    superpixels = watershed(gradient, SUPERPIXEL_COUNT, compactness=0.02) - 1  # type: ignore[no-untyped-call]
    regions = _merge_superpixels(superpixels, lab, gradient)
    return np.asarray(
        cv2.resize(regions, (width, height), interpolation=cv2.INTER_NEAREST_EXACT), np.int32
    )


def _compute_gradient(lab: FloatArray) -> FloatArray:
    row_change, column_change = np.gradient(cv2.GaussianBlur(lab, (0, 0), 0.8), axis=(0, 1))
    return np.asarray(np.sqrt((row_change**2 + column_change**2).sum(axis=2)), np.float32)


def _measure_boundaries(
    superpixels: IndexMap, gradient: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the boundary length and the summed edge strength of every superpixel pair."""
    count = superpixels.max() + 1
    lengths = np.zeros((count, count), np.float32)
    strengths = np.zeros((count, count), np.float32)
    for indices, values in ((superpixels, gradient), (superpixels.T, gradient.T)):
        is_boundary = indices[:-1] != indices[1:]
        pairs = (indices[:-1][is_boundary], indices[1:][is_boundary])
        np.add.at(lengths, pairs, 1)
        np.add.at(strengths, pairs, np.maximum(values[:-1], values[1:])[is_boundary])
    return lengths + lengths.T, strengths + strengths.T


def _merge_superpixels(superpixels: IndexMap, lab: FloatArray, gradient: FloatArray) -> IndexMap:
    """Merges the cheapest adjacent pair until REGION_COUNT regions remain.

    The cost grows with the pair's areas, color distance and mean edge strength.
    """
    indices = superpixels.ravel()
    areas = np.bincount(indices).astype(np.float64)
    color_sums = np.stack([np.bincount(indices, lab[..., axis].ravel()) for axis in range(3)], 1)
    lengths, strengths = _measure_boundaries(superpixels, gradient)
    costs = np.full(lengths.shape, np.inf, np.float32)
    owners = np.arange(len(areas), dtype=np.int32)

    def update_costs(index: int) -> None:
        neighbors = np.flatnonzero(lengths[index])
        color_distance = np.linalg.norm(
            color_sums[neighbors] / areas[neighbors, None] - color_sums[index] / areas[index],
            axis=1,
        )
        edge_strength = strengths[index, neighbors] / lengths[index, neighbors]
        # Both terms saturate, so that faint wall edges compete with high-contrast clutter.
        contrast = np.log1p(color_distance + BASE_COLOR_DISTANCE) * np.log1p(edge_strength)
        joint_area = areas[index] * areas[neighbors] / (areas[index] + areas[neighbors])
        costs[index, neighbors] = costs[neighbors, index] = contrast * joint_area**AREA_EXPONENT

    for index in range(len(areas)):
        update_costs(index)
    for _ in range(len(areas) - REGION_COUNT):
        kept, removed = divmod(int(costs.argmin()), len(areas))
        owners[owners == removed] = kept
        areas[kept] += areas[removed]
        color_sums[kept] += color_sums[removed]
        for matrix in (lengths, strengths):
            matrix[kept] += matrix[removed]
            matrix[:, kept] = matrix[kept]
            matrix[removed] = matrix[:, removed] = matrix[kept, kept] = 0
        costs[removed] = costs[:, removed] = np.inf
        update_costs(kept)
    return _number_regions(owners[superpixels])


def _number_regions(regions: IndexMap) -> IndexMap:
    """Renumbers regions from 0 by the row of their centroid."""
    indices = np.unique(regions, return_inverse=True)[1].ravel()
    rows = np.indices(regions.shape)[0].ravel()
    centroid_rows = np.bincount(indices, rows) / np.bincount(indices)
    ranks = np.argsort(np.argsort(centroid_rows, kind="stable"))
    return ranks[indices].reshape(regions.shape).astype(np.int32)

"""Smooth functions from which shapes and light falloffs are built."""

import numpy as np
from numpy.typing import ArrayLike

from pleatwise.imaging.arrays import FloatArray

B_SPLINE_BASIS = (
    np.array([[1, -3, 3, -1], [4, 0, -6, 3], [1, 3, 3, -3], [0, 0, 0, 1]], np.float32) / 6
)
B_SPLINE_NOISE_DEVIATION = 0.48


def smooth_step(start: float, end: float, values: ArrayLike) -> FloatArray:
    """Return 0 at `start`, 1 at `end` and a cubic ramp between them."""
    ratio = np.clip((np.asarray(values, np.float32) - start) / (end - start), 0, 1)
    return np.asarray(ratio * ratio * (3 - 2 * ratio), np.float32)


def compute_bell(values: ArrayLike, center: float, width: float) -> FloatArray:
    """Return a Gaussian that is 1 at `center` and 1/e at a distance of `width`."""
    return np.exp(-np.square((np.asarray(values, np.float32) - center) / width), dtype=np.float32)


def interpolate_linearly(start: ArrayLike, end: ArrayLike, weight: ArrayLike) -> FloatArray:
    return np.asarray(np.add(start, np.subtract(end, start) * np.asarray(weight)), np.float32)


def create_noise(rng: np.random.Generator, rows: FloatArray, columns: FloatArray) -> FloatArray:
    """Return smooth noise of unit variance on a grid; features are one coordinate unit wide."""
    rows = rows.ravel() - rows.min() + rng.random()
    columns = columns.ravel() - columns.min() + rng.random()
    lattice = rng.standard_normal((int(columns.max()) + 4, int(rows.max()) + 4), np.float32)
    lattice /= B_SPLINE_NOISE_DEVIATION
    return evaluate_spline(np.ascontiguousarray(evaluate_spline(lattice, columns).T), rows)


def evaluate_spline(control_rows: FloatArray, coordinates: FloatArray) -> FloatArray:
    """Return a uniform cubic B-spline; coordinate i is shaped by the rows i to i + 3."""
    indices = coordinates.astype(np.intp)
    weights = B_SPLINE_BASIS @ np.vander(coordinates - indices, 4, increasing=True).T
    result = np.zeros((len(indices), control_rows.shape[1]), np.float32)
    for offset, weight in enumerate(weights.astype(np.float32)):
        result += control_rows[indices + offset] * weight[:, None]
    return result

"""Vectors along the last axis of an array. The renderer's meshes have theirs along the first."""

import numpy as np

from pleatwise.imaging.arrays import FloatArray


def compute_row_dot_products(first: FloatArray, second: FloatArray) -> FloatArray:
    return np.asarray(np.einsum("...i,...i->...", first, second))


def normalize_rows(vectors: FloatArray) -> FloatArray:
    lengths = np.sqrt(compute_row_dot_products(vectors, vectors) + 1e-30)
    return np.asarray(vectors / lengths[..., None])

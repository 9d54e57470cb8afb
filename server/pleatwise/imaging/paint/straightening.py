"""Straightens a mask's border where the photo shows too faint an edge to hold it.

Such edges are mostly white trim on a white wall, and trim is straight.
"""

from itertools import pairwise

import cv2
import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import maximum_filter

from pleatwise.imaging.arrays import FloatArray, Selection

Contour = NDArray[np.int32]

TOLERANCE_PX = 3.5
MIN_SEGMENT_LENGTH_PX = 22
MAX_EDGE_STRENGTH = 2.5


def straighten_border(selection: Selection, edge_strength: FloatArray) -> Selection:
    nearby_strength = maximum_filter(edge_strength, 3)
    contours, _ = cv2.findContours(selection.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    polygons = [
        _straighten_contour(np.asarray(contour, np.int32)[:, 0], nearby_strength)
        for contour in contours
    ]
    return cv2.fillPoly(np.zeros(selection.shape, np.uint8), polygons, (1,)) > 0


def _straighten_contour(points: Contour, edge_strength: FloatArray) -> Contour:
    """Project each long, faint stretch between two corners onto its line of best fit."""
    corners = cv2.approxPolyDP(points, TOLERANCE_PX, closed=True).reshape(-1, 2)
    indices = np.flatnonzero((points[:, None] == corners).all(axis=2).any(axis=1))
    straightened = points.copy()
    for start, end in pairwise([*indices, indices[0] + len(points)]):
        span = np.arange(start, end) % len(points)
        columns, rows = points[span].T
        is_faint = np.median(edge_strength[rows, columns]) < MAX_EDGE_STRENGTH
        if len(span) >= MIN_SEGMENT_LENGTH_PX and is_faint:
            line = cv2.fitLine(points[span], cv2.DIST_HUBER, 0, 0.01, 0.01)
            direction, origin = line.reshape(2, 2)
            distances = (points[span] - origin) @ direction
            straightened[span] = np.rint(origin + distances[:, None] * direction)
    is_on_frame = ((points == 0) | (points == np.array(edge_strength.shape[::-1]) - 1)).any(axis=1)
    return np.where(is_on_frame[:, None], points, straightened)

"""Finds pictures and doors by their outlines, in a scene that has no fixture map."""

import cv2
import numpy as np

from pleatwise.imaging.paint.edges import Edges
from pleatwise.imaging.paint.interior import Selection, dilate_selection, erode_selection
from pleatwise.imaging.paint.wall_color import WallColor

MIN_OUTLINE_MISMATCH = 1.3
MIN_OUTLINE_STRENGTH = 1.4
MIN_SIDE_PX = 14
MAX_PHOTO_SHARE = 0.12
MIN_RECTANGULARITY = 0.72
MIN_OUTLINE_COVERAGE = 0.8


def find_framed_objects(wall: Selection, edges: Edges, color: WallColor) -> Selection:
    """Return all that the four-sided outlines on `wall` enclose."""
    is_other_color = color.measure_mismatch() > MIN_OUTLINE_MISMATCH
    outlines = (is_other_color | (edges.strength > MIN_OUTLINE_STRENGTH)) & erode_selection(wall, 2)
    canvas = dilate_selection(outlines, 1)
    near_outline = dilate_selection(canvas, 2)
    contours, _ = cv2.findContours(canvas.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    framed = np.zeros(outlines.shape, np.uint8)
    for contour in contours:
        hull = cv2.convexHull(contour)
        area, (width, height) = cv2.contourArea(hull), cv2.minAreaRect(hull)[1]
        is_sized = min(width, height) > MIN_SIDE_PX and area < MAX_PHOTO_SHARE * outlines.size
        if is_sized and area > MIN_RECTANGULARITY * width * height:
            border = cv2.polylines(np.zeros_like(framed), [hull], True, (1,)) > 0
            if near_outline[border].mean() > MIN_OUTLINE_COVERAGE:
                cv2.fillConvexPoly(framed, hull, (1,))
    return erode_selection(framed > 0, 3)

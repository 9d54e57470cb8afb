"""Divides a photo along its edges into regions of even color."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import compute_luminance, encode_srgb
from pleatwise.imaging.paint.interior import Selection, dilate_selection

NOISE_FLOOR = 0.015
CHROMA_EDGE_WEIGHT = 1.6
MIN_EDGE_SLOPE = 0.022
TEXTURE_MULTIPLE = 4.0
SLOPE_UNIT = 0.001
MIN_LINE_LENGTH_PX = 30


@dataclass(frozen=True, eq=False)
class Edges:
    """`strength` is the color's slope, as a multiple of the slope from which an edge counts."""

    is_edge: Selection
    strength: FloatArray


@dataclass(frozen=True, eq=False)
class Regions:
    """Connected areas. Label 0 is the background; `areas` and `radii` are indexed by label."""

    labels: NDArray[np.int32]
    areas: FloatArray
    radii: FloatArray

    def average(self, values: FloatArray | Selection) -> FloatArray:
        totals = np.bincount(self.labels.ravel(), values.ravel(), len(self.areas))
        return np.asarray(totals / np.maximum(self.areas, 1))

    def select(self, is_selected: Selection) -> Selection:
        """Return the pixels of the regions for which `is_selected`, indexed by label, is true."""
        return np.asarray(is_selected[self.labels] & (self.labels > 0))


def compute_log_colors(colors: FloatArray) -> FloatArray:
    """Return log luminance, log red/green and log blue/green. A shadow moves only the first."""
    red, green, blue = np.moveaxis(np.log(colors + NOISE_FLOOR), -1, 0)
    luminance = np.log(compute_luminance(colors) + NOISE_FLOOR)
    return np.stack([luminance, red - green, blue - green], axis=-1)


def find_edges(
    colors: FloatArray, log_colors: FloatArray, wall: Selection, known_lines: Selection
) -> Edges:
    """An edge is steeper than the texture of `wall`, or is a straight line, however faint."""
    weights = np.array([1, CHROMA_EDGE_WEIGHT, CHROMA_EDGE_WEIGHT], np.float32)
    smooth = cv2.GaussianBlur(log_colors * weights, (0, 0), 0.8)
    across, down = (cv2.Sobel(smooth, cv2.CV_32F, *axis, scale=1 / 8) for axis in ((1, 0), (0, 1)))
    slopes = np.sqrt(np.einsum("ijk->ij", across**2 + down**2))
    threshold = max(MIN_EDGE_SLOPE, TEXTURE_MULTIPLE * float(np.percentile(slopes[wall], 35)))
    outlines = cv2.Canny(
        (across / SLOPE_UNIT).astype(np.int16),
        (down / SLOPE_UNIT).astype(np.int16),
        threshold / SLOPE_UNIT * 0.6,
        threshold / SLOPE_UNIT * 1.3,
        L2gradient=True,
    )
    lines = known_lines | _draw_straight_lines(colors)
    return Edges(dilate_selection(outlines > 0, 1) | lines, slopes / threshold + lines)


def find_regions(selection: Selection) -> Regions:
    mask = selection.astype(np.uint8)
    count, labels = cv2.connectedComponents(mask, connectivity=4)
    labels = np.asarray(labels, np.int32)
    radii = np.zeros(count, np.float32)
    np.maximum.at(radii, labels.ravel(), cv2.distanceTransform(mask, cv2.DIST_L2, 3).ravel())
    return Regions(labels, np.bincount(labels.ravel(), minlength=count).astype(np.float32), radii)


def _draw_straight_lines(colors: FloatArray) -> Selection:
    gray = cv2.createCLAHE(2.0, (4, 4)).apply(encode_srgb(compute_luminance(colors)))
    segments = cv2.createLineSegmentDetector(cv2.LSD_REFINE_NONE).detect(gray)[0]
    ends = np.reshape([] if segments is None else segments, (-1, 2, 2))
    ends = ends[np.linalg.norm(ends[:, 1] - ends[:, 0], axis=1) > MIN_LINE_LENGTH_PX]
    canvas = np.zeros(gray.shape, np.uint8)
    cv2.polylines(canvas, list(np.rint(ends).astype(np.int32)), False, (1,), 2)
    return canvas > 0

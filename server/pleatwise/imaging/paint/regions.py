"""The connected areas of a selection."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.paint.interior import Selection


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


def find_regions(selection: Selection) -> Regions:
    mask = selection.astype(np.uint8)
    count, labels = cv2.connectedComponents(mask, connectivity=4)
    labels = np.asarray(labels, np.int32)
    radii = np.zeros(count, np.float32)
    np.maximum.at(radii, labels.ravel(), cv2.distanceTransform(mask, cv2.DIST_L2, 3).ravel())
    return Regions(labels, np.bincount(labels.ravel(), minlength=count).astype(np.float32), radii)

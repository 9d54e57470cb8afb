"""Connected components of a binary map."""

import cv2
import numpy as np
from numpy.typing import NDArray


def select_components(
    mask: NDArray[np.bool_], seeds: NDArray[np.bool_], min_height: float = 0
) -> NDArray[np.bool_]:
    """Return the components of `mask` that overlap `seeds` and span `min_height` rows."""
    _, label_image, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    labels = np.asarray(label_image, np.int32)
    is_selected = np.zeros(len(statistics), bool)
    is_selected[labels[seeds & mask]] = True
    return (is_selected & (statistics[:, cv2.CC_STAT_HEIGHT] >= min_height)).take(labels)

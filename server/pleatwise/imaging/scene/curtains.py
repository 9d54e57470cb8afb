"""Decides whether a room has curtains. A false one gets a wall repainted, so doubt means none."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, Mask
from pleatwise.imaging.components import select_components
from pleatwise.imaging.scene.color_voting import ColorVoting, Thresholds

MIN_CERTAIN_PROBABILITY = 0.94
THRESHOLDS = Thresholds(extent=0.33, seed=0.42)
"""The seed is low, since one certain panel makes the other panel and a valance likely."""
MIN_SHARE_ON_WINDOW = 0.1


def segment_curtains(voting: ColorVoting, curtain: FloatArray, window: FloatArray) -> Mask:
    """Return a map of 0 and 1 from the probabilities of a curtain and of a window behind it."""
    if curtain.max() <= MIN_CERTAIN_PROBABILITY:
        return np.zeros(curtain.shape, np.uint8)
    mask = voting.segment_map(curtain, THRESHOLDS)
    certain = select_components(mask > 0, curtain > MIN_CERTAIN_PROBABILITY)
    # A paneled side wall resembles a curtain that the photo's side cuts, but hides no window.
    is_side = np.zeros_like(certain)
    is_side[:, [0, -1]] = True
    is_uncut = certain & ~select_components(certain, is_side)
    is_on_window = certain & (cv2.resize(window, curtain.shape[::-1]) > 0.5)
    has_curtains = is_uncut.any() or is_on_window.sum() > MIN_SHARE_ON_WINDOW * certain.sum()
    return mask if has_curtains else np.zeros_like(mask)

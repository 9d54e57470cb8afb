"""Runs the network again on the surroundings of the largest windows.

Narrow curtains, lamps and chairs are only a few pixels wide in its view of the whole room.
"""

from dataclasses import replace

import cv2
import numpy as np
from scipy.special import expit, logit, softmax

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.scene import tensors
from pleatwise.imaging.scene.network import Prediction, SceneNetwork
from pleatwise.imaging.scene.regions import WindowRegion, find_window_regions

MAX_CLOSE_UP_COUNT = 2
CLOSE_UP_LONG_SIDE = 384
CLOSE_UP_WEIGHT = 0.5
# Margins are (x, y) in window heights. The lower one reaches the floor.
UPPER_LEFT_MARGINS = np.array([0.65, 0.4])
LOWER_RIGHT_MARGINS = np.array([0.65, 0.9])
MIN_WINDOW_HEIGHT_RATIO = 0.15
FADE_RATIO = 0.1
MIN_PROBABILITY = 1e-6


def refine_prediction(
    prediction: Prediction, image: RgbImage, class_size: tuple[int, int], network: SceneNetwork
) -> Prediction:
    """Return `prediction` blended with close-ups of `image`, with its classes at `class_size`."""
    class_logits = np.array(
        [cv2.resize(plane, class_size) for plane in np.log(prediction.classes + MIN_PROBABILITY)]
    )
    window_logits = logit(
        np.clip([prediction.window, prediction.outline], MIN_PROBABILITY, 1 - MIN_PROBABILITY)
    )
    for region in find_window_regions(prediction)[:MAX_CLOSE_UP_COUNT]:
        bounds = _frame_region(region)
        (left, top), (right, bottom) = np.rint(bounds * image.shape[1::-1]).astype(int)
        channels = network.predict_channels(image[top:bottom, left:right], CLOSE_UP_LONG_SIDE)
        _blend_planes(class_logits, channels[tensors.CLASS_CHANNELS], bounds)
        _blend_planes(
            window_logits, channels[[tensors.WINDOW_CHANNEL, tensors.OUTLINE_CHANNEL]], bounds
        )
    window, outline = expit(window_logits)
    return replace(prediction, classes=softmax(class_logits, 0), window=window, outline=outline)


def _frame_region(region: WindowRegion) -> FloatArray:
    """Return the close-up's top-left and bottom-right corners, as fractions of the photo."""
    size = region.mask.shape[::-1]
    left, top, width, height = cv2.boundingRect(region.mask.astype(np.uint8))
    unit = max(height, MIN_WINDOW_HEIGHT_RATIO * max(size))
    margins = np.array([-UPPER_LEFT_MARGINS, LOWER_RIGHT_MARGINS]) * unit
    bounds = np.array([[left, top], [left + width, top + height]]) + margins
    return np.asarray(np.clip(bounds / size, 0, 1))


def _blend_planes(planes: FloatArray, details: FloatArray, bounds: FloatArray) -> None:
    """Blend `details` into the part `bounds` of `planes`, in place."""
    height, width = planes.shape[1:]
    (left, top), (right, bottom) = np.rint(bounds * (width, height)).astype(int)
    weights = np.outer(_create_fade(top, bottom, height), _create_fade(left, right, width))
    for plane, detail in zip(planes[:, top:bottom, left:right], details, strict=True):
        plane += CLOSE_UP_WEIGHT * weights * (cv2.resize(detail, weights.shape[::-1]) - plane)


def _create_fade(start: int, end: int, extent: int) -> FloatArray:
    """Return weights that fall to 0 at each end that lies inside `extent`."""
    positions = np.linspace(0, 1 / FADE_RATIO, end - start, dtype=np.float32)
    rise = np.minimum(positions + (start == 0), 1)
    fall = np.minimum(positions[::-1] + (end == extent), 1)
    return np.asarray(rise * fall)

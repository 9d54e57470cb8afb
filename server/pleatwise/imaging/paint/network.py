"""Runs the wall network."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.inference import create_session
from pleatwise.imaging.paint.tensors import WallFinish, encode_colors
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.resizing import limit_size, resize_image
from pleatwise.imaging.scene.tensors import CLASS_CHANNELS, INPUT_MULTIPLE, normalize_image

MODEL_PATH = Path(__file__).with_name("wall_model.onnx")

WEIGHTS_BY_LONG_SIDE = {288: 0.2, 384: 0.3, 512: 0.3, 640: 0.2}
"""Small inputs tell a door from a wall; large ones resolve stems, rods and gaps."""


@dataclass(frozen=True, eq=False)
class WallPrediction:
    """Each pixel's log odds of being painted wall, and of being ceiling."""

    paint: FloatArray
    ceiling: FloatArray


class WallNetwork:
    def __init__(self, model_path: Path = MODEL_PATH) -> None:
        self._session = create_session(model_path)

    def predict_surfaces(self, image: RgbImage) -> WallPrediction:
        """Average the network's output over several input sizes and a mirrored input."""
        logits = np.zeros((*image.shape[:2], 2), np.float32)
        for long_side, weight in WEIGHTS_BY_LONG_SIDE.items():
            reduced = resize_image(image, limit_size(image, long_side, INPUT_MULTIPLE))
            output = self._run_model(reduced) + self._run_model(reduced[:, ::-1].copy())[:, ::-1]
            enlarged = cv2.resize(output, image.shape[1::-1], interpolation=cv2.INTER_CUBIC)
            logits += enlarged * (weight / 2)
        return WallPrediction(paint=logits[..., 0], ceiling=logits[..., 1])

    def _run_model(self, image: RgbImage) -> FloatArray:
        """Return the maps of `WallPrediction`, as (height, width, 2)."""
        inputs = {"image": normalize_image(image)[None], "colors": encode_colors(image)[None]}
        (finishes,), (channels,) = self._session.run(["finishes", "channels"], inputs)
        paint = _compute_log_odds(finishes, WallFinish.PAINT)
        ceiling = _compute_log_odds(channels[CLASS_CHANNELS], SurfaceClass.CEILING)
        return np.dstack([paint, cv2.resize(ceiling, paint.shape[::-1])])


def _compute_log_odds(logits: FloatArray, index: int) -> FloatArray:
    return np.asarray(logits[index] - np.logaddexp.reduce(np.delete(logits, index, axis=0)))

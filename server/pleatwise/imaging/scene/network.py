"""Runs the scene network."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from scipy.special import expit, softmax

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.inference import create_session
from pleatwise.imaging.scene import tensors
from pleatwise.imaging.scene.description import RoomShell
from pleatwise.imaging.scene.resizing import limit_size, resize_image, scale_size

MODEL_PATH = Path(__file__).with_name("scene_model.onnx")
MAP_LONG_SIDE = 256

WEIGHTS_BY_LONG_SIDE = {224: 0.1, 288: 0.25, 352: 0.35, 480: 0.3}
"""Large inputs resolve edges; small ones put whole windows within the receptive field."""


@dataclass(frozen=True, eq=False)
class Prediction:
    """Probability maps whose long side is `MAP_LONG_SIDE`. `classes` has one per class, and may
    have a higher resolution."""

    classes: FloatArray
    window: FloatArray
    outline: FloatArray
    fixture: FloatArray
    shell: RoomShell


class SceneNetwork:
    def __init__(self, model_path: Path = MODEL_PATH) -> None:
        self._session = create_session(model_path)

    def predict_maps(self, image: RgbImage) -> Prediction:
        """Average the network's output over several input sizes and a mirrored input."""
        map_size = scale_size(image, MAP_LONG_SIDE)
        channels = np.zeros((tensors.CHANNEL_COUNT, *map_size[::-1]), np.float32)
        for long_side, weight in WEIGHTS_BY_LONG_SIDE.items():
            output = self.predict_channels(image, long_side) * weight
            for total, plane in zip(channels, output, strict=True):
                total += cv2.resize(plane, map_size, interpolation=cv2.INTER_CUBIC)
        classes = softmax(channels[tensors.CLASS_CHANNELS], 0)
        window, outline, fixture = expit(
            channels[[tensors.WINDOW_CHANNEL, tensors.OUTLINE_CHANNEL, tensors.FIXTURE_CHANNEL]]
        )
        shell = RoomShell(
            class_map=channels[tensors.SHELL_CHANNELS].argmax(axis=0).astype(np.uint8),
            height_map=channels[tensors.HEIGHT_CHANNEL].astype(np.float16),
            yaw_map=channels[tensors.YAW_CHANNEL].astype(np.float16),
        )
        return Prediction(classes, window, outline, fixture, shell)

    def predict_channels(self, image: RgbImage, long_side: int) -> FloatArray:
        """Return the mean of the network's outputs for `image` and for its mirror image."""
        size = limit_size(image, long_side, tensors.INPUT_MULTIPLE)
        batch = tensors.normalize_image(resize_image(image, size))[None]
        plain, mirrored = (
            self._session.run(None, {"image": np.ascontiguousarray(item)})[0][0]
            for item in (batch, batch[..., ::-1])
        )
        mirrored[tensors.YAW_CHANNEL] *= -1
        return np.asarray((plain + mirrored[..., ::-1]) / 2)

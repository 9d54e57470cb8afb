"""The stored form of a `Scene`: a compressed NumPy archive."""

from io import BytesIO
from typing import Any

import numpy as np

from pleatwise.imaging.scene.description import RoomShell, Scene, Window

FORMAT_VERSION = 1


def encode_scene(scene: Scene) -> bytes:
    arrays: dict[str, Any] = {
        "format_version": FORMAT_VERSION,
        "corners": [window.corners for window in scene.windows],
        "confidences": [window.confidence for window in scene.windows],
        "focal_length": scene.focal_length,
        "foreground": scene.foreground,
        "curtain": scene.curtain,
        "class_map": scene.class_map,
    }
    if scene.shell is not None:
        arrays["shell_class_map"] = scene.shell.class_map
        arrays["shell_height_map"] = scene.shell.height_map
        arrays["shell_yaw_map"] = scene.shell.yaw_map
    buffer = BytesIO()
    np.savez_compressed(buffer, **arrays)
    return buffer.getvalue()


def decode_scene(content: bytes) -> Scene:
    with np.load(BytesIO(content)) as arrays:
        windows = tuple(
            Window(tuple(map(tuple, corners)), confidence)
            for corners, confidence in zip(
                arrays["corners"].tolist(), arrays["confidences"].tolist(), strict=True
            )
        )
        shell = None
        if "shell_class_map" in arrays:
            shell = RoomShell(
                arrays["shell_class_map"], arrays["shell_height_map"], arrays["shell_yaw_map"]
            )
        return Scene(
            windows=windows,
            focal_length=float(arrays["focal_length"]),
            foreground=arrays["foreground"],
            curtain=arrays["curtain"],
            class_map=arrays["class_map"],
            shell=shell,
        )

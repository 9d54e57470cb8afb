"""The stored form of a `Scene`: a compressed NumPy archive."""

from collections.abc import Mapping
from io import BytesIO
from typing import Any

import numpy as np

from pleatwise.imaging.arrays import Mask
from pleatwise.imaging.scene.camera import Camera
from pleatwise.imaging.scene.description import RoomShell, Scene, Window, create_quad

FORMAT_VERSION = 2
"""Version 1 has no `fixture_map`, and its masks are not run-length encoded."""


def encode_scene(scene: Scene) -> bytes:
    camera = scene.camera
    arrays: dict[str, Any] = {
        "format_version": FORMAT_VERSION,
        "corners": [window.corners for window in scene.windows],
        "confidences": [window.confidence for window in scene.windows],
        "camera": [camera.focal_length, camera.center_y, *(camera.up or ())],
        **_encode_mask("foreground", scene.foreground),
        **_encode_mask("curtain", scene.curtain),
        "class_map": scene.class_map,
        "fixture_map": scene.fixture_map,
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
            Window(create_quad(corners), confidence)
            for corners, confidence in zip(
                arrays["corners"], arrays["confidences"].tolist(), strict=True
            )
        )
        focal_length, center_y, *up = arrays["camera"].tolist()
        class_map, shell = arrays["class_map"], None
        if "shell_class_map" in arrays:
            shell = RoomShell(
                arrays["shell_class_map"], arrays["shell_height_map"], arrays["shell_yaw_map"]
            )
        return Scene(
            windows=windows,
            camera=Camera(focal_length, center_y, tuple(up) or None),
            foreground=_decode_mask("foreground", arrays),
            curtain=_decode_mask("curtain", arrays),
            class_map=class_map,
            fixture_map=arrays.get("fixture_map", np.zeros_like(class_map)),
            shell=shell,
        )


def _encode_mask(name: str, mask: Mask) -> dict[str, Any]:
    """Expanding runs is several times faster than decompressing a whole mask."""
    values = mask.ravel()
    starts = np.flatnonzero(np.diff(values, prepend=~values[:1]))
    return {
        f"{name}_values": values[starts],
        f"{name}_lengths": np.diff(starts, append=values.size).astype(np.uint32),
        f"{name}_shape": mask.shape,
    }


def _decode_mask(name: str, arrays: Mapping[str, Any]) -> Mask:
    if name in arrays:
        return np.asarray(arrays[name], np.uint8)
    values = np.repeat(arrays[f"{name}_values"], arrays[f"{name}_lengths"])
    return values.reshape(arrays[f"{name}_shape"])

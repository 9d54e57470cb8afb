"""Finds the windows, the camera and the furniture in a photo."""

import numpy as np

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.scene.calibration import detect_segments, estimate_camera
from pleatwise.imaging.scene.description import Scene, SurfaceClass
from pleatwise.imaging.scene.matting import refine_masks
from pleatwise.imaging.scene.network import SceneNetwork
from pleatwise.imaging.scene.regions import find_window_regions
from pleatwise.imaging.scene.resizing import resize_image, scale_size
from pleatwise.imaging.scene.window_fitting import fit_window

WORKING_LONG_SIDE = 1024


def analyze_scene(photo: RgbImage, network: SceneNetwork) -> Scene:
    image = resize_image(photo, scale_size(photo, WORKING_LONG_SIDE))
    half_image = resize_image(image, scale_size(image, WORKING_LONG_SIDE // 2))
    prediction = network.predict_maps(half_image)
    segments = detect_segments(image)
    camera = estimate_camera(segments)
    windows = tuple(
        fit_window(image, region, camera, segments, prediction.shell)
        for region in find_window_regions(prediction)
    )
    probabilities = [
        prediction.classes[index] for index in (SurfaceClass.FOREGROUND, SurfaceClass.CURTAIN)
    ]
    foreground, curtain = refine_masks(photo, half_image, probabilities)
    class_map = prediction.classes.argmax(axis=0).astype(np.uint8)
    return Scene(windows, camera, foreground, curtain, class_map, prediction.shell)

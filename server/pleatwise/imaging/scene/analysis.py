"""Finds the windows, the camera and the furniture in a photo."""

import numpy as np

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.scene.calibration import detect_segments, estimate_camera
from pleatwise.imaging.scene.color_voting import ColorVoting, Thresholds
from pleatwise.imaging.scene.description import Scene, SurfaceClass
from pleatwise.imaging.scene.matting import create_matte
from pleatwise.imaging.scene.network import SceneNetwork
from pleatwise.imaging.scene.regions import find_window_regions
from pleatwise.imaging.scene.resizing import resize_image, scale_size
from pleatwise.imaging.scene.window_fitting import fit_window

GEOMETRY_LONG_SIDE = 1024
MASK_LONG_SIDE = 640
THRESHOLDS_BY_CLASS = {
    SurfaceClass.FOREGROUND: Thresholds(extent=0.42, seed=0.8),
    # A false curtain gets a wall repainted, so only a sure one counts, but then generously.
    SurfaceClass.CURTAIN: Thresholds(extent=0.3, seed=0.85),
}


def analyze_scene(photo: RgbImage, network: SceneNetwork) -> Scene:
    geometry_image = resize_image(photo, scale_size(photo, GEOMETRY_LONG_SIDE))
    mask_image = resize_image(geometry_image, scale_size(photo, MASK_LONG_SIDE))
    prediction = network.predict_maps(mask_image)
    segments = detect_segments(geometry_image)
    camera = estimate_camera(segments)
    windows = tuple(
        fit_window(geometry_image, region, camera, segments, prediction.shell)
        for region in find_window_regions(prediction)
    )
    voting = ColorVoting(mask_image)
    foreground, curtain = (
        create_matte(photo, mask_image, voting.segment_map(prediction.classes[surface], thresholds))
        for surface, thresholds in THRESHOLDS_BY_CLASS.items()
    )
    class_map = prediction.classes.argmax(axis=0).astype(np.uint8)
    fixture_map = np.zeros_like(class_map)
    return Scene(windows, camera, foreground, curtain, class_map, fixture_map, prediction.shell)

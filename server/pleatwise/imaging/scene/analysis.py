"""Finds the windows, the camera and the furniture in a photo."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.scene.calibration import detect_segments, estimate_camera
from pleatwise.imaging.scene.close_ups import refine_prediction
from pleatwise.imaging.scene.color_voting import ColorVoting, Thresholds
from pleatwise.imaging.scene.curtains import segment_curtains
from pleatwise.imaging.scene.description import Scene, SurfaceClass
from pleatwise.imaging.scene.matting import create_matte
from pleatwise.imaging.scene.network import SceneNetwork
from pleatwise.imaging.scene.regions import find_window_regions
from pleatwise.imaging.scene.resizing import limit_size, resize_image
from pleatwise.imaging.scene.window_fitting import fit_window

GEOMETRY_LONG_SIDE = 1024
MASK_LONG_SIDE = 640
FOREGROUND_THRESHOLDS = Thresholds(extent=0.42, seed=0.8)


def analyze_scene(photo: RgbImage, network: SceneNetwork) -> Scene:
    geometry_image = resize_image(photo, limit_size(photo, GEOMETRY_LONG_SIDE))
    mask_size = limit_size(photo, MASK_LONG_SIDE)
    mask_image = resize_image(geometry_image, mask_size)
    overview = network.predict_maps(mask_image)
    prediction = refine_prediction(overview, geometry_image, mask_size, network)
    segments = detect_segments(geometry_image)
    camera = estimate_camera(segments)
    windows = tuple(
        fit_window(geometry_image, region, camera, segments, prediction.shell)
        for region in find_window_regions(prediction)
    )
    voting, classes = ColorVoting(mask_image), prediction.classes
    segmentations = (
        voting.segment_map(classes[SurfaceClass.FOREGROUND], FOREGROUND_THRESHOLDS),
        segment_curtains(voting, classes[SurfaceClass.CURTAIN], prediction.window),
    )
    foreground, curtain = (create_matte(photo, mask_image, inside) for inside in segmentations)
    map_size = prediction.fixture.shape[::-1]
    class_map = np.argmax([cv2.resize(plane, map_size) for plane in classes], 0).astype(np.uint8)
    fixture_map = np.rint(255 * prediction.fixture).astype(np.uint8)
    return Scene(windows, camera, foreground, curtain, class_map, fixture_map, prediction.shell)

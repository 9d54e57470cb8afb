"""Estimates the camera from the photo's line segments, assuming mostly perpendicular walls."""

from dataclasses import dataclass

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.scene.camera import DEFAULT_FOCAL_LENGTH, Camera
from pleatwise.imaging.scene.vectors import normalize_rows

MIN_SEGMENT_LENGTH = 0.025
MAX_SEGMENT_COUNT = 300
MAX_VERTICAL_TILT = np.radians(22)
WALL_ANGLES = np.radians(np.arange(-90, 90, 1.0))
FOCAL_LENGTHS = np.geomspace(0.42, 1.2, 10)
CENTER_OFFSETS = np.linspace(-0.18, 0.18, 19)

# Priors are standard deviations; PRIOR_WEIGHT converts their cost to supporting segment length.
ROLL_PRIOR, PITCH_PRIOR, LOG_FOCAL_PRIOR, CENTER_PRIOR = 0.06, 0.2, 0.3, 0.07
PRIOR_WEIGHT = 0.05


@dataclass(frozen=True, eq=False)
class Segments:
    """Line segments in normalized coordinates; `directions` are unit vectors."""

    midpoints: FloatArray
    directions: FloatArray
    lengths: FloatArray

    def select_rows(self, rows: np.ndarray) -> "Segments":
        return Segments(self.midpoints[rows], self.directions[rows], self.lengths[rows])

    def select_non_vertical(self) -> "Segments":
        return self.select_rows(np.abs(self.directions[:, 0]) > np.sin(MAX_VERTICAL_TILT))

    def get_positions(self, size: tuple[int, int]) -> FloatArray:
        """Return the midpoints in pixels of an image of `size`."""
        return np.asarray(self.midpoints * max(size) + np.array(size) / 2)

    def measure_support(self, vanishing_points: FloatArray) -> FloatArray:
        """Return, for each homogeneous vanishing point, the segment length that points at it."""
        x, y = self.midpoints.T
        dx, dy = self.directions.T
        points = vanishing_points.T.astype(np.float32)
        across = np.column_stack([-dy, dx, x * dy - y * dx]).astype(np.float32) @ points
        along = np.column_stack([dx, dy, -x * dx - y * dy]).astype(np.float32) @ points
        tolerance = (0.01 + 0.0008 / self.lengths).astype(np.float32)[:, None]
        # The support is 1 / (1 + (across / (along * tolerance))**2), computed in place.
        along *= tolerance
        along *= along
        across *= across
        across += along
        across += 1e-20
        along /= across
        return np.asarray(self.lengths.astype(np.float32) @ along)


def detect_segments(image: RgbImage) -> Segments:
    gray = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
    equalized = cv2.createCLAHE(2.0, (4, 4)).apply(gray)
    lines = cv2.createLineSegmentDetector(cv2.LSD_REFINE_STD).detect(equalized)[0]
    size = np.array(gray.shape[::-1])
    ends = (np.reshape([] if lines is None else lines, (-1, 2, 2)) + 0.5 - size / 2) / size.max()
    offsets = ends[:, 1] - ends[:, 0]
    lengths = np.linalg.norm(offsets, axis=1)
    rows = np.argsort(-lengths)[: min(MAX_SEGMENT_COUNT, int((lengths > MIN_SEGMENT_LENGTH).sum()))]
    return Segments(ends[rows].mean(axis=1), normalize_rows(offsets[rows]), lengths[rows])


def estimate_camera(segments: Segments) -> Camera:
    vertical_point = _find_vertical_point(segments)
    horizontal = segments.select_non_vertical()

    def create_camera(focal_length: float, center_y: float) -> Camera:
        intrinsics = Camera(focal_length, center_y).intrinsics
        x, y, z = normalize_rows(np.linalg.solve(intrinsics, vertical_point)).tolist()
        return Camera(focal_length, center_y, (x, y, z))

    def score_camera(camera: Camera) -> float:
        cost = (np.log(camera.focal_length / DEFAULT_FOCAL_LENGTH) / LOG_FOCAL_PRIOR) ** 2
        cost += (camera.center_y / CENTER_PRIOR) ** 2
        return float(measure_room_support(camera, horizontal).max() - PRIOR_WEIGHT * cost)

    cameras = [
        create_camera(focal, center)
        for focal in FOCAL_LENGTHS.tolist()
        for center in CENTER_OFFSETS.tolist()
    ]
    return max(cameras, key=score_camera)


def measure_wall_support(camera: Camera, segments: Segments) -> FloatArray:
    """Return the segment length that agrees with a wall at each of `WALL_ANGLES`."""
    return segments.measure_support(camera.get_wall_directions(WALL_ANGLES) @ camera.intrinsics.T)


def measure_room_support(camera: Camera, segments: Segments) -> FloatArray:
    """Like `measure_wall_support`, counting also the perpendicular wall."""
    support = measure_wall_support(camera, segments)
    return support + np.roll(support, len(WALL_ANGLES) // 2)


def _find_vertical_point(segments: Segments) -> FloatArray:
    """Search roll and pitch on a coarse grid, then on a fine grid around the best cell."""
    vertical = segments.select_rows(np.abs(segments.directions[:, 0]) <= np.sin(MAX_VERTICAL_TILT))
    best = np.zeros(2)
    for extent in (np.array([0.25, 0.6]), np.array([0.015, 0.04])):
        steps = np.linspace(-1, 1, 41)
        roll, pitch = (
            best + np.stack(np.meshgrid(steps, steps), axis=-1).reshape(-1, 2) * extent
        ).T
        points = np.column_stack([roll, -np.ones_like(roll), pitch / DEFAULT_FOCAL_LENGTH])
        cost = np.log1p((roll / ROLL_PRIOR) ** 2 + (pitch / PITCH_PRIOR) ** 2)
        index = np.argmax(vertical.measure_support(points) - 2 * PRIOR_WEIGHT * cost)
        best = np.array([roll[index], pitch[index]])
    return np.asarray(points[index])

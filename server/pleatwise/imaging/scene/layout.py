"""Gives each window wall its scale, floor line, ceiling and corners."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.camera import transform_points
from pleatwise.imaging.scene.description import Scene, SurfaceClass
from pleatwise.imaging.scene.planes import WindowPlane, find_planes
from pleatwise.imaging.scene.wall import Wall, WindowBounds

# Typical heights above the floor and their standard deviations, in meters.
CAMERA_HEIGHT = (1.35, 0.3)
WINDOW_TOP_HEIGHT = (2.15, 0.22)
WINDOW_BOTTOM_HEIGHT = (0.75, 0.5)
CEILING_HEIGHT = (2.55, 0.3)
VISIBLE_FLOOR_HEIGHT = (0.0, 0.005)
MARKED_FLOOR_HEIGHT = (0.0, 0.0001)
HIDDEN_FLOOR_HEIGHT = (0.0, 0.25)
HEIGHT_MAP_DEVIATION = 0.3

WINDOW_HEIGHT_RANGE_M = (0.3, 3.2)
MAX_FLOOR_DISAGREEMENT_M = 0.7
MIN_BOUNDARY_SHARE = 0.12
MAX_WALL_TURN = np.radians(45)
CORNER_SEARCH_DISTANCE_M = 0.8
BACKDROP_CLASSES = (SurfaceClass.WALL, SurfaceClass.WINDOW, SurfaceClass.CURTAIN)
ALL_CLASSES = tuple(SurfaceClass)


@dataclass(frozen=True)
class Elevation:
    """Converts plane units to meters: height above the floor is `scale * y + camera_height`."""

    scale: float
    camera_height: float

    def get_height(self, y: float) -> float:
        return self.scale * y + self.camera_height

    def change_scale(self, scale: float) -> "Elevation":
        """Return the elevation of `scale` whose floor line lies on the same pixels."""
        return Elevation(scale, self.camera_height * scale / self.scale)


def locate_walls(scene: Scene) -> list[Wall]:
    """Return the walls that hold `scene.windows`; the main window's wall comes first."""
    return [_measure_wall(scene, plane) for plane in find_planes(scene)]


def _measure_wall(scene: Scene, plane: WindowPlane) -> Wall:
    ceiling_y = _find_boundary(scene, plane, scene.class_map, SurfaceClass.CEILING)
    elevation = _estimate_elevation(scene, plane, ceiling_y)
    scale = plane.measured_scale or elevation.scale
    elevation = elevation.change_scale(scale)
    windows = tuple(
        WindowBounds(
            window.left * scale,
            window.right * scale,
            elevation.get_height(window.bottom),
            elevation.get_height(window.top),
        )
        for window in sorted(plane.windows, key=lambda window: window.left)
    )
    across, up, forward = plane.to_pixels.T
    projection = np.column_stack(
        [across, up, -forward, forward * scale - up * elevation.camera_height]
    )
    ceiling_height = np.inf if ceiling_y is None else elevation.get_height(ceiling_y)
    left_limit, right_limit = (
        _find_corner(scene, plane, side, CORNER_SEARCH_DISTANCE_M / scale) for side in (-1, 1)
    )
    return Wall(
        projection,
        windows,
        left_limit * scale,
        right_limit * scale,
        max(ceiling_height, *(window.top for window in windows)),
    )


def _estimate_elevation(scene: Scene, plane: WindowPlane, ceiling_y: float | None) -> Elevation:
    """Fit typical heights and the network's estimates, with a marked or visible floor line."""
    window = plane.windows[0]
    observations = [
        (0.0, *CAMERA_HEIGHT),
        (window.top, *WINDOW_TOP_HEIGHT),
        (window.bottom, *WINDOW_BOTTOM_HEIGHT),
    ]
    if ceiling_y is not None:
        observations.append((ceiling_y, *CEILING_HEIGHT))
    if scene.shell is not None:
        x = np.linspace(window.left, window.right, 9)
        for y in np.linspace(window.bottom, window.top, 3).tolist():
            heights = _sample_map(scene, plane, scene.shell.height_map, x, np.full_like(x, y))
            if np.isfinite(heights).any():
                observations.append((y, float(np.nanmean(heights)), HEIGHT_MAP_DEVIATION))
        hidden_floor_y = _find_boundary(scene, plane, scene.shell.class_map, SurfaceClass.FLOOR)
        if hidden_floor_y is not None:
            observations.append((hidden_floor_y, *HIDDEN_FLOOR_HEIGHT))
    if scene.floor_point is not None and plane.sources[0] is scene.windows[0]:
        floor_position = np.array(scene.floor_point) * scene.size
        marked_y = transform_points(np.linalg.inv(plane.to_pixels), floor_position)[1]
        observations.append((np.fmin(marked_y, window.bottom), *MARKED_FLOOR_HEIGHT))
        return _fit_elevation(observations, plane)
    elevation = _fit_elevation(observations, plane)
    floor_y = _find_boundary(scene, plane, scene.class_map, SurfaceClass.FLOOR)
    if floor_y is None:
        # Floor that is seen next to furniture is in front of the wall, which bounds the floor line.
        far_y = _find_boundary(scene, plane, scene.class_map, SurfaceClass.FLOOR, ALL_CLASSES)
        if far_y is not None and elevation.get_height(far_y) > 0:
            floor_y = far_y
    if floor_y is not None and abs(elevation.get_height(floor_y)) < MAX_FLOOR_DISAGREEMENT_M:
        return _fit_elevation([*observations, (floor_y, *VISIBLE_FLOOR_HEIGHT)], plane)
    return elevation


def _fit_elevation(observations: list[tuple[float, float, float]], plane: WindowPlane) -> Elevation:
    """Fit (plane y, height, deviation) rows, keeping the windows plausible and above the floor."""
    y, heights, deviations = np.array(observations).T
    window = plane.windows[0]
    limits = np.array(WINDOW_HEIGHT_RANGE_M) / (window.top - window.bottom)
    fitted_scale = np.polyfit(y, heights, 1, w=1 / deviations)[0]
    scale = float(np.clip(fitted_scale, *limits))
    camera_height = float(np.average(heights - scale * y, weights=deviations**-2))
    return Elevation(scale, max(camera_height, *(-scale * item.bottom for item in plane.windows)))


def _find_boundary(
    scene: Scene,
    plane: WindowPlane,
    class_map: NDArray[np.uint8],
    surface: SurfaceClass,
    neighbors: tuple[SurfaceClass, ...] = BACKDROP_CLASSES,
) -> float | None:
    """Return the y at which `neighbors` meet `surface` around the windows, if the map shows it."""
    window = plane.windows[0]
    height = window.top - window.bottom
    left, right = (
        min(item.left for item in plane.windows),
        max(item.right for item in plane.windows),
    )
    x = np.linspace(left - 0.25 * height, right + 0.25 * height, 48)
    middle = (window.top + window.bottom) / 2
    y = middle + height * np.linspace(0.3, 3, 400) * (1 if surface is SurfaceClass.CEILING else -1)
    classes = _sample_map(scene, plane, class_map, *np.meshgrid(x, y))
    first_rows = (classes == surface).argmax(axis=0)
    is_boundary = (first_rows > 0) & np.isin(classes[first_rows - 1, np.arange(len(x))], neighbors)
    if is_boundary.mean() < MIN_BOUNDARY_SHARE:
        return None
    return float(y[round(np.percentile(first_rows[is_boundary], 40))])


def _find_corner(scene: Scene, plane: WindowPlane, side: int, max_distance: float) -> float:
    """Return the x beside the windows (`side` -1 or 1) at which the predicted wall turns."""
    if scene.shell is None:
        return side * np.inf
    window = plane.windows[0]
    edge = side * max(side * x for item in plane.windows for x in (item.left, item.right))
    x = edge + side * np.linspace(0, max_distance, 40)
    yaw = _sample_map(
        scene,
        plane,
        scene.shell.yaw_map,
        *np.meshgrid(x, np.linspace(window.bottom, window.top, 12)),
    )
    has_turned = (side * (np.arctan(x) + yaw) > MAX_WALL_TURN).mean(axis=0) > 0.6
    return float(x[has_turned.argmax()]) if has_turned.any() else side * np.inf


def _sample_map(
    scene: Scene,
    plane: WindowPlane,
    values: NDArray[np.uint8] | FloatArray,
    x: FloatArray,
    y: FloatArray,
) -> FloatArray:
    """Return the nearest of `values` at each plane position, or NaN outside the photo."""
    fractions = transform_points(plane.to_pixels, np.stack([x, y], axis=-1)) / scene.size
    is_inside = ((fractions >= 0) & (fractions < 1)).all(axis=-1)
    columns, rows = (fractions[is_inside] * values.shape[::-1]).astype(int).T
    samples = np.full(x.shape, np.nan)
    samples[is_inside] = values[rows, columns]
    return samples

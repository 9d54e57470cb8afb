"""Bounds the measured walls to what can be dressed. Lengths are meters."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from pleatwise.imaging.scene.camera import transform_points
from pleatwise.imaging.scene.wall import Wall, WindowBounds

MIN_EXTENT = 0.12
MAX_WINDOW_HEIGHT = 7.0
MAX_LATERAL_DISTANCE = 9.0
MAX_BAY_OVERLAP = 0.15
MAX_BAY_GAP = 0.7


def limit_walls(walls: Sequence[Wall]) -> list[Wall]:
    walls = [_limit_windows(wall) for wall in walls]
    return [
        _limit_to_facet(wall, [other for other in walls if other is not wall]) for wall in walls
    ]


def _limit_windows(wall: Wall) -> Wall:
    """Return `wall` with windows of a workable size, whatever their corners implied."""
    camera_x = float(wall.camera_position[0])
    windows = []
    for window in wall.windows:
        center = float(np.clip(camera_x, window.left, window.right))
        left = float(max(window.left, center - MAX_LATERAL_DISTANCE))
        right = float(np.clip(window.right, left + MIN_EXTENT, center + MAX_LATERAL_DISTANCE))
        bottom = float(np.clip(window.bottom, 0, MAX_WINDOW_HEIGHT))
        top = float(np.clip(window.top, bottom + MIN_EXTENT, bottom + MAX_WINDOW_HEIGHT))
        windows.append(WindowBounds(left, right, bottom, top))
    return replace(wall, windows=tuple(windows))


def _limit_to_facet(wall: Wall, others: Sequence[Wall]) -> Wall:
    """End `wall` halfway to a close window on another wall, so the rods of a bay do not cross."""
    left, right = wall.windows[0].left, max(window.right for window in wall.windows)
    left_limit, right_limit = wall.left_limit, wall.right_limit
    for other in others:
        to_wall = np.linalg.solve(wall.projection[:, [0, 1, 3]], other.projection[:, [0, 1, 3]])
        first, last = other.windows[0], other.windows[-1]
        edges = transform_points(to_wall, [(first.left, first.top), (last.right, last.top)])
        right_gap, left_gap = float(edges[0, 0]) - right, left - float(edges[1, 0])
        if -MAX_BAY_OVERLAP < right_gap < MAX_BAY_GAP:
            right_limit = min(right_limit, right + max(right_gap, 0) / 2)
        if -MAX_BAY_OVERLAP < left_gap < MAX_BAY_GAP:
            left_limit = max(left_limit, left - max(left_gap, 0) / 2)
    return replace(wall, left_limit=left_limit, right_limit=right_limit)

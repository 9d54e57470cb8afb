"""Fits a region with a rectangle that is upright in the room.

The camera fixes the vertical, so only the wall's angle and the four edge offsets are free.
"""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.scene.calibration import (
    WALL_ANGLES,
    Segments,
    measure_room_support,
    measure_wall_support,
)
from pleatwise.imaging.scene.camera import Camera, create_plane_matrix, transform_points
from pleatwise.imaging.scene.description import RoomShell, Window, create_quad
from pleatwise.imaging.scene.edge_snapping import snap_edges
from pleatwise.imaging.scene.regions import WindowRegion

MAX_VIEWING_ANGLE = np.radians(78)
YAW_PRIOR = 0.35
ROOM_SUPPORT_WEIGHT = 0.8
EDGE_FIT_WEIGHT = 0.5
VICINITY_SIZE = (13, 61)
"""Width and height, in map cells, of the band whose segments lie on the window's wall."""
CLIPPED_EXTENSION = 0.15
"""The share of its visible size by which a window continues past the photo's border."""
OUTWARD_SIGNS = np.array([-1, 1, 1, -1])
EDGE_AXES = (0, 0, 1, 1)


def fit_window(
    image: RgbImage, region: WindowRegion, camera: Camera, segments: Segments, shell: RoomShell
) -> Window:
    map_size = (region.mask.shape[1], region.mask.shape[0])
    edges = region.trace_edges()
    inner_edges = [_drop_border_points(edge, map_size) for edge in edges]
    angle = _choose_wall_angle(region, inner_edges[2:], camera, segments, shell)
    across, up = camera.get_wall_directions(np.array(angle)), camera.get_level_axes()[1]
    from_map = np.linalg.inv(create_plane_matrix(camera.get_pixel_matrix(map_size), across, up))

    is_clipped = np.array(
        [len(inner) < len(edge) / 4 for inner, edge in zip(inner_edges, edges, strict=True)]
    )
    offsets = np.zeros(4)
    for side, axis in enumerate(EDGE_AXES):
        points = transform_points(from_map, edges[side] if is_clipped[side] else inner_edges[side])
        outward = np.nanpercentile(
            points[:, axis] * OUTWARD_SIGNS[side], 100 if is_clipped[side] else 60
        )
        offsets[side] = outward * OUTWARD_SIGNS[side]

    image_size = (image.shape[1], image.shape[0])
    to_image = create_plane_matrix(camera.get_pixel_matrix(image_size), across, up)
    extents = np.repeat(np.abs(offsets[::2] - offsets[1::2]), 2)
    extended = offsets + OUTWARD_SIGNS * extents * CLIPPED_EXTENSION
    left, right, top, bottom = np.where(is_clipped, extended, snap_edges(image, to_image, offsets))
    corners = transform_points(
        to_image, [[left, top], [right, top], [right, bottom], [left, bottom]]
    )
    return Window(create_quad(corners / image_size), region.confidence)


def _drop_border_points(points: FloatArray, size: tuple[int, int]) -> FloatArray:
    return np.asarray(points[((points > 1) & (points < np.array(size) - 1)).all(axis=1)])


def _choose_wall_angle(
    region: WindowRegion,
    level_edges: list[FloatArray],
    camera: Camera,
    segments: Segments,
    shell: RoomShell,
) -> float:
    """Weigh nearby lines, the room's main directions, the region's edges and the network's yaw."""
    size = (region.mask.shape[1], region.mask.shape[0])
    to_level = camera.get_level_axes() @ np.linalg.inv(camera.get_pixel_matrix(size))
    rows, columns = np.nonzero(region.mask)
    rays = np.column_stack([columns + 0.5, rows + 0.5, np.ones(len(rows))]) @ to_level.T
    azimuths = np.arctan2(rays[:, 0], rays[:, 2])
    angles = (
        (WALL_ANGLES + np.median(azimuths) + np.pi / 2) % np.pi - np.pi / 2 - np.median(azimuths)
    )
    predicted_angle = -np.median(azimuths + shell.yaw_map[rows, columns])

    horizontal = segments.select_non_vertical()
    vicinity = cv2.dilate(region.mask.astype(np.uint8), np.ones(VICINITY_SIZE[::-1], np.uint8))
    x, y = np.clip(horizontal.get_positions(size), 0, np.array(size) - 1).astype(int).T
    nearby = horizontal.select_rows(vicinity[y, x] > 0)
    room_support = measure_room_support(camera, horizontal)
    scores = (
        measure_wall_support(camera, nearby) / (0.15 + 0.5 * nearby.lengths.sum())
        + ROOM_SUPPORT_WEIGHT * room_support / (0.3 + room_support.max())
        - 0.15 * ((angles - predicted_angle) / YAW_PRIOR) ** 2
    )
    for edge in level_edges:
        if len(edge) > 2:
            scores -= EDGE_FIT_WEIGHT * np.log1p(_measure_edge_error(edge, to_level, angles))
    viewing_angles = np.maximum(np.abs(angles + azimuths.min()), np.abs(angles + azimuths.max()))
    scores -= 100 * np.maximum(viewing_angles - MAX_VIEWING_ANGLE, 0)
    return float(angles[np.argmax(scores)])


def _measure_edge_error(edge: FloatArray, to_level: FloatArray, angles: FloatArray) -> FloatArray:
    """Return the median distance, in map cells, of `edge` from a level line on each wall."""
    right, up, forward = to_level @ np.column_stack([edge, np.ones(len(edge))]).T
    depths = np.maximum(np.cos(angles)[:, None] * forward - np.sin(angles)[:, None] * right, 1e-3)
    heights = up / depths
    errors = np.abs(heights - np.median(heights, axis=1, keepdims=True)) * depths
    return np.asarray(np.median(errors, axis=1) / np.linalg.norm(to_level[1, :2]))

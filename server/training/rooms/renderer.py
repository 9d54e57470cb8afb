"""Renders one labelled view of a room."""

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.vectors import compute_row_dot_products
from training.rooms.camera import Camera
from training.rooms.lighting import LightTracer, denoise_passes, reflect_rays
from training.rooms.raytracer import Hits, Raytracer
from training.rooms.room import Room
from training.sampler import Sampler
from training.view import MAX_HEIGHT_M, View, encode_range

SUPERSAMPLING = 1.5
SUN_PROBABILITY = 0.4
MIN_CLEARANCE_M = 0.9


def is_obstructed(raytracer: Raytracer, camera: Camera) -> bool:
    """Return whether furniture or a wall fills too much of the view from nearby."""
    _, distance = raytracer.find_parts(camera.position, camera.create_rays((16, 12)))
    return bool((distance < MIN_CLEARANCE_M).mean() > 0.12)


def render_view(
    sampler: Sampler, room: Room, raytracer: Raytracer, camera: Camera, pixel_count: int
) -> View:
    size = camera.get_size(pixel_count)
    traced_size = camera.get_size(round(pixel_count * SUPERSAMPLING))
    traced_shape = traced_size[::-1]
    rays = camera.create_rays(traced_size)
    hits = raytracer.find_hits(camera.position.astype(np.float32), rays)
    classes = np.where(
        hits.part_index < 0, SurfaceClass.WINDOW, raytracer.surface_classes[hits.part_index]
    )
    is_fixture = raytracer.is_fixture[hits.part_index]
    finishes = raytracer.finishes[hits.part_index]
    _follow_mirrors(raytracer, hits, rays)
    outside = _blend_behind_sheers(raytracer, hits, rays)

    tracer = LightTracer(sampler, room, raytracer, hits)
    ambient, sky = tracer.trace_ambient()
    noisy = [
        *ambient.T,
        sky + tracer.trace_windows(),
        tracer.trace_lamps(camera.position),
        tracer.trace_reflections(rays),
    ]
    smooth = denoise_passes(np.array(noisy, np.float32).reshape(-1, *traced_shape), hits).reshape(
        len(noisy), -1
    )
    *ambient_planes, daylight, lamplight, reflection = smooth
    sunlight = tracer.trace_sun() if sampler.draw_boolean(SUN_PROBABILITY) else np.zeros(len(rays))
    planes = [
        *hits.albedo.T,
        *ambient_planes,
        daylight + tracer.compute_backlight(),
        lamplight + 2 * raytracer.emission[hits.part_index],
        sunlight,
        reflection,
        outside,
    ]
    passes = [
        cv2.resize(
            plane.astype(np.float32).reshape(traced_shape), size, interpolation=cv2.INTER_AREA
        )
        for plane in planes
    ]
    class_map, fixture_map, finish_map = (
        cv2.resize(
            plane.astype(np.uint8).reshape(traced_shape),
            size,
            interpolation=cv2.INTER_NEAREST_EXACT,
        )
        for plane in (classes, is_fixture, finishes)
    )
    shell_labels = _label_shell(room, camera.position, camera.create_rays(size))
    labels = [class_map, *shell_labels.reshape(-1, *size[::-1]), fixture_map, finish_map]
    return View(np.array(passes), np.array(labels, np.uint8))


def _follow_mirrors(raytracer: Raytracer, hits: Hits, rays: FloatArray) -> None:
    """Replace the rows of `hits` and `rays` that end on a mirror by their reflections."""
    is_mirror = raytracer.mirror[hits.part_index] > 0
    if is_mirror.any():
        rays[is_mirror] = reflect_rays(rays[is_mirror], hits.normal[is_mirror])
        reflected = raytracer.find_hits(hits.position[is_mirror], rays[is_mirror])
        for name, values in vars(reflected).items():
            getattr(hits, name)[is_mirror] = values


def _blend_behind_sheers(raytracer: Raytracer, hits: Hits, rays: FloatArray) -> FloatArray:
    """Blend what lies behind sheers into `hits.albedo`; return each ray's share of the exterior."""
    outside = (hits.part_index < 0).astype(np.float32)
    transparency = raytracer.transparency[hits.part_index]
    rows = np.flatnonzero(transparency)
    if len(rows) > 0:
        facing = np.abs(compute_row_dot_products(hits.normal[rows], rays[rows]))
        share = transparency[rows] ** (1 / np.maximum(facing, 0.1))
        behind = raytracer.find_hits(hits.position[rows] - 0.005 * hits.normal[rows], rays[rows])
        hits.albedo[rows] += share[:, None] * (behind.albedo - hits.albedo[rows])
        outside[rows] = share * (behind.part_index < 0)
    return outside


def _label_shell(room: Room, origin: FloatArray, rays: FloatArray) -> NDArray[np.uint8]:
    """Return the window, shell class, height and yaw labels of the empty room."""
    distances = (np.where(rays > 0, room.size, 0) - origin) / np.where(rays == 0, -1e-9, rays)
    floor_distances = np.where(rays[:, 1] < 0, distances[:, 1], np.inf)
    distances[:, 1] = np.minimum(floor_distances, room.ceiling.measure_distances(origin, rays))
    position = origin + rays * distances.min(axis=1, keepdims=True)
    shell_class = np.full(len(rays), SurfaceClass.WALL)
    is_horizontal = distances.argmin(axis=1) == 1
    shell_class[is_horizontal] = np.where(
        position[is_horizontal, 1] < origin[1], SurfaceClass.FLOOR, SurfaceClass.CEILING
    )
    window_number = np.zeros(len(rays))
    for index, corners in enumerate(room.window_corners):
        low, high = corners.min(axis=0) - 1e-3, corners.max(axis=0) + 1e-3
        window_number[((position >= low) & (position <= high)).all(axis=1)] = index + 1
    x, _, z = rays.T
    yaw = np.where(
        distances[:, 0] < distances[:, 2],
        np.arctan2(-z * np.sign(x), np.abs(x)),
        np.arctan2(x * np.sign(z), np.abs(z)),
    )
    height_codes = encode_range(position[:, 1], 0, MAX_HEIGHT_M)
    return np.array(
        [window_number, shell_class, height_codes, encode_range(yaw, -np.pi / 2, np.pi / 2)],
        np.uint8,
    )

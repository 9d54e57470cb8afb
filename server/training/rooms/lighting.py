"""Traces one light pass per source, so that training can mix the sources anew for each sample."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.vectors import compute_row_dot_products, normalize_rows
from training.rooms.raytracer import Hits, Raytracer
from training.rooms.room import Room
from training.sampler import Sampler

AMBIENT_RAY_COUNT = 2
FILTER_STEPS = (1, 2, 4, 7)


class LightTracer:
    def __init__(self, sampler: Sampler, room: Room, raytracer: Raytracer, hits: Hits) -> None:
        self.sampler, self.room, self.raytracer, self.hits = sampler, room, raytracer, hits
        self.pixel_count = len(hits.position)

    def trace_ambient(self) -> tuple[FloatArray, FloatArray]:
        """Return the colored bounce light, and the sky light on the window's own parts."""
        bounce = np.zeros((self.pixel_count, 3), np.float32)
        sky = np.zeros(self.pixel_count, np.float32)
        for _ in range(AMBIENT_RAY_COUNT):
            directions = normalize_rows(
                self.hits.normal + 0.99 * normalize_rows(self._draw_offsets(1))
            )
            part_index, distance = self.raytracer.find_parts(self.hits.position, directions)
            openness = 0.05 + 0.95 * np.minimum(distance / 0.9, 1)
            bounce += (0.45 + self.raytracer.mean_albedos[part_index]) * openness[:, None]
            sky += (part_index < 0) + self.raytracer.translucency[part_index] * 0.5
        is_window = self.raytracer.surface_classes[self.hits.part_index] == SurfaceClass.WINDOW
        return bounce / AMBIENT_RAY_COUNT, sky * is_window / AMBIENT_RAY_COUNT

    def trace_windows(self) -> FloatArray:
        """Return the direct light of the windows, treated as area lights."""
        corners = self.room.window_corners.astype(np.float32)
        if len(corners) == 0:
            return np.zeros(self.pixel_count, np.float32)
        across, down = corners[:, 1] - corners[:, 0], corners[:, 3] - corners[:, 0]
        area_normals = np.cross(down, across)
        index = self.sampler.arrays.integers(len(corners), size=self.pixel_count)
        u, v = self.sampler.arrays.random((2, self.pixel_count, 1), np.float32)
        targets = corners[index, 0] + across[index] * u + down[index] * v
        directions, irradiance = self._trace_shadows(targets, clearance=0.2)
        facing = np.maximum(-compute_row_dot_products(directions, area_normals[index]), 0)
        return np.asarray(np.minimum(irradiance * facing * len(corners) / np.pi, 1))

    def trace_lamps(self, camera_position: FloatArray) -> FloatArray:
        """Return the light of the visible lamps and of one ceiling light or a flash."""
        sampler = self.sampler
        main_lamp = self.room.size * [sampler.uniform(0.25, 0.75), 0.85, sampler.uniform(0.2, 0.7)]
        spread = sampler.uniform(0.03, 0.25)
        if sampler.draw_boolean(0.15):
            main_lamp, spread = camera_position + np.array([0.05, 0.12, 0]), 0.01
        targets = main_lamp.astype(np.float32) + self._draw_offsets(spread)
        light = 3 * self._trace_shadows(targets, clearance=0.3, softening=2.5)[1]
        for position in self.room.mesh.lamp_positions[:4]:
            offsets = position - self.hits.position
            directions = normalize_rows(offsets)
            facing = np.maximum(compute_row_dot_products(directions, self.hits.normal), 0)
            beam = np.where(np.abs(directions[:, 1]) > 0.7, np.float32(0.4), np.float32(0.15))
            light += facing * beam / (compute_row_dot_products(offsets, offsets) + 0.15)
        return light

    def trace_sun(self) -> FloatArray:
        sampler = self.sampler
        sun = np.array([[sampler.uniform(-2.2, 2.2), sampler.uniform(0.15, 1.2), -1]], np.float32)
        directions = normalize_rows(sun + self._draw_offsets(0.008))
        facing = np.maximum(compute_row_dot_products(directions, self.hits.normal), 0)
        part_index, _ = self.raytracer.find_parts(self.hits.position, directions)
        return facing * (part_index < 0)

    def trace_reflections(self, rays: FloatArray) -> FloatArray:
        """Return the windows' blurred reflection in glossy surfaces."""
        reflection = np.zeros(self.pixel_count, np.float32)
        gloss = self.raytracer.gloss[self.hits.part_index]
        is_glossy = gloss > 0.25
        jitter = self._draw_offsets(self.sampler.uniform(0.02, 0.12))
        directions = (reflect_rays(rays, self.hits.normal) + jitter)[is_glossy]
        part_index, _ = self.raytracer.find_parts(self.hits.position[is_glossy], directions)
        reflection[is_glossy] = (part_index < 0) + self.raytracer.translucency[part_index]
        fresnel = 0.04 + 0.6 * (1 + compute_row_dot_products(rays, self.hits.normal)) ** 4
        return np.asarray(reflection * gloss * fresnel)

    def compute_backlight(self) -> FloatArray:
        """Return the daylight that passes through blinds and curtains in front of the glass."""
        coverage = np.zeros(self.pixel_count, np.float32)
        for top_left, top_right, _, bottom_left in self.room.window_corners:
            across, down = top_right - top_left, bottom_left - top_left
            axes = normalize_rows(np.array([across, down, np.cross(down, across)]))
            x, y, z = axes @ (self.hits.position - top_left).T
            inset = np.minimum(
                np.minimum(x, np.linalg.norm(across) - x), np.minimum(y, np.linalg.norm(down) - y)
            )
            coverage = np.maximum(coverage, np.clip(inset / 0.12, 0, 1) * (z < 0.25))
        return np.asarray(coverage * self.raytracer.translucency[self.hits.part_index])

    def _trace_shadows(
        self, targets: FloatArray, clearance: float, softening: float = 0.3
    ) -> tuple[FloatArray, FloatArray]:
        """Return directions to `targets` and their irradiance, ignoring hits within `clearance`."""
        offsets = targets - self.hits.position
        squared_distance = compute_row_dot_products(offsets, offsets)
        directions = normalize_rows(offsets)
        facing = np.maximum(compute_row_dot_products(directions, self.hits.normal), 0)
        _, hit_distance = self.raytracer.find_parts(self.hits.position, directions)
        is_visible = hit_distance > np.sqrt(squared_distance) - clearance
        return directions, facing * is_visible / (squared_distance + softening)

    def _draw_offsets(self, spread: float) -> FloatArray:
        return self.sampler.arrays.standard_normal((self.pixel_count, 3), np.float32) * spread


def reflect_rays(rays: FloatArray, normals: FloatArray) -> FloatArray:
    return rays - 2 * compute_row_dot_products(rays, normals)[:, None] * normals


def denoise_passes(passes: FloatArray, hits: Hits) -> FloatArray:
    """Smooth `passes` (channels, height, width) within surfaces, by an à-trous filter."""
    shape = passes.shape[1:]
    normal = np.ascontiguousarray(hits.normal.T).reshape(3, *shape)
    position = np.ascontiguousarray(hits.position.T).reshape(3, *shape)
    for step in FILTER_STEPS:
        for first, second in [
            (np.s_[..., step:, :], np.s_[..., :-step, :]),
            (np.s_[..., step:], np.s_[..., :-step]),
        ]:
            alignment = (normal[first] * normal[second]).sum(axis=0)
            separation = np.abs(((position[first] - position[second]) * normal[first]).sum(axis=0))
            weight = cv2.exp((alignment - 1) * 8 - separation * 50)
            total, weight_sum = passes.copy(), np.ones(shape, np.float32)
            for target, source in [(first, second), (second, first)]:
                total[target] += passes[source] * weight
                weight_sum[target] += weight
            passes = total / weight_sum
    return passes

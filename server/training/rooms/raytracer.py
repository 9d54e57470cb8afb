"""Ray queries against a room's triangles."""

from dataclasses import dataclass
from typing import Any

import numpy as np
from embreex import mesh_construction, rtcore_scene
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.scene.vectors import compute_row_dot_products, normalize_rows
from training.rooms.materials import TEXTURE_SIZE
from training.rooms.mesh import Part

MISS_DISTANCE = 30.0


@dataclass(eq=False)
class Hits:
    """One row per ray. `part_index` is -1 where the ray leaves the room."""

    part_index: NDArray[np.int32]
    position: FloatArray
    normal: FloatArray
    albedo: FloatArray


class Raytracer:
    """Per-part tables have an extra last row, which a miss (index -1) selects."""

    def __init__(self, parts: list[Part]) -> None:
        triangles = np.concatenate([part.triangles for part in parts])
        self._scene = rtcore_scene.EmbreeScene()
        mesh_construction.TriangleMesh(self._scene, triangles)
        self._uvs = np.concatenate([part.uvs for part in parts], dtype=np.float32)
        counts = [len(part.triangles) for part in parts]
        self._part_indices = np.append(np.repeat(np.arange(len(parts)), counts), -1).astype(
            np.int32
        )
        materials = [part.material for part in parts]
        textures = {
            id(item.texture): item.texture for item in materials if item.texture is not None
        }
        slots = {key: index + 1 for index, key in enumerate(textures)}
        white = np.full((TEXTURE_SIZE, TEXTURE_SIZE, 3), 255, np.uint8)
        self._textures = np.stack([white, *textures.values()])
        self._texture_slots = np.array([slots.get(id(item.texture), 0) for item in materials] + [0])
        self._colors = np.array([item.color for item in materials] + [np.zeros(3)], np.float32)
        self._dark_colors = np.array(
            [item.dark_color for item in materials] + [np.zeros(3)], np.float32
        )
        mean_values = (self._textures[:, ::8, ::8].mean(axis=(1, 2), dtype=np.float32) / 255) ** 2
        self.mean_albedos = self._mix_colors(
            np.arange(len(parts) + 1), mean_values[self._texture_slots]
        )
        self.surface_classes = np.array([part.surface_class for part in parts] + [0], np.uint8)
        self.is_fixture = np.array([part.is_fixture for part in parts] + [False])
        self.finishes = np.array([part.finish for part in parts] + [0], np.uint8)
        self.transparency = np.array([item.transparency for item in materials] + [0], np.float32)
        self.gloss, self.translucency, self.emission, self.mirror = np.array(
            [(item.gloss, item.translucency, item.emission, item.is_mirror) for item in materials]
            + [(0, 0, 0, 0)],
            np.float32,
        ).T

    def find_parts(
        self, origins: FloatArray, directions: FloatArray
    ) -> tuple[NDArray[np.int32], FloatArray]:
        """Return the part index and the distance of each ray's first hit."""
        result = self._run_query(origins, directions)
        return self._part_indices[result["primID"]], np.minimum(result["tfar"], MISS_DISTANCE)

    def find_hits(self, origins: FloatArray, directions: FloatArray) -> Hits:
        result = self._run_query(origins, directions)
        triangle_index = result["primID"]
        part_index = self._part_indices[triangle_index]
        is_hit = (triangle_index >= 0)[:, None]
        normal = normalize_rows(np.where(is_hit, result["Ng"], -directions))
        normal *= -np.sign(compute_row_dot_products(normal, directions))[:, None]
        u, v = (np.where(is_hit, result[name][:, None], 0) for name in "uv")
        uvs = self._uvs[triangle_index]
        uv = uvs[:, 0] * (1 - u - v) + uvs[:, 1] * u + uvs[:, 2] * v
        column, row = (np.floor(uv * TEXTURE_SIZE).astype(np.int64) % TEXTURE_SIZE).T
        texels = self._textures[self._texture_slots[part_index], TEXTURE_SIZE - 1 - row, column]
        position = origins + directions * np.minimum(result["tfar"], MISS_DISTANCE)[:, None]
        albedo = self._mix_colors(part_index, (texels / np.float32(255)) ** 2)
        return Hits(part_index, position + normal * 0.002, normal, albedo)

    def _mix_colors(self, part_index: NDArray[np.integer], values: FloatArray) -> FloatArray:
        albedo = self._dark_colors[part_index] * (1 - values) + self._colors[part_index] * values
        return np.asarray(np.minimum(albedo, 0.92), np.float32)

    def _run_query(self, origins: FloatArray, directions: FloatArray) -> dict[str, NDArray[Any]]:
        origins = np.ascontiguousarray(np.broadcast_to(origins, directions.shape), np.float32)
        result: dict[str, NDArray[Any]] = self._scene.run(
            origins, np.ascontiguousarray(directions, np.float32), output=1
        )
        return result

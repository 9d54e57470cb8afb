"""Reads Sweet Home 3D furniture libraries (.sh3f archives of OBJ files)."""

import re
import tempfile
import zipfile
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import trimesh

from pleatwise.imaging.arrays import FloatArray
from training.rooms.materials import TEXTURE_SHAPE, SurfaceMaterial

MAX_MODEL_BYTES = 1_800_000
NAME_PATTERN_BY_ROLE = {
    "seat": r"sofa|couch|armchair|bench|puff|day bed",
    "chair": r"chair|stool",
    "bed": r"^(iron |child |baby |captain's )?bed$|crib|^futon$",
    "table": r"^(?!table (fan|tennis)|pool|football|bedside).*(table|desk)$",
    "storage": r"bookcase|wardrobe|cupboard|dresser|^chest$|shelves$|tv stand|television cab"
    r"|fireplace|upright piano|fridge|refrigerator|bedside|filing|vanity|stove",
    "plant": r"plant|ficus|yucca|bamboo|bonsai|flowers|orchids|tulips|lily|spathiphyllum|cactus",
    "ceiling": r"hanging light|pendant|chandelier|ceiling fan|ceiling lamp",
    "person": r"^(holding )?(male|female|boy|girl)$",
    "small": r"^(desk |little )?lamp$|bottle|bowl|coffee m|laptop|imac|teapot|toaster|pottery"
    r"|teddy|microwave|^clock|utensils|blender|kettle|radio$|candle|^tv( 16.*)?$|printer|handbag",
}


@dataclass(frozen=True, eq=False)
class Model:
    """Parts of (triangles, uvs, material), centered on x = z = 0 and standing on y = 0."""

    size: FloatArray
    parts: list[tuple[FloatArray, FloatArray | None, SurfaceMaterial]]


def load_models(library_directory: Path) -> dict[str, list[Model]]:
    """Return the models by role."""
    models = defaultdict(list)
    for archive_path in sorted(library_directory.glob("*.sh3f")):
        for role, model in _read_archive(archive_path):
            models[role].append(model)
    return dict(models)


def _read_archive(archive_path: Path) -> list[tuple[str, Model]]:
    models = []
    with tempfile.TemporaryDirectory() as directory, zipfile.ZipFile(archive_path) as archive:
        archive.extractall(directory)
        catalog = Path(directory, "PluginFurnitureCatalog.properties").read_text("latin1")
        entries: dict[str, dict[str, str]] = defaultdict(dict)
        for key, index, value in re.findall(r"^(\w+)#(\d+)=(.*)$", catalog, re.MULTILINE):
            entries[index][key] = value.strip()
        for entry in entries.values():
            path = Path(directory + entry["model"])
            role = _find_role(entry["name"])
            is_indoor = entry["category"] != "Exterior"
            if role and is_indoor and path.stat().st_size <= MAX_MODEL_BYTES:
                models.append((role, _read_model(path, entry)))
    return models


def _find_role(name: str) -> str | None:
    for role, pattern in NAME_PATTERN_BY_ROLE.items():
        if re.search(pattern, name, re.IGNORECASE):
            return role
    return None


def _read_model(path: Path, entry: dict[str, str]) -> Model:
    geometries = trimesh.load_scene(path, process=False).geometry.values()
    meshes = [mesh for mesh in geometries if isinstance(mesh, trimesh.Trimesh)]
    rotation = np.array(entry.get("modelRotation", "1 0 0 0 1 0 0 0 1").split(), float).reshape(
        3, 3
    )
    triangle_sets = [mesh.triangles @ rotation.T for mesh in meshes]
    points = np.concatenate(triangle_sets).reshape(-1, 3)
    low, high = points.min(axis=0), points.max(axis=0)
    base = np.array([(low[0] + high[0]) / 2, low[1], (low[2] + high[2]) / 2])
    size = np.array([entry["width"], entry["height"], entry["depth"]], float) / 100
    parts = [
        (((triangles - base) * size / (high - low)).astype(np.float32), *_read_surface(mesh))
        for mesh, triangles in zip(meshes, triangle_sets, strict=True)
    ]
    return Model(size, parts)


def _read_surface(mesh: trimesh.Trimesh) -> tuple[FloatArray | None, SurfaceMaterial]:
    source = getattr(mesh.visual, "material", None)
    if source is None:
        return None, SurfaceMaterial(np.full(3, 0.6))
    if source.image is None or mesh.visual.uv is None:
        return None, SurfaceMaterial((source.diffuse[:3] / 255) ** 2.2 * 0.85 + 0.01)
    texture = np.array(source.image.convert("RGB").resize(TEXTURE_SHAPE))
    return mesh.visual.uv[mesh.faces].astype(np.float32), SurfaceMaterial(np.ones(3), texture)

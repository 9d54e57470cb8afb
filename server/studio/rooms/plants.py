"""House plants and cut branches."""

from dataclasses import dataclass

import numpy as np
from bpy.types import Material, Object

from pleatwise.imaging.arrays import FloatArray
from studio.rooms.materials import create_foliage, create_mottled, create_paint
from studio.rooms.meshes import add_disc, add_lathe, add_surfaces, add_tube, round_corners

UP = np.array([0.0, 0.0, 1.0])


@dataclass(frozen=True)
class Species:
    leaf_length: float
    leaf_aspect: float
    leaves_per_m: float
    twigs_per_m: float
    colors: tuple[str, str]


FIG = Species(0.25, 0.66, 21, 0, ("#2C4A22", "#557634"))
OLIVE = Species(0.065, 0.26, 60, 17, ("#465C38", "#8A9A70"))
EUCALYPTUS = Species(0.05, 0.8, 42, 6, ("#54705A", "#8CA486"))


def normalize(vectors: FloatArray) -> FloatArray:
    return np.asarray(vectors / np.linalg.norm(vectors, axis=-1, keepdims=True))


def add_leaves(
    bases: FloatArray,
    vectors: FloatArray,
    aspect: float,
    material: Material,
    rng: np.random.Generator,
    segment_count: int = 8,
) -> Object:
    """Add one arched, creased leaf from each of `bases` along the matching one of `vectors`."""
    lengths = np.linalg.norm(vectors, axis=-1, keepdims=True)
    across = normalize(np.cross(vectors, UP + rng.normal(0, 0.5, vectors.shape))) * lengths
    normals = np.cross(across, vectors) / lengths
    along = (0.5 - 0.5 * np.cos(np.linspace(0, np.pi, segment_count + 1)))[:, None]
    side = np.linspace(-1, 1, 1 + 2 * max(1, segment_count // 4))
    offset = side * aspect / 2 * np.abs(np.sin(np.pi * along**1.1)) ** 0.7
    rise = np.abs(offset) * (0.3 + 0.14 * np.sin(15 * along)) - 0.28 * along**2
    blade = np.stack(np.broadcast_arrays(along, offset, rise), axis=-1)
    frames = np.stack([vectors, across, normals], axis=1)
    return add_surfaces(bases[:, None, None] + np.einsum("rck,nkd->nrcd", blade, frames), material)


def sample_path(path: FloatArray, fractions: FloatArray) -> FloatArray:
    indices = np.arange(len(path))
    return np.stack([np.interp(fractions * indices[-1], indices, axis) for axis in path.T], -1)


def add_branches(
    species: Species, count: int, height: float, spread: float, seed: int, bare: float = 0.35
) -> None:
    """Fan `count` stems out from the origin, leafless over the lowest `bare` of their length."""
    rng = np.random.default_rng(seed)
    bark, foliage = create_paint("#5B4B39", 0.8), create_foliage(*species.colors, glow=0.05)
    for azimuth in np.linspace(0, 2 * np.pi, count, endpoint=False) + rng.uniform(0, 6):
        length = height * rng.uniform(0.7, 1)
        lean = spread * rng.uniform(0.5, 1) * np.array([np.cos(azimuth), np.sin(azimuth), 0])
        knots = np.array([t * length * UP + t**2.2 * lean for t in np.linspace(0, 1, 6)])
        knots[2:] += rng.normal(0, 0.012 * length, (4, 3))
        stem = round_corners(knots, 1)
        add_tube(stem, (0.008 * height, 0.002), bark)
        shoots = [sample_path(stem, np.linspace(bare, 1, 8))]
        twig_count = round(species.twigs_per_m * length * (1 - bare))
        for base in sample_path(stem, np.linspace(bare, 0.9, twig_count)):
            reach = normalize(rng.normal(0, 1, 3) * (1, 1, 0.2) + 0.8 * UP) * 0.24 * length
            shoots.append(np.array([base, base + 0.5 * reach, base + reach + 0.03 * UP]))
            add_tube(shoots[-1], (0.0022, 0.001), bark)
        for shoot in shoots:
            leaf_count = round(species.leaves_per_m * float(np.linalg.norm(shoot[-1] - shoot[0])))
            turns = 2.4 * np.arange(leaf_count) + rng.uniform(0, 6)
            headings = np.stack([np.cos(turns), np.sin(turns), 0.3 * np.sin(3 * turns)], axis=-1)
            vectors = normalize(headings + 0.9 * normalize(shoot[-1] - shoot[0]))
            vectors *= species.leaf_length * rng.uniform(0.7, 1.15, (leaf_count, 1))
            bases = sample_path(shoot, np.linspace(0.1, 1, leaf_count))
            add_leaves(bases, vectors, species.leaf_aspect, foliage, rng)


def add_planter(radius: float, height: float, hex_color: str) -> None:
    wall = [(0.7 * radius, 0), (0.75 * radius, 0.01), (1.08 * radius, 0.55 * height)]
    rim = [(radius, height), (0.92 * radius, height), (0.92 * radius, 0.8 * height)]
    add_lathe(wall + rim, create_mottled(hex_color, 0.14, 18, 0.8), flute_depth=0.012)
    add_disc(0.93 * radius, (0.8 * height, 0.88 * height), create_mottled("#33281F", 0.5, 90, 1))

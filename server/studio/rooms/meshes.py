"""Rigid primitives and their placement."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from math import radians

import bpy
import numpy as np
from bpy.types import Material, Object
from mathutils import Euler, Matrix
from numpy.typing import ArrayLike

from pleatwise.imaging.arrays import FloatArray

Vector3 = tuple[float, float, float]
Interval = tuple[float, float]


def link_object(data: bpy.types.ID) -> Object:
    linked = bpy.data.objects.new(data.name, data)
    bpy.context.scene.collection.objects.link(linked)
    return linked


@contextmanager
def place_at(
    x: float = 0, y: float = 0, z: float = 0, *, yaw: float = 0, pitch: float = 0, roll: float = 0
) -> Iterator[None]:
    """Rotate (in degrees about z, x and y) and then move every object created in the block."""
    existing = set(bpy.data.objects)
    yield
    rotation = Euler((radians(pitch), radians(roll), radians(yaw)), "YXZ")
    transform = Matrix.LocRotScale((x, y, z), rotation, None)
    for created in set(bpy.data.objects) - existing:
        created.matrix_basis = transform @ created.matrix_basis


def add_mesh(vertices: ArrayLike, faces: ArrayLike, material: Material) -> Object:
    mesh = bpy.data.meshes.new("mesh")
    mesh.from_pydata(np.reshape(vertices, (-1, 3)).tolist(), [], np.asarray(faces).tolist())
    mesh.materials.append(material)
    mesh.shade_smooth()
    return link_object(mesh)


def add_surfaces(grids: FloatArray, material: Material) -> Object:
    """Add one object from quad grids of shape (..., rows, columns, 3)."""
    indices = np.arange(grids.size // 3).reshape(-1, *grids.shape[-3:-1])
    corners = [indices[:, :-1, :-1], indices[:, :-1, 1:], indices[:, 1:, 1:], indices[:, 1:, :-1]]
    return add_mesh(grids, np.stack(corners, axis=-1).reshape(-1, 4), material)


def weld_seams(target: Object) -> Object:
    target.modifiers.new("weld", "WELD").merge_threshold = 0.0002
    return target


def add_box(
    x: Interval, y: Interval, z: Interval, material: Material, bevel: float = 0.003
) -> Object:
    vertices = [(i, j, k) for i in sorted(x) for j in sorted(y) for k in sorted(z)]
    faces = [(0, 1, 3, 2), (4, 6, 7, 5), (0, 4, 5, 1), (2, 3, 7, 6), (0, 2, 6, 4), (1, 5, 7, 3)]
    box = add_mesh(vertices, faces, material)
    modifier = box.modifiers.new("bevel", "BEVEL")
    modifier.width, modifier.segments, modifier.harden_normals = bevel, 3, True
    return box


def add_frame(x: Interval, y: Interval, z: Interval, width: float, material: Material) -> None:
    """Add four members of `width` inside the rectangle `x` by `z`."""
    inner_x = (x[0] + width, x[1] - width)
    add_box((x[0], inner_x[0]), y, z, material)
    add_box((inner_x[1], x[1]), y, z, material)
    add_box(inner_x, y, (z[0], z[0] + width), material)
    add_box(inner_x, y, (z[1] - width, z[1]), material)


def round_corners(points: ArrayLike, iteration_count: int) -> FloatArray:
    """Smooth an open polyline by Chaikin's corner cutting."""
    path = np.asarray(points, dtype=float)
    for _ in range(iteration_count):
        cuts = np.stack([3 * path[:-1] + path[1:], path[:-1] + 3 * path[1:]], axis=1) / 4
        path = np.concatenate([path[:1], cuts.reshape(-1, path.shape[1]), path[-1:]])
    return path


def add_lathe(
    profile: Sequence[tuple[float, float]],
    material: Material,
    smoothing: int = 2,
    flute_depth: float = 0,
) -> Object:
    """Revolve (radius, z) points around the z axis."""
    radius, z = round_corners(profile, smoothing).T[..., None]
    angles = np.linspace(0, 2 * np.pi, 193 if flute_depth else 65)
    radius = radius * (1 + flute_depth * np.cos(48 * angles))
    grid = np.broadcast_arrays(radius * np.cos(angles), radius * np.sin(angles), z)
    lathe = weld_seams(add_surfaces(np.stack(grid, axis=-1), material))
    lathe.modifiers.new("creases", "EDGE_SPLIT").split_angle = radians(50)
    return lathe


def add_disc(radius: float, z: Interval, material: Material) -> Object:
    edge = min(0.006, (z[1] - z[0]) / 3)
    rim = [(radius - edge, z[0]), (radius, z[0] + edge), (radius, z[1] - edge)]
    top = [(radius - edge, z[1]), (radius - 2 * edge, z[1]), (0, z[1])]
    return add_lathe([(0, z[0]), *rim, *top], material, smoothing=0)


def add_tube(points: ArrayLike, radii: Interval, material: Material, smoothing: int = 2) -> Object:
    """Sweep a circle that tapers from `radii[0]` to `radii[1]` along `points`."""
    path = round_corners(points, smoothing)
    curve = bpy.data.curves.new("tube", "CURVE")
    curve.dimensions, curve.bevel_depth, curve.use_fill_caps = "3D", 1, True
    curve.materials.append(material)
    spline = curve.splines.new("POLY")
    spline.points.add(len(path) - 1)
    for point, position, radius in zip(
        spline.points, path, np.linspace(*radii, len(path)), strict=True
    ):
        point.co, point.radius = (*position, 1), radius
    return link_object(curve)

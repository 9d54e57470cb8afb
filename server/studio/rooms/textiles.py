"""Soft shapes: upholstery, pillows and draped cloth."""

import numpy as np
from bpy.types import Material
from mathutils import noise

from pleatwise.imaging.arrays import FloatArray
from studio.rooms.meshes import Interval, add_surfaces, add_tube, weld_seams


def sample_noise(points: FloatArray, frequency: float | tuple[float, float, float]) -> FloatArray:
    scaled = (points * frequency).reshape(-1, 3).tolist()
    return np.reshape([noise.noise(point) for point in scaled], points.shape[:-1])


def sample_creases(points: FloatArray, frequency: float) -> FloatArray:
    """Return ridged noise from 0 to 1 that resembles the wrinkles of slack cloth."""
    warped = points + (0.6 / frequency) * sample_noise(points + 7, 0.7 * frequency)[..., None]
    ridges = 1 - np.abs(sample_noise(warped, (frequency, 0.4 * frequency, 0.6 * frequency)))
    return np.asarray(ridges**5 * np.clip(0.5 + sample_noise(points + 3, 0.6 * frequency), 0, 1))


def add_cushion(
    x: Interval,
    y: Interval,
    z: Interval,
    material: Material,
    radius: float = 0.04,
    crown: tuple[float, float, float] = (0.004, 0.004, 0.004),
) -> None:
    """Add a box with edges rounded to `radius`, whose faces bulge by `crown` along each axis."""
    bounds = np.sort([x, y, z])
    center, half_size = bounds.mean(axis=1), np.ptp(bounds, axis=1) / 2
    steps = np.sin(np.linspace(-np.pi / 2, np.pi / 2, 33))
    u, v = np.meshgrid(steps, steps)
    top = np.stack([u, v, np.ones_like(u)], axis=-1)
    cube = np.stack([np.roll(side, axis, -1) for side in (top, -top[::-1]) for axis in range(3)])

    core = np.clip(cube * half_size, radius - half_size, half_size - radius)
    normals = cube * half_size - core
    normals /= np.linalg.norm(normals, axis=-1, keepdims=True)
    falloff = 1 - cube**2
    bulge = cube * crown * (np.roll(falloff, 1, -1) * np.roll(falloff, 2, -1)) ** 0.7
    points = center + core + radius * normals + bulge
    slack = max(crown) * (0.3 * sample_noise(points, 6) + 0.25 * sample_creases(points, 9))
    weld_seams(add_surfaces(points + normals * slack[..., None], material))


def add_pillow(width: float, height: float, material: Material, thickness: float = 0.16) -> None:
    """Add a piped pillow that stands on its long edge."""
    steps = np.sin(np.linspace(-np.pi / 2, np.pi / 2, 45))
    u, v = np.meshgrid(steps, steps)
    loft = ((1 - np.abs(u) ** 2.4) * (1 - np.abs(v) ** 2.4)) ** 0.55
    x = u * width / 2 * (0.92 + 0.08 * v**2)
    z = height / 2 * (0.92 + v * (0.89 + 0.11 * np.abs(u) ** 1.5))
    middle = np.stack([x, np.zeros_like(x), z], axis=-1)
    samples = middle + 17 * width + 29 * height
    puckers = sample_noise(np.stack([np.arctan2(v, u), 0.12 * loft, samples[..., 1]], axis=-1), 7)
    loft *= 1 + 0.2 * sample_noise(samples, 6) + 0.35 * puckers * (1 - loft)
    middle[..., 1] = 0.02 * sample_noise(samples, 4)
    offset = loft[..., None] * (0, thickness / 2, 0)
    weld_seams(add_surfaces(np.stack([middle - offset, (middle + offset)[::-1]]), material))
    seam = [middle[0, :-1], middle[:-1, -1], middle[-1, :0:-1], middle[::-1, 0]]
    add_tube(np.concatenate(seam), (0.003, 0.003), material, smoothing=0)


def add_draped_cloth(
    support: tuple[Interval, Interval, float],
    x: Interval,
    y: Interval,
    material: Material,
    *,
    radius: float,
    thickness: float,
    rumple: float,
) -> None:
    """Lay the flat sheet `x` by `y` on a support (x, y, top) and let the excess hang in folds.

    Ripples depend on position alone, so that sheets layered on one support nest.
    """
    support_x, support_y, top = support
    axes = [np.linspace(*span, round(abs(span[1] - span[0]) / 0.012)) for span in (x, y)]
    flat = np.stack([*np.meshgrid(*axes), np.zeros((len(axes[1]), len(axes[0])))], axis=-1)
    flat[..., 0] += 0.025 * sample_noise(flat + 11, 2.5)
    flat[..., 1] += 0.025 * sample_noise(flat + 5, 2.5)
    anchor = np.clip(flat, (support_x[0], support_y[0], 0), (support_x[1], support_y[1], 0))
    excess = np.linalg.norm(flat - anchor, axis=-1, keepdims=True)
    outward = (flat - anchor) / np.maximum(excess, 1e-9)
    angle = np.minimum(excess / radius, np.pi / 2)
    drop = excess - angle * radius
    up = np.array([0, 0, 1])
    normals = outward * np.sin(angle) + up * np.cos(angle)

    folds = 0.35 + sample_noise(anchor + 0.3 * outward, 7.5)
    ripples = 0.8 * sample_noise(flat, 3.2) + 0.7 * sample_creases(flat, 4.5)
    ripples += 0.22 * sample_creases(flat[..., [1, 0, 2]], 12)
    lift = radius + 0.2 * drop * folds[..., None] + rumple * ripples[..., None]
    points = anchor + up * (top - radius - drop) + normals * lift
    solidify = add_surfaces(points, material).modifiers.new("thickness", "SOLIDIFY")
    solidify.thickness = thickness
    solidify.id_data.modifiers.new("rounding", "SUBSURF").render_levels = 1

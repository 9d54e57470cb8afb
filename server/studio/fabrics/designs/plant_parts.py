"""Stems, leaves and petals. Each starts at the origin and points along the positive real axis."""

from collections.abc import Callable

import numpy as np

from studio.fabrics.designs.canvas import Points, Shape, Sprig, transform_sprig

GROUND = 0


def trace_stem(length: float, bend: float, wave: float = 0.0) -> Points:
    """Return a curve that turns by `bend` radians in all, with an S-curve of `wave` radians."""
    progress = np.linspace(0, 1, 32)
    steps = np.exp(1j * (bend * progress + wave * np.sin(2 * np.pi * progress))) * length / 32
    return np.concatenate([[0], np.cumsum(steps)]).astype(np.complex128)


def locate_on_stem(stem: Points, fraction: float) -> tuple[complex, complex]:
    """Return the position and unit tangent at `fraction` of the stem's length."""
    index, remainder = divmod(min(fraction, 0.999) * (len(stem) - 1), 1)
    step = stem[int(index) + 1] - stem[int(index)]
    return complex(stem[int(index)] + remainder * step), complex(step / abs(step))


def trace_ellipse(radius_x: float, radius_y: float) -> Points:
    angles = np.linspace(0, 2 * np.pi, 28)
    return np.asarray(radius_x * np.cos(angles) + 1j * radius_y * np.sin(angles))


def draw_leaf(
    length: float,
    aspect: float,
    bend: float,
    colors: tuple[int, int],
    *,
    roundness: float = 0.0,
    lobe_count: int = 0,
    vein_count: int = 0,
) -> Sprig:
    """Draw a leaf whose halves take the two `colors`, with veins reserved in the ground color."""
    midrib = trace_stem(length, bend)
    progress = np.linspace(0, 1, len(midrib))
    normals = 1j * np.exp(1j * bend * progress)
    profile = np.abs(np.sin(np.pi * progress ** (0.78 + 0.2 * roundness))) ** (1 - 0.5 * roundness)
    if lobe_count:
        profile *= 0.55 + 0.45 * np.abs(np.sin(np.pi * lobe_count * progress))
    offsets = normals * profile * length * aspect / 2
    outline = np.concatenate([midrib + offsets, (midrib - offsets)[::-1]])
    leaf = [
        Shape(outline[4:-4], GROUND, 0.03 * length),
        Shape(outline, colors[0]),
        Shape(np.concatenate([midrib, (midrib - offsets)[::-1]]), colors[1]),
    ]
    if length > 14:
        leaf.append(Shape(midrib[3:27], GROUND, 0.45))
    for index in np.linspace(5, 20, vein_count).astype(int):
        for side in (-1, 1):
            vein = midrib[index : index + 6] + side * offsets[index + 5] * np.linspace(0, 0.72, 6)
            leaf.append(Shape(vein, GROUND, 0.3))
    return leaf


def draw_branch(
    rng: np.random.Generator,
    stem: Shape,
    leaf_count: int,
    leaf_angle: float,
    draw_side_leaf: Callable[[float, int], Sprig],
    start: float = 0.25,
) -> Sprig:
    """Attach alternating leaves and a terminal one. `draw_side_leaf` takes (fraction, side)."""
    branch = [stem]
    side = int(rng.choice([-1, 1]))
    for fraction in np.linspace(start, 1, leaf_count)[:-1]:
        position, tangent = locate_on_stem(stem.points, fraction)
        turn = np.exp(1j * side * leaf_angle * rng.uniform(0.9, 1.1))
        branch += transform_sprig(draw_side_leaf(fraction, side), position, tangent * turn)
        side = -side
    return branch + transform_sprig(draw_side_leaf(1, side), *locate_on_stem(stem.points, 1))


def draw_petal(length: float, aspect: float, color_index: int, ruffle: float = 0.0) -> Sprig:
    """Draw a petal that is widest near its tip, outlined in the ground color."""
    angles = np.linspace(-np.pi, np.pi, 48)
    reach = (1 + np.cos(angles)) / 2
    along = length * reach * (1 + ruffle * np.cos(7 * angles) * reach**2)
    across = length * aspect * 0.62 * np.sin(angles) * reach**0.45
    outline = along + 1j * across
    return [Shape(outline, color_index), Shape(outline, GROUND, 0.55)]


def fan_out(part: Sprig, angles: list[float]) -> Sprig:
    return [shape for angle in angles for shape in transform_sprig(part, 0, np.exp(1j * angle))]

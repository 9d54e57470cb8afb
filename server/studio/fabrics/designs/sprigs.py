"""One drawing function per plant. Sizes are in millimeters."""

import numpy as np

from studio.fabrics.designs.canvas import Shape, Sprig, transform_sprig
from studio.fabrics.designs.plant_parts import (
    GROUND,
    draw_branch,
    draw_leaf,
    draw_petal,
    fan_out,
    locate_on_stem,
    trace_ellipse,
    trace_stem,
)


def draw_willow(rng: np.random.Generator, size: float) -> Sprig:
    """Palette: ground, dark leaf, light leaf, stem."""

    def draw_side_leaf(_fraction: float, side: int) -> Sprig:
        colors = [(1, 1), (1, 1), (2, 2), (1, 2)][rng.integers(4)]
        return draw_leaf(rng.uniform(34, 46), 0.27, side * rng.uniform(-0.6, 0.3), colors)

    stem = Shape(trace_stem(size, rng.uniform(-1.2, 1.2)), 3, 1.2)
    return draw_branch(rng, stem, max(1, round(size / 12)), 0.68, draw_side_leaf, start=0.22)


def draw_eucalyptus(rng: np.random.Generator, size: float) -> Sprig:
    """Palette: ground, dark leaf, light leaf, stem."""

    def draw_side_leaf(fraction: float, side: int) -> Sprig:
        color = int(rng.choice([1, 1, 2]))
        length = (33 - 14 * fraction) * rng.uniform(0.9, 1.1)
        leaf = draw_leaf(length, 0.8, 0.2 * side, (color, color), roundness=0.85)
        return [Shape(trace_stem(6, 0), 3, 0.7), *transform_sprig(leaf, 4)]

    stem = Shape(trace_stem(size, rng.uniform(-0.9, 0.9), 0.12), 3, 1.1)
    return draw_branch(rng, stem, max(2, round(size / 13)), 0.95, draw_side_leaf, start=0.2)


def draw_fern(rng: np.random.Generator, size: float) -> Sprig:
    """Palette: ground, dark frond, light frond."""
    color = int(rng.choice([1, 1, 2])) if size > 80 else 2

    def draw_pinna(fraction: float, side: int) -> Sprig:
        length = size * (0.04 + 0.175 * np.sin(np.pi * (1.001 - fraction) ** 1.35 * 0.9))
        return draw_leaf(length, 0.24, -0.3 * side, (color, color), lobe_count=8)

    stem = Shape(trace_stem(size, rng.choice([-1, 1]) * rng.uniform(0.4, 1), 0.08), color, 1.1)
    return draw_branch(rng, stem, round(18 + size / 14), 1.3, draw_pinna, start=0.15)


def draw_ginkgo(rng: np.random.Generator, size: float) -> Sprig:
    """Palette: ground, dark leaf, light leaf, stem."""
    spread = np.linspace(-1, 1, 81)
    notch = 0.36 * np.exp(-np.abs(spread - rng.uniform(-0.1, 0.1)) * 24)
    ripple = 0.022 * np.sin(17 * spread + rng.uniform(0, 6)) + 0.03 * np.sin(5 * spread + size)
    reach = size * (1 - notch + ripple - 0.1 * spread**2 - 0.06 * spread**24)
    progress = np.linspace(0, 1, 14)[:, None]
    rays = progress * reach * np.exp(1j * spread * rng.uniform(0.9, 1.1) * progress**0.45)
    outline = np.concatenate([rays[:, 0], rays[-1], rays[::-1, -1]])
    blade = [Shape(outline, int(rng.choice([1, 1, 2])))]
    blade += [Shape(rays[4 + index % 3 : -1, index], GROUND, 0.3) for index in range(5, 78, 5)]
    stem = trace_stem(0.62 * size, rng.uniform(-1, 1))
    position, tangent = locate_on_stem(stem, 1)
    return [Shape(stem, 3, 1.2), *transform_sprig(blade, position - 2 * tangent, tangent)]


def draw_seed_head(rng: np.random.Generator, size: float) -> Sprig:
    """Palette: ground, flower, foliage."""
    radius = 12 + 0.17 * size
    umbel: Sprig = []
    for index, angle in enumerate(np.linspace(-1.5, 1.5, 11)):
        ray = trace_stem(radius * (1 if index % 2 == 0 else 0.7), -0.45 * angle)
        floret = [Shape(trace_stem(5, 0), 1, 0.35), Shape(trace_ellipse(1.3, 1.3) + 5.5, 1)]
        florets = fan_out(floret, [-1.15, -0.58, 0, 0.58, 1.15])
        spoke = [Shape(ray, 1, 0.6), *transform_sprig(florets, *locate_on_stem(ray, 1))]
        umbel += fan_out(spoke, [angle])
    stem = trace_stem(size, rng.uniform(-0.5, 0.5), 0.1)
    plant = [Shape(stem, 1, 1.2), *transform_sprig(umbel, *locate_on_stem(stem, 1))]
    for fraction, side in ((0.15, 1), (0.35, -1)):
        position, tangent = locate_on_stem(stem, fraction)
        plant += transform_sprig(draw_grass(rng, 0.3 * size), position, tangent * 1j ** (side / 2))
    return plant


def draw_grass(rng: np.random.Generator, size: float) -> Sprig:
    """Uses palette color 2."""
    stem = Shape(trace_stem(size, rng.uniform(-0.7, 0.7)), 2, 0.7)
    return draw_branch(
        rng,
        stem,
        max(3, round(size / 5)),
        0.65,
        lambda fraction, side: draw_leaf(14 - 5 * fraction, 0.3, 0.3 * side, (2, 2)),
    )


def draw_citrus_leaves(rng: np.random.Generator, size: float) -> Sprig:
    """Palette: ground, fruit, leaf, second leaf, stem."""

    def draw_side_leaf(_fraction: float, side: int) -> Sprig:
        colors = [(2, 2), (2, 3), (3, 3)][rng.integers(3)]
        length = rng.uniform(30, 38) + 0.12 * size
        return draw_leaf(length, 0.44, side * rng.uniform(-0.2, 0.6), colors, vein_count=4)

    stem = Shape(trace_stem(size, rng.uniform(-0.8, 0.8)), 4, 1.5)
    return draw_branch(rng, stem, max(1, round(size / 15)), 0.85, draw_side_leaf, start=0.35)


def draw_fruit(rng: np.random.Generator, size: float, elongation: float) -> Sprig:
    """Draw a stalk with two leaves and a fruit of diameter `size`, in the citrus palette."""
    radius = size / 2
    angles = np.linspace(-np.pi, np.pi, 90)
    tips = 0.5 * elongation * (np.exp(-((angles / 0.2) ** 2)) + 0.4 * np.sin(angles / 2) ** 90)
    outline = radius * ((1 + elongation) * np.cos(angles) + 1j * np.sin(angles)) * (1 + tips)
    fruit = [Shape(outline, 1)]
    for angle, depth in rng.uniform((0.5, 0.55), (2.3, 0.88), (34, 2)):
        pore = radius * depth * complex((1 + elongation) * np.cos(angle), np.sin(angle))
        fruit.append(Shape(trace_ellipse(0.45, 0.45) + pore, GROUND))
    stem = trace_stem(26, rng.uniform(-0.6, 0.6))
    position, tangent = locate_on_stem(stem, 1)
    sprig = [Shape(stem, 4, 1.5)]
    sprig += transform_sprig(fruit, position + tangent * radius * (1 + elongation), tangent)
    for side, colors in ((1, (2, 3)), (-1, (2, 2))):
        leaf = draw_leaf(0.85 * size, 0.42, -0.5 * side, colors, vein_count=4)
        sprig += transform_sprig(leaf, stem[22], tangent * np.exp(1.55j * side))
    return sprig


def draw_bloom(rng: np.random.Generator, size: float) -> Sprig:
    """Draw a flower of radius `size`. Palette: ground, petal, leaf, pale petal, center."""
    flower: Sprig = []
    outer, inner = rng.permutation([1, 3])
    for petal_count, scale, color in ((8, 1, outer), (7, 0.74, inner), (6, 0.48, outer)):
        phase = rng.uniform(0, 2 * np.pi)
        for angle in np.arange(petal_count) * 2 * np.pi / petal_count + phase:
            length = size * scale * rng.uniform(0.9, 1.06)
            petal = draw_petal(length, 0.72, color, ruffle=0.045)
            for lean in (-0.13, 0, 0.13):
                hatch = np.array([0.62, 0.84 - abs(lean) / 2]) * length * np.exp(1j * lean)
                petal.append(Shape(hatch, 4 - color, 0.4))
            flower += fan_out(petal, [angle + rng.uniform(-0.08, 0.08)])
    flower.append(Shape(trace_ellipse(0.13 * size, 0.13 * size), 4))
    stamen = [Shape(trace_ellipse(0.032 * size, 0.026 * size) + 0.21 * size, 4)]
    flower += fan_out(stamen, np.linspace(0, 2 * np.pi, 13).tolist())
    stem = trace_stem(size + rng.uniform(20, 45), rng.uniform(-0.9, 0.9))
    # Only the part of the stalk that the flower leaves bare may carry further branches.
    return [Shape(stem[:10], 2, 1.5), Shape(stem, 2, 1.5), *transform_sprig(flower, stem[-1])]


def draw_bud(rng: np.random.Generator, size: float) -> Sprig:
    """Draw a flower in profile, in the palette of `draw_bloom`."""
    head = fan_out(draw_petal(size, 0.5, 3), [-0.33, 0.33])
    head += fan_out(draw_petal(0.85 * size, 0.5, 1), [-0.7, 0.7, 0])
    head += fan_out(draw_leaf(0.42 * size, 0.5, 0, (2, 2)), [-1, 0, 1])
    stem = trace_stem(24, rng.uniform(-0.9, 0.9))
    return [Shape(stem, 2, 1.2), *transform_sprig(head, *locate_on_stem(stem, 1))]


def draw_rose_leaves(rng: np.random.Generator, size: float) -> Sprig:
    """Uses palette color 2."""

    def draw_side_leaf(fraction: float, side: int) -> Sprig:
        length = 16 + 0.2 * size + 5 * fraction
        return draw_leaf(length, 0.5, side * rng.uniform(-0.2, 0.6), (2, 2), vein_count=3)

    stem = Shape(trace_stem(size, rng.uniform(-1, 1)), 2, 1.1)
    return draw_branch(rng, stem, max(1, round(size / 11)), 0.9, draw_side_leaf, start=0.4)


def draw_block_sprig(size: float) -> Sprig:
    """Draw a block-print carnation. Palette: ground, petal, leaf, pale petal."""
    stem = trace_stem(0.62 * size, 0.45, -0.1)
    head = fan_out(draw_petal(0.33 * size, 0.36, 1, 0.05), [-1.2, 1.2, -0.8, 0.8, -0.4, 0.4, 0])
    head += fan_out(draw_petal(0.21 * size, 0.42, 3), [-0.9, 0.9, -0.45, 0.45, 0])
    head += fan_out(draw_leaf(0.11 * size, 0.6, 0, (2, 2)), [-1, 0, 1])
    sprig = [Shape(stem, 2, 1.2), *transform_sprig(head, *locate_on_stem(stem, 1))]
    for fraction, side, length in ((0.1, 1, 0.34), (0.16, -1, 0.36), (0.55, 1, 0.22)):
        position, tangent = locate_on_stem(stem, fraction)
        leaf = draw_leaf(length * size, 0.34, 0.7 * side, (2, 2), vein_count=3)
        sprig += transform_sprig(leaf, position, tangent * np.exp(0.65j * side))
    stalk = trace_stem(0.2 * size, -0.6)
    bud = fan_out(draw_petal(0.12 * size, 0.5, 1), [-0.5, 0.5, 0])
    side_shoot = [Shape(stalk, 2, 0.9), *transform_sprig(bud, *locate_on_stem(stalk, 1))]
    position, tangent = locate_on_stem(stem, 0.42)
    return sprig + transform_sprig(side_shoot, position, tangent * np.exp(-0.55j))


def draw_star(rng: np.random.Generator, size: float) -> Sprig:
    """Palette: ground, two star colors."""
    corners = np.arange(10)
    radii = size * np.where(corners % 2, 0.44, rng.uniform(0.92, 1.08, 10))
    outline = np.asarray(radii * np.exp(2j * np.pi * corners / 10), dtype=np.complex128)
    return [Shape(outline, int(rng.choice([1, 1, 2])))]

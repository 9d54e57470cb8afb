"""Layouts of sprigs: tossed, trailing and half-drop."""

from collections.abc import Callable
from functools import partial

import numpy as np

from pleatwise.catalog.attributes import Motif
from pleatwise.imaging.arrays import RgbImage
from studio.fabrics.designs import sprigs
from studio.fabrics.designs.canvas import (
    Canvas,
    DrawSprig,
    Points,
    Shape,
    draw_series,
    transform_sprig,
)
from studio.fabrics.designs.design import Design
from studio.fabrics.tile import Tile

Layout = Callable[[Canvas, np.random.Generator], None]


def define_design(
    layout: Layout, width_m: float, height_m: float, motif: Motif = Motif.BOTANICAL
) -> Design:
    def paint_layout(repeat: Tile, palette: RgbImage, rng: np.random.Generator) -> RgbImage:
        canvas = Canvas(repeat, palette, rng)
        layout(canvas, rng)
        return canvas.image

    return Design(motif, paint_layout, width_m, height_m)


def paint_vines(canvas: Canvas, color_index: int, sway_mm: float) -> list[Points]:
    """Paint two meandering stems that climb the repeat, and return them."""
    progress = np.linspace(0, 1, 160)
    meander = sway_mm * (np.sin(2 * np.pi * progress) + 0.3 * np.sin(4 * np.pi * progress + 1))
    vine = meander - 1j * canvas.height * progress
    vines = [vine, vine + canvas.width / 2 + 0.12j * canvas.height]
    canvas.paint([Shape(points, color_index, 2.0) for points in vines])
    return vines


def space_evenly(canvas: Canvas, count: int, step: int, rng: np.random.Generator) -> Points:
    """Return `count` positions on a jittered satin lattice, which forms no rows or columns."""
    index = np.arange(count)
    x, y = np.stack([index, index * step % count]) / count + rng.uniform(-0.02, 0.02, (2, count))
    return np.asarray(x * canvas.width + 1j * y * canvas.height)


def lay_out_willow(canvas: Canvas, rng: np.random.Generator) -> None:
    stems = paint_vines(canvas, 3, 45)
    canvas.grow(stems, draw_series(sprigs.draw_willow, rng, 130, 40, 60), 1.5)
    canvas.grow(stems, draw_series(sprigs.draw_willow, rng, 30, 6, 120), 1.5)
    canvas.scatter(draw_series(sprigs.draw_willow, rng, 40, 2, 40), 2)


def lay_out_floral_trail(canvas: Canvas, rng: np.random.Generator) -> None:
    stems = paint_vines(canvas, 2, 42)
    for radius in (42, 42, 38, 38, 36, 36, 32, 32, 30, 30, 26, 26, 24, 24):
        canvas.grow(stems, [sprigs.draw_bloom(rng, radius)], 3)
    canvas.grow(stems, draw_series(sprigs.draw_rose_leaves, rng, 75, 45, 22), 2)
    canvas.grow(stems, draw_series(sprigs.draw_bud, rng, 24, 15, 18), 2)
    canvas.grow(stems, draw_series(sprigs.draw_rose_leaves, rng, 40, 8, 70), 2)
    canvas.scatter(draw_series(sprigs.draw_rose_leaves, rng, 45, 15, 30), 3)


def lay_out_citrus(canvas: Canvas, rng: np.random.Generator, elongation: float) -> None:
    stems = []
    for position in space_evenly(canvas, 13, 5, rng):
        fruit = sprigs.draw_fruit(rng, rng.uniform(42, 52), elongation)
        direction = np.exp(1j * rng.uniform(0.2, 2.9))
        canvas.paint(posed := transform_sprig(fruit, position - 40 * direction, direction))
        stems.append(posed[0].points[3::-1])
    canvas.grow(stems, draw_series(sprigs.draw_citrus_leaves, rng, 65, 30, 20), 2)
    canvas.scatter(draw_series(sprigs.draw_citrus_leaves, rng, 45, 5, 45), 3)


def lay_out_meadow(canvas: Canvas, rng: np.random.Generator) -> None:
    for position in space_evenly(canvas, 13, 5, rng):
        seed_head = sprigs.draw_seed_head(rng, rng.uniform(100, 120))
        canvas.paint(transform_sprig(seed_head, position, -1j * np.exp(0.15j * rng.uniform(-1, 1))))
    canvas.scatter(draw_series(sprigs.draw_grass, rng, 90, 20, 70), 5, spread=0.6)


def lay_out_block_print(canvas: Canvas, _rng: np.random.Generator) -> None:
    sprig = sprigs.draw_block_sprig(80)
    mirrored = [Shape(shape.points.conj(), shape.color_index, shape.stroke_mm) for shape in sprig]
    canvas.paint(transform_sprig(sprig, 0, -1j))
    canvas.paint(transform_sprig(mirrored, complex(canvas.width, canvas.height) / 2, -1j))


def define_tossed_layout(
    draw_sprig: DrawSprig, size_range_mm: tuple[float, float], count: int, gap_mm: float
) -> Layout:
    return lambda canvas, rng: canvas.scatter(
        draw_series(draw_sprig, rng, *size_range_mm, count), gap_mm
    )


BOTANICAL_DESIGNS = {
    "willow": define_design(lay_out_willow, 0.42, 0.46),
    "floral_trail": define_design(lay_out_floral_trail, 0.46, 0.46),
    "lemons": define_design(partial(lay_out_citrus, elongation=0.28), 0.46, 0.46),
    "oranges": define_design(partial(lay_out_citrus, elongation=0), 0.46, 0.46),
    "meadow": define_design(lay_out_meadow, 0.4, 0.46),
    "block_sprig": define_design(lay_out_block_print, 0.13, 0.13),
    "fern": define_design(define_tossed_layout(sprigs.draw_fern, (200, 45), 60, 4), 0.46, 0.46),
    "ginkgo": define_design(define_tossed_layout(sprigs.draw_ginkgo, (56, 22), 90, 5), 0.42, 0.42),
    "eucalyptus": define_design(
        define_tossed_layout(sprigs.draw_eucalyptus, (170, 25), 55, 6), 0.46, 0.46
    ),
    "stars": define_design(
        define_tossed_layout(sprigs.draw_star, (11, 3), 130, 22), 0.32, 0.32, Motif.GEOMETRIC
    ),
}

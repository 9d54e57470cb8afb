"""Trellises, ikats and small geometrics, drawn by thresholding distance fields."""

import numpy as np

from pleatwise.catalog.attributes import Motif
from pleatwise.imaging.arrays import FloatArray, RgbImage
from studio.fabrics.designs.design import Design
from studio.fabrics.noise import displace_image, generate_noise
from studio.fabrics.tile import Tile


def fold_half_drop(repeat: Tile) -> tuple[FloatArray, FloatArray]:
    """Return each pixel's offset, in repeats, from the nearer of the center and the corners."""
    x, y = repeat.get_coordinates()
    is_central = np.abs(x - 0.5) + np.abs(y - 0.5) < 0.5
    shift = np.where(is_central, 0, 0.5)
    return (x + shift) % 1 - 0.5, (y + shift) % 1 - 0.5


def fill_bands(field: FloatArray, edges: list[float], colors: RgbImage) -> RgbImage:
    """Color the intervals of `field` that `edges` delimit; `colors` has one more entry."""
    return colors[np.digitize(field, edges)]


def paint_ogee(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
    x, y = repeat.get_coordinates()
    amplitude = 0.205
    slope = amplitude * 2 * np.pi * np.sin(2 * np.pi * y) * repeat.width_m / repeat.height_m
    distance = np.abs(np.abs(x - 0.5) - 0.25 + amplitude * np.cos(2 * np.pi * y))
    return fill_bands(distance / np.hypot(1, slope), [0.03, 0.058, 0.072], palette[[1, 0, 1, 0]])


def paint_quatrefoil(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
    x, y = (np.abs(coordinate - 0.5) for coordinate in repeat.get_coordinates())
    distance = np.minimum(np.hypot(x - 0.255, y), np.hypot(x, y - 0.255)) - 0.245
    distance = np.where(x + y < 0.2, -1, distance)
    return fill_bands(distance, [-0.024, 0.024], palette[[0, 1, 0]])


def paint_lattice(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
    x, y = repeat.get_coordinates()
    rising, falling = (np.abs((diagonal % 1) - 0.5) for diagonal in (x + y, x - y))
    is_rail = np.abs(np.minimum(rising, falling) - 0.055) < 0.02
    is_knot = np.maximum(rising, falling) < 0.075
    is_dot = np.minimum(rising, falling) > 0.455
    return palette.take((is_rail | is_knot | is_dot).astype(int), axis=0)


def paint_herringbone(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
    x, y = repeat.get_coordinates()
    rise = np.abs(x - 0.5) * repeat.width_m / repeat.height_m
    phase = (y + rise + 0.5 * (x > 0.5)) % 1
    is_column = np.abs(x % 0.5 - 0.25) < 0.24
    return fill_bands(np.where(is_column, phase, 1), [0.58], palette[[1, 0]])


def paint_scallops(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
    x, y = repeat.get_coordinates()
    radius = np.ones(repeat.shape)
    for row in range(4):
        row_radius = np.hypot((x + row / 2) % 1 - 0.5, (y - row / 2) * 0.6)
        radius = np.where(row_radius < 0.53, row_radius, radius)
    edges = [0.14, 0.165, 0.26, 0.285, 0.38, 0.405, 0.495]
    return fill_bands(radius, edges, palette[[0, 1] * 4])


def paint_arches(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
    x, y = repeat.get_coordinates()
    is_dropped = x > 0.5
    across = (2 * x) % 1 - 0.5
    down = (y + 0.5 * is_dropped) % 1
    height_above_springline = np.maximum(0.62 - down, 0) * repeat.height_m / (repeat.width_m / 2)
    radius = np.where(down < 0.9, np.hypot(across, height_above_springline), 1)
    edges = [0.06, 0.155, 0.195, 0.29, 0.33, 0.43]
    return np.where(
        is_dropped[..., None],
        fill_bands(radius, edges, palette[[0, 3, 0, 2, 0, 1, 0]]),
        fill_bands(radius, edges, palette[[0, 2, 0, 1, 0, 3, 0]]),
    )


def paint_dots(repeat: Tile, palette: RgbImage, _rng: np.random.Generator) -> RgbImage:
    return fill_bands(np.hypot(*fold_half_drop(repeat)), [0.1], palette[[1, 0]])


def paint_dashes(repeat: Tile, palette: RgbImage, rng: np.random.Generator) -> RgbImage:
    x, y = repeat.get_coordinates()
    row_count, column_count = 4, 12
    row, down = np.divmod(y * row_count, 1)
    column, across = np.divmod((x * column_count + row / 2) % column_count, 1)
    cell = row.astype(int), column.astype(int)
    lean, shift, length = rng.uniform(-1, 1, (3, row_count, column_count))
    down = down - 0.5 + 0.05 * shift[cell]
    across = across - 0.5 + 0.25 * lean[cell] * down
    stroke = (across / (0.15 - 0.09 * down)) ** 2 + (down / (0.33 + 0.05 * length[cell])) ** 4
    return fill_bands(stroke, [1], palette[[1, 0]])


def feather_warp(image: RgbImage, repeat: Tile, rng: np.random.Generator) -> RgbImage:
    """Step the design by warp bundle and slip each yarn, as resist-dyed yarns do on the loom."""
    height, width = repeat.shape
    scale = repeat.pixels_per_mm
    bundle_width = width / round(repeat.width_m / 0.005)
    columns = np.arange(width)
    bundle = (columns // bundle_width).astype(int)
    offset_x = (bundle + 0.5) * bundle_width - columns
    bundle_slip = rng.normal(0, 2.2 * scale, bundle[-1] + 1)[bundle]
    yarn_slip = 3.2 * scale * generate_noise(rng, (height, width), 0.3 * scale, 20 * scale)
    samples = [
        displace_image(image.astype(np.float32), offset_x, bundle_slip + yarn_slip + bleed * scale)
        for bleed in (-2, 0, 2)
    ]
    return np.asarray(np.mean(samples, axis=0), dtype=np.uint8)


def paint_ikat_medallion(repeat: Tile, palette: RgbImage, rng: np.random.Generator) -> RgbImage:
    x, y = (np.abs(coordinate - 0.5) for coordinate in repeat.get_coordinates())

    def measure_medallion(across: FloatArray, down: FloatArray) -> FloatArray:
        oval = np.hypot(across / 0.46, down / 0.34)
        diamond = across / 0.46 + down / 0.52
        lobes = 1 + 0.045 * np.cos(12 * np.arctan2(down / 0.34, across / 0.46))
        return np.asarray((0.45 * oval + 0.55 * diamond) * lobes)

    edges = [0.1, 0.19, 0.36, 0.45, 0.54, 0.61, 0.84]
    central, corner = measure_medallion(x, y), measure_medallion(0.5 - x, 0.5 - y)
    image = np.where(
        (central < corner)[..., None],
        fill_bands(central, edges, palette[[1, 0, 2, 0, 2, 0, 1, 0]]),
        fill_bands(corner, edges, palette[[2, 0, 1, 0, 1, 0, 2, 0]]),
    )
    return feather_warp(image, repeat, rng)


def paint_ikat_diamond(repeat: Tile, palette: RgbImage, rng: np.random.Generator) -> RgbImage:
    x, y = fold_half_drop(repeat)
    image = fill_bands(np.abs(x) + np.abs(y), [0.11, 0.23, 0.41], palette[[2, 0, 1, 0]])
    return feather_warp(image, repeat, rng)


def paint_ikat_chevron(repeat: Tile, palette: RgbImage, rng: np.random.Generator) -> RgbImage:
    x, y = repeat.get_coordinates()
    phase = (y + 0.9 * np.abs(x - 0.5)) % 1
    return feather_warp(fill_bands(phase, [0.36, 0.58, 0.78], palette[[1, 0, 2, 0]]), repeat, rng)


GEOMETRIC_DESIGNS = {
    "ogee_trellis": Design(Motif.TRELLIS, paint_ogee, 0.11, 0.17),
    "quatrefoil": Design(Motif.TRELLIS, paint_quatrefoil, 0.1, 0.1),
    "diamond_trellis": Design(Motif.TRELLIS, paint_lattice, 0.1, 0.15),
    "herringbone": Design(Motif.HERRINGBONE, paint_herringbone, 0.08, 0.02),
    "scallop": Design(Motif.GEOMETRIC, paint_scallops, 0.1, 0.06),
    "arches": Design(Motif.GEOMETRIC, paint_arches, 0.17, 0.085),
    "dots": Design(Motif.GEOMETRIC, paint_dots, 0.05, 0.05),
    "dashes": Design(Motif.GEOMETRIC, paint_dashes, 0.17, 0.17),
    "ikat_medallion": Design(Motif.IKAT, paint_ikat_medallion, 0.23, 0.36),
    "ikat_diamond": Design(Motif.IKAT, paint_ikat_diamond, 0.12, 0.2),
    "ikat_chevron": Design(Motif.IKAT, paint_ikat_chevron, 0.11, 0.12),
}

"""Procedural paintings and rugs, as linear-light images."""

import numpy as np
from PIL import Image

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import decode_srgb, parse_hex_color

SIZE = 700


def parse_palette(colors: str) -> FloatArray:
    return decode_srgb(np.stack([parse_hex_color(color) for color in colors.split()]))


def generate_clouds(rng: np.random.Generator, columns: int, rows: int) -> FloatArray:
    """Return five octaves of value noise, starting from a `columns` by `rows` grid."""
    clouds = np.zeros((SIZE, SIZE))
    for octave in range(5):
        grid = rng.standard_normal((rows * 2**octave, columns * 2**octave), dtype=np.float32)
        resized = Image.fromarray(grid).resize((SIZE, SIZE), Image.Resampling.BICUBIC)
        clouds += np.asarray(resized) * 0.58**octave
    return clouds


def paint_landscape(colors: str, seed: int) -> FloatArray:
    """Paint receding hills as washes. The first color is the sky."""
    rng = np.random.default_rng(seed)
    sky, *washes = parse_palette(colors)
    y = np.linspace(0, 1, SIZE)[:, None]
    image = sky * (1 + 0.05 * generate_clouds(rng, 3, 6)[..., None])
    for wash, horizon in zip(washes, np.linspace(0.42, 0.84, len(washes)), strict=True):
        ridge = horizon + 0.04 * generate_clouds(rng, 3, 1)[0] + 0.008 * generate_clouds(rng, 6, 14)
        coverage = np.clip((y - ridge) * 70, 0, 1)[..., None]
        pigment = wash * np.exp(0.13 * generate_clouds(rng, 4, 14))[..., None]
        image += coverage * (pigment - image)
    return np.asarray(image)


def paint_abstract(colors: str, seed: int) -> FloatArray:
    """Paint a stack of rounded stones. The first color is the paper."""
    rng = np.random.default_rng(seed)
    paper, *inks = parse_palette(colors)
    y, x = np.indices((SIZE, SIZE)) / SIZE
    image = np.tile(paper, (SIZE, SIZE, 1))
    for ink, center_y in zip(inks, np.linspace(0.27, 0.73, len(inks)), strict=True):
        center_x, radius = rng.uniform((0.42, 0.2), (0.58, 0.33))
        distance = np.hypot((x - center_x) / radius, (y - center_y) / 0.125)
        is_inside = distance + 0.03 * generate_clouds(rng, 3, 3) < 1
        image[is_inside] = (ink * np.exp(0.08 * generate_clouds(rng, 9, 9))[..., None])[is_inside]
    return image


def weave_rug(colors: str, seed: int, wear: float) -> FloatArray:
    """Weave a bordered rug of stepped diamonds in four colors; `wear` fades it to the first."""
    rng = np.random.default_rng(seed)
    palette = parse_palette(colors)
    y, x = (np.indices((SIZE, SIZE)) // 2 * 2 + 1) / SIZE
    inset = 0.5 - np.maximum(np.abs(x - 0.5), np.abs(y - 0.5))

    def measure_diamonds(count: int) -> FloatArray:
        return np.asarray(np.abs(x * count % 1 - 0.5) + np.abs(y * count % 1 - 0.5))

    field_edges = [0.06, 0.12, 0.2, 0.25, 0.46, 0.54, 0.8, 0.9]
    field = np.take([3, 0, 2, 1, 0, 2, 0, 1, 3], np.digitize(measure_diamonds(8), field_edges))
    border = np.take([0, 3, 0, 1], np.digitize(measure_diamonds(16), [0.12, 0.3, 0.4]))
    bands = np.digitize(inset, [0.015, 0.035, 0.05, 0.0625, 0.125, 0.1375, 0.15])
    image = palette[np.choose(bands, [0, 2, 0, 3, border, 3, 2, field])]
    fading = np.clip(wear + 0.16 * generate_clouds(rng, 12, 40), 0, 1)[..., None]
    image += fading * (palette[0] - image)
    return np.asarray(image * rng.normal(1, 0.09, (SIZE, SIZE, 1)))

"""Combines a recipe's cloth structure and colors into a seamless texture."""

import zlib
from math import ceil

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray, RgbImage
from pleatwise.imaging.color import compute_luminance, decode_srgb, encode_srgb, parse_hex_color
from studio.fabrics.collection import Recipe
from studio.fabrics.designs.design import Design
from studio.fabrics.noise import displace_image, generate_noise
from studio.fabrics.structures import Surface
from studio.fabrics.tile import Tile

MIN_TILE_SIZE_M = 0.3
TEXELS_PER_M = 2560
MAX_TEXELS = 1024
PRINT_WAVINESS_MM = 0.16
MIDTONE_LUMINANCE = 0.4


def choose_tile(design: Design | None) -> Tile:
    """Return the smallest tile of whole repeats that is at least MIN_TILE_SIZE_M on each side."""
    width_m = height_m = MIN_TILE_SIZE_M
    if design is not None:
        width_m, height_m = (
            round(size * ceil(round(MIN_TILE_SIZE_M / size, 6)), 4)
            for size in get_repeat_size(design)
        )
    return Tile(width_m, height_m, min(round(max(width_m, height_m) * TEXELS_PER_M), MAX_TEXELS))


def get_repeat_size(design: Design) -> tuple[float, float]:
    return design.repeat_width_m, design.repeat_height_m or MIN_TILE_SIZE_M


def get_palette(recipe: Recipe) -> RgbImage:
    return np.stack([parse_hex_color(color) for color in recipe.palette])


def generate_texture(recipe: Recipe) -> RgbImage:
    rng = np.random.default_rng(zlib.crc32(recipe.id.encode()))
    tile = choose_tile(recipe.design)
    surface = recipe.weave.structure.generate_surface(tile, rng)
    if recipe.design is None:
        dye = decode_srgb(parse_hex_color(recipe.hex))
    else:
        dye = apply_design(recipe.design, get_palette(recipe), tile, surface, rng)
    # Equal log contrast looks stronger on pale cloth than on dark cloth.
    contrast = (MIDTONE_LUMINANCE / (compute_luminance(dye) + 0.05)) ** 0.4
    gain = np.exp(surface.tone * contrast - (surface.tone.std() * contrast) ** 2 / 2)
    linear = (dye * gain[..., None]).astype(np.float32)
    return encode_srgb(
        np.asarray(cv2.resize(linear, tile.output_size, interpolation=cv2.INTER_AREA))
    )


def apply_design(
    design: Design, palette: RgbImage, tile: Tile, surface: Surface, rng: np.random.Generator
) -> FloatArray:
    """Return the dye color of every pixel of `tile`, in linear light."""
    width_m, height_m = get_repeat_size(design)
    long_side = round(max(width_m, height_m) * TEXELS_PER_M)
    painting = design.paint(Tile(width_m, height_m, long_side), palette, rng)
    counts = round(tile.height_m / height_m), round(tile.width_m / width_m), 1
    repeated = cv2.resize(np.tile(painting, counts), tile.shape[::-1]).astype(np.float32)
    if design.is_cross_woven:
        warp_share = surface.warp_share[..., None]
        repeated = warp_share * repeated + (1 - warp_share) * repeated.transpose(1, 0, 2)
    else:
        scale = tile.pixels_per_mm
        offset_x, offset_y = (
            PRINT_WAVINESS_MM * scale * generate_noise(rng, tile.shape, scale, scale)
            for _ in range(2)
        )
        repeated = displace_image(repeated, offset_x, offset_y)
    return decode_srgb(np.rint(repeated).astype(np.uint8))

"""Turns an operator's swatch image into a catalog entry and its texture."""

import re
from typing import Annotated

import numpy as np
from pydantic import BaseModel, Field, StringConstraints

from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.catalog.description import FabricId
from pleatwise.catalog.seed import SeedFabric
from pleatwise.core.text import fold_text
from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.color import decode_srgb, encode_srgb
from pleatwise.imaging.material import Opacity, Sheen
from pleatwise.imaging.photo import encode_jpeg

MAX_TEXTURE_SIDE_PX = 1024

Centimeters = Annotated[float, Field(ge=0.5, le=300)]


class CustomFabric(BaseModel):
    """The repeat size is the size of the cloth that the swatch image shows."""

    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    id: FabricId | None
    description: Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)]
    hex: Annotated[str, StringConstraints(pattern=r"^#?[0-9A-Fa-f]{6}$")] | None
    repeat_width_cm: Centimeters
    repeat_height_cm: Centimeters | None
    color_family: ColorFamily
    opacity: Opacity
    pattern: Pattern
    fiber: Fiber
    sheen: Sheen
    motif: Motif | None


def build_custom_fabric(request: CustomFabric, swatch: RgbImage) -> tuple[SeedFabric, bytes]:
    """Return the entry and its texture. A swatch that is not a print is mirrored to hide seams."""
    width_m = request.repeat_width_cm / 100
    height_m = width_m * swatch.shape[0] / swatch.shape[1]
    if request.repeat_height_cm is not None:
        height_m = request.repeat_height_cm / 100
    is_print = request.pattern is Pattern.PRINT
    texture = swatch if is_print else _mirror_swatch(swatch)
    hex_color = "#" + (request.hex or _compute_mean_hex(swatch)).removeprefix("#").upper()
    fabric = SeedFabric(
        **request.model_dump(exclude={"id", "hex", "repeat_width_cm", "repeat_height_cm"}),
        id=request.id or _derive_id(request.name),
        hex=hex_color,
        tile_width_m=width_m * texture.shape[1] / swatch.shape[1],
        tile_height_m=height_m * texture.shape[0] / swatch.shape[0],
        repeat_width_m=width_m if is_print else None,
        repeat_height_m=height_m if is_print else None,
        print_colors=(hex_color,) if is_print else (),
    )
    return fabric, encode_jpeg(texture, MAX_TEXTURE_SIDE_PX)


def _mirror_swatch(swatch: RgbImage) -> RgbImage:
    height, width = swatch.shape[:2]
    return np.pad(swatch, ((0, height), (0, width), (0, 0)), mode="symmetric")


def _compute_mean_hex(swatch: RgbImage) -> str:
    return encode_srgb(decode_srgb(swatch).mean(axis=(0, 1), dtype=np.float64)).tobytes().hex()


def _derive_id(name: str) -> str:
    words = re.findall(r"[a-z0-9]+", fold_text(name))
    if not words:
        raise ValueError(f"name={name} has no Latin letter or digit; pass an id")
    return "-".join(words)

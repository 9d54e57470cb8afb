"""Builds the renderer's `Material` from a seed fabric or a database row."""

from typing import TYPE_CHECKING

from pleatwise.catalog.seed import SeedFabric
from pleatwise.imaging.material import Material
from pleatwise.imaging.photo import decode_image

if TYPE_CHECKING:
    from pleatwise.catalog.models import Fabric


def create_material(fabric: "SeedFabric | Fabric", texture: bytes) -> Material:
    return Material(
        texture=decode_image(texture),
        tile_width_m=fabric.tile_width_m,
        tile_height_m=fabric.tile_height_m,
        opacity=fabric.opacity,
        sheen=fabric.sheen,
    )

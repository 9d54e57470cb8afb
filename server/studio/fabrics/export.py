"""Writes textures and manifest entries in the format of `pleatwise.catalog.seed`."""

from io import BytesIO

import numpy as np
from PIL import Image

from pleatwise.catalog.attributes import Pattern
from pleatwise.catalog.seed import SeedFabric, get_seed_texture_path
from pleatwise.imaging.arrays import RgbImage
from studio.fabrics.collection import Recipe
from studio.fabrics.texture import choose_tile, generate_texture, get_palette

TARGET_BYTE_COUNT = 100_000
WEBP_QUALITIES = (92, 86, 80, 72, 62, 50)


def write_texture(recipe: Recipe) -> None:
    """Save at the highest quality that fits TARGET_BYTE_COUNT, or else at the lowest."""
    image = Image.fromarray(generate_texture(recipe))
    for quality in WEBP_QUALITIES:
        buffer = BytesIO()
        image.save(buffer, "WEBP", quality=quality)
        if buffer.tell() <= TARGET_BYTE_COUNT:
            break
    get_seed_texture_path(recipe.id).write_bytes(buffer.getvalue())


def sort_colors_by_area(recipe: Recipe) -> tuple[str, ...]:
    with Image.open(get_seed_texture_path(recipe.id)) as image:
        texels: RgbImage = np.asarray(image)[::3, ::3].reshape(-1, 1, 3)
    nearest = np.linalg.norm(texels.astype(int) - get_palette(recipe), axis=2).argmin(axis=1)
    areas = np.bincount(nearest, minlength=len(recipe.palette))
    return tuple(recipe.palette[index] for index in np.argsort(-areas))


def describe_fabric(recipe: Recipe) -> SeedFabric:
    """Build the manifest entry. A print's texture must already be written."""
    design, tile = recipe.design, choose_tile(recipe.design)
    return SeedFabric(
        id=recipe.id,
        name=recipe.name,
        description=recipe.description,
        color_family=recipe.color_family,
        hex=recipe.hex,
        opacity=recipe.opacity,
        pattern=Pattern.PRINT if design else recipe.weave.pattern,
        fiber=recipe.weave.fiber,
        sheen=recipe.weave.sheen,
        tile_width_m=tile.width_m,
        tile_height_m=tile.height_m,
        motif=design.motif if design else None,
        repeat_width_m=design.repeat_width_m if design else None,
        repeat_height_m=design.repeat_height_m if design else None,
        print_colors=sort_colors_by_area(recipe) if design else (),
    )

"""The bundled fabric catalog, readable without a database.

`python -m studio.fabrics` writes `fabrics.json` and `textures/`; see docs/catalog.md.
"""

from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter

from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.imaging.material import Opacity, Sheen

MANIFEST_PATH = Path(__file__).with_name("fabrics.json")
TEXTURE_DIRECTORY = Path(__file__).with_name("textures")


@dataclass(frozen=True)
class SeedFabric:
    """One catalog entry.

    `hex` is the texture's mean in linear light, or for a print the color that names it.
    `motif`, the repeat size and `print_colors` (largest area first) are set for prints only.
    """

    id: str
    name: str
    description: str
    color_family: ColorFamily
    hex: str
    opacity: Opacity
    pattern: Pattern
    fiber: Fiber
    sheen: Sheen
    tile_width_m: float
    tile_height_m: float
    motif: Motif | None = None
    repeat_width_m: float | None = None
    repeat_height_m: float | None = None
    print_colors: tuple[str, ...] = ()


MANIFEST_ADAPTER = TypeAdapter(list[SeedFabric])


def load_seed_fabrics() -> list[SeedFabric]:
    """Return the catalog in display order."""
    return MANIFEST_ADAPTER.validate_json(MANIFEST_PATH.read_bytes())


def get_seed_texture_path(fabric_id: str) -> Path:
    return TEXTURE_DIRECTORY / f"{fabric_id}.webp"


def load_seed_texture(fabric_id: str) -> bytes:
    """Return the fabric's seamless tile as WebP. Raises FileNotFoundError for an unknown id."""
    return get_seed_texture_path(fabric_id).read_bytes()

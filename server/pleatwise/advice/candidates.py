"""Catalog fabrics with the colors and tags that the advice compares."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from typing import TYPE_CHECKING, TypeAlias

from pleatwise.advice.color import CACHE_SIZE, Color
from pleatwise.advice.color_names import Tone, list_color_tags, name_color
from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.catalog.seed import SeedFabric

if TYPE_CHECKING:
    from pleatwise.catalog.models import Fabric

AnyFabric: TypeAlias = "SeedFabric | Fabric"

HIGH_CONTRAST_TAG = "high_contrast"
MIN_HIGH_CONTRAST = 22

_CLOTH_NAMES = {
    Fiber.BOUCLE: "bouclé",
    Motif.BOTANICAL: "botanical print",
    Motif.GEOMETRIC: "geometric print",
}


@dataclass(frozen=True, eq=False)
class Candidate:
    """`color` names the fabric. `colors` holds all of a print's, from the largest area."""

    fabric: AnyFabric
    color: Color
    colors: tuple[Color, ...]
    tags: frozenset[str]

    @property
    def is_print(self) -> bool:
        return self.fabric.pattern is Pattern.PRINT

    @property
    def ground(self) -> Color:
        """The color that covers most of the cloth."""
        return self.colors[0]

    @property
    def cloth_name(self) -> str:
        """For example "velvet" or "botanical print"."""
        cloth = self.fabric.motif or self.fabric.fiber
        return _CLOTH_NAMES.get(cloth, cloth)

    @property
    def description(self) -> str:
        """For example "navy velvet" or "sage green stripe". A dark ground is named too."""
        colors = [self.ground, self.color] if Tone.DARK in self.tags else [self.color]
        names = dict.fromkeys(name_color(color).name for color in colors)
        return f"{' and '.join(names)} {self.cloth_name}"


def create_candidates(fabrics: Iterable[AnyFabric]) -> list[Candidate]:
    return [_create_candidate(fabric) for fabric in fabrics]


def _create_candidate(fabric: AnyFabric) -> Candidate:
    color = Color.from_hex(fabric.hex)
    colors = tuple(map(Color.from_hex, fabric.print_colors)) or (color,)
    attributes = (fabric.color_family, fabric.opacity, fabric.pattern, fabric.fiber, fabric.motif)
    return Candidate(
        fabric, color, colors, _list_tones(color, colors).union(filter(None, attributes))
    )


@lru_cache(CACHE_SIZE)
def _list_tones(color: Color, colors: tuple[Color, ...]) -> frozenset[str]:
    """From across the room, a print is as dark as its ground, and light only without dark ink."""
    ground_tags = list_color_tags(colors[0])
    lightnesses = [it.lightness for it in colors]
    depths = {
        Tone.DARK: Tone.DARK in ground_tags,
        Tone.LIGHT: Tone.LIGHT in ground_tags and Tone.DARK not in list_color_tags(color),
        HIGH_CONTRAST_TAG: max(lightnesses) - min(lightnesses) > MIN_HIGH_CONTRAST,
    }
    tones = list_color_tags(color).difference(depths, ColorFamily)
    return tones.union(tag for tag, is_met in depths.items() if is_met)

"""Catalog fabrics with the colors and tags that the advice compares."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import TYPE_CHECKING, TypeAlias

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import Tone, list_color_tags, name_color
from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.catalog.seed import SeedFabric

if TYPE_CHECKING:
    from pleatwise.catalog.models import Fabric

AnyFabric: TypeAlias = "SeedFabric | Fabric"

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
    def description(self) -> str:
        """For example "navy velvet" or "sage green stripe". A dark ground is named too."""
        cloth = self.fabric.motif or self.fabric.fiber
        colors = [self.ground, self.color] if Tone.DARK in self.tags else [self.color]
        names = dict.fromkeys(name_color(color).name for color in colors)
        return f"{' and '.join(names)} {_CLOTH_NAMES.get(cloth, cloth)}"


def create_candidates(fabrics: Iterable[AnyFabric]) -> list[Candidate]:
    return [_create_candidate(fabric) for fabric in fabrics]


def _create_candidate(fabric: AnyFabric) -> Candidate:
    color = Color.from_hex(fabric.hex)
    colors = tuple(map(Color.from_hex, fabric.print_colors)) or (color,)
    # From across the room, a print is as light or dark as its ground.
    depths = {Tone.LIGHT, Tone.DARK}
    tones = list_color_tags(color) - depths - set(ColorFamily) | list_color_tags(colors[0]) & depths
    attributes = (fabric.color_family, fabric.opacity, fabric.pattern, fabric.fiber, fabric.motif)
    return Candidate(fabric, color, colors, tones | {value for value in attributes if value})

"""Reads `collection.csv`, which lists the fabrics in display order."""

import csv
import unicodedata
from dataclasses import dataclass
from pathlib import Path

from pleatwise.catalog.attributes import ColorFamily
from pleatwise.imaging.material import Opacity
from studio.fabrics.designs import DESIGNS
from studio.fabrics.designs.design import Design
from studio.fabrics.weaves import WEAVES, Weave

COLLECTION_PATH = Path(__file__).with_name("collection.csv")


@dataclass(frozen=True)
class Recipe:
    name: str
    description: str
    color_family: ColorFamily
    hex: str
    opacity: Opacity
    weave: Weave
    design: Design | None
    palette: tuple[str, ...]

    @property
    def id(self) -> str:
        ascii_name = unicodedata.normalize("NFKD", self.name).encode("ascii", "ignore").decode()
        return ascii_name.lower().replace(" ", "-")


def load_recipes() -> list[Recipe]:
    with COLLECTION_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Recipe(
                name=row["name"],
                description=row["description"],
                color_family=ColorFamily(row["color_family"]),
                hex=row["hex"],
                opacity=Opacity(row["opacity"]),
                weave=WEAVES[row["weave"]],
                design=DESIGNS[row["design"]] if row["design"] else None,
                palette=tuple(row["palette"].split()),
            )
            for row in csv.DictReader(file)
        ]

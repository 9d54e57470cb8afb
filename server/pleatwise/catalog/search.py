"""Fabric search: each word of the query must start a word that describes the fabric."""

from sqlalchemy import ColumnElement, or_

from pleatwise.catalog.attributes import ColorFamily, Pattern
from pleatwise.catalog.models import Fabric
from pleatwise.catalog.seed import SeedFabric
from pleatwise.core.text import fold_text
from pleatwise.imaging.material import Opacity

_SYNONYMS: dict[str, str] = {
    ColorFamily.GRAY: "grey",
    Opacity.FILTERING: "light",
    Pattern.SOLID: "plain",
    Pattern.PRINT: "printed patterned",
    "stripe": "striped",
    "check": "checked",
    "botanical": "floral",
}


def build_search_text(fabric: SeedFabric) -> str:
    terms = [fabric.color_family, fabric.opacity, fabric.pattern, fabric.fiber, fabric.motif or ""]
    synonyms = [_SYNONYMS.get(term, "") for term in terms]
    words = fold_text(" ".join([fabric.name, *terms, *synonyms])).split()
    return "".join(f" {word}" for word in words)


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Return one condition per word of `search`. A plural matches its singular."""
    return [
        or_(
            Fabric.search_text.contains(f" {word}", autoescape=True),
            (Fabric.search_text + " ").contains(f" {word.removesuffix('s')} ", autoescape=True),
        )
        for word in fold_text(search).split()
    ]

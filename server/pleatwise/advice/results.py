"""The advice as it is stored and sent. A new field needs a default, since old results are read."""

from pydantic import Field, TypeAdapter

from pleatwise.core.schemas import Schema
from pleatwise.imaging.style import Heading, Length, Mount, Treatment


class FabricSuggestion(Schema):
    fabric_id: str
    reason: str


class StyleSuggestion(Schema):
    treatment: Treatment
    heading: Heading
    mount: Mount
    length: Length
    reason: str


class Recommendation(Schema):
    fabrics: list[FabricSuggestion]
    style: StyleSuggestion


class ColorScheme(Schema):
    name: str
    reason: str
    swatches: list[str] = Field(description="3 to 5 colors as #RRGGBB.")
    swatch_names: list[str] = Field(description="In the order of swatches.")
    fabric_ids: list[str]


COLOR_SCHEMES = TypeAdapter(list[ColorScheme])


class Swatch(Schema):
    name: str
    hex: str


class PaintSuggestion(Swatch):
    note: str


class RoomConcept(Schema):
    name: str
    summary: str
    palette: list[Swatch]
    wall: PaintSuggestion
    trim: PaintSuggestion
    fabric: FabricSuggestion
    style: StyleSuggestion
    furniture_notes: list[str]
    lighting_notes: list[str]

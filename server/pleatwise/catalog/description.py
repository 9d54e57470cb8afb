"""A fabric's public description. The API and the database-free commands share it."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints, computed_field

from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.core.schemas import Schema
from pleatwise.imaging.material import Opacity, Sheen

FabricId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=64)]


class SwatchSize(StrEnum):
    GRID = "grid"
    LARGE = "large"


class FabricResponse(Schema):
    id: str
    name: str
    description: str
    color_family: ColorFamily
    hex: str
    opacity: Opacity
    pattern: Pattern
    fiber: Fiber
    sheen: Sheen
    motif: Motif | None
    repeat_width_m: float | None = Field(description="A print's horizontal repeat in meters.")
    repeat_height_m: float | None = Field(description="A print's vertical repeat in meters.")
    active: bool = True

    @computed_field  # type: ignore[prop-decorator]
    @property
    def swatch_url(self) -> str:
        """The path of a small square JPEG; it needs no token."""
        return f"/fabrics/{self.id}/swatches/{SwatchSize.GRID}"

    @computed_field  # type: ignore[prop-decorator]
    @property
    def large_swatch_url(self) -> str:
        """The path of a large square JPEG; it needs no token."""
        return f"/fabrics/{self.id}/swatches/{SwatchSize.LARGE}"

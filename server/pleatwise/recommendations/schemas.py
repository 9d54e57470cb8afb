from uuid import UUID

from pydantic import Field

from pleatwise.advice.direction.terms import TermKind
from pleatwise.advice.results import StyleSuggestion
from pleatwise.catalog.description import FabricResponse
from pleatwise.core.schemas import Schema
from pleatwise.generations.schemas import Direction
from pleatwise.imaging.style import HardwareFinish


class DirectionRequest(Schema):
    direction: Direction | None = Field(
        default=None, description="modern, traditional, coastal, minimal, or free text."
    )


class TermResponse(Schema):
    kind: TermKind
    label: str
    is_excluded: bool


class InterpretationResponse(Schema):
    terms: list[TermResponse] = Field(description="Empty if nothing was understood.")
    hardware_finish: HardwareFinish = Field(description="A preview's default finish.")
    matching_fabric_count: int = Field(description="The active fabrics that are not ruled out.")


class RecommendationRequest(DirectionRequest):
    project_id: UUID


class RecommendedFabric(Schema):
    fabric: FabricResponse
    reason: str


class RecommendationResponse(Schema):
    fabrics: list[RecommendedFabric] = Field(description="Up to 6, from the best.")
    style: StyleSuggestion

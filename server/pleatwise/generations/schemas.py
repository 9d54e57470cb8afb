from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Discriminator, Field, StringConstraints, Tag, model_validator

from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.results import ColorScheme, RoomConcept
from pleatwise.catalog.description import FabricId, FabricResponse
from pleatwise.core.pagination import Page, PageQuery
from pleatwise.core.schemas import PrintableAscii, Schema
from pleatwise.core.text import SearchText, normalize_line
from pleatwise.generations.models import (
    FailureReason,
    GenerationKind,
    GenerationStage,
    GenerationStatus,
)
from pleatwise.imaging.scene.description import Quad
from pleatwise.imaging.style import (
    HardwareFinish,
    Heading,
    Length,
    Mount,
    OpeningState,
    Style,
    Treatment,
)
from pleatwise.projects.schemas import StyleChoices

MAX_FABRIC_COUNT = 3
MAX_VARIANT_COUNT = 4
MAX_DIRECTION_LENGTH = 200

IdempotencyKey = Annotated[PrintableAscii, StringConstraints(max_length=128)]
Direction = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_DIRECTION_LENGTH),
    AfterValidator(normalize_line),
]


class PreviewChoices(StyleChoices):
    fabric_ids: list[FabricId] = Field(min_length=1, max_length=MAX_FABRIC_COUNT)
    hardware_finish: HardwareFinish | None = Field(
        default=None, description="Defaults to the finish that suits the direction."
    )
    direction: Direction | None = Field(
        default=None, description="modern, traditional, coastal, minimal, or free text."
    )
    variants: int = Field(ge=1, le=MAX_VARIANT_COUNT)

    @model_validator(mode="after")
    def check_fabric_ids(self) -> Self:
        if len(set(self.fabric_ids)) < len(self.fabric_ids):
            raise ValueError("fabricIds contains a duplicate")
        return self

    def build_style(self) -> Style:
        """Raises `ValueError` if the heading or the length does not fit."""
        direction = parse_direction(self.direction)
        return Style(
            treatment=self.treatment,
            heading=self.heading,
            mount=self.mount,
            length=self.length,
            hardware_finish=self.hardware_finish or direction.hardware_finish,
            fullness=direction.look.fullness,
        )


class PreviewCreate(PreviewChoices):
    kind: Literal[GenerationKind.PREVIEW] = GenerationKind.PREVIEW
    project_id: UUID


class AdviceCreate(Schema):
    kind: Literal[GenerationKind.CONCEPT, GenerationKind.SCHEME]
    project_id: UUID
    direction: Direction | None = None


def _get_request_tag(body: object) -> str:
    is_preview = not isinstance(body, dict) or body.get("kind", "preview") == "preview"
    return "preview" if is_preview else "advice"


GenerationCreate = Annotated[
    Annotated[PreviewCreate, Tag("preview")] | Annotated[AdviceCreate, Tag("advice")],
    Discriminator(_get_request_tag),
]


class GenerationQuery(PageQuery):
    search: SearchText = Field(default="", description="Words of the project's name.")
    project_id: UUID | None = None


class GenerationOutput(Schema):
    fabric_id: str
    opening_state: OpeningState
    image_key: str
    thumbnail_key: str


class GenerationResponse(Schema):
    id: UUID
    project_id: UUID
    kind: GenerationKind
    fabric_ids: list[str]
    treatment: Treatment | None
    heading: Heading | None
    mount: Mount | None
    length: Length | None
    opening_state: OpeningState | None
    hardware_finish: HardwareFinish | None
    direction: str | None
    variants: int
    cost: int
    status: GenerationStatus
    stage: GenerationStage | None = Field(description="Null once the generation has finished.")
    outputs: list[GenerationOutput]
    output_text: str | None
    error: FailureReason | None
    created_at: datetime
    finished_at: datetime | None
    project_name: str | None
    photo_key: str
    photo_width: int
    photo_height: int
    window_corners: list[Quad] = Field(
        description="Of each window that gets a treatment; the main one is first."
    )
    fabrics: list[FabricResponse] = Field(description="In the order of fabricIds; may be inactive.")
    output_keys: list[str]
    schemes: list[ColorScheme] | None = Field(description="outputText of the kind scheme, parsed.")
    concept: RoomConcept | None = Field(description="outputText of the kind concept, parsed.")
    thumbnail_key: str = Field(description="Of the first output, or of the photo if there is none.")


class GenerationPage(Page[GenerationResponse]):
    pass

"""Builds generation responses with one query, whatever their number."""

from collections.abc import Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session, defer, joinedload

from pleatwise.advice.results import COLOR_SCHEMES, RoomConcept
from pleatwise.catalog.models import Fabric
from pleatwise.catalog.service import fetch_fabrics
from pleatwise.generations.models import Generation, GenerationKind
from pleatwise.generations.schemas import GenerationRecord, GenerationResponse
from pleatwise.projects.models import Project
from pleatwise.projects.service import list_treated_windows

# Parsing a row's brush strokes can take longer than all the rest of a page.
SELECT_FOR_RESPONSE = select(Generation).options(
    defer(Generation.edits), joinedload(Generation.project).defer(Project.edits)
)


def build_responses(
    session: Session, generations: Sequence[Generation]
) -> list[GenerationResponse]:
    fabric_ids = {fabric_id for generation in generations for fabric_id in generation.fabric_ids}
    fabrics = fetch_fabrics(session, fabric_ids)
    return [_build_response(generation, fabrics) for generation in generations]


def _build_response(generation: Generation, fabrics: Mapping[str, Fabric]) -> GenerationResponse:
    record = GenerationRecord.model_validate(generation)
    upload = generation.project.upload
    windows = list_treated_windows(generation.project, generation.window_edits)
    texts = {record.kind: record.output_text}
    schemes_json, concept_json = texts.get(GenerationKind.SCHEME), texts.get(GenerationKind.CONCEPT)
    return GenerationResponse(
        **dict(record),
        project_name=generation.project.name,
        photo_key=upload.photo_key,
        photo_width=upload.width,
        photo_height=upload.height,
        window_corners=[window.corners for window in windows],
        fabrics=[fabrics[fabric_id] for fabric_id in record.fabric_ids],
        output_keys=[output.image_key for output in record.outputs],
        schemes=COLOR_SCHEMES.validate_json(schemes_json) if schemes_json else None,
        concept=RoomConcept.model_validate_json(concept_json) if concept_json else None,
        thumbnail_key=record.outputs[0].thumbnail_key if record.outputs else upload.thumbnail_key,
    )

"""Builds generation responses with one further query, whatever their number.

Clients poll these, so they come from plain rows: ORM objects cost twice the time, and a
generation's brush strokes can cost more than all the rest of a page.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.orm import Bundle, Session

from pleatwise.advice.results import COLOR_SCHEMES, RoomConcept
from pleatwise.catalog.description import FabricResponse
from pleatwise.catalog.service import fetch_descriptions
from pleatwise.generations.models import Generation, GenerationKind
from pleatwise.generations.schemas import GenerationResponse
from pleatwise.media.models import Upload
from pleatwise.projects.models import Project
from pleatwise.projects.service import list_treated_windows

_RESPONSE_COLUMNS: Bundle[Any] = Bundle(
    "response",
    *(column for column in Generation.__table__.c if column.key in GenerationResponse.model_fields),
    Generation.edits["windows"].label("window_edits"),
    Project.name.label("project_name"),
    Project.detected_windows,
    Upload.photo_key,
    Upload.width.label("photo_width"),
    Upload.height.label("photo_height"),
    Upload.thumbnail_key.label("photo_thumbnail_key"),
)
SELECT_RESPONSE_ROWS = select(_RESPONSE_COLUMNS).join_from(Generation, Project).join(Upload)


def build_responses(session: Session, rows: Sequence[Row[Any]]) -> list[GenerationResponse]:
    """`rows` are results of `SELECT_RESPONSE_ROWS`."""
    fabrics = fetch_descriptions(
        session, {fabric_id for row in rows for fabric_id in row.fabric_ids}
    )
    return [_build_response(row, fabrics) for row in rows]


def _build_response(row: Row[Any], fabrics: Mapping[str, FabricResponse]) -> GenerationResponse:
    windows = list_treated_windows(row.detected_windows, row.window_edits)
    texts = {row.kind: row.output_text}
    schemes_json, concept_json = texts.get(GenerationKind.SCHEME), texts.get(GenerationKind.CONCEPT)
    return GenerationResponse(
        **row._asdict(),
        window_corners=[window.corners for window in windows],
        fabrics=[fabrics[fabric_id] for fabric_id in row.fabric_ids],
        output_keys=[output["image_key"] for output in row.outputs],
        schemes=COLOR_SCHEMES.validate_json(schemes_json) if schemes_json else None,
        concept=RoomConcept.model_validate_json(concept_json) if concept_json else None,
        thumbnail_key=row.outputs[0]["thumbnail_key"] if row.outputs else row.photo_thumbnail_key,
    )

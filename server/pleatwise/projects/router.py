from uuid import UUID

from fastapi import APIRouter

from pleatwise.accounts.dependencies import CurrentUserId, limit_concurrency
from pleatwise.core.error_responses import describe_errors
from pleatwise.core.errors import RateLimitedError
from pleatwise.core.http import AppContext
from pleatwise.projects import placement, service
from pleatwise.projects.errors import (
    AnalysisMissingError,
    ProjectNotFoundError,
    UploadNotFoundError,
)
from pleatwise.projects.schemas import (
    PlacementRequest,
    PlacementResponse,
    ProjectCreate,
    ProjectResponse,
    ProjectUpdate,
)

# Well above the largest valid edits, so that too many strokes get a 422 that names the limit.
MAX_EDITS_BODY_SIZE = 2 * 1024 * 1024
MAX_CONCURRENT_PLACEMENT_COUNT = 4

router = APIRouter(prefix="/projects", tags=["projects"])


@router.post("", status_code=201, responses=describe_errors(UploadNotFoundError))
def create_project(
    context: AppContext, user_id: CurrentUserId, body: ProjectCreate
) -> ProjectResponse:
    """A photo has one project: repeating a photoKey returns that project unchanged."""
    return service.create_project(context, user_id, body)


@router.get("/{project_id}", responses=describe_errors(ProjectNotFoundError))
def get_project(context: AppContext, user_id: CurrentUserId, project_id: UUID) -> ProjectResponse:
    return service.get_project(context, user_id, project_id)


@router.patch(
    "/{project_id}",
    max_body_size=MAX_EDITS_BODY_SIZE,
    responses=describe_errors(ProjectNotFoundError),
)
def update_project(
    context: AppContext, user_id: CurrentUserId, project_id: UUID, body: ProjectUpdate
) -> ProjectResponse:
    return service.update_project(context, user_id, project_id, body)


@router.post(
    "/{project_id}/placement",
    dependencies=[limit_concurrency(MAX_CONCURRENT_PLACEMENT_COUNT)],
    max_body_size=MAX_EDITS_BODY_SIZE,
    responses=describe_errors(ProjectNotFoundError, AnalysisMissingError, RateLimitedError),
)
def compute_placement(
    context: AppContext, user_id: CurrentUserId, project_id: UUID, body: PlacementRequest
) -> PlacementResponse:
    """Shows where a style will hang. It costs nothing and stores nothing."""
    return placement.compute_placement(context, user_id, project_id, body)

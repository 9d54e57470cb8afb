from uuid import UUID

from fastapi import APIRouter

from pleatwise.accounts.dependencies import CurrentUserId
from pleatwise.core.error_responses import describe_errors
from pleatwise.core.http import AppContext
from pleatwise.projects import service
from pleatwise.projects.errors import ProjectNotFoundError, UploadNotFoundError
from pleatwise.projects.schemas import ProjectCreate, ProjectResponse, ProjectUpdate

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


@router.patch("/{project_id}", responses=describe_errors(ProjectNotFoundError))
def update_project(
    context: AppContext, user_id: CurrentUserId, project_id: UUID, body: ProjectUpdate
) -> ProjectResponse:
    return service.update_project(context, user_id, project_id, body)

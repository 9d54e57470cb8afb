from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_active_user
from pleatwise.core.broker import Task
from pleatwise.core.context import Context
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.core.text import fold_text
from pleatwise.media.models import Upload
from pleatwise.projects.analysis import fail_pending_analyses, reopen_failed_analysis
from pleatwise.projects.edits import SceneEdits
from pleatwise.projects.errors import ProjectNotFoundError, UploadNotFoundError
from pleatwise.projects.models import AnalysisStatus, Project
from pleatwise.projects.schemas import ProjectCreate, ProjectResponse, ProjectUpdate, WindowResponse

LOW_CONFIDENCE = 0.85


def create_project(context: Context, user_id: UUID, request: ProjectCreate) -> ProjectResponse:
    """Create the photo's project and start its analysis. A retry returns the same project."""
    with context.database.begin() as session:
        lock_active_user(session, user_id)
        upload = session.scalar(
            select(Upload).filter_by(user_id=user_id, photo_key=request.photo_key)
        )
        if upload is None:
            raise UploadNotFoundError
        existing_project = session.scalar(select(Project).filter_by(upload_id=upload.id))
        if existing_project is not None:
            return _build_response(existing_project)
        pending_count = _count_pending_analyses(session, user_id)
        project = Project(user_id=user_id, upload=upload)
        _set_name(project, request.name)
        session.add(project)
    _enqueue_analysis(context, project.id, priority=pending_count)
    return get_project(context, user_id, project.id)


def retry_failed_analysis(context: Context, project_id: UUID) -> None:
    """Queue the analysis again, unless it is pending or has succeeded."""
    if reopen_failed_analysis(context, project_id):
        _enqueue_analysis(context, project_id)


def get_project(context: Context, user_id: UUID, project_id: UUID) -> ProjectResponse:
    with context.database() as session:
        return _build_response(fetch_owned_project(session, user_id, project_id))


def update_project(
    context: Context, user_id: UUID, project_id: UUID, update: ProjectUpdate
) -> ProjectResponse:
    with context.database.begin() as session:
        lock_active_user(session, user_id)
        project = fetch_owned_project(session, user_id, project_id)
        if "name" in update.model_fields_set:
            _set_name(project, update.name)
        changes = update.model_dump(include=set(SceneEdits.model_fields), exclude_unset=True)
        edits = project.edits | changes
        project.edits = {field: value for field, value in edits.items() if value is not None}
        return _build_response(project)


def fetch_owned_project(session: Session, user_id: UUID, project_id: UUID) -> Project:
    project = session.scalar(select(Project).filter_by(id=project_id, user_id=user_id))
    if project is None:
        raise ProjectNotFoundError
    return project


def find_project_ids(session: Session, user_id: UUID, folded_words: Sequence[str]) -> list[UUID]:
    """Return the user's projects whose name contains all `folded_words`."""
    conditions = [Project.search_text.contains(word, autoescape=True) for word in folded_words]
    return list(session.scalars(select(Project.id).where(Project.user_id == user_id, *conditions)))


def list_treated_windows(
    detected_windows: Sequence[object], window_edits: object
) -> list[WindowResponse]:
    """Return the enabled `window_edits`, a stored `SceneEdits.windows`, or the detected windows."""
    edited_windows = SceneEdits.model_validate({"windows": window_edits}).build_windows()
    windows = detected_windows if edited_windows is None else edited_windows
    return [WindowResponse.model_validate(window) for window in windows]


def _count_pending_analyses(session: Session, user_id: UUID) -> int:
    is_pending = Project.analysis_status == AnalysisStatus.PENDING
    return session.scalars(select(func.count()).where(Project.user_id == user_id, is_pending)).one()


def _enqueue_analysis(context: Context, project_id: UUID, priority: int = 0) -> None:
    try:
        context.tasks.enqueue_task(Task.ANALYZE_PROJECT, str(project_id), priority=priority)
    except ServiceUnavailableError:
        fail_pending_analyses(context, Project.id == project_id)


def _set_name(project: Project, name: str | None) -> None:
    project.name = name or None
    project.search_text = fold_text(name or "")


def _build_response(project: Project) -> ProjectResponse:
    windows = list_treated_windows(project.detected_windows, project.edits.get("windows"))
    return ProjectResponse(
        id=project.id,
        name=project.name,
        photo_key=project.upload.photo_key,
        thumbnail_key=project.upload.thumbnail_key,
        photo_width=project.upload.width,
        photo_height=project.upload.height,
        analysis_status=project.analysis_status,
        windows=windows,
        detected_windows=list_treated_windows(project.detected_windows, window_edits=None),
        is_confidence_low=bool(windows) and windows[0].confidence < LOW_CONFIDENCE,
        edits=SceneEdits.model_validate(project.edits),
        has_edits=bool(project.edits),
        created_at=project.created_at,
    )

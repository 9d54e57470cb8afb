import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func

from pleatwise.core.context import Context
from pleatwise.imaging.generator import ImageGenerator
from pleatwise.projects.analysis import fail_pending_analyses, load_or_analyze_scene, load_photo
from pleatwise.projects.models import Project

logger = logging.getLogger(__name__)


def analyze_project(context: Context, generator: ImageGenerator, project_id: UUID) -> None:
    with context.database() as session:
        project = session.get(Project, project_id)
    if project is None or project.scene_key is not None:
        return
    try:
        load_or_analyze_scene(context, generator, project, load_photo(context, project))
    except Exception:
        logger.exception("Analysis failed", extra={"fields": {"project_id": project_id}})
        fail_pending_analyses(context, Project.id == project_id)


def fail_overdue_analyses(context: Context) -> None:
    timeout = timedelta(seconds=context.settings.generation_timeout_seconds)
    fail_pending_analyses(context, Project.created_at <= func.now() - timeout)

"""Computes a project's scene once and stores it."""

from uuid import UUID

from sqlalchemy import ColumnElement, update

from pleatwise.accounts.locking import lock_user
from pleatwise.core.context import Context
from pleatwise.core.events import EventType
from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.generator import ImageGenerator
from pleatwise.imaging.photo import decode_image
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.scene.serialization import decode_scene, encode_scene
from pleatwise.media import files
from pleatwise.projects.models import AnalysisStatus, Project
from pleatwise.projects.schemas import WindowResponse

SCENE_SUFFIX = ".npz"


def load_photo(context: Context, project: Project) -> RgbImage:
    return decode_image(files.read_file(context, project.upload.photo_key))


def load_scene(context: Context, scene_key: str) -> Scene:
    return decode_scene(files.read_file(context, scene_key))


def load_or_analyze_scene(
    context: Context, generator: ImageGenerator, project: Project, photo: RgbImage
) -> Scene:
    """Return the detected scene of `project`, without the user's edits."""
    if project.scene_key is not None:
        return load_scene(context, project.scene_key)
    scene = generator.analyze_scene(photo)
    _store_scene(context, project, scene)
    return scene


def fail_pending_analyses(context: Context, condition: ColumnElement[bool]) -> None:
    """Stop clients from waiting for the matching projects; a generation analyzes them again."""
    statement = (
        update(Project)
        .where(condition, Project.analysis_status == AnalysisStatus.PENDING)
        .values(analysis_status=AnalysisStatus.FAILED)
        .returning(Project.user_id, Project.id)
    )
    with context.database.begin() as session:
        rows = session.execute(statement).all()
    for user_id, project_id in rows:
        context.events.publish_event(user_id, EventType.PROJECT, project_id)


def reopen_failed_analysis(context: Context, project_id: UUID) -> bool:
    """Make a failed analysis pending again, and return whether it had failed."""
    statement = (
        update(Project)
        .where(Project.id == project_id, Project.analysis_status == AnalysisStatus.FAILED)
        .values(analysis_status=AnalysisStatus.PENDING)
        .returning(Project.id)
    )
    with context.database.begin() as session:
        return session.scalar(statement) is not None


def _store_scene(context: Context, project: Project, scene: Scene) -> None:
    """Store `scene`, unless `project` was deleted or analyzed by another worker meanwhile."""
    key = files.create_key(SCENE_SUFFIX)
    files.write_files(context, project.user_id, {key: encode_scene(scene)})
    windows = [WindowResponse.model_validate(window).model_dump() for window in scene.windows]
    statement = (
        update(Project)
        .where(Project.id == project.id, Project.scene_key.is_(None))
        .values(scene_key=key, detected_windows=windows, analysis_status=AnalysisStatus.SUCCEEDED)
        .returning(Project.id)
    )
    with context.database.begin() as session:
        lock_user(session, project.user_id)
        is_stored = session.scalar(statement) is not None
        if is_stored:
            files.attach_files(session, [key], upload_id=project.upload_id)
    if is_stored:
        context.events.publish_event(project.user_id, EventType.PROJECT, project.id)
    else:
        files.delete_files(context, [key])

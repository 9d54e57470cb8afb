"""Gathers what the advice needs from the database and the media store."""

from pleatwise.accounts.models import Role, User
from pleatwise.advice.candidates import Candidate, create_candidates
from pleatwise.advice.room.analysis import analyze_room
from pleatwise.advice.wording import Writer
from pleatwise.catalog.service import fetch_active_fabrics
from pleatwise.core.context import Context
from pleatwise.imaging.photo import decode_image
from pleatwise.imaging.scene.description import Scene
from pleatwise.media.files import read_file
from pleatwise.projects.models import Project

PROFESSIONAL_ROLES = (Role.DESIGNER, Role.DEALER, Role.PRO)


def create_writer(context: Context, project: Project, scene: Scene) -> Writer:
    """Return a writer for the project's room, in the wording for its owner's role."""
    with context.database() as session:
        role = session.get_one(User, project.user_id).role
    thumbnail = decode_image(read_file(context, project.upload.thumbnail_key))
    return Writer(analyze_room(thumbnail, scene), is_professional=role in PROFESSIONAL_ROLES)


def load_candidates(context: Context) -> list[Candidate]:
    with context.database() as session:
        return create_candidates(fetch_active_fabrics(session))

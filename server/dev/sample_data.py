"""Test logins, and accounts with a given balance and history."""

from dataclasses import replace
from functools import cache
from io import BytesIO
from uuid import UUID

import numpy as np
from sqlalchemy import select

from dev.fake_generator import WINDOW_CORNERS, FakeImageGenerator
from pleatwise.accounts.authentication import find_user
from pleatwise.accounts.models import Role, User
from pleatwise.accounts.passwords import hash_password
from pleatwise.accounts.schemas import SessionResponse
from pleatwise.accounts.sessions import start_session
from pleatwise.catalog.models import Fabric
from pleatwise.core.broker import Task
from pleatwise.core.context import Context
from pleatwise.generations.schemas import PreviewCreate
from pleatwise.generations.service import create_generation
from pleatwise.generations.tasks import run_generation
from pleatwise.imaging.photo import encode_jpeg
from pleatwise.imaging.style import Heading, Length, Mount, Treatment
from pleatwise.media.service import create_upload
from pleatwise.projects.schemas import ProjectCreate
from pleatwise.projects.service import create_project
from pleatwise.quota.service import grant_units

PASSWORD = "pleatwise-dev"
TEST_LOGINS = (
    ("homeowner@example.com", Role.HOMEOWNER, 50),
    ("designer@example.com", Role.DESIGNER, 200),
)


class _DiscardingTaskQueue:
    def enqueue_task(self, task: Task, *arguments: str, priority: int = 0) -> None:
        pass


def create_test_logins(context: Context) -> None:
    for email, role, balance in TEST_LOGINS:
        with context.database() as session:
            is_missing = find_user(session, email) is None
        if is_missing:
            create_account(context, email, balance, role)


def create_account(
    context: Context, email: str, balance: int, role: Role = Role.UNSET
) -> SessionResponse:
    """Create a verified account whose password is `PASSWORD`, and sign it in."""
    with context.database.begin() as session:
        user = User(email=email, password_hash=_hash_shared_password(), role=role)
        session.add(user)
        session.flush()
        grant_units(session, user, balance, "Test credits")
        return start_session(session, context.settings, user)


def create_history(context: Context, user_id: UUID, generation_count: int) -> None:
    """Run `generation_count` one-unit previews with the fake generator, without a worker."""
    context = replace(context, tasks=_DiscardingTaskQueue())
    upload = create_upload(context, user_id, BytesIO(draw_room_photo()))
    project = create_project(context, user_id, ProjectCreate(photo_key=upload.photo_key))
    with context.database() as session:
        statement = select(Fabric.id).where(Fabric.active).order_by(Fabric.position)
        fabric_ids = session.scalars(statement).all()
    for index in range(generation_count):
        request = PreviewCreate(
            project_id=project.id,
            fabric_ids=[fabric_ids[index % len(fabric_ids)]],
            treatment=Treatment.DRAPERY,
            heading=Heading.PINCH_PLEAT,
            mount=Mount.OUTSIDE,
            length=Length.FLOOR,
            variants=1,
        )
        generation = create_generation(context, user_id, request, idempotency_key=None)
        run_generation(context, FakeImageGenerator(), generation.id)


@cache
def draw_room_photo(width: int = 800, height: int = 600) -> bytes:
    """Return a JPEG of a plain wall, a floor and the fake generator's window."""
    (left, top), _, (right, bottom), _ = (np.array(WINDOW_CORNERS) * (width, height)).astype(int)
    image = np.full((height, width, 3), (222, 214, 202), np.uint8)
    image[round(0.9 * height) :] = (150, 116, 84)
    image[top:bottom, left:right] = (226, 240, 252)
    return encode_jpeg(image)


@cache
def _hash_shared_password() -> str:
    return hash_password(PASSWORD)

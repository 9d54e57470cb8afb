"""A generation's state transitions. Each is a conditional update, so it happens at most once."""

from collections.abc import Collection, Mapping
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select, update
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_user
from pleatwise.accounts.models import User
from pleatwise.core.context import Context
from pleatwise.core.events import EventType
from pleatwise.generations.models import (
    IS_UNFINISHED,
    FailureReason,
    Generation,
    GenerationKind,
    GenerationStage,
    GenerationStatus,
)
from pleatwise.media import files
from pleatwise.quota.models import QuotaReason
from pleatwise.quota.service import change_balance

_KIND_LABELS = {
    GenerationKind.PREVIEW: "Preview",
    GenerationKind.CONCEPT: "Room concept",
    GenerationKind.SCHEME: "Color schemes",
    GenerationKind.RECOMMEND: "Recommendation",
}


def reserve_units(session: Session, user: User, generation: Generation) -> None:
    """Insert `generation` and debit its cost. The caller holds the lock on `user`."""
    session.add(generation)
    session.flush()
    description = _KIND_LABELS[generation.kind]
    if generation.variants > 1:
        description += f", {generation.variants} variants"
    change_balance(
        session, user, -generation.cost, QuotaReason.GENERATION, description, generation.id
    )


def claim_generation(context: Context, generation_id: UUID) -> Generation | None:
    """Move a queued generation that is not overdue to running, and return it."""
    statement = (
        update(Generation)
        .where(
            Generation.id == generation_id,
            Generation.status == GenerationStatus.QUEUED,
            ~_is_overdue(context),
        )
        .values(status=GenerationStatus.RUNNING)
        .returning(Generation.id)
    )
    with context.database.begin() as session:
        if session.scalar(statement) is None:
            return None
        return session.get_one(Generation, generation_id)


def report_stage(context: Context, generation: Generation, stage: GenerationStage) -> None:
    statement = update(Generation).where(Generation.id == generation.id, IS_UNFINISHED)
    with context.database.begin() as session:
        session.execute(statement.values(stage=stage))
    context.events.publish_event(generation.user_id, EventType.GENERATION, generation.id)


def complete_generation(
    context: Context,
    generation: Generation,
    columns: Mapping[str, object],
    file_keys: Collection[str],
) -> None:
    """Store `columns`, or delete `file_keys` if the generation is settled, overdue or deleted."""
    statement = (
        update(Generation)
        .where(Generation.id == generation.id, IS_UNFINISHED, ~_is_overdue(context))
        .values(
            status=GenerationStatus.SUCCEEDED,
            stage=None,
            finished_at=func.now(),
            **columns,
        )
        .returning(Generation.id)
    )
    with context.database.begin() as session:
        lock_user(session, generation.user_id)
        is_completed = session.scalar(statement) is not None
        if is_completed:
            files.attach_files(session, file_keys, generation_id=generation.id)
    if is_completed:
        context.events.publish_event(generation.user_id, EventType.GENERATION, generation.id)
    else:
        fail_generation(context, generation.user_id, generation.id, FailureReason.TIMEOUT)
        files.delete_files(context, file_keys)


def fail_generation(
    context: Context, user_id: UUID, generation_id: UUID, reason: FailureReason
) -> None:
    """Finish an unfinished generation with `reason` and return its cost."""
    with context.database.begin() as session:
        user = lock_user(session, user_id)
        is_failed = user is not None and refund_if_unfinished(session, user, generation_id, reason)
    if is_failed:
        context.events.publish_event(user_id, EventType.GENERATION, generation_id)


def refund_if_unfinished(
    session: Session, user: User, generation_id: UUID, reason: FailureReason | None
) -> bool:
    """Return whether the generation was unfinished. The caller holds the lock on `user`."""
    status = case((Generation.cost > 0, GenerationStatus.REFUNDED), else_=GenerationStatus.FAILED)
    row = session.execute(
        update(Generation)
        .where(Generation.id == generation_id, IS_UNFINISHED)
        .values(status=status, stage=None, error=reason, finished_at=func.now())
        .returning(Generation.kind, Generation.cost)
    ).one_or_none()
    if row is None:
        return False
    description = f"Refund: {_KIND_LABELS[row.kind].lower()}"
    change_balance(session, user, row.cost, QuotaReason.REFUND, description, generation_id)
    return True


def refund_overdue_generations(context: Context, user_id: UUID | None = None) -> None:
    """Refund the overdue generations of `user_id`, or of all users."""
    statement = select(Generation.user_id, Generation.id).where(_is_overdue(context))
    if user_id is not None:
        statement = statement.where(Generation.user_id == user_id)
    with context.database() as session:
        rows = session.execute(statement).all()
    for owner_id, generation_id in rows:
        fail_generation(context, owner_id, generation_id, FailureReason.TIMEOUT)


def compute_overdue_cutoff(context: Context) -> datetime:
    """Return the latest overdue creation time by this process's clock, which saves a query."""
    return datetime.now(UTC) - _get_timeout(context)


def _is_overdue(context: Context) -> ColumnElement[bool]:
    return and_(IS_UNFINISHED, Generation.created_at <= func.now() - _get_timeout(context))


def _get_timeout(context: Context) -> timedelta:
    return timedelta(seconds=context.settings.generation_timeout_seconds)

import logging
from contextlib import suppress
from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_active_user
from pleatwise.catalog.service import check_fabrics_selectable
from pleatwise.core.broker import Priority, Task
from pleatwise.core.context import Context
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.core.pagination import SortKey, fetch_page
from pleatwise.core.text import fold_text
from pleatwise.generations import lifecycle
from pleatwise.generations.errors import GenerationNotFoundError, IdempotencyKeyReusedError
from pleatwise.generations.models import IS_IN_HISTORY, IS_UNFINISHED, FailureReason, Generation
from pleatwise.generations.responses import build_responses
from pleatwise.generations.retention import delete_upload_if_unused
from pleatwise.generations.schemas import (
    GenerationCreate,
    GenerationPage,
    GenerationQuery,
    GenerationResponse,
    PreviewCreate,
)
from pleatwise.media.files import purge_detached_files
from pleatwise.projects.service import fetch_owned_project, find_project_ids
from pleatwise.quota.service import mark_entries_deleted

logger = logging.getLogger(__name__)

UNITS_PER_VARIANT = 1
UNITS_PER_ADVICE = 1


def create_generation(
    context: Context, user_id: UUID, request: GenerationCreate, idempotency_key: str | None
) -> GenerationResponse:
    """Reserve the cost and queue the work. A repeated `idempotency_key` returns the first."""
    request_digest = sha256(request.model_dump_json().encode()).hexdigest()
    with context.database.begin() as session:
        user = lock_active_user(session, user_id)
        earlier_generation = _find_replayed(session, user_id, idempotency_key, request_digest)
        if earlier_generation is not None:
            return build_responses(session, [earlier_generation])[0]
        project = fetch_owned_project(session, user_id, request.project_id)
        columns = request.model_dump() | {"direction": request.direction or None}
        cost = UNITS_PER_ADVICE
        if isinstance(request, PreviewCreate):
            check_fabrics_selectable(session, request.fabric_ids)
            columns["hardware_finish"] = request.build_style().hardware_finish
            cost = request.variants * UNITS_PER_VARIANT
        priority = _choose_priority(session, user_id)
        generation = Generation(
            **columns,
            user_id=user_id,
            idempotency_key=idempotency_key,
            request_digest=request_digest,
            edits=project.edits,
            cost=cost,
        )
        lifecycle.reserve_units(session, user, generation)
        response = build_responses(session, [generation])[0]
    try:
        context.tasks.enqueue_task(Task.RUN_GENERATION, str(generation.id), priority=priority)
    except ServiceUnavailableError:
        logger.exception("A generation was not queued")
        reason = FailureReason.SERVICE_UNAVAILABLE
        lifecycle.fail_generation(context, user_id, generation.id, reason)
        return get_generation(context, user_id, generation.id)
    return response


def get_generation(context: Context, user_id: UUID, generation_id: UUID) -> GenerationResponse:
    lifecycle.refund_overdue_generations(context, user_id)
    with context.database() as session:
        return build_responses(session, [_fetch_owned(session, user_id, generation_id)])[0]


def list_generations(context: Context, user_id: UUID, query: GenerationQuery) -> GenerationPage:
    lifecycle.refund_overdue_generations(context, user_id)
    statement = select(Generation).where(Generation.user_id == user_id, IS_IN_HISTORY)
    if query.project_id is not None:
        statement = statement.where(Generation.project_id == query.project_id)
    with context.database() as session:
        if words := fold_text(query.search).split():
            # With a subquery instead, PostgreSQL scans the whole history when few projects match.
            project_ids = find_project_ids(session, user_id, words)
            statement = statement.where(Generation.project_id.in_(project_ids))
        page = fetch_page(
            session, statement, SortKey((Generation.created_at, Generation.id)), query
        )
        items = build_responses(session, page.items)
    return GenerationPage(items=items, next_cursor=page.next_cursor)


def delete_generation(context: Context, user_id: UUID, generation_id: UUID) -> None:
    """Delete the generation and its images, and the photo if no other History item uses it."""
    with context.database.begin() as session:
        user = lock_active_user(session, user_id)
        upload_id = _fetch_owned(session, user_id, generation_id).project.upload_id
        lifecycle.refund_if_unfinished(session, user, generation_id, reason=None)
        mark_entries_deleted(session, generation_id)
        session.execute(delete(Generation).where(Generation.id == generation_id))
        delete_upload_if_unused(session, upload_id)
    # The files are already unreachable, and the periodic purge retries their deletion.
    with suppress(ServiceUnavailableError):
        purge_detached_files(context, user_id)


def _fetch_owned(session: Session, user_id: UUID, generation_id: UUID) -> Generation:
    generation = session.scalar(select(Generation).filter_by(id=generation_id, user_id=user_id))
    if generation is None:
        raise GenerationNotFoundError
    return generation


def _find_replayed(
    session: Session, user_id: UUID, idempotency_key: str | None, request_digest: str
) -> Generation | None:
    if idempotency_key is None:
        return None
    generation = session.scalar(
        select(Generation).filter_by(user_id=user_id, idempotency_key=idempotency_key)
    )
    if generation is not None and generation.request_digest != request_digest:
        raise IdempotencyKeyReusedError
    return generation


def _choose_priority(session: Session, user_id: UUID) -> Priority:
    """Put a user's further generations behind everyone's first, so that a burst delays no one."""
    statement = select(func.count()).where(Generation.user_id == user_id, IS_UNFINISHED)
    return Priority.LOW if session.scalar(statement) else Priority.HIGH

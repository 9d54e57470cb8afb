import logging
from collections.abc import Iterable
from contextlib import suppress
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_active_user
from pleatwise.catalog.service import check_fabrics_selectable
from pleatwise.core.broker import Task
from pleatwise.core.context import Context
from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.core.pagination import SortKey, fetch_page
from pleatwise.core.text import fold_text
from pleatwise.generations import lifecycle
from pleatwise.generations.errors import GenerationNotFoundError, IdempotencyKeyReusedError
from pleatwise.generations.models import (
    IS_IN_HISTORY,
    IS_UNFINISHED,
    FailureReason,
    Generation,
    GenerationStatus,
)
from pleatwise.generations.responses import SELECT_RESPONSE_ROWS, build_responses
from pleatwise.generations.retention import delete_upload_if_unused
from pleatwise.generations.schemas import (
    GenerationCreate,
    GenerationPage,
    GenerationQuery,
    GenerationResponse,
    PreviewCreate,
)
from pleatwise.media.files import purge_detached_files
from pleatwise.projects.models import Project
from pleatwise.projects.service import fetch_owned_project, find_project_ids
from pleatwise.quota.service import mark_entries_deleted

logger = logging.getLogger(__name__)

UNITS_PER_VARIANT = 1
UNITS_PER_ADVICE = 1

_NEWEST_FIRST = SortKey((Generation.created_at, Generation.id))
_SELECT_OWNED = SELECT_RESPONSE_ROWS.where(
    Generation.id == bindparam("id"), Generation.user_id == bindparam("user_id")
)


def create_generation(
    context: Context, user_id: UUID, request: GenerationCreate, idempotency_key: str | None
) -> GenerationResponse:
    """Reserve the cost and queue the work. A repeated `idempotency_key` returns the first."""
    with context.database.begin() as session:
        user = lock_active_user(session, user_id)
        unfinished_count = _count_unfinished(session, user_id)
        generation = _find_replayed(session, user_id, request, idempotency_key)
        if generation is None:
            generation = _build_generation(session, user_id, request, idempotency_key)
            lifecycle.reserve_units(session, user, generation)
        response = _fetch_response(session, user_id, generation.id)
    # A replay publishes again, since the first request may have ended right after its commit.
    if response.status is not GenerationStatus.QUEUED:
        return response
    try:
        context.tasks.enqueue_task(Task.RUN_GENERATION, str(response.id), priority=unfinished_count)
    except ServiceUnavailableError:
        logger.exception("A generation was not queued")
        lifecycle.fail_generation(context, user_id, response.id, FailureReason.SERVICE_UNAVAILABLE)
        return get_generation(context, user_id, response.id)
    return response


def get_generation(context: Context, user_id: UUID, generation_id: UUID) -> GenerationResponse:
    with context.database() as session:
        response = _fetch_response(session, user_id, generation_id)
    if not _settle_overdue(context, user_id, [response]):
        return response
    with context.database() as session:
        return _fetch_response(session, user_id, generation_id)


def list_generations(context: Context, user_id: UUID, query: GenerationQuery) -> GenerationPage:
    page = _fetch_history_page(context, user_id, query)
    if _settle_overdue(context, user_id, page.items):
        return _fetch_history_page(context, user_id, query)
    return page


def delete_generation(context: Context, user_id: UUID, generation_id: UUID) -> None:
    """Delete the generation and its images, and the photo if no other History item uses it."""
    statement = (
        select(Project.upload_id)
        .join(Generation)
        .where(Generation.id == generation_id, Generation.user_id == user_id)
    )
    with context.database.begin() as session:
        user = lock_active_user(session, user_id)
        upload_id = session.scalar(statement)
        if upload_id is None:
            raise GenerationNotFoundError
        lifecycle.refund_if_unfinished(session, user, generation_id, reason=None)
        mark_entries_deleted(session, generation_id)
        session.execute(delete(Generation).where(Generation.id == generation_id))
        delete_upload_if_unused(session, upload_id)
    # The files are already unreachable, and the periodic purge retries their deletion.
    with suppress(ServiceUnavailableError):
        purge_detached_files(context, user_id)


def _fetch_response(session: Session, user_id: UUID, generation_id: UUID) -> GenerationResponse:
    row = session.scalar(_SELECT_OWNED, {"id": generation_id, "user_id": user_id})
    if row is None:
        raise GenerationNotFoundError
    return build_responses(session, [row])[0]


def _fetch_history_page(context: Context, user_id: UUID, query: GenerationQuery) -> GenerationPage:
    statement = SELECT_RESPONSE_ROWS.where(Generation.user_id == user_id, IS_IN_HISTORY)
    if query.project_id is not None:
        statement = statement.where(Generation.project_id == query.project_id)
    with context.database() as session:
        if words := fold_text(query.search).split():
            # With a subquery instead, PostgreSQL scans the whole history when few projects match.
            project_ids = find_project_ids(session, user_id, words)
            statement = statement.where(Generation.project_id.in_(project_ids))
        page = fetch_page(session, statement, _NEWEST_FIRST, query)
        items = build_responses(session, page.items)
    return GenerationPage(items=items, next_cursor=page.next_cursor)


def _settle_overdue(context: Context, user_id: UUID, items: Iterable[GenerationResponse]) -> bool:
    """If one of `items` is overdue, refund the user's overdue generations and return True."""
    cutoff = lifecycle.compute_overdue_cutoff(context)
    has_overdue = any(item.finished_at is None and item.created_at <= cutoff for item in items)
    if has_overdue:
        lifecycle.refund_overdue_generations(context, user_id)
    return has_overdue


def _count_unfinished(session: Session, user_id: UUID) -> int:
    statement = select(func.count()).where(Generation.user_id == user_id, IS_UNFINISHED)
    return session.scalars(statement).one()


def _find_replayed(
    session: Session, user_id: UUID, request: GenerationCreate, idempotency_key: str | None
) -> Generation | None:
    if idempotency_key is None:
        return None
    generation = session.scalar(
        select(Generation).filter_by(user_id=user_id, idempotency_key=idempotency_key)
    )
    if generation is not None and generation.request_digest != _compute_digest(request):
        raise IdempotencyKeyReusedError
    return generation


def _build_generation(
    session: Session, user_id: UUID, request: GenerationCreate, idempotency_key: str | None
) -> Generation:
    project = fetch_owned_project(session, user_id, request.project_id)
    columns = request.model_dump() | {"direction": request.direction or None}
    cost = UNITS_PER_ADVICE
    if isinstance(request, PreviewCreate):
        check_fabrics_selectable(session, request.fabric_ids)
        columns["hardware_finish"] = request.build_style().hardware_finish
        cost = request.variants * UNITS_PER_VARIANT
    return Generation(
        **columns,
        user_id=user_id,
        idempotency_key=idempotency_key,
        request_digest=_compute_digest(request),
        edits=project.edits,
        cost=cost,
    )


def _compute_digest(request: GenerationCreate) -> str:
    return sha256(request.model_dump_json().encode()).hexdigest()

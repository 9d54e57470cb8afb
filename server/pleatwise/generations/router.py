from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query
from fastapi.concurrency import run_in_threadpool

from pleatwise.accounts.dependencies import CurrentUserId
from pleatwise.catalog.errors import FabricUnavailableError
from pleatwise.core.error_responses import describe_errors
from pleatwise.core.http import AppContext
from pleatwise.generations import service
from pleatwise.generations.errors import GenerationNotFoundError, IdempotencyKeyReusedError
from pleatwise.generations.schemas import (
    GenerationCreate,
    GenerationPage,
    GenerationQuery,
    GenerationResponse,
    IdempotencyKey,
)
from pleatwise.projects.errors import ProjectNotFoundError
from pleatwise.quota.errors import InsufficientQuotaError

router = APIRouter(prefix="/generations", tags=["generations"])


@router.post(
    "",
    status_code=201,
    responses=describe_errors(
        InsufficientQuotaError,
        ProjectNotFoundError,
        FabricUnavailableError,
        IdempotencyKeyReusedError,
    ),
)
def create_generation(
    context: AppContext,
    user_id: CurrentUserId,
    body: GenerationCreate,
    idempotency_key: Annotated[IdempotencyKey | None, Header(alias="Idempotency-Key")] = None,
) -> GenerationResponse:
    return service.create_generation(context, user_id, body, idempotency_key)


# Clients poll the next two routes. For a synchronous one, FastAPI would make a second call into
# the thread pool to validate the response.
@router.get("")
async def list_generations(
    context: AppContext, user_id: CurrentUserId, query: Annotated[GenerationQuery, Query()]
) -> GenerationPage:
    return await run_in_threadpool(service.list_generations, context, user_id, query)


@router.get("/{generation_id}", responses=describe_errors(GenerationNotFoundError))
async def get_generation(
    context: AppContext, user_id: CurrentUserId, generation_id: UUID
) -> GenerationResponse:
    return await run_in_threadpool(service.get_generation, context, user_id, generation_id)


@router.delete(
    "/{generation_id}", status_code=204, responses=describe_errors(GenerationNotFoundError)
)
def delete_generation(context: AppContext, user_id: CurrentUserId, generation_id: UUID) -> None:
    service.delete_generation(context, user_id, generation_id)

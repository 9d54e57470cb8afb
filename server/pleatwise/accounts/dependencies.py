"""FastAPI dependencies that identify the caller."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pleatwise.accounts.errors import UnauthenticatedError
from pleatwise.accounts.sessions import Login, authenticate_token
from pleatwise.core.concurrency import FairLimiter
from pleatwise.core.http import AppContext

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_login(context: AppContext, credentials: BearerCredentials) -> Login:
    if credentials is None:
        raise UnauthenticatedError
    return authenticate_token(context, credentials.credentials)


CurrentLogin = Annotated[Login, Depends(get_login)]


async def get_user_id(login: CurrentLogin) -> UUID:
    return login.user.id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


def limit_concurrency(slot_count: int) -> params.Depends:
    """Return a dependency that runs `slot_count` requests at a time, and one per account."""
    limiter = FairLimiter(slot_count)

    async def hold_slot(user_id: CurrentUserId) -> AsyncIterator[None]:
        async with limiter.hold_slot(user_id):
            yield

    return params.Depends(hold_slot, scope="function")

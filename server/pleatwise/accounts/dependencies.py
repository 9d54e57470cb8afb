"""FastAPI dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pleatwise.accounts.errors import UnauthenticatedError
from pleatwise.accounts.sessions import Login, authenticate_token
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

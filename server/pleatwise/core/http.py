"""Dependencies and constants that routers share."""

from typing import Annotated, cast

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection

from pleatwise.core.context import Context
from pleatwise.core.pagination import PageQuery

JPEG_MEDIA_TYPE = "image/jpeg"


async def get_context(connection: HTTPConnection) -> Context:
    return cast(Context, connection.app.state.context)


AppContext = Annotated[Context, Depends(get_context)]
PageParameters = Annotated[PageQuery, Query()]

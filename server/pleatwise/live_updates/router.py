"""The WebSocket that tells a client which of its records have changed."""

from collections.abc import AsyncIterator

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from pleatwise.accounts.errors import UnauthenticatedError
from pleatwise.accounts.sessions import authenticate_token
from pleatwise.core.context import Context
from pleatwise.core.http import AppContext
from pleatwise.core.schemas import Schema
from pleatwise.live_updates.limits import TooManyStreamsError, count_stream

AUTHENTICATION_TIMEOUT_SECONDS = 10

public_router = APIRouter()


class _AuthenticationMessage(Schema):
    """The client's first message. A token in the URL would end up in proxies' logs."""

    token: str


@public_router.websocket("/events")
async def stream_events(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    try:
        token = await _receive_token(websocket)
        login = await run_in_threadpool(authenticate_token, context, token)
        with count_stream(login.user.id):
            async with (
                context.events.subscribe_to_events(login.user.id) as events,
                anyio.create_task_group() as task_group,
            ):
                await websocket.send_json({"type": "ready"})
                task_group.start_soon(_forward_events, websocket, context, token, events)
                await _wait_for_disconnect(websocket)
                task_group.cancel_scope.cancel()
    except* (UnauthenticatedError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* (RedisError, SQLAlchemyError, TooManyStreamsError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def _receive_token(websocket: WebSocket) -> str:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return _AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def _forward_events(
    websocket: WebSocket, context: Context, token: str, events: AsyncIterator[str]
) -> None:
    async for event in events:
        # The session may have ended since the last event.
        await run_in_threadpool(authenticate_token, context, token)
        await websocket.send_text(event)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass

"""The WebSocket for change events. The token is sent in the first message to keep it out of access logs."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from coincide.auth.sessions import Principal, authenticate_token
from coincide.context import AppContext, Context
from coincide.errors import UnauthorizedError
from coincide.realtime.dispatcher import EventDispatcher
from coincide.realtime.subscriber import Subscriber

AUTH_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
AUTH_TIMEOUT_CLOSE_CODE = 4408


class AuthMessage(BaseModel):
    token: str


@asynccontextmanager
async def run_event_dispatcher(app: FastAPI) -> AsyncIterator[None]:
    dispatcher = app.state.event_dispatcher = EventDispatcher(app.state.context)
    async with asyncio.TaskGroup() as tasks:
        subscription_task = tasks.create_task(dispatcher.maintain_subscription())
        await dispatcher.has_started.wait()
        yield
        subscription_task.cancel()


router = APIRouter(tags=["realtime"], lifespan=run_event_dispatcher)


@router.websocket("/ws")
async def stream_changes(websocket: WebSocket, context: Context) -> None:
    dispatcher: EventDispatcher = websocket.app.state.event_dispatcher
    await websocket.accept()
    try:
        principal = await authenticate_websocket(websocket, context)
    except WebSocketDisconnect:
        return
    except WebSocketException as error:
        # Starlette's own handler raises if the client has already disconnected.
        with suppress(WebSocketDisconnect):
            await websocket.close(error.code, error.reason)
        return
    with dispatcher.register_subscriber(principal) as subscriber:
        await dispatcher.synchronize_subscribers([subscriber])
        async with asyncio.TaskGroup() as tasks:
            sender_task = tasks.create_task(send_messages(websocket, subscriber))
            await wait_for_disconnect(websocket)
            sender_task.cancel()


async def authenticate_websocket(websocket: WebSocket, context: AppContext) -> Principal:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTH_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        token = AuthMessage.model_validate_json(message.get("text") or "").token
        return await run_in_threadpool(load_principal, context, token)
    except TimeoutError as error:
        raise WebSocketException(
            AUTH_TIMEOUT_CLOSE_CODE, f"No token within {AUTH_TIMEOUT_SECONDS} s"
        ) from error
    except (ValidationError, UnauthorizedError) as error:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, "The first message has no valid token") from error
    except SQLAlchemyError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable") from error


def load_principal(context: AppContext, token: str) -> Principal:
    with context.autocommit_engine.connect() as connection:
        return authenticate_token(connection, settings=context.settings, token=token)


async def send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while message := await subscriber.get_next_message():
            await websocket.send_json(message)
        await websocket.close(UNAUTHORIZED_CLOSE_CODE, "The auth session was revoked")


async def wait_for_disconnect(websocket: WebSocket) -> None:
    """Discard the client's messages until either side closes the socket."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass

"""Routes for the browser preview and the end-to-end tests: test logins and recorded messages."""

from ipaddress import ip_address
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from sqlalchemy import select

from coincide.auth.sessions import create_session_token
from coincide.context import Context
from coincide.errors import NotFoundError
from coincide.friends.service import create_friendship
from coincide.schemas import RequestSchema, Schema
from coincide.users.locks import lock_users
from coincide.users.models import User
from dev.fake_email_sender import FakeEmailSender
from dev.fake_push_sender import FakePushSender
from dev.message_log import Message, MessageLog

MAX_LISTED_ACCOUNTS = 30


class DevAccount(Schema):
    id: UUID
    email: str
    display_name: str


class DevAccountCreate(RequestSchema):
    email: str
    display_name: str
    home_city_id: str | None = None


class DevSession(Schema):
    token: str
    user_id: UUID


async def require_loopback_client(request: Request) -> None:
    """Hide these routes from the network while the dev API is open to a phone."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError("not_found", "/dev routes are served to loopback clients only")


def create_dev_router(message_log: MessageLog) -> APIRouter:
    router = APIRouter(
        prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False
    )

    @router.get("/emails")
    def list_emails(to: str) -> list[Message]:
        return FakeEmailSender(message_log).list_emails(to.lower())

    @router.get("/pushes")
    def list_pushes(user_id: Annotated[UUID, Query(alias="userId")]) -> list[Message]:
        return FakePushSender(message_log).list_pushes(user_id)

    @router.get("/accounts")
    def list_accounts(context: Context) -> list[DevAccount]:
        statement = select(User).order_by(User.created_at, User.display_name).limit(MAX_LISTED_ACCOUNTS)
        with context.open_read_session() as session:
            return [DevAccount.model_validate(user) for user in session.scalars(statement)]

    @router.post("/accounts")
    def create_account(context: Context, body: DevAccountCreate) -> DevAccount:
        with context.begin_transaction() as session:
            user = User(**body.model_dump())
            session.add(user)
        return DevAccount.model_validate(user)

    @router.post("/accounts/{user_id}/friends/{friend_id}")
    def add_friend(context: Context, user_id: UUID, friend_id: UUID) -> None:
        """Create a friendship without an invite, whose look-ups are rate limited."""
        with context.begin_transaction() as session:
            lock_users(session, user_id, friend_id)
            create_friendship(session, user_id=user_id, friend_id=friend_id)

    @router.post("/accounts/{user_id}/sessions")
    def create_session(context: Context, user_id: UUID) -> DevSession:
        with context.begin_transaction() as session:
            token = create_session_token(session, settings=context.settings, user_id=user_id)
        return DevSession(token=token, user_id=user_id)

    return router

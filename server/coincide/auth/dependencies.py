from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Connection

from coincide.auth.sessions import Principal, authenticate_token
from coincide.config import Settings
from coincide.context import Context
from coincide.errors import UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_credentials(
    connection: Connection, *, settings: Settings, credentials: HTTPAuthorizationCredentials | None
) -> Principal:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return authenticate_token(connection, settings=settings, token=credentials.credentials)


def authenticate_request(context: Context, credentials: BearerCredentials) -> Principal:
    with context.autocommit_engine.connect() as connection:
        return authenticate_credentials(connection, settings=context.settings, credentials=credentials)


Caller = Annotated[Principal, Depends(authenticate_request)]

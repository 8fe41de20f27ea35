from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from coincide.auth.sessions import Principal, authenticate_token
from coincide.config import Settings
from coincide.context import Context
from coincide.errors import UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_credentials(
    session: Session, *, settings: Settings, credentials: HTTPAuthorizationCredentials | None
) -> Principal:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return authenticate_token(session, settings=settings, token=credentials.credentials)


def authenticate_request(context: Context, credentials: BearerCredentials) -> Principal:
    with context.open_read_session() as session:
        return authenticate_credentials(session, settings=context.settings, credentials=credentials)


Caller = Annotated[Principal, Depends(authenticate_request)]

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from coincide.auth.sessions import Principal, authenticate_token
from coincide.context import Context
from coincide.errors import UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_request(context: Context, credentials: BearerCredentials) -> Principal:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    with context.open_read_session() as session:
        return authenticate_token(session, settings=context.settings, token=credentials.credentials)


Caller = Annotated[Principal, Depends(authenticate_request)]

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from coincide.auth.models import AuthSession
from coincide.auth.sessions import IDLE_TIMEOUT
from coincide.errors import UnauthorizedError
from coincide.notifications.models import Device
from coincide.notifications.schemas import DeviceRegistration


def register_device(session: Session, *, auth_session_id: UUID, registration: DeviceRegistration) -> None:
    """Replace the auth session's push token, and take the token from any other auth session."""
    if session.get(AuthSession, auth_session_id, with_for_update=True) is None:
        raise UnauthorizedError("The auth session was revoked during the request")
    session.execute(
        delete(Device).where(Device.auth_session_id == auth_session_id, Device.token != registration.token)
    )
    values = {"auth_session_id": auth_session_id, **registration.model_dump()}
    session.execute(
        insert(Device).values(values).on_conflict_do_update(index_elements=[Device.token], set_=values)
    )


def list_devices(session: Session, *, user_id: UUID) -> list[Device]:
    """List the devices of the user's unexpired auth sessions."""
    statement = (
        select(Device)
        .join(AuthSession)
        .where(AuthSession.user_id == user_id, AuthSession.last_used_at >= func.now() - IDLE_TIMEOUT)
        .order_by(Device.token)
    )
    return list(session.scalars(statement))


def delete_device(session: Session, *, token: str) -> None:
    session.execute(delete(Device).where(Device.token == token))

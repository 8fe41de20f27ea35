"""Background refresh of a city's forecast, shared by all the users who request it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from coincide.advisory_locks import acquire_advisory_lock
from coincide.cities.catalog import get_city
from coincide.outbox.service import enqueue_job
from coincide.realtime.events import emit_change
from coincide.users.locks import lock_user
from coincide.weather.forecast_provider import ForecastProvider
from coincide.weather.models import ForecastRequest
from coincide.weather.snapshots import list_fresh_snapshots, replace_snapshots

REFRESH_FORECAST_TASK = "weather.refresh_forecast"
REQUEST_TTL = timedelta(minutes=30)


def lock_requests(session: Session, *, city_id: str) -> None:
    """Serialize changes to the requests of `city_id` until the transaction ends."""
    acquire_advisory_lock(session, f"forecast_requests:{city_id}")


def request_refresh(session: Session, *, city_id: str, user_id: UUID) -> None:
    """Subscribe `user_id` to the next refresh, and enqueue it unless it is already pending."""
    lock_user(session, user_id)
    lock_requests(session, city_id=city_id)
    if not session.scalar(select(exists().where(ForecastRequest.city_id == city_id))):
        enqueue_job(session, task_name=REFRESH_FORECAST_TASK, payload={"city_id": city_id})
    session.execute(
        insert(ForecastRequest)
        .values(city_id=city_id, user_id=user_id)
        .on_conflict_do_update(index_elements=["city_id", "user_id"], set_={"requested_at": func.now()})
    )


def has_recent_request(session: Session, *, city_id: str) -> bool:
    is_recent = ForecastRequest.requested_at > func.now() - REQUEST_TTL
    return bool(session.scalar(select(exists().where(ForecastRequest.city_id == city_id, is_recent))))


def pop_requester_ids(session: Session, *, city_id: str) -> list[UUID]:
    lock_requests(session, city_id=city_id)
    statement = delete(ForecastRequest).where(ForecastRequest.city_id == city_id)
    return list(session.scalars(statement.returning(ForecastRequest.user_id)))


def refresh_forecast(session: Session, *, city_id: str, provider: ForecastProvider | None) -> None:
    """Raise if `provider` fails. The outbox then retries until every request is older than REQUEST_TTL."""
    if provider is None or not has_recent_request(session, city_id=city_id):
        pop_requester_ids(session, city_id=city_id)
        return
    if not list_fresh_snapshots(session, city_id=city_id):
        # The lock is taken only after this call, so a slow provider never blocks an API request.
        forecasts = provider.fetch_forecast(get_city(city_id))
        if not forecasts:
            raise ValueError(f"The forecast provider returned no days for city_id={city_id!r}")
        replace_snapshots(session, city_id=city_id, forecasts=forecasts)
    emit_change(session, resource="weather", user_ids=pop_requester_ids(session, city_id=city_id))

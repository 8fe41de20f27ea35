from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from coincide.context import AppContext
from coincide.outbox.models import JobPayload
from coincide.outbox.runner import JobHandler, PeriodicTask
from coincide.weather.models import WeatherSnapshot
from coincide.weather.refresh import REFRESH_FORECAST_TASK, refresh_forecast
from coincide.weather.snapshots import IS_FRESH


def handle_refresh_job(context: AppContext, session: Session, payload: JobPayload) -> None:
    refresh_forecast(session, city_id=payload["city_id"], provider=context.adapters.forecast_provider)


def delete_expired_snapshots(context: AppContext) -> None:
    with context.begin_transaction() as session:
        session.execute(delete(WeatherSnapshot).where(~IS_FRESH))


JOB_HANDLERS: dict[str, JobHandler] = {REFRESH_FORECAST_TASK: handle_refresh_job}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {delete_expired_snapshots: timedelta(hours=1)}

from typing import Annotated

from fastapi import APIRouter, Query

from coincide.auth.dependencies import Caller
from coincide.cities.catalog import get_city
from coincide.context import Context
from coincide.errors import InvalidInputError
from coincide.schemas import MAX_DATE, LocalDate
from coincide.weather import service
from coincide.weather.schemas import Weather

router = APIRouter(tags=["weather"])


@router.get("/weather")
def get_weather(
    context: Context,
    caller: Caller,
    city_id: Annotated[str, Query(alias="cityId")],
    arrival_date: Annotated[LocalDate, Query(alias="date")],
    end_date: Annotated[LocalDate, Query(alias="endDate")] = MAX_DATE,
) -> Weather:
    """Return cached values at once. A "weather" change event follows when a missing forecast arrives."""
    if end_date < arrival_date:
        raise InvalidInputError("end_before_start", f"endDate={end_date} precedes date={arrival_date}")
    with context.begin_transaction() as session:
        return service.get_weather(
            session,
            user_id=caller.user_id,
            city=get_city(city_id),
            arrival_date=arrival_date,
            end_date=end_date,
            can_refresh=context.adapters.forecast_provider is not None,
        )

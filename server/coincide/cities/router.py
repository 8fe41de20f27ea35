from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query

from coincide.auth.dependencies import authenticate_request
from coincide.cities import search
from coincide.cities.index import load_terms
from coincide.cities.location_matching import match_location
from coincide.cities.schemas import MAX_QUERY_LENGTH, City, LocationBatch


@asynccontextmanager
async def preload_index(app: FastAPI) -> AsyncIterator[None]:
    load_terms()
    yield


router = APIRouter(tags=["cities"], lifespan=preload_index)


@router.get("/cities")
def search_cities(query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]) -> list[City]:
    """List up to 20 cities by name or airport code. Public, because sign-up asks for a home city."""
    return list(search.search_cities(query))


@router.post("/cities/match", dependencies=[Depends(authenticate_request)])
def match_locations(body: LocationBatch) -> list[City | None]:
    """Return the city of each calendar event location, in order, or null where it is uncertain."""
    return [match_location(location) for location in body.locations]

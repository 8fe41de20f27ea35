from typing import Annotated

from fastapi import APIRouter, Query

from coincide.auth.dependencies import Caller
from coincide.context import Context
from coincide.overlaps import queries
from coincide.overlaps.schemas import Overlap
from coincide.schemas import LocalDate

router = APIRouter(tags=["overlaps"])


@router.get("/overlaps")
def list_overlaps(
    context: Context, caller: Caller, from_date: Annotated[LocalDate | None, Query(alias="from")] = None
) -> list[Overlap]:
    """List the overlaps that end on or after `from`, which defaults to today at each destination."""
    with context.open_read_session() as session:
        if from_date is None:
            return queries.list_upcoming_overlaps(session, viewer_id=caller.user_id)
        return queries.list_overlaps(session, viewer_id=caller.user_id, min_date=from_date)

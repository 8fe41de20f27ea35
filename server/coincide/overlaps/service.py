"""Synchronizes the `overlaps` table with the live matches. The difference determines who is notified."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, delete, literal, select
from sqlalchemy.orm import Session

from coincide.overlaps.matches import (
    IS_RECORD_OF_MATCH,
    IS_RECORD_UP_TO_DATE,
    MATCHES,
    get_earliest_local_date,
    is_past,
)
from coincide.overlaps.models import OverlapRecord
from coincide.users.locks import lock_users
from coincide.users.models import User
from coincide.users.overlap_jobs import enqueue_overlap_recomputation

RECOMPUTE_TASK = "overlaps.recompute"

_MATCHES_WITH_RECORDS = select(
    MATCHES, OverlapRecord.id.label("record_id"), IS_RECORD_UP_TO_DATE.is_(True).label("is_recorded")
).outerjoin(OverlapRecord, IS_RECORD_OF_MATCH)


@dataclass(frozen=True, kw_only=True)
class Match:
    recipient_id: UUID
    own_trip_id: UUID | None
    friend_id: UUID
    friend_trip_id: UUID
    city_id: str
    from_date: date
    to_date: date
    record_id: UUID | None
    # False if there is no record, or if the record has another city or other dates.
    is_recorded: bool

    @property
    def is_visit(self) -> bool:
        return self.own_trip_id is None


def get_unnotified_recipient_ids(session: Session, *, user_id: UUID) -> set[UUID]:
    """Return the recipients of the unrecorded matches in which the user is the recipient or the friend."""
    return {
        match.recipient_id
        for column in (MATCHES.c.recipient_id, MATCHES.c.friend_id)
        for match in list_upcoming_matches(session, column == user_id)
        if not match.is_recorded
    }


def record_new_matches(session: Session, *, recipient_id: UUID) -> dict[UUID, Match]:
    """Record the recipient's new and changed matches, and return those to notify of, by record id.

    A visit needs no notification if an overlap with the same trip is pushed to the recipient.
    """
    matches = lock_matches(session, recipient_id=recipient_id)
    new_matches = {uuid4(): match for match in matches if not match.is_recorded}
    delete_records(session, [match.record_id for match in new_matches.values() if match.record_id])
    session.add_all(build_record(record_id, match) for record_id, match in new_matches.items())
    session.flush()

    are_overlaps_pushed = session.scalar(select(User.notify_overlaps).filter_by(id=recipient_id))
    pushed_trip_ids = {
        match.friend_trip_id for match in matches if are_overlaps_pushed and not match.is_visit
    }
    return {
        record_id: match
        for record_id, match in new_matches.items()
        if not (match.is_visit and match.friend_trip_id in pushed_trip_ids)
    }


def lock_matches(session: Session, *, recipient_id: UUID) -> list[Match]:
    """Lock the recipient and each friend with an unrecorded match, and return the matches between them.

    The locks exclude other workers and every write that could change those matches. A match with any
    other friend that appears meanwhile is left to the job of the write that caused it.
    """
    condition = MATCHES.c.recipient_id == recipient_id
    friend_ids = {
        match.friend_id for match in list_upcoming_matches(session, condition) if not match.is_recorded
    }
    if not friend_ids:
        return []
    lock_users(session, recipient_id, *friend_ids)
    return [match for match in list_upcoming_matches(session, condition) if match.friend_id in friend_ids]


def list_upcoming_matches(session: Session, condition: ColumnElement[bool]) -> list[Match]:
    rows = session.execute(
        _MATCHES_WITH_RECORDS.where(condition, MATCHES.c.to_date >= get_earliest_local_date())
    )
    return [Match(**row._asdict()) for row in rows if not is_past(row.to_date, city_id=row.city_id)]


def build_record(record_id: UUID, match: Match) -> OverlapRecord:
    return OverlapRecord(
        id=record_id,
        recipient_id=match.recipient_id,
        own_trip_id=match.own_trip_id,
        friend_trip_id=match.friend_trip_id,
        city_id=match.city_id,
        from_date=match.from_date,
        to_date=match.to_date,
    )


def discard_unsent_records(session: Session, *, recipient_id: UUID, record_ids: Collection[UUID]) -> None:
    """Delete the records of matches that were hidden before their push, so that re-sharing notifies."""
    lock_users(session, recipient_id)
    delete_records(session, record_ids)
    # If a trip was re-shared meanwhile, its job found the record and notified nobody.
    enqueue_overlap_recomputation(session, user_id=recipient_id)


def delete_records(session: Session, record_ids: Collection[UUID]) -> None:
    """Delete the records and their notifications. The caller holds the row lock of each recipient."""
    # One array parameter, because a statement may have at most 65,535 parameters.
    id_array = literal(list(record_ids), ARRAY(Uuid))
    session.execute(delete(OverlapRecord).where(OverlapRecord.id == any_(id_array)))

"""Fill an empty development database with the sample group."""

from datetime import date, timedelta
from itertools import combinations
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from coincide.circles.models import Circle, CircleMember
from coincide.cities.catalog import get_city, get_local_date
from coincide.cities.search import search_cities
from coincide.context import AppContext
from coincide.friends.models import Friendship
from coincide.friends.requests import send_friend_request
from coincide.trips.models import Trip
from coincide.trips.service import enqueue_overlap_job
from coincide.users.models import User
from dev import seed_data
from dev.seed_data import SeedTrip
from dev.seed_documents import insert_documents


def seed_database(context: AppContext) -> None:
    with context.begin_transaction() as session:
        if session.scalar(select(exists(User))):
            return
        users = insert_users(session)
        main_user = users[seed_data.MAIN_MEMBER]
        # The test-login picker lists the oldest account first.
        main_user.created_at = func.now() - timedelta(days=1)
        insert_friendships(session, users)
        circles = insert_circles(session, users)
        today = get_local_date(get_city("LON"))
        trips = [
            build_trip(trip, users[trip.owner], circles.get(trip.audience), today) for trip in seed_data.TRIPS
        ]
        session.add_all(trips)
        session.flush()
        insert_documents(
            session, context.adapters.file_storage, trip=trips[0], guest_name=main_user.display_name
        )
        send_friend_request(session, sender_id=users[seed_data.REQUEST_SENDER].id, recipient_id=main_user.id)
        enqueue_overlap_job(session, trips[0])


def insert_users(session: Session) -> dict[str, User]:
    users = {}
    for index, (display_name, city_id) in enumerate(seed_data.HOME_CITY_IDS.items()):
        first_name = display_name.split()[0]
        users[first_name] = User(
            # The app derives a friend's colour from the id, and consecutive ids get different colours.
            id=UUID(int=index, version=4),
            email=f"{first_name.lower()}@example.com",
            # Ofcom reserves 07700 900xxx for fiction.
            phone_number=f"+4477009001{index:02}",
            display_name=display_name,
            home_city_id=city_id,
        )
    session.add_all(users.values())
    session.flush()
    return users


def insert_friendships(session: Session, users: dict[str, User]) -> None:
    pairs = set(seed_data.OTHER_FRIENDSHIPS)
    for members in seed_data.CIRCLES.values():
        pairs.update(combinations([seed_data.MAIN_MEMBER, *members], 2))
    directed_pairs = pairs | {(second, first) for first, second in pairs}
    session.add_all(
        Friendship(user_id=users[first].id, friend_id=users[second].id) for first, second in directed_pairs
    )


def insert_circles(session: Session, users: dict[str, User]) -> dict[str, Circle]:
    circles = {
        name: Circle(owner_id=users[seed_data.MAIN_MEMBER].id, name=name) for name in seed_data.CIRCLES
    }
    session.add_all(circles.values())
    session.flush()
    for name, members in seed_data.CIRCLES.items():
        session.add_all(
            CircleMember(circle_id=circles[name].id, user_id=users[member].id) for member in members
        )
    return circles


def build_trip(seed_trip: SeedTrip, owner: User, circle: Circle | None, today: date) -> Trip:
    start_date = today + timedelta(days=seed_trip.start_offset)
    return Trip(
        id=uuid4(),
        owner_id=owner.id,
        title=seed_trip.title,
        city_id=search_cities(seed_trip.city_query)[0].id,
        start_date=start_date,
        end_date=start_date + timedelta(days=seed_trip.day_count - 1),
        notes=seed_trip.notes,
        visibility="circle" if circle else seed_trip.audience,
        circle_id=circle.id if circle else None,
    )

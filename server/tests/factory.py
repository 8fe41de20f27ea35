"""Inserts test rows directly, without events or outbox jobs."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from coincide.auth.sessions import create_session_token
from coincide.circles.models import Circle, CircleMember
from coincide.database import Base
from coincide.friends.models import Friendship
from coincide.trips.models import Trip
from coincide.users.models import User


def get_future_date(day_offset):
    return datetime.now(UTC).date() + timedelta(days=day_offset)


def build_trip_body(**overrides):
    """Return a valid JSON body for POST /trips."""
    return {
        "id": str(uuid4()),
        "title": "Spring in Paris",
        "cityId": "PAR",
        "startDate": str(get_future_date(30)),
        "endDate": str(get_future_date(34)),
        "visibility": "everyone",
        **overrides,
    }


class Factory:
    def __init__(self, context):
        self.context = context

    def insert_rows(self, *rows):
        with self.context.begin_transaction() as session:
            session.add_all(rows)

    def delete_all_rows(self):
        with self.context.begin_transaction() as session:
            for table in reversed(Base.metadata.sorted_tables):
                if table.name != "cities":
                    session.execute(table.delete())

    def create_user(self, **overrides):
        user = User(**{"email": f"{uuid4().hex}@example.com", "display_name": "Ana Duarte", **overrides})
        self.insert_rows(user)
        return user

    def create_friendship(self, user, friend):
        self.insert_rows(
            Friendship(user_id=user.id, friend_id=friend.id), Friendship(user_id=friend.id, friend_id=user.id)
        )

    def create_friends(self):
        user = self.create_user(display_name="Ana Duarte")
        friend = self.create_user(display_name="Ben Okafor")
        self.create_friendship(user, friend)
        return user, friend

    def create_circle(self, *, owner, members, name="Uni"):
        circle = Circle(owner_id=owner.id, name=name)
        self.insert_rows(circle)
        self.insert_rows(*(CircleMember(circle_id=circle.id, user_id=member.id) for member in members))
        return circle

    def create_trip(self, *, owner, circle=None, **overrides):
        defaults = {
            "id": uuid4(),
            "title": "Spring in Paris",
            "city_id": "PAR",
            "start_date": get_future_date(30),
            "end_date": get_future_date(34),
            "visibility": "circle" if circle else "everyone",
            "circle_id": circle.id if circle else None,
        }
        trip = Trip(owner_id=owner.id, **defaults | overrides)
        self.insert_rows(trip)
        return trip

    def create_token(self, user):
        with self.context.begin_transaction() as session:
            return create_session_token(session, settings=self.context.settings, user_id=user.id)

    def create_auth_headers(self, user):
        return {"Authorization": f"Bearer {self.create_token(user)}"}

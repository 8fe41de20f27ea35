from coincide.schemas import Schema


class CalendarFeed(Schema):
    """`url` is null while the subscription is off."""

    url: str | None

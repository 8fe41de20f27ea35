from datetime import date, timedelta

import pytest
import vobject


@pytest.fixture
def owner(factory):
    return factory.create_user()


@pytest.fixture
def headers(factory, owner):
    return factory.create_auth_headers(owner)


@pytest.fixture
def feed_url(client, headers):
    return client.post("/me/calendar-feed", headers=headers).json()["url"]


def read_events(client, feed_url):
    return vobject.readOne(client.get(feed_url).text, validate=True).contents.get("vevent", [])


def test_feed_is_disabled_until_requested(client, headers):
    assert client.get("/me/calendar-feed", headers=headers).json() == {"url": None}


def test_repeated_creation_keeps_url(client, headers, feed_url):
    client.post("/me/calendar-feed", headers=headers)

    assert client.get("/me/calendar-feed", headers=headers).json() == {"url": feed_url}


def test_feed_is_served_without_sign_in(client, feed_url):
    assert client.get(feed_url).headers["Content-Type"] == "text/calendar; charset=utf-8"


@pytest.mark.parametrize(
    ("start_date", "end_date"),
    [(date(2030, 6, 3), date(2030, 6, 6)), (date(2030, 12, 31), date(2030, 12, 31))],
)
def test_trip_is_all_day_event_from_first_to_last_day(client, factory, owner, feed_url, start_date, end_date):
    factory.create_trip(owner=owner, start_date=start_date, end_date=end_date)

    [event] = read_events(client, feed_url)

    assert (event.dtstart.value, event.dtend.value - timedelta(days=1)) == (start_date, end_date)


@pytest.mark.parametrize(
    "title",
    [
        "Paris, Lyon; Nice",
        "Paris \\ Lyon \\, \\; \\",
        "Paris\\nice",
        "Paris\\Nice",
        "Paris\nEND:VEVENT\nBEGIN:VEVENT",
        "🇫🇷 Paris 👩‍👩‍👧" * 6,
        'Paris: "50%2C"',
    ],
)
def test_title_is_unchanged_by_round_trip(client, factory, owner, feed_url, title):
    factory.create_trip(owner=owner, title=title)

    assert [event.summary.value for event in read_events(client, feed_url)] == [title]


def test_feed_holds_only_own_trips(client, factory, owner, feed_url):
    friend = factory.create_user()
    factory.create_friendship(owner, friend)
    factory.create_trip(owner=friend)
    own_trip = factory.create_trip(owner=owner, visibility="private")

    assert [event.uid.value for event in read_events(client, feed_url)] == [str(own_trip.id)]


def test_event_has_no_notes_or_attachments(client, factory, owner, feed_url):
    factory.create_trip(owner=owner, notes="Door code 4711")

    [event] = read_events(client, feed_url)

    assert set(event.contents) == {"uid", "dtstamp", "summary", "location", "dtstart", "dtend", "transp"}


def test_revoked_url_is_not_found_even_after_new_subscription(client, headers, feed_url):
    client.delete("/me/calendar-feed", headers=headers)
    client.post("/me/calendar-feed", headers=headers)

    assert client.get(feed_url).status_code == 404


@pytest.mark.parametrize("token", ["unknown", "None", "%00"])
@pytest.mark.usefixtures("owner")
def test_unknown_token_is_not_found(client, token):
    assert client.get(f"/calendar/{token}.ics").status_code == 404

from dataclasses import replace

import pytest

from coincide.cities.catalog import get_city
from coincide.discovery.queries import compute_distance_km
from tests.api_user import build_dates, create_api_friends


@pytest.fixture
def list_nearby_trips(client, factory):
    """Return a function that saves a friend's trip and lists what is near Amsterdam on days 30 to 34."""
    ana, ben = create_api_friends(client, factory)
    trip_id = ana.create_trip(cityId="AMS", **build_dates(30, 34))

    def save_and_list(**friend_trip_fields):
        ben.create_trip(**friend_trip_fields)
        return ana.get_json(f"/trips/{trip_id}/nearby")

    return save_and_list


@pytest.mark.parametrize(
    ("start_offset", "end_offset", "expected"),
    [
        (20, 27, []),
        (20, 28, [("leaves_before", 2)]),
        (20, 29, [("leaves_before", 1)]),
        (20, 30, []),
        (35, 40, [("arrives_after", 1)]),
        (36, 40, [("arrives_after", 2)]),
        (37, 40, []),
    ],
)
def test_same_city_is_nearby_within_two_days(list_nearby_trips, start_offset, end_offset, expected):
    nearby_trips = list_nearby_trips(cityId="AMS", **build_dates(start_offset, end_offset))

    assert [(nearby["kind"], nearby["dayGap"]) for nearby in nearby_trips] == expected


def test_city_within_100_km_is_nearby_on_shared_dates(list_nearby_trips):
    [nearby] = list_nearby_trips(cityId="RTM", **build_dates(34, 40))

    assert (nearby["kind"], nearby["dayGap"]) == ("nearby_city", 0)
    assert 40 <= nearby["distanceKm"] <= 65


@pytest.mark.parametrize(
    "fields",
    [{"cityId": "RTM", **build_dates(35, 40)}, {"cityId": "PAR"}, {"cityId": "RTM", "visibility": "private"}],
    ids=["no_shared_date", "beyond_100_km", "private"],
)
def test_trip_to_other_city_is_not_nearby(list_nearby_trips, fields):
    assert list_nearby_trips(**fields) == []


def test_nearby_trips_of_friend_trip_are_not_found(client, factory):
    ana, ben = create_api_friends(client, factory)

    assert client.get(f"/trips/{ben.create_trip()}/nearby", headers=ana.headers).status_code == 404


def test_distance_crosses_antimeridian():
    west, east = (replace(get_city("AKL"), lat=0, lng=lng) for lng in (179.5, -179.5))

    assert compute_distance_km(west, east) == pytest.approx(111.2, abs=0.1)

from datetime import timedelta

import pytest

from coincide.cities.catalog import get_city, get_local_date
from tests.api_user import build_dates, create_api_friends
from tests.factory import get_future_date


def test_overlap_names_both_trips_and_shared_dates(client, factory):
    ana, ben = create_api_friends(client, factory)
    own_trip_id = ana.create_trip(**build_dates(30, 34))
    friend_trip_id = ben.create_trip(**build_dates(33, 40))

    assert ana.get_json("/overlaps") == [
        {
            "tripId": own_trip_id,
            "friendTrip": ana.get_json(f"/trips/{friend_trip_id}"),
            "cityId": "PAR",
            "fromDate": str(get_future_date(33)),
            "toDate": str(get_future_date(34)),
        }
    ]


@pytest.mark.parametrize(
    ("start_offset", "end_offset", "expected_count"), [(20, 29, 0), (20, 30, 1), (34, 40, 1), (35, 40, 0)]
)
def test_overlap_includes_first_and_last_day(client, factory, start_offset, end_offset, expected_count):
    ana, ben = create_api_friends(client, factory)
    ana.create_trip(**build_dates(30, 34))
    ben.create_trip(**build_dates(start_offset, end_offset))

    assert len(ana.get_json("/overlaps")) == expected_count


def test_trips_to_different_cities_do_not_overlap(client, factory):
    ana, ben = create_api_friends(client, factory)
    ana.create_trip(cityId="PAR")
    ben.create_trip(cityId="LIS")

    assert ana.get_json("/overlaps") == []


def test_own_trips_do_not_overlap_each_other(client, factory):
    ana, _ben = create_api_friends(client, factory)
    ana.create_trip()
    ana.create_trip()

    assert ana.get_json("/overlaps") == []


def test_private_trip_overlaps_for_its_owner_only(client, factory):
    ana, ben = create_api_friends(client, factory)
    ana.create_trip(visibility="private")
    ben.create_trip()

    assert (len(ana.get_json("/overlaps")), len(ben.get_json("/overlaps"))) == (1, 0)


def test_overlaps_are_ordered_by_from_date(client, factory):
    ana, ben = create_api_friends(client, factory)
    ben.create_trip(**build_dates(10, 60))
    later_id = ana.create_trip(**build_dates(50, 51))
    earlier_id = ana.create_trip(**build_dates(20, 21))

    assert [overlap["tripId"] for overlap in ana.get_json("/overlaps")] == [earlier_id, later_id]


@pytest.mark.parametrize("city_id", ["AKL", "NYC"])
@pytest.mark.parametrize(("days_ago", "expected_count"), [(0, 1), (1, 0)])
def test_overlap_is_listed_until_its_last_day_at_destination(
    client, factory, city_id, days_ago, expected_count
):
    ana, ben = create_api_friends(client, factory)
    day = str(get_local_date(get_city(city_id)) - timedelta(days=days_ago))
    ana.create_trip(cityId=city_id, startDate=day, endDate=day)
    ben.create_trip(cityId=city_id, startDate=day, endDate=day)

    assert len(ana.get_json("/overlaps")) == expected_count


def test_from_parameter_includes_past_overlaps(client, factory):
    ana, ben = create_api_friends(client, factory)
    ana.create_trip(**build_dates(-20, -10))
    ben.create_trip(**build_dates(-20, -10))

    assert len(ana.get_json(f"/overlaps?from={get_future_date(-10)}")) == 1

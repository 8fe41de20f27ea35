import pytest

from tests.api_user import build_dates, create_api_friends


@pytest.fixture
def resident_and_visitor(client, factory):
    resident, visitor = create_api_friends(client, factory)
    resident.send_request("PATCH", "/me", {"homeCityId": "LON"})
    return resident, visitor


def test_friend_trip_to_home_city_is_listed(resident_and_visitor):
    resident, visitor = resident_and_visitor
    trip_id = visitor.create_trip(cityId="LON")

    assert resident.get_json("/visits") == [resident.get_json(f"/trips/{trip_id}")]


@pytest.mark.parametrize(
    "fields",
    [{"cityId": "PAR"}, {"visibility": "private"}, build_dates(-9, -2)],
    ids=["other_city", "private", "past"],
)
def test_trip_is_not_a_visit(resident_and_visitor, fields):
    resident, visitor = resident_and_visitor
    visitor.create_trip(**{"cityId": "LON", **fields})

    assert resident.get_json("/visits") == []


@pytest.mark.parametrize(
    ("own_trips", "expected_count"),
    [
        pytest.param([("PAR", 30, 34)], 0, id="away_throughout"),
        pytest.param([("PAR", 28, 31), ("ROM", 32, 36)], 0, id="consecutive_trips"),
        pytest.param([("PAR", 28, 31), ("ROM", 33, 36)], 1, id="one_day_between_trips"),
        pytest.param([("PAR", 28, 33)], 1, id="home_on_last_day"),
        pytest.param([("LON", 30, 34)], 1, id="trip_to_home_city"),
    ],
)
def test_visit_is_listed_unless_resident_is_away_for_all_of_it(
    resident_and_visitor, own_trips, expected_count
):
    resident, visitor = resident_and_visitor
    visitor.create_trip(cityId="LON", **build_dates(30, 34))
    for city_id, start_offset, end_offset in own_trips:
        resident.create_trip(cityId=city_id, visibility="private", **build_dates(start_offset, end_offset))

    assert len(resident.get_json("/visits")) == expected_count

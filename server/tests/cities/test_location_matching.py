import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from coincide.cities.location_matching import match_location


@pytest.fixture
def post_locations(client, factory):
    headers = factory.create_auth_headers(factory.create_user())
    return lambda locations: client.post("/cities/match", json={"locations": locations}, headers=headers)


def test_results_follow_order_of_locations(post_locations):
    response = post_locations(["Berlin", "Meeting room 4", "Porto, Portugal"])

    assert [city and city["id"] for city in response.json()] == ["BER", None, "OPO"]


def test_unusable_location_does_not_fail_its_batch(post_locations):
    response = post_locations(["\x00", "Berlin, " * 1000, "Berlin"])

    assert [city and city["id"] for city in response.json()] == [None, None, "BER"]


def test_batch_past_limit_is_refused(post_locations):
    response = post_locations(["Berlin"] * 1001)

    assert response.status_code == 422
    assert "1000" in response.json()["detail"]


def test_matching_requires_token(client):
    assert client.post("/cities/match", json={"locations": []}).status_code == 401


@pytest.mark.parametrize(
    ("location", "expected_id"),
    [
        ("Hotel Avenida, 1250-096 Lisboa, Portugal", "LIS"),
        ("1600 Pennsylvania Ave NW, Washington, DC 20500, United States", "WAS"),
        ("Museumstraat 1\n1071 XX Amsterdam\nNetherlands", "AMS"),
        ("Via Roma 1, 20121 Milano MI, Italy", "MIL"),
        ("Marienplatz 8, 80331 München, Bayern, Deutschland", "MUC"),
        ("10 Downing St, London SW1A 2AA, UK", "LON"),
        ("Bennelong Point, Sydney NSW 2000, Australia", "SYD"),
        ("Av. Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200, Brazil", "SAO"),
        ("Newark, NJ", "NYC"),
        ("Heathrow Airport", "LON"),
        ("Terminal 4 (JFK)", "NYC"),
        ("https://meet.example/j/123; Berlin", "BER"),
    ],
)
def test_address_matches_its_city(location, expected_id):
    assert match_location(location).id == expected_id


@pytest.mark.parametrize(
    ("location", "expected_id"),
    [
        ("London Road, Manchester", "MAN"),
        ("Paris, Las Vegas, NV", "LAS"),
        ("Brighton, 12 High St, London", "LON"),
    ],
)
def test_street_or_venue_named_after_city_is_ignored(location, expected_id):
    assert match_location(location).id == expected_id


@pytest.mark.parametrize(("location", "expected_id"), [("Paris, TX", "PRX"), ("London, Ontario", "YXU")])
def test_region_selects_among_namesakes(location, expected_id):
    assert match_location(location).id == expected_id


@pytest.mark.parametrize(
    ("location", "expected_name"),
    [("Sintra, Lisboa, Portugal", "Sintra"), ("Seattle, Washington", "Seattle")],
)
def test_town_takes_precedence_over_its_region(location, expected_name):
    assert match_location(location).name == expected_name


@pytest.mark.parametrize(
    "location", ["Paris, KY", "Forks, Washington, USA", "Calle Real 3, 29788 Frigiliana, Málaga, Spain"]
)
def test_unknown_town_matches_neither_namesake_nor_region(location):
    assert match_location(location) is None


@pytest.mark.parametrize("location", ["Springfield", "San Jose", "Washington", "Mexico"])
def test_ambiguous_name_has_no_match(location):
    assert match_location(location) is None


@pytest.mark.parametrize(
    "location",
    [
        "",
        "Meeting room 4",
        "Conference Room - Tokyo",
        "Microsoft Teams Meeting",
        "https://meet.example/berlin",
        "meet.example/abc-lon-ber",
        "paris@example.com",
        "Hotel Berlin",
        "Home",
        "Mobile",
        "GYM",
    ],
)
def test_text_that_is_not_an_address_has_no_match(location):
    assert match_location(location) is None


@settings(derandomize=True, deadline=None, database=None)
@given(venue=st.text(max_size=100))
def test_any_venue_name_keeps_country_of_address(venue):
    assert match_location(f"{venue}, 1250-096 Lisboa, Portugal").country_code == "PT"

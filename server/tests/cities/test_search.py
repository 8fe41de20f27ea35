import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from coincide.cities.search import MAX_RESULT_COUNT, search_cities


def get_first_id(query):
    return search_cities(query)[0].id


def test_search_needs_no_token(client):
    response = client.get("/cities", params={"query": "lisboa"})

    assert response.json()[0] == {
        "id": "LIS",
        "name": "Lisbon",
        "region": "Lisbon",
        "countryCode": "PT",
        "countryName": "Portugal",
        "lat": pytest.approx(38.72, abs=0.02),
        "lng": pytest.approx(-9.14, abs=0.02),
        "timezone": "Europe/Lisbon",
    }


def test_query_past_length_limit_is_refused(client):
    response = client.get("/cities", params={"query": "a" * 201})

    assert response.status_code == 422
    assert "200" in response.json()["detail"]


@pytest.mark.parametrize("query", ["", "  ", ",", "%", "\x00", "qzqzqz"])
def test_query_without_match_returns_empty_list(client, query):
    assert client.get("/cities", params={"query": query}).json() == []


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("sao paulo", "SAO"),
        ("MALMÖ", "MMA"),
        ("malmo", "MMA"),
        ("lodz", "LCJ"),
        ("tromso", "TOS"),
        ("danang", "DAD"),
    ],
)
def test_case_accents_and_spaces_are_ignored(query, expected_id):
    assert get_first_id(query) == expected_id


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("København", "CPH"),
        ("東京", "TYO"),
        ("서울", "SEL"),
        ("Londres", "LON"),
        ("duesseldorf", "DUS"),
        ("new york", "NYC"),
    ],
)
def test_alternate_name_finds_city(query, expected_id):
    assert get_first_id(query) == expected_id


@pytest.mark.parametrize(("query", "expected_id"), [("st petersburg", "LED"), ("saint louis", "STL")])
def test_abbreviation_equals_full_word(query, expected_id):
    assert get_first_id(query) == expected_id


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [("LHR", "LON"), ("lon", "LON"), ("ber", "BER"), ("san", "SAN"), ("heathrow", "LON")],
)
def test_code_or_airport_name_finds_city(query, expected_id):
    assert get_first_id(query) == expected_id


@pytest.mark.parametrize(("query", "expected_id"), [("bar", "BCN"), ("BAR", "BAR")])
def test_minor_airport_code_ranks_first_only_in_upper_case(query, expected_id):
    assert get_first_id(query) == expected_id


@pytest.mark.parametrize("query", ["brooklyn", "manhattan"])
def test_district_finds_its_city(query):
    assert get_first_id(query) == "NYC"


def test_district_does_not_outrank_better_known_namesake():
    assert get_first_id("venice") == "VCE"


@pytest.mark.parametrize("name", ["Bruges", "Positano", "Sintra"])
def test_destination_without_iata_code_has_geonames_id(name):
    city = search_cities(name.lower())[0]

    assert city.name == name
    assert city.id.removeprefix("G").isdigit()


def test_exact_match_outranks_larger_prefix_match():
    assert [city.name for city in search_cities("tok")[:2]] == ["Tok", "Tokyo"]


def test_namesakes_are_ordered_by_size():
    assert [city.country_code for city in search_cities("london")[:2]] == ["GB", "CA"]


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [("paris, tx", "PRX"), ("Paris France", "PAR"), ("london ont", "YXU"), ("Portland, Maine, USA", "PWM")],
)
def test_region_or_country_selects_among_namesakes(query, expected_id):
    assert get_first_id(query) == expected_id


@pytest.mark.parametrize(("query", "expected_id"), [("iceland", "REK"), ("hawaii", "HNL")])
def test_territory_name_lists_its_cities(query, expected_id):
    assert get_first_id(query) == expected_id


@settings(derandomize=True, deadline=None, database=None)
@given(query=st.text(max_size=200))
def test_any_query_returns_limited_distinct_cities(query):
    cities = search_cities(query)

    assert len(set(cities)) == len(cities) <= MAX_RESULT_COUNT

"""An invented group of friends. People are keyed by first name, and dates are offsets from today."""

from typing import NamedTuple


class SeedTrip(NamedTuple):
    owner: str
    title: str
    city_query: str
    start_offset: int
    day_count: int
    # "everyone", "private" or the name of one of the owner's circles.
    audience: str = "everyone"
    notes: str | None = None


MAIN_MEMBER = "Maya"
REQUEST_SENDER = "Jo"

HOME_CITY_IDS = {
    "Maya Lindqvist": "LON",
    "Ana Duarte": "LIS",
    "Tom Okafor": "LON",
    "Priya Nair": "MAN",
    "Leo Martin": "PAR",
    "Jonas Weber": "BER",
    "Sofia Rossi": "MIL",
    "Kenji Mori": "TYO",
    "Elin Lindqvist": "STO",
    "Noah Bennett": "NYC",
    "Clara Vidal": "BCN",
    "Dara Quinn": "DUB",
    "Ravi Shah": "LON",
    "Jo Becker": "HAM",
    # Not Maya's friend, so that "Find from contacts" has someone to find.
    "Hana Novak": "PRG",
}

# Maya's circles. The members of a circle are also friends with each other.
CIRCLES = {
    "Uni": ["Ana", "Tom", "Priya", "Sofia", "Kenji", "Dara"],
    "Family": ["Elin", "Leo", "Jonas", "Noah"],
    "Climbing": ["Priya", "Tom", "Clara", "Ravi"],
}
OTHER_FRIENDSHIPS = [("Jo", "Ana"), ("Jo", "Jonas"), ("Hana", "Sofia")]

TRIPS = [
    SeedTrip("Maya", "Long weekend in Paris", "Paris", 8, 4, notes="Book the Orangerie. Pastries for Leo."),
    SeedTrip("Maya", "Tiles and pastéis", "Lisbon", 37, 4),
    SeedTrip("Maya", "Elin's surprise party", "Stockholm", 58, 3, "private", "Don't tell Elin."),
    SeedTrip("Maya", "Uni reunion", "Edinburgh", 79, 3, "Uni"),
    SeedTrip("Maya", "Two weeks in Japan", "Tokyo", 140, 14),
    SeedTrip("Maya", "Conference", "Berlin", -34, 4),
    SeedTrip("Maya", "Visiting Noah", "New York", -96, 9),
    SeedTrip("Ana", "Design week", "Paris", 4, 6),
    SeedTrip("Ana", "Uni reunion", "Edinburgh", 79, 4),
    SeedTrip("Ana", "Job interview", "Amsterdam", 20, 2, "private"),
    SeedTrip("Tom", "Eating my way round Rome", "Rome", 13, 7),
    SeedTrip("Tom", "Hut to hut", "Innsbruck", 46, 5),
    SeedTrip("Priya", "Visiting family", "Dublin", -3, 7),
    SeedTrip("Priya", "Bikes and bakeries", "Copenhagen", 16, 6),
    SeedTrip("Leo", "Long weekend", "London", 24, 3),
    SeedTrip("Jonas", "Island hopping", "Athens", 27, 7),
    SeedTrip("Sofia", "Palaces and fog", "Sintra", 38, 3),
    SeedTrip("Kenji", "Client workshop", "Lisbon", 33, 4),
    SeedTrip("Elin", "Safari", "Cape Town", 112, 12),
    SeedTrip("Noah", "Temples and trains", "Tokyo", 146, 10),
    SeedTrip("Clara", "Riad weekend", "Marrakech", 63, 4),
    SeedTrip("Dara", "Gallery crawl", "Berlin", -35, 4),
]

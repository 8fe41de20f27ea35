"""Matching of a calendar event's location to a city. A wrong city is worse than none."""

from collections.abc import Iterator
from functools import cache

from coincide.cities.distance import compute_distance_km
from coincide.cities.index import Term, find_exact_terms
from coincide.cities.location_segments import Segment, split_segments
from coincide.cities.names import create_name_key
from coincide.cities.qualifiers import (
    get_qualifier_keys,
    load_all_qualifier_keys,
    load_country_keys,
    load_region_codes,
    strip_qualifiers,
)
from coincide.cities.schemas import City

MAX_LOCATION_LENGTH = 500
MAX_NAME_WORD_COUNT = 8
MAX_PROVINCE_CAPITAL_DISTANCE_KM = 100
MIN_UNQUALIFIED_PROMINENCE = 150_000
MIN_PROMINENCE_RATIO = 3
# Keys of names that in a calendar more often have their ordinary meaning.
COMMON_WORDS = {"casa", "central", "centro", "cityairport", "mobile", "reading", "sale", "surprise", "van"}
ROOM_WORDS = {"boardroom", "konferenzraum", "raum", "room", "sala", "salle"}


@cache
def load_territory_keys() -> set[str]:
    """Return the keys of the names of countries and of federal states."""
    state_keys = {create_name_key(region) for _, region in load_region_codes()}
    return state_keys.union(*load_country_keys().values())


def is_complete_name(term: Term, segment: Segment) -> bool:
    if term.kind == "major_code":
        return segment.text == term.key.upper()
    if term.kind == "fragment":
        return term.key.endswith("airport")
    return term.kind != "minor_code"


def is_territory_name(term: Term, following_words: list[str]) -> bool:
    """Return True for "Washington, USA" and "Mexico", and False for "Washington, DC" and "Singapore"."""
    if term.key not in load_territory_keys():
        return False
    country_keys = load_country_keys()[term.city.country_code]
    if term.key in country_keys:
        return create_name_key(term.city.name) not in country_keys
    region_keys = get_qualifier_keys(term.city.country_code, term.region) - country_keys
    region_keys -= {term.city.country_code.lower()}
    return term.key not in region_keys and strip_qualifiers(following_words, region_keys) == following_words


def is_qualifier_of(term: Term, words: list[str]) -> bool:
    return not strip_qualifiers(words, get_qualifier_keys(term.city.country_code, term.region))


def is_province_of(term: Term, words: list[str]) -> bool:
    """The tables have no provinces, but most are named after a nearby city, as in "Ronda, Málaga"."""
    return any(
        other.city.country_code == term.city.country_code
        and compute_distance_km(other.city, term.city) <= MAX_PROVINCE_CAPITAL_DISTANCE_KM
        for other in find_city_name_terms(words)
    )


def find_city_name_terms(words: list[str]) -> list[Term]:
    return [term for term in find_exact_terms("".join(words)) if term.kind in ("name", "alternate_name")]


def is_known_toponym(words: list[str]) -> bool:
    return not strip_qualifiers(words, load_all_qualifier_keys()) or bool(find_city_name_terms(words))


def is_supported(term: Term, segment: Segment, following_phrases: list[list[str]]) -> bool:
    """Return whether the rest of the location confirms `term` and none of it names another area."""
    if not following_phrases:
        is_prominent = term.prominence >= MIN_UNQUALIFIED_PROMINENCE and term.key not in COMMON_WORDS
        return is_prominent or segment.has_postal_code
    phrases = following_phrases[1:] if is_province_of(term, following_phrases[0]) else following_phrases
    other_phrases = [words for words in phrases if not is_qualifier_of(term, words)]
    return len(other_phrases) < len(following_phrases) and not any(map(is_known_toponym, other_phrases))


def list_candidates(segment: Segment, following_segments: list[Segment]) -> Iterator[Term]:
    """Yield the terms that fill `segment`, alone or with their qualifiers. "London Road" yields none."""
    for word_count in range(1, min(len(segment.words), MAX_NAME_WORD_COUNT) + 1):
        remaining_words = segment.words[word_count:]
        phrases = [
            words for words in [remaining_words, *(item.words for item in following_segments)] if words
        ]
        for term in find_exact_terms("".join(segment.words[:word_count])):
            if (
                is_complete_name(term, segment)
                and (not remaining_words or is_qualifier_of(term, remaining_words))
                and not is_territory_name(term, phrases[0] if phrases else [])
                and is_supported(term, segment, phrases)
            ):
                yield term


def select_dominant_city(candidates: list[Term]) -> City | None:
    """Return the most prominent city, or None if a namesake is comparably prominent."""
    best = max(candidates, key=lambda term: term.prominence)
    is_ambiguous = any(
        term.city.id != best.city.id and term.prominence * MIN_PROMINENCE_RATIO >= best.prominence
        for term in candidates
    )
    return None if is_ambiguous else best.city


def is_room_name(segments: list[Segment]) -> bool:
    """Offices name meeting rooms after cities, as in "Conference room - Tokyo"."""
    return len(segments) == 2 and segments[0].text.casefold().split()[-1] in ROOM_WORDS


def match_location(location: str) -> City | None:
    """Return None for a text longer than any address, so that one such event does not fail its batch."""
    if len(location) > MAX_LOCATION_LENGTH:
        return None
    segments = split_segments(location)
    if is_room_name(segments):
        return None
    for index, segment in enumerate(segments):
        following_segments = segments[index + 1 :]
        if candidates := list(list_candidates(segment, following_segments)):
            return select_dominant_city(candidates)
        # The last postal code marks the town. If that town is unknown, a later name is only its province.
        if (
            index > 0
            and segment.has_postal_code
            and not any(item.has_postal_code for item in following_segments)
        ):
            return None
    return None

"""Destination search over partially typed text."""

from collections.abc import Iterator
from functools import lru_cache

from coincide.cities.index import Term, TermKind, find_exact_terms, find_prefix_terms, load_terms
from coincide.cities.names import split_words
from coincide.cities.qualifiers import get_qualifier_keys, load_all_qualifier_keys, strip_qualifiers
from coincide.cities.schemas import City

MAX_RESULT_COUNT = 20
MIN_TERRITORY_NAME_LENGTH = 4
# A match that the result row does not display counts for less: "san" should not list São Paulo,
# which is San Paolo in Italian, above Santiago.
PREFIX_WEIGHTS: dict[TermKind, float] = {
    "name": 1,
    "district": 0.5,
    "alternate_name": 0.05,
    "fragment": 0.02,
    "airport_name": 0.02,
    "major_code": 0.02,
    "minor_code": 0.02,
}


def is_exact_match(term: Term, *, is_upper_case: bool) -> bool:
    if term.kind == "fragment":
        return False
    # "bar" is the start of Barcelona, whereas "BAR" is the airport of Qionghai.
    return term.kind != "minor_code" or is_upper_case


def rank_qualified_matches(words: list[str]) -> Iterator[Term]:
    """Yield the terms that match a complete name followed by qualifiers, of which the last may be partial."""
    for name_word_count in range(len(words) - 1, 0, -1):
        terms = find_exact_terms("".join(words[:name_word_count]))
        complete_matches, partial_matches = [], []
        for term in sorted(terms, key=lambda term: (term.kind == "fragment", -term.prominence)):
            qualifier_keys = get_qualifier_keys(term.city.country_code, term.region)
            qualifier_words = words[name_word_count:]
            remainder = "".join(strip_qualifiers(qualifier_words, qualifier_keys))
            if not remainder:
                complete_matches.append(term)
            elif any(key.startswith(remainder) for key in qualifier_keys):
                partial_matches.append(term)
        yield from complete_matches + partial_matches


def rank_territory_matches(query_key: str) -> list[Term]:
    """Return the cities of the country or region that `query_key` names in full."""
    if len(query_key) < MIN_TERRITORY_NAME_LENGTH or query_key not in load_all_qualifier_keys():
        return []
    terms = [
        term
        for term in load_terms()
        if term.kind == "name" and query_key in get_qualifier_keys(term.city.country_code, term.region)
    ]
    return sorted(terms, key=lambda term: -term.prominence)


def rank_matches(words: list[str], *, is_upper_case: bool) -> Iterator[Term]:
    query_key = "".join(words)
    exact_terms = [
        term for term in find_exact_terms(query_key) if is_exact_match(term, is_upper_case=is_upper_case)
    ]
    yield from sorted(exact_terms, key=lambda term: -term.prominence)
    yield from rank_territory_matches(query_key)
    yield from sorted(
        find_prefix_terms(query_key), key=lambda term: -term.prominence * PREFIX_WEIGHTS[term.kind]
    )
    yield from rank_qualified_matches(words)


# One-letter queries match thousands of terms, and every search starts with one.
@lru_cache(maxsize=1024)
def search_cities(query: str) -> tuple[City, ...]:
    """Return exact matches first, then the more prominent cities."""
    words = split_words(query)
    if not words:
        return ()
    cities: dict[str, City] = {}
    for term in rank_matches(words, is_upper_case=query.isupper()):
        cities.setdefault(term.city.id, term.city)
        if len(cities) == MAX_RESULT_COUNT:
            break
    return tuple(cities.values())

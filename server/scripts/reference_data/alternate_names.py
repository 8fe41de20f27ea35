"""Selection of the names that travellers type among the many that the sources list."""

import unicodedata
from collections.abc import Iterable
from functools import cache

from babel.core import get_global, parse_locale
from babel.languages import get_official_languages

from coincide.cities.names import create_name_key
from scripts.reference_data.tables import SourceRow

LANGUAGES = ("en", "de", "fr", "es", "pt", "it")
MAX_NAME_LENGTH = 60
MAX_UNTAGGED_NAME_COUNT = 3
COLLOQUIAL_AND_HISTORIC_FLAGS = {"c", "h"}
ANNOTATION_CHARACTERS = set("0123456789()[],/|?")
# The first word of the Unicode names of each ISO 15924 script's letters.
UNICODE_NAME_PREFIXES = {
    "Arab": "ARABIC",
    "Armn": "ARMENIAN",
    "Beng": "BENGALI",
    "Cyrl": "CYRILLIC",
    "Deva": "DEVANAGARI",
    "Geor": "GEORGIAN",
    "Grek": "GREEK",
    "Hans": "CJK",
    "Hant": "CJK",
    "Hebr": "HEBREW",
    "Jpan": "CJK",
    "Kore": "HANGUL",
    "Thai": "THAI",
}


@cache
def get_local_languages(country_code: str) -> set[str]:
    locales = get_official_languages(country_code, regional=True, de_facto=True)
    return {locale.split("_")[0] for locale in locales}


@cache
def get_local_script_prefixes(country_code: str) -> tuple[str, ...]:
    likely_locales = get_global("likely_subtags")
    languages = get_official_languages(country_code, de_facto=True)
    scripts = {parse_locale(likely_locales.get(language, language))[2] for language in languages}
    return tuple(prefix for script, prefix in UNICODE_NAME_PREFIXES.items() if script in scripts)


def select_tagged_names(location: SourceRow) -> list[str]:
    """Return the current names of an OpenTravelData row in LANGUAGES and in its country's languages."""
    languages = {*LANGUAGES, *get_local_languages(location["country_code"])}
    entries = (entry.split("|") for entry in location["alt_name_section"].split("="))
    return [
        name
        for language, name, flags in (entry for entry in entries if len(entry) == 3)
        if language.split("-")[0] in languages
        and COLLOQUIAL_AND_HISTORIC_FLAGS.isdisjoint(flags)
        and is_plain_name(name)
    ]


def select_local_script_names(town: SourceRow) -> list[str]:
    """The GeoNames dump has no language tags, and most of its Latin names are machine transliterations."""
    prefixes = get_local_script_prefixes(town["country_code"])
    names = filter(is_plain_name, town["alternate_names"].split(","))
    local_names = [name for name in names if unicodedata.name(name[0], "").startswith(prefixes)]
    return local_names[:MAX_UNTAGGED_NAME_COUNT]


def is_plain_name(name: str) -> bool:
    is_code = name.isascii() and name.isupper()
    return 1 < len(name) <= MAX_NAME_LENGTH and not is_code and ANNOTATION_CHARACTERS.isdisjoint(name)


def join_alternate_names(names: Iterable[str], *, primary_name: str) -> str:
    """Return a table cell with one spelling per name key, omitting `primary_name`."""
    names_by_key: dict[str, str] = {}
    for name in names:
        names_by_key.setdefault(create_name_key(name), name.strip())
    names_by_key.pop(create_name_key(primary_name), None)
    return "|".join(names_by_key.values())

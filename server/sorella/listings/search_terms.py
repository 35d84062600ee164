"""Translates a search query into lookups in the inverted index."""

from typing import NamedTuple

from sorella.core import limits
from sorella.listings.schemas import ListingSearchQuery
from sorella.listings.search_index import (
    MIN_PREFIX_LENGTH,
    WORD_TOKEN_LENGTH,
    build_city_token,
    build_filter_token,
    get_price_band,
)
from sorella.listings.tokenizer import split_words, stem_word

# A price range that spans more bands than this is tested row by row instead.
MAX_PRICE_BAND_COUNT = 8


class Lookup(NamedTuple):
    """The rows of `token` whose `words` match the LIKE `pattern`."""

    token: str
    pattern: str = "%"


class Term(NamedTuple):
    """One requirement of a search, which a listing meets through any of `lookups`."""

    lookups: tuple[Lookup, ...]
    # True if every index row holds the filtered value, so that testing it needs no subquery.
    has_column: bool = False


def build_word_term(word: str, *, is_prefix: bool) -> Term:
    stem = stem_word(word)
    stem_lookup = Lookup(stem[:WORD_TOKEN_LENGTH], f"% {stem} %")
    if not is_prefix or len(word) < MIN_PREFIX_LENGTH:
        return Term((stem_lookup,))
    prefix_lookup = Lookup(word[:WORD_TOKEN_LENGTH], f"% {word}%")
    return Term((prefix_lookup,) if stem == word else (prefix_lookup, stem_lookup))


def build_word_terms(text: str) -> list[Term]:
    """Return a term for each distinct word of `text`. The last word may be incomplete."""
    words = split_words(text)
    return [build_word_term(word, is_prefix=word == words[-1]) for word in dict.fromkeys(words)]


def build_column_term(filter_name: str, values: list[str] | range) -> Term:
    lookups = tuple(Lookup(build_filter_token(filter_name, value)) for value in values)
    return Term(lookups, has_column=True)


def has_price_filter(query: ListingSearchQuery) -> bool:
    return query.min_price_minor > 0 or query.max_price_minor < limits.MAX_PRICE_MINOR


def build_filter_terms(query: ListingSearchQuery) -> list[Term]:
    terms = []
    if query.shop_id:
        terms.append(Term((Lookup(build_filter_token("shop", query.shop_id)),)))
    if query.city:
        terms.append(Term((Lookup(build_city_token(query.city)),)))
    if query.category:
        terms.append(build_column_term("category", sorted(set(query.category))))
    if query.condition:
        terms.append(build_column_term("condition", [query.condition]))
    price_bands = range(
        get_price_band(max(query.min_price_minor, limits.MIN_PRICE_MINOR)),
        get_price_band(query.max_price_minor) + 1,
    )
    if 0 < len(price_bands) <= MAX_PRICE_BAND_COUNT:
        terms.append(build_column_term("price", price_bands))
    return terms

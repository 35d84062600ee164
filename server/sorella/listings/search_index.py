"""Writes the inverted index, `search_tokens`.

A word's token is its first four characters, and the row lists the whole words. One index range
therefore answers both an exact word and a prefix, newest first. Title words are also indexed by
their first two and three characters. Filter tokens contain a colon, which no word does.
"""

import hashlib
from collections import defaultdict
from typing import TypedDict

from pydantic_core import to_json
from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from sorella.core import limits
from sorella.listings.models import Category, Condition, Listing, ListingState, SearchToken
from sorella.listings.tokenizer import split_words, stem_word

WORD_TOKEN_LENGTH = 4
MIN_PREFIX_LENGTH = 2
ALL_LISTINGS_TOKEN = "all:"


class IndexRow(TypedDict):
    token: str
    sort_key: int
    words: str
    category: Category
    condition: Condition
    price_minor: int


def build_filter_token(filter_name: str, value: str | int) -> str:
    return f"{filter_name}:{value}"


def build_city_token(city: str) -> str:
    return build_filter_token("city", "".join(split_words(city))[: limits.MAX_CITY_LENGTH])


def get_price_band(price_minor: int) -> int:
    """Return the band of `price_minor`. Each band's prices are twice those of the one before."""
    return price_minor.bit_length()


def list_word_forms(text: str) -> set[str]:
    """Return the words of `text` and their stems. "T-shirt" also gives "tshirt"."""
    words = {*split_words(text), *split_words(text.replace("-", ""))}
    return words | {stem_word(word) for word in words}


def group_words_by_token(listing: Listing) -> dict[str, set[str]]:
    title_words = list_word_forms(listing.title)
    other_text = f"{listing.category} {listing.size or ''} {listing.description}"
    words_by_token = defaultdict(set)
    for word in title_words | list_word_forms(other_text):
        words_by_token[word[:WORD_TOKEN_LENGTH]].add(word)
    for word in title_words:
        for length in range(MIN_PREFIX_LENGTH, WORD_TOKEN_LENGTH):
            words_by_token[word[:length]].add(word)
    return words_by_token


def build_index_rows(listing: Listing) -> list[IndexRow]:
    """Return the `search_tokens` rows of `listing`, which need not belong to a session."""
    if listing.state != ListingState.ACTIVE:
        return []
    filter_tokens = [
        ALL_LISTINGS_TOKEN,
        build_city_token(listing.city),
        build_filter_token("category", listing.category),
        build_filter_token("condition", listing.condition),
        build_filter_token("price", get_price_band(listing.price_minor)),
        build_filter_token("shop", listing.shop_id),
    ]
    word_lists = dict.fromkeys(filter_tokens, "") | {
        token: f" {' '.join(sorted(words))} "
        for token, words in group_words_by_token(listing).items()
    }
    return [
        IndexRow(
            token=token,
            sort_key=listing.sort_key,
            words=words,
            category=listing.category,
            condition=listing.condition,
            price_minor=listing.price_minor,
        )
        for token, words in word_lists.items()
    ]


def compute_index_digest(listing: Listing) -> str:
    """Hash every value of `listing` that `build_index_rows` reads and that can change."""
    values = [
        listing.state == ListingState.ACTIVE,
        listing.title,
        listing.size,
        listing.description,
        listing.category,
        listing.condition,
        listing.price_minor,
        listing.city,
    ]
    return hashlib.sha256(to_json(values)).hexdigest()


def update_search_index(session: Session, listing: Listing) -> None:
    """Rewrite the rows of `listing`. It executes no statement if no indexed value changed."""
    digest = compute_index_digest(listing)
    if digest == listing.index_digest:
        return
    listing.index_digest = digest
    session.execute(delete(SearchToken).where(SearchToken.sort_key == listing.sort_key))
    if rows := build_index_rows(listing):
        session.execute(insert(SearchToken), rows)

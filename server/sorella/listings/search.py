"""Browses and searches active listings, newest first."""

from typing import Annotated, NamedTuple

from pydantic import Field, TypeAdapter
from sqlalchemy.orm import Session

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import InvalidFieldsError
from sorella.core.json_rows import fetch_json_rows
from sorella.core.pagination import encode_cursor, parse_cursor
from sorella.listings.schemas import ListingCardPage, ListingSearchQuery
from sorella.listings.search_index import ALL_LISTINGS_TOKEN
from sorella.listings.search_statements import select_matching_cards, select_sample_keys
from sorella.listings.search_terms import (
    Lookup,
    Term,
    build_filter_terms,
    build_word_terms,
    has_price_filter,
)
from sorella.listings.serialization import build_card_page

# The rows read to estimate how common a token is.
SAMPLE_ROW_COUNT = 100
# The estimated rows after which a request stops, returning what it has found and a cursor.
SCAN_ROW_LIMIT = 6_000

MAX_SORT_KEY = 2**62
SortKey = Annotated[int, Field(ge=0, le=MAX_SORT_KEY)]
SEARCH_CURSOR = TypeAdapter(tuple[SortKey])
ALL_LISTINGS_TERM = Term((Lookup(ALL_LISTINGS_TOKEN),), has_column=True)


class ScanPlan(NamedTuple):
    scanned_term: Term
    # The sort key at which the scan stops, or 0 if it may run to the oldest listing.
    min_key: int


def plan_scan(session: Session, terms: list[Term], before_key: int) -> ScanPlan:
    """Choose the rarest of `terms`, and a key range that holds about SCAN_ROW_LIMIT of its rows."""
    distinct_tokens = {lookup.token for term in terms for lookup in term.lookups}
    tokens = {f"token_{index}": token for index, token in enumerate(distinct_tokens)}
    (keys,) = fetch_json_rows(
        session,
        select_sample_keys(len(tokens)),
        {**tokens, "before_key": before_key, "sample_size": SAMPLE_ROW_COUNT},
    )
    start_key = min(before_key, (keys["newest_key"] or 0) + 1)
    # A density is in rows per sort key. It is zero if the sample exhausted the token.
    densities = {
        token: 0 if keys[name] is None else SAMPLE_ROW_COUNT / (start_key - keys[name])
        for name, token in tokens.items()
    }

    def get_density(term: Term) -> float:
        return sum(densities[lookup.token] for lookup in term.lookups)

    rarest_term = min(terms, key=get_density)
    density = get_density(rarest_term)
    min_key = max(start_key - round(SCAN_ROW_LIMIT / density), 0) if density else 0
    return ScanPlan(rarest_term, min_key)


def build_lookup_parameters(terms: list[Term]) -> dict[str, str]:
    parameters = {}
    for index, lookup in enumerate(lookup for term in terms for lookup in term.lookups):
        parameters[f"token_{index}"] = lookup.token
        parameters[f"pattern_{index}"] = lookup.pattern
    return parameters


def build_filter_parameters(query: ListingSearchQuery) -> dict[str, object]:
    """Return a value for each of `COLUMN_FILTERS` that `query` sets."""
    parameters: dict[str, object] = {}
    if has_price_filter(query):
        parameters.update(min_price=query.min_price_minor, max_price=query.max_price_minor)
    if query.condition:
        parameters["condition"] = query.condition
    if query.category:
        parameters["categories"] = query.category
    return parameters


def search_listings(
    context: Context, user: User, query: ListingSearchQuery, *, include_blocked: bool = False
) -> ListingCardPage:
    """Return one page of matches. A page can be short or empty and still have a cursor.

    `include_blocked` keeps the listings of members whom `user` has blocked or is blocked by.
    """
    if query.min_price_minor > query.max_price_minor:
        raise InvalidFieldsError({"maxPriceMinor": "The highest price is below the lowest."})
    (before_key,) = parse_cursor(query.cursor, SEARCH_CURSOR) if query.cursor else (MAX_SORT_KEY,)
    word_terms = build_word_terms(query.q)
    if query.q and not word_terms:
        return ListingCardPage(items=[], next_cursor=None)
    terms = word_terms + build_filter_terms(query) or [ALL_LISTINGS_TERM]

    # Every row of a lone filter's token matches, so there is no scan to choose or to bound.
    if len(terms) == 1 and not word_terms and not has_price_filter(query):
        plan = ScanPlan(terms[0], min_key=0)
    else:
        plan = plan_scan(context.session, terms, before_key)
    probed_terms = [term for term in terms if term != plan.scanned_term and not term.has_column]
    ordered_terms = [plan.scanned_term, *probed_terms]

    filters = build_filter_parameters(query)
    rows = fetch_json_rows(
        context.session,
        select_matching_cards(tuple(len(term.lookups) for term in ordered_terms), tuple(filters)),
        {
            **build_lookup_parameters(ordered_terms),
            **filters,
            "user_id": user.id,
            "before_key": before_key,
            "min_key": plan.min_key,
            "row_limit": query.limit + 1,
        },
    )
    next_key = rows[query.limit - 1]["sort_key"] if len(rows) > query.limit else plan.min_key
    visible_rows = [row for row in rows[: query.limit] if include_blocked or not row["is_blocked"]]
    next_cursor = encode_cursor([next_key]) if next_key else None
    return build_card_page(context.settings, visible_rows, next_cursor)

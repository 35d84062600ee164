"""The SQL of a search.

Building a statement costs more than running it, so each shape is built once and takes its values
as parameters. Lookup number N takes `token_N` and `pattern_N`.
"""

from functools import lru_cache

from sqlalchemy import ColumnElement, Select, bindparam, func, or_, select, union
from sqlalchemy.orm import aliased

from sorella.core.json_rows import JsonRow, select_json_rows
from sorella.listings.models import Listing, SearchToken
from sorella.listings.serialization import CARD_COLUMNS
from sorella.listings.visibility import IS_SHOP_BLOCKED
from sorella.shops.models import Shop

# The sort-key index also yields the requested order, but only by reading every token's rows.
PRIMARY_KEY_HINT = "FORCE INDEX (PRIMARY)"

ProbedToken = aliased(SearchToken, name="probed_tokens")

# The filters on values that every index row holds, by the name of their parameter.
COLUMN_FILTERS = {
    "min_price": SearchToken.price_minor >= bindparam("min_price"),
    "max_price": SearchToken.price_minor <= bindparam("max_price"),
    "condition": SearchToken.condition == bindparam("condition"),
    "categories": SearchToken.category.in_(bindparam("categories")),
}


@lru_cache(maxsize=64)
def select_sample_keys(token_count: int) -> Select[JsonRow]:
    """Select `newest_key`, and as `token_N` the key `sample_size` rows into that token's range."""
    sample_keys = [
        select(SearchToken.sort_key)
        .with_hint(SearchToken, PRIMARY_KEY_HINT)
        .where(
            SearchToken.token == bindparam(f"token_{index}"),
            SearchToken.sort_key < bindparam("before_key"),
        )
        .order_by(SearchToken.sort_key.desc())
        .offset(bindparam("sample_size"))
        .limit(1)
        .label(f"token_{index}")
        for index in range(token_count)
    ]
    return select_json_rows(select(func.max(Listing.sort_key)).label("newest_key"), *sample_keys)


def build_probe(lookup_index: int) -> ColumnElement[bool]:
    """Return the condition that the scanned listing also matches lookup `lookup_index`."""
    # A scalar subquery stays one primary-key read per row. The optimizer turns EXISTS into a
    # join, which can read the token's whole range before the LIMIT applies.
    return (
        select(ProbedToken.sort_key)
        .with_hint(ProbedToken, PRIMARY_KEY_HINT)
        .where(
            ProbedToken.token == bindparam(f"token_{lookup_index}"),
            ProbedToken.sort_key == SearchToken.sort_key,
            ProbedToken.words.like(bindparam(f"pattern_{lookup_index}")),
        )
        .scalar_subquery()
        .is_not(None)
    )


def select_matching_keys(lookup_index: int, conditions: list[ColumnElement[bool]]) -> Select[int]:
    return (
        select(SearchToken.sort_key)
        .with_hint(SearchToken, PRIMARY_KEY_HINT)
        .where(
            SearchToken.token == bindparam(f"token_{lookup_index}"),
            SearchToken.sort_key < bindparam("before_key"),
            SearchToken.sort_key >= bindparam("min_key"),
            SearchToken.words.like(bindparam(f"pattern_{lookup_index}")),
            *conditions,
        )
        .order_by(SearchToken.sort_key.desc())
        .limit(bindparam("row_limit"))
    )


@lru_cache(maxsize=128)
def select_matching_cards(
    lookup_counts: tuple[int, ...], filter_names: tuple[str, ...]
) -> Select[JsonRow]:
    """Scan the first term's lookups newest first, and test each row against the other terms.

    `lookup_counts` has the number of lookups of each term. Lookups are numbered across terms.
    `filter_names` has the keys of `COLUMN_FILTERS` that apply.
    """
    first_index = lookup_counts[0]
    conditions = [COLUMN_FILTERS[name] for name in filter_names]
    for lookup_count in lookup_counts[1:]:
        conditions.append(or_(*map(build_probe, range(first_index, first_index + lookup_count))))
        first_index += lookup_count
    scans = [select_matching_keys(index, conditions) for index in range(lookup_counts[0])]
    matches = (union(*scans) if len(scans) > 1 else scans[0]).subquery("matches")
    return (
        select_json_rows(*CARD_COLUMNS, Listing.sort_key, IS_SHOP_BLOCKED.label("is_blocked"))
        .prefix_with("STRAIGHT_JOIN")
        .select_from(matches.join(Listing, Listing.sort_key == matches.c.sort_key).join(Shop))
        .order_by(matches.c.sort_key.desc())
        .limit(bindparam("row_limit"))
    )

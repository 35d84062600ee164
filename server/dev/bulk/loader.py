"""Splits a catalogue into batches and inserts them from several processes."""

import gc
import multiprocessing
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from itertools import islice
from random import Random

from dev.bulk.activity import ActivityBuilder
from dev.bulk.catalogue import CatalogueItem
from dev.bulk.inserts import insert_entities, insert_index_rows
from dev.bulk.members import BASE_QUEUE_LENGTH, MAIN_MEMBER_NUMBER, STAFF_NUMBER, build_members
from dev.fakes.services import create_fake_services
from dev.settings import create_dev_settings, get_state_directory
from sorella.app import create_runtime
from sorella.context import Context, Runtime
from sorella.core.database import Base
from sorella.listings.models import ListingSortKey
from sorella.orders.models import OrderState

BATCH_SIZE = 10_000
LISTINGS_PER_MEMBER = 20
MIN_MEMBER_COUNT = 100
LISTINGS_PER_ORDER = 10
LISTINGS_PER_THREAD = 20
LISTINGS_PER_REPORT = 2_000
# The main member sells the first listings and buys as many more. Each of these has every kind
# of activity, and their orders take the states in turn.
MAIN_MEMBER_LISTING_COUNT = 200
ORDER_STATE_WEIGHTS = {
    OrderState.COMPLETED: 880,
    OrderState.CANCELLED: 50,
    OrderState.REFUNDED: 20,
    OrderState.PAID: 15,
    OrderState.PICKED_UP: 15,
    OrderState.DELIVERED: 10,
    OrderState.ACCEPTED: 5,
    OrderState.DISPUTED: 5,
}
ORDER_STATES = list(ORDER_STATE_WEIGHTS)


@dataclass(frozen=True)
class Batch:
    database_url: str
    listing_count: int
    first_number: int
    items: list[CatalogueItem]


def count_members(listing_count: int) -> int:
    return max(listing_count // LISTINGS_PER_MEMBER, MIN_MEMBER_COUNT)


def create_dev_runtime(database_url: str) -> Runtime:
    settings = create_dev_settings(database_url)
    services = create_fake_services(get_state_directory(database_url), settings.public_url)
    return create_runtime(settings, services)


@contextmanager
def open_context(database_url: str) -> Iterator[Context]:
    """Yield a context with its own connection pool, and commit it."""
    context = create_dev_runtime(database_url).create_context()
    with context.session as session:
        yield context
        session.commit()
    session.get_bind().engine.dispose()


def choose_parties(random: Random, number: int, member_count: int) -> tuple[int, int]:
    """Return the member numbers of the seller and the buyer of listing `number`."""
    seller_number, buyer_number = random.sample(range(STAFF_NUMBER + 1, member_count), 2)
    if number <= MAIN_MEMBER_LISTING_COUNT:
        return MAIN_MEMBER_NUMBER, buyer_number
    if number <= 2 * MAIN_MEMBER_LISTING_COUNT:
        return seller_number, MAIN_MEMBER_NUMBER
    return seller_number, buyer_number


def build_activity(random: Random, builder: ActivityBuilder) -> Iterator[Base]:
    number = builder.number
    is_main_member = MAIN_MEMBER_NUMBER in (builder.seller_number, builder.buyer_number)
    if builder.seller_number == MAIN_MEMBER_NUMBER and number <= BASE_QUEUE_LENGTH:
        builder.listing.proposed_price_minor = 2 * builder.listing.price_minor
    yield from builder.build_listing()
    if is_main_member or number % LISTINGS_PER_ORDER == 0:
        (random_state,) = random.choices(ORDER_STATES, list(ORDER_STATE_WEIGHTS.values()))
        state = ORDER_STATES[number % len(ORDER_STATES)] if is_main_member else random_state
        yield from builder.build_order(state)
        yield builder.build_saved_listing()
    if is_main_member or number % LISTINGS_PER_THREAD == 0:
        yield from builder.build_thread()
    if number % (LISTINGS_PER_ORDER if is_main_member else LISTINGS_PER_REPORT) == 0:
        yield builder.build_report()


def load_batch(batch: Batch) -> int:
    """Insert `batch` and return its listing count."""
    random = Random(batch.first_number)
    member_count = count_members(batch.listing_count)
    with open_context(batch.database_url) as context:
        # Listings are published 10 seconds apart, and the last one a day ago.
        last_created_at = context.get_time() - timedelta(days=1)
        builders = [
            ActivityBuilder(
                context,
                item,
                number,
                *choose_parties(random, number, member_count),
                last_created_at - timedelta(seconds=10 * (batch.listing_count - number)),
            )
            for number, item in enumerate(batch.items, batch.first_number)
        ]
        insert_entities(
            context.session,
            (entity for builder in builders for entity in build_activity(random, builder)),
        )
        insert_index_rows(context.session, (builder.listing for builder in builders))
    return len(builders)


def load_catalogue(
    database_url: str, items: Iterator[CatalogueItem], listing_count: int, process_count: int
) -> Iterable[int]:
    """Fill an empty database with `listing_count` of `items`, yielding each batch's size."""
    with open_context(database_url) as context:
        members = build_members(count_members(listing_count), context.get_time())
        insert_entities(context.session, [*members, ListingSortKey(value=listing_count)])
    batches = (
        Batch(database_url, listing_count, first_number, list(islice(items, BATCH_SIZE)))
        for first_number in range(1, listing_count + 1, BATCH_SIZE)
    )
    # A batch allocates millions of live objects, which frequent collections would rescan.
    spawn_context = multiprocessing.get_context("spawn")
    with spawn_context.Pool(process_count, gc.set_threshold, (500_000,)) as pool:
        yield from pool.imap_unordered(load_batch, batches)

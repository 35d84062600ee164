import pytest

from dev.bulk.catalogue import generate_catalogue
from dev.bulk.inserts import insert_entities
from dev.bulk.loader import MAIN_MEMBER_LISTING_COUNT, Batch, count_members, load_batch
from dev.bulk.members import build_members

LISTING_COUNT = 2 * MAIN_MEMBER_LISTING_COUNT


@pytest.fixture
def catalogue_items(context, database_url):
    """Bulk-load a catalogue that fills the first page of every list, and return its items."""
    members = build_members(count_members(LISTING_COUNT), context.get_time())
    insert_entities(context.session, members)
    context.session.commit()
    items = list(generate_catalogue(LISTING_COUNT, seed=1))
    load_batch(Batch(database_url, LISTING_COUNT, first_number=1, items=items))
    return items

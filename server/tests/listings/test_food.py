from datetime import timedelta

import pytest

from sorella.listings.jobs import pause_expired_food_listings
from sorella.listings.models import ListingState
from tests.support.factories import create_listing
from tests.support.selling import build_listing_body, create_food_listing, list_queued_subjects

PACIFIC_OFFSET_MINUTES = -8 * 60


def format_date(context, day_offset):
    return (context.get_date() + timedelta(days=day_offset)).isoformat()


def publish_food(context, connect, seller, **fields):
    body = build_listing_body(context, seller, category="food", **fields)
    return connect(seller).post("/listings", body)


@pytest.fixture(autouse=True)
def _start_at_two_in_the_morning_utc(context, advance_clock):
    now = context.get_time()
    start_time = (now + timedelta(days=1)).replace(hour=2, minute=0)
    advance_clock(seconds=(start_time - now).total_seconds())


def test_food_requires_a_prep_date(context, connect, seller):
    assert "prepDate" in publish_food(context, connect, seller).json["fields"]


@pytest.mark.parametrize(("day_offset", "expected_status"), [(-1, 422), (0, 201), (400, 422)])
def test_prep_date_range(context, connect, seller, day_offset, expected_status):
    response = publish_food(context, connect, seller, prepDate=format_date(context, day_offset))

    assert response.status_code == expected_status


def test_other_categories_store_no_prep_date(context, connect, seller):
    body = build_listing_body(context, seller, prepDate=format_date(context, -3))

    assert connect(seller).post("/listings", body).json["prepDate"] is None


@pytest.mark.parametrize(("hour_count", "expected_state"), [(5, "active"), (7, "paused")])
def test_prep_date_ends_at_the_sellers_midnight(
    context, connect, seller, advance_clock, hour_count, expected_state
):
    listing_id = publish_food(
        context,
        connect,
        seller,
        prepDate=format_date(context, -1),
        utcOffsetMinutes=PACIFIC_OFFSET_MINUTES,
    ).json["id"]

    advance_clock(hours=hour_count)

    assert connect(seller).get(f"/listings/{listing_id}").json["state"] == expected_state


def test_worker_pauses_expired_food(context, seller, advance_clock):
    listing = create_food_listing(context, seller)

    advance_clock(days=1)

    assert listing.state is ListingState.PAUSED


def test_seller_is_told_once_that_food_was_paused(context, seller):
    create_food_listing(context, seller)
    context.services.clock.advance(timedelta(days=1))

    pause_expired_food_listings(context)
    pause_expired_food_listings(context)

    assert list_queued_subjects(context, seller) == ["Your food listing is paused"]


def test_expired_food_cannot_resume(context, connect, seller, advance_clock):
    listing = create_food_listing(context, seller)
    advance_clock(days=1)

    assert "prepDate" in connect(seller).post(f"/listings/{listing.id}/resume").json["fields"]


def test_new_date_puts_expired_food_on_sale_in_one_step(context, connect, seller, advance_clock):
    listing = create_food_listing(context, seller)
    advance_clock(days=1)
    body = {"quantity": 6, "expectedQuantity": 1, "prepDate": format_date(context, 0)}

    connect(seller).post(f"/listings/{listing.id}/restock", body)

    assert (listing.state, listing.prep_date) == (ListingState.ACTIVE, context.get_date())


def test_edit_cannot_restock_expired_food(context, connect, seller, advance_clock):
    listing = create_food_listing(context, seller, quantity=0)
    advance_clock(days=1)
    body = {"quantity": 2, "expectedQuantity": 0}

    assert "prepDate" in connect(seller).patch(f"/listings/{listing.id}", body).json["fields"]


def test_changing_the_category_to_food_requires_a_prep_date(context, connect, seller):
    listing = create_listing(context, seller)

    response = connect(seller).patch(f"/listings/{listing.id}", {"category": "food"})

    assert "prepDate" in response.json["fields"]


def test_changing_the_category_from_food_ends_the_expiry(context, connect, seller, advance_clock):
    listing = create_food_listing(context, seller)
    connect(seller).patch(f"/listings/{listing.id}", {"category": "handmade"})

    advance_clock(days=2)

    assert (listing.state, listing.prep_date) == (ListingState.ACTIVE, None)

from sqlalchemy import select

from sorella.accounts.models import Address
from sorella.listings.food import set_prep_date
from sorella.listings.models import Category
from sorella.mail.models import QueuedMail
from sorella.shops.models import ManagedStatus
from tests.support.factories import (
    commit_row,
    create_address,
    create_listing,
    create_photo_url,
    create_shop,
)


def build_listing_body(context, seller, uploader=None, **overrides):
    """Return a valid body of `POST /listings`. Keyword arguments override JSON fields."""
    address = context.session.scalar(
        select(Address).filter_by(user_id=seller.id)
    ) or create_address(context, seller)
    body = {
        "title": "Floral sundress",
        "category": "clothes",
        "condition": "preloved",
        "priceMinor": 5000,
        "quantity": 1,
        "photoUrls": [create_photo_url(context, uploader or seller)],
        "pickupAddressId": address.id,
    }
    return {**body, **overrides}


def create_food_listing(context, seller, **overrides):
    """Create a food listing that is prepared today."""
    listing = create_listing(context, seller, category=Category.FOOD, **overrides)
    set_prep_date(context, listing, context.get_date())
    return commit_row(context, listing)


def create_managed_shop(context, owner, managed_status=ManagedStatus.ACTIVE, **overrides):
    values = {"managed_status": managed_status, "managed_requested_at": context.get_time()}
    return create_shop(context, owner, **{**values, **overrides})


def list_queued_subjects(context, user):
    return context.session.scalars(select(QueuedMail.subject).filter_by(user_id=user.id)).all()

"""Factories of committed rows. Keyword arguments override columns."""

from functools import cache
from io import BytesIO

from PIL import Image
from sqlalchemy import select

from dev.accounts import create_account
from sorella.accounts.models import Address, Role
from sorella.core.database import generate_id
from sorella.listings.models import Category, Condition, Listing, ListingState
from sorella.listings.persistence import allocate_sort_key, save_listing
from sorella.media.models import PhotoPurpose
from sorella.media.photos import set_photo_references, store_photo
from sorella.media.urls import build_photo_url
from sorella.shops.models import Shop


def commit_row(context, row):
    context.session.add(row)
    context.session.commit()
    return row


def create_user(context, **overrides):
    return commit_row(context, create_account(context, **overrides))


def create_staff(context, **overrides):
    return create_user(context, role=Role.STAFF, **overrides)


def create_address(context, user, **overrides):
    values = {
        "user_id": user.id,
        "label": "Home",
        "line1": "18 Alder Street",
        "city": "Austin",
        "postcode": "73301",
        "phone": "+12025550143",
        "is_default": context.session.scalar(select(Address).filter_by(user_id=user.id)) is None,
        "created_at": context.get_time(),
    }
    return commit_row(context, Address(**{**values, **overrides}))


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


@cache
def create_jpeg():
    return encode_image(Image.new("RGB", (60, 72), "plum"))


def create_photo_url(context, user):
    """Upload a photo as `user` and return its URL, not yet attached to anything."""
    return build_photo_url(context.settings, store_photo(context, user.id, create_jpeg()).id)


def create_shop(context, owner, **overrides):
    values = {"owner_id": owner.id, "name": "Second Bloom", "created_at": context.get_time()}
    return commit_row(context, Shop(**{**values, **overrides}))


def create_listing(context, seller, **overrides):
    """Create an active listing, and the seller's shop and address if she has none."""
    session = context.session
    shop = session.scalar(select(Shop).filter_by(owner_id=seller.id)) or create_shop(
        context, seller
    )
    address = session.scalar(select(Address).filter_by(user_id=seller.id)) or create_address(
        context, seller
    )
    photo = store_photo(context, seller.id, create_jpeg())
    photo.purpose = PhotoPurpose.LISTING
    values = {
        "id": generate_id(),
        "shop_id": shop.id,
        "sort_key": allocate_sort_key(context),
        "title": "Floral sundress",
        "description": "",
        "category": Category.CLOTHES,
        "condition": Condition.PRELOVED,
        "price_minor": 5000,
        "currency": context.settings.currency,
        "quantity": 1,
        "photo_ids": [photo.id],
        "pickup_address_id": address.id,
        "city": address.city,
        "state": ListingState.ACTIVE,
        "created_at": context.get_time(),
    }
    listing = Listing(**{**values, **overrides})
    save_listing(context, listing)
    set_photo_references(context, listing.id, listing.photo_ids)
    return commit_row(context, listing)

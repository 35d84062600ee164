import enum
from datetime import date, datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    String,
    Text,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.accounts.models import Address
from sorella.core import limits
from sorella.core.database import AmountMinor, Base, Entity, Id
from sorella.shops.models import Shop


class Category(enum.StrEnum):
    FASHION = "fashion"
    CLOTHES = "clothes"
    ACCESSORIES = "accessories"
    BEAUTY = "beauty"
    LIFESTYLE = "lifestyle"
    HANDMADE = "handmade"
    KIDS = "kids"
    BOOKS = "books"
    FOOD = "food"


class Condition(enum.StrEnum):
    NEW = "new"
    PRELOVED = "preloved"


class ListingState(enum.StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    PAUSED = "paused"
    SOLD_OUT = "sold_out"
    REMOVED = "removed"


class Listing(Entity):
    __tablename__ = "listings"
    __table_args__ = (
        CheckConstraint("reserved_quantity >= 0 AND quantity >= reserved_quantity", name="stock"),
        UniqueConstraint("shop_id", "idempotency_key"),
        Index(None, "state", "sort_key"),
        Index(None, "shop_id", "state", "sort_key"),
        Index(None, "shop_id", "proposed_price_minor"),
        Index(None, "state", "prep_date_ends_at"),
    )

    shop_id: Mapped[Id] = mapped_column(ForeignKey("shops.id"))
    # Increases with publish order, and is the pagination cursor. Fixed once the listing is active.
    sort_key: Mapped[int] = mapped_column(BigInteger, unique=True)
    title: Mapped[str] = mapped_column(String(limits.MAX_TITLE_LENGTH))
    category: Mapped[Category]
    condition: Mapped[Condition]
    price_minor: Mapped[AmountMinor]
    # A staff price that awaits the seller's confirmation.
    proposed_price_minor: Mapped[AmountMinor | None]
    currency: Mapped[str] = mapped_column(String(3))
    quantity: Mapped[int]
    # The part of `quantity` held by charges in progress.
    reserved_quantity: Mapped[int] = mapped_column(default=0)
    size: Mapped[str | None] = mapped_column(String(limits.MAX_SIZE_LENGTH))
    description: Mapped[str] = mapped_column(String(limits.MAX_DESCRIPTION_LENGTH), default="")
    photo_ids: Mapped[list[str]]
    # Null only on a removed listing.
    pickup_address_id: Mapped[Id | None] = mapped_column(ForeignKey("addresses.id"))
    # A copy of the pickup address's city: the only part that other members receive.
    city: Mapped[str] = mapped_column(String(limits.MAX_CITY_LENGTH))
    prep_date: Mapped[date | None]
    # The end of `prep_date` where the seller is. The worker pauses the listing at this time.
    prep_date_ends_at: Mapped[datetime | None]
    state: Mapped[ListingState]
    takedown_reason: Mapped[str | None] = mapped_column(String(limits.MAX_REASON_LENGTH))
    idempotency_key: Mapped[str | None] = mapped_column(String(100))
    # A hash of the values last written to the search index. Null forces a rewrite on save.
    index_digest: Mapped[str | None] = mapped_column(String(64))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    shop: Mapped[Shop] = relationship()
    pickup_address: Mapped[Address | None] = relationship()


class ListingSortKey(Base):
    """An auto-increment sequence for `Listing.sort_key`."""

    __tablename__ = "listing_sort_keys"

    value: Mapped[int] = mapped_column(BigInteger, primary_key=True)


class SearchToken(Base):
    """One row of the inverted index of active listings. `search_index.py` defines the tokens."""

    __tablename__ = "search_tokens"

    token: Mapped[str] = mapped_column(String(100), primary_key=True)
    sort_key: Mapped[int] = mapped_column(BigInteger, primary_key=True, index=True)
    # The listing's words that start with `token`, each between spaces. Empty for a filter token.
    words: Mapped[str] = mapped_column(Text)
    category: Mapped[Category]
    condition: Mapped[Condition]
    price_minor: Mapped[int]


class SavedListing(Base):
    __tablename__ = "saved_listings"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    listing_id: Mapped[Id] = mapped_column(ForeignKey("listings.id"), primary_key=True)
    created_at: Mapped[datetime]

    listing: Mapped[Listing] = relationship()

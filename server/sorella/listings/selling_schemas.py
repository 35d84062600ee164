"""Request bodies of the routes that create and change listings."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field

from sorella.core import limits
from sorella.core.schemas import ApiModel, MultiLine, PhotoUrl, ResourceId, SingleLine
from sorella.listings.models import Category, Condition


def validate_price_range(price_minor: int) -> int:
    if not limits.MIN_PRICE_MINOR <= price_minor <= limits.MAX_PRICE_MINOR:
        raise ValueError(
            f"Enter a price from {limits.MIN_PRICE_MINOR / 100:,.2f} "
            f"to {limits.MAX_PRICE_MINOR / 100:,.2f}."
        )
    return price_minor


Title = Annotated[
    str, Field(min_length=limits.MIN_TITLE_LENGTH, max_length=limits.MAX_TITLE_LENGTH), SingleLine
]
Size = Annotated[str, Field(max_length=limits.MAX_SIZE_LENGTH), SingleLine]
Description = Annotated[str, Field(max_length=limits.MAX_DESCRIPTION_LENGTH), MultiLine]
# The validator replaces `ge` and `le`, whose messages would state the range in minor units.
PriceMinor = Annotated[
    int,
    Field(json_schema_extra={"minimum": limits.MIN_PRICE_MINOR, "maximum": limits.MAX_PRICE_MINOR}),
    AfterValidator(validate_price_range),
]
Quantity = Annotated[int, Field(ge=1, le=limits.MAX_QUANTITY)]
ExpectedQuantity = Annotated[int, Field(ge=0, le=1_000_000)]
PhotoUrls = Annotated[
    list[PhotoUrl], Field(min_length=1, max_length=limits.MAX_LISTING_PHOTO_COUNT)
]


class PrepDateFields(ApiModel):
    prep_date: date | None = None
    utc_offset_minutes: int | None = Field(
        default=None,
        ge=-12 * 60,
        le=14 * 60,
        description="The seller's offset east of UTC, which decides when prepDate ends. "
        "Defaults to the deployment's time zone.",
    )


class CreateListingRequest(PrepDateFields):
    title: Title
    category: Category
    condition: Condition
    price_minor: PriceMinor
    quantity: Quantity
    photo_urls: PhotoUrls
    pickup_address_id: ResourceId
    size: Size | None = None
    description: Description | None = None
    shop_id: ResourceId | None = None


class UpdateListingRequest(PrepDateFields):
    """An absent or null field is left unchanged. An empty `size` or `description` clears it."""

    title: Title | None = None
    category: Category | None = None
    condition: Condition | None = None
    price_minor: PriceMinor | None = None
    quantity: Quantity | None = None
    expected_quantity: ExpectedQuantity | None = None
    photo_urls: PhotoUrls | None = None
    pickup_address_id: ResourceId | None = None
    size: Size | None = None
    description: Description | None = None


class RestockRequest(PrepDateFields):
    quantity: Quantity
    expected_quantity: ExpectedQuantity


class PriceDecisionRequest(ApiModel):
    """`priceMinor` is the price that the seller saw."""

    price_minor: PriceMinor

from typing import Literal

from sorella.core.schemas import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok"]


class Limits(ApiModel):
    """Each field is the constant of the same name in `sorella.core.limits`."""

    max_photo_bytes: int
    min_age_years: int
    max_display_name_length: int
    max_address_count: int
    max_address_label_length: int
    max_address_line_length: int
    max_city_length: int
    max_postcode_length: int
    min_shop_name_length: int
    max_shop_name_length: int
    min_title_length: int
    max_title_length: int
    max_size_length: int
    max_description_length: int
    min_price_minor: int
    max_price_minor: int
    max_quantity: int
    max_listing_photo_count: int
    max_search_length: int
    min_claim_text_length: int
    max_claim_text_length: int
    max_claim_photo_count: int
    max_reason_length: int
    max_message_length: int


class ConfigResponse(ApiModel):
    currency: str
    shipping_minor: int
    phone_region: str
    time_zone: str
    support_email: str
    limits: Limits

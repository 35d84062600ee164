from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from sorella.accounts.models import Role, VerificationStatus
from sorella.core import limits
from sorella.core.pagination import Page
from sorella.core.schemas import ApiModel, SingleLine

# As typed. `normalize_phone` converts it, because that needs the deployment's region.
PhoneText = Annotated[str, Field(min_length=1, max_length=40), SingleLine]


class UserResponse(ApiModel):
    """The caller's own account. Never sent to another member."""

    id: str
    auth_subject: str | None
    email: str | None
    display_name: str | None
    phone: str | None
    birth_date: date | None
    role: Role
    verification: VerificationStatus
    reject_reason: str | None
    created_at: datetime


class SessionResponse(ApiModel):
    token: str
    user: UserResponse


class AddressRequest(ApiModel):
    label: Annotated[
        str, Field(min_length=1, max_length=limits.MAX_ADDRESS_LABEL_LENGTH), SingleLine
    ]
    line1: Annotated[
        str, Field(min_length=1, max_length=limits.MAX_ADDRESS_LINE_LENGTH), SingleLine
    ]
    city: Annotated[str, Field(min_length=1, max_length=limits.MAX_CITY_LENGTH), SingleLine]
    postcode: Annotated[str, Field(min_length=1, max_length=limits.MAX_POSTCODE_LENGTH), SingleLine]
    phone: PhoneText
    is_default: bool | None = Field(
        default=None, description="True makes this the default. A first address always is."
    )


class AddressResponse(ApiModel):
    id: str
    label: str
    line1: str
    city: str
    postcode: str
    phone: str
    is_default: bool


class AddressPage(Page[AddressResponse]):
    pass

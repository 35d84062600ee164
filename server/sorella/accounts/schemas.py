from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field, field_validator

from sorella.accounts.emails import normalize_email
from sorella.accounts.models import Role, VerificationStatus
from sorella.accounts.sign_in import CODE_LENGTH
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


class PhoneRegion(ApiModel):
    region: str = Field(description="The ISO 3166-1 alpha-2 code.")
    name: str
    calling_code: str


class PhoneRegionPage(Page[PhoneRegion]):
    pass


class CodeRequest(ApiModel):
    phone: PhoneText
    email: Annotated[str, Field(max_length=254), AfterValidator(normalize_email)] | None = Field(
        default=None, description="Used only if `phone` has no account yet."
    )


class CodeRequestResponse(ApiModel):
    phone: str = Field(description="The number in E.164.")


class CodeSubmission(ApiModel):
    phone: PhoneText
    code: str = Field(max_length=20, description="Characters other than digits are ignored.")

    @field_validator("code")
    @classmethod
    def normalize_code(cls, code: str) -> str:
        digits = "".join(str(int(character)) for character in code if character.isdecimal())
        if len(digits) != CODE_LENGTH:
            raise ValueError(f"Enter all {CODE_LENGTH} digits.")
        return digits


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

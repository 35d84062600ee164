from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field, StrictBool, field_validator

from sorella.accounts.schemas import PhoneText
from sorella.core import limits
from sorella.core.pagination import Page
from sorella.core.schemas import ApiModel, PhotoUrl, ReasonText, SingleLine
from sorella.verification.models import VerificationRequestStatus


class VerificationSubmission(ApiModel):
    display_name: Annotated[
        str, Field(min_length=1, max_length=limits.MAX_DISPLAY_NAME_LENGTH), SingleLine
    ]
    birth_date: date
    phone: PhoneText
    declared_woman: StrictBool
    selfie_url: PhotoUrl
    id_photo_url: PhotoUrl

    @field_validator("declared_woman")
    @classmethod
    def require_declaration(cls, declared_woman: bool) -> bool:
        if not declared_woman:
            raise ValueError("Sorella is only for women. Confirm this to continue.")
        return declared_woman


class VerificationDecision(ApiModel):
    decision: Literal["approve", "reject"]
    reason: ReasonText | None = Field(default=None, description="Required to reject.")


class VerificationRequestSummary(ApiModel):
    id: str
    user_id: str
    display_name: str | None
    status: VerificationRequestStatus
    is_resubmission: bool
    created_at: datetime


class VerificationRequestPage(Page[VerificationRequestSummary]):
    pass


class VerificationRequestDetail(VerificationRequestSummary):
    """For staff. The photo URLs are signed, and null once the request is decided."""

    birth_date: date | None
    phone: str | None
    declared_woman: bool
    selfie_url: str | None
    id_photo_url: str | None
    previous_reject_reason: str | None
    reviewer_id: str | None
    reviewed_at: datetime | None
    next_request_id: str | None = Field(
        description="The next newer pending request that the caller may decide."
    )

from datetime import date, datetime

from sorella.accounts.models import Role, VerificationStatus
from sorella.core.schemas import ApiModel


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

import enum
from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.accounts.models import User
from sorella.core import limits
from sorella.core.database import Entity, Id


class VerificationRequestStatus(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class VerificationRequest(Entity):
    """The name, birth date and phone number under review are those of `user`."""

    __tablename__ = "verification_requests"
    __table_args__ = (Index(None, "status", "created_at"),)

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    # Both are null once the request is decided.
    selfie_photo_id: Mapped[Id | None]
    id_photo_id: Mapped[Id | None]
    declared_woman: Mapped[bool]
    # Why the member was last rejected or had her verification revoked.
    previous_reject_reason: Mapped[str | None] = mapped_column(String(limits.MAX_REASON_LENGTH))
    status: Mapped[VerificationRequestStatus] = mapped_column(
        default=VerificationRequestStatus.PENDING
    )
    reviewer_id: Mapped[Id | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(foreign_keys=user_id)

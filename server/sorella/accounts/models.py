import enum
from datetime import date, datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.core import limits
from sorella.core.database import Base, Entity, Id, generate_id

FORMER_MEMBER_NAME = "Former member"


class Role(enum.StrEnum):
    MEMBER = "member"
    STAFF = "staff"


class VerificationStatus(enum.StrEnum):
    NONE = "none"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class User(Entity):
    __tablename__ = "users"

    # The sign-in phone number in E.164. Null after deletion or release.
    auth_subject: Mapped[str | None] = mapped_column(String(20), unique=True)
    email: Mapped[str | None] = mapped_column(String(254))
    display_name: Mapped[str | None] = mapped_column(String(limits.MAX_DISPLAY_NAME_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(20))
    birth_date: Mapped[date | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    verification: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.NONE)
    reject_reason: Mapped[str | None] = mapped_column(String(limits.MAX_REASON_LENGTH))
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def is_staff(self) -> bool:
        return self.role is Role.STAFF

    @property
    def is_approved(self) -> bool:
        return self.verification is VerificationStatus.APPROVED

    @property
    def public_name(self) -> str:
        """The only part of the name that another member may receive."""
        if self.deleted_at:
            return FORMER_MEMBER_NAME
        return self.display_name.split()[0] if self.display_name else "Member"


class SessionToken(Base):
    __tablename__ = "session_tokens"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    last_used_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class SignInCode(Base):
    """The one outstanding code of a phone number. Both are stored only as keyed hashes."""

    __tablename__ = "sign_in_codes"

    phone_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    # The address that the code was sent to, which a new account takes.
    email: Mapped[str | None] = mapped_column(String(254))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Address(Entity):
    __tablename__ = "addresses"

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    label: Mapped[str] = mapped_column(String(limits.MAX_ADDRESS_LABEL_LENGTH))
    line1: Mapped[str] = mapped_column(String(limits.MAX_ADDRESS_LINE_LENGTH))
    city: Mapped[str] = mapped_column(String(limits.MAX_CITY_LENGTH))
    postcode: Mapped[str] = mapped_column(String(limits.MAX_POSTCODE_LENGTH))
    phone: Mapped[str] = mapped_column(String(20))
    is_default: Mapped[bool]
    idempotency_key: Mapped[str | None] = mapped_column(String(100))
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"

    # Identifies the block in the API.
    id: Mapped[Id] = mapped_column(unique=True, default=generate_id)
    blocker_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # Whether the blocker saw the other member's shop name rather than her first name.
    is_known_as_shop: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

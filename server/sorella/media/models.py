import enum
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sorella.core.database import Base, Entity, Id


class PhotoPurpose(enum.StrEnum):
    LISTING = "listing"
    CLAIM = "claim"
    VERIFICATION = "verification"


class Photo(Entity):
    __tablename__ = "photos"

    uploader_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    # Null until the first attachment, which fixes it.
    purpose: Mapped[PhotoPurpose | None]
    # Null while anything refers to the photo.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)


class PhotoReference(Base):
    """Keeps a photo alive for a listing, order snapshot, claim or verification request."""

    __tablename__ = "photo_references"

    referrer_id: Mapped[Id] = mapped_column(primary_key=True)
    photo_id: Mapped[Id] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True
    )

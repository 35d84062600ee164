from datetime import datetime

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from sorella.core.database import Entity, Id


class QueuedMail(Entity):
    """A message awaiting delivery. The row is deleted once it is sent."""

    __tablename__ = "queued_mail"

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    subject: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]

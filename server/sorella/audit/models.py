from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from sorella.core.database import Entity, Id


class AuditEntry(Entity):
    """One staff, operator or claim action. It holds ids only, so erasure leaves it intact."""

    __tablename__ = "audit_entries"

    # Null for an operator command or the worker.
    actor_id: Mapped[Id | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str] = mapped_column(String(64))
    subject_id: Mapped[Id] = mapped_column(index=True)
    created_at: Mapped[datetime]

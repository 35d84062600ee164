import enum
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sorella.core.database import Base, Id


class BadgeTab(enum.StrEnum):
    ORDERS = "orders"
    PROFILE = "profile"


class TabVisit(Base):
    """When a member last opened a tab. Later changes count towards its badge."""

    __tablename__ = "tab_visits"

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    tab: Mapped[BadgeTab] = mapped_column(primary_key=True)
    visited_at: Mapped[datetime]

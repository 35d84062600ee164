from datetime import datetime

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sorella.accounts.models import User
from sorella.core import limits
from sorella.core.database import Base, Entity, Id
from sorella.listings.models import Listing


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "thread_id", "idempotency_key"),
    )

    thread_id: Mapped[Id] = mapped_column(ForeignKey("threads.id"))
    sender_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    # Counts from 1 in commit order without gaps, because it is assigned under the thread's lock.
    sequence: Mapped[int]
    # Null after the sender's account is deleted.
    body: Mapped[str | None] = mapped_column(String(limits.MAX_MESSAGE_LENGTH))
    idempotency_key: Mapped[str | None] = mapped_column(String(100))
    sent_at: Mapped[datetime]


class Thread(Entity):
    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("listing_id", "buyer_id"),)

    listing_id: Mapped[Id] = mapped_column(ForeignKey("listings.id"))
    buyer_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    seller_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    # The `sequence` of the newest message, and therefore the message count.
    last_sequence: Mapped[int]
    created_at: Mapped[datetime]

    listing: Mapped[Listing] = relationship()
    buyer: Mapped[User] = relationship(foreign_keys=buyer_id)
    seller: Mapped[User] = relationship(foreign_keys=seller_id)
    last_message: Mapped[Message] = relationship(
        primaryjoin="and_(Message.thread_id == Thread.id, "
        "Message.sequence == Thread.last_sequence)",
        viewonly=True,
    )

    def get_counterpart(self, user: User) -> User:
        return self.seller if user.id == self.buyer_id else self.buyer


class InboxEntry(Base):
    """A thread in one participant's inbox. The thread's first message creates both entries."""

    __tablename__ = "inbox_entries"
    __table_args__ = (
        Index(None, "user_id", "last_message_at", "thread_id"),
        Index(None, "user_id", "unread_count"),
    )

    thread_id: Mapped[Id] = mapped_column(ForeignKey("threads.id"), primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    unread_count: Mapped[int]
    last_message_at: Mapped[datetime]

    thread: Mapped[Thread] = relationship()

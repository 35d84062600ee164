"""Rate limits that hold across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import String, delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Mapped, mapped_column

from sorella.context import Context
from sorella.core.database import Base
from sorella.core.errors import RateLimitError
from sorella.core.hashing import compute_keyed_hash


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    message: str


def consume_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`, or raise RateLimitError.

    The window starts at the subject's first request. The counter stays locked until the
    caller's transaction ends, and a rollback undoes the count.
    """
    now = context.get_time()
    key_hash = compute_keyed_hash(context.settings.secret_key, f"{limit.name}:{subject}")
    context.session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, request_count=0, expires_at=now)
        .on_duplicate_key_update(key_hash=key_hash)
    )
    counter = context.session.scalars(
        select(RateLimitCounter)
        .where(RateLimitCounter.key_hash == key_hash)
        .execution_options(populate_existing=True)
    ).one()
    if counter.expires_at <= now:
        counter.request_count = 0
        counter.expires_at = now + limit.window
    if counter.request_count >= limit.max_count:
        raise RateLimitError(limit.message)
    counter.request_count += 1


def delete_expired_counters(context: Context) -> None:
    context.session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < context.get_time())
    )
    context.session.commit()

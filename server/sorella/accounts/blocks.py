"""Blocks between members, which apply in both directions."""

from sqlalchemy import BindParameter, CompoundSelect, select, union_all
from sqlalchemy.orm import Session

from sorella.accounts.models import Block


def select_blocked_user_ids(user_id: str | BindParameter[str]) -> CompoundSelect[str]:
    """Select the members whom `user_id` has blocked or is blocked by."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )


def is_blocked(session: Session, first_user_id: str, second_user_id: str) -> bool:
    return second_user_id in session.scalars(select_blocked_user_ids(first_user_id)).all()

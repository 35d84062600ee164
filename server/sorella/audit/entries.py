from collections.abc import Sequence

from sqlalchemy import exists, select

from sorella.audit.models import AuditEntry
from sorella.context import Context

MANAGED_SHOP_ACTION_PREFIX = "managed_shop."


def record_audit_entry(
    context: Context, actor_id: str | None, action: str, subject_id: str
) -> None:
    """Record `action`, named "<area>.<verb>", in the caller's transaction."""
    context.session.add(
        AuditEntry(
            actor_id=actor_id, action=action, subject_id=subject_id, created_at=context.get_time()
        )
    )


def has_acted_for_shop(context: Context, staff_id: str, subject_ids: Sequence[str]) -> bool:
    """Return whether `staff_id` worked on any of these listings or orders for a managed shop."""
    has_entry = exists().where(
        AuditEntry.actor_id == staff_id,
        AuditEntry.subject_id.in_(subject_ids),
        AuditEntry.action.startswith(MANAGED_SHOP_ACTION_PREFIX, autoescape=True),
    )
    return bool(context.session.scalar(select(has_entry)))

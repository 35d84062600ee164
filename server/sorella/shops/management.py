"""Managed shops: the seller's request, the staff decision and switching off."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from sorella.accounts.models import User
from sorella.audit.entries import record_audit_entry
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import ConflictError, ConflictOfInterestError, NotFoundError
from sorella.core.pagination import RowPage, fetch_page
from sorella.mail.outbox import queue_mail
from sorella.shops.models import ManagedStatus, Shop
from sorella.shops.ownership import ensure_shop, find_shop, require_approved_owner
from sorella.shops.schemas import ManagedShopQuery, ManagementDecision


def request_management(context: Context, owner: User) -> Shop:
    shop = ensure_shop(context, owner)
    require_approved_owner(shop, owner)
    if shop.managed_status is ManagedStatus.NONE:
        shop.managed_status = ManagedStatus.REQUESTED
        shop.managed_requested_at = context.get_time()
    return shop


def reset_management(shop: Shop) -> None:
    shop.managed_status = ManagedStatus.NONE
    shop.managed_requested_at = None


def end_management(context: Context, owner: User) -> Shop | None:
    """Withdraw the request of `owner`, or end staff access to her shop."""
    lock_entity(context.session, owner)
    shop = find_shop(context.session, owner.id)
    if shop:
        reset_management(shop)
    return shop


def decide_management(
    context: Context, staff: User, shop_id: str, decision: ManagementDecision
) -> Shop:
    shop = context.session.get(Shop, shop_id)
    if shop is None:
        raise NotFoundError
    if shop.owner_id == staff.id:
        raise ConflictOfInterestError
    lock_entity(context.session, shop.owner)
    context.session.refresh(shop)
    if shop.managed_status is not ManagedStatus.REQUESTED:
        raise ConflictError(
            "request_not_pending", "This request was withdrawn or has already been decided."
        )
    if decision.decision == "approve":
        require_approved_owner(shop, staff)
        shop.managed_status = ManagedStatus.ACTIVE
        subject = "We’re now managing your shop"
        body = (
            f"Our team can now list items and answer orders for {shop.name}. You confirm every "
            "price, and you can switch this off in My shop at any time."
        )
    else:
        reset_management(shop)
        subject = "About your managed shop request"
        body = f"We can’t take on {shop.name} right now.\n\n{decision.reason or ''}".strip()
    queue_mail(context, shop.owner_id, subject, body)
    record_audit_entry(context, staff.id, f"management_request.{decision.decision}", shop.id)
    return shop


def fetch_managed_shops(context: Context, query: ManagedShopQuery) -> RowPage[Shop]:
    statement = (
        select(Shop)
        .where(Shop.managed_status == ManagedStatus(query.managed_status))
        .options(joinedload(Shop.owner))
    )
    order_by = [Shop.managed_requested_at, Shop.id]
    return fetch_page(context.session, statement, query, order_by, is_descending=False)

"""A member's own shop, and who may act for it."""

import secrets

from sqlalchemy import select
from sqlalchemy.orm import Session

from sorella.accounts.locking import lock_caller
from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import ConflictError, NotFoundError, VerificationRequiredError
from sorella.shops.models import Shop

# A default name is random, because other members see it and must not learn the owner's name.
NAME_PREFIXES = ("Sunlit", "Little", "Velvet", "Linen", "Cosy", "Citrus", "Moonlit", "Bright")
NAME_SUFFIXES = ("Corner", "Studio", "Finds", "Atelier", "Market", "Nook", "Boutique", "Attic")


def generate_shop_name() -> str:
    return f"{secrets.choice(NAME_PREFIXES)} {secrets.choice(NAME_SUFFIXES)}"


def find_shop(session: Session, owner_id: str) -> Shop | None:
    return session.scalar(
        select(Shop).where(Shop.owner_id == owner_id).execution_options(populate_existing=True)
    )


def ensure_shop(context: Context, owner: User) -> Shop:
    """Lock `owner` and return her shop, which is created if she has none."""
    lock_caller(context, owner)
    shop = find_shop(context.session, owner.id)
    if shop is None:
        shop = Shop(owner_id=owner.id, name=generate_shop_name(), created_at=context.get_time())
        context.session.add(shop)
        context.session.flush()
    return shop


def rename_shop(context: Context, owner: User, name: str) -> Shop:
    shop = ensure_shop(context, owner)
    shop.name = name
    return shop


def require_shop_access(shop: Shop, actor: User) -> None:
    if actor.id != shop.owner_id and not shop.is_managed_by(actor):
        raise NotFoundError


def get_accessible_shop(context: Context, actor: User, shop_id: str) -> Shop:
    """Return the shop if `actor` owns or manages it."""
    shop = context.session.get(Shop, shop_id)
    if shop is None:
        raise NotFoundError
    require_shop_access(shop, actor)
    return shop


def lock_accessible_shop(context: Context, actor: User, shop_id: str) -> Shop:
    """Lock the owner, then check access again.

    Revocation, account deletion and switching management off take the same lock.
    """
    shop = get_accessible_shop(context, actor, shop_id)
    lock_entity(context.session, shop.owner)
    context.session.refresh(shop)
    require_shop_access(shop, actor)
    return shop


def require_approved_owner(shop: Shop, actor: User) -> None:
    if shop.owner.is_approved and not shop.owner.deleted_at:
        return
    if actor.id == shop.owner_id:
        raise VerificationRequiredError
    raise ConflictError("owner_not_verified", "This shop’s owner isn’t verified at the moment.")

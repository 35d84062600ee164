from collections.abc import Sequence

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from sorella.listings.models import Listing, ListingState
from sorella.shops.models import ManagedStatus, Shop

# A listing that its seller deleted leaves her shop. One that staff took down stays.
IS_IN_INVENTORY = or_(Listing.state != ListingState.REMOVED, Listing.takedown_reason.is_not(None))
HAS_PRICE_PROPOSAL = and_(
    Listing.proposed_price_minor.is_not(None), Listing.state != ListingState.REMOVED
)


def count_management_requests(session: Session) -> int:
    return session.execute(
        select(func.count()).where(Shop.managed_status == ManagedStatus.REQUESTED)
    ).scalar_one()


def count_price_proposals(session: Session, owner_id: str) -> int:
    """Count the staff prices that await the confirmation of `owner_id`."""
    return session.execute(
        select(func.count(Listing.id))
        .join(Listing.shop)
        .where(Shop.owner_id == owner_id, HAS_PRICE_PROPOSAL)
    ).scalar_one()


def count_listings_by_state(session: Session, shop_id: str) -> dict[ListingState, int]:
    rows = session.execute(
        select(Listing.state, func.count())
        .where(Listing.shop_id == shop_id, IS_IN_INVENTORY)
        .group_by(Listing.state)
    )
    return dict(rows.all())


def count_active_listings_by_shop(session: Session, shop_ids: Sequence[str]) -> dict[str, int]:
    rows = session.execute(
        select(Listing.shop_id, func.count())
        .where(Listing.shop_id.in_(shop_ids), Listing.state == ListingState.ACTIVE)
        .group_by(Listing.shop_id)
    )
    return dict(rows.all())

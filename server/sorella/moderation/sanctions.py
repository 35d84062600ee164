"""Listing takedown and verification revocation."""

from sqlalchemy import exists, select, update

from sorella.accounts.models import User, VerificationStatus
from sorella.audit.entries import has_acted_for_shop, record_audit_entry
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import ConflictError, ConflictOfInterestError, NotFoundError
from sorella.listings.models import Listing, ListingState
from sorella.listings.persistence import save_listing
from sorella.mail.outbox import queue_mail
from sorella.moderation.models import Report, ReportStatus
from sorella.orders.models import Order
from sorella.shops.models import Shop


def is_involved_in_listing(context: Context, staff: User, listing: Listing) -> bool:
    """Return whether `staff` sells the listing, bought it, or acted on it for a managed shop."""
    if listing.shop.owner_id == staff.id:
        return True
    has_bought = exists().where(Order.listing_id == listing.id, Order.buyer_id == staff.id)
    if context.session.scalar(select(has_bought)):
        return True
    order_ids = context.session.scalars(select(Order.id).where(Order.listing_id == listing.id))
    return has_acted_for_shop(context, staff.id, [listing.id, *order_ids])


def take_down_listing(context: Context, staff: User, listing_id: str, reason: str) -> Listing:
    """Remove the listing, tell the seller and close its reports. Its open orders carry on."""
    listing = context.session.get(Listing, listing_id)
    if listing is None:
        raise NotFoundError
    if is_involved_in_listing(context, staff, listing):
        raise ConflictOfInterestError
    lock_entity(context.session, listing.shop.owner)
    lock_entity(context.session, listing)
    if listing.state is ListingState.REMOVED:
        raise ConflictError("listing_removed", "This listing has already been removed.")

    listing.state = ListingState.REMOVED
    listing.takedown_reason = reason
    listing.proposed_price_minor = None
    save_listing(context, listing)
    context.session.execute(
        update(Report)
        .filter_by(listing_id=listing.id, status=ReportStatus.OPEN, thread_id=None)
        .values(status=ReportStatus.TAKEN_DOWN, decided_by=staff.id, decided_at=context.get_time())
    )
    record_audit_entry(context, staff.id, "listing.take_down", listing.id)
    queue_mail(
        context,
        listing.shop.owner_id,
        "We removed one of your listings",
        f"We removed “{listing.title}” from Sorella.\n\nReason: {reason}\n\n"
        "Orders that are already paid carry on. If you think this is a mistake, write to "
        f"{context.settings.support_email}.",
    )
    return listing


def pause_member_listings(context: Context, member: User) -> None:
    """Take every listing of the locked `member` off sale."""
    # Sold-out listings are paused too, because a cancelled order would reactivate them.
    shop_id = context.session.scalar(select(Shop.id).where(Shop.owner_id == member.id))
    listings = context.session.scalars(
        select(Listing)
        .where(
            Listing.shop_id == shop_id,
            Listing.state.in_([ListingState.ACTIVE, ListingState.SOLD_OUT]),
        )
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()
    for listing in listings:
        listing.state = ListingState.PAUSED
        save_listing(context, listing)


def revoke_verification(context: Context, staff: User, member: User, reason: str) -> None:
    """Reject the locked `member`, pause her listings and tell her."""
    member.verification = VerificationStatus.REJECTED
    member.reject_reason = reason
    pause_member_listings(context, member)
    record_audit_entry(context, staff.id, "verification.revoke", member.id)
    queue_mail(
        context,
        member.id,
        "Your Sorella verification was withdrawn",
        f"We withdrew your verification.\n\nReason: {reason}\n\n"
        "You can no longer buy, sell or send messages, and your listings are paused. You can "
        "still see your orders and receive money that is due to you. If you think this is a "
        f"mistake, write to {context.settings.support_email}.",
    )

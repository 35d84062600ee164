from sqlalchemy import select

from sorella.context import Context
from sorella.core.database import lock_row
from sorella.core.jobs import Job, process_due_rows
from sorella.listings.food import has_prep_date_passed
from sorella.listings.models import Listing, ListingState
from sorella.listings.persistence import save_listing
from sorella.mail.outbox import queue_mail


def pause_expired_food_listing(context: Context, listing_id: str) -> None:
    listing = lock_row(context.session, Listing, listing_id, skip_locked=True)
    if listing and listing.state is ListingState.ACTIVE and has_prep_date_passed(context, listing):
        listing.state = ListingState.PAUSED
        save_listing(context, listing)
        queue_mail(
            context,
            listing.shop.owner_id,
            "Your food listing is paused",
            f"The preparation date of “{listing.title}” has passed, so we paused it. "
            "Set a new date in My shop to put it back on sale.",
        )


def pause_expired_food_listings(context: Context) -> None:
    due_ids = (
        select(Listing.id)
        .where(
            Listing.state == ListingState.ACTIVE, Listing.prep_date_ends_at <= context.get_time()
        )
        .order_by(Listing.prep_date_ends_at)
    )
    process_due_rows(context, due_ids, pause_expired_food_listing)


JOBS: list[Job] = [pause_expired_food_listings]

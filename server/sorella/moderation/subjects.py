"""Finds the member behind a reported or blocked listing or thread."""

from dataclasses import dataclass

from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.errors import ConflictError, NotFoundError
from sorella.listings.models import Listing
from sorella.listings.visibility import PUBLIC_STATES
from sorella.messaging.models import Thread
from sorella.messaging.threads import get_thread
from sorella.moderation.schemas import SubjectRequest


@dataclass(frozen=True)
class Subject:
    member: User
    listing: Listing
    thread: Thread | None


def resolve_subject(context: Context, user: User, request: SubjectRequest) -> Subject:
    if request.thread_id:
        thread = get_thread(context, user, request.thread_id)
        return Subject(thread.get_counterpart(user), thread.listing, thread)
    # A block does not hide the listing here, so that neither member can use one to stop a report.
    listing = context.session.get(Listing, request.listing_id)
    if listing is None or listing.state not in PUBLIC_STATES:
        raise NotFoundError("This listing is no longer available.")
    if listing.shop.owner_id == user.id:
        raise ConflictError("own_listing", "This is your own listing.")
    return Subject(listing.shop.owner, listing, None)

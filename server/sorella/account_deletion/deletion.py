"""Erases a member's personal data. Her user and shop rows remain, for her orders to refer to."""

from collections.abc import Sequence

from sqlalchemy import delete, or_, select

from sorella.accounts.locking import lock_caller
from sorella.accounts.models import FORMER_MEMBER_NAME, Address, Role, User, VerificationStatus
from sorella.accounts.sign_in import revoke_code
from sorella.accounts.tokens import revoke_user_tokens
from sorella.audit.entries import record_audit_entry
from sorella.badges.models import TabVisit
from sorella.claims.erasure import erase_claim_content
from sorella.context import Context
from sorella.core.errors import ConflictError
from sorella.listings.models import Listing, ListingState, SavedListing
from sorella.listings.persistence import save_listing
from sorella.mail.models import QueuedMail
from sorella.media.models import Photo, PhotoPurpose
from sorella.media.photos import expire_photos, set_photo_references
from sorella.media.storage import delete_photo_files
from sorella.moderation.erasure import erase_member_content
from sorella.orders.erasure import erase_member_from_orders, list_deletion_blockers
from sorella.shops.management import reset_management
from sorella.shops.models import Shop
from sorella.shops.ownership import find_shop
from sorella.verification.models import VerificationRequest


def erase_shop(context: Context, shop: Shop) -> None:
    listings = context.session.scalars(
        select(Listing).where(Listing.shop_id == shop.id).order_by(Listing.id).with_for_update()
    ).all()
    for listing in listings:
        listing.state = ListingState.REMOVED
        listing.pickup_address_id = None
        listing.proposed_price_minor = None
        listing.takedown_reason = None
        listing.city = ""
        listing.description = ""
        listing.photo_ids = []
        save_listing(context, listing)
        set_photo_references(context, listing.id, [])
    shop.name = FORMER_MEMBER_NAME
    shop.payout_account_ref = None
    shop.payout_account_last_four = None
    reset_management(shop)


def erase_profile(context: Context, user: User) -> None:
    user.auth_subject = None
    user.email = None
    user.display_name = None
    user.phone = None
    user.birth_date = None
    user.reject_reason = None
    user.role = Role.MEMBER
    user.verification = VerificationStatus.NONE
    user.deleted_at = context.get_time()


def list_erasable_photo_ids(context: Context, user: User) -> Sequence[str]:
    """List her uploads, except listing photos that an order or another shop still shows."""
    return context.session.scalars(
        select(Photo.id).where(
            Photo.uploader_id == user.id,
            or_(Photo.purpose != PhotoPurpose.LISTING, Photo.expires_at.is_not(None)),
        )
    ).all()


def delete_account(context: Context, user: User) -> None:
    """Erase the account of `user` unless an order blocks it. Commits."""
    # Sign-in locks the code row before the user row, so this keeps the same order.
    if user.auth_subject:
        revoke_code(context, user.auth_subject)
    lock_caller(context, user)
    if list_deletion_blockers(context, user.id):
        raise ConflictError(
            "deletion_blocked",
            "You can delete your account once your orders, refunds and payouts are finished.",
        )
    erase_member_from_orders(context, user.id)
    if shop := find_shop(context.session, user.id):
        erase_shop(context, shop)
    erase_member_content(context, user.id)
    photo_ids = {*erase_claim_content(context, user.id), *list_erasable_photo_ids(context, user)}
    expire_photos(context, photo_ids)
    for model in (Address, QueuedMail, SavedListing, TabVisit, VerificationRequest):
        context.session.execute(delete(model).filter_by(user_id=user.id))
    revoke_user_tokens(context, user)
    erase_profile(context, user)
    record_audit_entry(context, user.id, "account.delete", user.id)
    context.session.commit()
    delete_photo_files(context.settings, photo_ids)

"""Editing and deleting an address, which listings refer to and copy the city of."""

from collections.abc import Sequence

from sqlalchemy import select

from sorella.accounts.addresses import assign_address_fields, fetch_addresses, set_default_address
from sorella.accounts.locking import lock_caller
from sorella.accounts.models import Address, User
from sorella.accounts.schemas import AddressRequest
from sorella.context import Context
from sorella.core.errors import ConflictError, NotFoundError
from sorella.listings.models import Listing, ListingState
from sorella.listings.persistence import save_listing


def get_address(addresses: Sequence[Address], address_id: str) -> Address:
    for address in addresses:
        if address.id == address_id:
            return address
    raise NotFoundError("This address has been deleted.")


def lock_listings_at(context: Context, address: Address) -> Sequence[Listing]:
    return context.session.scalars(
        select(Listing)
        .where(Listing.pickup_address_id == address.id)
        .order_by(Listing.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()


def edit_address(context: Context, user: User, address_id: str, fields: AddressRequest) -> Address:
    lock_caller(context, user)
    addresses = fetch_addresses(context, user)
    address = get_address(addresses, address_id)
    relocated_listings = lock_listings_at(context, address) if fields.city != address.city else []
    assign_address_fields(context, address, fields)
    if fields.is_default:
        set_default_address(addresses, address)
    for listing in relocated_listings:
        listing.city = address.city
        save_listing(context, listing)
    return address


def remove_address(context: Context, user: User, address_id: str) -> None:
    """Delete the address and move its listings to the default. Orders keep their snapshots."""
    lock_caller(context, user)
    addresses = fetch_addresses(context, user)
    address = get_address(addresses, address_id)
    replacement = next((other for other in addresses if other is not address), None)
    for listing in lock_listings_at(context, address):
        if listing.state is ListingState.REMOVED:
            listing.pickup_address_id = None
        elif replacement:
            listing.pickup_address_id = replacement.id
            listing.city = replacement.city
        else:
            raise ConflictError(
                "address_in_use",
                "Your listings are collected from this address. Add another one first, "
                "or edit this one.",
            )
        save_listing(context, listing)
    if replacement:
        replacement.is_default = True
    context.session.delete(address)

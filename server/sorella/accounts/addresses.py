"""A member's addresses. Every write locks her user row, which keeps exactly one default."""

from collections.abc import Sequence

from sqlalchemy import select

from sorella.accounts.locking import lock_caller
from sorella.accounts.models import Address, User
from sorella.accounts.phones import normalize_phone
from sorella.accounts.schemas import AddressRequest
from sorella.context import Context
from sorella.core import limits
from sorella.core.errors import ConflictError


def fetch_addresses(context: Context, user: User) -> Sequence[Address]:
    """Return the default address first, then the newest."""
    return context.session.scalars(
        select(Address)
        .where(Address.user_id == user.id)
        .order_by(Address.is_default.desc(), Address.created_at.desc(), Address.id)
    ).all()


def set_default_address(addresses: Sequence[Address], default_address: Address) -> None:
    for address in addresses:
        address.is_default = address is default_address


def assign_address_fields(context: Context, address: Address, fields: AddressRequest) -> None:
    address.phone = normalize_phone(fields.phone, context.settings.phone_region)
    address.label = fields.label
    address.line1 = fields.line1
    address.city = fields.city
    address.postcode = fields.postcode


def add_address(
    context: Context, user: User, fields: AddressRequest, idempotency_key: str | None
) -> Address:
    """Add an address, or return the one that `idempotency_key` already created."""
    lock_caller(context, user)
    addresses = fetch_addresses(context, user)
    for address in addresses:
        if idempotency_key and address.idempotency_key == idempotency_key:
            return address
    if len(addresses) >= limits.MAX_ADDRESS_COUNT:
        raise ConflictError(
            "too_many_addresses",
            f"You can keep up to {limits.MAX_ADDRESS_COUNT} addresses. Delete one to add another.",
        )
    address = Address(
        user_id=user.id,
        is_default=False,
        idempotency_key=idempotency_key,
        created_at=context.get_time(),
    )
    assign_address_fields(context, address, fields)
    if fields.is_default or not addresses:
        set_default_address([*addresses, address], address)
    context.session.add(address)
    context.session.flush()
    return address

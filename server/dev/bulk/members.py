"""Builds members, each with an address and a shop."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from dev.bulk.ids import IdKind, build_id
from sorella.accounts.models import Address, Block, Role, User, VerificationStatus
from sorella.core.database import Base, generate_id
from sorella.shops.models import ManagedStatus, Shop
from sorella.verification.models import VerificationRequest

# The member whose token the loader prints. She has the same history at every catalogue size.
MAIN_MEMBER_NUMBER = 0
STAFF_NUMBER = 1
# Each staff queue starts with this many entries, so that its first page is full at every size.
BASE_QUEUE_LENGTH = 25
PHONE = "+12025550143"


def build_user(number: int, created_at: datetime) -> User:
    return User(
        id=build_id(IdKind.USER, number),
        # +999 is not a country code, so no real number is taken.
        auth_subject=f"+999{number:012}",
        email=f"member-{number}@example.com",
        display_name=f"Member {number}",
        phone=PHONE,
        birth_date=date(1995, 3, 14),
        role=Role.STAFF if number == STAFF_NUMBER else Role.MEMBER,
        verification=VerificationStatus.APPROVED,
        created_at=created_at,
    )


def build_address(number: int, created_at: datetime) -> Address:
    return Address(
        id=build_id(IdKind.ADDRESS, number),
        user_id=build_id(IdKind.USER, number),
        label="Home",
        line1="18 Alder Street",
        city="Cairo",
        postcode="11511",
        phone=PHONE,
        is_default=True,
        created_at=created_at,
    )


def build_shop(number: int, created_at: datetime) -> Shop:
    return Shop(
        id=build_id(IdKind.SHOP, number),
        owner_id=build_id(IdKind.USER, number),
        name=f"Shop {number}",
        payout_account_ref=f"account_{number}",
        payout_account_last_four="6789",
        created_at=created_at,
    )


def build_member(number: int, created_at: datetime) -> tuple[User, Address, Shop]:
    return (
        build_user(number, created_at),
        build_address(number, created_at),
        build_shop(number, created_at),
    )


def build_members(member_count: int, now: datetime) -> Iterator[Base]:
    """Yield the members, and an applicant for verification for each managed shop."""
    created_at = now - timedelta(days=365)
    for number in range(member_count):
        user, address, shop = build_member(number, created_at)
        yield from (user, address, shop)
        if number <= STAFF_NUMBER:
            continue
        is_in_base_queue = number <= STAFF_NUMBER + 2 * BASE_QUEUE_LENGTH
        if is_in_base_queue or number % 100 < 2:
            shop.managed_status = ManagedStatus.REQUESTED if number % 2 else ManagedStatus.ACTIVE
            shop.managed_requested_at = created_at + timedelta(seconds=number)
        if shop.managed:
            yield from build_applicant(member_count + number, now)
        if shop.managed and is_in_base_queue:
            # An applicant has no listings, so the main member still sees the whole catalogue.
            yield Block(
                blocker_id=build_id(IdKind.USER, MAIN_MEMBER_NUMBER),
                blocked_id=build_id(IdKind.USER, member_count + number),
                created_at=now,
            )


def build_applicant(number: int, now: datetime) -> Iterator[Base]:
    user = build_user(number, now)
    user.verification = VerificationStatus.PENDING
    yield user
    yield VerificationRequest(
        user_id=user.id,
        selfie_photo_id=generate_id(),
        id_photo_id=generate_id(),
        declared_woman=True,
        created_at=now,
    )

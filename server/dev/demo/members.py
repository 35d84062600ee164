"""Accounts, addresses, shops and verification requests."""

from collections.abc import Iterator
from functools import partial

from dev.accounts import create_account
from dev.demo.content import DemoApplication, DemoShop
from dev.demo.marketplace import REVIEWING_STAFF, Event, Marketplace
from sorella.accounts.models import VerificationStatus
from sorella.accounts.tokens import issue_token

JOINED_HOURS_AGO = 31 * 24
MANAGEMENT_REQUEST_HOURS_AGO = {"active": 20 * 24, "requested": 22.5}
# Changes older than this do not count on the Orders tab's badge.
ORDERS_VISIT_HOURS_AGO = 6


def list_member_events(marketplace: Marketplace) -> Iterator[Event]:
    for key, member in marketplace.content.members.items():
        joined_hours_ago = member.application.hours_ago if member.application else JOINED_HOURS_AGO
        yield Event(joined_hours_ago, partial(register_member, marketplace, key))
        if member.application:
            yield Event(
                joined_hours_ago, partial(submit_application, marketplace, key, member.application)
            )
        if member.shop and member.shop.managed_status != "none":
            yield Event(
                MANAGEMENT_REQUEST_HOURS_AGO[member.shop.managed_status],
                partial(request_management, marketplace, key, member.shop),
            )
        if member.shop:
            yield Event(ORDERS_VISIT_HOURS_AGO, partial(visit_orders_tab, marketplace, key))


def register_member(marketplace: Marketplace, key: str) -> None:
    member = marketplace.content.members[key]
    profile = (
        {"display_name": member.name, "birth_date": member.birth_date}
        if member.has_profile and not member.application
        else {"verification": VerificationStatus.NONE}
    )
    context = marketplace.runtime.create_context()
    with context.session:
        user = create_account(
            context,
            auth_subject=member.phone,
            email=f"{key}@example.com",
            role=member.role,
            **profile,
        )
        marketplace.tokens[key] = issue_token(context, user)
        context.session.commit()
    for address in member.addresses:
        body = {**address.model_dump(), "phone": member.phone}
        address_id = marketplace.call_api(key, "POST", "/addresses", body)["id"]
        marketplace.address_ids.setdefault(key, address_id)
    if member.shop:
        open_shop(marketplace, key, member.shop)


def open_shop(marketplace: Marketplace, key: str, shop: DemoShop) -> None:
    response = marketplace.call_api(key, "PATCH", "/shops/mine", {"name": shop.name})
    marketplace.shop_ids[key] = response["id"]
    if shop.account_number:
        holder_name = marketplace.content.members[key].name
        body = {"holderName": holder_name, "accountNumber": shop.account_number}
        marketplace.call_api(key, "PUT", "/shops/mine/payout-account", body)


def request_management(marketplace: Marketplace, key: str, shop: DemoShop) -> None:
    marketplace.call_api(key, "PUT", "/shops/mine/management")
    if shop.managed_status == "active":
        path = f"/staff/shops/{marketplace.shop_ids[key]}/decide"
        marketplace.call_api(REVIEWING_STAFF, "POST", path, {"decision": "approve"})


def visit_orders_tab(marketplace: Marketplace, key: str) -> None:
    marketplace.call_api(key, "POST", "/badges/visits", {"tab": "orders"})


def submit_application(marketplace: Marketplace, key: str, application: DemoApplication) -> None:
    member = marketplace.content.members[key]
    selfie_url, id_photo_url = marketplace.upload_photos(
        key, marketplace.photos["selfie", key] + marketplace.photos["id-card", key]
    )
    submission = {
        "displayName": member.name,
        "birthDate": member.birth_date.isoformat(),
        "phone": member.phone,
        "declaredWoman": True,
        "selfieUrl": selfie_url,
        "idPhotoUrl": id_photo_url,
    }
    request_id = marketplace.call_api(key, "POST", "/verification-requests", submission)["id"]
    if application.reject_reason:
        decision = {"decision": "reject", "reason": application.reject_reason}
        path = f"/verification-requests/{request_id}/decide"
        marketplace.call_api(REVIEWING_STAFF, "POST", path, decision)

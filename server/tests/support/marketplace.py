"""One caller for each role, and one resource in each state that an operation needs.

The seller owns the shop, and the buyer is the other party to every order, claim and thread.
Every personal value is unique, so that finding one in a response identifies its owner.
"""

import shutil
from dataclasses import dataclass, field
from datetime import date

import pytest
from sqlalchemy import update

from dev.database import delete_all_rows
from sorella.accounts.models import Role, VerificationStatus
from sorella.accounts.sign_in import issue_code
from sorella.accounts.tokens import issue_token
from sorella.audit.entries import record_audit_entry
from sorella.listings.models import ListingState
from sorella.listings.saved import add_saved_listing
from sorella.media.urls import parse_photo_id
from sorella.messaging.threads import open_listing_thread
from sorella.moderation.blocking import create_block
from sorella.moderation.schemas import SubjectRequest
from sorella.orders.models import OrderAlertType, OrderState
from sorella.shops.models import ManagedStatus, Shop
from sorella.verification.schemas import VerificationSubmission
from sorella.verification.submission import submit_request
from tests.support.claims import file_claim
from tests.support.factories import create_address, create_listing, create_photo_url, create_user
from tests.support.orders import add_payout_account, order_listing
from tests.support.safety import create_messages, create_report
from tests.support.selling import create_managed_shop
from tests.support.snapshots import Snapshot

ACCOUNTS = {
    "unverified": {"verification": VerificationStatus.NONE},
    "pending": {"verification": VerificationStatus.NONE},
    "rejected": {"verification": VerificationStatus.REJECTED},
    "blocked": {},
    "member": {},
    "buyer": {},
    "seller": {},
    "manager": {"role": Role.STAFF},
    "staff": {"role": Role.STAFF},
}
ROLES = ["anonymous", *ACCOUNTS]
NEW_PHONE = "+13125550199"
MESSAGE_TEXT = "I am away until the 14th."
REPORT_TEXT = "She asked me to pay outside the app."


@dataclass
class Caller:
    user_id: str | None = None
    headers: dict = field(default_factory=dict)
    address_id: str = "missing"
    # Her uploads that are not attached to anything.
    photo_urls: tuple = ("missing", "missing")
    private_values: dict = field(default_factory=dict)


def create_caller(context, role, index):
    values = {
        "surname": f"Surname{role.title()}",
        "sign_in_phone": f"415555011{index}",
        "contact_phone": f"415555012{index}",
        "address_phone": f"415555013{index}",
        "email": f"{role}-private@example.com",
        "birth_date": f"197{index}-02-03",
        "street": f"{role.title()} Private Lane",
        "postcode": f"ZZ{index} 9QX",
        "card": f"Card ending 900{index}",
    }
    user = create_user(
        context,
        auth_subject=f"+1{values['sign_in_phone']}",
        phone=f"+1{values['contact_phone']}",
        email=values["email"],
        display_name=f"{role.title()} {values['surname']}",
        birth_date=date.fromisoformat(values["birth_date"]),
        **ACCOUNTS[role],
    )
    address = create_address(
        context,
        user,
        line1=values["street"],
        postcode=values["postcode"],
        phone=f"+1{values['address_phone']}",
    )
    context.services.payment_gateway.set_card(user.id, values["card"][-4:])
    token = issue_token(context, user)
    return user, Caller(
        user_id=user.id,
        headers={"Authorization": f"Bearer {token}"},
        address_id=address.id,
        photo_urls=(create_photo_url(context, user), create_photo_url(context, user)),
        private_values={**values, "token": token},
    )


def create_shop_resources(context, users):
    seller = users["seller"]
    shop = create_managed_shop(context, seller)
    add_payout_account(context, shop)
    listing = create_listing(context, seller, quantity=20)
    record_audit_entry(context, users["manager"].id, "managed_shop.update_listing", listing.id)
    add_saved_listing(context, users["buyer"], listing.id)
    return {
        "shop": shop,
        "requested_shop": create_managed_shop(
            context, create_user(context), ManagedStatus.REQUESTED
        ),
        "listing": listing,
        "paused_listing": create_listing(context, seller, state=ListingState.PAUSED),
        "draft": create_listing(
            context, seller, state=ListingState.DRAFT, proposed_price_minor=5000
        ),
        "spare_address": create_address(context, seller),
    }


def create_order_resources(context, buyer, listing):
    states = {
        "paid_order": OrderState.PAID,
        "alerted_order": OrderState.ACCEPTED,
        "delivered_order": OrderState.DELIVERED,
        "disputed_order": OrderState.DELIVERED,
        "completed_order": OrderState.COMPLETED,
        "unpaid_order": OrderState.PENDING_PAYMENT,
    }
    orders = {name: order_listing(context, buyer, listing, state) for name, state in states.items()}
    orders["alerted_order"].set_alert(OrderAlertType.NOT_COLLECTED, context.get_time())
    return {**orders, "claim": file_claim(context, orders["disputed_order"])}


def create_safety_resources(context, users, listing):
    buyer, seller = users["buyer"], users["seller"]
    thread = open_listing_thread(context, buyer, listing.id)
    create_messages(context, thread, buyer, MESSAGE_TEXT)
    create_messages(context, thread, seller, "No problem.")
    blocked_thread = open_listing_thread(context, users["blocked"], listing.id)
    return {
        "thread": thread,
        "blocked_thread": blocked_thread,
        "block": create_block(context, seller, SubjectRequest(thread_id=blocked_thread.id)),
        "report": create_report(context, buyer, thread_id=thread.id, details=REPORT_TEXT),
    }


def submit_verification(context, user):
    submission = VerificationSubmission(
        display_name=user.display_name,
        birth_date=user.birth_date,
        phone=user.phone,
        declared_woman=True,
        selfie_url=create_photo_url(context, user),
        id_photo_url=create_photo_url(context, user),
    )
    return submit_request(context, user, submission)


class Marketplace:
    def __init__(self, app, context, backup_directory):
        self.app = app
        self.context = context
        self.callers = {"anonymous": Caller()}
        users = {}
        for index, role in enumerate(ACCOUNTS):
            users[role], self.callers[role] = create_caller(context, role, index)

        resources = create_shop_resources(context, users)
        resources |= create_order_resources(context, users["buyer"], resources["listing"])
        resources |= create_safety_resources(context, users, resources["listing"])
        resources["verification"] = submit_verification(context, users["pending"])
        issue_code(context, NEW_PHONE, "new@example.com", "192.0.2.1")

        self.sign_in_code = context.services.code_sender.get_last_code(NEW_PHONE)
        self.ids = {name: resource.id for name, resource in resources.items()} | {
            "listing_photo": resources["listing"].photo_ids[0],
            "claim_photo": resources["claim"].photo_ids[0],
            "id_photo": resources["verification"].id_photo_id,
            "unattached_photo": parse_photo_id(self.callers["seller"].photo_urls[0]),
        }
        self.snapshot = Snapshot(context, backup_directory)

    def prepare_state(self, role):
        """Undo earlier requests. For "staff" the shop is unmanaged, which makes her an outsider."""
        self.snapshot.restore_state()
        if role == "staff":
            self.context.session.execute(
                update(Shop).filter_by(id=self.ids["shop"]).values(managed_status="none")
            )
            self.context.session.commit()

    def send_request(self, role, method, path, headers=None, **options):
        headers = {**self.callers[role].headers, **(headers or {})}
        return self.app.test_client().open(
            path, method=method, headers=headers, buffered=True, **options
        )


@pytest.fixture(scope="module")
def marketplace(app, runtime, tmp_path_factory):
    """Built once per module, so a module that uses it cannot also use the `context` fixture."""
    context = runtime.create_context()
    delete_all_rows(context.session)
    context.services.state.clear()
    shutil.rmtree(context.settings.media_directory, ignore_errors=True)
    yield Marketplace(app, context, tmp_path_factory.mktemp("backup"))
    context.session.close()

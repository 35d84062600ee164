"""A valid request for each row of tests/access/matrix.txt."""

import json
import re
from dataclasses import dataclass, field
from io import BytesIO
from urllib.parse import parse_qsl, urlsplit

from sorella.media.urls import build_signed_photo_url, compute_signature
from sorella.shipping.events import SIGNATURE_HEADER, compute_event_signature
from tests.support.claims import CLAIM_TEXT
from tests.support.factories import create_jpeg
from tests.support.marketplace import MESSAGE_TEXT, NEW_PHONE

ACCOUNT_NUMBER = "GB33BUKB20201555555555"
# The marketplace resource that fills each path parameter, unless a request names another.
DEFAULT_RESOURCES = {
    "address_id": "spare_address",
    "block_id": "block",
    "claim_id": "claim",
    "listing_id": "listing",
    "order_id": "paid_order",
    "photo_id": "id_photo",
    "report_id": "report",
    "request_id": "verification",
    "shop_id": "shop",
    "thread_id": "thread",
}


@dataclass
class Sample:
    body: dict | None = None
    resource: str | None = None
    query: dict = field(default_factory=dict)
    # Other arguments of the test client's `open`.
    options: dict = field(default_factory=dict)


def build_account_samples(marketplace, caller):
    address = {
        "label": "Work",
        "line1": "9 New Street",
        "city": "Reno",
        "postcode": "89501",
        "phone": "202 555 0143",
    }
    submission = {
        "displayName": "Lena Okafor",
        "birthDate": "1995-03-14",
        "phone": "202 555 0143",
        "declaredWoman": True,
        "selfieUrl": caller.photo_urls[0],
        "idPhotoUrl": caller.photo_urls[1],
    }
    seller_phone = marketplace.callers["seller"].private_values["sign_in_phone"]
    return {
        "POST /auth/request-code": Sample({"phone": seller_phone}),
        "POST /auth/verify": Sample({"phone": NEW_PHONE, "code": marketplace.sign_in_code}),
        "POST /addresses": Sample(address),
        "PUT /addresses/{address_id}": Sample(address),
        "POST /badges/visits": Sample({"tab": "orders"}),
        "POST /verification-requests": Sample(submission),
        "POST /verification-requests/{request_id}/decide": Sample({"decision": "approve"}),
    }


def build_photo_samples(marketplace, _caller):
    context, photo_id = marketplace.context, marketplace.ids["id_photo"]
    signed = dict(parse_qsl(urlsplit(build_signed_photo_url(context, photo_id)).query))
    past_time = str(int(context.get_time().timestamp()) - 1)
    expired = {
        "expires": past_time,
        "signature": compute_signature(context.settings, photo_id, past_time),
    }
    path = "GET /media/{photo_id}"
    return {
        "POST /media": Sample(options={"data": {"file": (BytesIO(create_jpeg()), "photo.jpg")}}),
        f"{path} (listing)": Sample(resource="listing_photo"),
        f"{path}/thumbnail (listing)": Sample(resource="listing_photo"),
        f"{path} (claim)": Sample(resource="claim_photo"),
        f"{path} (unattached)": Sample(resource="unattached_photo"),
        f"{path} (signed)": Sample(query=signed),
        f"{path} (expired)": Sample(query=expired),
        f"{path} (altered expiry)": Sample(query={**signed, "expires": "9999999999"}),
        f"{path} (altered id)": Sample(resource="claim_photo", query=signed),
    }


def build_selling_samples(marketplace, caller):
    seller, shop_id = marketplace.callers["seller"], marketplace.ids["shop"]
    listing = {
        "title": "Linen shirt",
        "category": "clothes",
        "condition": "new",
        "priceMinor": 2500,
        "quantity": 1,
        "photoUrls": [caller.photo_urls[0]],
        "pickupAddressId": caller.address_id,
    }
    at_seller_address = {**listing, "pickupAddressId": seller.address_id}
    stock = {"quantity": 3, "expectedQuantity": 1}
    bank_account = {"holderName": "Lena Okafor", "accountNumber": ACCOUNT_NUMBER}
    return {
        "GET /listings": Sample(query={"q": "sundress"}),
        "GET /listings/{listing_id} (draft)": Sample(resource="draft"),
        "POST /listings": Sample(listing),
        "POST /listings (seller's shop)": Sample({**at_seller_address, "shopId": shop_id}),
        "POST /listings (seller's address)": Sample(at_seller_address),
        "POST /listings (seller's photo)": Sample({**listing, "photoUrls": [seller.photo_urls[0]]}),
        "PATCH /listings/{listing_id}": Sample({"title": "Silk sundress"}),
        "DELETE /listings/{listing_id}": Sample(resource="paused_listing"),
        "POST /listings/{listing_id}/resume": Sample(resource="paused_listing"),
        "POST /listings/{listing_id}/restock": Sample(stock, "paused_listing"),
        "POST /listings/{listing_id}/confirm-price": Sample({"priceMinor": 5000}, "draft"),
        "POST /listings/{listing_id}/decline-price": Sample({"priceMinor": 5000}, "draft"),
        "PATCH /shops/mine": Sample({"name": "New Leaf"}),
        "PUT /shops/mine/payout-account": Sample(bank_account),
        "GET /staff/shops": Sample(query={"managedStatus": "active"}),
        "POST /staff/shops/{shop_id}/decide": Sample({"decision": "approve"}, "requested_shop"),
    }


def build_order_samples(marketplace, caller):
    ids, buyer = marketplace.ids, marketplace.callers["buyer"]
    order = {"listingId": ids["listing"], "quantity": 2, "deliveryAddressId": caller.address_id}
    statement = {"text": CLAIM_TEXT, "photoUrls": [caller.photo_urls[0]]}
    event = json.dumps({"orderId": ids["alerted_order"], "event": "delivered"})
    signature = compute_event_signature(marketplace.context.settings, event)
    unsigned_event = {"data": event, "content_type": "application/json"}
    return {
        "GET /orders (sales)": Sample(query={"side": "selling"}),
        "GET /orders (seller's shop)": Sample(query={"shopId": ids["shop"]}),
        "GET /orders/{order_id} (unpaid)": Sample(resource="unpaid_order"),
        "POST /orders": Sample(order),
        "POST /orders (buyer's address)": Sample({**order, "deliveryAddressId": buyer.address_id}),
        "POST /orders/{order_id}/pay": Sample(resource="unpaid_order"),
        "POST /orders/{order_id}/confirm": Sample(resource="delivered_order"),
        "POST /courier/events": Sample(
            options={**unsigned_event, "headers": {SIGNATURE_HEADER: signature}}
        ),
        "POST /courier/events (unsigned)": Sample(options=unsigned_event),
        "POST /staff/order-alerts/{order_id}/retry": Sample(resource="alerted_order"),
        "POST /staff/order-alerts/{order_id}/cancel": Sample(resource="alerted_order"),
        "POST /staff/orders/{order_id}/mark-delivered": Sample(resource="alerted_order"),
        "POST /claims": Sample(
            {**statement, "orderId": ids["delivered_order"], "reason": "damaged"}
        ),
        "POST /claims/{claim_id}/reply": Sample(statement),
        "POST /claims/{claim_id}/decide": Sample({"decision": "refund"}),
        "POST /claims/{claim_id}/decide (reject)": Sample({"decision": "reject", "reason": "Worn"}),
    }


def build_safety_samples(marketplace, _caller):
    ids = marketplace.ids
    listing, thread = {"listingId": ids["listing"]}, {"threadId": ids["thread"]}
    message = {"body": MESSAGE_TEXT}
    return {
        "POST /threads": Sample({"listingId": ids["paused_listing"]}),
        "POST /threads (order)": Sample({"orderId": ids["paid_order"]}),
        "GET /threads/{thread_id}/messages/new": Sample(query={"afterSequence": 0}),
        "POST /threads/{thread_id}/messages": Sample(message),
        "POST /threads/{thread_id}/messages (blocked)": Sample(message, "blocked_thread"),
        "POST /threads/{thread_id}/read": Sample({"sequence": 2}),
        "POST /blocks": Sample(listing),
        "POST /blocks (thread)": Sample(thread),
        "POST /reports": Sample({**listing, "reason": "counterfeit"}),
        "POST /reports (thread)": Sample({**thread, "reason": "harassment"}),
        "POST /staff/reports/{report_id}/decide": Sample({"decision": "revoke", "reason": "Scam"}),
        "POST /staff/listings/{listing_id}/take-down": Sample({"reason": "Counterfeit"}),
    }


SAMPLE_BUILDERS = [
    build_account_samples,
    build_photo_samples,
    build_selling_samples,
    build_order_samples,
    build_safety_samples,
]


def get_sample(marketplace, role, request_name):
    """Return the sample of `request_name`. A request with no entry has no body or query."""
    for build_samples in SAMPLE_BUILDERS:
        if sample := build_samples(marketplace, marketplace.callers[role]).get(request_name):
            return sample
    return Sample()


def get_path_parameters(marketplace, path, sample):
    return {
        name: marketplace.ids[sample.resource or DEFAULT_RESOURCES[name]]
        for name in re.findall(r"{(\w+)}", path)
    }


def send_sample(marketplace, role, request_name, **overrides):
    """Send the sample as `role`. Keyword arguments override JSON fields."""
    method, path, *_ = request_name.split()
    sample = get_sample(marketplace, role, request_name)
    url = path.format(**get_path_parameters(marketplace, path, sample))
    body_options = {} if sample.body is None else {"json": {**sample.body, **overrides}}
    return marketplace.send_request(
        role, method, url, query_string=sample.query, **body_options, **sample.options
    )

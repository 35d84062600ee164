"""What the fake providers do from outside: post courier events and host the card page."""

import json

from flask import Blueprint, Flask, Response, current_app, render_template, request
from werkzeug.test import TestResponse

from dev.routes import get_fakes
from sorella.shipping.events import SIGNATURE_HEADER, compute_event_signature

TEST_CARDS = ("4242", "0341", "1881")

blueprint = Blueprint("dev_providers", __name__, url_prefix="/dev", template_folder="templates")


def post_courier_event(app: Flask, order_id: str, event: str) -> TestResponse:
    """Sign an event and send it through the real webhook handler."""
    body = json.dumps({"orderId": order_id, "event": event})
    signature = compute_event_signature(app.extensions["sorella"].settings, body)
    return app.test_client().post(
        "/courier/events",
        data=body,
        content_type="application/json",
        headers={SIGNATURE_HEADER: signature},
    )


@blueprint.post("/courier/events")
def send_courier_event() -> Response:
    body = request.get_json()
    response = post_courier_event(current_app, body.get("orderId"), body.get("event"))
    status = 200 if response.status_code == 204 else response.status_code
    return Response(response.data or "{}", status, mimetype="application/json")


@blueprint.route("/gateway/cards/<payer_id>", methods=["GET", "POST"])
def change_card(payer_id: str) -> str:
    gateway = get_fakes().payment_gateway
    is_saved = request.form.get("card") in TEST_CARDS
    if is_saved:
        gateway.set_card(payer_id, request.form["card"])
    return render_template(
        "change_card.html",
        cards=TEST_CARDS,
        current_card=gateway.get_card(payer_id),
        is_saved=is_saved,
    )

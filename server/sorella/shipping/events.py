"""The events that a courier posts to the webhook, and their signature."""

import enum
import hmac

from sorella.core.hashing import compute_keyed_hash
from sorella.core.settings import Settings

SIGNATURE_HEADER = "X-Courier-Signature"


class CourierEventType(enum.StrEnum):
    PICKED_UP = "picked_up"
    DELIVERED = "delivered"


def compute_event_signature(settings: Settings, body: str) -> str:
    return compute_keyed_hash(settings.courier_webhook_secret, body)


def is_valid_event_signature(settings: Settings, body: str, signature: str) -> bool:
    expected_signature = compute_event_signature(settings, body)
    return hmac.compare_digest(signature.lower().encode(), expected_signature.encode())

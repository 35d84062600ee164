"""Public and signed photo URLs."""

import hmac
import re

from sorella.context import Context
from sorella.core.hashing import compute_keyed_hash
from sorella.core.settings import Settings

SIGNATURE_LIFETIME_SECONDS = 600
# Expiry times are rounded down, so a refetch within this period returns the same URL.
SIGNATURE_STEP_SECONDS = 120
PHOTO_URL_PATTERN = re.compile(r"/media/([0-9a-f-]{36})$")


def build_photo_url(settings: Settings, photo_id: str) -> str:
    """Return the stable URL, which serves only listing photos."""
    return f"{settings.public_url}/media/{photo_id}"


def build_thumbnail_url(settings: Settings, photo_id: str) -> str:
    return f"{build_photo_url(settings, photo_id)}/thumbnail"


def parse_photo_id(url: str) -> str | None:
    match = PHOTO_URL_PATTERN.search(url)
    return match[1] if match else None


def compute_signature(settings: Settings, photo_id: str, expires: str) -> str:
    return compute_keyed_hash(settings.secret_key, f"photo:{photo_id}:{expires}")


def build_signed_photo_url(context: Context, photo_id: str) -> str:
    """Return a URL that serves a private photo for at most 10 minutes."""
    now = int(context.get_time().timestamp())
    expires = str(now - now % SIGNATURE_STEP_SECONDS + SIGNATURE_LIFETIME_SECONDS)
    signature = compute_signature(context.settings, photo_id, expires)
    return f"{build_photo_url(context.settings, photo_id)}?expires={expires}&signature={signature}"


def is_valid_signature(context: Context, photo_id: str, expires: str, signature: str) -> bool:
    expected_signature = compute_signature(context.settings, photo_id, expires)
    return hmac.compare_digest(
        signature.encode(), expected_signature.encode()
    ) and context.get_time().timestamp() < int(expires)

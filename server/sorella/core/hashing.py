import hashlib
import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, message: str) -> str:
    """Return the hexadecimal HMAC-SHA256 of `message`."""
    key = secret.get_secret_value().encode()
    return hmac.new(key, message.encode(), hashlib.sha256).hexdigest()

"""Sign-in by one-time code. A transaction locks the code row before the user row."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert

from sorella.accounts.models import SignInCode, User
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import ApiError, InvalidFieldsError, RateLimitError
from sorella.core.hashing import compute_keyed_hash
from sorella.core.rate_limits import RateLimit, consume_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

PHONE_RATE_LIMIT = RateLimit(
    "code_by_phone",
    5,
    timedelta(hours=1),
    "That’s too many codes for this number. Try again in an hour.",
)
CLIENT_RATE_LIMIT = RateLimit(
    "code_by_client",
    60,
    timedelta(hours=1),
    "Too many codes were requested from this network. Try again in an hour.",
)


class ExpiredCodeError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"code": "This code has expired or was already used. Ask for a new one."})


def hash_phone(context: Context, phone: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, f"phone:{phone}")


def hash_code(context: Context, phone: str, code: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, f"code:{phone}:{code}")


def find_user_by_phone(context: Context, phone: str) -> User | None:
    return context.session.scalar(select(User).where(User.auth_subject == phone))


def issue_code(context: Context, phone: str, new_email: str | None, client_address: str) -> None:
    """Replace the code of `phone` and send it. `new_email` applies only to a new account.

    Commits.
    """
    if not context.services.code_sender.is_available():
        raise ApiError(
            503, "codes_unavailable", "We can’t send codes right now. Try again in a minute."
        )
    consume_rate_limit(context, CLIENT_RATE_LIMIT, client_address)
    consume_rate_limit(context, PHONE_RATE_LIMIT, phone)
    user = find_user_by_phone(context, phone)
    email = user.email if user else new_email
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(context, phone, code),
        "email": email,
        "attempt_count": 0,
        "expires_at": context.get_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    context.session.execute(
        insert(SignInCode)
        .values(phone_hash=hash_phone(context, phone), **values)
        .on_duplicate_key_update(values)
    )
    context.session.commit()
    context.services.code_sender.send_code(phone, email, code)


def consume_code(context: Context, phone: str, code: str) -> SignInCode:
    """Delete and return the matching code row. A mismatch commits the attempt, then raises."""
    stored_code = context.session.get(SignInCode, hash_phone(context, phone), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= context.get_time():
        raise ExpiredCodeError
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise RateLimitError("That’s too many tries for this code. Ask for a new one.")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(context, phone, code)):
        stored_code.attempt_count += 1
        context.session.commit()
        has_attempts = stored_code.attempt_count < MAX_ATTEMPT_COUNT
        advice = "Enter it again." if has_attempts else "Ask for a new one."
        raise InvalidFieldsError({"code": f"That code isn’t right. {advice}"})
    context.session.delete(stored_code)
    return stored_code


def authenticate_code(context: Context, phone: str, code: str) -> User:
    """Return the account of `phone`, which is created on its first sign-in."""
    stored_code = consume_code(context, phone, code)
    user = find_user_by_phone(context, phone)
    if user is None:
        user = User(auth_subject=phone, email=stored_code.email, created_at=context.get_time())
        context.session.add(user)
        context.session.flush()
        return user
    lock_entity(context.session, user)
    # The account may have been created, changed or released since the code was sent.
    if user.email != stored_code.email or user.auth_subject != phone:
        raise ExpiredCodeError
    return user


def revoke_code(context: Context, phone: str) -> None:
    context.session.execute(
        delete(SignInCode).where(SignInCode.phone_hash == hash_phone(context, phone))
    )


def delete_expired_codes(context: Context) -> None:
    context.session.execute(delete(SignInCode).where(SignInCode.expires_at <= context.get_time()))
    context.session.commit()

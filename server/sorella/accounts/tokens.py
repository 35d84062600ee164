"""Session tokens, stored only as hashes."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import bindparam, delete, update
from sqlalchemy.orm import make_transient_to_detached

from sorella.accounts.models import Role, SessionToken, User, VerificationStatus
from sorella.context import Context
from sorella.core.errors import UnauthorizedError
from sorella.core.json_rows import JsonRow, fetch_json_rows, parse_json_time, select_json_rows

TOKEN_IDLE_LIFETIME = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(hours=1)

SELECT_TOKEN_USER = (
    select_json_rows(
        User.id,
        User.role,
        User.verification,
        User.display_name,
        User.created_at,
        SessionToken.last_used_at,
    )
    .join_from(SessionToken, User)
    .where(SessionToken.token_hash == bindparam("token_hash"), User.deleted_at.is_(None))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(context: Context, user: User) -> str:
    token = secrets.token_urlsafe(32)
    context.session.add(
        SessionToken(token_hash=hash_token(token), user=user, last_used_at=context.get_time())
    )
    return token


def attach_user(context: Context, row: JsonRow) -> User:
    """Return the user of `row`. Reading one of her contact details loads them all."""
    user = User(
        id=row["id"],
        role=Role(row["role"]),
        verification=VerificationStatus(row["verification"]),
        display_name=row["display_name"],
        created_at=parse_json_time(row["created_at"]),
        deleted_at=None,
    )
    make_transient_to_detached(user)
    context.session.add(user)
    return user


def authenticate_token(context: Context, token: str) -> User:
    """Return the owner of `token` and extend its life, or raise UnauthorizedError."""
    token_hash = hash_token(token)
    rows = fetch_json_rows(context.session, SELECT_TOKEN_USER, {"token_hash": token_hash})
    if not rows:
        raise UnauthorizedError
    last_used_at = parse_json_time(rows[0]["last_used_at"])
    now = context.get_time()
    if now - last_used_at >= TOKEN_IDLE_LIFETIME:
        raise UnauthorizedError
    if now - last_used_at >= LAST_USE_RESOLUTION:
        context.session.execute(
            update(SessionToken)
            .where(SessionToken.token_hash == token_hash)
            .values(last_used_at=now)
        )
        context.session.commit()
    return attach_user(context, rows[0])


def revoke_token(context: Context, token: str) -> None:
    context.session.execute(
        delete(SessionToken).where(SessionToken.token_hash == hash_token(token))
    )


def revoke_user_tokens(context: Context, user: User) -> None:
    context.session.execute(delete(SessionToken).where(SessionToken.user_id == user.id))


def delete_expired_tokens(context: Context) -> None:
    cutoff = context.get_time() - TOKEN_IDLE_LIFETIME
    context.session.execute(delete(SessionToken).where(SessionToken.last_used_at < cutoff))
    context.session.commit()

"""Session tokens, stored only as hashes."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import bindparam, delete, select, update

from sorella.accounts.models import SessionToken, User
from sorella.context import Context
from sorella.core.errors import UnauthorizedError

TOKEN_IDLE_LIFETIME = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(hours=1)

SELECT_TOKEN_USER = (
    select(User, SessionToken.last_used_at)
    .join(SessionToken)
    .where(SessionToken.token_hash == bindparam("token_hash"))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(context: Context, user: User) -> str:
    token = secrets.token_urlsafe(32)
    context.session.add(
        SessionToken(token_hash=hash_token(token), user=user, last_used_at=context.get_time())
    )
    return token


def authenticate_token(context: Context, token: str) -> User:
    """Return the owner of `token` and extend its life, or raise UnauthorizedError."""
    token_hash = hash_token(token)
    row = context.session.execute(SELECT_TOKEN_USER, {"token_hash": token_hash}).first()
    if row is None:
        raise UnauthorizedError
    user, last_used_at = row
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
    return user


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

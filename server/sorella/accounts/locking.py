from sorella.accounts.models import User
from sorella.context import Context
from sorella.core.database import lock_entity
from sorella.core.errors import UnauthorizedError


def lock_caller(context: Context, user: User) -> None:
    """Lock the caller's row, or raise UnauthorizedError if her account was just deleted."""
    lock_entity(context.session, user)
    if user.deleted_at:
        raise UnauthorizedError

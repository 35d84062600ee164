"""The `accounts` commands that also change listings."""

import click
from flask.cli import with_appcontext

from sorella.accounts.commands import commit_action, lock_account
from sorella.accounts.tokens import revoke_user_tokens
from sorella.endpoints import get_context
from sorella.moderation.sanctions import pause_member_listings


@click.command("release-phone")
@click.argument("phone")
@with_appcontext
def release_phone(phone: str) -> None:
    """Free PHONE for a new account.

    Its current account can no longer sign in, and her listings are paused.
    """
    user = lock_account(phone)
    user.auth_subject = None
    revoke_user_tokens(get_context(), user)
    pause_member_listings(get_context(), user)
    commit_action("account.release_phone", user)

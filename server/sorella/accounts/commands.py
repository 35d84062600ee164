"""Operator commands, run as `flask --app sorella.wsgi accounts <command>`."""

import click
from flask.cli import AppGroup

from sorella.accounts.emails import normalize_email
from sorella.accounts.models import Role, User
from sorella.accounts.phones import normalize_phone
from sorella.accounts.sign_in import find_user_by_phone
from sorella.accounts.tokens import revoke_user_tokens
from sorella.audit.entries import record_audit_entry
from sorella.core.database import lock_entity
from sorella.core.errors import InvalidFieldsError
from sorella.endpoints import get_context

command_group = AppGroup("accounts", help="Administer member accounts.")


def lock_account(phone: str) -> User:
    context = get_context()
    try:
        auth_subject = normalize_phone(phone, context.settings.phone_region)
    except InvalidFieldsError as error:
        raise click.ClickException(f"Invalid phone number: phone={phone!r}") from error
    user = find_user_by_phone(context, auth_subject)
    if user:
        lock_entity(context.session, user)
    if user is None or user.auth_subject != auth_subject:
        raise click.ClickException(f"No account found: phone={auth_subject!r}")
    return user


def commit_action(action: str, user: User) -> None:
    context = get_context()
    record_audit_entry(context, None, action, user.id)
    context.session.commit()
    click.echo(f"Committed: action={action}, user_id={user.id}")


@command_group.command("grant-staff")
@click.argument("phone")
def grant_staff_role(phone: str) -> None:
    """Give the staff role to the account that signs in with PHONE."""
    user = lock_account(phone)
    user.role = Role.STAFF
    commit_action("account.grant_staff", user)


@command_group.command("revoke-staff")
@click.argument("phone")
def revoke_staff_role(phone: str) -> None:
    """Take the staff role from the account that signs in with PHONE."""
    user = lock_account(phone)
    user.role = Role.MEMBER
    commit_action("account.revoke_staff", user)


@command_group.command("change-email")
@click.argument("phone")
@click.argument("email", type=normalize_email)
def change_email(phone: str, email: str) -> None:
    """Send the codes of PHONE to EMAIL, and revoke the account's tokens."""
    user = lock_account(phone)
    user.email = email
    revoke_user_tokens(get_context(), user)
    commit_action("account.change_email", user)

"""Flask CLI commands."""

import click
from flask.cli import with_appcontext

from sallang.core.transactions import transaction
from sallang.users.models import UserRole
from sallang.users.roles import set_role
from sallang.users.schemas import normalize_identifier
from sallang.users.service import get_or_create_user


@click.command("create-admin")
@click.argument("identifier", type=normalize_identifier)
@with_appcontext
def create_admin(identifier: str) -> None:
    """Make the account with this e-mail address or phone number an admin, creating it if needed."""
    with transaction():
        set_role(get_or_create_user(identifier), UserRole.ADMIN)
    click.echo(f"{identifier} is an admin and can sign in with a code.")

"""The operator's commands: `flask accounts <command>`."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from waypost.accounts.models import User
from waypost.accounts.moderation import block_slug, restore_user, suspend_user, unblock_slug
from waypost.extensions import db
from waypost.slugs.models import SlugRecord


@click.command("block-slug")
@click.argument("slug")
@with_appcontext
def block_slug_command(slug: str) -> None:
    """Answer not-found for SLUG, whatever its owner's settings are."""
    record = _lock_slug_record(slug)
    owner = db.session.get_one(User, record.owner_id)
    block_slug(record)
    click.echo(f"Blocked {record.target_type} {record.slug}, owned by {owner.email}")


@click.command("unblock-slug")
@click.argument("slug")
@with_appcontext
def unblock_slug_command(slug: str) -> None:
    """Serve SLUG again."""
    record = _lock_slug_record(slug)
    unblock_slug(record)
    click.echo(f"Unblocked {record.target_type} {record.slug}")


@click.command("suspend")
@click.argument("email")
@with_appcontext
def suspend_command(email: str) -> None:
    """End the sessions of EMAIL, refuse its sign-ins, and answer not-found for its slugs."""
    user = _get_user(email)
    slug_count = suspend_user(user)
    click.echo(f"Suspended {user.email}; slug_count={slug_count}")


@click.command("restore")
@click.argument("email")
@with_appcontext
def restore_command(email: str) -> None:
    """Lift the suspension of EMAIL."""
    user = _get_user(email)
    restore_user(user)
    click.echo(f"Restored {user.email}")


COMMANDS = [block_slug_command, unblock_slug_command, suspend_command, restore_command]


def _lock_slug_record(slug: str) -> SlugRecord:
    statement = select(SlugRecord).where(SlugRecord.slug == slug.lower()).with_for_update()
    record = db.session.scalar(statement)
    if record is None:
        raise click.ClickException(f"slug {slug!r} does not exist")
    return record


def _get_user(email: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email.lower()))
    if user is None:
        raise click.ClickException(f"No user has the email {email!r}")
    return user

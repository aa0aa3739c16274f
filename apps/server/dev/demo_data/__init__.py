"""The demo account."""

from sqlalchemy import func, select

from dev.demo_data.links import seed_links
from dev.demo_data.pages import seed_pages
from dev.demo_data.qr_codes import seed_qr_codes
from waypost.accounts.models import User
from waypost.accounts.users import get_or_create_user
from waypost.extensions import db

DEMO_EMAIL = "demo@waypost.example"


def seed_demo_account() -> User:
    """Create the demo account with its data, unless it exists."""
    with db.engine.begin() as lock_connection:
        lock_connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(DEMO_EMAIL))))
        user = db.session.scalar(select(User).where(User.email == DEMO_EMAIL))
        if user is None:
            user = get_or_create_user(DEMO_EMAIL)
            seed_links(user.id)
            seed_pages(user.id)
            seed_qr_codes(user.id)
            db.session.commit()
    return user

"""Routes through which automated tests sign in. Only a temporary server registers them."""

from typing import Any

from apiflask import APIBlueprint
from flask import request

from dev.console_mailer import INBOX_KEY_PREFIX
from dev.demo_data import seed_demo_account
from waypost.accounts.users import get_or_create_user
from waypost.auth.sessions import start_session
from waypost.runtime import get_runtime

blueprint = APIBlueprint("test_login", __name__, url_prefix="/app/dev", enable_openapi=False)


@blueprint.post("/sign-in")
def sign_in() -> dict[str, Any]:
    return start_session(get_or_create_user(request.json["email"])).model_dump(mode="json")


@blueprint.post("/demo")
def sign_in_to_demo_account() -> dict[str, Any]:
    return start_session(seed_demo_account()).model_dump(mode="json")


@blueprint.get("/inbox/<email>")
def pop_latest_subject(email: str) -> dict[str, str | None]:
    subject: Any = get_runtime().redis.getdel(INBOX_KEY_PREFIX + email)
    return {"subject": subject and subject.decode()}

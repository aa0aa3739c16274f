"""Six-digit email sign-in codes."""

import hashlib
import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from waypost.auth.models import SignInCode
from waypost.errors import ApiError
from waypost.extensions import db
from waypost.runtime import get_current_time, get_runtime

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def issue_code(email: str, reset_attempt_count: bool) -> str:
    """Create a code for `email`, replacing the previous one, and return its plain text."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(email, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    attempt_count = 0 if reset_attempt_count else SignInCode.attempt_count
    db.session.execute(
        insert(SignInCode)
        .values(email=email, attempt_count=0, **values)
        .on_conflict_do_update(
            index_elements=[SignInCode.email], set_={"attempt_count": attempt_count, **values}
        )
    )
    db.session.commit()
    return code


def redeem_code(email: str, code: str) -> None:
    """Delete the matching code in the caller's transaction, or raise a 422."""
    stored = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= get_current_time()
        or stored.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise _create_code_error("code_expired", "That code has expired. Ask for a new one.")
    if not hmac.compare_digest(stored.code_hash, _hash_code(email, code)):
        stored.attempt_count += 1
        db.session.commit()
        raise _create_code_error("code_incorrect", "That code isn’t right. Check it and try again.")
    db.session.delete(stored)


def _hash_code(email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversible by enumeration.
    key = get_runtime().settings.secret_key.encode()
    return hmac.new(key, f"{email}:{code}".encode(), hashlib.sha256).hexdigest()


def _create_code_error(error_code: str, user_message: str) -> ApiError:
    return ApiError(422, error_code, "code was rejected", {"code": [user_message]})

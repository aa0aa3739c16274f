import logging

from celery import Task, shared_task
from flask import render_template
from flask_mail import Message
from requests import RequestException
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError

from waypost.auth.codes import issue_code
from waypost.auth.identities import decrypt_refresh_token
from waypost.auth.models import SignInCode, UserSession
from waypost.auth.oidc_client import revoke_refresh_token
from waypost.extensions import db
from waypost.runtime import get_current_time, get_runtime

logger = logging.getLogger(__name__)


# smtplib's exceptions derive from OSError.
@shared_task(bind=True, autoretry_for=(OSError, OperationalError), retry_backoff=2, max_retries=7)
def send_sign_in_code(task: "Task[[str], None]", email: str) -> None:
    """Generate the code in the worker, so that its plain text never enters the broker."""
    # Retries share one attempt count, so that an SMTP outage does not allow more guesses.
    code = issue_code(email, reset_attempt_count=task.request.retries == 0)
    message = Message(
        subject=f"{code} is your Waypost code",
        recipients=[email],
        body=render_template("mail/sign_in_code.txt", code=code),
        html=render_template("mail/sign_in_code.html", code=code),
    )
    try:
        get_runtime().dependencies.mailer.send_message(message)
    except OSError as error:
        logger.warning("Sign-in email failed with %s", type(error).__name__)
        raise


@shared_task(
    autoretry_for=(RequestException,), retry_backoff=30, retry_backoff_max=1800, max_retries=50
)
def revoke_provider_token(provider_name: str, encrypted_refresh_token: str) -> None:
    provider = get_runtime().dependencies.oidc_providers[provider_name]
    revoke_refresh_token(provider, decrypt_refresh_token(encrypted_refresh_token))


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at < now))
    db.session.commit()

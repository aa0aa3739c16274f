from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from waypost.auth.oidc_providers import ProviderName
from waypost.schemas import RequestSchema, ResponseSchema, constrain_text, create_field_error


def normalize_email(text: str) -> str:
    try:
        address = validate_email(
            text.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError:
        raise create_field_error("Enter a valid email address") from None
    return str(address.ascii_email).lower()


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
# The format of an RFC 7636 verifier, which also fits a challenge and a single-use token.
RandomToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class CodeRequest(RequestSchema):
    email: Email


class CodeVerification(RequestSchema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    # From an `EmailConfirmation`. Links its provider identity to the account.
    confirmation_token: RandomToken | None = None


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    created_at: datetime


class SessionResponse(ResponseSchema):
    token: str
    user: UserResponse


class SocialSignInRequest(RequestSchema):
    provider: ProviderName
    redirect_url: Annotated[str, constrain_text(512)]
    # The S256 PKCE challenge.
    code_challenge: RandomToken


class SocialAuthorization(ResponseSchema):
    authorization_url: str


class SocialCodeExchange(RequestSchema):
    code: RandomToken
    code_verifier: RandomToken


class EmailConfirmation(ResponseSchema):
    email: str
    confirmation_token: str


class SocialSignInResult(ResponseSchema):
    """Exactly one of the fields is null."""

    session: SessionResponse | None
    email_confirmation: EmailConfirmation | None

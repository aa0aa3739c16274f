from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from waypost.schemas import RequestSchema, ResponseSchema, create_field_error


def normalize_email(text: str) -> str:
    try:
        address = validate_email(
            text.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError:
        raise create_field_error("Enter a valid email address") from None
    return str(address.ascii_email).lower()


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]


class CodeRequest(RequestSchema):
    email: Email


class CodeVerification(RequestSchema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    created_at: datetime


class SessionResponse(ResponseSchema):
    token: str
    user: UserResponse

"""Base classes and field types shared by the API schemas."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)
from pydantic_core import PydanticCustomError

# PostgreSQL text cannot hold U+0000.
NO_NULL_PATTERN = r"^[^\x00]*$"


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")

    def get_provided_fields(self) -> dict[str, Any]:
        """Return the fields present in the request, so that PATCH keeps the absent ones."""
        return self.model_dump(include=self.model_fields_set)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(from_attributes=True)


def create_field_error(user_message: str) -> PydanticCustomError:
    """Build a validator error whose text reaches `field_errors` without a prefix."""
    return PydanticCustomError("invalid_value", "{text}", {"text": user_message})


def constrain_text(max_length: int, min_length: int = 0, strip: bool = True) -> StringConstraints:
    """Return the constraints that every stored or queried text field needs."""
    return StringConstraints(
        strip_whitespace=strip,
        min_length=min_length,
        max_length=max_length,
        pattern=NO_NULL_PATTERN,
    )


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _convert_to_utc(value: datetime) -> datetime:
    if not 1970 <= value.year <= 2999:
        raise create_field_error("Choose a date between 1970 and 2999")
    return value.astimezone(UTC)


BlankAsNone = BeforeValidator(_convert_blank_to_none)
Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]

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
    ValidationInfo,
    model_validator,
)
from pydantic_core import PydanticCustomError

# PostgreSQL text cannot hold U+0000.
NO_NULL_PATTERN = r"^[^\x00]*$"
# More than any schema has. Each unknown field is one error, and a body can hold 100,000 of them.
MAX_FIELD_COUNT = 30
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, value: object) -> object:
        if isinstance(value, dict) and len(value) > MAX_FIELD_COUNT:
            raise create_field_error("There are too many fields")
        return value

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
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise create_field_error("Choose a date between 1970 and 2999")
    return value.astimezone(UTC)


def _check_end_after_start(end_at: datetime, info: ValidationInfo) -> datetime:
    start_at = info.data.get("start_at")
    if start_at and end_at <= start_at:
        raise create_field_error("Choose an end that is after the start")
    return end_at


HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")]
BlankAsNone = BeforeValidator(_convert_blank_to_none)
Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
# Declare it after the schema's `start_at`, which its validator reads.
EndTimestamp = Annotated[Timestamp, AfterValidator(_check_end_after_start)]

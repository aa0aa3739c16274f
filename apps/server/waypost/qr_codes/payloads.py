"""The fields of each template. The app builds the encoded text from them."""

import re
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from waypost.schemas import (
    EndTimestamp,
    RequestSchema,
    Timestamp,
    constrain_text,
    create_field_error,
)
from waypost.urls import WebUrl, normalize_web_url

QrTemplate = Literal["url", "text", "vcard", "wifi", "event", "location", "email", "sms", "phone"]

# The capacity of the largest QR code (version 40) in byte mode, by error-correction level.
MAX_BYTE_COUNTS = {"L": 2953, "M": 2331, "Q": 1663, "H": 1273}
MAX_SSID_BYTE_COUNT = 32


def _check_phone_number(text: str) -> str:
    if not re.fullmatch(r"\+?[0-9]{3,15}", re.sub(r"[ ().\-/]", "", text)):
        raise create_field_error("Enter a phone number, like +44 20 7946 0000")
    return text


def _check_email_address(text: str) -> str:
    if not re.fullmatch(r"[^\s@]+@[^\s@.]+(\.[^\s@.]+)+", text):
        raise create_field_error("Enter an email address, like name@example.org")
    return text


ShortText = Annotated[str, constrain_text(200)]
LongText = Annotated[str, constrain_text(MAX_BYTE_COUNTS["L"])]
PhoneText = Annotated[str, constrain_text(40)]
EmailText = Annotated[str, constrain_text(254)]


class UrlPayload(RequestSchema):
    url: WebUrl


class TextPayload(RequestSchema):
    text: Annotated[str, constrain_text(MAX_BYTE_COUNTS["L"], min_length=1, strip=False)]


class VcardPayload(RequestSchema):
    last_name: ShortText = ""
    organization: ShortText = ""
    # Declared after the two fields that its validator reads.
    first_name: ShortText = Field(default="", validate_default=True)
    job_title: ShortText = ""
    phone: Annotated[PhoneText, AfterValidator(lambda text: text and _check_phone_number(text))] = (
        ""
    )
    email: Annotated[
        EmailText, AfterValidator(lambda text: text and _check_email_address(text))
    ] = ""
    website: Annotated[LongText, AfterValidator(lambda text: text and normalize_web_url(text))] = ""
    address: ShortText = ""
    note: LongText = ""

    @field_validator("first_name")
    @classmethod
    def require_name(cls, first_name: str, info: ValidationInfo) -> str:
        if not (first_name or info.data.get("last_name") or info.data.get("organization")):
            raise create_field_error("Enter a name or a company")
        return first_name


class WifiPayload(RequestSchema):
    ssid: Annotated[str, constrain_text(MAX_SSID_BYTE_COUNT, min_length=1, strip=False)]
    security_type: Literal["WPA", "WEP", "nopass"] = "WPA"
    password: Annotated[str, constrain_text(64, strip=False)] = Field(
        default="", validate_default=True
    )
    is_hidden: bool = False

    @field_validator("ssid")
    @classmethod
    def check_ssid_size(cls, ssid: str) -> str:
        if len(ssid.encode()) > MAX_SSID_BYTE_COUNT:
            raise create_field_error("That is too long for a network name")
        return ssid

    @field_validator("password")
    @classmethod
    def match_security_type(cls, password: str, info: ValidationInfo) -> str:
        if info.data.get("security_type") == "nopass":
            return ""
        if not password:
            raise create_field_error("Enter the password")
        return password


class EventPayload(RequestSchema):
    title: Annotated[str, constrain_text(200, min_length=1)]
    start_at: Timestamp
    end_at: EndTimestamp
    location: ShortText = ""
    description: LongText = ""


class LocationPayload(RequestSchema):
    latitude: float = Field(ge=-90, le=90, allow_inf_nan=False)
    longitude: float = Field(ge=-180, le=180, allow_inf_nan=False)


class EmailPayload(RequestSchema):
    email: Annotated[EmailText, AfterValidator(_check_email_address)]
    subject: ShortText = ""
    body: LongText = ""


class SmsPayload(RequestSchema):
    phone: Annotated[PhoneText, AfterValidator(_check_phone_number)]
    message: LongText = ""


class PhonePayload(RequestSchema):
    phone: Annotated[PhoneText, AfterValidator(_check_phone_number)]


QrPayload = (
    UrlPayload
    | TextPayload
    | VcardPayload
    | WifiPayload
    | EventPayload
    | LocationPayload
    | EmailPayload
    | SmsPayload
    | PhonePayload
)

PAYLOAD_SCHEMAS: dict[QrTemplate, type[QrPayload]] = {
    "url": UrlPayload,
    "text": TextPayload,
    "vcard": VcardPayload,
    "wifi": WifiPayload,
    "event": EventPayload,
    "location": LocationPayload,
    "email": EmailPayload,
    "sms": SmsPayload,
    "phone": PhonePayload,
}

"""A contact block as a vCard 3.0 file (RFC 2426)."""

import re

from waypost.pages.blocks import ContactData

MAX_LINE_BYTES = 75


def build_vcard(contact: ContactData) -> str:
    given_names, _, family_name = contact.name.rpartition(" ")
    properties = {
        "VERSION": "3.0",
        "N": f"{_escape_text(family_name)};{_escape_text(given_names)};;;",
        "FN": _escape_text(contact.name),
        "ORG": _escape_text(contact.organization),
        "TITLE": _escape_text(contact.job_title),
        "TEL": contact.phone,
        "EMAIL;TYPE=INTERNET": _escape_text(contact.email),
        "URL": contact.website,
        "ADR": contact.address and f";;{_escape_text(contact.address)};;;;",
    }
    lines = [f"{name}:{value}" for name, value in properties.items() if value]
    return "".join(f"{_fold_line(line)}\r\n" for line in ["BEGIN:VCARD", *lines, "END:VCARD"])


def _escape_text(text: str | None) -> str:
    return r"\n".join(re.sub(r"[\\,;]", r"\\\g<0>", text or "").splitlines())


def _fold_line(line: str) -> str:
    """Continue a long line after CRLF and a space, never inside a UTF-8 sequence."""
    segments = [""]
    for character in line:
        if len((segments[-1] + character).encode()) > MAX_LINE_BYTES:
            segments.append(" ")
        segments[-1] += character
    return "\r\n".join(segments)

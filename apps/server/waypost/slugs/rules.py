"""What makes a slug valid."""

import re
import secrets
from typing import Annotated

from pydantic import AfterValidator

from waypost.schemas import create_field_error

SLUG_PATTERN = "[a-z0-9-]{3,40}"
RESERVED_SLUGS = frozenset({"api", "admin", "app"})
GENERATED_SLUG_LENGTH = 6
# Omits 0, 1, i, l and o, which are confused in print.
GENERATED_SLUG_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"

# Accepts the slash or sentence punctuation that often trails a pasted link.
_VISITOR_PATH_PATTERN = re.compile(rf"/({SLUG_PATTERN})[/.,;:!)]*", re.IGNORECASE | re.ASCII)


def normalize_slug(text: str) -> str:
    slug = text.strip().lower()
    if not re.fullmatch(SLUG_PATTERN, slug):
        raise create_field_error("Use 3 to 40 letters, numbers or hyphens")
    if slug in RESERVED_SLUGS:
        raise create_field_error("That name is reserved")
    return slug


def parse_slug_path(path: str) -> str | None:
    """Return the slug that a visitor's request `path` names, or None."""
    match = _VISITOR_PATH_PATTERN.fullmatch(path)
    return match[1].lower() if match else None


def generate_slug() -> str:
    return "".join(secrets.choice(GENERATED_SLUG_ALPHABET) for _ in range(GENERATED_SLUG_LENGTH))


SlugText = Annotated[str, AfterValidator(normalize_slug)]

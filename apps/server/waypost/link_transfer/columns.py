"""The column names of the supported exports."""

import re

from waypost.errors import InvalidFieldsError

# Each field's headers, without case, spaces or punctuation. In each row, the first of them with a
# value counts: Bitly fills "Custom Link" only for some links.
HEADERS_BY_FIELD = {
    "destination_url": [
        *("destinationurl", "destination", "longurl", "longlink", "originalurl", "targeturl"),
        *("target", "url", "urls"),
    ],
    "slug": [
        *("slug", "shortcode", "keyword", "backhalf", "customlink", "shortlink", "shorturl"),
        *("bitlink", "source", "link"),
    ],
    "title": ["title", "name"],
    "tags": ["tags", "tag"],
    "created_at": ["createdat", "datecreated", "created", "creationdate", "timestamp", "date"],
    "clicks": ["clicks", "totalclicks", "engagements", "visits", "hits"],
    "imported_clicks": ["importedclicks"],
    "enabled": ["enabled"],
    "start_at": ["startat"],
    "end_at": ["endat", "expiresat"],
    "click_limit": ["clicklimit"],
    "fallback_url": ["fallbackurl"],
    "forward_query": ["forwardquery"],
    "sensitive": ["sensitive"],
    "has_password": ["haspassword"],
    "rules": ["rules"],
    "rotation": ["rotation"],
}
LINK_HEADERS = ("link", "links")

# The indexes of each field's columns, in order of precedence.
Columns = dict[str, list[int]]


class InvalidFileError(InvalidFieldsError):
    def __init__(self, user_message: str) -> None:
        super().__init__({"file": [user_message]})


def match_columns(header: list[str]) -> Columns | None:
    """Return None unless `header` names a destination column."""
    names = [re.sub(r"[\W_]", "", cell.lower()) for cell in header]
    # "Source" is the slug beside the "Target" of YOURLS, and a traffic source anywhere else.
    if "target" not in names:
        names = ["" if name == "source" else name for name in names]
    # "Link" is the short link in Bitly's export, and the destination in a hand-made sheet.
    if {*HEADERS_BY_FIELD["destination_url"], "customlink"}.isdisjoint(names):
        names = ["url" if name in LINK_HEADERS else name for name in names]

    columns = {
        field: indexes
        for field, headers in HEADERS_BY_FIELD.items()
        if (indexes := [names.index(name) for name in headers if name in names])
    }
    if "destination_url" not in columns:
        return None
    for index in (index for indexes in columns.values() for index in indexes):
        if names.count(names[index]) > 1:
            raise InvalidFileError(f"Two columns are called “{header[index]}”. Remove one of them.")
    # A second URL column, such as "URL" beside "Long URL", is not a fallback for the first.
    columns["destination_url"] = columns["destination_url"][:1]
    return columns

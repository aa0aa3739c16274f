"""Files from other services, and files as people save them."""

from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from waypost.link_transfer.cells import infer_date_order, parse_count, parse_date
from waypost.link_transfer.reading import MAX_ROW_COUNT

TEA_URL = "https://example.org/tea?size=1,2"
PLAIN_FILE = f'Slug,Destination URL,Title\ntea,"{TEA_URL}",Thé vert\n'


@pytest.mark.parametrize(
    ("contents", "expected_fields"),
    [
        (
            "Link,Custom Link,Date created,Title,Destination URL,Engagements,Status\n"
            f'sho.rt/9zX1,sho.rt/tea,2025-11-02,Thé vert,"{TEA_URL}",41,Active',
            {"title": "Thé vert", "created_at": "2025-11-02T00:00:00Z"},
        ),
        (
            "Link,Custom Link,Date created,Title,Destination URL,Engagements,Status\n"
            f'sho.rt/tea,,2025-11-02,,"{TEA_URL}",41,Active',
            {"title": None},
        ),
        (
            "Short link,Destination URL,Clicks,Created at,Tags\n"
            f'https://sho.rt/tea,"{TEA_URL}",41,2025-11-02T07:45:00.000Z,"shop, drinks"',
            {"tags": ["shop", "drinks"], "created_at": "2025-11-02T07:45:00Z"},
        ),
        (
            "createdAt,domain,shortCode,shortUrl,longUrl,title,tags,visits\n"
            f'2025-11-02T08:45:00+01:00,,tea,https://sho.rt/tea,"{TEA_URL}",Tea,shop|drinks,41',
            {"tags": ["shop", "drinks"], "created_at": "2025-11-02T07:45:00Z", "title": "Tea"},
        ),
        (f'source,target,hits\n/tea/,"{TEA_URL}",41', {"created_at": "2027-03-10T12:00:00Z"}),
    ],
    ids=["bitly-custom", "bitly", "dub", "shlink", "yourls"],
)
def test_export_of_another_service_carries_over(import_csv, list_links, contents, expected_fields):
    import_csv(contents)
    (link,) = list_links()
    expected = {"slug": "tea", "destination_url": TEA_URL, **expected_fields}
    assert {name: link[name] for name in expected} == expected
    assert (link["imported_click_count"], link["click_count"]) == (41, 0)


@pytest.mark.parametrize(
    "contents",
    [
        f"Slug;Destination URL;Title\ntea;{TEA_URL};Thé vert",
        f"Slug\tDestination URL\tTitle\ntea\t{TEA_URL}\tThé vert",
        f"sep=;\nSlug;Destination URL;Title;;\ntea;{TEA_URL};Thé vert;;",
        f"\ufeff{PLAIN_FILE}",
        PLAIN_FILE.replace("\n", "\r\n"),
        PLAIN_FILE.replace("\n", "\r"),
        PLAIN_FILE.replace("\n", "\n\n,,\n"),
        PLAIN_FILE.replace("Slug,Destination URL", "SLUG,destination_url"),
        f"Links\nExported on 2 November, by Sam\n\n{PLAIN_FILE}",
        f' Title , Notes , URL , Slug\n Thé vert , Ask Sam , "{TEA_URL}", tea ',
    ],
)
def test_saved_variants_give_the_same_link(import_csv, list_links, contents):
    assert len(import_csv(contents)["rows"]) == 1
    (link,) = list_links()
    assert (link["slug"], link["destination_url"], link["title"]) == ("tea", TEA_URL, "Thé vert")


@pytest.mark.parametrize("header", ["", "URL\n", "Links\n", "My favourite sites\n"])
def test_column_of_urls_is_enough(import_csv, header):
    rows = import_csv(f"{header}example.net/a\n{TEA_URL}\nhttp://example.com/")["rows"]
    urls = [row["destination_url"] for row in rows]
    assert urls == ["https://example.net/a", TEA_URL, "http://example.com/"]


def test_source_column_of_a_campaign_sheet_is_not_a_slug(import_csv):
    rows = import_csv("URL,Source\nhttps://example.org/,newsletter", dry_run=True)["rows"]
    assert rows[0]["slug"] is None


def test_row_numbers_are_those_of_the_spreadsheet(import_csv):
    contents = 'Report\n\nURL,Title\nexample.org,"Two\nlines"\n\nexample.net,'
    assert [row["row_number"] for row in import_csv(contents)["rows"]] == [4, 6]


@pytest.mark.parametrize(
    ("contents", "expected_phrase"),
    [
        (b"", "empty"),
        (PLAIN_FILE.encode("utf-16"), "CSV UTF-8"),
        (PLAIN_FILE.encode("cp1252"), "CSV UTF-8"),
        (b"PK\x03\x04\x14\x00", "CSV UTF-8"),
        ("Slug,Destination URL\n", "no links under it"),
        ("Name,Price\nTea,3", "No column of links"),
        ("https://example.org/,Tea\nhttps://example.net/,Coffee", "No column of links"),
        ("URL,url\nexample.org,example.net", "Two columns"),
        ('URL,Title\nexample.org,"Tea\nexample.net,Coffee', "Row 2 can’t be read"),
        ("example.org\n" * (MAX_ROW_COUNT + 1), "over 50,000 links"),
    ],
    ids=lambda value: value[:20],
)
def test_unreadable_file_names_the_cause(post_csv, contents, expected_phrase):
    response = post_csv(contents)
    assert response.status_code == 422
    assert expected_phrase in response.json["field_errors"]["file"][0]


def test_file_over_20_megabytes_is_refused(post_csv):
    assert post_csv(bytes(20_100_000)).status_code == 413


def test_file_over_the_json_limit_is_accepted(import_csv):
    contents = "URL,Notes\n" + f"example.org,{'a' * 100_000}\n" * 15
    assert import_csv(contents)["created_count"] == 1


@given(
    field=st.sampled_from(["Slug", "URL", "Tags", "Created", "Clicks", "Rules", "Rotation"]),
    text=st.text() | st.from_regex(r"[\d/:.+ T-]{1,25}", fullmatch=True) | st.just("null"),
)
def test_no_cell_is_a_server_error(post_csv, runtime, field, text):
    runtime.redis.flushdb()
    assert post_csv(f"Destination,{field}\nexample.org,{text}").status_code in (200, 422)


@pytest.mark.parametrize(
    "text", ["1234", "1,234", "1.234", "1\u202f234", "1’234", "1234.0", "1.234E+03"]
)
def test_count_is_read_in_any_number_format(text):
    assert parse_count(text) == 1234


@pytest.mark.parametrize(
    "text",
    [
        "2026/04/03",
        "03.04.2026",
        "46115",
        "3 Apr 2026",
        "April 3, 2026",
        "2026-04-03 00:00 +0000 UTC",
    ],
)
def test_unambiguous_date_is_read(text):
    assert parse_date(text, None) == datetime(2026, 4, 3, tzinfo=UTC)


@pytest.mark.parametrize(("other_date", "expected_month"), [("20/05/2026", 4), ("5/20/26", 3)])
def test_other_dates_of_the_file_settle_the_order(other_date, expected_month):
    order = infer_date_order(["03/04/2026", other_date])
    assert parse_date("03/04/2026", order).month == expected_month


@pytest.mark.parametrize("text", ["03/04/2026", "2026", "3 April", "3 Apr 2026 09:00 CST", "soon"])
def test_date_is_never_guessed(text):
    with pytest.raises(ValueError, match="like 2026-03-31"):
        parse_date(text, None)

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from tests.support import PUBLIC_URL, ApiClient, occupy_all_slots
from waypost.link_transfer import importing
from waypost.link_transfer.views import CONCURRENT_IMPORTS

HEADER = "Slug,URL\n"
TWO_LINKS = f"{HEADER}tea,https://example.org/tea\n,https://example.org/coffee"


def get_statuses(report):
    return [row["status"] for row in report["rows"]]


def test_imported_link_redirects(import_csv, visitor):
    import_csv(TWO_LINKS)
    assert visitor.get("/tea").location == "https://example.org/tea"


def test_row_without_a_slug_gets_a_generated_one(import_csv, visitor):
    slug = import_csv(TWO_LINKS)["rows"][1]["slug"]
    assert visitor.get(f"/{slug}").location == "https://example.org/coffee"


def test_dry_run_reports_the_outcome_and_saves_nothing(import_csv, list_links):
    report = import_csv(TWO_LINKS, dry_run=True)
    assert (report["created_count"], get_statuses(report)) == (2, ["created", "created"])
    assert list_links() == []


def test_second_import_creates_no_duplicates(import_csv, list_links):
    import_csv(TWO_LINKS)
    assert get_statuses(import_csv(TWO_LINKS)) == ["duplicate", "duplicate"]
    assert len(list_links()) == 2


def test_concurrent_imports_create_no_duplicates(app, owner, import_csv):
    contents = "\n".join(f"example.org/{number}" for number in range(300))
    clients = [ApiClient(app, owner.token) for _ in range(CONCURRENT_IMPORTS.max_count)]
    with ThreadPoolExecutor() as executor:
        reports = executor.map(lambda client: import_csv(contents, client=client), clients)
    assert sorted(report["created_count"] for report in reports) == [0, 300]


def test_destination_of_another_owner_is_not_a_duplicate(import_csv, other_owner):
    other_owner.create_link(destination_url="https://example.org/coffee")
    assert import_csv(TWO_LINKS)["created_count"] == 2


def test_slug_of_another_owner_is_reported(import_csv, other_owner):
    other_owner.create_link(slug="tea", destination_url="https://example.org/tea")
    assert get_statuses(import_csv(TWO_LINKS)) == ["slug_taken", "created"]


def test_own_link_is_never_overwritten(import_csv, owner, visitor):
    owner.create_link(slug="tea", destination_url="https://example.net/")
    assert get_statuses(import_csv(TWO_LINKS))[0] == "slug_taken"
    assert visitor.get("/tea").location == "https://example.net/"


def test_repeats_within_a_file_are_reported(import_csv):
    rows = "tea,example.org\ntea,example.org\nTEA,example.net\n,example.org\ncup,example.org"
    statuses = get_statuses(import_csv(HEADER + rows))
    assert statuses == ["created", "duplicate", "slug_taken", "duplicate", "created"]


def test_slug_claimed_during_the_import_is_reported(import_csv, other_owner, monkeypatch):
    other_owner.create_link(slug="tea")
    monkeypatch.setattr(importing, "_skip_used_slugs", lambda *_: None)
    assert get_statuses(import_csv(TWO_LINKS)) == ["slug_taken", "created"]


def test_generated_slug_that_collides_is_replaced(import_csv, monkeypatch):
    monkeypatch.setattr(importing, "generate_slug", iter(["tea", "second"]).__next__)
    assert [row["slug"] for row in import_csv(TWO_LINKS)["rows"]] == ["tea", "second"]


def test_lowercasing_of_a_slug_is_reported(import_csv):
    (row,) = import_csv(f"{HEADER}3xK9aQ,example.org")["rows"]
    assert (row["slug"], row["message"]) == ("3xk9aq", "Saved in lower case. /3xK9aQ works too.")


@pytest.mark.parametrize(
    ("contents", "expected_message"),
    [
        (f"{HEADER}my_tea,example.org", "Slug “my_tea”: Use 3 to 40 letters, numbers or hyphens."),
        (f"{HEADER}admin,example.org", "Slug “admin”: That name is reserved."),
        (f"{HEADER}tea,", "This row has no destination URL."),
        (f"{HEADER}tea,javascript:alert(1)", "starts with http"),
        (f"{HEADER}tea,{PUBLIC_URL}/tea", "leads back to the link itself"),
        (f"{HEADER}tea,example.org/a,b", "This row has more cells than the header."),
        (f"URL,Title\nexample.org,{'a' * 201}", "Title: This is too long."),
        ("URL,Start at,End at\nexample.org,2027-02-01,2027-01-01", "after the start"),
        ("URL,Clicks\nexample.org,many", "Clicks “many”: Use a whole number."),
        ("URL,Rules\nexample.org,[{", "Rules “[{”: This isn’t as Waypost exported it."),
    ],
)
def test_invalid_row_is_skipped_with_its_reason(import_csv, list_links, contents, expected_message):
    (row,) = import_csv(contents)["rows"]
    assert row["status"] == "invalid"
    assert expected_message in row["message"]
    assert list_links() == []


def test_query_count_does_not_grow_with_the_file(import_csv, runtime):
    def count_queries(prefix, row_count):
        statements.clear()
        import_csv("\n".join(f"example.org/{prefix}{number}" for number in range(row_count)))
        return len(statements)

    statements = []
    event.listen(runtime.engine, "before_cursor_execute", lambda *event: statements.append(event))
    assert count_queries("a", 2) == count_queries("b", 200)


def test_import_needs_a_session(post_csv, guest):
    assert post_csv(TWO_LINKS, client=guest).status_code == 401


def test_import_needs_a_file(owner):
    assert owner.post("/api/links/import").status_code == 422


@pytest.mark.parametrize(
    "padding", ["\n" * 1_100_000, "," * 20_000], ids=["blank rows", "blank cells"]
)
def test_padding_past_a_spreadsheets_size_is_refused(post_csv, padding):
    response = post_csv(f"URL,Title\nhttps://example.org/{padding}")
    assert "more rows or columns" in response.json["field_errors"]["file"][0]


def test_import_past_the_concurrency_limit_is_refused(post_csv):
    with occupy_all_slots(CONCURRENT_IMPORTS):
        assert post_csv("https://example.org/").status_code == 429

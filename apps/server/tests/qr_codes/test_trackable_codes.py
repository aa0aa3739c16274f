import pytest

SCAN_URL = "https://way.example/menu?qr=1"


@pytest.fixture
def link_url(owner):
    return f"/api/links/{owner.create_link(slug='menu')['id']}"


@pytest.fixture
def qr_code_url(owner, link_url, post_qr_code):
    return f"/api/qr/{post_qr_code(link_id=owner.get(link_url).json['id']).json['id']}"


def get_encoded_url_and_state(response):
    return response.json["payload"]["url"], response.json["link_state"]


def test_trackable_code_encodes_the_scan_url(owner, qr_code_url):
    assert get_encoded_url_and_state(owner.get(qr_code_url)) == (SCAN_URL, "connected")


def test_new_destination_keeps_the_code(owner, link_url, qr_code_url):
    owner.patch(link_url, json={"destination_url": "https://example.org/summer"})
    assert get_encoded_url_and_state(owner.get(qr_code_url)) == (SCAN_URL, "connected")


def test_renamed_link_marks_the_code(owner, link_url, qr_code_url):
    owner.patch(link_url, json={"slug": "carte"})
    assert get_encoded_url_and_state(owner.get(qr_code_url)) == (SCAN_URL, "renamed")


def test_design_change_keeps_the_url_of_a_renamed_link(owner, link_url, qr_code_url):
    link_id = owner.patch(link_url, json={"slug": "carte"}).json["id"]
    body = {"fg": "#111111", "link_id": link_id, "payload": {"url": SCAN_URL}}
    assert get_encoded_url_and_state(owner.patch(qr_code_url, json=body)) == (SCAN_URL, "renamed")


def test_new_payload_reconnects_a_renamed_link(owner, link_url, qr_code_url):
    short_url = owner.patch(link_url, json={"slug": "carte"}).json["short_url"]
    response = owner.patch(qr_code_url, json={"payload": {"url": short_url}})
    assert get_encoded_url_and_state(response) == (f"{short_url}?qr=1", "connected")


def test_deleted_link_leaves_the_code_marked(owner, link_url, qr_code_url):
    owner.delete(link_url)
    assert get_encoded_url_and_state(owner.get(qr_code_url)) == (SCAN_URL, "deleted")


def test_new_address_clears_the_mark_of_a_deleted_link(owner, link_url, qr_code_url):
    owner.delete(link_url)
    response = owner.patch(qr_code_url, json={"payload": {"url": "https://example.org/"}})
    assert response.json["link_state"] is None


def test_list_filters_by_link(owner, link_url, qr_code_url, post_qr_code):
    post_qr_code()
    listed = owner.get("/api/qr", query_string={"link_id": owner.get(link_url).json["id"]})
    assert listed.json["items"] == [owner.get(qr_code_url).json]


def test_search_matches_the_destination(owner, link_url, qr_code_url):
    owner.patch(link_url, json={"destination_url": "https://example.org/summer"})
    assert owner.get("/api/qr?search=summer").json["items"] == [owner.get(qr_code_url).json]


def test_link_of_another_owner_is_a_field_error(other_owner, post_qr_code):
    response = post_qr_code(link_id=other_owner.create_link()["id"])
    assert list(response.json["field_errors"]) == ["link_id"]


def test_only_a_url_code_is_trackable(owner, qr_code_url):
    response = owner.patch(qr_code_url, json={"template": "text", "payload": {"text": "hi"}})
    assert list(response.json["field_errors"]) == ["link_id"]

import pytest


def list_names(client, **query):
    return [item["name"] for item in client.get("/api/qr", query_string=query).json["items"]]


def test_patch_keeps_absent_fields_and_clears_null_ones(owner, post_qr_code):
    created = post_qr_code(fg2="#BE185D", caption="Scan me").json
    patched = owner.patch(f"/api/qr/{created['id']}", json={"fg2": None}).json
    assert patched == {**created, "fg2": None}


def test_patched_payload_is_validated_by_the_stored_template(owner, post_qr_code):
    response = owner.patch(f"/api/qr/{post_qr_code().json['id']}", json={"payload": {"url": "x"}})
    assert list(response.json["field_errors"]) == ["payload.url"]


def test_rejected_patch_changes_nothing(owner, post_qr_code):
    created = post_qr_code().json
    owner.patch(f"/api/qr/{created['id']}", json={"name": "Other", "template": "wifi"})
    assert owner.get(f"/api/qr/{created['id']}").json == created


def test_invalid_colour_is_a_field_error(post_qr_code):
    assert list(post_qr_code(fg="red").json["field_errors"]) == ["fg"]


def test_deleted_code_is_not_listed(owner, post_qr_code):
    owner.delete(f"/api/qr/{post_qr_code().json['id']}")
    assert list_names(owner) == []


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_code_of_another_owner_is_not_found(other_owner, post_qr_code, method):
    response = other_owner.open(f"/api/qr/{post_qr_code().json['id']}", method=method, json={})
    assert response.status_code == 404


def test_list_omits_codes_of_other_owners(other_owner, post_qr_code):
    post_qr_code()
    assert list_names(other_owner) == []


@pytest.mark.parametrize(
    ("search", "expected"), [("GUEST", ["Guests"]), ("harbour", ["Guests"]), ("secret", [])]
)
def test_search_matches_name_and_content_but_no_password(owner, post_qr_code, search, expected):
    post_qr_code()
    post_qr_code(name="Guests", template="wifi", payload={"ssid": "Harbour", "password": "secret"})
    assert list_names(owner, search=search) == expected

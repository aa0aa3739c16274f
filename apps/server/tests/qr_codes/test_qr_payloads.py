import pytest

EVENT = {"title": "Gig", "start_at": "2027-07-01T18:00:00+02:00"}


@pytest.mark.parametrize(
    ("template", "payload"),
    [
        ("url", {"url": "https://example.org/menu"}),
        ("text", {"text": " Чай 茶 🙂\n"}),
        ("vcard", {"organization": "Café", "phone": "+44 20 7946 0000"}),
        ("wifi", {"ssid": "Cafe;2 ", "password": " ab:cd\\efg", "is_hidden": True}),
        ("event", {**EVENT, "start_at": "2027-07-01T16:00:00Z", "end_at": "2027-07-01T17:00:00Z"}),
        ("location", {"latitude": -90, "longitude": 0.0000001}),
        ("email", {"email": "hi@example.org", "subject": "Table for two"}),
        ("sms", {"phone": "12345", "message": "JOIN"}),
        ("phone", {"phone": "(020) 7946-0000"}),
    ],
)
def test_valid_payload_is_stored_unchanged(post_qr_code, template, payload):
    stored = post_qr_code(template=template, payload=payload).json["payload"]
    assert payload.items() <= stored.items()


@pytest.mark.parametrize(
    ("template", "payload", "field_name"),
    [
        ("url", {"url": "javascript:alert(1)"}, "url"),
        ("url", {"url": "https://example.org/", "ssid": "x"}, "ssid"),
        ("text", {"text": ""}, "text"),
        ("text", {"text": "a\x00"}, "text"),
        ("vcard", {"note": "No name"}, "first_name"),
        ("vcard", {"first_name": "Ada", "email": "ada@"}, "email"),
        ("vcard", {"first_name": "Ada", "website": "ftp://example.org"}, "website"),
        ("wifi", {"ssid": "Cafe"}, "password"),
        ("wifi", {"ssid": "é" * 17, "password": "pass"}, "ssid"),
        ("event", {**EVENT, "end_at": "2027-07-01T16:00:00Z"}, "end_at"),
        ("location", {"latitude": 90.1, "longitude": 0}, "latitude"),
        ("location", {"latitude": 0, "longitude": -180.1}, "longitude"),
        ("email", {"email": "nobody"}, "email"),
        ("sms", {"phone": "1:2"}, "phone"),
        ("phone", {}, "phone"),
    ],
)
def test_invalid_payload_is_a_field_error(post_qr_code, template, payload, field_name):
    response = post_qr_code(template=template, payload=payload)
    assert list(response.json["field_errors"]) == [f"payload.{field_name}"]


def test_open_network_stores_no_password(post_qr_code):
    payload = {"ssid": "Cafe", "security_type": "nopass", "password": "previous"}
    assert post_qr_code(template="wifi", payload=payload).json["payload"]["password"] == ""


@pytest.mark.parametrize(("ecc", "capacity"), [("L", 2953), ("M", 2331), ("Q", 1663), ("H", 1273)])
@pytest.mark.parametrize(("excess", "status_code"), [(0, 201), (1, 422)])
def test_text_is_limited_to_the_capacity_in_bytes(post_qr_code, ecc, capacity, excess, status_code):
    text = "é" + "a" * (capacity - 2 + excess)
    assert post_qr_code(template="text", payload={"text": text}, ecc=ecc).status_code == status_code

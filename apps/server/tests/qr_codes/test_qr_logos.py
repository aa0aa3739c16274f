from tests.media.support import upload_image


def test_logo_forces_level_h(owner, post_qr_code):
    assert post_qr_code(logo_path=upload_image(owner, "logo")["path"], ecc="L").json["ecc"] == "H"


def test_level_stays_h_while_there_is_a_logo(owner, post_qr_code):
    created = post_qr_code(logo_path=upload_image(owner, "logo")["path"]).json
    assert owner.patch(f"/api/qr/{created['id']}", json={"ecc": "M"}).json["ecc"] == "H"


def test_logo_lowers_the_capacity(owner, post_qr_code):
    fields = {"template": "text", "payload": {"text": "a" * 1274}, "ecc": "L"}
    response = post_qr_code(**fields, logo_path=upload_image(owner, "logo")["path"])
    assert list(response.json["field_errors"]) == ["payload.text"]


def test_response_has_the_logo_url(owner, post_qr_code):
    logo = upload_image(owner, "logo")
    assert post_qr_code(logo_path=logo["path"]).json["logo_url"] == logo["url"]


def test_upload_of_another_owner_is_a_field_error(other_owner, post_qr_code):
    response = post_qr_code(logo_path=upload_image(other_owner, "logo")["path"])
    assert list(response.json["field_errors"]) == ["logo_path"]

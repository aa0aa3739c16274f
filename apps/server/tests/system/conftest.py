import pytest


@pytest.fixture
def record_ids(owner):
    """One record of each kind, by the name of the path parameter that addresses it."""
    page = owner.post("/api/pages", json={"title": "Private"}).json
    qr_body = {"name": "Private", "template": "text", "payload": {"text": "Private"}}
    qr_code = owner.post("/api/qr", json=qr_body).json
    link = owner.create_link(title="Private", tags=["Private"])
    return {"link_id": link["id"], "page_id": page["id"], "qr_code_id": qr_code["id"]}

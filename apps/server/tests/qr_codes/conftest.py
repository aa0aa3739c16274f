import pytest


@pytest.fixture
def post_qr_code(owner):
    """Post a URL code, with keyword overrides of its fields."""
    defaults = {"name": "Menu", "template": "url", "payload": {"url": "https://example.org/"}}
    return lambda **fields: owner.post("/api/qr", json={**defaults, **fields})

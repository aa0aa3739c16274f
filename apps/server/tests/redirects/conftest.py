import pytest


@pytest.fixture
def get_click_count(owner, consume_visits):
    def read_stored_count(link):
        consume_visits()
        return owner.get(f"/api/links/{link['id']}").json["click_count"]

    return read_stored_count

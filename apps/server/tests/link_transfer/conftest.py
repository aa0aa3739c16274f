from io import BytesIO

import pytest


@pytest.fixture
def post_csv(owner):
    def upload(contents, client=owner, **query):
        data = contents if isinstance(contents, bytes) else contents.encode()
        files = {"file": (BytesIO(data), "links.csv")}
        return client.post("/api/links/import", data=files, query_string=query)

    return upload


@pytest.fixture
def import_csv(post_csv):
    def get_report(contents, **options):
        response = post_csv(contents, **options)
        assert response.status_code == 200, response.json
        return response.json

    return get_report


@pytest.fixture
def list_links(owner):
    return lambda client=owner: client.get("/api/links?sort=slug").json["items"]

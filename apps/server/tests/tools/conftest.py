from dataclasses import replace

import pytest

from dev.fake_network import create_fake_network_client
from tests.tools.loopback_network import LoopbackNetwork


@pytest.fixture
def network():
    with LoopbackNetwork() as loopback_network:
        yield loopback_network


@pytest.fixture
def network_client(clock):
    """The in-memory network. Modules that test against loopback servers override this."""
    return create_fake_network_client(clock)


@pytest.fixture
def dependencies(dependencies, network_client):
    return replace(dependencies, network_client=network_client)


@pytest.fixture
def post_tool(guest):
    return lambda name, text: guest.post(f"/api/tools/{name}", json={"input": text})


@pytest.fixture
def run_tool(post_tool):
    """Return a tool's report, with the rows of all sections added as `values` by label."""

    def get_report(name, text):
        response = post_tool(name, text)
        assert response.status_code == 200, response.json
        rows = [row for section in response.json["sections"] for row in section["rows"]]
        pairs = [(row["label"], row["value"]) for row in rows]
        return {**response.json, "rows": pairs, "values": dict(reversed(pairs))}

    return get_report

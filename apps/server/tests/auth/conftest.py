from dataclasses import replace

import pytest

from tests.auth.social_client import SocialClient, start_oidc_server


@pytest.fixture
def oidc_server(settings):
    with start_oidc_server(settings) as server:
        yield server


@pytest.fixture
def dependencies(dependencies, oidc_server):
    return replace(dependencies, oidc_providers=oidc_server.create_providers())


@pytest.fixture
def social(guest):
    return SocialClient(guest)

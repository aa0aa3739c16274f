from waypost.tools.network_client import NetworkClient


def create_fake_network_client() -> NetworkClient:
    return NetworkClient()

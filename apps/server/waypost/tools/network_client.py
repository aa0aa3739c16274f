class NetworkClient:
    pass


def create_network_client() -> NetworkClient:
    return NetworkClient()

"""Classification of IP addresses and host names as public or not."""

from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address

IpAddress = IPv4Address | IPv6Address

GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")
NAT64_NETWORK = IPv6Network("64:ff9b::/96")
# Ranges for which `is_global` is true on at least one supported Python version.
EXCLUDED_NETWORKS = (
    IPv4Network("168.63.129.16/32"),  # Azure's platform endpoint
    IPv4Network("192.0.0.0/24"),  # IETF protocol assignments
    IPv4Network("192.88.99.0/24"),  # 6to4 relays
    IPv4Network("224.0.0.0/4"),  # Multicast
    IPv6Network("2001::/23"),  # IETF protocol assignments, including Teredo
    IPv6Network("2002::/16"),  # 6to4
    IPv6Network("3fff::/20"),  # Documentation
)
PRIVATE_TOP_LEVEL_DOMAINS = frozenset(
    {"arpa", "corp", "home", "internal", "lan", "local", "localdomain", "localhost", "svc"}
)


def is_public_address(address: IpAddress) -> bool:
    if address in NAT64_NETWORK:
        return is_public_address(IPv4Address(address.packed[-4:]))
    if address.version == 6 and address not in GLOBAL_UNICAST_NETWORK:
        return False
    return address.is_global and not any(address in network for network in EXCLUDED_NETWORKS)


def is_public_name(host: str) -> bool:
    """Return False for the names that only a private network's resolver can answer."""
    parent, _, top_level_domain = host.rpartition(".")
    return bool(parent) and top_level_domain not in PRIVATE_TOP_LEVEL_DOMAINS


def parse_ip_address(host: str) -> IpAddress | None:
    try:
        return ip_address(host)
    except ValueError:
        return None

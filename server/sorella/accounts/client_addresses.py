"""Identifies the client that a rate limit applies to."""

from collections.abc import Sequence
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address

# One IPv6 subscriber controls a whole network of this prefix length.
IPV6_CLIENT_PREFIX_LENGTH = 64


def parse_address(text: str) -> IPv4Address | IPv6Address | None:
    try:
        address = ip_address(text.strip())
    except ValueError:
        return None
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return address.ipv4_mapped
    return address


def resolve_client_address(
    peer_address: str, forwarded_for: str, trusted_proxies: Sequence[IPv4Network | IPv6Network]
) -> str:
    """Return the address, or the IPv6 network, of the nearest hop outside `trusted_proxies`.

    Each proxy appends its peer to `forwarded_for`, so an entry counts only if the hop after it
    is trusted. Werkzeug's ProxyFix counts hops instead, which a direct client can forge.
    """
    client = parse_address(peer_address)
    for entry in reversed(forwarded_for.split(",")):
        is_trusted = client is not None and any(client in proxy for proxy in trusted_proxies)
        previous_hop = parse_address(entry)
        if not is_trusted or previous_hop is None:
            break
        client = previous_hop
    if isinstance(client, IPv6Address):
        return str(IPv6Network((int(client), IPV6_CLIENT_PREFIX_LENGTH), strict=False))
    return str(client or peer_address)

from ipaddress import ip_network

import pytest

from sorella.accounts.client_addresses import resolve_client_address

TRUSTED_PROXIES = [ip_network("10.0.0.0/24")]


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for", "expected_address"),
    [
        pytest.param("203.0.113.9", "192.0.2.1", "203.0.113.9", id="direct-client"),
        pytest.param("203.0.113.9", "192.0.2.1, 10.0.0.2", "203.0.113.9", id="forged-proxy"),
        pytest.param("10.0.0.2", "192.0.2.1", "192.0.2.1", id="one-proxy"),
        pytest.param("10.0.0.2", "192.0.2.1, 10.0.0.3", "192.0.2.1", id="two-proxies"),
        pytest.param("10.0.0.2", "10.0.0.9, 192.0.2.1", "192.0.2.1", id="prepended-entry"),
        pytest.param("10.0.0.2", "", "10.0.0.2", id="no-header"),
        pytest.param("10.0.0.2", "192.0.2.1, unknown", "10.0.0.2", id="malformed-entry"),
        pytest.param("::ffff:10.0.0.2", "192.0.2.1", "192.0.2.1", id="dual-stack-socket"),
        pytest.param("10.0.0.2", "2001:db8:1:2::abcd", "2001:db8:1:2::/64", id="ipv6-client"),
    ],
)
def test_client_is_the_nearest_untrusted_hop(peer_address, forwarded_for, expected_address):
    assert resolve_client_address(peer_address, forwarded_for, TRUSTED_PROXIES) == expected_address

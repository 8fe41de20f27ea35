from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

# One IPv6 subscriber can use every address of a /64 network.
IPV6_PREFIX_LENGTH = 64


async def get_client_ip(request: Request) -> str:
    """Return the key of per-IP limits: the client's IPv4 address or its IPv6 network."""
    return normalize_client_ip(request.client.host if request.client else "")


def normalize_client_ip(host: str) -> str:
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


ClientIp = Annotated[str, Depends(get_client_ip)]

from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from ruckcall.rate_limits.service import ADDRESS_LIMIT, enforce_rate_limit
from ruckcall.resources import AppResources


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address or the IPv6 network, since one IPv6 host can use a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]


async def enforce_address_limit(resources: AppResources, address: ClientAddress) -> None:
    await enforce_rate_limit(database=resources.database, limit=ADDRESS_LIMIT, subject=address)


ADDRESS_RATE_LIMIT = Depends(enforce_address_limit)

from typing import Annotated

from fastapi import Depends, Request

from ruckcall.rate_limits.service import ADDRESS_LIMIT, enforce_rate_limit
from ruckcall.resources import AppResources


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def enforce_address_limit(resources: AppResources, address: ClientAddress) -> None:
    await enforce_rate_limit(database=resources.database, limit=ADDRESS_LIMIT, subject=address)


ADDRESS_RATE_LIMIT = Depends(enforce_address_limit)

import pytest

from ruckcall.events import router as events_router
from ruckcall.openapi import build_openapi_document
from tests.contract.references import ReferenceResolver


@pytest.fixture(scope="session")
def openapi_document():
    return build_openapi_document()


@pytest.fixture(autouse=True)
def end_event_streams(monkeypatch):
    """The in-process transport waits for the whole body, so a stream must be finite."""
    monkeypatch.setattr(events_router, "stream_revisions", lambda **_arguments: iter([]))


@pytest.fixture
def admin_resolver(division, admin_client):
    return ReferenceResolver(division, admin_client)


@pytest.fixture
async def other_division_resolver(other_division):
    return ReferenceResolver(other_division, await other_division.create_client("admin"))

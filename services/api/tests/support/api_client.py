from uuid import uuid4

import httpx2
from fastapi.encoders import jsonable_encoder

from ruckcall.clock import get_current_time

PNG_CONTENT = b"\x89PNG\r\n\x1a\n" + bytes(24)


def build_outbox_item(payload, created_at=None):
    return {"id": uuid4(), "createdAt": created_at or get_current_time(), "payload": payload}


def get_error(response):
    return response.status_code, response.json()["code"]


class ApiClient(httpx2.AsyncClient):
    """Calls the app in process as `member`. JSON bodies can hold UUIDs and datetimes."""

    def __init__(self, app, member=None, token=None):
        super().__init__(
            transport=httpx2.ASGITransport(app),
            base_url="https://club.example.com",
            headers={"Authorization": f"Bearer {token}"} if token else {},
            trust_env=False,
        )
        self.member = member

    def build_request(self, *args, json=None, **kwargs):
        return super().build_request(*args, json=jsonable_encoder(json), **kwargs)

    async def get_changes(self, since=None):
        response = await self.get("/sync", params={} if since is None else {"since": since})
        return response.raise_for_status().json()

    async def get_training_session(self, session_id):
        response = await self.get(f"/sessions/{session_id}")
        return response.raise_for_status().json()

    async def send_items(self, items):
        response = await self.post("/outbox", json={"items": items})
        return response.raise_for_status().json()["results"]

    async def send_mutation(self, payload, created_at=None):
        [result] = await self.send_items([build_outbox_item(payload, created_at)])
        return result

    async def apply_mutation(self, payload):
        """Send a mutation that the test requires to succeed."""
        result = await self.send_mutation(payload)
        assert result["status"] == "applied", result

    async def get_revision(self):
        return (await self.get_changes())["revision"]

    async def get_roster(self):
        return (await self.get_changes())["roster"]

    async def get_tour(self, tour_id):
        tours = (await self.get_changes())["tours"]
        return {tour["id"]: tour for tour in tours}[str(tour_id)]

    async def upload_file(self, content=PNG_CONTENT, **form_fields):
        """Upload `content` and return its file key."""
        response = await self.post("/files", files={"file": content}, data=form_fields)
        return response.raise_for_status().json()["fileKey"]

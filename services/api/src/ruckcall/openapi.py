"""Prints the OpenAPI document: `python -m ruckcall.openapi`."""

import json
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI

from ruckcall.routes import api_router


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Ruckcall API", version=version("ruckcall"))
    app.include_router(api_router)
    return app.openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))

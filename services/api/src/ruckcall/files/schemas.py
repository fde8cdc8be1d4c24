from typing import Annotated

from ruckcall.schemas import Schema, constrain_line

FileKey = Annotated[str, constrain_line(min_length=1, max_length=100)]


class UploadResponse(Schema):
    file_key: str

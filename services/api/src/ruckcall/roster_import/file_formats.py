"""Selects a reader by content, since phones report unreliable file names and media types."""

import math

from charset_normalizer import from_bytes

from ruckcall.errors import ContentTooLargeError, ErrorCode, UnsupportedMediaTypeError
from ruckcall.roster_import.delimited_text import read_delimited_text
from ruckcall.roster_import.limits import MAX_ROSTER_BYTES
from ruckcall.roster_import.table import Table
from ruckcall.roster_import.workbook import read_workbook

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# PDF, RTF, HTML and XML, all of which can decode as text.
DOCUMENT_SIGNATURES = (b"%PDF", b"{\\rtf", b"<")


def read_file(content: bytes, sheet_index: int | None) -> Table:
    if len(content) > MAX_ROSTER_BYTES:
        detail = f"file has more than {MAX_ROSTER_BYTES} bytes"
        raise ContentTooLargeError(ErrorCode.ROSTER_TOO_LARGE, detail)
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, sheet_index)
    if content.startswith(OLE_SIGNATURE):
        detail = "file is an XLS or password-protected workbook"
        raise UnsupportedMediaTypeError(ErrorCode.ROSTER_LEGACY_WORKBOOK, detail)
    # The library's ranking is tuned for prose, and misreads or rejects names like "INÉS NÚÑEZ".
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    decoded = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if decoded is None or "\0" in str(decoded) or content.startswith(DOCUMENT_SIGNATURES):
        detail = "file content must be CSV or XLSX"
        raise UnsupportedMediaTypeError(ErrorCode.ROSTER_UNSUPPORTED_FORMAT, detail)
    return read_delimited_text(str(decoded), is_pasted=False)

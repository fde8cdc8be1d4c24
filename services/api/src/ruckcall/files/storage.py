import os
import shutil
import tempfile
from pathlib import Path
from typing import BinaryIO, Protocol


class FileStorage(Protocol):
    """Blocking operations, to be called in a thread."""

    def write_file(self, key: str, source: BinaryIO) -> None: ...

    def get_path(self, key: str) -> Path: ...

    def delete_file(self, key: str) -> None: ...


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, key: str, source: BinaryIO) -> None:
        """Write atomically and durably: `key` names the complete content or nothing."""
        descriptor, temporary_name = tempfile.mkstemp(
            dir=self._directory, prefix=f"{key}.", suffix=".partial"
        )
        temporary_path = Path(temporary_name)
        try:
            with os.fdopen(descriptor, "wb") as target:
                shutil.copyfileobj(source, target)
                target.flush()
                os.fsync(target.fileno())
            temporary_path.replace(self.get_path(key))
        finally:
            temporary_path.unlink(missing_ok=True)
        self._sync_directory()

    def get_path(self, key: str) -> Path:
        return self._directory / key

    def delete_file(self, key: str) -> None:
        """Delete the file, and the partial files that a crash during its write left."""
        for path in [self.get_path(key), *self._directory.glob(f"{key}.*.partial")]:
            path.unlink(missing_ok=True)

    def _sync_directory(self) -> None:
        descriptor = os.open(self._directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)

from uuid import UUID


def list_ids(entries, key="id"):
    """Return the `key` of each JSON object as a UUID, for comparison with model ids."""
    return [UUID(entry[key]) for entry in entries]

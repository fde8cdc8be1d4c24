"""What the route and mutation examples share."""

from typing import NamedTuple

import pytest

from tests.contract.references import Reference, list_references

# Declared apart from the server's role sets, so that a change to those fails the matrix.
ADMINS = ("admin",)
MANAGERS = (*ADMINS, "head_coach")
STAFF = (*MANAGERS, "coach")
MEMBERS = (*STAFF, "family")


class Example(NamedTuple):
    allowed_roles: tuple[str, ...]
    template: dict


def list_entity_parameters(example_by_name):
    """Return `(name, path, reference)` for each id of an existing entity in the examples."""
    return [
        pytest.param(name, path, reference, id=f"{name} {reference.name}")
        for name, example in example_by_name.items()
        for path, reference in list_references(example.template)
        if reference is not Reference.NEW_ID
    ]

"""Placeholders for ids, so that request examples are static data that tests can parametrize."""

from enum import Enum, auto
from uuid import uuid4


class Reference(Enum):
    NEW_ID = auto()
    OWN_MEMBER = auto()
    INVITED_COACH = auto()
    PLAYER = auto()
    SESSION = auto()
    RUNNING_BLOCK = auto()
    BLUE_TEAM = auto()
    RED_TEAM = auto()
    MEDICAL_CONTACT = auto()
    TOUR = auto()
    RECEIPT = auto()
    FILE = auto()
    ANSWER_TOKEN = auto()
    UNSUBSCRIBE_TOKEN = auto()


AUDIENCE_BY_REFERENCE = {
    Reference.ANSWER_TOKEN: "answer",
    Reference.UNSUBSCRIBE_TOKEN: "unsubscribe",
}


def list_nodes(value, path=()):
    """Return `(path, node)` for `value` and for everything nested in it."""
    nodes = [(path, value)]
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            nodes += list_nodes(child, (*path, key))
    return nodes


def replace_node(value, path, replacement):
    """Return a copy of `value` with `replacement` at `path`."""
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_node(value[path[0]], path[1:], replacement)
    return copy


def list_references(template):
    return [(path, node) for path, node in list_nodes(template) if isinstance(node, Reference)]


class ReferenceResolver:
    """Creates each entity on first use. `client` is the player's parent and the uploader."""

    def __init__(self, division, client):
        self.client = client
        self._division = division
        self._entity_by_reference = {Reference.OWN_MEMBER: client.member}

    async def resolve_template(self, template):
        for path, reference in list_references(template):
            template = replace_node(template, path, await self.get_id(reference))
        return template

    async def get_id(self, reference):
        if reference is Reference.NEW_ID:
            return str(uuid4())
        if reference is Reference.FILE:
            return await self.client.upload_file()
        if reference in AUDIENCE_BY_REFERENCE:
            session = await self._get_entity(Reference.SESSION)
            audience = AUDIENCE_BY_REFERENCE[reference]
            return self._division.build_link_token(audience, self.client.member, session)
        return str((await self._get_entity(reference)).id)

    async def _get_entity(self, reference):
        if reference not in self._entity_by_reference:
            self._entity_by_reference[reference] = await self._create_entity(reference)
        return self._entity_by_reference[reference]

    async def _create_entity(self, reference):
        division = self._division
        match reference:
            case Reference.INVITED_COACH:
                return await division.create_member("coach", status="invited", user_id=None)
            case Reference.PLAYER:
                return await division.create_player(parents=[self.client.member])
            case Reference.SESSION:
                return await division.create_training_session()
            case Reference.RUNNING_BLOCK:
                session = await self._get_entity(Reference.SESSION)
                [block] = await division.create_blocks(
                    session, ["Warm-up"], started_at=session.announced_at
                )
                return block
            case Reference.BLUE_TEAM:
                return await division.create_team(await self._get_entity(Reference.SESSION), "blue")
            case Reference.RED_TEAM:
                return await division.create_team(await self._get_entity(Reference.SESSION), "red")
            case Reference.MEDICAL_CONTACT:
                return await division.create_medical_contact()
            case Reference.TOUR:
                return await division.create_tour()
            case Reference.RECEIPT:
                tour = await self._get_entity(Reference.TOUR)
                player = await self._get_entity(Reference.PLAYER)
                return await division.create_receipt(tour, player, self.client.member)

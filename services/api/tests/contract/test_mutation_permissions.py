import pytest

from ruckcall.outbox.handlers import HANDLER_BY_KIND
from tests.contract.examples import MEMBERS, list_entity_parameters
from tests.contract.mutation_examples import EXAMPLE_BY_KIND
from tests.contract.references import Reference, ReferenceResolver, replace_node

# Another division's id gets the code of an id that does not exist. The default is `not_found`.
UNKNOWN_ID_CODE_BY_REFERENCE = {
    Reference.BLUE_TEAM: "teams_changed",
    Reference.RED_TEAM: "teams_changed",
    Reference.FILE: "file_unavailable",
}
FAMILY_PLAYER_KINDS = [
    kind
    for kind, example in EXAMPLE_BY_KIND.items()
    if "family" in example.allowed_roles and "playerId" in example.template
]


async def send_template(resolver, kind, template):
    fields = await resolver.resolve_template(template)
    return await resolver.client.send_mutation({"kind": kind, **fields})


def test_every_kind_is_listed(openapi_document):
    mutation_schema = openapi_document["components"]["schemas"]["Mutation"]
    documented_kinds = set(mutation_schema["discriminator"]["mapping"])

    assert set(EXAMPLE_BY_KIND) == documented_kinds == set(HANDLER_BY_KIND)


@pytest.mark.parametrize("role", MEMBERS)
@pytest.mark.parametrize("kind", EXAMPLE_BY_KIND)
async def test_kind_allows_only_its_roles(division, kind, role):
    allowed_roles, template = EXAMPLE_BY_KIND[kind]
    resolver = ReferenceResolver(division, await division.create_client(role))

    result = await send_template(resolver, kind, template)

    assert result["code"] == (None if role in allowed_roles else "forbidden")


@pytest.mark.parametrize("kind", FAMILY_PLAYER_KINDS)
async def test_family_cannot_act_for_an_unlinked_player(division, family_client, player, kind):
    template = EXAMPLE_BY_KIND[kind].template | {"playerId": player.id}

    result = await send_template(ReferenceResolver(division, family_client), kind, template)

    assert result["code"] == "forbidden"


@pytest.mark.parametrize(("kind", "path", "reference"), list_entity_parameters(EXAMPLE_BY_KIND))
async def test_kind_treats_another_divisions_id_as_unknown(
    admin_resolver, other_division_resolver, kind, path, reference
):
    foreign_id = await other_division_resolver.get_id(reference)
    template = replace_node(EXAMPLE_BY_KIND[kind].template, path, foreign_id)

    result = await send_template(admin_resolver, kind, template)

    assert result["code"] == UNKNOWN_ID_CODE_BY_REFERENCE.get(reference, "not_found")

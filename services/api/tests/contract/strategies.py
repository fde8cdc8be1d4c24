"""Strategies that vary one node of a valid request, so that most requests reach their handler."""

from datetime import timedelta, timezone

from hypothesis import strategies as st

from tests.contract.references import Reference, list_nodes, replace_node

BOUNDARY_TEXTS = [
    "",
    " ",
    "\x00",
    "a\x00b",
    "a\r\nb",
    "%s {0} {{x}}",
    "ß" * 40,
    "🏉" * 72,
    "a" * 1001,
]
BOUNDARY_INTEGERS = [-1, 0, 1, 2**31, 2**53 - 1, 2**63]
LONE_SURROGATE = "\ud800"

references = st.sampled_from(Reference)
time_zones = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))
timestamps = st.datetimes(timezones=time_zones).map(lambda value: value.isoformat())
amounts = (st.decimals(0, 10**13, places=2) | st.decimals()).map(str)
texts = st.sampled_from(BOUNDARY_TEXTS) | st.text(max_size=40)
integers = st.sampled_from(BOUNDARY_INTEGERS) | st.integers(-10, 3000)
scalars = st.one_of(st.none(), st.booleans(), st.floats(), integers, texts, timestamps, references)
json_values = st.recursive(
    scalars,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=4,
)

STRATEGY_BY_FIELD_NAME = {
    "at": timestamps,
    "createdAt": timestamps,
    "startsAt": timestamps,
    "departDate": st.dates().map(str),
    "amount": amounts,
    "targetAmount": amounts,
}


def build_same_type_strategy(field_name, node):
    if field_name in STRATEGY_BY_FIELD_NAME:
        return STRATEGY_BY_FIELD_NAME[field_name]
    match node:
        case Reference() | None:
            return references
        case bool():
            return st.booleans()
        case int():
            return integers
        case str() if "@" in node:
            return texts.map(lambda local_part: f"{local_part}@example.com")
        case bytes():
            return st.binary() | st.binary().map(lambda suffix: node + suffix)
        case list():
            return st.integers(0, 3).map(lambda repeat_count: node * repeat_count)
        case dict():
            optional_fields = {key: st.just(value) for key, value in node.items()}
            return st.fixed_dictionaries({}, optional=optional_fields)
    return texts


@st.composite
def vary_json(draw, template):
    path, node = draw(st.sampled_from(list_nodes(template)))
    if draw(st.booleans()):
        replacements = build_same_type_strategy(path[-1] if path else None, node)
    else:
        replacements = st.just(LONE_SURROGATE) | json_values
    return replace_node(template, path, draw(replacements))


@st.composite
def vary_request(draw, template):
    """Vary the JSON body, or else one path, query, form or file parameter."""
    if not template:
        return template
    part_name, part = draw(st.sampled_from(list(template.items())))
    if part_name == "json":
        return template | {"json": draw(vary_json(part))}
    field_name, node = draw(st.sampled_from(list(part.items())))
    replacement = draw(build_same_type_strategy(field_name, node) | texts)
    return replace_node(template, (part_name, field_name), replacement)

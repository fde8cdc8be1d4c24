"""The Pydantic base class and the field types that the domain schemas share."""

import re
from collections.abc import Hashable, Sequence
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

AMOUNT_PATTERN = r"^\d{1,12}(\.\d{1,2})?$"

SCHEMA_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    from_attributes=True,
    hide_input_in_errors=True,
    json_schema_serialization_defaults_required=True,
)


class Schema(BaseModel):
    model_config = SCHEMA_CONFIG


def constrain_line(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Return the constraints of trimmed text without control characters or line separators."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$",
    )


def has_duplicates(values: Sequence[Hashable]) -> bool:
    return len(set(values)) != len(values)


def require_unique_labels(labels: list[str]) -> list[str]:
    if has_duplicates([label.casefold() for label in labels]):
        raise ValueError("labels must be unique, ignoring case")
    return labels


def require_amount_string(value: object) -> str:
    if not isinstance(value, str) or not re.fullmatch(AMOUNT_PATTERN, value, re.ASCII):
        raise ValueError(f"an amount must be a string that matches {AMOUNT_PATTERN}")
    return value


def is_none(value: Any) -> bool:
    return value is None


Name = Annotated[str, constrain_line(min_length=1, max_length=100)]
Label = Annotated[str, constrain_line(min_length=1, max_length=40)]
ShortText = Annotated[str, constrain_line(max_length=100)]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=r"^[^\x00]*$")
]
Reason = Annotated[LongText, Field(min_length=1)]
PhoneNumber = Annotated[str, constrain_line(max_length=40)]
EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Token = Annotated[str, constrain_line(max_length=1000)]

Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
Revision = Annotated[int, Field(ge=0, lt=2**53)]

Money = Annotated[
    Decimal,
    PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
PositiveMoney = Annotated[Money, Field(gt=0), BeforeValidator(require_amount_string)]

ValueT = TypeVar("ValueT")
# A response field that is left out when the caller's role may not read it.
Restricted = Annotated[ValueT | None, Field(exclude_if=is_none)]

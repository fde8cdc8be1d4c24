from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from ruckcall.roster_import.limits import MAX_COLUMN_COUNT, MAX_FAMILY_CONTACT_COUNT, MAX_ROW_COUNT
from ruckcall.schemas import EmailAddress, Schema


class ImportField(StrEnum):
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    BIRTH_YEAR = auto()
    LEVEL = auto()
    POSITION = auto()
    BLOOD_TYPE = auto()
    ALLERGIES = auto()
    MEDICATIONS = auto()
    COVERAGE = auto()
    COVERAGE_NUMBER = auto()
    EMAIL_1 = auto()
    EMAIL_2 = auto()
    EMAIL_3 = auto()
    PHONE_1 = auto()
    PHONE_2 = auto()
    PHONE_3 = auto()
    NON_PLAYER = auto()


NAME_FIELDS = (ImportField.NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME)
EMAIL_FIELDS = (ImportField.EMAIL_1, ImportField.EMAIL_2, ImportField.EMAIL_3)
PHONE_FIELDS = (ImportField.PHONE_1, ImportField.PHONE_2, ImportField.PHONE_3)
MULTILINE_FIELDS = (ImportField.ALLERGIES, ImportField.MEDICATIONS)
# The values of these two groups are attribute names of PlayerModel and HealthRecordModel.
PLAYER_FIELDS = (ImportField.BIRTH_YEAR, ImportField.LEVEL, ImportField.POSITION)
HEALTH_FIELDS = (
    ImportField.BLOOD_TYPE,
    *MULTILINE_FIELDS,
    ImportField.COVERAGE,
    ImportField.COVERAGE_NUMBER,
)


class ImportPlayerStatus(StrEnum):
    NEW = auto()
    CHANGED = auto()
    UNCHANGED = auto()


class ImportSkipReason(StrEnum):
    HAS_PROBLEMS = auto()
    NON_PLAYER = auto()
    DUPLICATE_ROW = auto()
    HEADER_OR_TOTAL = auto()
    NAME_ONLY = auto()


class ImportProblemCode(StrEnum):
    MISSING_NAME = auto()
    INVALID_NAME = auto()
    INVALID_BIRTH_YEAR = auto()
    INVALID_LEVEL = auto()
    INVALID_BLOOD_TYPE = auto()
    INVALID_EMAIL = auto()
    TOO_LONG = auto()
    ROUNDED_NUMBER = auto()
    CONFLICTING_VALUES = auto()
    EXTRA_CELLS = auto()
    TOO_MANY_EMAILS = auto()
    TOO_MANY_POSITIONS = auto()
    DUPLICATE_PLAYER = auto()
    MULTIPLE_MATCHES = auto()


class ImportColumnMapping(Schema):
    index: int = Field(ge=0, lt=MAX_COLUMN_COUNT)
    field: ImportField | None = Field(description="Null ignores the column.")


class ImportLinkConfirmation(Schema):
    player_id: UUID
    email: EmailAddress


class ImportOptions(Schema):
    mapping: list[ImportColumnMapping] = Field(
        default_factory=list,
        max_length=MAX_COLUMN_COUNT,
        description="A column that is not listed keeps its detected field.",
    )
    confirmed_links: list[ImportLinkConfirmation] = Field(
        default_factory=list, max_length=MAX_ROW_COUNT * MAX_FAMILY_CONTACT_COUNT
    )
    sheet_index: int | None = Field(default=None, ge=0, description="Null detects the sheet.")
    header_row_number: int | None = Field(
        default=None, ge=0, description="Null detects the header row; 0 means there is none."
    )
    include_name_only_rows: bool = False


class ImportColumn(Schema):
    index: int
    header: str
    sample_value: str
    field: ImportField | None


class ImportPlayer(Schema):
    row_number: int
    name: str
    birth_year: int | None
    level: int
    position: str | None
    status: ImportPlayerStatus
    changed_fields: list[ImportField]
    family_emails: list[str]


class ImportSkippedRow(Schema):
    row_number: int
    name: str
    reason: ImportSkipReason


class ImportProblem(Schema):
    row_number: int
    column_index: int | None = Field(description="Null when no column is mapped to the name.")
    column_header: str
    code: ImportProblemCode
    value: str


class ImportFamilyLink(Schema):
    """A new link to an existing player, created only when `confirmedLinks` lists it."""

    row_number: int
    player_id: UUID
    player_name: str
    email: str
    is_confirmed: bool


class ImportPreview(Schema):
    options: ImportOptions
    sheet_names: list[str] = Field(description="Empty unless the file is a workbook.")
    sheet_index: int | None
    header_row_number: int = Field(description="0 when there is no header row.")
    columns: list[ImportColumn]
    players: list[ImportPlayer]
    skipped_rows: list[ImportSkippedRow]
    problems: list[ImportProblem]
    new_family_links: list[ImportFamilyLink]
    new_positions: list[str]
    deactivated_emails: list[str] = Field(description="Neither linked nor invited again.")


class ImportResult(Schema):
    created_player_count: int
    changed_player_count: int
    unchanged_player_count: int
    skipped_row_count: int
    created_member_count: int
    created_link_count: int
    unsent_member_ids: list[UUID]

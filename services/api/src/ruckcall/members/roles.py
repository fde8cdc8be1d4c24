from enum import StrEnum, auto


class Role(StrEnum):
    ADMIN = auto()
    HEAD_COACH = auto()
    COACH = auto()
    FAMILY = auto()


ADMIN_ROLES = frozenset({Role.ADMIN})
MANAGER_ROLES = ADMIN_ROLES | {Role.HEAD_COACH}
STAFF_ROLES = MANAGER_ROLES | {Role.COACH}
ALL_ROLES = frozenset(Role)

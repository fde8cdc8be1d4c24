from dataclasses import dataclass, field
from datetime import timedelta
from functools import cache
from uuid import uuid4

import bcrypt

from dev.api.seed.accounts import ACCOUNT_BY_ROLE
from ruckcall.auth.models import UserModel
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.members.roles import Role

MIN_HASH_COST = 4


@cache
def hash_dev_password(password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(MIN_HASH_COST)).decode()


@dataclass(kw_only=True)
class MemberFactory:
    """Builds a division's members. The first of each role gets that role's dev login."""

    division: DivisionModel
    email_domain: str
    name_suffix: str
    users: list[UserModel] = field(default_factory=list)
    members: list[MemberModel] = field(default_factory=list)
    member_by_role: dict[Role, MemberModel] = field(default_factory=dict)
    member_by_surname: dict[str, MemberModel] = field(default_factory=dict)

    def add_member(self, name: str, role: Role) -> MemberModel:
        account = ACCOUNT_BY_ROLE[role]
        index = len(self.members)
        mailbox = f"{role}{index}" if role in self.member_by_role else account.email.split("@")[0]
        user = UserModel(
            id=uuid4(),
            email=f"{mailbox}@{self.email_domain}",
            password_hash=hash_dev_password(account.password),
        )
        member = MemberModel(
            id=uuid4(),
            division_id=self.division.id,
            user_id=user.id,
            email=user.email,
            display_name=name + self.name_suffix,
            phone=f"07700 900{(index * 37 + 101) % 1000:03}",
            language=self.division.language,
            role=role,
            status=MemberStatus.ACTIVE,
            invited_at=get_current_time() - timedelta(days=120),
            last_signed_in_at=get_current_time(),
        )
        self.users.append(user)
        self.members.append(member)
        self.member_by_role.setdefault(role, member)
        self.member_by_surname.setdefault(name.split()[-1], member)
        return member

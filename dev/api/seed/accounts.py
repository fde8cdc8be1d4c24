from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from ruckcall.members.roles import Role


class DevAccount(BaseModel):
    role: Role
    email: str
    password: str


ACCOUNTS_PATH = Path(__file__).parents[2] / "accounts.json"
ACCOUNT_BY_ROLE = {
    account.role: account
    for account in TypeAdapter(list[DevAccount]).validate_json(ACCOUNTS_PATH.read_bytes())
}
FIXED_MAGIC_TOKEN = "ruckcall-dev-magic-token"

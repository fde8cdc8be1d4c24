from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.models import MemberReference, Model, PrimaryKey


class UserModel(Model):
    __tablename__ = "user_account"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]


class AuthSessionModel(Model):
    """One sign-in. Deleting the row revokes its bearer tokens.

    The row is kept after they expire, since `token_revoked` makes the phone delete its cache.
    """

    __tablename__ = "auth_session"

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberReference] = mapped_column(index=True)
    # Set by a sign-in link: until then, the password can be set without the current one.
    password_reset_expires_at: Mapped[datetime | None]


class MagicTokenModel(Model):
    """The single-use token of an invitation or of a sign-in link."""

    __tablename__ = "magic_token"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[MemberReference] = mapped_column(index=True)
    expires_at: Mapped[datetime]

"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "division",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("min_players_per_team", sa.Integer(), nullable=False),
        sa.Column("suggestions_enabled", sa.Boolean(), nullable=False),
        sa.Column("uses_positions", sa.Boolean(), nullable=False),
        sa.Column("positions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("roster_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_division")),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counter")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
    )
    op.create_table(
        "medical_contact",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("division_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["division_id"], ["division.id"], name=op.f("fk_medical_contact_division_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medical_contact")),
    )
    op.create_index(
        op.f("ix_medical_contact_division_id"), "medical_contact", ["division_id"], unique=False
    )
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("division_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("session_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "head_coach", "coach", "family", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "deactivated",
                name="memberstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["division_id"], ["division.id"], name=op.f("fk_member_division_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_member_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
        sa.UniqueConstraint("email", "division_id", name=op.f("uq_member_email_division_id")),
    )
    op.create_index(op.f("ix_member_division_id"), "member", ["division_id"], unique=False)
    op.create_index(op.f("ix_member_user_id"), "member", ["user_id"], unique=False)
    op.create_table(
        "player",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("division_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("position", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["division_id"], ["division.id"], name=op.f("fk_player_division_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_player")),
    )
    op.create_index(op.f("ix_player_division_id"), "player", ["division_id"], unique=False)
    op.create_table(
        "tour",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("division_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("depart_date", sa.Date(), nullable=False),
        sa.Column("target_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("document_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["division_id"], ["division.id"], name=op.f("fk_tour_division_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tour")),
    )
    op.create_index(op.f("ix_tour_division_id"), "tour", ["division_id"], unique=False)
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("password_reset_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_auth_session_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(op.f("ix_auth_session_member_id"), "auth_session", ["member_id"], unique=False)
    op.create_table(
        "family_link",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_family_link_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_family_link_player_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "player_id", name=op.f("pk_family_link")),
    )
    op.create_index(op.f("ix_family_link_player_id"), "family_link", ["player_id"], unique=False)
    op.create_table(
        "health_record",
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("coverage", sa.Text(), nullable=False),
        sa.Column("coverage_number", sa.Text(), nullable=False),
        sa.Column(
            "blood_type",
            sa.Enum(
                "A+",
                "A-",
                "B+",
                "B-",
                "AB+",
                "AB-",
                "O+",
                "O-",
                "unknown",
                name="bloodtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("allergies", sa.Text(), nullable=False),
        sa.Column("medications", sa.Text(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"],
            ["player.id"],
            name=op.f("fk_health_record_player_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"], ["member.id"], name=op.f("fk_health_record_updated_by")
        ),
        sa.PrimaryKeyConstraint("player_id", name=op.f("pk_health_record")),
    )
    op.create_table(
        "magic_token",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_magic_token_member_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_magic_token")),
    )
    op.create_index(op.f("ix_magic_token_member_id"), "magic_token", ["member_id"], unique=False)
    op.create_table(
        "outbox_result",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "applied", "conflict", "rejected", name="outboxstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "code",
            sa.Enum(
                "invalid_request",
                "invalid_credentials",
                "token_expired",
                "token_revoked",
                "member_deactivated",
                "forbidden",
                "not_found",
                "rate_limited",
                "server_error",
                "duplicate_id",
                "limit_reached",
                "wrong_password",
                "last_admin",
                "member_already_active",
                "member_not_staff",
                "unknown_position",
                "session_cancelled",
                "session_ended",
                "responses_closed",
                "block_not_started",
                "block_already_started",
                "teams_changed",
                "reminder_too_soon",
                "content_too_large",
                "unsupported_file_type",
                "file_unavailable",
                "unknown_document_kind",
                "receipt_already_reviewed",
                "currency_locked",
                name="errorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_outbox_result_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_outbox_result")),
    )
    op.create_table(
        "queued_email",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invitation",
                "sign_in_link",
                "session_created",
                "session_moved",
                "session_cancelled",
                "session_reminder",
                name="emailkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("session_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("has_failed", sa.Boolean(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_queued_email_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_email")),
    )
    op.create_index(op.f("ix_queued_email_member_id"), "queued_email", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_queued_email_next_attempt_at"), "queued_email", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "stored_file",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("division_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["division_id"], ["division.id"], name=op.f("fk_stored_file_division_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["member.id"], name=op.f("fk_stored_file_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_file")),
        sa.UniqueConstraint("key", name=op.f("uq_stored_file_key")),
        sa.UniqueConstraint(
            "uploaded_by", "upload_id", name=op.f("uq_stored_file_uploaded_by_upload_id")
        ),
    )
    op.create_index(
        op.f("ix_stored_file_division_id"), "stored_file", ["division_id"], unique=False
    )
    op.create_index(op.f("ix_stored_file_expires_at"), "stored_file", ["expires_at"], unique=False)
    op.create_table(
        "tour_response",
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum("yes", "no", name="answer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"],
            ["player.id"],
            name=op.f("fk_tour_response_player_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tour.id"], name=op.f("fk_tour_response_tour_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("tour_id", "player_id", name=op.f("pk_tour_response")),
    )
    op.create_index(
        op.f("ix_tour_response_player_id"), "tour_response", ["player_id"], unique=False
    )
    op.create_table(
        "training_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("division_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "live",
                "ended",
                "cancelled",
                name="sessionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("referee_id", sa.Uuid(), nullable=True),
        sa.Column("timekeeper_id", sa.Uuid(), nullable=True),
        sa.Column("teams_published", sa.Boolean(), nullable=False),
        sa.Column("teams_updated_by_member_id", sa.Uuid(), nullable=True),
        sa.Column("teams_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["division_id"], ["division.id"], name=op.f("fk_training_session_division_id")
        ),
        sa.ForeignKeyConstraint(
            ["referee_id"], ["member.id"], name=op.f("fk_training_session_referee_id")
        ),
        sa.ForeignKeyConstraint(
            ["teams_updated_by_member_id"],
            ["member.id"],
            name=op.f("fk_training_session_teams_updated_by_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["timekeeper_id"], ["member.id"], name=op.f("fk_training_session_timekeeper_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_session")),
    )
    op.create_index(
        op.f("ix_training_session_division_id"), "training_session", ["division_id"], unique=False
    )
    op.create_index(
        op.f("ix_training_session_division_id_revision"),
        "training_session",
        ["division_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_session_division_id_starts_at_id"),
        "training_session",
        ["division_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_session_status_division_id"),
        "training_session",
        ["status", "division_id"],
        unique=False,
    )
    op.create_table(
        "attendance",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "unmarked",
                "arrived",
                "absent",
                name="attendancestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_attendance_player_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["training_session.id"], name=op.f("fk_attendance_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "player_id", name=op.f("pk_attendance")),
    )
    op.create_index(op.f("ix_attendance_player_id"), "attendance", ["player_id"], unique=False)
    op.create_table(
        "block",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"], ["training_session.id"], name=op.f("fk_block_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_session_id"), "block", ["session_id"], unique=False)
    op.create_table(
        "receipt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="receiptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_key"], ["stored_file.key"], name=op.f("fk_receipt_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_receipt_player_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tour.id"], name=op.f("fk_receipt_tour_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["member.id"], name=op.f("fk_receipt_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipt")),
        sa.UniqueConstraint("file_key", name=op.f("uq_receipt_file_key")),
    )
    op.create_index(op.f("ix_receipt_player_id"), "receipt", ["player_id"], unique=False)
    op.create_index(op.f("ix_receipt_tour_id"), "receipt", ["tour_id"], unique=False)
    op.create_table(
        "response",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum("yes", "no", name="answer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("by_member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_member_id"], ["member.id"], name=op.f("fk_response_by_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_response_player_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["training_session.id"], name=op.f("fk_response_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "player_id", name=op.f("pk_response")),
    )
    op.create_index(op.f("ix_response_player_id"), "response", ["player_id"], unique=False)
    op.create_table(
        "team",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "name",
            sa.Enum(
                "blue",
                "red",
                "yellow",
                "green",
                "orange",
                "purple",
                "black",
                "white",
                name="bibcolor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("coach_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["coach_id"], ["member.id"], name=op.f("fk_team_coach_id")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["training_session.id"], name=op.f("fk_team_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team")),
    )
    op.create_index(op.f("ix_team_session_id"), "team", ["session_id"], unique=False)
    op.create_table(
        "travel_document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_key"], ["stored_file.key"], name=op.f("fk_travel_document_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"],
            ["player.id"],
            name=op.f("fk_travel_document_player_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tour.id"], name=op.f("fk_travel_document_tour_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["member.id"], name=op.f("fk_travel_document_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_travel_document")),
        sa.UniqueConstraint("file_key", name=op.f("uq_travel_document_file_key")),
        sa.UniqueConstraint(
            "tour_id", "player_id", "kind", name=op.f("uq_travel_document_tour_id_player_id_kind")
        ),
    )
    op.create_index(
        op.f("ix_travel_document_player_id"), "travel_document", ["player_id"], unique=False
    )
    op.create_table(
        "team_player",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("updated_by_member_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["player.id"], name=op.f("fk_team_player_player_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["training_session.id"], name=op.f("fk_team_player_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_team_player_team_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_member_id"],
            ["member.id"],
            name=op.f("fk_team_player_updated_by_member_id"),
        ),
        sa.PrimaryKeyConstraint("session_id", "player_id", name=op.f("pk_team_player")),
    )
    op.create_index(op.f("ix_team_player_player_id"), "team_player", ["player_id"], unique=False)
    op.create_index(op.f("ix_team_player_team_id"), "team_player", ["team_id"], unique=False)

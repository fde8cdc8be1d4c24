from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ruckcall.players.schemas import MAX_PLAYER_COUNT
from ruckcall.schemas import Restricted, Schema, has_duplicates
from ruckcall.teams.models import BibColor

MAX_TEAM_COUNT = len(BibColor)


class TeamPlayer(Schema):
    """Families get `name`, since their roster lacks other children. Staff get the update fields."""

    player_id: UUID
    name: Restricted[str] = None
    updated_by_member_id: Restricted[UUID] = None
    updated_at: Restricted[datetime] = None


class Team(Schema):
    id: UUID
    name: BibColor
    coach_id: UUID | None
    players: list[TeamPlayer]


class TeamPlan(Schema):
    id: UUID
    name: BibColor
    coach_id: UUID | None
    player_ids: list[UUID] = Field(max_length=MAX_PLAYER_COUNT)


class Assignment(Schema):
    player_id: UUID
    team_id: UUID


class ReplaceTeams(Schema):
    kind: Literal["replace_teams"]
    session_id: UUID
    # A merge can leave a single team, which Undo must be able to restore.
    teams: list[TeamPlan] = Field(min_length=1, max_length=MAX_TEAM_COUNT)
    expected_assignments: list[Assignment] = Field(max_length=MAX_PLAYER_COUNT)

    @property
    def player_ids(self) -> list[UUID]:
        return [player_id for team in self.teams for player_id in team.player_ids]

    @model_validator(mode="after")
    def require_unique_values(self) -> Self:
        if has_duplicates([team.id for team in self.teams]):
            raise ValueError("team ids must be unique")
        if has_duplicates([team.name for team in self.teams]):
            raise ValueError("team names must be unique")
        if has_duplicates(self.player_ids):
            raise ValueError("a player id must appear once")
        return self


class PlayerMove(Schema):
    """A null team id means unassigned."""

    player_id: UUID
    from_team_id: UUID | None
    to_team_id: UUID | None


class MovePlayers(Schema):
    kind: Literal["move_players"]
    session_id: UUID
    moves: list[PlayerMove] = Field(min_length=1, max_length=MAX_PLAYER_COUNT)

    @model_validator(mode="after")
    def require_unique_players(self) -> Self:
        if has_duplicates([move.player_id for move in self.moves]):
            raise ValueError("a player id must appear once")
        return self


class MergeTeams(Schema):
    kind: Literal["merge_teams"]
    session_id: UUID
    source_team_id: UUID
    target_team_id: UUID

    @model_validator(mode="after")
    def require_distinct_teams(self) -> Self:
        if self.source_team_id == self.target_team_id:
            raise ValueError("sourceTeamId must differ from targetTeamId")
        return self


class PublishTeams(Schema):
    kind: Literal["publish_teams"]
    session_id: UUID
    team_ids: list[UUID] = Field(min_length=1, max_length=MAX_TEAM_COUNT)


class AssignCoach(Schema):
    kind: Literal["assign_coach"]
    session_id: UUID
    team_id: UUID
    coach_id: UUID | None


class AssignDuty(Schema):
    kind: Literal["assign_duty"]
    session_id: UUID
    duty: Literal["referee", "timekeeper"]
    member_id: UUID | None


TeamMutation = ReplaceTeams | MovePlayers | MergeTeams | PublishTeams | AssignCoach | AssignDuty

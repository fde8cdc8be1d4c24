"""Validates and stores the teams that a phone generated or edited."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import delete, insert, select

from ruckcall.divisions.revisions import stamp_aggregates
from ruckcall.errors import ConflictError, ErrorCode, InvalidInputError
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.members.roles import STAFF_ROLES
from ruckcall.outbox.context import MutationContext
from ruckcall.players.models import PlayerModel
from ruckcall.queries import require_in_division
from ruckcall.teams.models import TeamModel, TeamPlayerModel
from ruckcall.teams.schemas import (
    AssignCoach,
    AssignDuty,
    MergeTeams,
    MovePlayers,
    PublishTeams,
    ReplaceTeams,
)
from ruckcall.training_sessions.access import get_editable_session
from ruckcall.training_sessions.models import TrainingSessionModel


async def replace_teams(*, context: MutationContext, mutation: ReplaceTeams) -> None:
    """Replace the session's teams with a draft. A coach who has left the staff is dropped."""
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    expected_assignments = {row.player_id: row.team_id for row in mutation.expected_assignments}
    if await get_assignments(context=context, session_id=session.id) != expected_assignments:
        raise ConflictError(ErrorCode.TEAMS_CHANGED, "assignments differ from expectedAssignments")
    await require_in_division(context.db, PlayerModel, mutation.player_ids, context.division_id)

    await context.db.execute(delete(TeamModel).where(TeamModel.session_id == session.id))
    for order, team in enumerate(mutation.teams):
        has_coach = await is_assignable(context=context, member_id=team.coach_id)
        context.db.add(
            TeamModel(
                id=team.id,
                session_id=session.id,
                order=order,
                name=team.name,
                coach_id=team.coach_id if has_coach else None,
            )
        )
    session.teams_published = False
    await assign_players(
        context=context,
        session=session,
        team_id_by_player_id={
            player_id: team.id for team in mutation.teams for player_id in team.player_ids
        },
    )


async def move_players(*, context: MutationContext, mutation: MovePlayers) -> None:
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    player_ids = [move.player_id for move in mutation.moves]
    await require_in_division(context.db, PlayerModel, player_ids, context.division_id)
    target_team_ids = [move.to_team_id for move in mutation.moves if move.to_team_id]
    await get_teams(context=context, session_id=session.id, required_ids=target_team_ids)

    assignments = await get_assignments(context=context, session_id=session.id)
    moves = [move for move in mutation.moves if assignments.get(move.player_id) != move.to_team_id]
    for move in moves:
        if assignments.get(move.player_id) != move.from_team_id:
            detail = f"player {move.player_id} is not in team {move.from_team_id}"
            raise ConflictError(ErrorCode.TEAMS_CHANGED, detail)
    if moves:
        await assign_players(
            context=context,
            session=session,
            team_id_by_player_id={move.player_id: move.to_team_id for move in moves},
        )


async def merge_teams(*, context: MutationContext, mutation: MergeTeams) -> None:
    """Move the source team's players to the target, which inherits the coach if it has none."""
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    source_team, target_team = await get_teams(
        context=context,
        session_id=session.id,
        required_ids=[mutation.source_team_id, mutation.target_team_id],
    )
    assignments = await get_assignments(context=context, session_id=session.id)
    await assign_players(
        context=context,
        session=session,
        team_id_by_player_id={
            player_id: target_team.id
            for player_id, team_id in assignments.items()
            if team_id == source_team.id
        },
    )
    target_team.coach_id = target_team.coach_id or source_team.coach_id
    await context.db.delete(source_team)


async def publish_teams(*, context: MutationContext, mutation: PublishTeams) -> None:
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    await get_teams(context=context, session_id=session.id, required_ids=mutation.team_ids)
    session.teams_published = True
    await stamp_aggregates(context=context, sessions=[session])


async def assign_coach(*, context: MutationContext, mutation: AssignCoach) -> None:
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    [team] = await get_teams(
        context=context, session_id=session.id, required_ids=[mutation.team_id]
    )
    await require_assignable(context=context, member_id=mutation.coach_id)
    team.coach_id = mutation.coach_id
    await stamp_aggregates(context=context, sessions=[session])


async def assign_duty(*, context: MutationContext, mutation: AssignDuty) -> None:
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    await require_assignable(context=context, member_id=mutation.member_id)
    if mutation.duty == "referee":
        session.referee_id = mutation.member_id
    else:
        session.timekeeper_id = mutation.member_id
    await stamp_aggregates(context=context, sessions=[session])


async def get_teams(
    *, context: MutationContext, session_id: UUID, required_ids: Iterable[UUID]
) -> list[TeamModel]:
    """Return the teams in the order of `required_ids`. A missing team is a conflict."""
    teams = await context.db.scalars(select(TeamModel).where(TeamModel.session_id == session_id))
    team_by_id = {team.id: team for team in teams}
    try:
        return [team_by_id[team_id] for team_id in required_ids]
    except KeyError as error:
        raise ConflictError(ErrorCode.TEAMS_CHANGED, f"team {error} does not exist") from error


async def get_assignments(*, context: MutationContext, session_id: UUID) -> dict[UUID, UUID]:
    """Return the team id of each assigned player."""
    rows = await context.db.execute(
        select(TeamPlayerModel.player_id, TeamPlayerModel.team_id).where(
            TeamPlayerModel.session_id == session_id
        )
    )
    return {row.player_id: row.team_id for row in rows}


async def assign_players(
    *,
    context: MutationContext,
    session: TrainingSessionModel,
    team_id_by_player_id: Mapping[UUID, UUID | None],
) -> None:
    """Store the assignments, where None unassigns, and record the caller as their author."""
    await context.db.execute(
        delete(TeamPlayerModel).where(
            TeamPlayerModel.session_id == session.id,
            TeamPlayerModel.player_id.in_(list(team_id_by_player_id)),
        )
    )
    rows = [
        {
            "session_id": session.id,
            "player_id": player_id,
            "team_id": team_id,
            "updated_by_member_id": context.caller.member_id,
            "updated_at": context.occurred_at,
        }
        for player_id, team_id in team_id_by_player_id.items()
        if team_id is not None
    ]
    if rows:
        await context.db.execute(insert(TeamPlayerModel), rows)
    session.teams_updated_by_member_id = context.caller.member_id
    session.teams_updated_at = context.occurred_at
    await stamp_aggregates(context=context, sessions=[session])


async def is_assignable(*, context: MutationContext, member_id: UUID | None) -> bool:
    """Return whether `member_id` is None or a staff member who has not been deactivated."""
    if member_id is None:
        return True
    member = await context.get_entity(MemberModel, member_id)
    return member.role in STAFF_ROLES and member.status != MemberStatus.DEACTIVATED


async def require_assignable(*, context: MutationContext, member_id: UUID | None) -> None:
    if not await is_assignable(context=context, member_id=member_id):
        raise InvalidInputError(ErrorCode.MEMBER_NOT_STAFF, f"member {member_id} is not staff")

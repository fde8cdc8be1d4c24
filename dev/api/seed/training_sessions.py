from collections.abc import Iterator
from datetime import datetime, time, timedelta
from itertools import count, islice
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed.options import SeedOptions
from dev.api.seed.roster import SeededRoster
from dev.api.seed.rows import insert_rows
from ruckcall.attendance.models import AttendanceModel, AttendanceState
from ruckcall.clock import get_current_time
from ruckcall.models import Model
from ruckcall.players.models import PlayerModel
from ruckcall.responses.models import Answer, ResponseModel
from ruckcall.teams.models import BibColor, TeamModel, TeamPlayerModel
from ruckcall.training_sessions.models import BlockModel, SessionStatus, TrainingSessionModel

TIME_ZONE = "Europe/London"
MAIN_LOCATION = "Main ground, pitch 2"
# Tuesday evening and Saturday morning.
SLOT_BY_WEEKDAY = {1: (time(18), "School 3G pitch"), 5: (time(10), MAIN_LOCATION)}
BLOCKS = [("Warm-up", 15), ("Ruck technique", 20), ("Small-sided games", 30), ("Cool-down", 10)]
SESSION_DURATION = timedelta(minutes=sum(minutes for _title, minutes in BLOCKS))
ABSENCE_NOTES = ["Sore ankle, back next week", None, "Family birthday", None, None]
TEAM_COUNT = 3


def iterate_weekly_slots(*, day_step: int) -> Iterator[tuple[datetime, str]]:
    """Yield `(starts_at, location)` from two days ahead, or two days ago when `day_step` is -1."""
    today = get_current_time().astimezone(ZoneInfo(TIME_ZONE)).date()
    for day_offset in count(2 * day_step, day_step):
        day = today + timedelta(days=day_offset)
        if day.weekday() in SLOT_BY_WEEKDAY:
            start_time, location = SLOT_BY_WEEKDAY[day.weekday()]
            yield datetime.combine(day, start_time, ZoneInfo(TIME_ZONE)), location


def build_session(roster: SeededRoster, starts_at: datetime, location: str) -> TrainingSessionModel:
    return TrainingSessionModel(
        id=uuid4(), division_id=roster.division_id, starts_at=starts_at, location=location
    )


def build_blocks(session: TrainingSessionModel) -> Iterator[BlockModel]:
    started_at = session.starts_at
    for order, (title, minutes) in enumerate(BLOCKS):
        block = BlockModel(session_id=session.id, order=order, title=title, minutes=minutes)
        if session.status == SessionStatus.ENDED:
            block.started_at = started_at
            block.ended_at = started_at + timedelta(minutes=minutes)
            started_at = block.ended_at
        yield block


def build_responses(
    *,
    roster: SeededRoster,
    session: TrainingSessionModel,
    players: list[PlayerModel],
    answer: Answer,
) -> Iterator[ResponseModel]:
    random = Random(session.id.int)
    latest_at = min(session.starts_at, get_current_time())
    for index, player in enumerate(players):
        yield ResponseModel(
            session_id=session.id,
            player_id=player.id,
            answer=answer,
            note=ABSENCE_NOTES[index % len(ABSENCE_NOTES)] if answer == Answer.NO else None,
            by_member_id=roster.parent_id_by_player_id[player.id],
            at=latest_at - timedelta(milliseconds=random.randint(3_600_000, 300_000_000)),
        )


def build_teams(
    *, roster: SeededRoster, session: TrainingSessionModel, players: list[PlayerModel]
) -> Iterator[Model]:
    for order, name in enumerate(list(BibColor)[:TEAM_COUNT]):
        coach = roster.staff[(order + 1) % len(roster.staff)]
        team = TeamModel(
            id=uuid4(), session_id=session.id, order=order, name=name, coach_id=coach.id
        )
        yield team
        for player in players[order::TEAM_COUNT]:
            yield TeamPlayerModel(
                session_id=session.id,
                player_id=player.id,
                team_id=team.id,
                updated_by_member_id=coach.id,
                updated_at=session.starts_at,
            )


def build_past_rows(*, roster: SeededRoster, session_count: int) -> Iterator[Model]:
    for index, slot in enumerate(islice(iterate_weekly_slots(day_step=-1), session_count)):
        random = Random(index)
        session = build_session(roster, *slot)
        session.status = SessionStatus.ENDED
        session.started_at = session.starts_at
        session.ended_at = session.starts_at + SESSION_DURATION
        session.teams_published = True
        # The last two players of the roster have missed the most recent sessions.
        candidates = roster.players[:-2] if index < 4 else roster.players
        confirmed_count = round(len(candidates) * random.uniform(0.72, 0.95))
        confirmed_players = random.sample(candidates, confirmed_count)
        yield session
        yield from build_blocks(session)
        yield from build_teams(roster=roster, session=session, players=confirmed_players)
        yield from build_responses(
            roster=roster, session=session, players=confirmed_players, answer=Answer.YES
        )
        for player in confirmed_players:
            yield AttendanceModel(
                session_id=session.id,
                player_id=player.id,
                state=AttendanceState.ARRIVED if random.random() < 0.94 else AttendanceState.ABSENT,
                at=session.starts_at - timedelta(milliseconds=random.randrange(900_000)),
                client_id=session.id,
            )


def build_upcoming_rows(*, roster: SeededRoster, session_count: int) -> Iterator[Model]:
    now = get_current_time().replace(second=0, microsecond=0)
    first_slot = (now + timedelta(minutes=60 - now.minute % 15), MAIN_LOCATION)
    slots = [first_slot, *islice(iterate_weekly_slots(day_step=1), session_count)][:session_count]
    series_id = uuid4()
    for index, slot in enumerate(slots):
        session = build_session(roster, *slot)
        session.series_id = series_id if index > 0 else None
        if index == 2:
            session.status = SessionStatus.CANCELLED
            session.cancellation_reason = "Pitch waterlogged"
        yield session
        yield from build_blocks(session)

        # The family account has yet to answer for its second child, and later for both.
        players = roster.players[:1] + roster.players[2:] if index == 0 else roster.players[2:]
        yes_count = len(roster.players) * 3 // 4 // (index + 1)
        no_count = len(roster.players) // 9 // (index + 1)
        for answer, answering_players in [
            (Answer.YES, players[:yes_count]),
            (Answer.NO, players[yes_count : yes_count + no_count]),
        ]:
            yield from build_responses(
                roster=roster, session=session, players=answering_players, answer=answer
            )


async def seed_training_sessions(
    *, db: AsyncSession, roster: SeededRoster, options: SeedOptions
) -> None:
    past_rows = build_past_rows(roster=roster, session_count=options.past_session_count)
    upcoming_rows = build_upcoming_rows(roster=roster, session_count=options.upcoming_session_count)
    await insert_rows(db, [*past_rows, *upcoming_rows])

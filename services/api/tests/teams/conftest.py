import pytest


class Board:
    """A session's teams and players by name, edited by a head coach."""

    def __init__(self, client, training_session):
        self.client = client
        self.training_session = training_session
        self.id_by_name = {}

    async def send_mutation(self, kind, **fields):
        payload = {"kind": kind, "sessionId": self.training_session.id, **fields}
        return await self.client.send_mutation(payload)

    async def get_aggregate(self):
        return await self.client.get_training_session(self.training_session.id)

    async def get_lineups(self):
        """Return the sorted player names of each team, by team name."""
        name_by_id = {str(entity_id): name for name, entity_id in self.id_by_name.items()}
        return {
            team["name"]: sorted(name_by_id[player["playerId"]] for player in team["players"])
            for team in (await self.get_aggregate())["teams"]
        }


@pytest.fixture
async def board(division, head_coach_client, training_session):
    """Blue has Ada and Ben, red has Cai, green is empty, and Dev is unassigned."""
    board = Board(head_coach_client, training_session)
    players = [await division.create_player(name=name) for name in ["Ada", "Ben", "Cai", "Dev"]]
    teams = [
        await division.create_team(training_session, "blue", players[:2]),
        await division.create_team(training_session, "red", players[2:3]),
        await division.create_team(training_session, "green"),
    ]
    board.id_by_name = {entity.name: entity.id for entity in [*players, *teams]}
    return board

from ruckcall.schemas import Schema


class SeedOptions(Schema):
    name: str = "U12"
    # An empty division has one member per role and nothing else.
    is_empty: bool = False
    player_count: int = 48
    past_session_count: int = 16
    # The first upcoming session starts within the hour.
    upcoming_session_count: int = 7
    has_tours: bool = True
    has_long_names: bool = False
    # Adds a division in which the admin and the family account are members too.
    has_second_division: bool = False

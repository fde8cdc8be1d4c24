"""Invented people."""

from ruckcall.members.roles import Role

STAFF = [
    ("Alex Reid", Role.ADMIN),
    ("Jo Marsh", Role.HEAD_COACH),
    ("Sam Hughes", Role.COACH),
    ("Dev Patel", Role.COACH),
    ("Priya Nair", Role.COACH),
    ("Owen Rees", Role.COACH),
]
FAMILY_ACCOUNT_NAME = "Siobhan Doyle"

# fmt: off
PLAYER_NAMES = [
    "Finn Doyle", "Orla Doyle", "Harri Hughes", "Eli Novak", "Isla Grant", "Max Hill",
    "Zara Ali", "Alfie Ward", "Amara Okoye", "Ben Carter", "Cerys Lloyd", "Dylan Price",
    "Aoife Byrne", "Caleb Stone", "Freya Shaw", "George Ito", "Idris Khan", "Lola Ruiz",
    "Jonah Tuilagi", "Kofi Mensah", "Leo Rossi", "Mateo Álvarez", "Tomás Núñez", "Inés Núñez",
    "Rory O'Neill", "Noah Fischer", "Poppy Walsh", "Rhys Bevan", "Sofia Costa", "Tariq Aziz",
    "Una Kelly", "Vik Sharma", "Wren Foster", "Yusuf Demir", "Zoe Chen", "Oscar Lind",
    "Maya Brooks", "Luca Moretti", "Keira Dunn", "Jude Palmer", "Hana Sato", "Archie Bell",
    "Evie Morgan", "Hugo Laurent", "Nia Evans", "Rory Quinn", "Sione Taufa", "Theo Murphy",
]
PARENT_FIRST_NAMES = [
    "Marta", "Peter", "Ngozi", "Tom", "Helen", "Carlos", "Aisha", "Gareth", "Emma", "Ravi", "Lucía",
]
# fmt: on
LONG_NAME_SUFFIX = " Fernández de Etcheverrigaray"

POSITIONS = ["Prop", "Hooker", "Lock", "Scrum-half", "Fly-half", "Centre", "Wing"]

# (allergies, medications)
HEALTH_NOTES_BY_NAME = {
    "Eli Novak": ("Peanuts, wasp stings", "Adrenaline pen, in kit bag"),
    "Isla Grant": ("", "Inhaler before exercise"),
    "Max Hill": ("Penicillin", ""),
    "Zara Ali": ("", "Insulin"),
    "Maya Brooks": ("Sticking plasters", ""),
}


def get_player_name(index: int) -> str:
    """Return the name at `index`. Past the end of the list, names repeat with a second surname."""
    round_index, name_index = divmod(index, len(PLAYER_NAMES))
    if round_index == 0:
        return PLAYER_NAMES[name_index]
    second_surname = PLAYER_NAMES[(name_index + round_index) % len(PLAYER_NAMES)].split()[-1]
    return f"{PLAYER_NAMES[name_index]}-{second_surname}"

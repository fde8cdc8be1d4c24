from psycopg.conninfo import conninfo_to_dict

from ruckcall.database import build_libpq_url


def test_libpq_url_keeps_a_password_with_reserved_characters():
    url = build_libpq_url("postgresql+psycopg://club:p%40ss%20w%25rd@localhost/ruckcall")

    assert conninfo_to_dict(url)["password"] == "p@ss w%rd"

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from ruckcall.database import parse_database_url
from ruckcall.models import Model
from ruckcall.settings import DatabaseSettings

# Importing the routes registers every model's table in Model.metadata.
import_module("ruckcall.routes")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()

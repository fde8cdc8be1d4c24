from sqlalchemy import event


async def count_statements(resources, awaitable):
    """Return the number of SQL statements that the app executes until `awaitable` completes."""
    engine = resources.database.engine.sync_engine
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        await awaitable
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)

"""Alembic environment, run by `flask db` inside an application context."""

from alembic import context

from yearmark.database import db

with db.engine.connect() as connection:
    # Batch mode lets generated migrations alter tables on SQLite too.
    context.configure(connection=connection, target_metadata=db.metadata, render_as_batch=True)
    with context.begin_transaction():
        context.run_migrations()

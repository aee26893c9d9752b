"""Production settings, which gunicorn reads from its working directory."""

import os

wsgi_app = "yearmark:create_app()"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# A thread that waits for the database does not block the worker's other requests. The count
# stays within SQLAlchemy's default pool of 5 connections.
threads = 4

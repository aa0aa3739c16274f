"""Fails when openapi.json or the migrations are behind the code."""

import json
import os
import sys
from pathlib import Path

import flask_migrate

from dev.temporary_services import create_temporary_database

with create_temporary_database() as database_url:
    os.environ["DATABASE_URL"] = database_url
    from dev.wsgi import app

    with app.app_context():
        if app.spec != json.loads(Path("openapi.json").read_text()):
            sys.exit("openapi.json is out of date: run 'npm run generate:api'")
        flask_migrate.upgrade()
        flask_migrate.check()

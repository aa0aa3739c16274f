"""Prepares the database and runs the processes of dev/Procfile until SIGTERM or SIGINT."""

import os
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path

import click
import flask_migrate
import psycopg
from honcho.environ import parse_procfile
from honcho.manager import Manager
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.demo_data import DEMO_EMAIL, seed_demo_account
from dev.environment import apply_default_environment
from dev.temporary_services import (
    connect_to_maintenance_database,
    create_temporary_database,
    start_temporary_redis,
)


@click.command()
@click.option("--temporary", is_flag=True, help="Use throwaway data and enable the test login.")
def run_dev_server(temporary: bool) -> None:
    with ExitStack() as stack:
        if temporary:
            os.environ.pop("SMTP_URL", None)
            os.environ.update(
                DATABASE_URL=stack.enter_context(create_temporary_database()),
                REDIS_URL=stack.enter_context(start_temporary_redis()),
                MEDIA_DIRECTORY=stack.enter_context(tempfile.TemporaryDirectory()),
                HOST="127.0.0.1",
                FAKE_NETWORK="1",
                TEST_LOGIN="1",
                TRUSTED_PROXY_COUNT="1",
            )
        apply_default_environment()
        _check_redis(os.environ["REDIS_URL"])
        _create_missing_database(os.environ["DATABASE_URL"])
        _prepare_database(with_demo_account=not temporary)
        print(f"Waypost runs at {os.environ['PUBLIC_URL']}. Demo account: {DEMO_EMAIL}", flush=True)
        _run_processes()


def _check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url).ping()
    except RedisError as error:
        sys.exit(f"Redis is not reachable; start it or set REDIS_URL. {error}")


def _create_missing_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    try:
        with connect_to_maintenance_database(database_url) as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if not connection.execute(query, [name]).fetchone():
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable; start it or set DATABASE_URL. {reason}")


def _prepare_database(with_demo_account: bool) -> None:
    # Imported late, because the module reads the environment.
    from dev.wsgi import app

    with app.app_context():
        flask_migrate.upgrade()
        if with_demo_account:
            seed_demo_account()


def _run_processes() -> None:
    manager = Manager()
    procfile = parse_procfile(Path(__file__).with_name("Procfile").read_text())
    for name, command in procfile.processes.items():
        manager.add_process(name, f"exec {command}", env={**os.environ, "PYTHONUNBUFFERED": "1"})
    manager.loop()
    sys.exit(manager.returncode)


run_dev_server()

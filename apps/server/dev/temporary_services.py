"""A throwaway database and Redis server, for tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.environment import DEFAULT_DATABASE_URL


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} s")
        time.sleep(0.05)


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection[tuple[object, ...]]:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server that `DATABASE_URL` names."""
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    name = f"waypost_test_{secrets.token_hex(6)}"
    with connect_to_maintenance_database(server_url) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            yield replace_database_name(server_url, name)
        finally:
            drop = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(drop)


@contextmanager
def start_temporary_redis() -> Iterator[str]:
    """Yield the URL of a private Redis server without persistence."""
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with (
        tempfile.TemporaryDirectory() as directory,
        subprocess.Popen(command, cwd=directory, stdout=subprocess.DEVNULL) as process,
    ):
        try:
            wait_until(lambda: is_port_open(port))
            yield f"redis://127.0.0.1:{port}/0"
        finally:
            process.terminate()

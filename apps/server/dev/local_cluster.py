"""The production processes with a private PostgreSQL and Redis, for fault tests and benchmarks."""

import os
import secrets
import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import psycopg
from honcho.environ import parse_procfile
from redis import Redis, RedisError

from dev.temporary_services import find_free_port, is_port_open, wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 120
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


class Service:
    """A process group that can be stopped, killed and started again."""

    def __init__(
        self,
        command: Sequence[str],
        is_ready: Callable[[], bool],
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        working_directory: Path | None = None,
        user: str | None = None,
        stop_signal: signal.Signals = signal.SIGTERM,
    ) -> None:
        self.log_path = log_path
        self._command = command
        self._is_ready = is_ready
        self._environment = environment
        self._working_directory = working_directory or log_path.parent
        self._user = user
        self._stop_signal = stop_signal
        self.start()

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                self._command,
                cwd=self._working_directory,
                env=self._environment,
                user=self._user,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(
            lambda: self.process.poll() is not None or self._is_ready(), START_TIMEOUT_SECONDS
        )
        if self.process.returncode is not None:
            raise RuntimeError(f"{self._command} exited:\n{self.log_path.read_text()}")

    def stop(self) -> int:
        """Shut down gracefully, and return the exit code."""
        self.process.send_signal(self._stop_signal)
        return self.process.wait(timeout=60)

    def kill(self) -> None:
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


class LocalCluster:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._services: list[Service] = []
        self._postgres_port, self._redis_port = find_free_port(), find_free_port()
        self.smtp_port = find_free_port()
        self.database_url = f"postgresql://waypost@127.0.0.1:{self._postgres_port}/postgres"
        self.redis_url = f"redis://127.0.0.1:{self._redis_port}/0"
        self.settings = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "HOST": "127.0.0.1",
            "PUBLIC_URL": "https://way.example",
            "SECRET_KEY": secrets.token_hex(32),
            "SMTP_URL": f"smtp://127.0.0.1:{self.smtp_port}",
            "MAIL_SENDER": "hello@way.example",
            "MEDIA_DIRECTORY": str(directory / "media"),
        }

    def start_databases(self) -> None:
        self.postgres = self._start_postgres()
        self.redis = self._start_redis()
        self.postgres.wait_until_ready()
        self.redis.wait_until_ready()
        release = self.start_process("release")
        if release.process.wait() != 0:
            raise RuntimeError(f"Migration failed:\n{release.log_path.read_text()}")

    def start_process(self, name: str, **settings: str) -> Service:
        """Start the Procfile's process `name`. With `PORT`, it is ready once that port is open."""
        command = parse_procfile((SERVER_DIRECTORY / "Procfile").read_text()).processes[name]
        port = settings.get("PORT")
        environment = {**os.environ, **self.settings, **settings}
        environment["PATH"] = f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}"
        return self._add_service(
            Service(
                ["sh", "-c", f"exec {command}"],
                lambda: port is None or is_port_open(int(port)),
                self._directory / f"{name}-{len(self._services)}.log",
                environment,
                SERVER_DIRECTORY,
            )
        )

    def shut_down(self) -> None:
        for service in reversed(self._services[1:]):
            service.kill()
        # PostgreSQL, the first service, releases its shared memory only on a graceful stop.
        for service in self._services[:1]:
            service.stop()

    def _add_service(self, service: Service) -> Service:
        self._services.append(service)
        return service

    def _start_postgres(self) -> Service:
        data_directory = self._directory / "postgres"
        data_directory.mkdir()
        if POSTGRES_USER:
            shutil.chown(data_directory, POSTGRES_USER)
        binary_directory = _find_postgres_binary_directory()
        subprocess.run(
            [
                binary_directory / "initdb",
                "-U",
                "waypost",
                "-A",
                "trust",
                "-E",
                "UTF8",
                "--no-sync",
                "--no-locale",
                data_directory,
            ],
            cwd=self._directory,
            user=POSTGRES_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        options = [
            "-D",
            str(data_directory),
            "-h",
            "127.0.0.1",
            "-p",
            str(self._postgres_port),
            "-k",
            "",
        ]
        return self._add_service(
            Service(
                [str(binary_directory / "postgres"), *options],
                self._is_postgres_ready,
                self._directory / "postgres.log",
                user=POSTGRES_USER,
                # SIGINT is the "fast" shutdown, which does not wait for clients to disconnect.
                stop_signal=signal.SIGINT,
            )
        )

    def _start_redis(self) -> Service:
        command = [
            "redis-server",
            str(SERVER_DIRECTORY / "redis.conf"),
            "--port",
            str(self._redis_port),
        ]
        return self._add_service(
            Service(command, self._is_redis_ready, self._directory / "redis.log")
        )

    def _is_postgres_ready(self) -> bool:
        with suppress(psycopg.OperationalError), psycopg.connect(self.database_url):
            return True
        return False

    def _is_redis_ready(self) -> bool:
        with suppress(RedisError), Redis.from_url(self.redis_url) as client:
            return bool(client.ping())
        return False


@contextmanager
def start_local_cluster() -> Iterator[LocalCluster]:
    """Yield a migrated cluster. The caller starts the Procfile's processes that it needs."""
    with tempfile.TemporaryDirectory(prefix="waypost-cluster-") as directory:
        Path(directory).chmod(0o711)
        cluster = LocalCluster(Path(directory))
        try:
            cluster.start_databases()
            yield cluster
        finally:
            cluster.shut_down()


def _find_postgres_binary_directory() -> Path:
    # Debian keeps the server's programs off PATH.
    candidates = [*Path("/usr/lib/postgresql").glob("*/bin/initdb"), shutil.which("initdb")]
    for candidate in candidates:
        if candidate:
            return Path(candidate).resolve().parent
    raise FileNotFoundError("initdb is not on PATH; install the PostgreSQL server")

"""Local defaults for every setting."""

import os
import secrets
from pathlib import Path
from socket import AF_INET

import psutil

DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data"
DEFAULT_DATABASE_URL = "postgresql:///waypost_dev"
# With this value, the dev entry point prints email instead of sending it.
CONSOLE_SMTP_URL = "smtp://console.invalid"


def apply_default_environment() -> None:
    environment = os.environ
    host = environment.setdefault("HOST", "0.0.0.0")
    port = environment.setdefault("PORT", "8000")
    realtime_port = environment.setdefault("REALTIME_PORT", str(int(port) + 1))
    public_host = _find_lan_address() if host == "0.0.0.0" else host
    defaults = {
        "DATABASE_URL": DEFAULT_DATABASE_URL,
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "PUBLIC_URL": f"http://{public_host}:{port}",
        "REALTIME_URL": f"http://{public_host}:{realtime_port}",
        "SECRET_KEY": _get_or_create_secret(),
        "SMTP_URL": CONSOLE_SMTP_URL,
        "MAIL_SENDER": "Waypost <hello@waypost.example>",
        "MEDIA_DIRECTORY": str(DATA_DIRECTORY / "media"),
    }
    for name, value in defaults.items():
        environment.setdefault(name, value)


def _find_lan_address() -> str:
    """Return the address at which a phone on the same network reaches this machine."""
    interface_stats = psutil.net_if_stats()
    addresses = [
        entry.address
        for name, entries in psutil.net_if_addrs().items()
        for entry in entries
        if entry.family == AF_INET and "running" in interface_stats[name].flags
    ]
    # Wi-Fi networks mostly use the first two ranges, and container bridges the third.
    for prefix in ("192.168.", "10.", "172.", ""):
        for address in addresses:
            if address.startswith(prefix) and not address.startswith(("127.", "169.254.")):
                return address
    return "127.0.0.1"


def _get_or_create_secret() -> str:
    path = DATA_DIRECTORY / "secret_key"
    if not path.exists():
        DATA_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()

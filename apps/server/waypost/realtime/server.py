"""The Socket.IO server. Clients connect with `auth: {token}`, and only listen."""

import threading

from flask import Flask, request
from flask_socketio import SocketIO

from waypost.auth.sessions import find_session
from waypost.realtime.broadcaster import Broadcaster
from waypost.runtime import EXTENSION_NAME

MAX_MESSAGE_BYTES = 10_000


def attach_socket_server(app: Flask) -> Broadcaster:
    socketio = SocketIO(
        app,
        async_mode="threading",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # The token authenticates a socket, never a cookie, so its origin proves nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    broadcaster = Broadcaster(app.extensions[EXTENSION_NAME], socketio)

    def accept_socket(auth: object = None) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        session = find_session(token) if isinstance(token, str) else None
        if session:
            broadcaster.add_socket(_get_socket_id(), session.id)
        return session is not None

    socketio.on_event("connect", accept_socket)
    socketio.on_event("disconnect", lambda _reason: broadcaster.remove_socket(_get_socket_id()))
    return broadcaster


def start_realtime_server(app: Flask) -> None:
    """Make `app` accept sockets, and relay visit counts to them until the process exits."""
    broadcaster = attach_socket_server(app)
    threading.Thread(target=broadcaster.run_until, args=[threading.Event()], daemon=True).start()


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id

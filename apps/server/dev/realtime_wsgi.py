"""The development entry point of the realtime process."""

from dev.wsgi import app
from waypost.realtime.server import start_realtime_server

start_realtime_server(app)

"""The production entry point of the realtime process."""

from waypost.realtime.server import start_realtime_server
from waypost.wsgi import app

start_realtime_server(app)

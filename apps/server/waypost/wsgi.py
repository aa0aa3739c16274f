"""The production entry point of every process in the Procfile."""

from waypost.app import create_app
from waypost.config import load_settings
from waypost.dependencies import create_dependencies
from waypost.request_logging import configure_json_logging

configure_json_logging()
settings = load_settings()
app = create_app(settings, create_dependencies(settings))
celery = app.extensions["celery"]

"""The production entry point of every process in the Procfile."""

from waypost.app import create_app
from waypost.config import load_settings
from waypost.dependencies import create_dependencies

settings = load_settings()
app = create_app(settings, create_dependencies(settings))
celery = app.extensions["celery"]

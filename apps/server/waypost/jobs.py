"""The Celery application."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from waypost.config import Settings

TASK_MODULES = [
    "waypost.auth.tasks",
    "waypost.media.tasks",
    "waypost.accounts.tasks",
    "waypost.destination_checks.tasks",
]
SCHEDULE = {
    "waypost.auth.tasks.delete_expired_credentials": crontab(hour=3, minute=0),
    "waypost.media.tasks.delete_unused_media": crontab(hour=3, minute=30),
    "waypost.accounts.tasks.purge_deleted_users": crontab(minute="*/15"),
    "waypost.destination_checks.tasks.check_destinations": crontab(hour=4, minute=0),
}


def create_celery(app: Flask, settings: Settings) -> "Celery[Any]":
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery[Any] = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        task_acks_late=True,
        task_publish_retry=False,
        beat_schedule={name: {"task": name, "schedule": time} for name, time in SCHEDULE.items()},
    )
    celery.set_default()
    return celery

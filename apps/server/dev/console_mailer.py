"""A mailer that prints messages, and keeps the latest one per recipient for end-to-end tests."""

from flask_mail import Message

from waypost.runtime import get_runtime

INBOX_KEY_PREFIX = "dev:inbox:"


class ConsoleMailer:
    def send_message(self, message: Message) -> None:
        for recipient in message.recipients:
            print(f"Email to {recipient}: {message.subject}", flush=True)
            get_runtime().redis.set(f"{INBOX_KEY_PREFIX}{recipient}", message.subject, ex=600)

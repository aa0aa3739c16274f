"""The failures of outbound calls."""


class NonPublicTargetError(Exception):
    """Not a `NetworkError`, so that no fallback for an unreachable host can swallow it."""

    def __init__(self, host: str) -> None:
        super().__init__(f"host {host!r} is not public")


class NetworkError(Exception):
    """`message` is for developers. `user_message` is shown in the app."""

    def __init__(self, message: str, user_message: str) -> None:
        super().__init__(message)
        self.user_message = user_message


class HostNotFoundError(NetworkError):
    def __init__(self, host: str) -> None:
        super().__init__(
            f"host {host!r} has no address", f"{host} wasn’t found. Check the spelling."
        )


class NetworkTimeoutError(NetworkError):
    def __init__(self, timeout_seconds: float) -> None:
        super().__init__(
            f"timeout_seconds={timeout_seconds} exceeded", "The site took too long to answer."
        )


class ResponseTooLargeError(NetworkError):
    def __init__(self, host: str) -> None:
        super().__init__(
            f"The response from host {host!r} exceeds the call's byte limit",
            f"The answer from {host} is too large to read.",
        )


class InvalidResponseError(NetworkError):
    def __init__(self, host: str) -> None:
        super().__init__(
            f"The response from host {host!r} is incomplete or malformed",
            f"{host} sent an answer that couldn’t be read.",
        )


class HttpStatusError(NetworkError):
    def __init__(self, host: str, status_code: int) -> None:
        super().__init__(
            f"host {host!r} answered with status_code={status_code}",
            f"{host} answered with error {status_code}.",
        )
        self.status_code = status_code

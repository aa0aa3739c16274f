from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import pytest
from redis import RedisError, ResponseError


@pytest.fixture
def execute_command(runtime):
    return runtime.pipelined_redis.execute_command


def test_concurrent_commands_get_their_own_replies(execute_command):
    def echo_after_failure(number):
        with suppress(ResponseError):
            execute_command("UNKNOWN")
        return int(execute_command("ECHO", number))

    with ThreadPoolExecutor(16) as pool:
        assert list(pool.map(echo_after_failure, range(500))) == list(range(500))


def test_error_reply_is_raised(execute_command):
    with pytest.raises(ResponseError):
        execute_command("UNKNOWN")


def test_client_reconnects_after_a_lost_connection(runtime, execute_command):
    runtime.redis.client_kill_filter(_id=execute_command("CLIENT", "ID"))
    with pytest.raises(RedisError):
        execute_command("PING")
    assert execute_command("PING") == b"PONG"

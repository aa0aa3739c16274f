from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from waypost.slugs.models import SlugRecord


def test_exhausted_link_answers_without_the_row_lock(owner, visitor, runtime):
    owner.create_link(slug="spring", click_limit=1)
    visitor.get("/spring")

    with ThreadPoolExecutor() as executor, runtime.engine.begin() as connection:
        connection.execute(select(SlugRecord).with_for_update())
        response = executor.submit(visitor.get, "/spring").result(timeout=10)

    assert response.status_code == 410

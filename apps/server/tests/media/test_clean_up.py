import pytest

from tests.media.support import upload_image
from tests.pages.support import build_block, create_page
from waypost.media.tasks import delete_unused_media


@pytest.fixture
def run_clean_up(app, clock):
    def run_after(days):
        clock.advance(days=days)
        with app.app_context():
            delete_unused_media.run()

    return run_after


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, 200), (8, 404)])
def test_an_unused_upload_lasts_a_week(owner, guest, run_clean_up, age_days, expected_status):
    image = upload_image(owner)

    run_clean_up(age_days)

    assert guest.get(image["url"]).status_code == expected_status


def test_attached_uploads_are_kept(owner, guest, run_clean_up):
    avatar, share_image, picture = (upload_image(owner) for _ in range(3))
    create_page(
        owner,
        avatar_path=avatar["path"],
        seo_image_path=share_image["path"],
        blocks=[{**build_block("image", path=picture["path"]), "hidden": True}],
    )

    run_clean_up(8)

    assert {guest.get(image["url"]).status_code for image in (avatar, share_image, picture)} == {
        200
    }


def test_a_deleted_pages_uploads_are_removed(owner, guest, run_clean_up):
    image = upload_image(owner)
    page = create_page(owner, blocks=[build_block("image", path=image["path"])])
    owner.delete(f"/api/pages/{page['id']}")

    run_clean_up(8)

    assert guest.get(image["url"]).status_code == 404

import pytest

from tests.media.support import upload_image
from tests.pages.support import build_block, build_button, create_page, parse_html


def create_saved_preview_url(owner, page):
    return owner.post(f"/api/pages/{page['id']}/preview").json["url"]


def create_draft_preview_url(owner, **content):
    return owner.post("/api/pages/preview", json={"title": "Draft", **content}).json["url"]


def test_a_draft_renders_as_the_saved_page_does(owner, visitor):
    content = {"theme": {"font": "nunito"}, "blocks": [build_block("text", text="Folk duo")]}
    create_page(owner, title="Draft", **content)

    preview = parse_html(visitor.get(create_draft_preview_url(owner, **content)))

    public_page = parse_html(visitor.get("/band"))
    assert preview.body.html == public_page.body.html
    assert preview.css_first("style").html == public_page.css_first("style").html


def test_a_preview_shows_a_gated_page_that_is_switched_off(owner, visitor):
    page = create_page(owner, password="abcd", enabled=False)

    document = parse_html(visitor.get(create_saved_preview_url(owner, page)))

    assert document.css_first("h1").text() == "Night Lanterns"
    assert document.css_first("[name=robots]").attributes["content"] == "noindex"


def test_a_preview_is_not_counted(owner, visitor, consume_visits):
    page = create_page(owner)

    visitor.get(create_saved_preview_url(owner, page))
    visitor.get("/band")
    consume_visits()

    assert owner.get(f"/api/pages/{page['id']}").json["view_count"] == 1


def test_a_previews_buttons_bypass_the_tap_route(owner, visitor):
    url = create_draft_preview_url(owner, blocks=[build_button()])

    link = parse_html(visitor.get(url)).css_first("a.button")

    assert link.attributes["href"] == "https://example.org/listen"


def test_a_preview_url_expires(owner, visitor, clock):
    url = create_saved_preview_url(owner, create_page(owner))

    clock.advance(minutes=10)

    assert visitor.get(url).status_code == 404


def test_an_altered_preview_url_is_not_found(owner, visitor):
    url = create_saved_preview_url(owner, create_page(owner))

    assert visitor.get(url.replace("/previews/", "/previews/A")).status_code == 404


def test_an_earlier_draft_url_does_not_reveal_a_later_draft(owner, visitor):
    url = create_draft_preview_url(owner)

    create_draft_preview_url(owner, title="Secret")

    assert "Secret" not in visitor.get(url).text


def test_a_draft_cannot_show_another_owners_upload(owner, other_owner):
    body = {"title": "Draft", "avatar_path": upload_image(other_owner)["path"]}

    assert owner.post("/api/pages/preview", json=body).status_code == 422


@pytest.mark.parametrize("is_saved", [True, False])
def test_a_suspension_ends_the_owners_previews(app, owner, visitor, is_saved):
    page = create_page(owner)
    url = create_saved_preview_url(owner, page) if is_saved else create_draft_preview_url(owner)

    app.test_cli_runner().invoke(args=["accounts", "suspend", "owner@example.org"])

    assert visitor.get(url).status_code == 404

import gzip
from pathlib import Path
from typing import get_args

import msgspec
import pytest

from tests.media.support import upload_image
from tests.pages.support import build_block, build_button, create_page, parse_html
from waypost.pages.blocks import SocialNetwork
from waypost.pages.theme import PageFont
from waypost.redirects.cache import KEY_PREFIX
from waypost.redirects.resolution import find_snapshot

MARKUP = "</title></style>\"'><script>alert(1)</script>{{ 7*7 }}"


def get_button_labels(response):
    return [node.text() for node in parse_html(response).css("a.button")]


def get_meta_content(response, name):
    node = parse_html(response).css_first(f'meta[name="{name}"], meta[property="{name}"]')
    return node.attributes["content"] if node else None


def test_a_save_shows_on_the_next_visit(owner, visitor):
    page = create_page(owner, blocks=[build_button("A"), build_button("B")])
    visitor.get("/band")

    owner.patch(f"/api/pages/{page['id']}", json={"blocks": page["blocks"][::-1]})

    assert get_button_labels(visitor.get("/band")) == ["B", "A"]


def test_the_head_has_the_seo_settings(owner, visitor):
    image = upload_image(owner, "share")
    create_page(owner, seo_title="Folk", seo_description="New album", seo_image_path=image["path"])

    response = visitor.get("/BAND")

    document = parse_html(response)
    assert document.css_first("title").text() == "Folk"
    assert document.css_first("[rel=canonical]").attributes["href"] == "https://way.example/band"
    expected = {
        "description": "New album",
        "og:title": "Folk",
        "og:description": "New album",
        "og:image": image["url"],
        "twitter:card": "summary_large_image",
        "robots": None,
    }
    assert {name: get_meta_content(response, name) for name in expected} == expected


def test_the_title_and_first_visible_text_replace_absent_seo_settings(owner, visitor):
    hidden_text = {**build_block("text", text="Draft"), "hidden": True}
    create_page(owner, blocks=[hidden_text, build_block("text", text="Folk\nduo")])

    response = visitor.get("/band")

    assert get_meta_content(response, "og:title") == "Night Lanterns"
    assert get_meta_content(response, "description") == "Folk duo"


@pytest.mark.parametrize("gate", [{"password": "abcd"}, {"sensitive": True}])
def test_a_gate_reveals_no_content(owner, visitor, gate):
    create_page(owner, title="Secret", seo_title="Secret", blocks=[build_button("Secret")], **gate)

    response = visitor.get("/band")

    assert "Secret" not in response.text
    assert get_meta_content(response, "robots") == "noindex"


def test_an_unlocked_page_is_neither_indexed_nor_stored(owner, visitor):
    create_page(owner, password="abcd", blocks=[build_button()])

    response = visitor.post("/band", data={"password": "abcd"}, follow_redirects=True)

    assert get_button_labels(response) == ["Listen"]
    assert get_meta_content(response, "robots") == "noindex"
    assert response.headers["Cache-Control"] == "no-store"


def test_a_scheduled_block_appears_and_disappears_without_a_save(owner, visitor, clock):
    schedule = {"start_at": "2027-03-11T00:00:00Z", "end_at": "2027-03-12T00:00:00Z"}
    create_page(owner, blocks=[build_button("Presale", **schedule)])

    labels_by_day = []
    for _ in range(3):
        labels_by_day.append(get_button_labels(visitor.get("/band")))
        clock.advance(days=1)

    assert labels_by_day == [[], ["Presale"], []]


def test_markup_in_any_text_stays_text(owner, visitor):
    blocks = [
        build_block("heading", text=MARKUP),
        build_block("text", text=MARKUP),
        build_button(MARKUP),
        build_block("image", path=upload_image(owner)["path"], alt=MARKUP),
        build_block("video_embed", url="https://vimeo.com/1", title=MARKUP),
        build_block("contact", name=MARKUP, job_title=MARKUP, address=MARKUP),
    ]
    create_page(owner, title=MARKUP, seo_description=MARKUP, blocks=blocks)

    document = parse_html(visitor.get("/band"))

    assert document.css("script") == []
    assert {node.text() for node in document.css("title, h1, h2, .text")} == {MARKUP}
    assert "<script>" not in document.css_first("iframe").attributes["srcdoc"]


def test_the_security_policy_allows_no_script_and_only_known_frames(owner, visitor):
    create_page(owner)

    policy = visitor.get("/band").headers["Content-Security-Policy"]

    directives = dict(directive.split(" ", 1) for directive in policy.split("; "))
    assert (directives["default-src"], directives["frame-ancestors"]) == ("'none'", "'none'")
    assert "script-src" not in directives
    assert "unsafe" not in policy
    assert directives["frame-src"].split() == [
        "https://www.youtube-nocookie.com",
        "https://player.vimeo.com",
        "https://open.spotify.com",
        "https://w.soundcloud.com",
    ]


def test_an_image_declares_its_size(owner, visitor):
    image = upload_image(owner, size=(300, 200))
    create_page(owner, blocks=[build_block("image", path=image["path"])])

    attributes = parse_html(visitor.get("/band")).css_first("figure img").attributes

    assert (attributes["width"], attributes["height"]) == ("300", "200")


def test_the_page_is_compressed_for_a_client_that_accepts_gzip(owner, visitor):
    create_page(owner)

    response = visitor.get("/band", headers={"Accept-Encoding": "gzip, br"})

    assert gzip.decompress(response.data) == visitor.get("/band").data


@pytest.mark.parametrize(
    "url",
    [
        "https://youtu.be/abcDEF_-123",
        "https://vimeo.com/1",
        "https://open.spotify.com/track/4aawyAB9vmqN3uQ7FjRGTy",
        "https://soundcloud.com/duo/low-tide",
        "https://example.org/live.mp4",
    ],
)
def test_no_player_loads_before_a_tap(owner, visitor, url):
    create_page(owner, blocks=[build_block("video_embed", url=url)])

    player = parse_html(visitor.get("/band")).css_first(".player")

    assert player.css_first("iframe[srcdoc]:not([src]), video[preload=none]")


def test_every_social_network_has_an_icon(owner, visitor):
    profiles = [
        {"network": network, "url": "a@example.org" if network == "email" else "https://a.example"}
        for network in get_args(SocialNetwork)
    ]
    create_page(owner, blocks=[build_block("social_icons", profiles=[item]) for item in profiles])

    assert len(parse_html(visitor.get("/band")).css(".social svg")) == len(profiles)


@pytest.mark.parametrize("font", get_args(PageFont))
def test_every_font_is_self_hosted_with_its_extended_subset(app, owner, visitor, font):
    create_page(owner, title="Łódź", theme={"font": font})

    links = parse_html(visitor.get("/band")).css("link[as=font]")

    paths = [
        Path(link.attributes["href"].replace("/app/static", app.static_folder)) for link in links
    ]
    assert all(path.is_file() for path in paths)
    assert any(path.match(f"{font}-*-latin-ext.woff2") for path in paths)


@pytest.mark.parametrize("gate", [{"password": "abcd"}, {"sensitive": True}])
def test_a_request_that_races_with_a_new_gate_gets_no_content(owner, visitor, runtime, gate):
    page = create_page(owner)
    previous_snapshot = find_snapshot(runtime, "band")
    owner.patch(f"/api/pages/{page['id']}", json={"title": "Secret", **gate})
    # The request reads the snapshot before the save, and the page after it.
    runtime.redis.set(f"{KEY_PREFIX}band", msgspec.json.encode(previous_snapshot))

    response = visitor.get("/band")

    assert (response.status_code, response.location) == (302, "/band")

"""Builders for page tests."""

from selectolax.lexbor import LexborHTMLParser


def create_page(owner, **fields):
    response = owner.post("/api/pages", json={"title": "Night Lanterns", "slug": "band", **fields})
    assert response.status_code == 201, response.json
    return response.json


def build_block(block_type, **data):
    return {"type": block_type, "data": data}


def build_button(label="Listen", url="https://example.org/listen", **fields):
    return {**build_block("link_button", label=label, url=url), **fields}


def parse_html(response):
    return LexborHTMLParser(response.text)

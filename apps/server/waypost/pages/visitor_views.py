"""The routes that a page's visitors and its owner's previews use."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("page_visitors", __name__, enable_openapi=False)

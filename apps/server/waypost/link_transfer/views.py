from apiflask import APIBlueprint

blueprint = APIBlueprint("link_transfer", __name__)

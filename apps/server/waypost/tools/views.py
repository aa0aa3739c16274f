from apiflask import APIBlueprint

blueprint = APIBlueprint("tools", __name__)

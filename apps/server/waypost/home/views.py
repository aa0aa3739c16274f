from apiflask import APIBlueprint

blueprint = APIBlueprint("home", __name__)

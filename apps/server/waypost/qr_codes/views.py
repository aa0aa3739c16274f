from apiflask import APIBlueprint

blueprint = APIBlueprint("qr_codes", __name__)

"""History keeps these documents for good, so every release must read them."""

from pleatwise.advice.results import COLOR_SCHEMES, RoomConcept

SCHEMES_V1 = """[{
    "name": "High Tide", "reason": "Cool contrast for your golden brown floor",
    "swatches": ["#34495B", "#6888A5", "#F1F0EC"], "swatchNames": ["Navy", "Denim blue", "White"],
    "fabricIds": ["cyanotype-fern", "snow-cotton"]
}]"""
CONCEPT_V1 = """{
    "name": "Blue Hour", "summary": "Walls in Putty, with drapery in navy velvet.",
    "palette": [{"name": "Putty", "hex": "#C3B7A4"}],
    "wall": {"name": "Putty", "hex": "#C3B7A4", "note": "Deeper than your white walls."},
    "trim": {"name": "Ivory", "hex": "#F3EDDF", "note": "Keeps Putty looking crisp."},
    "fabric": {"fabricId": "harbor-velvet", "reason": "Echoes the navy in your furnishings"},
    "style": {
        "treatment": "drapery", "heading": "pinch_pleat", "mount": "outside", "length": "floor",
        "reason": "Floor-length panels make your window look taller."
    },
    "furnitureNotes": ["A lighter rug would lift your taupe floor."],
    "lightingNotes": ["The light in the photo is moderate."]
}"""


def test_first_format_of_schemes_is_read():
    assert COLOR_SCHEMES.validate_json(SCHEMES_V1)[0].fabric_ids == [
        "cyanotype-fern",
        "snow-cotton",
    ]


def test_first_format_of_a_concept_is_read():
    assert RoomConcept.model_validate_json(CONCEPT_V1).wall.name == "Putty"

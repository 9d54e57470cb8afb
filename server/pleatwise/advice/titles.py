"""Names a scheme or a concept after its leading color."""

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import name_color
from pleatwise.advice.wording import Writer

_TITLES_BY_COLOR_NAMES = {
    ("white", "warm white"): "First Light, Snowdrop, Cloud Cover, Porcelain, Paper Lantern",
    ("cream", "butter yellow"): "Buttermilk, Morning Sun, Shortbread, Vanilla, Candlelight",
    ("light gray", "gray"): "River Stone, Morning Fog, Pewter, Soft Rain, Flagstone",
    ("charcoal", "black"): "Inkwell, After Dark, Graphite, Cast Iron, Nocturne",
    ("greige", "taupe"): "Driftwood, Weathered Oak, Field Stone, Quiet Earth, Birch Bark",
    ("beige", "straw", "khaki"): "Sand Dune, Oat Field, Raw Flax, Shoreline, Parchment",
    ("tan", "camel", "bronze"): "Saddle, Toasted Almond, Dry Grass, Caramel, Desert Trail",
    ("brown", "dark brown", "mahogany"): "Walnut Grove, Truffle, Old Library, Espresso, Chestnut",
    ("clay", "terracotta"): "Sunset Clay, Adobe, Potter's Wheel, Canyon, Roof Tile",
    ("rust", "amber", "orange"): "Ember, Spice Market, October, Marmalade, Copper Kettle",
    ("peach", "coral"): "Apricot Sky, Late Summer, Seashell, Nectar, Afterglow",
    ("red", "deep red"): "Brick Lane, Pomegranate, Hearth, Rose Hip, Winter Berry",
    ("burgundy", "raspberry"): "Mulled Wine, Bramble, Garnet, Black Cherry, Vineyard",
    ("pink", "dusty rose", "blush pink"): "Tea Rose, First Blush, Peony, Rosewater, Camellia",
    ("mauve", "plum", "purple"): "Fig Tree, Orchard, Twilight, Mulberry, Amethyst",
    ("lilac", "lavender"): "Heather Moor, Wisteria, Lavender Field, Violet Hour, Thistle",
    ("navy", "deep blue"): "Midnight Sea, Night Sail, Indigo, Blue Hour, Open Water",
    ("blue", "denim blue"): "Delft, Chambray, Cornflower, High Tide, Lakeside",
    ("sky blue", "pale blue"): "Clear Morning, Sea Mist, Glacier, Spring Sky, Forget-Me-Not",
    ("blue-gray",): "Wet Slate, North Sea, Rain Cloud, Distant Hills, Bluestone",
    ("aqua", "pale green"): "Sea Foam, Still Water, Shallows, Celadon, Dew",
    ("teal", "deep teal"): "Lagoon, Peacock, Tide Pool, Kingfisher, Verdigris",
    ("forest green", "green"): "Fern Walk, Evergreen, Glasshouse, Laurel, Woodland",
    ("olive green",): "Olive Grove, Moss Garden, Bay Leaf, Hedgerow, Thyme",
    (
        "sage green",
        "gray-green",
        "soft green",
    ): "Sea Grass, Herb Garden, Rosemary, Willow, Meadow",
    ("gold", "mustard", "yellow"): "Golden Hour, Harvest, Honeycomb, Saffron, Wheat Field",
}
TITLES = {
    name: titles.split(", ") for names, titles in _TITLES_BY_COLOR_NAMES.items() for name in names
}


def write_title(writer: Writer, color: Color) -> str:
    return writer.write_line(TITLES[name_color(color).name])

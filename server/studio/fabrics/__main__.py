"""Rebuild the seed catalog: `python -m studio.fabrics [FABRIC_ID ...]`."""

import argparse

from pleatwise.catalog.seed import MANIFEST_ADAPTER, MANIFEST_PATH
from studio.fabrics.collection import load_recipes
from studio.fabrics.export import describe_fabric, write_texture


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("fabric_ids", nargs="*", help="textures to regenerate (default: all)")
    fabric_ids = parser.parse_args().fabric_ids
    recipes = {recipe.id: recipe for recipe in load_recipes()}
    if unknown_ids := set(fabric_ids) - recipes.keys():
        parser.error(f"not in collection.csv: {', '.join(sorted(unknown_ids))}")
    for fabric_id in fabric_ids or recipes:
        write_texture(recipes[fabric_id])
        print(fabric_id)
    fabrics = [describe_fabric(recipe) for recipe in recipes.values()]
    MANIFEST_PATH.write_bytes(MANIFEST_ADAPTER.dump_json(fabrics, indent=2) + b"\n")


main()

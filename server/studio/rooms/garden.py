"""The view through the window: sky, sun, lawn, hedge and trees."""

from math import radians

import bpy
import numpy as np
from bpy.types import Object

from studio.rooms.materials import (
    add_node,
    add_noise,
    create_foliage,
    create_mottled,
    create_paint,
    mix_colors,
    set_inputs,
    to_rgba,
)
from studio.rooms.meshes import add_box, add_tube, link_object
from studio.rooms.plants import add_leaves, normalize

GROUND_Z = -0.4


def add_sky() -> None:
    world = bpy.context.scene.world = bpy.data.worlds.new("sky")
    world.use_nodes = True
    # The window's area light stands in for the sky indoors, with far less noise.
    world.cycles.sampling_method = "NONE"
    tree = world.node_tree
    color = mix_colors(tree, add_noise(tree, (4, 4, 13), 5), to_rgba("#A3CDF2"), to_rgba("#FFFFFF"))
    background = add_node(tree, "Background", {0: color, 1: 1.7})
    set_inputs(tree, tree.nodes["World Output"], {0: background.outputs[0]})
    sun = link_object(bpy.data.lights.new("sun", "SUN"))
    sun.data.energy, sun.data.color = 8, (1, 0.95, 0.85)
    sun.rotation_euler = (radians(42), 0, radians(-62))


def add_canopy(rng: np.random.Generator, colors: tuple[str, str]) -> Object:
    """Add clumps of leaves that fill a sphere of radius 1."""
    clumps = normalize(rng.normal(size=(90, 1, 3))) * rng.uniform(0.4, 0.95, (90, 1, 1))
    bases = (clumps + rng.normal(0, (0.095, 0.095, 0.055), (90, 260, 3))).reshape(-1, 3)
    vectors = 0.045 * normalize(rng.normal(0, (1, 1, 0.5), bases.shape))
    return add_leaves(bases, vectors, 0.6, create_foliage(*colors, glow=0.4), rng, 2)


def add_garden(seed: int) -> None:
    rng = np.random.default_rng(seed)
    add_sky()
    add_box((-90, 90), (0.3, 90), (-1, GROUND_Z), create_mottled("#7F9655", 0.25, 1.2, 1))
    greens = (("#5A7748", "#A0B478"), ("#4F6D4E", "#88A378"), ("#748C55", "#B5C088"))
    canopies = [add_canopy(rng, colors) for colors in greens]
    bark = create_paint("#9A8E7C", 0.9)

    def plant_canopy(x: float, y: float, z: float, radius: float) -> None:
        instance = link_object(canopies[rng.integers(len(canopies))].data)
        instance.location, instance.scale = (x, y, z), (radius, radius, radius)
        instance.rotation_euler.z = rng.uniform(0, 6)

    for canopy in canopies:
        canopy.hide_render = True
    for x in np.arange(-26, 26, 1.1):
        plant_canopy(x, 17 + rng.normal(0, 0.7), 0.1, rng.uniform(0.9, 1.5))
    for x in np.arange(-60, 60, 3.2):
        plant_canopy(x, 42 + rng.normal(0, 3), rng.uniform(1, 3), rng.uniform(2.6, 4))
    for x, y in ((-3.2, 10), (5.6, 14), (-12.5, 12), (11.5, 10), (-21, 15)):
        plant_canopy(x, y, 3.3, 2.1)
        for tip in rng.normal((x, y), 0.8, (5, 2)):
            limb = [(x, y, GROUND_Z), (x + 0.05, y, 1.2), (x, y, 1.7), (*tip, 3.6)]
            add_tube(limb, (0.11, 0.03), bark)

"""Cycles materials. Cloth takes its texture from the seed catalog."""

from functools import cache
from typing import Any

import bpy
import numpy as np
from bpy.types import Material, Node, NodeSocket, NodeTree

from pleatwise.catalog.seed import get_seed_texture_path, load_seed_fabrics
from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.color import decode_srgb, parse_hex_color


def to_rgba(hex_color: str, gain: float = 1) -> tuple[float, ...]:
    return (*(gain * decode_srgb(parse_hex_color(hex_color))).tolist(), 1)


def set_inputs(tree: NodeTree, node: Node, inputs: dict[str | int, Any]) -> None:
    for key, value in inputs.items():
        if isinstance(value, NodeSocket):
            tree.links.new(value, node.inputs[key])
        else:
            node.inputs[key].default_value = value


def add_node(tree: NodeTree, kind: str, inputs: dict[str | int, Any], **properties: Any) -> Node:
    node = tree.nodes.new(f"ShaderNode{kind}")
    for name, value in properties.items():
        setattr(node, name, value)
    set_inputs(tree, node, inputs)
    return node


def mix_colors(
    tree: NodeTree, factor: Any, first: Any, second: Any, blend_type: str = "MIX"
) -> NodeSocket:
    inputs: dict[str | int, Any] = {0: factor, 1: first, 2: second}
    return add_node(tree, "MixRGB", inputs, blend_type=blend_type).outputs[0]


def add_noise(tree: NodeTree, scale: tuple[float, float, float], detail: float) -> NodeSocket:
    """Return high-contrast noise in object space, with a different pattern on each object."""
    position = add_node(tree, "TexCoord", {}).outputs["Object"]
    offset = add_node(tree, "ObjectInfo", {}).outputs["Random"]
    mapping = add_node(tree, "Mapping", {0: position, "Location": offset, "Scale": scale})
    noise = add_node(
        tree, "TexNoise", {0: mapping.outputs[0], "Scale": 1, "Detail": detail, "Roughness": 0.65}
    )
    return add_node(tree, "MapRange", {0: noise.outputs[0], 1: 0.3, 2: 0.7}).outputs[0]


def set_surface(material: Material, inputs: dict[str | int, Any]) -> Material:
    set_inputs(material.node_tree, material.node_tree.nodes["Principled BSDF"], inputs)
    return material


def create_paint(hex_color: str, roughness: float = 0.6) -> Material:
    material = bpy.data.materials.new("material")
    material.use_nodes = True
    return set_surface(material, {"Base Color": to_rgba(hex_color), "Roughness": roughness})


def create_matte(hex_color: str) -> Material:
    """Create a purely diffuse surface, which renders much faster than the principled one."""
    material = bpy.data.materials.new("matte")
    material.use_nodes = True
    tree = material.node_tree
    diffuse = add_node(tree, "BsdfDiffuse", {0: to_rgba(hex_color)})
    set_inputs(tree, tree.nodes["Material Output"], {0: diffuse.outputs[0]})
    return material


def create_metal(hex_color: str) -> Material:
    return set_surface(create_paint(hex_color, 0.3), {"Metallic": 1})


def create_mottled(hex_color: str, contrast: float, scale: float, roughness: float) -> Material:
    """Create stoneware, stone or soil, whose blotches are about 1 / `scale` meters wide."""
    material = create_paint(hex_color, roughness)
    tree = material.node_tree
    noise = add_noise(tree, (scale, scale, scale), 3)
    dark, light = to_rgba(hex_color, 1 - contrast), to_rgba(hex_color, 1 + contrast)
    return set_surface(material, {"Base Color": mix_colors(tree, noise, dark, light)})


def create_wood(hex_color: str, roughness: float = 0.42, variation: float = 0.12) -> Material:
    """Create timber with its grain along x. Each object's lightness varies by `variation`."""
    material = create_paint(hex_color, roughness)
    tree = material.node_tree
    grain = add_noise(tree, (1.6, 38, 38), 3)
    color = mix_colors(tree, grain, to_rgba(hex_color, 0.72), to_rgba(hex_color, 1.2))
    random = add_node(tree, "ObjectInfo", {}).outputs["Random"]
    gain = add_node(tree, "MapRange", {0: random, 3: 1 - variation, 4: 1 + variation}).outputs[0]
    return set_surface(material, {"Base Color": mix_colors(tree, 1, color, gain, "MULTIPLY")})


@cache
def create_cloth(fabric_id: str, magnification: float = 1.8) -> Material:
    fabric = next(fabric for fabric in load_seed_fabrics() if fabric.id == fabric_id)
    material = create_paint(fabric.hex, 0.9)
    tree = material.node_tree
    position = add_node(tree, "TexCoord", {}).outputs["Object"]
    scale = [1 / (fabric.tile_width_m * magnification)] * 3
    mapping = add_node(tree, "Mapping", {0: position, "Scale": scale})
    image = bpy.data.images.load(str(get_seed_texture_path(fabric_id)))
    texture = add_node(tree, "TexImage", {0: mapping.outputs[0]}, image=image, projection="BOX")
    color = texture.outputs[0]
    set_surface(material, {"Sheen Weight": 0.4, "Sheen Tint": color})
    return set_surface(material, {"Base Color": color, "Specular IOR Level": 0.1})


def create_picture(linear_pixels: FloatArray, axes: str) -> Material:
    """Stretch an image across an object's bounds. `axes` is "xy" (a rug) or "xz" (a painting)."""
    height, width = linear_pixels.shape[:2]
    image = bpy.data.images.new("picture", width, height, float_buffer=True)
    rgba = np.dstack([linear_pixels[::-1], np.ones((height, width))])
    image.pixels.foreach_set(rgba.astype(np.float32).ravel())
    material = create_paint("#FFFFFF", 0.9)
    tree = material.node_tree
    position = add_node(tree, "TexCoord", {}).outputs["Generated"]
    rotation = (-np.pi / 2 if axes == "xz" else 0, 0, 0)
    mapping = add_node(tree, "Mapping", {0: position, "Rotation": rotation})
    texture = add_node(tree, "TexImage", {0: mapping.outputs[0]}, image=image, extension="EXTEND")
    return set_surface(material, {"Base Color": texture.outputs[0], "Specular IOR Level": 0.1})


def create_foliage(dark_hex: str, light_hex: str, glow: float = 0) -> Material:
    """Vary the color from leaf to leaf. `glow` approximates light that passes through leaves."""
    material = create_paint(dark_hex, 0.38)
    tree = material.node_tree
    random = add_node(tree, "NewGeometry", {}).outputs["Random Per Island"]
    color = mix_colors(tree, random, to_rgba(dark_hex), to_rgba(light_hex))
    set_surface(material, {"Base Color": color})
    return add_glow(material, color, glow)


def create_lampshade() -> Material:
    return add_glow(create_paint("#EFE8DA", 0.9), to_rgba("#FFD9A8"), 0.4)


def add_glow(material: Material, color: Any, strength: float) -> Material:
    """Make a surface emit without being sampled as a light, which would add noise."""
    material.cycles.emission_sampling = "NONE"
    return set_surface(material, {"Emission Color": color, "Emission Strength": strength})

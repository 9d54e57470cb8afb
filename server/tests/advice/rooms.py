"""Drawn rooms with exact masks, and profiles built directly."""

from dataclasses import replace

import numpy as np

from pleatwise.advice.candidates import create_candidates
from pleatwise.advice.color import Color
from pleatwise.advice.room.profile import Feature, RoomProfile, Surface, WindowProfile
from pleatwise.catalog.seed import load_seed_fabrics
from pleatwise.imaging.color import parse_hex_color
from pleatwise.imaging.scene.description import SurfaceClass, create_plain_scene

CANDIDATES = create_candidates(load_seed_fabrics())
CANDIDATES_BY_ID = {candidate.fabric.id: candidate for candidate in CANDIDATES}

WIDTH, HEIGHT = 640, 480
WINDOW_CORNERS = ((0.4, 0.25), (0.65, 0.25), (0.65, 0.6), (0.4, 0.6))
CEILING = np.s_[:60]
FLOOR = np.s_[400:]
CASING = np.s_[120:288, 256:416]
GLASS = np.s_[130:278, 266:406]
SOFA = np.s_[310:430, 30:230]
CUSHION = np.s_[330:365, 60:100]

PLAIN_WINDOW = WindowProfile(
    width=1.2, height=1.3, sill_height=0.8, side_clearance=1.0, obstruction=0.0, is_whole=True
)


def draw_room(wall="#D6C8B0", floor="#8A6C45", sofa="#2B3A58", view="#40A040", sofa_area=SOFA):
    """Return a photo and its scene: a white ceiling, one window, and a sofa on the floor."""
    photo = np.full((HEIGHT, WIDTH, 3), parse_hex_color(wall))
    class_map = np.full((HEIGHT, WIDTH), SurfaceClass.WALL, np.uint8)
    for area, color, surface in (
        (CEILING, "#EBEBEB", SurfaceClass.CEILING),
        (FLOOR, floor, SurfaceClass.FLOOR),
        (CASING, "#EBEBEB", SurfaceClass.WINDOW),
        (GLASS, view, SurfaceClass.WINDOW),
        (sofa_area, sofa, SurfaceClass.FOREGROUND),
    ):
        photo[area], class_map[area] = parse_hex_color(color), surface
    foreground = (class_map == SurfaceClass.FOREGROUND).astype(np.uint8) * 255
    scene = create_plain_scene(WIDTH, HEIGHT, [WINDOW_CORNERS])
    return photo, replace(scene, class_map=class_map, foreground=foreground)


def create_profile(
    wall="#D6C8B0", floor="#8A6C45", furniture="#2B3A58", accent=None, **other_fields
):
    colors = zip(Surface, (wall, floor, furniture, accent), (0.4, 0.2, 0.2, 0.01), strict=True)
    features = tuple(
        Feature(surface, Color.from_hex(color), share) for surface, color, share in colors if color
    )
    defaults = {"brightness": 0.5, "warmth": 0.3, "busyness": 0.45, "window": PLAIN_WINDOW}
    return RoomProfile(features, **defaults | other_fields)


def mark_ambiguous(room):
    return replace(room, features=tuple(replace(it, is_ambiguous=True) for it in room.features))


BEIGE_ROOM = create_profile()
GRAY_ROOM = create_profile("#CFD0CF", "#8A8884", "#4A494C", "#5F8A4A", warmth=0, busyness=0.2)
DARK_ROOM = create_profile("#3F5548", "#493B33", "#964735", brightness=0.25, busyness=0.8)
EMPTY_ROOM = create_profile(None, None, None, window=None)
ROOMS = (BEIGE_ROOM, GRAY_ROOM, DARK_ROOM, EMPTY_ROOM)

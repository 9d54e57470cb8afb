"""Properties that hold for every convex window: no exception, and no hole in the cloth."""

import cv2
import numpy as np
from hypothesis import assume, given, settings
from hypothesis import strategies as st
from scipy.ndimage import binary_erosion
from scipy.spatial.transform import Rotation

from pleatwise.imaging.material import Opacity
from pleatwise.imaging.scene.camera import Camera
from pleatwise.imaging.style import Heading, Length, Mount, OpeningState
from tests.imaging.render.rooms import HEIGHT, WIDTH, Room, create_solid

SCALE = 0.5
SIZE = np.array([WIDTH, HEIGHT]) * SCALE
GREEN = (0, 255, 0)
QUICK = settings(max_examples=30, deadline=None, derandomize=True, database=None)


@st.composite
def photograph_window(draw):
    """Return the corners of a real window: tiny to larger than the photo, up to 70° oblique."""
    width, height = draw(st.floats(0.4, 4)), draw(st.floats(0.5, 2.2))
    yaw = draw(st.sampled_from([-70, 70]) | st.floats(-70, 70))
    rotation = Rotation.from_euler("yx", [yaw, draw(st.floats(-12, 12))], degrees=True)
    distance = draw(st.sampled_from([1, 1.5, 2.5, 4, 8, 30]))
    center = distance * np.array([draw(st.floats(-0.7, 0.7)), draw(st.floats(-0.3, 0.3)), 1])
    corners = np.array([(-1, -1, 0), (1, -1, 0), (1, 1, 0), (-1, 1, 0)]) * (width, height, 0) / 2
    corners = rotation.apply(corners) + center
    normal = rotation.apply([0, 0, 1])
    assume(corners[:, 2].min() > 0.3)
    assume(normal @ center / np.linalg.norm(center) > np.cos(np.radians(71)))
    pixels = corners @ Camera().get_pixel_matrix(tuple(SIZE)).T
    return tuple(map(tuple, pixels[:, :2] / pixels[:, 2:] / SIZE))


@st.composite
def draw_convex_quad(draw):
    """Return any convex quadrilateral, which need not be the image of a rectangle."""
    center = np.array([draw(st.floats(-0.1, 1.1)), draw(st.floats(-0.1, 1.1))])
    radii = np.array([draw(st.floats(0.005, 1.2)), draw(st.floats(0.005, 1.2))])
    angles = np.radians([base + draw(st.floats(-35, 35)) for base in (225, 315, 45, 135)])
    return tuple(map(tuple, center + radii * np.column_stack([np.cos(angles), np.sin(angles)])))


@QUICK
@given(photograph_window(), st.sampled_from(Heading))
def test_closed_blackout_leaves_no_hole(quad, heading):
    room = Room([quad], glass_color=GREEN, scale=SCALE)
    corners = np.array(quad) * SIZE
    core = np.zeros(room.photo.shape[:2], np.uint8)
    cv2.fillPoly(core, [np.int32(corners.mean(axis=0) + 0.6 * (corners - corners.mean(axis=0)))], 1)
    preview = room.render_preview(create_solid("#800080"), heading).astype(int)
    shows_glass = preview[..., 1] > preview[..., 0]
    assert not (shows_glass & binary_erosion(core, border_value=1)).any()


@QUICK
@given(
    st.lists(draw_convex_quad(), min_size=1, max_size=2),
    st.sampled_from(Heading),
    st.sampled_from(OpeningState),
    st.sampled_from(Opacity),
    st.sampled_from([(Mount.INSIDE, Length.SILL), *((Mount.OUTSIDE, value) for value in Length)]),
)
def test_any_convex_windows_render(quads, heading, opening_state, opacity, mount_and_length):
    room = Room(quads, scale=SCALE)
    mount, length = mount_and_length
    with np.errstate(invalid="raise", divide="raise", over="raise"):
        preview = room.render_preview(
            create_solid(opacity=opacity), heading, opening_state, mount=mount, length=length
        )
    assert preview.shape == room.photo.shape

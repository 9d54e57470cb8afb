"""The written parts of a room concept. A note states only what the room's profile shows."""

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color import Color
from pleatwise.advice.color_names import Tone, get_family, is_neutral, list_color_tags, name_color
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.paints import Paint, find_opposed_feature, find_related_feature
from pleatwise.advice.room.profile import Surface
from pleatwise.advice.wording import Writer, name_feature
from pleatwise.imaging.material import Opacity

NOTICEABLE_LIGHTNESS_STEP = 8
MIN_FURNITURE_CONTRAST = 22

_OPACITY_NOTES = {
    Opacity.SHEER: (
        "{fabric} is sheer: it softens daylight, but gives little privacy after dark.",
        "Daylight passes through {fabric}. Add a roller blind behind it if you need privacy.",
    ),
    Opacity.FILTERING: (
        "{fabric} filters daylight, so it glows when closed and looks deeper at night.",
        "Sun shines softly through {fabric}. Hold a sample to the glass to see its tint.",
    ),
    Opacity.BLACKOUT: (
        "{fabric} blocks daylight when closed, so keep a lamp within easy reach.",
        "No daylight comes through {fabric}, so a lamp nearby will show its color best.",
    ),
}


def write_wall_note(writer: Writer, paint: Paint) -> str:
    room, color = writer.room, paint.color
    sentences = []
    if wall := room.get_feature(Surface.WALL):
        change = _describe_change(wall.color, color)
        sentences.append(f"{change} {writer.describe_feature(wall)}.")
    if related := find_related_feature(room, color):
        sentences.append(f"It belongs with {writer.describe_feature(related)}.")
    elif opposed := find_opposed_feature(room, color):
        verb = "warms up" if Tone.WARM in list_color_tags(color) else "sets off"
        sentences.append(f"It {verb} {writer.describe_feature(opposed)}.")
    finish = "matte" if Tone.DARK in list_color_tags(color) or room.is_bright else "eggshell"
    sentences.append(f"Use a {finish} finish, and try a patch beside the window first.")
    return " ".join(writer.write_line([sentence]) for sentence in sentences)


def write_trim_note(writer: Writer, trim: Paint, wall: Paint) -> str:
    if trim == wall:
        return "Carry the wall color over the trim in a satin finish, for one unbroken surface."
    if trim.color.lightness - wall.color.lightness < 2 * NOTICEABLE_LIGHTNESS_STEP:
        templates = ["A step lighter than {wall}, for a soft edge. Use a satin finish."]
    else:
        templates = [
            "Draws a clean line around the window against {wall}. Use a satin finish.",
            "Keeps {wall} looking crisp. A satin finish catches the daylight.",
        ]
    return writer.write_line(templates, wall=wall.name)


def write_furniture_notes(
    writer: Writer, direction: Direction, wall: Paint, fabric: Candidate
) -> list[str]:
    notes = [
        _write_furnishing_note(writer, wall),
        _write_floor_note(writer),
        _write_accent_note(writer, fabric),
        _write_density_note(writer),
    ]
    if direction.style and direction.look.materials:
        template = "For a {style} feel, look for {materials} in anything you add."
        style = direction.style.adjective
        notes.append(writer.write_line([template], style=style, materials=direction.look.materials))
    return [note for note in notes if note]


def write_lighting_notes(
    writer: Writer, direction: Direction, wall: Paint, fabric: Candidate
) -> list[str]:
    room = writer.room
    if room.is_dim:
        level = (
            "The room looks dim in the photo. Light it from three places, starting with {lamp}.",
            "The photo shows deep shadows. Add {lamp} on the side away from the window.",
        )
    elif room.is_bright:
        level = (
            "The room is bright in the photo, so plan for evenings: {lamp}, on a dimmer.",
            "The photo shows plenty of light. For evenings, add {lamp} and dim anything overhead.",
        )
    else:
        level = (
            "The light in the photo is moderate. Add {lamp} to lift the far side of the room.",
            "The photo shows moderate light. For the evening, add {lamp} across from the window.",
        )
    if Tone.COOL in list_color_tags(wall.color):
        bulbs = "Choose bulbs of 3000 K, since warmer ones would muddy {wall}."
    elif room.is_warm:
        bulbs = "{your} room's colors already run warm. Bulbs of 3000 K keep {wall} from yellowing."
    elif room.is_cool:
        bulbs = "{your} room leans cool rather than warm. Bulbs of 2700 K will soften it at night."
    else:
        bulbs = "Choose bulbs of 2700 K to bring out the warmth of the room in the evening."
    return [
        writer.write_line(level, lamp=direction.look.lamp or "a shaded floor lamp"),
        writer.write_line([bulbs], wall=wall.name),
        writer.write_line(_OPACITY_NOTES[fabric.fabric.opacity], fabric=fabric.fabric.name),
    ]


def _describe_change(present: Color, new: Color) -> str:
    lightness_step = new.lightness - present.lightness
    # A green measures warmer than a gray, but nobody would call it so.
    warmth_step = min(new.warmth - present.warmth, 0 if Tone.COOL in list_color_tags(new) else 100)
    changes = [
        (lightness_step, NOTICEABLE_LIGHTNESS_STEP, "lighter", "deeper"),
        (warmth_step, 5, "warmer", "cooler"),
        (new.chroma - present.chroma, 6, "richer", "softer"),
    ]
    words = [more if step > 0 else less for step, limit, more, less in changes if abs(step) > limit]
    return f"{' and '.join(words[:2])} than" if words else f"{name_color(new).name} in place of"


def _write_furnishing_note(writer: Writer, wall: Paint) -> str | None:
    features = writer.room.list_features(Surface.FURNITURE)
    if not features:
        return None
    feature = max(features, key=lambda feature: feature.share * (5 + feature.color.chroma))
    step = feature.color.lightness - wall.color.lightness
    if step < -MIN_FURNITURE_CONTRAST:
        templates = [
            "Keep {feature}; it gives the room weight against {wall}.",
            "{feature} will stand out against {wall}, so keep new pieces lighter.",
        ]
    elif step > MIN_FURNITURE_CONTRAST / 2:
        templates = ["Keep {feature}; it will look fresher against {wall}."]
    else:
        templates = ["{wall} and {feature} are similar in depth, so vary their textures."]
    return writer.write_line(templates, feature=writer.describe_feature(feature), wall=wall.name)


def _write_floor_note(writer: Writer) -> str | None:
    floor = writer.room.get_feature(Surface.FLOOR)
    if floor is None:
        return None
    if floor.color.lightness < 42:
        template = "{floor} is dark, so lighter pieces will stand out on it."
    elif is_neutral(floor.color):
        template = "{floor} is a quiet base that suits every color in this palette."
    else:
        template = "{floor} brings color of its own, so keep any rug plain."
    return writer.write_line([template], floor=writer.describe_feature(floor))


def _write_accent_note(writer: Writer, fabric: Candidate) -> str:
    accent = writer.room.get_feature(Surface.ACCENT)
    color = name_color(fabric.color).name
    if accent is None:
        templates = [
            "Repeat the fabric's {color} once across the room, in a cushion or a vase.",
            "Add a small object in {color} away from the window, to balance the fabric.",
        ]
    elif get_family(accent.color) is get_family(fabric.color):
        templates = ["Keep {your} {accent} in view, since the fabric repeats the color."]
    else:
        templates = [
            "Keep {your} {accent} small, and repeat the fabric's {color} once beside them."
        ]
    phrase = name_feature(accent) if accent else ""
    return writer.write_line(templates, color=color, accent=phrase)


def _write_density_note(writer: Writer) -> str | None:
    if writer.room.is_busy:
        return "The room has a lot of detail already. Clear one surface before you add anything."
    if writer.room.is_calm:
        return "The room is visually quiet, so it can take one large picture or a textured throw."
    return None

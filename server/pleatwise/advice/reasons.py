"""The one-line reasons for a fabric and for a color scheme."""

from pleatwise.advice.color_names import name_color
from pleatwise.advice.ideas import Relation
from pleatwise.advice.ranking import Match
from pleatwise.advice.wording import Writer, name_feature

FABRIC_REASONS = {
    Relation.ECHO: (
        "Picks up {feature}",
        "Echoes {feature}",
        "Repeats {feature} at the window",
        "Takes its cue from {feature}",
    ),
    Relation.FLOOR: (
        "Picks up {feature}",
        "Ties the window to {feature}",
        "Takes its color from {feature}",
    ),
    Relation.LINK: (
        "Its colors link {your} {first} and {second}",
        "Brings {your} {first} and {second} into one print",
    ),
    Relation.BLEND: (
        "Melts into {feature} for a seamless look",
        "Stays close to {feature}, so the window feels calm",
        "Near enough to {feature} to make the room feel larger",
    ),
    Relation.DEEPER: (
        "A few shades deeper than {feature}, tone on tone",
        "Adds gentle depth next to {feature}",
        "Just deep enough to define the window against {feature}",
    ),
    Relation.LIGHTER: (
        "A few shades lighter than {feature}",
        "A lighter tone that sits softly against {feature}",
    ),
    Relation.FRAME: (
        "Frames the window in {color} against {feature}",
        "Deep enough to anchor {feature}",
        "Gives the window a strong outline against {feature}",
    ),
    Relation.LIFT: (
        "Looks fresh and light against {feature}",
        "A light counterweight to {feature}",
        "Brightens the window against {feature}",
    ),
    Relation.COOL: (
        "{color} balances {feature}",
        "A cool counterpoint to {feature}",
        "{color} makes {feature} look richer",
        "Tempers {feature} with {color}",
    ),
    Relation.WARM: (
        "{color} warms up {feature}",
        "Adds warmth next to {feature}",
        "{color} glows beside {feature}",
        "A warm counterpoint to {feature}",
    ),
    Relation.COLOR: (
        "Adds color against {feature}",
        "{color} reads clearly against {feature}",
        "Introduces {color} against {feature}",
    ),
    Relation.PATTERN: (
        "Adds pattern to a calm room with {first}",
        "Gives {feature} some pattern to play against",
    ),
    Relation.QUIET: (
        "Plain {color} rests the eye in a room full of detail",
        "Quiet enough for all the detail in {your} room",
        "{your} room has plenty of detail, so plain {color} is enough",
    ),
    Relation.DAYLIGHT: (
        "Lets daylight into {your} room, which looks dim in the photo",
        "Pale enough to brighten a room that is short of light",
        "{color} helps to lift a dim room",
        "The photo is dim, and {color} will not darken {your} room",
    ),
    Relation.APART: (
        "{color} stands apart from {feature}",
        "A clear change of color from {feature}",
        "Sets {color} against {feature}",
        "{color} holds its own beside {feature}",
    ),
    Relation.NEAR: (
        "Goes naturally with {feature}",
        "Sits easily beside {feature}",
        "Stays in harmony with {feature}",
    ),
    Relation.DIRECTION: (
        "The photo has few colors to match, so {color} can set the tone",
        "With little in view to match, {color} is free to lead",
        "Starts from {color}, as the photo gives few colors to follow",
    ),
}

SCHEME_REASONS = {
    Relation.ECHO: ("Built around {feature}", "Grows from {feature}", "Led by {feature}"),
    Relation.FLOOR: ("Grounded in {feature}", "Takes its base from {feature}"),
    Relation.LINK: (
        "One print links {your} {first} and {second}",
        "Joins {your} {first} and {second}",
    ),
    Relation.BLEND: ("Quiet layers that begin with {feature}", "Stays calm and close to {feature}"),
    Relation.DEEPER: ("Starts a few shades deeper than {feature}", "Adds depth next to {feature}"),
    Relation.LIGHTER: (
        "Starts a few shades lighter than {feature}",
        "Leads with a lighter tone than {feature}",
    ),
    Relation.FRAME: ("Strong contrast with {feature}", "{color} anchors {feature}"),
    Relation.LIFT: ("{color} stands out against {feature}", "Fresh and pale against {feature}"),
    Relation.COOL: ("A cool contrast to {feature}", "{color} balances {feature}"),
    Relation.WARM: (
        "{color} warms up {feature}",
        "Warmth to set against {feature}",
        "{color} glows beside {feature}",
    ),
    Relation.COLOR: ("{color} enlivens {feature}", "Fresh color against {feature}"),
    Relation.PATTERN: ("Pattern for a calm room with {first}", "A print to play against {feature}"),
    Relation.QUIET: (
        "Plain cloth for a room full of detail",
        "A rest from the detail in {your} room",
    ),
    Relation.DAYLIGHT: (
        "Pale cloth for a room short of light",
        "Keeps daylight in a dim room",
        "{color} lifts a dim room",
    ),
    Relation.APART: ("{color} stands apart from {feature}", "Sets {color} against {feature}"),
    Relation.NEAR: ("Sits easily with {feature}", "In harmony with {feature}"),
    Relation.DIRECTION: ("Built around a {cloth}",),
}


def write_reason(writer: Writer, reasons: dict[Relation, tuple[str, ...]], match: Match) -> str:
    features = match.idea.features
    return writer.write_line(
        reasons[match.idea.relation],
        color=name_color(match.candidate.color).name,
        cloth=match.candidate.description,
        feature=writer.mention_feature(features[0]) if features else "",
        **dict(zip(("first", "second"), map(name_feature, features), strict=False)),
    )

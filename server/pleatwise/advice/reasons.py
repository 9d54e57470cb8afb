"""The one-line reasons for a fabric and for a color scheme."""

from pleatwise.advice.color_names import name_color
from pleatwise.advice.ideas import Relation
from pleatwise.advice.ranking import Match
from pleatwise.advice.wording import Writer, describe_feature, name_feature

FABRIC_REASONS = {
    Relation.ECHO: (
        "Picks up {feature}",
        "Echoes {feature}",
        "Repeats {feature} at the window",
        "Takes its cue from {feature}",
    ),
    Relation.FLOOR: (
        "Carries the color of {feature} up to the window",
        "Ties the window to {feature}",
        "Shares its tone with {feature}",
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
        "Adds depth to {feature} without a new color",
        "A deeper tone of {feature}, to define the window softly",
    ),
    Relation.LIGHTER: (
        "A few shades lighter than {feature}",
        "Softens {feature} with a lighter tone",
    ),
    Relation.FRAME: (
        "Frames the window in {color} against {feature}",
        "Deep enough to anchor {feature}",
        "Gives the window a strong outline against {feature}",
    ),
    Relation.LIFT: (
        "Looks fresh and light against {feature}",
        "A light counterweight to {feature}",
        "Brightens {feature} with {color}",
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
        "Brings color to {feature}",
        "{color} reads clearly against {feature}",
        "Uses {feature} as a backdrop for {color}",
    ),
    Relation.PATTERN: (
        "Adds pattern to a calm room with {first}",
        "Gives {feature} some pattern to play against",
    ),
    Relation.QUIET: (
        "Plain {color} rests the eye in a room full of detail",
        "Quiet enough for all the detail in {your} room",
    ),
    Relation.DAYLIGHT: (
        "Lets daylight into {your} room, which looks dim in the photo",
        "Light in color and weave, for a room short of daylight",
    ),
    Relation.APART: (
        "Stands apart from {feature}",
        "Sets {color} against {feature}",
        "{color} holds its own beside {feature}",
    ),
    Relation.NEAR: (
        "Close in tone to {feature}",
        "Sits easily beside {feature}",
        "Keeps to the mood of {feature}",
    ),
    Relation.DIRECTION: (
        "The photo shows little to match, so try a {cloth}",
        "A {cloth} to compare, as little of the room is in view",
        "With little of the room in view, start from a {cloth}",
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
    Relation.DEEPER: ("Starts a few shades deeper than {feature}", "More depth for {feature}"),
    Relation.LIGHTER: (
        "Starts a few shades lighter than {feature}",
        "A lighter touch for {feature}",
    ),
    Relation.FRAME: ("Strong contrast for {feature}", "{color} anchors {feature}"),
    Relation.LIFT: ("{color} lightens {feature}", "Fresh and pale against {feature}"),
    Relation.COOL: ("Cool contrast for {feature}", "{color} balances {feature}"),
    Relation.WARM: ("{color} warms up {feature}", "Warmth to set against {feature}"),
    Relation.COLOR: ("{color} brings color to {feature}", "Fresh color for {feature}"),
    Relation.PATTERN: ("Pattern for a calm room with {first}", "A print to enliven {feature}"),
    Relation.QUIET: (
        "Plain cloth for a room full of detail",
        "A rest from the detail in {your} room",
    ),
    Relation.DAYLIGHT: ("Pale cloth for a room short of light", "Keeps daylight in a dim room"),
    Relation.APART: ("{color} stands apart from {feature}", "Sets {color} against {feature}"),
    Relation.NEAR: ("Sits easily with {feature}", "Starts close to {feature}"),
    Relation.DIRECTION: ("Built around a {cloth}",),
}


def write_reason(writer: Writer, reasons: dict[Relation, tuple[str, ...]], match: Match) -> str:
    features = match.idea.features
    return writer.write_line(
        reasons[match.idea.relation],
        color=name_color(match.candidate.color).name,
        cloth=match.candidate.description,
        feature=describe_feature(features[0]) if features else "",
        **dict(zip(("first", "second"), map(name_feature, features), strict=False)),
    )

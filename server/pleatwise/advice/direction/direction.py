"""What a direction asks for, and what it rules out."""

from dataclasses import dataclass

from pleatwise.advice.direction.terms import Look, Term, TermKind
from pleatwise.imaging.style import (
    HEADINGS_BY_TREATMENT,
    HardwareFinish,
    Heading,
    Length,
    Mount,
    Treatment,
)


@dataclass(frozen=True)
class Direction:
    """Each list is in the order of the text. `wall_colors` apply only to a concept's paint."""

    preferred: tuple[Term, ...] = ()
    excluded: tuple[Term, ...] = ()
    wall_colors: tuple[Term, ...] = ()

    def list_preferred(self, kind: TermKind) -> list[Term]:
        return [term for term in self.preferred if term.kind is kind]

    @property
    def style(self) -> Term | None:
        """The first style named."""
        return next(iter(self.list_preferred(TermKind.STYLE)), None)

    @property
    def look(self) -> Look:
        return (self.style and self.style.look) or Look()

    @property
    def hardware_finish(self) -> HardwareFinish:
        """The first finish named, or else the style's; never an excluded one while any is left."""
        named = [term.finish for term in self.preferred if term.finish]
        excluded = {term.finish for term in self.excluded}
        finishes = [*named, self.look.finish, *HardwareFinish]
        return next((finish for finish in finishes if finish not in excluded), finishes[0])

    @property
    def treatment(self) -> Treatment | None:
        """The treatment named, or the only one that is not excluded."""
        remaining = set(Treatment) - {term.treatment for term in self.excluded}
        if len(remaining) == 1:
            return remaining.pop()
        if self.heading:
            return next(it for it in Treatment if self.heading in HEADINGS_BY_TREATMENT[it])
        return next((term.treatment for term in self.preferred if term.treatment), None)

    @property
    def heading(self) -> Heading | None:
        return next((term.heading for term in self.preferred if term.heading), None)

    @property
    def length(self) -> Length | None:
        return next((term.length for term in self.preferred if term.length), None)

    @property
    def mount(self) -> Mount | None:
        return next((term.mount for term in self.preferred if term.mount), None)

"""Assigns a fabric, an opening state and a fold seed to each variant of a preview."""

from dataclasses import dataclass

from pleatwise.generations.schemas import PreviewChoices
from pleatwise.imaging.style import OPENING_STATES_BY_TREATMENT, OpeningState


@dataclass(frozen=True)
class PlannedVariant:
    fabric_id: str
    opening_state: OpeningState
    seed: int


def plan_variants(choices: PreviewChoices, first_seed: int) -> list[PlannedVariant]:
    """Cycle through the fabrics; each further cycle takes the next opening state and seed.

    The variants of one cycle have the same folds, so that only the fabric differs between them.
    """
    states = OPENING_STATES_BY_TREATMENT[choices.treatment]
    first_state_index = states.index(choices.opening_state)
    plan = []
    for variant_index in range(choices.variants):
        cycle_index, fabric_index = divmod(variant_index, len(choices.fabric_ids))
        state = states[(first_state_index + cycle_index) % len(states)]
        fabric_id = choices.fabric_ids[fabric_index]
        plan.append(PlannedVariant(fabric_id, state, first_seed + cycle_index))
    return plan

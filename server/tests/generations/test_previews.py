import pytest

from pleatwise.core.broker import Task
from pleatwise.imaging.style import HEADINGS_BY_TREATMENT
from tests.support.account import read_error, read_json
from tests.support.files import open_image
from tests.support.interception import intercept_method
from tests.support.server import run_concurrently

ALL_STYLES = [
    (treatment, heading)
    for treatment, headings in HEADINGS_BY_TREATMENT.items()
    for heading in headings
]


def capture_render(server, account, **choices):
    """Return the style and the variants that reach the generator."""
    with intercept_method(server.generator, "render_previews") as render_previews:
        account.run_preview(**choices)
    return render_previews.call_args.args[2:]


def list_variants(generation):
    return [(output["fabricId"], output["openingState"]) for output in generation["outputs"]]


def test_units_are_reserved_when_queued(account):
    generation = read_json(account.request_preview(variants=2), 201)

    assert (generation["status"], generation["stage"], generation["cost"]) == (
        "queued",
        "queued",
        2,
    )
    assert account.get_balance() == 3


def test_reservation_writes_a_quota_event_and_a_debit(account):
    generation_id = account.queue_preview(variants=2)

    event, entry = account.list_items("/quota-events")[0], account.list_items("/ledger-entries")[0]

    assert (event["delta"], event["reason"], event["balanceAfter"]) == (-2, "generation", 3)
    assert (entry["type"], entry["units"]) == ("debit", 2)
    assert event["generationId"] == entry["refId"] == generation_id


def test_each_variant_has_an_image_and_a_thumbnail(account):
    generation = account.run_preview(variants=2)

    sizes = [
        open_image(account.get(f"/media/{output[field]}").content).size
        for output in generation["outputs"]
        for field in ("imageKey", "thumbnailKey")
    ]

    assert generation["status"] == "succeeded"
    assert sizes == [(800, 600), (480, 360)] * 2


def test_cost_above_the_balance_is_refused_with_402(server):
    account = server.create_account(balance=1)

    assert read_error(account.request_preview(variants=2)) == (402, "insufficient_quota")
    assert (account.get_balance(), account.list_items("/generations")) == (1, [])


def test_50_concurrent_requests_on_a_balance_of_5_create_5_generations(account):
    project_id = account.project["id"]

    responses = run_concurrently([lambda: account.request_preview(projectId=project_id)] * 50)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [402] * 45
    assert (account.get_balance(), len(account.list_items("/generations"))) == (0, 5)


def test_retries_with_one_idempotency_key_charge_once(account):
    project_id = account.project["id"]

    generation_ids = run_concurrently(
        [lambda: account.queue_preview(idempotency_key="key", projectId=project_id)] * 10
    )

    assert (len(set(generation_ids)), account.get_balance()) == (1, 4)


def test_retry_succeeds_after_the_first_request_spent_the_balance(server):
    account = server.create_account(balance=1)
    generation_id = account.queue_preview(idempotency_key="key")

    assert account.queue_preview(idempotency_key="key") == generation_id


def test_retry_runs_a_generation_that_was_committed_but_never_published(server, account):
    generation_id = account.queue_preview(idempotency_key="key")
    server.tasks.queued.clear()

    account.queue_preview(idempotency_key="key")
    server.run_tasks()

    assert account.get_generation(generation_id)["status"] == "succeeded"
    assert account.get_balance() == 4


def test_idempotency_key_with_another_body_is_refused(account):
    account.queue_preview(idempotency_key="key")

    response = account.request_preview("key", variants=2)

    assert read_error(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize(("treatment", "heading"), ALL_STYLES)
def test_style_reaches_the_generator(server, account, treatment, heading):
    choices = {"treatment": treatment, "heading": heading, "mount": "inside", "length": "sill"}

    style, _ = capture_render(server, account, **choices)

    assert (style.treatment, style.heading, style.mount, style.length) == tuple(choices.values())


def test_direction_sets_the_fullness_and_the_default_finish(server, account):
    style, _ = capture_render(server, account, direction="traditional")

    assert (style.fullness, style.hardware_finish) == (1.2, "brass")


def test_chosen_finish_wins_over_the_direction(server, account):
    style, _ = capture_render(server, account, direction="traditional", hardwareFinish="wood")

    assert style.hardware_finish == "wood"


def test_variants_cycle_through_the_fabrics_then_the_opening_states(account):
    generation = account.run_preview(
        fabricIds=["oat-linen", "chalk-voile"], variants=4, openingState="tied_back"
    )

    assert list_variants(generation) == [
        ("oat-linen", "tied_back"),
        ("chalk-voile", "tied_back"),
        ("oat-linen", "open"),
        ("chalk-voile", "open"),
    ]


def test_fourth_roman_variant_repeats_the_state_with_other_folds(server, account):
    _, variants = capture_render(server, account, treatment="roman", heading="flat", variants=4)

    assert [variant.opening_state for variant in variants] == [
        "open",
        "half_open",
        "closed",
        "open",
    ]
    assert variants[3].seed != variants[0].seed


def test_regenerating_draws_new_folds(server, account):
    (_, [first]), (_, [second]) = capture_render(server, account), capture_render(server, account)

    assert first.seed != second.seed


@pytest.mark.parametrize(
    "choices",
    [
        {"fabricIds": []},
        {"fabricIds": ["oat-linen", "chalk-voile", "sage-stripe", "ink-check"]},
        {"fabricIds": ["oat-linen", "oat-linen"]},
        {"variants": 0},
        {"variants": 5},
        {"heading": "hobbled"},
        {"mount": "inside", "length": "floor"},
        {"treatment": "roman", "heading": "flat", "openingState": "tied_back"},
        {"direction": "x" * 201},
        {"direction": "warm\0"},
        {"kind": "recommend"},
    ],
)
def test_invalid_choices_are_refused_without_a_charge(account, choices):
    assert read_error(account.request_preview(**choices)) == (422, "validation_failed")
    assert account.get_balance() == 5


@pytest.mark.parametrize(
    ("method", "expected_stage"), [("analyze_scene", "analyzing"), ("render_previews", "rendering")]
)
def test_stage_follows_the_worker(server, account, method, expected_stage):
    generation_id = account.queue_preview(projectId=account.create_project()["id"])
    snapshots = []

    def take_snapshot():
        snapshots.append(account.get_generation(generation_id))

    with intercept_method(server.generator, method, before=take_snapshot):
        server.jobs.run_generation(generation_id)

    assert (snapshots[0]["status"], snapshots[0]["stage"]) == ("running", expected_stage)


def test_task_is_published_after_its_row_is_committed(server, account):
    project_id = account.project["id"]
    server.tasks.enqueue_task = lambda _, generation_id, priority: server.jobs.run_generation(
        generation_id
    )

    generation_id = account.queue_preview(projectId=project_id)

    assert account.get_generation(generation_id)["status"] == "succeeded"


def test_accounts_take_turns_in_the_queue(server, account):
    other_account = server.create_account(balance=2)
    for requester in (account, account, account, other_account, other_account):
        requester.queue_preview()

    assert server.tasks.list_priorities(Task.RUN_GENERATION) == [0, 1, 2, 0, 1]

import pytest

from pleatwise.catalog.administration import load_seed_catalog, set_fabric_active
from pleatwise.catalog.seed import load_seed_fabrics
from tests.support.account import read_error, read_json
from tests.support.files import open_image
from tests.support.server import SEED_FABRIC_IDS


def list_ids(account, **query):
    return [fabric["id"] for fabric in account.list_items("/fabrics", **query)]


def deactivate_fabric(server, fabric_id):
    with server.context.database.begin() as session:
        set_fabric_active(session, fabric_id, active=False)


def test_pages_hold_20_fabrics_in_display_order(account):
    pages = account.list_pages("/fabrics")

    assert {len(page) for page in pages[:-1]} == {20}
    assert [fabric["id"] for page in pages for fabric in page] == SEED_FABRIC_IDS


def test_filters_combine(account):
    expected_ids = [
        fabric.id
        for fabric in load_seed_fabrics()
        if (fabric.color_family, fabric.opacity) == ("blue", "blackout")
    ]

    assert list_ids(account, colorFamily="blue", opacity="blackout") == expected_ids != []


@pytest.mark.parametrize("search", ["Oat Linen", "  OAT   linen ", "linen oat", "oat-linen", "oa"])
def test_search_finds_a_name_as_typed(account, search):
    assert "oat-linen" in list_ids(account, search=search)


@pytest.mark.parametrize(
    ("typed", "canonical"), [("Bouclé", "boucle"), ("grey", "gray"), ("stripes", "stripe")]
)
def test_search_treats_spellings_alike(account, typed, canonical):
    assert list_ids(account, search=typed) == list_ids(account, search=canonical) != []


def test_search_does_not_match_inside_a_word(account):
    assert list_ids(account, search="inen") == []


@pytest.mark.parametrize("search", ["%", "_", "o_t", "\\", "'; --x", "🪟"])
def test_search_takes_special_characters_literally(account, search):
    assert list_ids(account, search=search) == []


def test_search_with_nul_is_refused(account):
    response = account.get("/fabrics", params={"search": "oat\0"})

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("field", "side_px"), [("swatchUrl", 384), ("largeSwatchUrl", 1024)])
def test_swatch_is_public_and_cacheable(server, account, field, side_px):
    response = server.client.get(read_json(account.get("/fabrics/sage-stripe"))[field])

    assert open_image(response.content).size == (side_px, side_px)
    assert response.headers["Cache-Control"].startswith("public, max-age=")


def test_unknown_fabric_has_no_swatch(server):
    response = server.client.get("/fabrics/unknown/swatches/grid")

    assert read_error(response) == (404, "fabric_not_found")


def test_inactive_fabric_is_not_listed(server, account):
    deactivate_fabric(server, "oat-linen")

    assert "oat-linen" not in list_ids(account)


def test_inactive_fabric_cannot_be_selected(server, account):
    deactivate_fabric(server, "oat-linen")

    response = account.request_preview(fabricIds=["oat-linen"])

    assert read_error(response) == (409, "fabric_unavailable")
    assert account.get_balance() == 5


def test_inactive_fabric_still_shows_in_an_old_result(server, account):
    generation_id = account.run_preview(fabricIds=["oat-linen"])["id"]
    deactivate_fabric(server, "oat-linen")

    [fabric] = account.get_generation(generation_id)["fabrics"]

    assert (fabric["id"], fabric["active"]) == ("oat-linen", False)
    assert server.client.get(fabric["swatchUrl"]).status_code == 200


def test_loading_the_seed_again_reactivates_nothing(server, account):
    deactivate_fabric(server, "oat-linen")

    with server.context.database.begin() as session:
        assert load_seed_catalog(session, server.context.storage) == 0

    assert "oat-linen" not in list_ids(account)

import json

import pytest
from PIL import Image
from sqlalchemy import delete, update

from pleatwise.accounts.models import User
from pleatwise.catalog.images import load_material
from pleatwise.catalog.models import Fabric
from pleatwise.catalog.service import get_fabric
from pleatwise.cli import main
from pleatwise.quota.models import LedgerEntry, QuotaEvent
from tests.support.account import read_json


@pytest.fixture(autouse=True)
def operator_environment(server, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", server.context.settings.database_url)
    monkeypatch.setenv("MEDIA_STORAGE_URL", server.context.settings.media_storage_url)


@pytest.fixture
def add_fabric(tmp_path):
    swatch_path = tmp_path / "swatch.png"
    Image.new("RGB", (200, 100), "#336699").save(swatch_path)

    def run_command(*options):
        return main(
            [
                *("add-fabric", str(swatch_path), "--name", "Étoile Blue"),
                *("--repeat-width-cm", "20", "--color-family", "blue", "--opacity", "blackout"),
                *("--pattern", "print", "--fiber", "cotton", *options),
            ]
        )

    return run_command


def test_added_fabric_is_described_from_its_swatch(account, add_fabric):
    assert add_fabric() == 0

    [fabric] = account.list_items("/fabrics", search="etoile")
    assert (fabric["id"], fabric["hex"]) == ("etoile-blue", "#336699")
    assert (fabric["repeatWidthM"], fabric["repeatHeightM"]) == (0.2, 0.1)


def test_added_fabric_renders(account, add_fabric):
    add_fabric()

    assert account.run_preview(fabricIds=["etoile-blue"])["status"] == "succeeded"


def test_mirrored_texture_keeps_its_scale(server, add_fabric):
    add_fabric("--pattern", "textured")

    material = load_material(server.context.storage, get_fabric(server.context, "etoile-blue"))

    assert material.texture.shape[1] / material.tile_width_m == pytest.approx(200 / 0.2)


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        (("--id", "oat-linen"), "already exists"),
        (("--id", "../escape"), "id: String should match"),
        (("--repeat-width-cm", "0"), "repeat_width_cm"),
        (("--repeat-width-cm", "nan"), "repeat_width_cm"),
    ],
)
def test_invalid_fabric_is_refused(add_fabric, capsys, options, expected_message):
    assert add_fabric(*options) == 1
    assert expected_message in capsys.readouterr().err


def test_fabric_is_deactivated_and_activated(account):
    states = []
    for command in ("deactivate-fabric", "activate-fabric"):
        main([command, "oat-linen"])
        states.append(read_json(account.get("/fabrics/oat-linen"))["active"])

    assert states == [False, True]


def test_deactivating_an_unknown_fabric_fails(capsys):
    assert main(["deactivate-fabric", "unknown"]) == 1
    assert "no fabric with id=unknown" in capsys.readouterr().err


def test_load_catalog_adds_the_missing_fabrics(server, capsys):
    server.execute(delete(Fabric).where(Fabric.id == "oat-linen"))

    main(["load-catalog"])

    assert json.loads(capsys.readouterr().out) == {"added_count": 1}


def test_grant_adds_credits_with_a_ledger_entry(account):
    assert main(["grant-credits", f" {account.email.upper()}", "7", "--description", "Sorry"]) == 0

    entry = account.list_items("/ledger-entries")[0]
    assert (account.get_balance(), entry["units"], entry["description"]) == (12, 7, "Sorry")


def test_grant_of_no_units_fails(account):
    assert main(["grant-credits", account.email, "0"]) == 1


def test_grant_to_an_unknown_address_fails():
    assert main(["grant-credits", "nobody@example.com", "1"]) == 1


def test_audit_passes_consistent_accounts(server, account, capsys):
    account.run_preview()
    server.create_account(balance=0)

    assert (main(["audit-ledger"]), capsys.readouterr().out) == (0, "")


@pytest.mark.parametrize(
    "corruption",
    [
        update(User).values(quota_balance=6),
        update(QuotaEvent).values(balance_after=6),
        delete(LedgerEntry),
    ],
    ids=["balance", "chain", "ledger"],
)
def test_audit_names_an_inconsistent_account(server, account, capsys, corruption):
    server.execute(corruption)

    assert main(["audit-ledger"]) == 1
    assert json.loads(capsys.readouterr().out)["user_id"] == account.id

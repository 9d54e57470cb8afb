"""Signs data as the App Store does, under a generated certificate chain."""

import json
from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jose import jws

from pleatwise.purchases.app_store import AppStoreVerifier
from pleatwise.purchases.models import Store
from pleatwise.purchases.stores import Stores

BUNDLE_ID = "com.example.pleatwise"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALIDITY_START = datetime(2020, 1, 1, tzinfo=UTC)
VALIDITY_END = datetime(2022, 1, 1, tzinfo=UTC)
SIGNED_DATE = datetime(2021, 1, 1, tzinfo=UTC)
ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def convert_to_milliseconds(moment: datetime) -> int:
    return int(moment.timestamp() * 1000)


def issue_certificate(
    name: str, issuer: Signer | None, is_authority: bool, marker_oid: str | None = None
) -> Signer:
    key = ec.generate_private_key(ec.SECP384R1() if is_authority else ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALIDITY_START)
        .not_valid_after(VALIDITY_END)
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, hashes.SHA384()))


class MockAppStore:
    def __init__(
        self,
        root: Signer | None = None,
        intermediate_oid: str | None = INTERMEDIATE_OID,
        leaf_oid: str | None = LEAF_OID,
    ) -> None:
        self.root = root or issue_certificate("Root", None, is_authority=True)
        self.intermediate = issue_certificate("Intermediate", self.root, True, intermediate_oid)
        self.leaf = issue_certificate("Leaf", self.intermediate, False, leaf_oid)

    def create_stores(self) -> Stores:
        """Return the release's verifier, trusting this chain's root."""
        verifier = AppStoreVerifier(BUNDLE_ID, self.root.certificate)
        return Stores({Store.APP_STORE: verifier}, app_store=verifier)

    def encode_chain(self) -> list[str]:
        return [
            b64encode(signer.certificate.public_bytes(serialization.Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]

    def sign_payload(self, payload: dict[str, Any], chain: list[str] | None = None) -> str:
        payload = {"signedDate": convert_to_milliseconds(SIGNED_DATE)} | payload
        headers = {"x5c": chain or self.encode_chain()}
        key = encode_private_key(self.leaf.key)
        return jws.sign(json.dumps(payload).encode(), key, headers, "ES256")

    def sign_transaction(self, user_id: str, chain: list[str] | None = None, **fields: Any) -> str:
        transaction = {
            "transactionId": "2000000000000001",
            "bundleId": BUNDLE_ID,
            "productId": "credits_10",
            "type": "Consumable",
            "environment": "Production",
            "quantity": 1,
            "appAccountToken": user_id,
            "price": 1990,
            "currency": "USD",
        }
        return self.sign_payload(transaction | fields, chain)

    def sign_notification(
        self, notification_type: str, signed_transaction: str, days_later: int = 1
    ) -> str:
        return self.sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid4()),
                "signedDate": convert_to_milliseconds(SIGNED_DATE + timedelta(days=days_later)),
                "data": {"bundleId": BUNDLE_ID, "signedTransactionInfo": signed_transaction},
            }
        )

"""Verifies data that the App Store has signed: a JWS that carries its certificate chain."""

from base64 import b64decode
from datetime import datetime
from pathlib import Path
from typing import Literal

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509 import verification
from jose import jws
from jose.exceptions import JOSEError
from pydantic import AwareDatetime, BaseModel

from pleatwise.core.schemas import Schema
from pleatwise.purchases.errors import InvalidReceiptError

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    ValueError,
    RecursionError,
    JOSEError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class _Header(BaseModel):
    alg: Literal["ES256"]
    x5c: tuple[str, str, str]


class SignedPayload(Schema):
    signed_date: AwareDatetime


def load_apple_root_certificate(path: Path) -> x509.Certificate:
    """Read a DER file. Any other root is refused, so no setting can admit forged receipts."""
    certificate = x509.load_der_x509_certificate(path.read_bytes())
    if certificate.fingerprint(SHA256()).hex() != APPLE_ROOT_CA_G3_SHA256:
        raise ValueError(f"{path} is not the certificate Apple Root CA - G3")
    return certificate


def verify_signed_data(token: str, root: x509.Certificate) -> bytes:
    """Return the payload of `token` if its chain leads to `root` at its `signedDate`."""
    try:
        header = _Header.model_validate(jws.get_unverified_header(token))
        payload = SignedPayload.model_validate_json(jws.get_unverified_claims(token))
        public_key = _verify_chain(header, root, payload.signed_date)
        return jws.verify(token, public_key, [header.alg])
    except _VERIFICATION_ERRORS as error:
        raise InvalidReceiptError("The data is not signed by the App Store") from error


def _verify_chain(header: _Header, root: x509.Certificate, signed_date: datetime) -> bytes:
    """Return the leaf certificate's public key as PEM."""
    # The third certificate is the sender's claim of a root, and is ignored.
    leaf, intermediate = (x509.load_der_x509_certificate(b64decode(der)) for der in header.x5c[:2])
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root]))
        .time(signed_date)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise ValueError("The chain does not pass through the intermediate certificate")
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("The leaf certificate has no elliptic curve key")
    return public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)

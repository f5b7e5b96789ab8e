from pydantic import TypeAdapter, ValidationError

from lamella.core.services import VerifiedReceipt

RECEIPT_ADAPTER = TypeAdapter(VerifiedReceipt)


class FakeReceiptVerifier:
    """Accepts the receipts of the app's fake Billing, which are a VerifiedReceipt as JSON."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        try:
            return RECEIPT_ADAPTER.validate_json(receipt)
        except ValidationError:
            return None

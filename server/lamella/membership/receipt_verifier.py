from lamella.core.services import VerifiedReceipt


class RejectingReceiptVerifier:
    """The verifier of a deployment without a billing vendor: operators grant tiers with `lamella set-tier`."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        return None

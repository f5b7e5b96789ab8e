import { useRef, type ComponentRef } from "react";
import type { View } from "react-native";

import { getErrorText } from "@/api/error-text";
import type { Magazine } from "@/api/schema";
import { QrCard } from "@/components/breeders/qr-card";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Notice } from "@/components/ui/notice";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { useMagazineSharing } from "@/hooks/breeders/use-magazine-sharing";
import { t } from "@/i18n";

export function MagazineShareSheet({ magazine, isOpen, onClose }: SheetState & { magazine: Magazine }) {
  return (
    <Sheet title={t("breeders.share.title")} isOpen={isOpen} onClose={onClose}>
      <ShareOptions magazine={magazine} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so that "Copied" and errors reset when it closes. */
function ShareOptions({ magazine }: { magazine: Magazine }) {
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const { shareLink, copyLink, saveCard, isCopied, isSavingCard, error } = useMagazineSharing(magazine);
  return (
    <>
      <ButtonRow>
        <Button icon="share-outline" label={t("breeders.share.send")} onPress={shareLink} />
        <Button
          variant="secondary"
          icon={isCopied ? "checkmark" : "copy-outline"}
          label={t(isCopied ? "breeders.share.copied" : "breeders.share.copy")}
          onPress={copyLink}
        />
      </ButtonRow>
      <QrCard ref={cardRef} magazine={magazine} />
      {error && <Notice tone="destructive" text={getErrorText(error)} />}
      <Button
        variant="secondary"
        icon="download-outline"
        label={t("breeders.share.saveCard")}
        isPending={isSavingCard}
        onPress={() => cardRef.current && saveCard(cardRef.current)}
      />
    </>
  );
}

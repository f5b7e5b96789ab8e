import type { ReactNode } from "react";

import { PairThumbnails } from "@/components/season/pair-thumbnails";
import { ListRow } from "@/components/ui/list-row";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";
import type { LinkedPairing } from "@/utils/season/season-index";
import { formatPairName } from "@/utils/season/season-text";

interface PairingRowProps {
  pairing: LinkedPairing;
  /** Text after the season. */
  detail?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function PairingRow({ pairing, detail, ...rowProps }: PairingRowProps) {
  return (
    <ListRow
      leading={<PairThumbnails pairing={pairing} />}
      title={formatPairName(pairing)}
      subtitle={joinWithDots(t("season.seasonName", { season: pairing.season }), detail)}
      {...rowProps}
    />
  );
}

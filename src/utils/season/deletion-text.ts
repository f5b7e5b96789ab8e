import { t } from "@/i18n";
import { countEggs } from "@/utils/season/egg-counts";
import type { LinkedClutch, LinkedPairing } from "@/utils/season/season-index";
import { formatPairName } from "@/utils/season/season-text";

export interface DeletionText {
  title: string;
  message: string;
}

export function describePairingDeletion(pairing: LinkedPairing): DeletionText {
  const title = t("season.pairing.deleteConfirmation.title", { pairName: formatPairName(pairing) });
  if (pairing.clutches.length === 0) return { title, message: t("season.pairing.deleteConfirmation.empty") };

  const clutches = t("season.counts.clutches", { count: pairing.clutches.length });
  const eggs = t("season.counts.eggs", { count: countEggs(pairing.clutches).laid });
  return { title, message: t("season.pairing.deleteConfirmation.withClutches", { clutches, eggs }) };
}

export function describeClutchDeletion(clutch: LinkedClutch): DeletionText {
  const hatchlingCount = clutch.eggs.filter((egg) => egg.hatchling).length;
  const eggs = t("season.counts.eggs", { count: clutch.eggs.length });
  return {
    title: t("season.clutch.deleteConfirmation.title", { position: clutch.position }),
    message: t("season.clutch.deleteConfirmation.message", { eggs, count: hatchlingCount }),
  };
}

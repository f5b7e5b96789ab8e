import { defineUserStore } from "@/state/user-store";
import type { PaperId } from "@/utils/labels/papers";
import { deviceLocale } from "@/utils/locale";

const LETTER_PAPER_REGIONS = ["US", "CA", "MX"];

export const getLabelPaperStore = defineUserStore<{ paperId: PaperId }>("label-paper", {
  paperId: LETTER_PAPER_REGIONS.includes(deviceLocale.regionCode ?? "") ? "avery_5160" : "avery_l7160",
});

import type { ListingAncestor } from "@/api/schema";
import { t } from "@/i18n";
import { formatMorphList } from "@/utils/breeding/record-text";

export function formatAncestorName(ancestor: ListingAncestor | null): string {
  if (ancestor === null) return t("listings.lineage.unknown");
  return ancestor.kind === "deleted" ? t("breeding.deletedAnimal") : ancestor.name;
}

/** Returns the line below the name, which is empty for an unknown or deleted ancestor. */
export function formatAncestorCaption(ancestor: ListingAncestor | null): string {
  if (ancestor?.kind === "recorded") return formatMorphList(ancestor.morphs);
  return ancestor?.kind === "external" ? t("listings.lineage.external") : "";
}

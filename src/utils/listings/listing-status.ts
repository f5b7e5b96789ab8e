import type { ListingSummary } from "@/api/schema";

export function isListingActive({ status }: Pick<ListingSummary, "status">): boolean {
  return status === "available" || status === "reserved";
}

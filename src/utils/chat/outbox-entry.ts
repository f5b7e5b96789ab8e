import type { Photo, UserSummary } from "@/api/schema";

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  id: string;
  recipient: UserSummary;
  text: string;
  /** A path on the device until its upload has succeeded. */
  photo: Photo | { localPath: string } | null;
  listingId: string | null;
  createdAt: string;
  /** A `failed` message is resent on reconnect; a `refused` one never is. */
  status: "sending" | "failed" | "refused";
  refusalCode?: string;
}

import type { Photo, UserSummary } from "@/api/schema";

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  id: string;
  recipient: UserSummary;
  text: string;
  /** A path on the device, so that a late send can upload it again. Release 1.0.0 also stored the upload here. */
  photo: Photo | { localPath: string } | null;
  listingId: string | null;
  createdAt: string;
  /** A `failed` message is resent on reconnect; a `refused` one never is. */
  status: "sending" | "failed" | "refused";
  refusalCode?: string;
}

import type { UserSummary } from "@/api/schema";

/** A post, or a comment on the post `postId`. */
export interface LoungeItem {
  kind: "post" | "comment";
  id: string;
  postId: string;
  author: UserSummary;
}

import type { UserSummary } from "@/api/schema";
import { Avatar } from "@/components/media/avatar";
import { IconCircle } from "@/components/ui/icon-circle";

/** `peer` is null for a former member. */
export function PeerAvatar({ peer, size }: { peer: UserSummary | null; size: number }) {
  if (!peer) return <IconCircle icon="person-outline" tone="neutral" size={size} />;
  return <Avatar name={peer.name} photo={peer.avatar} size={size} />;
}

import { useLocalSearchParams } from "expo-router";

import { ThreadScreen } from "@/components/chat/thread-screen";

export default function ThreadRoute() {
  const { userId, listingId } = useLocalSearchParams<{ userId: string; listingId?: string }>();
  return <ThreadScreen key={userId} peerId={userId} listingId={listingId} />;
}

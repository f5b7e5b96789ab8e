import { useLocalSearchParams } from "expo-router";

import { PostScreen } from "@/components/posts/post-screen";

export default function PostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostScreen key={id} postId={id} />;
}

import { useLocalSearchParams } from "expo-router";

import { StoryScreen } from "@/components/posts/story-screen";

export default function StoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoryScreen storyId={id} />;
}

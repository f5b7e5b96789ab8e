import { useLocalSearchParams } from "expo-router";

import { ReviewEditorScreen } from "@/components/reviews/review-editor-screen";

export default function ReviewEditorRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <ReviewEditorScreen key={slug} slug={slug} />;
}

import { useLocalSearchParams } from "expo-router";

import { ReviewListScreen } from "@/components/reviews/review-list-screen";

export default function ReviewListRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <ReviewListScreen key={slug} slug={slug} />;
}

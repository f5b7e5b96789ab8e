import { ComposePostScreen } from "@/components/posts/compose-post-screen";

export default function ComposePostRoute() {
  return <ComposePostScreen />;
}

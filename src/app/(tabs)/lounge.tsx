import { LoungeScreen } from "@/components/posts/lounge-screen";

export default function LoungeRoute() {
  return <LoungeScreen />;
}

import { TodayScreen } from "@/components/posts/today-screen";

export default function TodayRoute() {
  return <TodayScreen />;
}

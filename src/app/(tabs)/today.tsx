export { TodayScreen as default } from "@/components/posts/today-screen";

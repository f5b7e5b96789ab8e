export { LoungeScreen as default } from "@/components/posts/lounge-screen";

export { ComposePostScreen as default } from "@/components/posts/compose-post-screen";

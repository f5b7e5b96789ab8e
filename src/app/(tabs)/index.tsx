export { DiscoverScreen as default } from "@/components/search/discover-screen";

export { ClutchListScreen as default } from "@/components/season/clutch-list-screen";

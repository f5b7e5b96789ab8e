export { BreedingHubScreen as default } from "@/components/season/breeding-hub-screen";

export { SavedSearchesScreen as default } from "@/components/search/saved-searches-screen";

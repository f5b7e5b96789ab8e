import { SavedSearchesScreen } from "@/components/search/saved-searches-screen";

export default function SavedSearchesRoute() {
  return <SavedSearchesScreen />;
}

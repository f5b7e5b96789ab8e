export { SavedListingsScreen as default } from "@/components/listings/saved-listings-screen";

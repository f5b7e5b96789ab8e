export { OwnListingsScreen as default } from "@/components/listings/own-listings-screen";

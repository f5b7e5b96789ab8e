import type { ListingSummary } from "@/api/schema";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useOwnListings } from "@/hooks/listings/use-own-listings";
import { isListingActive } from "@/utils/listings/listing-status";

/** Returns the animal's available or reserved listing. Undefined also while that is unknown, as it is offline. */
export function useActiveListing(animalId: string): ListingSummary | undefined {
  const { data: listings } = useOwnListings({ animalId });
  // A queued status change ends the listing as soon as it is sent.
  const isAnimalActive = useBreedingRecords().animals.get(animalId)?.status === "active";
  return isAnimalActive ? listings?.find(isListingActive) : undefined;
}

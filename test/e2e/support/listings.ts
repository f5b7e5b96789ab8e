import type { AnimalCreate, ListingCreate, ListingDetail, ListingStatus } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";

import { seedAnimal } from "./records";
import type { TestUser } from "./users";

type ListingFields = Partial<Omit<ListingCreate, "animalId"> & Omit<AnimalCreate, "status">>;

/** Creates an animal from the fields that are not the listing's own, and lists it. */
export async function seedListing(
  breeder: TestUser,
  { price = "480", currency = "USD", description = "Eats well.", ...animalFields }: ListingFields = {},
): Promise<ListingDetail> {
  const animal = await seedAnimal(breeder, animalFields);
  return unwrapResponse(breeder.api.POST("/listings", { body: { animalId: animal.id, price, currency, description } }));
}

export function seedListings(breeder: TestUser, listingCount: number): Promise<ListingDetail[]> {
  return Promise.all(Array.from({ length: listingCount }, () => seedListing(breeder)));
}

export function setListingStatus(breeder: TestUser, id: string, status: ListingStatus): Promise<ListingDetail> {
  return unwrapResponse(breeder.api.PATCH("/listings/{id}", { params: { path: { id } }, body: { status } }));
}

import { fireEvent, screen } from "@testing-library/react-native";

import { NewListingScreen } from "@/components/listings/new-listing-screen";
import { enqueueMutation } from "@/state/breeding/record-queue";
import { buildAccount } from "@/test/factories/accounts";
import { buildListingDetail, buildListingSummary } from "@/test/factories/listings";
import { buildAnimal, buildListedAnimal, buildRecordChanges, preloadRecords } from "@/test/factories/records";
import { createErrorResponse, type ApiRoutes } from "@/test/fake-api";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

function renderNewListing(routes: ApiRoutes, animal = buildAnimal()) {
  preloadRecords({ animals: [animal] });
  return renderWithProviders(<NewListingScreen animalId="animal-1" />, {
    routes: { "GET /me/listings": { items: [], nextCursor: null }, "GET /records": buildRecordChanges(), ...routes },
  });
}

async function publishListing(price: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText("Price"), price);
  await pressButton("Publish listing");
}

it("sends the animal's queued edit before the listing", async () => {
  enqueueMutation(buildAccount().id, { type: "animal.update", recordId: "animal-1", values: { morphs: ["Flame"] } });
  const { requests } = await renderNewListing({
    "PATCH /animals/*": buildAnimal(),
    "POST /listings": buildListingDetail(),
  });

  await publishListing("480");
  await screen.findByText("Juniper is now in Discover.");

  const writeRoutes = requests.map(({ route }) => route).filter((route) => !route.startsWith("GET"));
  expect(writeRoutes).toEqual(["PATCH /animals/animal-1", "POST /listings"]);
});

it("shows the server's precision error", async () => {
  await renderNewListing({
    "POST /listings": () => createErrorResponse(422, "price_too_precise", { price: "price_too_precise" }),
  });

  await publishListing("480.1234");

  expect(await screen.findByText("That’s too many decimals for this currency.")).toBeOnTheScreen();
});

it("defaults to the currency of the newest listing", async () => {
  const items = [buildListingSummary({ status: "withdrawn", currency: "KRW" })];
  await renderNewListing({ "GET /me/listings": { items, nextCursor: null } });

  expect(await screen.findByRole("button", { name: "Currency, KRW" })).toBeOnTheScreen();
});

it("offers the existing listing of an animal that is already listed", async () => {
  const { view } = await renderNewListing({}, buildListedAnimal());

  await pressButton("View listing");

  expect(view.getPathname()).toBe("/l/listing-1");
});

it("offers only the animals without an active listing", async () => {
  preloadRecords({ animals: [buildListedAnimal(), buildAnimal({ id: "pearl", name: "Pearl" })] });

  await renderWithProviders(<NewListingScreen />, { routes: { "GET /me/listings": { items: [], nextCursor: null } } });

  expect(screen.getByRole("button", { name: /^Pearl/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Juniper/ })).not.toBeOnTheScreen();
});

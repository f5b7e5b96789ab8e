import { fireEvent, screen } from "@testing-library/react-native";

import { MagazineEditorScreen } from "@/components/breeders/magazine-editor-screen";
import { buildAccount } from "@/test/factories/accounts";
import { buildMagazine } from "@/test/factories/breeders";
import { pressButton } from "@/test/press-button";
import { renderWithProviders } from "@/test/render";

const routes = { "GET /breeders/fern-hollow": buildMagazine(), "PATCH /me": buildAccount() };

async function saveLink(text: string): Promise<void> {
  await pressButton("Add a website or social link");
  await fireEvent.changeText(screen.getByLabelText("Link 1"), text);
  await pressButton("Save page");
}

it("previews a story that is not saved yet", async () => {
  await renderWithProviders(<MagazineEditorScreen />, { routes });
  await fireEvent.changeText(screen.getByLabelText("Our story"), "It began with one crestie.");

  await pressButton("Preview");

  expect(await screen.findByText("It began with one crestie.")).toBeOnTheScreen();
});

it("adds https to a link that was typed without a scheme", async () => {
  const { requests } = await renderWithProviders(<MagazineEditorScreen />, { routes });

  await saveLink(" photos.example/fern ");
  await screen.findByText("Your page is updated.");

  expect(requests.find(({ route }) => route === "PATCH /me")?.body).toMatchObject({
    links: ["https://photos.example/fern"],
  });
});

it("refuses a link that is not a web address", async () => {
  await renderWithProviders(<MagazineEditorScreen />, { routes });

  await saveLink("javascript:alert(1)");

  expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen();
});

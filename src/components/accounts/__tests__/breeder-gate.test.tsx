import { screen } from "@testing-library/react-native";

import { buildAccount } from "@/test/factories/accounts";
import { pressButton } from "@/test/press-button";
import { renderApp } from "@/test/render";
import { setToggle } from "@/test/toggles";

const keeper = buildAccount({ isBreeder: false });

it.each(["/animals/new", "/eggs", "/listings/new", "/magazine/edit"])(
  "tells a keeper that %s is for breeders",
  async (url) => {
    await renderApp(url, { account: keeper });

    expect(await screen.findByRole("heading", { name: "This is for breeders" })).toBeOnTheScreen();
  },
);

it("shows the screen once the keeper has turned the breeder role on", async () => {
  let serverAccount = keeper;
  const routes = { "GET /me": () => serverAccount, "PATCH /me": () => (serverAccount = buildAccount()) };
  await renderApp("/eggs", { account: keeper, routes });

  await pressButton("Edit profile");
  await setToggle("I am a breeder", true);
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Egg tray" })).toBeOnTheScreen();
});
